import { createLeaveRequest } from '@/dev/samples/leave-request';
import { listEventKinds } from '@/dev/testing/queued-packages';
import { readPackageBytes, receiveBytes, signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { deletePackage } from '@/services/packages/delete-package';
import { loadPackageContent } from '@/services/packages/package-content';

import {
  exportFlattenedCopy,
  exportPreparedFile,
  exportStoredFile,
  listExportFormats,
} from './export-package';

let account: TestAccount;
let packageId: string;

beforeEach(async () => {
  account = await createTestAccount();
  packageId = await storeDraft(account, ['Alex Kim', 'Sam Lee']);
});

async function openExportOnOtherDevice() {
  const recipient = await createTestAccount();
  const result = await receiveBytes(recipient, account.shareSheet.sharedFiles[0]?.bytes ?? new Uint8Array());
  const { signatures } = await loadPackageContent(recipient, result.packageId);
  return { outcome: result.outcome, signatureCount: signatures.length };
}

it.each([
  [0, ['prepared', 'original']],
  [1, ['signed']],
  [2, ['signed', 'flattened']],
])('offers, after %i of 2 signatures, the formats %j', async (signatureCount, expectedFormats) => {
  for (let index = 0; index < signatureCount; index++) await signAsNextSigner(account, packageId);

  expect(await listExportFormats(account, packageId)).toEqual(expectedFormats);
});

it('offers only the original of a draft that is not ready to sign', async () => {
  const draft = await receiveBytes(account, await createLeaveRequest());

  expect(await listExportFormats(account, draft.packageId)).toEqual(['original']);
});

it('shares the stored bytes under the title', async () => {
  await signAsNextSigner(account, packageId);

  await exportStoredFile(account, packageId);

  expect(account.shareSheet.sharedFiles).toEqual([
    {
      name: 'System access request.pdf',
      mimeType: 'application/pdf',
      bytes: readPackageBytes(account, packageId),
    },
  ]);
  expect(listEventKinds(account, packageId)).toContain('exported');
});

it('leaves a draft editable when its original is exported', async () => {
  await exportStoredFile(account, packageId);

  expect(account.stores.packages.getRecord(packageId).isPrepared).toBe(false);
});

it('exports a draft as a package that another device receives', async () => {
  await exportPreparedFile(account, packageId);

  expect(await openExportOnOtherDevice()).toEqual({ outcome: 'received', signatureCount: 0 });
});

it('exports a flattened copy without signatures under its own name', async () => {
  await signAsNextSigner(account, packageId);
  await signAsNextSigner(account, packageId);

  await exportFlattenedCopy(account, packageId, ' (flattened)');

  expect(account.shareSheet.sharedFiles[0]?.name).toBe('System access request (flattened).pdf');
  expect(await openExportOnOtherDevice()).toEqual({ outcome: 'draftCreated', signatureCount: 0 });
});

it('deletes exported copies with their package', async () => {
  await exportStoredFile(account, packageId);

  await deletePackage(account, packageId);

  expect(account.storage.files.entries.size).toBe(0);
});
