import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { CodedError } from '@/core/coded-error';
import { renderComponent } from '@/dev/testing/render-component';

import { useAsyncAction } from './use-async-action';

function SaveButton({ action }: { action: () => Promise<unknown> }) {
  return <Button label="Save" onPress={useAsyncAction(action).run} />;
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function runFailingAction(error: Error) {
  const adapters = await renderComponent(<SaveButton action={() => Promise.reject(error)} />);
  await userEvent.press(getSaveButton());
  return adapters;
}

it('ignores a second tap while the action runs', async () => {
  const action = jest.fn(() => new Promise(() => undefined));
  await renderComponent(<SaveButton action={action} />);

  act(() => {
    fireEvent.press(getSaveButton());
    fireEvent.press(getSaveButton());
  });
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(action).toHaveBeenCalledTimes(1);
});

it('starts the action in a later task than the tap', async () => {
  const action = jest.fn(() => Promise.resolve());
  await renderComponent(<SaveButton action={action} />);

  fireEvent.press(getSaveButton());
  await act(() => Promise.resolve());

  expect(action).not.toHaveBeenCalled();
});

it('runs again after a failure', async () => {
  const action = jest.fn(() => Promise.reject(new Error('write failed')));
  await renderComponent(<SaveButton action={action} />);

  await userEvent.press(getSaveButton());
  await userEvent.press(getSaveButton());

  expect(action).toHaveBeenCalledTimes(2);
});

it('shows the translation of a coded error', async () => {
  await runFailingAction(new CodedError('storageFull', 'ENOSPC'));

  expect(screen.getByText('Your device is out of space')).toBeOnTheScreen();
});

it('shows the generic text for a code without a translation', async () => {
  await runFailingAction(new CodedError('codeFromNewerServer', 'HTTP 418'));

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('does not report a coded error', async () => {
  const { crashReporter } = await runFailingAction(new CodedError('storageFull', 'ENOSPC'));

  expect(crashReporter.reportedErrors).toEqual([]);
});

it('reports an error without a code', async () => {
  const error = new TypeError('record is undefined');

  const { crashReporter } = await runFailingAction(error);

  expect(crashReporter.reportedErrors).toEqual([error]);
});
