import { t } from '@fleet-tyres/shared';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Placeholder } from '../../components/controls/Placeholder';
import { unlock } from '../../device/biometrics';
import { useAttempt } from '../../hooks/useAttempt';
import { useLive } from '../../hooks/useLive';
import { useSignOut } from '../../hooks/useSignOut';
import { useWorkspace } from '../../providers/workspace';
import { SignInLayout } from './SignInLayout';

export function Lock({ onOpen }: { onOpen: () => void }): ReactElement {
  const signOut = useSignOut();
  const { run, error } = useAttempt();
  const { isOffline } = useLive(useWorkspace().status);
  const [isWarned, setIsWarned] = useState(false);
  const ask = async (): Promise<void> => {
    if (await unlock(t('app.lock.prompt'))) onOpen();
  };
  const askAtOnce = useEffectEvent(ask);
  useEffect(() => {
    Keyboard.dismiss();
    void askAtOnce();
  }, []);
  return (
    <SignInLayout>
      <Placeholder icon="lock-closed-outline" title={t('app.lock.title')} />
      <Callout message={error} />
      <Button label={t('app.lock.unlock')} onPress={() => void ask()} />
      <Button
        kind="plain"
        label={t('app.lock.byEmail')}
        onPress={() => (isOffline ? setIsWarned(true) : run(signOut))}
      />
      <Callout tone="caution" message={isWarned && isOffline ? t('app.account.signOutOffline') : null}>
        <Button
          kind="outline"
          tone="caution"
          label={t('app.account.signOutAnyway')}
          onPress={() => run(signOut)}
        />
      </Callout>
    </SignInLayout>
  );
}
