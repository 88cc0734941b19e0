import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { RecordCollection } from '@/store/record-collection';

export function useRecords<Value>(collection: RecordCollection<Value>): Value[] {
  const records = useStore(collection.store, (state) => state.records);
  return useMemo(() => [...records.values()], [records]);
}

export function useRecord<Value>(collection: RecordCollection<Value>, id: string): Value | undefined {
  return useStore(collection.store, (state) => state.records.get(id));
}
