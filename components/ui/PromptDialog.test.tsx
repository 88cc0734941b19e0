import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { CodedError } from '@/core/coded-error';
import { renderComponent } from '@/dev/testing/render-component';

import { Button } from './Button';
import { PromptDialog } from './PromptDialog';

type SubmitHandler = (text: string) => Promise<unknown>;

function RenameExample({ onSubmit }: { onSubmit: SubmitHandler }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Rename" onPress={() => setIsOpen(true)} />
      <PromptDialog
        isOpen={isOpen}
        title="Rename document"
        label="Title"
        onSubmit={onSubmit}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

async function openDialog(onSubmit: SubmitHandler = jest.fn()) {
  await renderComponent(<RenameExample onSubmit={onSubmit} />);
  await userEvent.press(screen.getByRole('button', { name: 'Rename' }));
}

async function submitText(text: string) {
  await userEvent.paste(screen.getByLabelText('Title'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

it('submits trimmed text', async () => {
  const onSubmit = jest.fn();
  await openDialog(onSubmit);

  await submitText('  Leave request ');

  expect(onSubmit).toHaveBeenCalledWith('Leave request');
});

it('rejects blank text', async () => {
  const onSubmit = jest.fn();
  await openDialog(onSubmit);

  await submitText('   ');

  expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('closes after a successful submission', async () => {
  await openDialog();

  await submitText('Leave request');

  expect(screen.queryByLabelText('Title')).toBeNull();
});

it('keeps the text and shows the error when the submission fails', async () => {
  await openDialog(() => Promise.reject(new CodedError('storageFull', 'ENOSPC')));

  await submitText('Leave request');

  expect(screen.getByText('Your device is out of space')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leave request');
});

it('hides the underlying screen from screen readers', async () => {
  await openDialog();

  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
});
