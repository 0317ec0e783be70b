import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

/** `mutate` does nothing while an earlier call is running. A double click comes before `isPending` is drawn. */
export function useSingleMutation<Result, Input = void>(
  options: UseMutationOptions<Result, Error, Input>,
): Omit<UseMutationResult<Result, Error, Input>, 'mutate'> & { mutate: (input: Input) => void } {
  const isRunning = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled(...outcome) {
      isRunning.current = false;
      return options.onSettled?.(...outcome);
    },
  });
  return {
    ...mutation,
    mutate(input) {
      if (isRunning.current) return;
      isRunning.current = true;
      (mutation.mutate as (input: Input) => void)(input);
    },
  };
}
