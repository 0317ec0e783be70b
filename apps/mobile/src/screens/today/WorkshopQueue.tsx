import { t } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { Heading } from '../../components/controls/Card';
import { DefectTile } from '../../components/fleet/DefectTile';
import { List } from '../../components/controls/List';
import { Placeholder } from '../../components/controls/Placeholder';
import { useQueue } from '../../hooks/useDefects';
import { useIsLoading, useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';

export function WorkshopQueue({ children }: { children: ReactNode }): ReactElement {
  const { defects, preferences } = useWorkspace();
  const { seenDefects } = useLive(preferences);
  const queue = useQueue();
  return (
    <List
      items={queue}
      isLoading={useIsLoading(defects)}
      header={
        <>
          {children}
          <Heading>{t('app.today.queue', { total: queue.length })}</Heading>
        </>
      }
      render={(defect) => (
        <DefectTile
          defect={defect}
          isNew={defect.status === 'open' && seenDefects[defect.id] !== defect.revision}
        />
      )}
      empty={
        <Placeholder
          icon="checkmark-done"
          title={t('app.today.queueEmpty')}
          help={t('app.today.queueEmptyHelp')}
        />
      }
    />
  );
}
