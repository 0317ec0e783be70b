import { t } from '@fleet-tyres/shared';
import { Button, Result } from 'antd';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

/** Mostly met when a page's script cannot be fetched: offline, or after the server was upgraded. */
export class CrashGuard extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Result
        status="warning"
        title={<h1>{t('portal.crash.title')}</h1>}
        extra={<Button onClick={() => location.reload()}>{t('portal.crash.reload')}</Button>}
      />
    );
  }
}
