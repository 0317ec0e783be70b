/** The server that this build talks to. Null if none was set, or if a release would talk to it unencrypted. */
export function serverAddress(): string | null {
  // Expo writes the value into the bundle, and finds it only when it is spelt exactly so.
  const setting = (process.env.EXPO_PUBLIC_API_URL as string | undefined) ?? '';
  const address = setting.trim().replace(/\/+$/, '');
  const allowed = __DEV__ ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i;
  return allowed.test(address) ? address : null;
}
