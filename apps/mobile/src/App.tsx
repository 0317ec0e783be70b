import { t } from '@fleet-tyres/shared';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './components/controls/CrashGuard';
import { Placeholder } from './components/controls/Placeholder';
import { serverAddress } from './device/server-address';
import { claimRecords } from './device/window';
import { SessionGate } from './navigation/SessionGate';
import { SessionsContext } from './providers/workspace';
import { SignInLayout } from './screens/auth/SignInLayout';
import { createPlatform } from './storage/platform';
import type { Sessions } from './sync/contract';
import { createSessions } from './sync/sessions';
import { usePalette } from './theme';
import { useAreFontsReady } from './theme/fonts';

function openSessions(): Sessions | null {
  const address = serverAddress();
  return address === null ? null : createSessions(createPlatform(address));
}

export function App(): ReactElement {
  const [sessions] = useState(openSessions);
  const [isWaiting, setIsWaiting] = useState(false);
  const areFontsReady = useAreFontsReady();
  useEffect(() => {
    void claimRecords(() => setIsWaiting(true)).then(() => {
      setIsWaiting(false);
      return sessions?.start();
    });
    return () => sessions?.stop();
  }, [sessions]);

  const obstacle = sessions ? 'otherTab' : 'noServer';
  const content =
    sessions && !isWaiting ? (
      <SessionsContext value={sessions}>
        <SessionGate />
      </SessionsContext>
    ) : (
      <SignInLayout>
        <Placeholder
          icon="alert-circle-outline"
          title={t(`app.start.${obstacle}`)}
          help={t(`app.start.${obstacle}Help`)}
        />
      </SignInLayout>
    );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: usePalette().page }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {areFontsReady && <CrashGuard>{content}</CrashGuard>}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
