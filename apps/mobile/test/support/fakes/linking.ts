/** React Native's Linking, whose stock mock never brings a link. */
import { Linking } from 'react-native';

const listeners = new Set<(event: { url: string }) => void>();
let launchLink = null;

export const links = {
  /** A running app hears of it at once. Otherwise it is the link that the next launch was made for. */
  follow(url: string) {
    if (listeners.size === 0) launchLink = url;
    for (const listener of listeners) listener({ url });
  },
  reset() {
    listeners.clear();
    launchLink = null;
    Linking.getInitialURL = async () => {
      const link = launchLink;
      launchLink = null;
      return link;
    };
    Linking.addEventListener = (_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
};
