/** The one server that this build may talk to. Null in a build that serves any. */
export function serverAddress(): string | null {
  // Expo writes the value into the bundle, and finds it only when it is spelt exactly so.
  const setting = (process.env.EXPO_PUBLIC_API_URL as string | undefined) ?? '';
  return setting.trim().replace(/\/+$/, '') || null;
}
