import { seedTestRoot } from '@/dev/testing/seed-identities';
import { signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, restartTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { openAccount } from '@/services/open-account';
import { removeTrustedCertificates } from '@/services/trust/trusted-certificates';

/** A refresh waits on a timer before each package, so it advances only when a test runs the timers. */
async function createAccountWithValidPackage(): Promise<TestAccount> {
  const account = await createTestAccount();
  await seedTestRoot(account);
  await signAsNextSigner(account, await storeDraft(account, ['Alex Kim']));
  jest.useFakeTimers();
  return account;
}

function removeAllRoots(account: TestAccount): Promise<void> {
  return removeTrustedCertificates(account, account.stores.trustedCertificates.listRecords());
}

function getUnverifiedCount({ stores }: Pick<TestAccount, 'stores'>): number | undefined {
  return stores.packages.listRecords()[0]?.unverifiedSignatureCount;
}

afterEach(() => {
  jest.useRealTimers();
});

it('verifies stored packages again after their root is removed', async () => {
  const account = await createAccountWithValidPackage();
  expect(getUnverifiedCount(account)).toBe(0);

  await removeAllRoots(account);
  await jest.runAllTimersAsync();

  expect(getUnverifiedCount(account)).toBe(1);
});

it('repeats an interrupted refresh at the next start', async () => {
  const account = await createAccountWithValidPackage();
  await removeAllRoots(account);
  jest.clearAllTimers();

  const restartedAccount = await restartTestAccount(account);
  expect(getUnverifiedCount(restartedAccount)).toBe(0);
  await jest.runAllTimersAsync();

  expect(getUnverifiedCount(restartedAccount)).toBe(1);
});

it('does not repeat a finished refresh at the next start', async () => {
  const account = await createAccountWithValidPackage();
  await removeAllRoots(account);
  await jest.runAllTimersAsync();
  const packageListener = jest.fn();

  (await restartTestAccount(account)).stores.packages.store.subscribe(packageListener);
  await jest.runAllTimersAsync();

  expect(packageListener).not.toHaveBeenCalled();
});

it('verifies a package again at the first start after its certificate expires', async () => {
  const account = await createAccountWithValidPackage();
  account.clock.setTime(new Date('2040-01-01'));

  const reopenedAccount = await openAccount(account, account.getUser());
  await jest.runAllTimersAsync();

  expect(getUnverifiedCount(reopenedAccount)).toBe(1);
});
