import { t } from '@fleet-tyres/shared';
import type { ReactElement, ReactNode } from 'react';
import { Heading } from '../../components/Card';
import { DefectTile } from '../../components/DefectTile';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { useQueue } from '../../hooks/defects';
import { useIsLoading, useLive } from '../../hooks/live';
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
