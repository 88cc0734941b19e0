/** Where a stand-in keeps its entries: in memory for tests, in the browser's storage for the preview. */
export interface EntryStorage<Value> {
  readonly entries: ReadonlyMap<string, Value>;
  setValue(key: string, value: Value): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

/** As with native storage, a write is not visible until its caller has yielded. */
export function createMemoryStorage<Value>(initialEntries: [string, Value][] = []): EntryStorage<Value> {
  const entries = new Map(initialEntries);
  return {
    entries,
    async setValue(key, value) {
      await Promise.resolve();
      entries.set(key, value);
    },
    async deleteValue(key) {
      await Promise.resolve();
      entries.delete(key);
    },
  };
}
