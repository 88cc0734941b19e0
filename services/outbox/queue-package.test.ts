import { queueDraft, RECIPIENT_EMAIL } from '@/dev/testing/queued-packages';
import { createTestAccount, restartTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { getAccountDirectory } from '@/services/files/account-files';
import { deletePackage } from '@/services/packages/delete-package';
import type { OutboxItem } from '@/types/outbox.type';

import { deleteSentItems, getItemFilePath, updateItem } from './outbox-items';
import { cancelItem, queuePackage } from './queue-package';

let account: TestAccount;
let item: OutboxItem;

beforeEach(async () => {
  account = await createTestAccount();
  item = await queueDraft(account);
});

const listOutboxFiles = () => account.fileSystem.listFiles(getAccountDirectory(account, 'outbox'));
const getPackage = () => account.stores.packages.getRecord(item.packageId);

describe('queuePackage', () => {
  it('makes a draft final and in progress', () => {
    expect(getPackage()).toMatchObject({ isPrepared: true, status: 'inProgress', fileHash: item.fileHash });
  });

  it('stores each address once', async () => {
    const { recipients } = await queuePackage(account, {
      packageId: item.packageId,
      recipients: [' Sam.Lee@Example.gov', RECIPIENT_EMAIL],
    });

    expect(recipients).toEqual([RECIPIENT_EMAIL]);
  });

  it('queues nothing on a full disk', async () => {
    account.fileSystem.setCapacity(0);

    await expect(queuePackage(account, item)).rejects.toMatchObject({ code: 'storageFull' });

    expect(account.stores.outboxItems.listRecords()).toEqual([item]);
  });

  it('keeps the item and its file across a restart', async () => {
    const { stores } = await restartTestAccount(account);

    expect(stores.outboxItems.listRecords()).toEqual([item]);
    expect(await listOutboxFiles()).toEqual([getItemFilePath(account, item.id)]);
  });
});

describe('cancelItem', () => {
  it('deletes the item and its file', async () => {
    await cancelItem(account, item.id);

    expect(account.stores.outboxItems.listRecords()).toEqual([]);
    expect(await listOutboxFiles()).toEqual([]);
  });

  it('returns an unsigned package to the draft status', async () => {
    await cancelItem(account, item.id);

    expect(getPackage().status).toBe('draft');
  });

  it('leaves an item that has been sent', async () => {
    const sentItem = await updateItem(account, item.id, { state: 'sent' });

    await cancelItem(account, item.id);

    expect(account.stores.outboxItems.listRecords()).toEqual([sentItem]);
  });
});

describe('clean-up', () => {
  it('deletes the items and files of a deleted package', async () => {
    await deletePackage(account, item.packageId);

    expect(account.stores.outboxItems.listRecords()).toEqual([]);
    expect(await listOutboxFiles()).toEqual([]);
  });

  it('deletes at start-up an item whose package is gone', async () => {
    await account.stores.packages.deleteRecord(item.packageId);

    const { stores } = await restartTestAccount(account);

    expect(stores.outboxItems.listRecords()).toEqual([]);
  });

  it('deletes at start-up a file whose item is gone', async () => {
    await account.stores.outboxItems.deleteRecord(item.id);

    await restartTestAccount(account);

    expect(await listOutboxFiles()).toEqual([]);
  });

  it('deletes the oldest sent items and no unsent one', async () => {
    const sentItems = [];
    for (const message of ['older', 'newer']) {
      account.clock.advanceTime(1000);
      const { id } = await queuePackage(account, { ...item, message });
      sentItems.push(await updateItem(account, id, { state: 'sent' }));
    }

    await deleteSentItems(account, 1);

    expect(account.stores.outboxItems.listRecords()).toEqual([item, sentItems[1]]);
  });
});
