import { millisecondsInHour } from 'date-fns/constants';

import { StorageError } from '@/core/storage-error';
import { listEventKinds, queueDraft } from '@/dev/testing/queued-packages';
import { createTestAccount, createTestUser, type TestAccount } from '@/dev/testing/test-account';
import { REQUEST_TIMEOUT_MS } from '@/services/api/run-request';
import { deletePackage } from '@/services/packages/delete-package';
import { SESSION_TOKEN_KEY } from '@/services/session/session-token';
import { startSession } from '@/services/session/sign-in';
import type { TransferRequest } from '@/types/file-transfer.type';
import type { OutboxItem } from '@/types/outbox.type';
import { SIGNED_OUT_SESSION } from '@/types/session.type';

import { getItemFilePath } from './outbox-items';
import { OutboxRunner, STORAGE_RETRY_DELAY_MS } from './outbox-runner';
import { cancelItem, queuePackage, retryItem } from './queue-package';

let account: TestAccount;
let queuedItem: OutboxItem;
let runner: OutboxRunner;
let uploads: (TransferRequest & { startTimeMs: number })[];
/** The response to every upload. Null makes it hang. */
let uploadResponse: { status: number; body: string } | null;

beforeEach(async () => {
  account = await createTestAccount({ adapters: { clock: { getCurrentTime: () => new Date() } } });
  queuedItem = await queueDraft(account);
  uploads = [];
  uploadResponse = null;
  account.fileTransfer.uploadFile = (request) =>
    new Promise((resolve) => {
      uploads.push({ ...request, startTimeMs: Date.now() });
      if (uploadResponse) resolve(uploadResponse);
    });
  runner = new OutboxRunner(account);
  jest.useFakeTimers();
});

afterEach(() => {
  runner.stop();
  jest.useRealTimers();
});

const getItem = () => account.stores.outboxItems.getRecord(queuedItem.id);
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function refuseUploads(status: number, code: string): void {
  uploadResponse = { status, body: JSON.stringify({ code }) };
}

async function runOutbox(durationMs = 0): Promise<void> {
  runner.start();
  await advanceTime(durationMs);
}

describe('timeout', () => {
  it('queues the item again after 15 s without activity', async () => {
    await runOutbox(REQUEST_TIMEOUT_MS - 1);
    expect(getItem().state).toBe('sending');

    await advanceTime(1);

    expect(getItem()).toMatchObject({ state: 'queued', attempts: 1, lastError: 'requestTimeout' });
  });

  it('aborts the upload after 15 s without activity', async () => {
    await runOutbox(REQUEST_TIMEOUT_MS);

    expect(uploads[0]?.signal.aborted).toBe(true);
  });

  it('lets a slow upload continue while it makes progress', async () => {
    await runOutbox();

    for (const transferredBytes of [1, 2, 3]) {
      await advanceTime(REQUEST_TIMEOUT_MS - 1);
      uploads[0]?.onProgress(transferredBytes, 4);
    }

    expect(getItem()).toMatchObject({ state: 'sending', attempts: 0 });
    expect(account.stores.uploadProgress.getState()).toBe(0.75);
  });
});

describe('server errors', () => {
  beforeEach(() => refuseUploads(503, 'serviceUnavailable'));

  it('waits 5, 15, 45 and 135 s between attempts', async () => {
    const initialTimeMs = Date.now();

    await runOutbox(millisecondsInHour);

    expect(uploads.map(({ startTimeMs }) => (startTimeMs - initialTimeMs) / 1000)).toEqual([
      0, 5, 20, 65, 200,
    ]);
  });

  it('fails the item after five attempts', async () => {
    await runOutbox(millisecondsInHour);

    expect(getItem()).toMatchObject({ state: 'failed', attempts: 5, lastError: 'serviceUnavailable' });
    expect(listEventKinds(account, queuedItem.packageId)).toContain('sendFailed');
  });

  it('gives a retried item five new attempts', async () => {
    await runOutbox(millisecondsInHour);

    await retryItem(account, queuedItem.id);
    await advanceTime(millisecondsInHour);

    expect(uploads).toHaveLength(10);
  });

  it('does not resume a failed item by itself', async () => {
    await runOutbox(millisecondsInHour);

    account.appLifecycle.enterForeground();
    await advanceTime(millisecondsInHour);

    expect(uploads).toHaveLength(5);
  });

  it('tries a later item while an earlier one waits', async () => {
    await runOutbox();

    const laterItem = await queuePackage(account, queuedItem);
    await advanceTime();

    expect(uploads[1]?.path).toBe(getItemFilePath(account, laterItem.id));
  });

  it.each<[string, () => unknown]>([
    ['foreground', () => account.appLifecycle.enterForeground()],
    ['reconnect', () => [false, true].forEach((isOnline) => account.network.setOnline(isOnline))],
    ['retry', () => retryItem(account, queuedItem.id)],
  ])('ends the backoff delay on %s', async (_name, triggerEvent) => {
    await runOutbox();

    await triggerEvent();
    await advanceTime();

    expect(getItem().attempts).toBe(2);
  });
});

