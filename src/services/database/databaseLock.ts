/** A phone runs one instance of the app, so the database is always available. */
export const acquireDatabaseLock: (onBlocked: () => void) => Promise<void> = () =>
  Promise.resolve();
