import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { renderComponent } from '@/dev/testing/render-component';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';
import { AccountReactContext } from '@/hooks/use-account-context';
import { AppReactContext } from '@/hooks/use-app-context';
import { storeIncomingFiles } from '@/services/import/incoming-files';

import { PendingFileImporter } from './PendingFileImporter';

let account: TestAccount;

beforeEach(async () => {
  account = await createTestAccount();
  account.deviceAuthenticator.outcome = 'rejected';
  await account.stores.settings.updateValue({ isAppLockEnabled: true });
  await storeIncomingFiles(account, [
    account.fileSystem.registerExternalFile('Orders.pdf', new Uint8Array(1)),
  ]);
  await renderComponent(
    <AppReactContext value={account}>
      <AccountReactContext value={account}>
        <AppLockGate>
          <PendingFileImporter />
        </AppLockGate>
      </AccountReactContext>
    </AppReactContext>,
  );
});

it('leaves a file pending while the app is locked', () => {
  expect(account.deviceStores.pendingFiles.getState().files).toHaveLength(1);
});

it('starts to import the file once the app is unlocked', async () => {
  account.deviceAuthenticator.outcome = 'accepted';

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  await waitFor(() => expect(account.stores.importQueue.getState().items).toHaveLength(1));
});
