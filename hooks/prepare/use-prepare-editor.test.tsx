import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { renderComponent } from '@/dev/testing/render-component';
import { storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount } from '@/dev/testing/test-account';
import { AccountReactContext } from '@/hooks/use-account-context';

import { usePrepareEditor } from './use-prepare-editor';

it('waits until an edit that has not been rendered yet is stored', async () => {
  const account = await createTestAccount();
  const packageId = await storeDraft(account);
  const { packages, packageContents } = account.stores;
  const onSaved = jest.fn();
  function Editor() {
    const editor = usePrepareEditor(packages.getRecord(packageId), packageContents.getRecord(packageId));
    async function clearFields() {
      editor.applyEdit((layout) => ({ ...layout, fields: [] }));
      await editor.waitUntilSaved();
      onSaved(packageContents.getRecord(packageId).fields);
    }
    return <Button title="Clear" onPress={() => void clearFields()} />;
  }
  await renderComponent(
    <AccountReactContext value={account}>
      <Editor />
    </AccountReactContext>,
  );

  // React renders only once this callback has finished.
  await act(async () => {
    fireEvent.press(screen.getByText('Clear'));
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(onSaved).toHaveBeenCalledWith([]);
});