describe('permanent errors', () => {
  it.each([
    [402, 'subscriptionExpired'],
    [413, 'storageQuotaExceeded'],
    [429, 'rateLimited'],
  ])('fails the item at once on status %i', async (status, code) => {
    refuseUploads(status, code);

    await runOutbox(millisecondsInHour);

    expect(getItem()).toMatchObject({ state: 'failed', attempts: 1, lastError: code });
  });

  it('fails the item at once when a proxy refuses it with a page', async () => {
    uploadResponse = { status: 403, body: '<html>Blocked</html>' };

    await runOutbox();

    expect(getItem()).toMatchObject({ state: 'failed', lastError: 'unexpectedResponse' });
  });

  it('fails the item when its file is missing', async () => {
    await account.fileSystem.deletePath(getItemFilePath(account, queuedItem.id));

    await runOutbox();

    expect(getItem()).toMatchObject({ state: 'failed', lastError: 'packageFileMissing' });
  });
});

describe('interruptions', () => {
  it('makes no attempt while offline', async () => {
    account.network.setOnline(false);

    await runOutbox(millisecondsInHour);

    expect(uploads).toEqual([]);
  });

  it('does not count an attempt during which the connection was lost', async () => {
    await runOutbox();

    account.network.setOnline(false);
    await advanceTime(millisecondsInHour);

    expect(getItem()).toMatchObject({ state: 'queued', attempts: 0, lastError: null });
  });

  it('does not count an attempt that failed after the app entered the background', async () => {
    await runOutbox();

    account.appLifecycle.enterBackground();
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(uploads).toHaveLength(2);
    expect(getItem().attempts).toBe(0);
  });

  it.each([
    ['item is cancelled', () => cancelItem(account, queuedItem.id)],
    ['package is deleted', () => deletePackage(account, queuedItem.packageId)],
  ])('aborts the upload when the %s', async (_name, removeItem) => {
    await runOutbox();

    await removeItem();
    await advanceTime();

    expect(uploads[0]?.signal.aborted).toBe(true);
    expect(await account.stores.outboxItems.listStoredIds()).toEqual([]);
  });

  it('pauses while the state of an item cannot be stored', async () => {
    jest
      .spyOn(account.keyValueStore, 'setItem')
      .mockRejectedValueOnce(new StorageError('storageFull', 'Full'));

    await runOutbox(STORAGE_RETRY_DELAY_MS - 1);
    expect(uploads).toHaveLength(0);

    await advanceTime(1);
    expect(uploads).toHaveLength(1);
  });
});

describe('session', () => {
  it('waits for sign-in after a 401, without counting the attempt', async () => {
    refuseUploads(401, 'unauthorized');

    await runOutbox(millisecondsInHour);

    expect(uploads).toHaveLength(1);
    expect(getItem()).toMatchObject({ state: 'queued', attempts: 0 });
    expect(account.deviceStores.session.getValue().tokenState).toBe('rejected');
  });

  it('asks for sign-in when the secure store has lost the token', async () => {
    await account.secureStore.deleteItem(SESSION_TOKEN_KEY);

    await runOutbox();

    expect(account.deviceStores.session.getValue().tokenState).toBe('rejected');
  });

  it('stops at sign-out and keeps the item', async () => {
    await runOutbox();

    await account.deviceStores.session.updateValue(SIGNED_OUT_SESSION);
    await advanceTime(millisecondsInHour);

    expect(uploads.map(({ signal }) => signal.aborted)).toEqual([true]);
    expect(getItem()).toMatchObject({ state: 'queued', attempts: 0 });
  });

  it('does not use the token of another account that is signing in', async () => {
    const storeSecret = account.secureStore.setItem.bind(account.secureStore);
    account.secureStore.setItem = async (key, value) => {
      await storeSecret(key, value);
      await runOutbox();
    };

    await startSession(account, { sessionToken: 'other-token', user: createTestUser('Jo Park') });
    await advanceTime(millisecondsInHour);

    expect(uploads).toEqual([]);
  });
});
