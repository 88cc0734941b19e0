import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { STATUS_POLL_INTERVAL_MS } from '@/core/card/status-polling';
import { TEST_PIN } from '@/dev/fakes/card/card-profiles';
import { renderComponent } from '@/dev/testing/render-component';
import { createTestAccount } from '@/dev/testing/test-account';
import { addTestCardIdentity, type TestCardOptions } from '@/dev/testing/test-card';
import { AccountReactContext } from '@/hooks/use-account-context';
import { AppReactContext } from '@/hooks/use-app-context';
import { createAuthenticationSession } from '@/services/signing-keys/authentication-session';

import { AuthenticationFlow } from './AuthenticationFlow';

async function renderFlow({ heldPin, ...cardOptions }: TestCardOptions & { heldPin?: string } = {}) {
  const account = await createTestAccount();
  const { identity, card, simulator } = await addTestCardIdentity(account, cardOptions);
  simulator.settings.setState({ isCardInNfcField: false });
  const context = { ...account, cardTransports: Object.values(simulator.transports) };
  const session = createAuthenticationSession(context, 'batch');
  jest.useFakeTimers();
  if (heldPin) session.holdSecret(identity.id, heldPin);

  await renderComponent(
    <AppReactContext value={context}>
      <AccountReactContext value={context}>
        <AuthenticationFlow
          session={session}
          documentTitle="Leave request"
          identity={identity}
          allowsGuestCard={false}
          onChooseIdentity={jest.fn()}
          onSign={(key) => key.signMessage(Uint8Array.of(1))}
          onCancel={jest.fn()}
        />
      </AccountReactContext>
    </AppReactContext>,
  );
  return { account, card, simulator };
}

it('does not submit a PIN by itself, even at its maximum length', async () => {
  const { card } = await renderFlow();
  await screen.findByText('6–8 digits · 3 attempts left');

  for (const digit of '123456789') fireEvent.press(screen.getByRole('button', { name: digit }));

  expect(screen.getByLabelText('8 digits entered')).toBeOnTheScreen();
  expect(card.pinState.attempts).toEqual([]);
});

it('hides the keypad from screen capture', async () => {
  const { account } = await renderFlow();
  await screen.findByText('6–8 digits · 3 attempts left');

  expect(account.screenCaptureGuard.isCapturePrevented()).toBe(true);
});

it('signs once, without asking, while the session holds the PIN', async () => {
  const { card } = await renderFlow({ heldPin: TEST_PIN });

  await waitFor(() => expect(card.pinState.attempts).not.toEqual([]));

  expect(await screen.findByText('Signing “Leave request”…')).toBeOnTheScreen();
  expect(card.pinState.attempts).toEqual(['accepted']);
});

it('keeps a scan cancellable when a reader is attached during it', async () => {
  const { simulator } = await renderFlow({
    heldPin: TEST_PIN,
    cardProfileName: 'pivEc',
    transportKind: 'nfc',
    isReaderAttached: false,
  });
  await screen.findByRole('button', { name: 'Cancel' });

  await act(async () => {
    simulator.settings.setState({ isReaderAttached: true });
    await jest.advanceTimersByTimeAsync(STATUS_POLL_INTERVAL_MS);
  });

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});
