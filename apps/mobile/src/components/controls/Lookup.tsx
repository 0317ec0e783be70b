import { ApiError, explainError, t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Placeholder, Spinner } from './Placeholder';

interface Props {
  /** What could not be shown. */
  title: string;
  /** Null while the answer is still awaited. */
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for something that only the server has. */
export function Lookup({ title, error, onRetry }: Props): ReactElement {
  if (!error) return <Spinner />;
  const isOffline = error instanceof ApiError && error.problem.kind === 'network';
  return (
    <Placeholder
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      help={isOffline ? t('app.needsConnection') : explainError(error)}
      onRetry={onRetry}
    />
  );
}
