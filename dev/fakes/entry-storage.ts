/** Where a stand-in keeps its entries: in memory for tests, in the browser's storage for the preview. */
export interface EntryStorage<Value> {
  listKeys(): string[];
  getValue(key: string): Value | undefined;
  setValue(key: string, value: Value): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

/** As with native storage, a write is not visible until its caller has yielded. */
export function createMemoryStorage<Value>(): EntryStorage<Value> {
  const entries = new Map<string, Value>();
  return {
    listKeys: () => [...entries.keys()],
    getValue: (key) => entries.get(key),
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
