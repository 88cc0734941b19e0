import { foldText } from '@/core/fold-text';
import { hasBeenSent, isAwaitingUser } from '@/services/packages/package-status';
import type { PackageRecord } from '@/types/package.type';

export const PACKAGE_FILTERS = ['all', 'draft', 'awaitingMe', 'sent', 'completed'] as const;
export type PackageFilter = (typeof PACKAGE_FILTERS)[number];

/** Records are immutable, so a changed package gets a new entry. */
const searchTextCache = new WeakMap<PackageRecord, string>();

function getSearchText(record: PackageRecord): string {
  let searchText = searchTextCache.get(record);
  if (searchText === undefined) {
    const signerTexts = record.signers.map(({ name, email }) => `${name} ${email}`);
    searchText = foldText(`${record.title} ${record.ownerName} ${signerTexts.join(' ')}`);
    searchTextCache.set(record, searchText);
  }
  return searchText;
}

/** Returns the packages that have every word of `query` in their title, sender or signers. */
export function searchPackages(records: readonly PackageRecord[], query: string): readonly PackageRecord[] {
  const words: string[] = foldText(query).match(/[^\s,]+/g) ?? [];
  return words.reduce(
    (matches, word) => matches.filter((record) => getSearchText(record).includes(word)),
    records,
  );
}

export function filterPackages(
  records: readonly PackageRecord[],
  filter: PackageFilter,
  userEmail: string,
): readonly PackageRecord[] {
  switch (filter) {
    case 'all':
      return records;
    case 'draft':
      return records.filter(({ status, isViewOnly }) => status === filter && !isViewOnly);
    case 'completed':
      return records.filter(({ status }) => status === filter);
    case 'awaitingMe':
      return records.filter((record) => isAwaitingUser(record, userEmail));
    case 'sent':
      return records.filter(
        (record) =>
          record.status !== 'completed' && hasBeenSent(record) && !isAwaitingUser(record, userEmail),
      );
  }
}

/** `updatedAt` is UTC in one format, so its text sorts chronologically. */
export function sortNewestFirst<Item extends Pick<PackageRecord, 'updatedAt'>>(
  records: readonly Item[],
): Item[] {
  return [...records].sort(({ updatedAt: first }, { updatedAt: second }) => {
    if (first === second) return 0;
    return first < second ? 1 : -1;
  });
}
