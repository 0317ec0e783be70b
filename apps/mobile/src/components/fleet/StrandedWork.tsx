import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import type { StrandedWork as Work } from '../../sync/contract';
import { Button } from '../controls/Button';
import { Callout } from '../controls/Callout';
import { Question } from '../controls/Sheet';
import { Text } from '../controls/Text';

function WorkOfUser({ userId, unsent, adoptableDefects, adoptableExtras, clearable }: Work): ReactElement {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useAttempt();
  const [isAsking, setIsAsking] = useState(false);
  const clear = (): void => {
    setIsAsking(false);
    run(() => workspace.clearStranded(userId));
  };
  return (
    <Callout tone="brand" message={t('app.outbox.stranded', { count: unsent })}>
      {adoptableDefects + adoptableExtras > 0 && (
        <>
          <Text variant="small">{t('app.outbox.adoptHelp')}</Text>
          <Button
            kind="outline"
            label={
              adoptableDefects > 0
                ? t('app.outbox.adopt', { count: adoptableDefects })
                : t('app.outbox.adoptExtras')
            }
            isBusy={isBusy}
            onPress={() => run(() => workspace.adoptDefects(userId))}
          />
        </>
      )}
      {clearable > 0 && (
        <Button kind="plain" tone="danger" label={t('app.outbox.clear')} onPress={() => setIsAsking(true)} />
      )}
      <Callout message={error} />
      {isAsking && (
        <Question
          title={t('app.outbox.clearTitle', { count: clearable })}
          help={t('app.outbox.clearHelp')}
          answers={[{ label: t('app.outbox.discardConfirm'), tone: 'danger', onPress: clear }]}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Callout>
  );
}

/** Unsent work that other users left on this phone. Only its amount is shown. */
export function StrandedWork(): ReactElement[] {
  return useLive(useWorkspace().stranded).map((work) => <WorkOfUser key={work.userId} {...work} />);
}
