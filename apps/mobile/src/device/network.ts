/** The only module that may import NetInfo: any other use of it can undo the setting below. */
import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo on iOS polls an address at Google to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells of each change, counting from "connected", so a phone that starts offline hears `false`. */
export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
}

/** For the return to the foreground, since iOS tells a background app nothing. */
export function refreshConnection(): void {
  NetInfo.refresh().catch(() => undefined);
}
