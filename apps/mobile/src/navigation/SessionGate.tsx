import { t } from '@fleet-tyres/shared';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Placeholder, Spinner } from '../components/controls/Placeholder';
import { useAppLock } from '../hooks/useAppLock';
import { useLive } from '../hooks/useLive';
import { LockContext } from '../providers/lock';
import { UserProviders } from '../providers/UserProviders';
import { useSessions } from '../providers/workspace';
import { SignInLayout } from '../screens/auth/SignInLayout';
import { Lock } from '../screens/auth/Lock';
import { SignIn } from '../screens/auth/SignIn';
import { AppStack } from './AppStack';

function Guarded({ hasJustSignedIn }: { hasJustSignedIn: boolean }): ReactElement {
  const { isLocked, open } = useAppLock(hasJustSignedIn);
  return (
    <LockContext value={isLocked}>
      {/* One for all screens: one that mounts under an open keyboard never hears of it on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={isLocked}
        // Otherwise the view exists only while hidden, and locking would move the navigator to a new parent.
        collapsable={false}
        style={{ flex: 1 }}
      >
        <AppStack />
      </KeyboardAvoidingView>
      {isLocked && <Lock onOpen={open} />}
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
  return (
    <SignInLayout>
      {state.kind === 'starting' && <Spinner />}
      {state.kind === 'signedOut' && (
        <SignIn lastEmail={state.lastEmail} unsentOnPhone={state.unsentOnPhone} />
      )}
      {state.kind === 'unreadable' && (
        <Placeholder
          icon="alert-circle-outline"
          title={t('app.start.unreadable')}
          help={t('app.start.unreadableHelp')}
          onRetry={() => void sessions.start()}
        />
      )}
    </SignInLayout>
  );
}
