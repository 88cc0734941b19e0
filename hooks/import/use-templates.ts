import { useCallback } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useRecords } from '@/hooks/use-records';

/** Returns the templates by title. They load here rather than at start-up, because each holds a whole layout. */
export function useTemplates() {
  const collection = useAccountContext().stores.templates;
  const load = useAsyncValue(
    useCallback(async () => {
      const templateIds = await collection.listStoredIds();
      await Promise.all(templateIds.map((templateId) => collection.loadRecord(templateId)));
    }, [collection]),
  );
  const templates = [...useRecords(collection)].sort((first, second) =>
    first.title.localeCompare(second.title),
  );
  return { load, templates };
}
