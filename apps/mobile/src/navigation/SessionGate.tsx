import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Spinner } from '../components/controls/Placeholder';
import { useAppLock } from '../hooks/useAppLock';
import { useLive } from '../hooks/useLive';
import { LockContext } from '../providers/lock';
import { UserProviders } from '../providers/UserProviders';
import { useSessions } from '../providers/workspace';
import { CannotStart } from '../screens/auth/CannotStart';
import { InvitationNotice } from '../screens/auth/InvitationNotice';
import { Lock } from '../screens/auth/Lock';
import { SignedOut } from '../screens/auth/SignedOut';
import { SignInLayout } from '../screens/auth/SignInLayout';
import { AppStack } from './AppStack';

function Guarded({ hasJustSignedIn }: { hasJustSignedIn: boolean }): ReactElement {
  const { isLocked, open } = useAppLock(hasJustSignedIn);
  const lockScreen = isLocked && <Lock onOpen={open} />;
  return (
    <LockContext value={lockScreen}>
      {/* One for all screens: one that mounts under an open keyboard never hears of it on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={isLocked}
        // Otherwise the view exists only while hidden, and locking would move the navigator to a new parent.
        collapsable={false}
        style={{ flex: 1 }}
      >
        <AppStack />
        <InvitationNotice />
      </KeyboardAvoidingView>
      {lockScreen}
    </LockContext>
  );
}

/** Shows sign-in or the app, as the session stands. */
export function SessionGate(): ReactElement {
  const sessions = useSessions();
  const state = useLive(sessions.state);
  const [hasBeenSignedOut, setHasBeenSignedOut] = useState(false);
  if (state.kind === 'signedOut' && !hasBeenSignedOut) setHasBeenSignedOut(true);

  if (state.kind === 'signedIn') {
    return (
      <UserProviders key={state.workspace.me.get().user.id} workspace={state.workspace}>
        <Guarded hasJustSignedIn={hasBeenSignedOut} />
      </UserProviders>
    );
  }
  if (state.kind === 'signedOut') return <SignedOut {...state} />;
  if (state.kind === 'unreadable')
    return <CannotStart reason="unreadable" onRetry={() => void sessions.start()} />;
  return (
    <SignInLayout>
      <Spinner />
    </SignInLayout>
  );
}
