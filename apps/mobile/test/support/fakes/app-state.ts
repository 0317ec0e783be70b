/** React Native's AppState, whose stock mock never tells its listeners anything. */
import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

export const appState = {
  set(state: 'active' | 'inactive' | 'background') {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  },
  reset() {
    listeners.clear();
    AppState.currentState = 'active';
    AppState.addEventListener = (event, listener) => {
      if (event === 'change') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
};
