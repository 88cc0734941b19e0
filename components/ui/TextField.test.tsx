import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/dev/testing/render-component';

import { TextField } from './TextField';

it('masks a password', async () => {
  await renderComponent(<TextField label="Password" isPassword />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('reveals a password on request', async () => {
  await renderComponent(<TextField label="Password" isPassword />);

  await userEvent.press(screen.getByRole('button', { name: 'Show characters' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('replaces the hint with the error', async () => {
  await renderComponent(<TextField label="Name" hint="As on your card" error="Enter a name." />);

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.queryByText('As on your card')).toBeNull();
});
