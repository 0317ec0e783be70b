import { ApiError, explainError, t } from '@fleet-tyres/shared';
import { useRef, useState } from 'react';

export interface Attempt {
  /** Runs the work unless some is running already, so that a double tap does it once. */
  run: (work: () => Promise<unknown>) => void;
  isBusy: boolean;
  /** Why the last run failed, in words. */
  error: string | null;
}

/** `failure` is what to say when the cause is the phone and not a refusal. */
export function useAttempt(failure: string = t('app.notSaved')): Attempt {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const run = (work: () => Promise<unknown>): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    void work()
      .catch((cause: unknown) => setError(cause instanceof ApiError ? explainError(cause) : failure))
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  };
  return { run, isBusy, error };
}
