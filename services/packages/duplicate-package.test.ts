import { createSystemAccessRequest } from '@/dev/samples/system-access-request';
import { buildField } from '@/dev/testing/layout-builders';
import { addSigners, readPackageBytes, signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';
import type { PackageRecord } from '@/types/package.type';

import { duplicatePackage, requestMoreSignatures, restoreDraftFields } from './duplicate-package';
import { verifyPackage } from './refresh-verification';

let account: TestAccount;
let completedRecord: PackageRecord;

beforeEach(async () => {
  account = await createTestAccount();
  completedRecord = await signAsNextSigner(account, await storeDraft(account));
});

describe('duplicatePackage', () => {
  it('starts from the original document', async () => {
    const duplicate = await duplicatePackage(account, completedRecord.id, 'Copy');

    expect(readPackageBytes(account, duplicate.id)).toEqual(await createSystemAccessRequest());
  });

  it('gives the duplicate its own manifest id', async () => {
    const duplicate = await duplicatePackage(account, completedRecord.id, 'Copy');

    expect(duplicate.manifestId).not.toBe(completedRecord.manifestId);
  });

  it('keeps the layout, so that the duplicate can be signed at once', async () => {
    const duplicate = await duplicatePackage(account, completedRecord.id, 'Copy');

    expect((await signAsNextSigner(account, duplicate.id)).status).toBe('completed');
  });
});

describe('requestMoreSignatures', () => {
  it('keeps the earlier signature intact when the new signer signs', async () => {
    const draft = await requestMoreSignatures(account, completedRecord.id);
    await addSigners(account, draft.id, ['Sam Lee']);
    await signAsNextSigner(account, draft.id);

    const { signatures } = await verifyPackage(account, draft.id);

    expect(signatures.map(({ modifications }) => modifications)).toEqual([[], []]);
  });
});

describe('restoreDraftFields', () => {
  it('unassigns a read-only date that Prepare gave to a signer', () => {
    const formField = buildField('signDate', { isLocked: true, signerId: null });
    const preparedField = buildField('signDate', { type: 'date', signerId: 'dana' });

    expect(restoreDraftFields([preparedField], [formField])).toEqual([formField]);
  });
});
