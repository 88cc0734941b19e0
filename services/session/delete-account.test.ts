import { setApiFault } from '@/dev/fake-api/fault-client';
import { type FakeBackend, startFakeBackend } from '@/dev/fake-api/start-fake-backend';
import { takeStorageSnapshot } from '@/dev/fakes/device-storage';
import { queueDraft } from '@/dev/testing/queued-packages';
import { seedSoftwareIdentity } from '@/dev/testing/seed-identities';
import { signInTestAccount } from '@/dev/testing/signed-in-account';
import type { TestAccount } from '@/dev/testing/test-account';
import { createTestAdapters } from '@/dev/testing/test-adapters';
import { injectWriteFault } from '@/dev/testing/write-faults';
import { createAppContext } from '@/services/app-context';
import { getOrOpenAccount } from '@/services/open-account';

import { deleteAccount } from './delete-account';
import { SESSION_TOKEN_KEY } from './session-token';

let backend: FakeBackend;
let account: TestAccount;

async function seedAccountData(targetAccount: TestAccount): Promise<void> {
  await seedSoftwareIdentity(targetAccount);
  await queueDraft(targetAccount);
}

/** Lists every file, record and secret except the device's own records. */
function listStorageKeys(): string[] {
  const { files, records, secrets } = takeStorageSnapshot(account.storage);
  return [...files, ...records, ...secrets].map(([key]) => key).filter((key) => !key.startsWith('device/'));
}

beforeEach(async () => {
  backend = await startFakeBackend();
  account = await signInTestAccount(backend);
  await seedAccountData(account);
});

afterEach(() => backend.stop());

it('removes the records, files, keys and session token', async () => {
  await deleteAccount(account);

  expect(listStorageKeys()).toEqual([]);
});

it('keeps no record in memory', async () => {
  await deleteAccount(await getOrOpenAccount(account, account.getUser()));

  const { stores } = await getOrOpenAccount(account, account.getUser());

  expect(stores.packages.listRecords()).toEqual([]);
});

it('keeps the data of another account on the device', async () => {
  const expectedKeys = listStorageKeys().filter((key) => key !== SESSION_TOKEN_KEY);
  const otherAccount = await signInTestAccount(backend, 'Sam Lee', account.storage);
  await seedAccountData(otherAccount);

  await deleteAccount(otherAccount);

  expect(listStorageKeys()).toEqual(expectedKeys);
});

it('removes nothing when the server refuses', async () => {
  const expectedKeys = listStorageKeys();
  await setApiFault(backend.apiUrl, { mode: 'refuse', code: 'serviceUnavailable' });

  await expect(deleteAccount(account)).rejects.toMatchObject({ code: 'serviceUnavailable' });

  expect(listStorageKeys()).toEqual(expectedKeys);
});

it.each([1, 2, 3, 4])('finishes at the next start after a crash at write %i', async (faultIndex) => {
  const { adapters } = injectWriteFault(account, 'crash', faultIndex);
  const crashingContext = await createAppContext({ ...account, ...adapters });
  await expect(deleteAccount({ ...crashingContext, getUser: account.getUser })).rejects.toThrow('Crashed');

  await createAppContext(createTestAdapters({}, account.storage));

  expect(listStorageKeys()).toEqual([]);
});
