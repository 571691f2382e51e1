/** A phone runs one copy of the app, so the database is always free. */
export const acquireTabLock = (_onWait: () => void): Promise<void> => Promise.resolve();
