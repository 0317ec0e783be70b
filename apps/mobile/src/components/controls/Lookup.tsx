import { isRefusal, t } from '@fleet-tyres/shared';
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
  return isRefusal(error) ? (
    <Placeholder icon="alert-circle-outline" title={title} help={error.message} onRetry={onRetry} />
  ) : (
    <Placeholder
      icon="cloud-offline-outline"
      title={title}
      help={t('app.needsConnection')}
      onRetry={onRetry}
    />
  );
}
