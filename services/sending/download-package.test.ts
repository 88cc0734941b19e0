import { setApiFault } from '@/dev/fake-api/fault-client';
import { type FakeBackend, startFakeBackend } from '@/dev/fake-api/start-fake-backend';
import { createLeaveRequest } from '@/dev/samples/leave-request';
import { queueDraft } from '@/dev/testing/queued-packages';
import { signInTestAccount } from '@/dev/testing/signed-in-account';
import type { TestAccount } from '@/dev/testing/test-account';
import { runAttempt } from '@/services/outbox/run-attempt';
import type { PackageVersion } from '@/types/api.type';

import { downloadPackage } from './download-package';

let backend: FakeBackend;
let recipient: TestAccount;
let version: PackageVersion;

beforeAll(async () => {
  backend = await startFakeBackend();
  const sender = await signInTestAccount(backend);
  const item = await queueDraft(sender);
  await runAttempt(sender, { item, abortController: new AbortController(), isInterrupted: false });
  version = { packageId: item.manifestId, sha256: item.fileHash };
});

beforeEach(async () => {
  recipient = await signInTestAccount(backend, 'Sam Lee');
});

afterAll(() => backend.stop());

function downloadVersion(account = recipient) {
  return downloadPackage(account, version, { signal: new AbortController().signal, onProgress: jest.fn() });
}

it('receives the linked version', async () => {
  const { packageId, outcome } = await downloadVersion();

  expect(outcome).toBe('received');
  expect(recipient.stores.packages.getRecord(packageId).fileHash).toBe(version.sha256);
});

it('opens a stored version without a download', async () => {
  const { packageId } = await downloadVersion();
  recipient.fileTransfer.downloadFile = () => Promise.reject(new Error('The network is down'));

  expect(await downloadVersion()).toEqual({ packageId, outcome: 'identical' });
});

it('stores nothing when the file has another SHA-256', async () => {
  recipient.fileTransfer.downloadFile = async ({ path }) => {
    await recipient.fileSystem.writeFile(path, await createLeaveRequest());
    return { status: 200 };
  };

  await expect(downloadVersion()).rejects.toMatchObject({ code: 'checksumMismatch' });

  expect(recipient.storage.files.entries.size).toBe(0);
});

it('is refused for an account that the package was not sent to', async () => {
  const otherAccount = await signInTestAccount(backend, 'Jo Park');

  await expect(downloadVersion(otherAccount)).rejects.toMatchObject({ code: 'notFound' });
});

it('defers the download until sign-in after a 401', async () => {
  await setApiFault(backend.apiUrl, { mode: 'refuse', code: 'unauthorized', requestCount: 1 });

  await expect(downloadVersion()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(recipient.deviceStores.session.getValue().tokenState).toBe('rejected');
  expect(recipient.deviceStores.deferredDownload.getValue()).toEqual({ version });
});
