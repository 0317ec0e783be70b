import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { CrashGuard } from '../components/controls/CrashGuard';
import { isAllowedServer } from '../forms/server-form';
import { useJoining } from '../hooks/useJoining';
import { useOpenSessions } from '../hooks/useOpenSessions';
import { ServerContext } from '../providers/server';
import { SessionsContext } from '../providers/workspace';
import { CannotStart } from '../screens/auth/CannotStart';
import { ChooseServer } from '../screens/auth/ChooseServer';
import { SignInLayout } from '../screens/auth/SignInLayout';
import { useAreFontsReady } from '../theme/fonts';
import { SessionGate } from './SessionGate';

/** The records are read while the fonts load, and the outbox goes on sending if a screen crashes. */
function OnServer({ address, canDraw }: { address: string; canDraw: boolean }): ReactElement | null {
  const { sessions, isWaiting } = useOpenSessions(address);
  if (!canDraw) return null;
  if (isWaiting) return <CannotStart reason="otherTab" />;
  return (
    <SessionsContext value={sessions}>
      <CrashGuard>
        <SessionGate />
      </CrashGuard>
    </SessionsContext>
  );
}

/** Shows the app on its server. A question about another lies over it, so that an open form stays as it is. */
export function ServerGate(): ReactElement | null {
  const areFontsReady = useAreFontsReady();
  const joining = useJoining();
  const { address, isFixed, offered, invitedEmail, dropLink } = joining;
  const [isChoosing, setIsChoosing] = useState(false);

  if (address === undefined)
    return joining.isUnreadable ? <CannotStart reason="unreadable" onRetry={joining.readAgain} /> : null;
  // A browser is already talking to the server that sent it the page.
  if (isFixed && Platform.OS !== 'web' && !isAllowedServer(address ?? ''))
    return <CannotStart reason="noServer" />;

  const isAsking = address === null || isChoosing || offered !== null;
  const chooseAnother = isFixed ? undefined : () => setIsChoosing(true);
  return (
    <>
      {address !== null && (
        <View aria-hidden={isAsking} collapsable={false} style={{ flex: 1 }}>
          <ServerContext value={{ address, invitedEmail, forgetInvitation: dropLink, chooseAnother }}>
            <OnServer key={address} address={address} canDraw={areFontsReady} />
          </ServerContext>
        </View>
      )}
      {isAsking && areFontsReady && (
        <SignInLayout>
          <ChooseServer
            offered={offered}
            fixed={isFixed ? address : null}
            onOffer={(link) => {
              setIsChoosing(false);
              joining.offer(link);
            }}
            onConfirm={() => joining.confirm().then(() => setIsChoosing(false))}
            onDecline={dropLink}
            onCancel={address === null ? undefined : () => setIsChoosing(false)}
          />
        </SignInLayout>
      )}
    </>
  );
}
