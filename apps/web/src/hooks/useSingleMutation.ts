import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/** `mutate` does nothing while an earlier call is running. A double click comes before `isPending` is drawn. */
export function useSingleMutation<Result, Input = void>(
  options: UseMutationOptions<Result, Error, Input>,
): UseMutationResult<Result, Error, Input> {
  const mutation = useMutation(options);
  const isRunning = useRef(false);
  return {
    ...mutation,
    mutate(input) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutation.mutate(input, { onSettled: () => (isRunning.current = false) });
    },
  };
}
