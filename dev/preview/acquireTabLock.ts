/** On a reload, the previous page releases the lock within this time. */
const RELEASE_TIMEOUT_MS = 1000;

/**
 * Resolves when this is the only tab that runs the preview, since only one can
 * open the database. Calls `onBlocked` if another tab has to be closed first.
 */
export function acquireTabLock(onBlocked: () => void): Promise<void> {
  const timer = setTimeout(onBlocked, RELEASE_TIMEOUT_MS);
  return new Promise(resolve => {
    void navigator.locks.request('preview', () => {
      clearTimeout(timer);
      resolve();
      // The lock is held while this promise is pending: until the page closes.
      return new Promise(() => {});
    });
  });
}
