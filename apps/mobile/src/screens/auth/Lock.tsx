import { t } from '@fleet-tyres/shared';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Placeholder } from '../../components/Placeholder';
import { unlock } from '../../device/biometrics';
import { useAttempt } from '../../hooks/attempt';
import { useSignOut } from '../../hooks/sign-out';
import { Doorway } from './Doorway';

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
    <Doorway>
      <Placeholder icon="lock-closed-outline" title={t('app.lock.title')} />
      <Callout message={error} />
      <Button label={t('app.lock.unlock')} onPress={() => void ask()} />
      <Button kind="plain" label={t('app.lock.byEmail')} onPress={() => run(signOut)} />
    </Doorway>
  );
}
