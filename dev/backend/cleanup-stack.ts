type Cleanup = () => Promise<void>;

export interface CleanupStack {
  add: (cleanup: Cleanup) => void;
  /** Runs each registered cleanup once, newest first. */
  runAll: () => Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];
  return {
    add(cleanup) {
      cleanups.unshift(cleanup);
    },
    async runAll() {
      for (const cleanup of cleanups.splice(0)) await cleanup();
    },
  };
}
