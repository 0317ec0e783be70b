import { t } from '@fleet-tyres/shared';
import { Button, Result } from 'antd';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

function Crashed(): ReactNode {
  return (
    <Result
      status="warning"
      title={<h1>{t('portal.crash.title')}</h1>}
      extra={<Button onClick={() => location.reload()}>{t('portal.crash.reload')}</Button>}
    />
  );
}

/** Mostly met when a page's script cannot be fetched: offline, or after the server was upgraded. */
export function CrashGuard({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
