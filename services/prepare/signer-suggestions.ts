import { normalizeEmail } from '@/core/email-address';
import { sortNewestFirst } from '@/services/library/package-query';
import type { PackageRecord } from '@/types/package.type';

import type { Person } from './signer-editing';

const MAX_SUGGESTION_COUNT = 4;

/** Returns `user`, then everyone who is a signer of one of `packages`: the most recent first, once each. */
export function listRecentSigners(
  user: Person,
  packages: readonly Pick<PackageRecord, 'signers' | 'updatedAt'>[],
): Person[] {
  const peopleByEmail = new Map<string, Person>();
  for (const { name, email } of [user, ...sortNewestFirst(packages).flatMap(({ signers }) => signers)]) {
    const key = normalizeEmail(email);
    if (!peopleByEmail.has(key)) peopleByEmail.set(key, { name, email });
  }
  return [...peopleByEmail.values()];
}

/** Returns the first few of `recentSigners` who match what was typed and are not in `currentSigners`. */
export function suggestSigners(
  recentSigners: readonly Person[],
  currentSigners: readonly Person[],
  query: Person,
): Person[] {
  const currentEmails = new Set(currentSigners.map(({ email }) => normalizeEmail(email)));
  const terms = `${query.name} ${query.email}`.toLowerCase().split(/\s+/);
  return recentSigners
    .filter(({ name, email }) => {
      const searchText = `${name} ${email}`.toLowerCase();
      return !currentEmails.has(normalizeEmail(email)) && terms.every((term) => searchText.includes(term));
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}
