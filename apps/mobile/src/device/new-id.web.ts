/** Without Expo, which does not run in a service worker. */
export const newId = (): string => crypto.randomUUID();
