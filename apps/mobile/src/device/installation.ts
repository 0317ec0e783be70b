/** Which phone's browser shows the app in a tab. Null when it is installed, or on a computer. */
export const phoneBrowser = (): 'iphone' | 'android' | null => null;

/** A phone never clears an installed app's data by itself. */
export function askToKeepStorage(): void {}
