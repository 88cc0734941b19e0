import { queueDraft, RECIPIENT_EMAIL } from '@/dev/testing/queued-packages';
import { seedReceivedRequest } from '@/dev/testing/seed-signing';
import { createSigningRequest, signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { declinePackage } from '@/services/packages/sign-package';
import { composePackageMail } from '@/services/sending/compose-mail';

import { listUnsentWork } from './unsent-work';

let account: TestAccount;

function listReasons(): string[] {
  const { packages, outboxItems } = account.stores;
  return listUnsentWork(packages.listRecords(), outboxItems.listRecords()).map(({ reason }) => reason);
}

beforeEach(async () => {
  account = await createTestAccount();
});

it('lists Outbox items, then signatures, then drafts', async () => {
  await storeDraft(account);
  await signAsNextSigner(account, await seedReceivedRequest(account));
  await queueDraft(account);

  expect(listReasons()).toEqual(['inOutbox', 'unsentSignature', 'draft']);
});

it('lists a decline that was not sent', async () => {
  const { packageId, signerId } = await createSigningRequest(account, await seedReceivedRequest(account));

  await declinePackage(account, { packageId, signerId, reason: 'Wrong unit' });

  expect(listReasons()).toEqual(['unsentDecline']);
});

it('omits a received package that is unchanged', async () => {
  await seedReceivedRequest(account);

  expect(listReasons()).toEqual([]);
});

it('omits a signature that was mailed', async () => {
  const { id } = await signAsNextSigner(account, await storeDraft(account));

  await composePackageMail(account, id, { recipients: [RECIPIENT_EMAIL], subject: 'Signed', body: '' });

  expect(listReasons()).toEqual([]);
});
