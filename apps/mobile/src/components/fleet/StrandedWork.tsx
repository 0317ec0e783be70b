import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../providers/workspace';
import { Button } from '../controls/Button';
import { Callout } from '../controls/Callout';
import { Text } from '../controls/Text';

/** Unsent work that other users left on this phone. Only its amount is shown. */
export function StrandedWork(): ReactElement[] {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useAttempt();
  return useLive(workspace.stranded).map(({ userId, unsent, adoptableDefects }) => (
    <Callout key={userId} tone="brand" message={t('app.outbox.stranded', { count: unsent })}>
      {adoptableDefects > 0 && (
        <>
          <Text variant="small">{t('app.outbox.adoptHelp')}</Text>
          <Button
            kind="outline"
            label={t('app.outbox.adopt', { count: adoptableDefects })}
            isBusy={isBusy}
            onPress={() => run(() => workspace.adoptDefects(userId))}
          />
          <Callout message={error} />
        </>
      )}
    </Callout>
  ));
}
