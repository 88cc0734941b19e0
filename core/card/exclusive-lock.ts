export interface ExclusiveLock {
  /** Waits for the earlier holders, in order. Resolves to the function that releases the lock. */
  acquireLock(): Promise<() => void>;
}

/** For a reader, which stays locked from `connect` until `disconnect`. */
export function createExclusiveLock(): ExclusiveLock {
  let lastRelease = Promise.resolve();
  return {
    acquireLock: () =>
      new Promise((grantLock) => {
        lastRelease = lastRelease.then(() => new Promise<void>((releaseLock) => grantLock(releaseLock)));
      }),
  };
}
