import { useMemo, useState } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { useRecords } from '@/hooks/use-records';
import { useUser } from '@/hooks/use-session';
import {
  filterPackages,
  type PackageFilter,
  searchPackages,
  sortNewestFirst,
} from '@/services/library/package-query';

export type PackageListState = ReturnType<typeof usePackageList>;

export function usePackageList() {
  const { email } = useUser();
  const records = useRecords(useAccountContext().stores.packages);
  const [filter, setFilter] = useState<PackageFilter>('all');
  const [query, setQuery] = useState('');

  const sortedRecords = useMemo(() => sortNewestFirst(records), [records]);
  const filteredRecords = useMemo(
    () => filterPackages(sortedRecords, filter, email),
    [sortedRecords, filter, email],
  );
  const visibleRecords = useMemo(() => searchPackages(filteredRecords, query), [filteredRecords, query]);
  const awaitingCount = useMemo(() => filterPackages(records, 'awaitingMe', email).length, [records, email]);

  function resetFilters() {
    setFilter('all');
    setQuery('');
  }

  return {
    visibleRecords,
    totalCount: records.length,
    awaitingCount,
    filter,
    setFilter,
    query,
    setQuery,
    resetFilters,
  };
}
