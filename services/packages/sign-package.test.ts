import { createTestKey } from '@/dev/testing/package-builder';
import { createSigningRequest, signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';

import { saveDraftLayout } from './draft-layout';
import { loadPackageContent } from './package-content';
import { declinePackage, findSigningProblems, signPackage } from './sign-package';

let account: TestAccount;
let packageId: string;

beforeEach(async () => {
  account = await createTestAccount();
  packageId = await storeDraft(account, ['Alex Kim', 'Sam Lee']);
});

describe('signPackage', () => {
  it('moves a draft to inProgress with the first signature', async () => {
    expect((await signAsNextSigner(account, packageId)).status).toBe('inProgress');
  });

  it('completes the package with the last signature', async () => {
    await signAsNextSigner(account, packageId);

    expect((await signAsNextSigner(account, packageId)).status).toBe('completed');
  });

  it('lists the events in order', async () => {
    const { events } = await signAsNextSigner(account, packageId);

    expect(events.map(({ kind }) => kind)).toEqual(['imported', 'prepared', 'signed']);
  });

  it("keeps a signature's identity and method through later signatures", async () => {
    const request = await createSigningRequest(account, packageId);
    await signPackage(account, { ...request, identityId: 'identity-1', method: 'tap' });
    await signAsNextSigner(account, packageId);

    const { signatures } = await loadPackageContent(account, packageId);

    expect(signatures[0]).toMatchObject({ identityId: 'identity-1', method: 'tap' });
  });

  it('signs once when the same request is made twice at the same time', async () => {
    const request = await createSigningRequest(account, packageId);

    await Promise.allSettled([signPackage(account, request), signPackage(account, request)]);

    expect((await loadPackageContent(account, packageId)).signatures).toHaveLength(1);
  });

  it('refuses a version other than the one that the signer reviewed', async () => {
    const { fileHash } = account.stores.packages.getRecord(packageId);
    await signAsNextSigner(account, packageId);
    const request = { ...(await createSigningRequest(account, packageId)), fileHash };

    await expect(signPackage(account, request)).rejects.toMatchObject({ code: 'packageUpdated' });
  });

  it('leaves the draft unchanged when the key fails', async () => {
    const recordBefore = account.stores.packages.getRecord(packageId);
    const key = { ...(await createTestKey({})), signMessage: () => Promise.reject(new Error('key failed')) };

    await expect(signAsNextSigner(account, packageId, key)).rejects.toThrow('key failed');

    expect(account.stores.packages.getRecord(packageId)).toEqual(recordBefore);
  });

  it('does not store a signature that fails verification', async () => {
    const key = {
      ...(await createTestKey({})),
      signMessage: () => Promise.resolve(new Uint8Array(256).fill(1)),
    };

    await expect(signAsNextSigner(account, packageId, key)).rejects.toMatchObject({
      code: 'revisionNotVerified',
    });
  });

  it('makes the layout final', async () => {
    const { signers } = await signAsNextSigner(account, packageId);

    await expect(saveDraftLayout(account, packageId, { signers, fields: [] })).rejects.toMatchObject({
      code: 'layoutFinal',
    });
  });

  it.each([
    { options: { commonName: 'KIM.ALEX.J.1234567890' }, expectedWarning: null },
    { options: { commonName: 'PARK.JO.1234567890' }, expectedWarning: 'nameMismatch' },
    { options: { commonName: 'Alex Kim', issuer: null }, expectedWarning: 'selfSigned' },
  ])('sets certificateWarning to $expectedWarning for $options', async ({ options, expectedWarning }) => {
    const { signers } = await signAsNextSigner(account, packageId, await createTestKey(options));

    expect(signers[0]?.certificateWarning).toBe(expectedWarning);
  });
});

describe('findSigningProblems', () => {
  it('reports an empty required field', async () => {
    const request = await createSigningRequest(account, packageId);

    expect(await findSigningProblems(account, { ...request, marks: {} })).toMatchObject([
      { code: 'requiredFieldEmpty' },
    ]);
  });

  it('leaves the layout of a draft editable', async () => {
    await findSigningProblems(account, await createSigningRequest(account, packageId));

    expect(account.stores.packages.getRecord(packageId).isPrepared).toBe(false);
  });
});

describe('declinePackage', () => {
  it('marks the package as declined, with the reason', async () => {
    await signAsNextSigner(account, packageId);
    const { signerId } = await createSigningRequest(account, packageId);

    const record = await declinePackage(account, { packageId, signerId, reason: 'Wrong system' });

    expect(record).toMatchObject({ status: 'declined', declineReason: 'Wrong system' });
  });
});
