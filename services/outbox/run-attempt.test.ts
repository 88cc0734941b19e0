import { signInByMail } from '@/dev/backend/sign-in-by-mail';
import { setApiFault } from '@/dev/fake-api/fault-client';
import { type FakeBackend, startFakeBackend } from '@/dev/fake-api/start-fake-backend';
import {
  createMemoryDeviceStorage,
  type StorageSnapshot,
  takeStorageSnapshot,
} from '@/dev/fakes/device-storage';
import { findDownloadTarget, listMails } from '@/dev/mail-inbox/inbox-client';
import { listEventKinds, queueDraft, RECIPIENT_EMAIL, waitForItemState } from '@/dev/testing/queued-packages';
import { signInTestAccount } from '@/dev/testing/signed-in-account';
import { signAsNextSigner } from '@/dev/testing/stored-packages';
import type { TestAccount } from '@/dev/testing/test-account';
import { hasUnsentSignature } from '@/services/packages/delete-package';
import { startSession } from '@/services/session/sign-in';
import type { OutboxItem } from '@/types/outbox.type';

import { getItemFilePath } from './outbox-items';
import { OutboxRunner } from './outbox-runner';
import { runAttempt } from './run-attempt';

let backend: FakeBackend;
let account: TestAccount;
let queuedItem: OutboxItem;

beforeEach(async () => {
  backend = await startFakeBackend();
  account = await signInTestAccount(backend);
  queuedItem = await queueDraft(account, 'Due Friday');
});

afterEach(() => backend.stop());

const listRecipientMails = () => listMails(backend.inboxUrl, RECIPIENT_EMAIL);

async function runItemAttempt(): Promise<OutboxItem> {
  const item = account.stores.outboxItems.getRecord(queuedItem.id);
  await runAttempt(account, { item, abortController: new AbortController(), isInterrupted: false });
  return account.stores.outboxItems.getRecord(item.id);
}

async function runUntilSent(context: TestAccount, afterStart?: () => Promise<void>): Promise<void> {
  const runner = new OutboxRunner(context);
  runner.start();
  await afterStart?.();
  await waitForItemState(context, queuedItem.id, 'sent');
  runner.stop();
}

it('marks the item as sent', async () => {
  expect(await runItemAttempt()).toMatchObject({ state: 'sent', attempts: 1, lastError: null });
});

it('mails the file and the note', async () => {
  await runItemAttempt();

  const [mail] = await listRecipientMails();
  expect(mail?.text).toContain('Due Friday');
  expect(mail?.attachments).toMatchObject([{ filename: 'System access request.pdf' }]);
});

it('deletes the file of a sent item', async () => {
  await runItemAttempt();

  expect(account.fileSystem.hasFile(getItemFilePath(account, queuedItem.id))).toBe(false);
});

it('sends the file as it was when it was queued', async () => {
  await signAsNextSigner(account, queuedItem.packageId);

  await runItemAttempt();

  expect((await listRecipientMails()).map(findDownloadTarget)).toMatchObject([
    { sha256: queuedItem.fileHash },
  ]);
  expect(hasUnsentSignature(account.stores.packages.getRecord(queuedItem.packageId))).toBe(true);
});

it('mails once when the response to a successful send is dropped', async () => {
  await setApiFault(backend.apiUrl, { mode: 'dropResponse', pathSuffix: '/send', requestCount: 1 });

  expect(await runItemAttempt()).toMatchObject({ state: 'queued', lastError: 'serverUnreachable' });
  expect(await runItemAttempt()).toMatchObject({ state: 'sent', attempts: 2 });

  expect(await listRecipientMails()).toHaveLength(1);
});

it('mails once after a 401 and a new sign-in', async () => {
  await setApiFault(backend.apiUrl, {
    mode: 'refuse',
    code: 'unauthorized',
    pathSuffix: '/send',
    requestCount: 1,
  });
  expect(await runItemAttempt()).toMatchObject({ state: 'queued', attempts: 0 });

  await runUntilSent(account, async () =>
    startSession(account, await signInByMail(backend, account.getUser().email)),
  );

  expect(await listRecipientMails()).toHaveLength(1);
});

it('mails and records one send when the app is killed after any write of an attempt', async () => {
  const snapshots: StorageSnapshot[] = [];
  const saveSnapshot = () => snapshots.push(takeStorageSnapshot(account.storage));
  account.stores.outboxItems.store.subscribe(saveSnapshot);
  account.stores.packages.store.subscribe(saveSnapshot);
  await runItemAttempt();

  const sentEventCounts = [];
  for (const snapshot of snapshots) {
    const restartedAccount = await signInTestAccount(
      backend,
      'Alex Kim',
      createMemoryDeviceStorage(snapshot),
    );
    await runUntilSent(restartedAccount);
    sentEventCounts.push(
      listEventKinds(restartedAccount, queuedItem.packageId).filter((kind) => kind === 'sent').length,
    );
  }

  expect(sentEventCounts).toEqual([1, 1, 1]);
  expect(await listRecipientMails()).toHaveLength(1);
});
