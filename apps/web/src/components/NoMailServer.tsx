import { t } from '@fleet-tyres/shared';
import { useQuery } from '@tanstack/react-query';
import { Alert } from 'antd';
import type { ReactNode } from 'react';
import { SLOW_REFRESH_MS } from '../api/cache';
import { api } from '../api/session';

/** Warns a page that sends mail when none can leave the server. */
export function NoMailServer(): ReactNode {
  const { data } = useQuery({
    queryKey: ['mailStatus'],
    queryFn: () => api.mailStatus(),
    refetchInterval: SLOW_REFRESH_MS,
  });
  return (
    data?.hasMailServer === false && (
      <Alert
        type="warning"
        showIcon
        title={t('portal.mail.noServer')}
        description={t('portal.mail.noServerDetail')}
      />
    )
  );
}
