/** A debug build may use plain HTTP, to reach a developer's own computer. */
export const isAllowedServer = (address: string): boolean =>
  (__DEV__ ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i).test(address);

/** As people know it. Plain HTTP stays in sight. */
export const serverName = (address: string): string => address.replace(/^https:\/\//i, '');
