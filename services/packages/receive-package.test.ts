import {
  createSigningRequest,
  readPackageBytes,
  receiveBytes,
  signAsNextSigner,
  storeDraft,
} from '@/dev/testing/stored-packages';
import { createTestAccount, createTestUser, type TestAccount } from '@/dev/testing/test-account';

import { isAwaitingUser } from './package-status';
import { declinePackage } from './sign-package';
import { promoteCopy } from './update-package';

/** An offset in the comment that follows the PDF header, where a change leaves the structure intact. */
const HEADER_COMMENT_OFFSET = 11;

let owner: TestAccount;
let packageId: string;
let onceSignedBytes: Uint8Array;

beforeEach(async () => {
  owner = await createTestAccount();
  packageId = await storeDraft(owner, ['Alex Kim', 'Sam Lee']);
  await signAsNextSigner(owner, packageId);
  onceSignedBytes = readPackageBytes(owner, packageId);
});

const createRecipient = () => createTestAccount({ user: createTestUser('Sam Lee') });

function changeSignedByte(bytes: Uint8Array): Uint8Array {
  return bytes.map((byte, offset) => (offset === HEADER_COMMENT_OFFSET ? byte ^ 1 : byte));
}

async function signOnRecipientDevice(): Promise<Uint8Array> {
  const recipient = await createRecipient();
  recipient.clock.advanceTime(60_000);
  const result = await receiveBytes(recipient, onceSignedBytes);
  await signAsNextSigner(recipient, result.packageId);
  return readPackageBytes(recipient, result.packageId);
}

async function receiveDivergedCopy() {
  await signAsNextSigner(owner, packageId);
  return receiveBytes(owner, await signOnRecipientDevice());
}

const listCopyKinds = () => owner.stores.packages.listRecords().map(({ copyKind }) => copyKind);

describe('receiving an unknown package', () => {
  it('takes the title and the owner from the manifest', async () => {
    const recipient = await createRecipient();

    await receiveBytes(recipient, onceSignedBytes);

    expect(recipient.stores.packages.listRecords()).toMatchObject([
      { title: 'System access request', ownerName: 'Alex Kim', origin: 'received' },
    ]);
  });

  it('awaits the next signer, whatever the case of their address', async () => {
    const recipient = await createRecipient();

    const result = await receiveBytes(recipient, onceSignedBytes);

    expect(isAwaitingUser(recipient.stores.packages.getRecord(result.packageId), 'Sam.Lee@Example.gov')).toBe(
      true,
    );
  });

  it('stores one package when the same file arrives twice at the same time', async () => {
    const recipient = await createRecipient();

    await Promise.all([receiveBytes(recipient, onceSignedBytes), receiveBytes(recipient, onceSignedBytes)]);

    expect(recipient.stores.packages.listRecords()).toHaveLength(1);
  });

  it('blocks signing when a signed byte has changed', async () => {
    const recipient = await createRecipient();

    const result = await receiveBytes(recipient, changeSignedByte(onceSignedBytes));

    await expect(signAsNextSigner(recipient, result.packageId)).rejects.toMatchObject({
      code: 'documentModified',
    });
  });

  it('accepts an intact copy after a modified one', async () => {
    const recipient = await createRecipient();
    await receiveBytes(recipient, changeSignedByte(onceSignedBytes));

    expect((await receiveBytes(recipient, onceSignedBytes)).outcome).toBe('received');
  });
});

describe('receiving a copy of a stored package', () => {
  it('returns the stored package for an identical file', async () => {
    expect(await receiveBytes(owner, onceSignedBytes)).toEqual({ packageId, outcome: 'identical' });
  });

  it('updates the stored package from a file that extends it', async () => {
    await receiveBytes(owner, await signOnRecipientDevice());

    expect(owner.stores.packages.listRecords()).toMatchObject([{ id: packageId, status: 'completed' }]);
  });

  it('keeps the stored package when the file is an earlier revision', async () => {
    const completedRecord = await signAsNextSigner(owner, packageId);

    const result = await receiveBytes(owner, onceSignedBytes);

    expect(result.outcome).toBe('earlier');
    expect(owner.stores.packages.listRecords()).toEqual([completedRecord]);
  });

  it("replaces a decline with the declining signer's signature", async () => {
    const { signerId } = await createSigningRequest(owner, packageId);
    await declinePackage(owner, { packageId, signerId, reason: 'Wrong form' });

    await receiveBytes(owner, await signOnRecipientDevice());

    expect(owner.stores.packages.listRecords()).toMatchObject([{ status: 'completed', declineReason: null }]);
  });

  it('stores a diverging file as a marked copy', async () => {
    await receiveDivergedCopy();

    expect(listCopyKinds()).toEqual([null, 'diverged']);
  });

  it('stores a modified file as a marked copy', async () => {
    await receiveBytes(owner, changeSignedByte(await signOnRecipientDevice()));

    expect(listCopyKinds()).toEqual([null, 'modified']);
  });

  it('keeps both files when a diverged copy is promoted', async () => {
    const result = await receiveDivergedCopy();

    await promoteCopy(owner, result.packageId);

    expect(listCopyKinds()).toEqual(['diverged', null]);
  });
});
