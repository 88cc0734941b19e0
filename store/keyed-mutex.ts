export interface KeyedMutex {
  /** Runs `task` after every earlier task with the same `key` has settled. Not reentrant. */
  runExclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
}

export function createKeyedMutex(): KeyedMutex {
  const queueTails = new Map<string, Promise<unknown>>();
  return {
    async runExclusive(key, task) {
      const result = Promise.allSettled([queueTails.get(key)]).then(task);
      queueTails.set(key, result);
      try {
        return await result;
      } finally {
        if (queueTails.get(key) === result) queueTails.delete(key);
      }
    },
  };
}
