import { createHandReceipt } from '@/dev/samples/hand-receipt';
import { addSigners, receiveBytes } from '@/dev/testing/stored-packages';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { finalizeLayout } from '@/services/packages/finalize-layout';
import type { ImportResult } from '@/types/import.type';

import { getDisplayOutcome, needsPreparing } from './import-outcome';

let account: TestAccount;
let result: ImportResult;

beforeEach(async () => {
  account = await createTestAccount();
  result = await receiveBytes(account, await createHandReceipt());
});

it('leads a new draft to Prepare', () => {
  expect(needsPreparing(account, result)).toBe(true);
});

it('no longer leads to Prepare once the layout is final', async () => {
  await addSigners(account, result.packageId, ['Sam Lee']);
  await finalizeLayout(account, result.packageId);

  expect(needsPreparing(account, result)).toBe(false);
});

it('describes a draft that permits no signature as read-only', async () => {
  await account.stores.packageContents.updateRecord(result.packageId, (content) => ({
    ...content,
    permission: 'readOnly',
  }));

  expect(getDisplayOutcome(account, result)).toBe('readOnly');
});

it('describes a draft with a broken signature as modified', async () => {
  await account.stores.packages.updateRecord(result.packageId, (record) => ({ ...record, isModified: true }));

  expect(getDisplayOutcome(account, result)).toBe('modified');
});
