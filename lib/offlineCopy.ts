/** A phone app is installed whole. */
export const keepOfflineCopy = (): Promise<void> => Promise.resolve();
