import { nativeAppLink, t } from '@fleet-tyres/shared';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Callout } from '../../components/controls/Callout';
import { Fact } from '../../components/controls/Card';
import { Text } from '../../components/controls/Text';
import { phoneBrowser } from '../../device/installation';
import { openLink } from '../../device/links';
import { serverName } from '../../forms/server-form';
import { useServer } from '../../providers/server';
import type { SessionState } from '../../sync/contract';
import { SignIn } from './SignIn';
import { SignInLayout } from './SignInLayout';

type Props = Extract<SessionState, { kind: 'signedOut' }>;

/** The first screen: sign-in, and what to know of this phone before it. */
export function SignedOut({ lastEmail, isAwaitingCode, unsentOnPhone }: Props): ReactElement {
  const { address, invitedEmail, chooseAnother } = useServer();
  const browser = phoneBrowser();
  return (
    <SignInLayout>
      {browser === 'iphone' && (
        <Callout tone="brand" message={t('app.start.homeScreen')}>
          <Text>{t('app.start.homeScreenHelp')}</Text>
        </Callout>
      )}
      <SignIn
        key={invitedEmail}
        lastEmail={lastEmail}
        awaitedEmail={invitedEmail ?? (isAwaitingCode ? lastEmail : null)}
      />
      <Callout
        tone="caution"
        message={unsentOnPhone > 0 ? t('app.signIn.stranded', { count: unsentOnPhone }) : null}
      />
      {browser && (
        <Button
          kind="plain"
          label={t(`app.start.openNative.${browser}`)}
          onPress={() => openLink(nativeAppLink({ server: address, email: invitedEmail }))}
        />
      )}
      {chooseAnother && (
        <>
          <Fact label={t('app.join.server')} value={serverName(address)} />
          <Button kind="plain" label={t('app.join.another')} onPress={chooseAnother} />
        </>
      )}
    </SignInLayout>
  );
}
