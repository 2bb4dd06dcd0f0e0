const LOCK_NAME = 'lipidary-database';

/** A reload overlaps the previous page briefly, which is not worth reporting as a second tab. */
const BLOCKED_NOTICE_DELAY_MS = 400;

let hasRequestedLock = false;

/**
 * SQLite's browser storage admits one tab. Resolves once this tab holds the lock, which it keeps
 * until it closes.
 */
export function acquireDatabaseLock(onBlocked: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    // A second request is a retry, and SQLite's worker recovers from a failed open only by reloading.
    if (hasRequestedLock) return location.reload();
    hasRequestedLock = true;

    let isGranted = false;
    setTimeout(async () => {
      // A busy page can run this timer before it hears that the lock was granted.
      const { pending = [] } = await navigator.locks.query();
      if (!isGranted && pending.some(({ name }) => name === LOCK_NAME)) onBlocked();
    }, BLOCKED_NOTICE_DELAY_MS);

    navigator.locks
      .request(LOCK_NAME, () => {
        isGranted = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
}
