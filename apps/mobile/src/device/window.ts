/** Resolves once no other copy of the app is using the records. A phone runs only one. */
export const claimRecords = (_onWait: () => void): Promise<void> => Promise.resolve();
