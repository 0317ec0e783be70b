/** NetInfo's native half, as on iOS. Its JavaScript is the real one, so its reachability polling is too. */
import { DeviceEventEmitter } from 'react-native';

const nativeState = () => ({
  type: connection.isConnected ? 'cellular' : 'none',
  isConnected: connection.isConnected,
  details: null,
});

export const connection = {
  /** Assign this for a change that the app is not told of, as in the background on iOS. */
  isConnected: true,
  set(isConnected) {
    connection.isConnected = isConnected;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState());
  },
  reset: () => connection.set(true),
};

export const nativeNetInfo = {
  configure: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentState: async () => nativeState(),
};
