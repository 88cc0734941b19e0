import { useStore } from 'zustand';

import { useAccountContext } from '@/hooks/use-account-context';
import type { ImportItem, ImportSource } from '@/types/import.type';

/** Returns the items from `source`, the newest batch first, except those whose package has been deleted. */
export function useImportItems(source: ImportSource): ImportItem[] {
  const { stores } = useAccountContext();
  const { items } = useStore(stores.importQueue);
  const { records } = useStore(stores.packages.store);
  return items
    .filter((item) => item.source === source)
    .filter(({ state }) => state.status !== 'imported' || records.has(state.result.packageId));
}
