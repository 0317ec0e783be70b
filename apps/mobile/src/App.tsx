import { t } from '@fleet-tyres/shared';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Placeholder } from './components/Placeholder';
import { serverAddress } from './device/server-address';
import { SessionGate } from './navigation/SessionGate';
import { SessionsContext } from './providers/workspace';
import { Doorway } from './screens/auth/Doorway';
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
  const areFontsReady = useAreFontsReady();
  useEffect(() => {
    void sessions?.start();
    return () => sessions?.stop();
  }, [sessions]);

  const content = sessions ? (
    <SessionsContext value={sessions}>
      <SessionGate />
    </SessionsContext>
  ) : (
    <Doorway>
      <Placeholder icon="server-outline" title={t('app.start.noServer')} help={t('app.start.noServerHelp')} />
    </Doorway>
  );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: usePalette().page }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {areFontsReady && content}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
