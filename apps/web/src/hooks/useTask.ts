import { useMutation } from '@tanstack/react-query';
import { App } from 'antd';

/** A one-click job whose failure is announced. */
export function useTask(job: () => Promise<unknown>): {
  onClick: (event?: { detail: number }) => void;
  loading: boolean;
} {
  const { message } = App.useApp();
  const { mutate, isPending } = useMutation({
    mutationFn: job,
    onError: (error) => void message.error(error.message, 6),
  });
  return {
    onClick(event) {
      // A quick job can be over before the second half of a double click.
      if ((event?.detail ?? 0) < 2) mutate();
    },
    loading: isPending,
  };
}
