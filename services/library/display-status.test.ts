import {
  buildTamperedPackage,
  seedDivergedCopy,
  seedOwnPackage,
  seedReceivedPackage,
} from '@/dev/testing/seed-library';
import { REQUESTER, SECURITY_MANAGER, signSamplePackage } from '@/dev/testing/seed-signing';
import { buildReadOnlyForm } from '@/dev/testing/signed-form';
import { receiveBytes, recordSentEvent } from '@/dev/testing/stored-packages';
import { createTestAccount, createTestUser, type TestAccount } from '@/dev/testing/test-account';
import { queuePackage } from '@/services/outbox/queue-package';
import { recordEvent } from '@/services/packages/update-package';

import { getDisplayStatus } from './display-status';

const recipients = [SECURITY_MANAGER.email];
let account: TestAccount;

function getStatus(packageId: string) {
  return getDisplayStatus(account.stores.packages.getRecord(packageId), account.getUser().email);
}

function seedSignedPackage(): Promise<string> {
  return seedOwnPackage(account, { signers: ['me', SECURITY_MANAGER, REQUESTER], signatures: [{}] });
}

async function seedSentPackage(): Promise<string> {
  const packageId = await seedSignedPackage();
  await recordSentEvent(account, packageId, recipients);
  return packageId;
}

beforeEach(async () => {
  account = await createTestAccount({ user: createTestUser('Dana Whitfield') });
});

describe('getDisplayStatus', () => {
  it('is readyToSend while a signature exists only on this device', async () => {
    expect(getStatus(await seedSignedPackage())).toBe('readyToSend');
  });

  it('is queued while the package is in the Outbox', async () => {
    const packageId = await seedSignedPackage();
    await queuePackage(account, { packageId, recipients });

    expect(getStatus(packageId)).toBe('queued');
  });

  it('is sendFailed after the last attempt', async () => {
    const packageId = await seedSignedPackage();
    await recordEvent(account, packageId, { kind: 'sendFailed', recipients });

    expect(getStatus(packageId)).toBe('sendFailed');
  });

  it('is sent once the current version has left the device', async () => {
    expect(getStatus(await seedSentPackage())).toBe('sent');
  });

  it('is readyToSend again when a sent package gains a signature', async () => {
    const packageId = await seedSentPackage();
    await signSamplePackage(account, packageId);

    expect(getStatus(packageId)).toBe('readyToSend');
  });

  it('is inProgress for a received package that another person signs next', async () => {
    expect(getStatus(await seedReceivedPackage(account, { signers: [REQUESTER, 'me'] }))).toBe('inProgress');
  });

  it('is modified for an edited package, even a completed one', async () => {
    const { packageId } = await receiveBytes(account, await buildTamperedPackage(account));

    expect(getStatus(packageId)).toBe('modified');
  });

  it('is viewOnly for an imported file that permits no signature', async () => {
    const { packageId } = await receiveBytes(account, await buildReadOnlyForm());

    expect(getStatus(packageId)).toBe('viewOnly');
  });

  it('marks only the diverged one of two copies', async () => {
    const { storedId, copyId } = await seedDivergedCopy(account);

    expect([storedId, copyId].map(getStatus)).toEqual(['awaitingMe', 'conflictingCopy']);
  });
});
