import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/dev/testing/render-component';
import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';
import { AccountReactContext } from '@/hooks/use-account-context';
import { getUserKeyPrefix } from '@/store/create-stores';

import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';

it.each(['identities', 'outbox-items', 'packages', 'trusted-certificates'])(
  'reports an unreadable record in %s',
  async (collectionName) => {
    const account = await createTestAccount();
    await account.keyValueStore.setItem(`${getUserKeyPrefix(account.getUser().id)}${collectionName}/a`, '{');

    await renderComponent(
      <AccountReactContext value={await restartTestAccount(account)}>
        <UnreadableRecordsNotice />
      </AccountReactContext>,
    );

    expect(screen.getByText(/1 saved item can’t be read/)).toBeOnTheScreen();
  },
);
