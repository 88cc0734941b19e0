import { addYears } from 'date-fns/addYears';

import { seedSoftwareIdentity, TEST_KEY_PASSWORD } from '@/dev/testing/seed-identities';
import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import { getTrustStore } from '@/services/trust/trust-store';

import { deleteEncryptedKey } from './key-storage';
import { deleteIdentity, renameIdentity } from './manage-identity';
import { createSelfSignedIdentity, isIdentityKeyMissing, unlockSoftwareKey } from './software-identity';

it('unlocks a key larger than one secure-store value after a restart', async () => {
  const account = await createTestAccount();
  const identity = await seedSoftwareIdentity(account, { keyType: 'rsa3072' });

  const key = await unlockSoftwareKey(await restartTestAccount(account), identity, TEST_KEY_PASSWORD);

  expect(await key.signMessage(Uint8Array.of(1))).toHaveLength(3072 / 8);
});

it('refuses a wrong password', async () => {
  const account = await createTestAccount();
  const identity = await seedSoftwareIdentity(account);

  await expect(unlockSoftwareKey(account, identity, 'wrong')).rejects.toMatchObject({
    code: 'passwordIncorrect',
  });
});

it('refuses to unlock a certificate that has expired since its import', async () => {
  const account = await createTestAccount();
  const identity = await seedSoftwareIdentity(account);
  account.clock.setTime(addYears(identity.notAfter, 1));

  await expect(unlockSoftwareKey(account, identity, TEST_KEY_PASSWORD)).rejects.toMatchObject({
    code: 'certificateExpired',
  });
});

it.each([0, 1])('reports a missing key when chunk %i is lost', async (chunkIndex) => {
  const account = await createTestAccount();
  const identity = await seedSoftwareIdentity(account, { keyType: 'rsa3072' });
  await account.secureStore.deleteItem(`${identity.keyRef}.${chunkIndex}`);

  await expect(unlockSoftwareKey(account, identity, TEST_KEY_PASSWORD)).rejects.toMatchObject({
    code: 'identityKeyMissing',
  });
});

it('refuses a duplicate by the label of the existing identity', async () => {
  const account = await createTestAccount();
  await renameIdentity(account, (await seedSoftwareIdentity(account)).id, 'Work');

  await expect(seedSoftwareIdentity(account)).rejects.toMatchObject({
    code: 'identityExists',
    details: { label: 'Work' },
  });
});

it('restores a missing key when its certificate is imported again', async () => {
  const account = await createTestAccount();
  const identity = await seedSoftwareIdentity(account);
  await deleteEncryptedKey(account.secureStore, identity.keyRef);

  await seedSoftwareIdentity(account);

  expect(account.stores.identities.listRecords()).toEqual([identity]);
  expect(await isIdentityKeyMissing(account, identity)).toBe(false);
});

it('leaves no key behind when the record cannot be saved', async () => {
  const account = await createTestAccount();
  const initialEntries = new Map(account.storage.secrets.entries);
  jest.spyOn(account.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(seedSoftwareIdentity(account)).rejects.toThrow('disk full');

  expect(account.storage.secrets.entries).toEqual(initialEntries);
});

it('erases every chunk of the key when the identity is deleted', async () => {
  const account = await createTestAccount();
  const initialEntries = new Map(account.storage.secrets.entries);
  const identity = await seedSoftwareIdentity(account, { keyType: 'rsa3072' });

  await deleteIdentity(account, identity.id);

  expect(account.storage.secrets.entries).toEqual(initialEntries);
});

it('keeps trusting an own self-signed certificate after its identity is deleted', async () => {
  const account = await createTestAccount();
  const request = { name: 'Alex Kim', email: 'alex.kim@example.gov', password: TEST_KEY_PASSWORD };
  const identity = await createSelfSignedIdentity(account, request);

  await deleteIdentity(account, identity.id);

  expect(getTrustStore(account).pinnedCertificates).toEqual([getStoredCertificate(identity)]);
});

it('trusts nothing for having arrived in an imported credential', async () => {
  const account = await createTestAccount();

  await seedSoftwareIdentity(account);

  expect(getTrustStore(account)).toEqual({ roots: [], pinnedCertificates: [], intermediates: [] });
});
