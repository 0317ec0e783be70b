import { Linking } from 'react-native';

/** Tells of the link that opened the app, and of each one that is followed while it runs. */
export function watchLinks(listener: (link: string) => void): () => void {
  void Linking.getInitialURL().then((link) => link && listener(link));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** A phone hands over a link only once. */
export function forgetLink(): void {}

export const openLink = (link: string): void => void Linking.openURL(link);
