import { t } from '@fleet-tyres/shared';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Placeholder } from '../../components/controls/Placeholder';
import { unlock } from '../../device/biometrics';
import { useAttempt } from '../../hooks/useAttempt';
import { useSignOut } from '../../hooks/useSignOut';
import { SignInLayout } from './SignInLayout';

export function Lock({ onOpen }: { onOpen: () => void }): ReactElement {
  const signOut = useSignOut();
  const { run, error } = useAttempt();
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
      <Button kind="plain" label={t('app.lock.byEmail')} onPress={() => run(signOut)} />
    </SignInLayout>
  );
}
