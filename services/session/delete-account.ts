import type { AccountContext } from '@/services/account-context';
import { assertApiSuccess } from '@/services/api/api-response';
import type { AppContext } from '@/services/app-context';
import { getUserDirectory } from '@/services/files/account-files';
import { deleteEncryptedKey } from '@/services/identities/key-storage';
import { createStores, getUserKeyPrefix } from '@/store/create-stores';

import { clearSession } from './account';
import { assertValidSession } from './account-token';

type LocalDataDependencies = Pick<
  AppContext,
  'deviceStores' | 'fileSystem' | 'keyValueStore' | 'secureStore'
>;

/** The records are deleted last, because only they name the keys: the secure store cannot be listed. */
async function deleteLocalData(context: LocalDataDependencies, userId: string): Promise<void> {
  const { fileSystem, keyValueStore, secureStore } = context;
  const { identities } = createStores(keyValueStore, userId);
  await identities.loadAllRecords();
  const softwareIdentities = identities.listRecords().filter(({ type }) => type !== 'card');
  await Promise.all(softwareIdentities.map(({ keyRef }) => deleteEncryptedKey(secureStore, keyRef)));

  await fileSystem.deletePath(getUserDirectory(userId));

  const keyPrefix = getUserKeyPrefix(userId);
  const recordKeys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  await Promise.all(recordKeys.map((key) => keyValueStore.removeItem(key)));
}

/** Removes the session and local data of an account that the server has deleted. Start-up repeats it after a crash. */
export async function finishAccountDeletion(context: LocalDataDependencies): Promise<void> {
  const { deletedAccount, session } = context.deviceStores;
  const { userId } = deletedAccount.getValue();
  if (userId === null) return;
  // Ending the session first stops the background tasks that write to the account.
  if (session.getValue().user?.id === userId) await clearSession(context);
  await deleteLocalData(context, userId);
  await deletedAccount.updateValue({ userId: null });
}

/** Deletes nothing on the device until the server has confirmed. */
export async function deleteAccount(
  context: LocalDataDependencies & Pick<AccountContext, 'api' | 'getUser' | 'openedAccounts'>,
): Promise<void> {
  assertValidSession(context);
  assertApiSuccess(await context.api.DELETE('/me'));
  const userId = context.getUser().id;
  context.openedAccounts.delete(userId);
  await context.deviceStores.deletedAccount.updateValue({ userId });
  await finishAccountDeletion(context);
}
