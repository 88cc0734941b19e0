import { MAX_FILE_SIZE_BYTES } from '@/core/package/limits';
import { createHandReceipt } from '@/dev/samples/hand-receipt';
import { createTestAccount, restartTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { injectWriteFault } from '@/dev/testing/write-faults';
import type { ExternalFile } from '@/types/file-system.type';

import { importPendingFiles, storeIncomingFiles } from './incoming-files';

let account: TestAccount;
let file: ExternalFile;

beforeEach(async () => {
  account = await createTestAccount();
  file = account.fileSystem.registerExternalFile('Hand_receipt.pdf', await createHandReceipt());
});

function listDeviceFiles(): Promise<string[]> {
  return account.fileSystem.listFiles('device');
}

it('imports a file after a restart, when its URI has expired', async () => {
  await storeIncomingFiles(account, [file]);
  const restartedAccount = await restartTestAccount(account);

  await importPendingFiles(restartedAccount);

  expect(restartedAccount.stores.packages.listRecords()).toMatchObject([{ title: 'Hand receipt' }]);
});

it('imports a file once when two calls overlap', async () => {
  await storeIncomingFiles(account, [file]);

  await Promise.all([importPendingFiles(account), importPendingFiles(account)]);

  expect(account.stores.packages.listRecords()).toHaveLength(1);
});

it('does not import a file again after a restart', async () => {
  await storeIncomingFiles(account, [file]);
  await importPendingFiles(account);

  expect(await importPendingFiles(await restartTestAccount(account))).toEqual([]);
});

it('does not copy an oversized file', async () => {
  await storeIncomingFiles(account, [{ ...file, size: MAX_FILE_SIZE_BYTES + 1 }]);

  expect(await listDeviceFiles()).toEqual([]);
});

it('reports an oversized file as such after a restart', async () => {
  await storeIncomingFiles(account, [{ ...file, size: MAX_FILE_SIZE_BYTES + 1 }]);

  const items = await importPendingFiles(await restartTestAccount(account));

  expect(items).toMatchObject([{ state: { error: { code: 'fileSizeExceeded' } } }]);
});

it('reports a full disk', async () => {
  account.fileSystem.setCapacity(0);
  await storeIncomingFiles(account, [file]);

  expect(await importPendingFiles(account)).toMatchObject([{ state: { error: { code: 'storageFull' } } }]);
});

it('imports the other files when one cannot be read', async () => {
  await storeIncomingFiles(account, [{ ...file, uri: 'content://revoked' }, file]);

  expect(await importPendingFiles(account)).toMatchObject([
    { state: { status: 'failed', error: { code: 'fileUnreadable' } } },
    { state: { status: 'imported' } },
  ]);
});

describe('after a crash before the copy is renamed', () => {
  beforeEach(async () => {
    const { fileSystem } = injectWriteFault(account, 'crash', 1).adapters;
    await storeIncomingFiles({ ...account, fileSystem }, [file]);
    account = await restartTestAccount(account);
  });

  it('reports the file instead of importing the partial copy', async () => {
    expect(await importPendingFiles(account)).toMatchObject([
      { state: { error: { code: 'fileUnreadable' } } },
    ]);
  });

  it('deletes the partial copy', async () => {
    await importPendingFiles(account);

    expect(await listDeviceFiles()).toEqual([]);
  });
});
