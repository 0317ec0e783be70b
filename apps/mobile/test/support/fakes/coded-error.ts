/** Expo's native modules reject with errors that carry a code. */
export const codedError = (code: string) => Object.assign(new Error(code), { code });
