import { stringToUint8Array } from 'uint8array-extras';

import { MAX_FILE_SIZE_BYTES } from '@/core/package/limits';
import { createLeaveRequest } from '@/dev/samples/leave-request';
import { createSystemAccessRequest } from '@/dev/samples/system-access-request';
import { readPackageBytes } from '@/dev/testing/stored-packages';
import { createTestAccount, createTestUser, type TestAccount } from '@/dev/testing/test-account';

import { importFile } from './import-document';
import { loadPackageContent } from './package-content';

let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount();
});

async function importNamedBytes(fileName: string, bytes: Uint8Array) {
  const { packageId } = await importFile(account, account.fileSystem.registerExternalFile(fileName, bytes));
  return account.stores.packages.getRecord(packageId);
}

describe('importFile', () => {
  it('creates a draft whose only signer is the user', async () => {
    const record = await importNamedBytes('form.pdf', await createSystemAccessRequest());

    expect(record).toMatchObject({
      status: 'draft',
      pageCount: 2,
      signers: [{ name: 'Alex Kim', email: 'alex.kim@example.gov', order: 1, state: 'pending' }],
    });
  });

  it('stores the bytes unchanged', async () => {
    const bytes = await createSystemAccessRequest();

    const record = await importNamedBytes('form.pdf', bytes);

    expect(readPackageBytes(account, record.id)).toEqual(bytes);
  });

  it('derives the title from the file name', async () => {
    const record = await importNamedBytes('Leave_request  2027.PDF', await createLeaveRequest());

    expect(record.title).toBe('Leave request 2027');
  });

  it("lists a form's own fields as unassigned", async () => {
    const record = await importNamedBytes('form.pdf', await createLeaveRequest());

    const { fields } = await loadPackageContent(account, record.id);

    expect(fields).toContainEqual(
      expect.objectContaining({ name: 'employeeSignature', signerId: null, isNew: false }),
    );
  });

  it('detects the type from the content, not from the file name', async () => {
    await expect(importNamedBytes('notes.pdf', stringToUint8Array('plain text'))).rejects.toMatchObject({
      code: 'unsupportedFileType',
    });
  });

  it('leaves no file behind after a refusal', async () => {
    await expect(importNamedBytes('notes.txt', stringToUint8Array('plain text'))).rejects.toThrow();

    expect(account.storage.files.entries.size).toBe(0);
  });

  it('refuses an oversized file without reading it', async () => {
    const unreadableFile = { uri: 'content://unregistered', name: 'scan.pdf', size: MAX_FILE_SIZE_BYTES + 1 };

    await expect(importFile(account, unreadableFile)).rejects.toMatchObject({ code: 'fileSizeExceeded' });
  });

  it('closes every file that it opens', async () => {
    await importNamedBytes('form.pdf', await createSystemAccessRequest());

    expect(account.fileSystem.getOpenHandleCount()).toBe(0);
  });

  it('hides the package from another account on the same device', async () => {
    await importNamedBytes('form.pdf', await createSystemAccessRequest());

    const otherAccount = await createTestAccount({
      user: createTestUser('Sam Lee'),
      storage: account.storage,
    });

    expect(otherAccount.stores.packages.listRecords()).toEqual([]);
  });
});
