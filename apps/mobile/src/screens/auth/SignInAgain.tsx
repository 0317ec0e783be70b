import { t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Body, Screen } from '../../components/controls/Screen';
import { useMe } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routes';
import { SignIn } from './SignIn';

/** Sign-in over the app after a session has ended, so that an open form stays as it is. */
export function SignInAgain({ navigation }: ScreenProps<'SignInAgain'>): ReactElement {
  const { email } = useMe().user;
  const close = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <Screen title={t('app.signIn.again')}>
      <Body>
        <SignIn lastEmail={email ?? ''} onSignedIn={close} />
      </Body>
    </Screen>
  );
}
