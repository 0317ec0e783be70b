import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Heading } from '../../components/controls/Card';
import { List } from '../../components/controls/List';
import { Placeholder } from '../../components/controls/Placeholder';
import { DefectTile } from '../../components/fleet/DefectTile';
import { QueueScope } from '../../components/fleet/QueueScope';
import { inScope } from '../../forms/defect-filter';
import { useQueue } from '../../hooks/useDefects';
import { useIsLoading, useLive, useMe } from '../../hooks/useLive';
import { isNewTo } from '../../hooks/useNewWork';
import { useWorkspace } from '../../providers/workspace';

export function WorkshopQueue({ children }: { children: ReactNode }): ReactElement {
  const workspace = useWorkspace();
  const preferences = useLive(workspace.preferences);
  const { user } = useMe();
  const [scope, setScope] = useState<string[]>([]);
  const queue = useQueue();
  const shown = inScope(queue, scope, user.id);
  const count =
    scope.length > 0
      ? t('app.defects.partOfQueue', { shown: shown.length, total: queue.length })
      : queue.length;
  return (
    <List
      items={shown}
      isLoading={useIsLoading(workspace.defects)}
      header={
        <>
          {children}
          <Heading>{t('app.today.queue', { total: count })}</Heading>
          {queue.length + scope.length > 0 && <QueueScope scope={scope} onChange={setScope} />}
        </>
      }
      render={(defect) => <DefectTile defect={defect} isNew={isNewTo(user.id, preferences, defect)} />}
      empty={
        queue.length > 0 ? (
          <Placeholder
            icon="funnel"
            title={t('app.defects.noMatch')}
            help={t('app.defects.noneInScopeHelp')}
          />
        ) : (
          <Placeholder
            icon="checkmark-done"
            title={t('app.today.queueEmpty')}
            help={t('app.today.queueEmptyHelp')}
          />
        )
      }
    />
  );
}
