import { advanceDays, type BillingAccount, createBillingAccount } from '@/dev/testing/billing-account';
import { RECIPIENT_EMAIL } from '@/dev/testing/queued-packages';
import { createSigningRequest, signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';
import { queuePackage } from '@/services/outbox/queue-package';
import { findSigningProblems } from '@/services/packages/sign-package';
import { composePackageMail } from '@/services/sending/compose-mail';
import { exportStoredFile } from '@/services/sending/export-package';

import { getEntitlementStatus, recordCheckAge } from './entitlement';

describe.each([
  { dayCount: 31, code: 'trialExpired' },
  { dayCount: 8, code: 'entitlementCheckOverdue' },
])('after $dayCount days without a check', ({ dayCount, code }) => {
  const recipients = [RECIPIENT_EMAIL];
  let account: BillingAccount;
  let packageId: string;

  beforeEach(async () => {
    account = await createBillingAccount();
    packageId = await storeDraft(account);
    advanceDays(account, dayCount);
  });

  it('refuses to sign', async () => {
    await expect(signAsNextSigner(account, packageId)).rejects.toMatchObject({ code });
  });

  it('refuses before the PIN or password is asked', async () => {
    const request = await createSigningRequest(account, packageId);

    await expect(findSigningProblems(account, request)).rejects.toMatchObject({ code });
  });

  it('refuses to queue a package', async () => {
    await expect(queuePackage(account, { packageId, recipients })).rejects.toMatchObject({ code });
  });

  it('refuses to open the mail composer', async () => {
    const draft = { recipients, subject: 'Please sign', body: '' };

    await expect(composePackageMail(account, packageId, draft)).rejects.toMatchObject({ code });
  });

  it('still exports', async () => {
    await exportStoredFile(account, packageId);

    expect(account.shareSheet.sharedFiles).toHaveLength(1);
  });
});

describe('recordCheckAge', () => {
  it('keeps a trial expired after a restart with an earlier clock', async () => {
    const account = await createBillingAccount();
    advanceDays(account, 31);

    await recordCheckAge(account);

    expect(getEntitlementStatus(await restartTestAccount(account)).blockReason).toBe('expired');
  });

  it('starts the 7 offline days when no check has ever succeeded', async () => {
    const account = await createTestAccount();

    await recordCheckAge(account);
    advanceDays(account, 8);

    expect(getEntitlementStatus(account).blockReason).toBe('checkOverdue');
  });
});
