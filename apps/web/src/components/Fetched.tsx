import { explainError, t } from '@fleet-tyres/shared';
import { Alert, Button, Skeleton } from 'antd';
import { useState, type ReactNode } from 'react';
import type { Live } from '../hooks/useRecords';

type Attempt = Omit<Live<unknown>, 'data'>;

/** Stands in for data that has not come. */
export function Pending({ error, refetch }: Attempt): ReactNode {
  // Each refresh clears the error while it runs, which would make the message blink.
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);

  if (!lastError) {
    return (
      <div role="status" aria-busy aria-label={t('portal.loading')}>
        <Skeleton active title={false} />
      </div>
    );
  }
  const retry = (): void => {
    setLastError(null);
    refetch();
  };
  return (
    <Alert
      type="error"
      showIcon
      title={explainError(lastError)}
      action={<Button onClick={retry}>{t('portal.retry')}</Button>}
    />
  );
}

/** Data that did come stays on screen when a refresh fails, with a warning. */
export function Fetched<Data>(props: { from: Live<Data>; children: (data: Data) => ReactNode }): ReactNode {
  const { data, error, refetch } = props.from;
  if (data === undefined) return <Pending error={error} refetch={refetch} />;
  return (
    <div className="stack">
      {error && <Alert type="warning" showIcon title={t('portal.stale', { reason: explainError(error) })} />}
      {props.children(data)}
    </div>
  );
}
