import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServerGate } from './navigation/ServerGate';
import { usePalette } from './theme';

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: usePalette().page }}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ServerGate />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
