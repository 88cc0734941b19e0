import { createStore } from 'zustand/vanilla';

import { DEFAULT_BILLING_SETTINGS, FakeBilling } from '@/dev/fakes/fake-billing';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createLeaveRequest } from '@/dev/samples/leave-request';
import { seedSoftwareIdentity, seedTestRoot } from '@/dev/testing/seed-identities';
import { APPROVER, seedOwnPackage, seedReceivedPackage } from '@/dev/testing/seed-library';
import { REQUESTER, seedAccessRequest, seedAppearance, seedLeaveRequest } from '@/dev/testing/seed-signing';
import { createTestAccount, createTestUser, type TestAccount } from '@/dev/testing/test-account';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import { version } from '@/package.json';
import { createDrawnMark } from '@/services/appearance/drawn-mark';
import { saveHandwriting } from '@/services/appearance/save-handwriting';
import { refreshEntitlement } from '@/services/billing/billing-requests';
import { storeIncomingFiles } from '@/services/import/incoming-files';
import { queuePackage } from '@/services/outbox/queue-package';
import { saveSigningDraft } from '@/services/signing/draft-storage';
import { saveTemplate } from '@/services/templates/save-template';

import { FIXTURE_TIME, writeFixture } from './fixture-files';

async function seedAccountRecords(account: TestAccount): Promise<void> {
  const { settings, verificationRefresh } = account.stores;
  const billingSettings = createStore(() => DEFAULT_BILLING_SETTINGS);
  await refreshEntitlement({ ...account, billing: new FakeBilling(account, billingSettings) });
  await seedTestRoot(account);
  await verificationRefresh.updateValue({ pendingTrustChangeId: null });
  await addTestCardIdentity(account);
  const { id } = await seedSoftwareIdentity(account);
  await settings.updateValue({ defaultIdentityId: id, isAppLockEnabled: true });

  const strokes = [[1000, 2400, 1200].map((y, index) => ({ x: 1000 * (index + 1), y }))];
  const mark = createDrawnMark(strokes);
  if (!mark) throw new Error('strokes give no mark');
  await saveHandwriting(account, 'initials', { kind: 'drawn', strokes, mark });
}

async function seedSigningDraft(account: TestAccount): Promise<void> {
  const { mark } = await seedAppearance(account);
  const packageId = await seedLeaveRequest(account);
  const [signer] = account.stores.packages.getRecord(packageId).signers;
  if (!signer) throw new Error(`Package ${packageId} has no signer`);
  await saveSigningDraft(
    account,
    packageId,
    { signer, isGuest: false },
    {
      values: new Map([['office', 'Logistics']]),
      marks: new Map([['employeeSignature', { mark, method: 'tap' }]]),
    },
  );
}

async function seedPackages(account: TestAccount): Promise<void> {
  await seedAccessRequest(account);
  await seedSigningDraft(account);
  await seedReceivedPackage(account, {
    sampleName: 'handReceipt',
    title: 'Hand receipt',
    signers: [REQUESTER, APPROVER],
    signatures: [{ keyType: 'p256' }],
    declineReason: 'Wrong serial number',
  });
  const packageId = await seedOwnPackage(account, {
    sampleName: 'travelVoucher',
    title: 'Travel voucher',
    signers: ['me', APPROVER],
    signatures: [{}],
  });
  await queuePackage(account, { packageId, recipients: [APPROVER.email], message: 'Due on Friday' });
  await saveTemplate(account, packageId, { title: 'Voucher', roleNames: ['Traveler', 'Approver'] });
}

async function seedDeviceRecords(account: TestAccount): Promise<void> {
  const { deviceStores, fileSystem, generateId } = account;
  await deviceStores.introduction.updateValue({ isCompleted: true });
  await deviceStores.deletedAccount.updateValue({ userId: null });
  await deviceStores.deferredDownload.updateValue({
    version: { packageId: generateId(), sha256: '0'.repeat(64) },
  });
  const incomingFile = fileSystem.registerExternalFile('Shared.pdf', await createLeaveRequest());
  await storeIncomingFiles(account, [incomingFile]);
}

/** Writes the storage of a device with every kind of record, as the fixture of this version of the app. */
async function createFixture(): Promise<void> {
  const createdAt = FIXTURE_TIME.toISOString();
  const account = await createTestAccount({
    user: { ...createTestUser('Sam Lee'), createdAt, trialStartedAt: createdAt },
    adapters: { clock: createFakeClock(FIXTURE_TIME) },
  });
  await seedAccountRecords(account);
  await seedPackages(account);
  await seedDeviceRecords(account);
  writeFixture(version, account.storage);
}

void createFixture();
