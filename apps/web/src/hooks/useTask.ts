import { useMutation } from '@tanstack/react-query';
import { App } from 'antd';

/** A one-click job whose failure is announced. */
export function useTask(job: () => Promise<unknown>): { onClick: () => void; loading: boolean } {
  const { message } = App.useApp();
  const { mutate, isPending } = useMutation({
    mutationFn: job,
    onError: (error) => void message.error(error.message, 6),
  });
  return { onClick: () => mutate(), loading: isPending };
}
