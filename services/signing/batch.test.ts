import {
  REQUESTER,
  SECURITY_MANAGER,
  seedAccessRequest,
  seedReceivedRequest,
} from '@/dev/testing/seed-signing';
import { signAsNextSigner } from '@/dev/testing/stored-packages';
import { createTestAccount, createTestUser, type TestAccount } from '@/dev/testing/test-account';

import { listBatchCandidates, queueBatch } from './batch';

const user = createTestUser('Dana Whitfield');
let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount({ user });
});

it('lists only packages that await the user, oldest first', async () => {
  const olderId = await seedReceivedRequest(account);
  account.clock.advanceTime(60_000);
  const newerId = await seedReceivedRequest(account);
  await seedReceivedRequest(account, { signers: [SECURITY_MANAGER, 'me'] });
  await seedAccessRequest(account);

  const candidates = listBatchCandidates(account.stores.packages.listRecords().reverse(), user.email);

  expect(candidates.map(({ id }) => id)).toEqual([olderId, newerId]);
});

describe('queueBatch', () => {
  async function signTwoPackages() {
    const forwardedId = await seedReceivedRequest(account, { signers: ['me', SECURITY_MANAGER] });
    const completedId = await seedReceivedRequest(account);
    return [await signAsNextSigner(account, forwardedId), await signAsNextSigner(account, completedId)];
  }

  it('addresses each package to its own recipients', async () => {
    await queueBatch(account, await signTwoPackages());

    const recipientLists = account.stores.outboxItems.listRecords().map(({ recipients }) => recipients);
    expect(recipientLists).toEqual([[SECURITY_MANAGER.email], [REQUESTER.email, user.email]]);
  });

  it('queues nothing twice when it is repeated after a partial run', async () => {
    const records = await signTwoPackages();
    await queueBatch(account, records.slice(0, 1));

    await queueBatch(account, records);

    expect(account.stores.outboxItems.listRecords()).toHaveLength(2);
  });
});
