import { seedLibrary } from '@/dev/testing/seed-library';
import { createTestAccount, createTestUser } from '@/dev/testing/test-account';
import type { PackageRecord } from '@/types/package.type';

import { filterPackages, searchPackages, sortNewestFirst } from './package-query';

const user = createTestUser('Dana Whitfield');
let records: PackageRecord[];

function listTitles(matches: readonly PackageRecord[]): string[] {
  return matches.map(({ title }) => title);
}

beforeAll(async () => {
  const account = await createTestAccount({ user });
  await seedLibrary(account);
  records = account.stores.packages.listRecords();
});

describe('searchPackages', () => {
  it.each([
    ['part of a title in another case', 'VOUCH', 'Travel voucher, December'],
    ['a signer typed without accents', 'nguyen', 'Travel voucher, December'],
    ['a signer typed with combining accents', 'Nguye\u0302\u0303n', 'Travel voucher, December'],
    ['a signer typed last name first', 'Nguyen, Linh', 'Travel voucher, December'],
    ["a signer's email", 'linh.n@example', 'Travel voucher, December'],
    ['words from both the title and a signer', ' okafor  receipt ', 'Hand receipt, Bravo Company'],
  ])('finds %s', (_description, query, expectedTitle) => {
    expect(listTitles(searchPackages(records, query))).toEqual([expectedTitle]);
  });

  it('finds a sender who is not a signer', () => {
    const receivedRecords = records.slice(0, 1).map((record) => ({ ...record, ownerName: 'Priya Raman' }));

    expect(searchPackages(receivedRecords, 'raman')).toEqual(receivedRecords);
  });

  it('returns every package for a blank query', () => {
    expect(searchPackages(records, '  ')).toEqual(records);
  });

  it('treats pattern characters as text', () => {
    expect(searchPackages(records, '.*')).toEqual([]);
  });

  it('finds a package by its new title after a rename', () => {
    searchPackages(records, 'leave');
    const renamedRecords = records.slice(0, 1).map((record) => ({ ...record, title: 'Łukasz’s orders' }));

    expect(searchPackages(renamedRecords, "lukasz's")).toEqual(renamedRecords);
  });
});

describe('filterPackages', () => {
  it.each([
    ['draft', 'Leave request'],
    ['awaitingMe', 'System access request'],
    ['sent', 'Hand receipt, Bravo Company'],
    ['completed', 'Travel voucher, December'],
  ] as const)('selects the %s package', (filter, expectedTitle) => {
    expect(listTitles(filterPackages(records, filter, user.email))).toEqual([expectedTitle]);
  });

  it('leaves a sent package out of Sent when the user signs next', () => {
    expect(filterPackages(records, 'sent', 'marcus.okafor@example.gov')).toEqual([]);
  });
});

describe('sortNewestFirst', () => {
  it('orders by updatedAt', () => {
    expect(listTitles(sortNewestFirst(records))).toEqual([
      'System access request',
      'Hand receipt, Bravo Company',
      'Travel voucher, December',
      'Leave request',
    ]);
  });
});
