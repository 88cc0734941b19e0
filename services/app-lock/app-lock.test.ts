import { createTestUser } from '@/dev/testing/test-account';
import { createTestAdapters, type TestAdapters } from '@/dev/testing/test-adapters';
import type { AccountContext } from '@/services/account-context';
import { createAppContext } from '@/services/app-context';
import { openAccount } from '@/services/open-account';

import { AppLock, setAppLockEnabled, SYSTEM_SHEET_TIMEOUT_MS } from './app-lock';

const PROMPT_MESSAGE = 'Unlock';

let device: TestAdapters;
let account: AccountContext;

const isEnabled = () => account.stores.settings.getValue().isAppLockEnabled;
const createPendingPromise = () => new Promise<never>(() => undefined);

function simulateBackgroundPeriod(durationMs = 1000): void {
  device.appLifecycle.enterBackground();
  device.clock.advanceTime(durationMs);
  device.appLifecycle.enterForeground();
}

async function startAppLock(isAppLockEnabled = true): Promise<AppLock> {
  await account.stores.settings.updateValue({ isAppLockEnabled });
  const appLock = new AppLock(account);
  appLock.start();
  return appLock;
}

async function startAndUnlock(): Promise<AppLock> {
  const appLock = await startAppLock();
  await appLock.unlock(PROMPT_MESSAGE);
  return appLock;
}

beforeEach(async () => {
  device = createTestAdapters();
  device.documentPicker.pickFiles = createPendingPromise;
  device.mailComposer.composeMail = createPendingPromise;
  device.photoLibrary.pickPhotos = createPendingPromise;
  device.shareSheet.shareFile = createPendingPromise;
  account = await openAccount(await createAppContext(device), createTestUser());
});

describe('setAppLockEnabled', () => {
  it('turns the lock on after authentication', async () => {
    await setAppLockEnabled(account, true, PROMPT_MESSAGE);

    expect(isEnabled()).toBe(true);
  });

  it('keeps the lock on when authentication is rejected', async () => {
    await setAppLockEnabled(account, true, PROMPT_MESSAGE);
    device.deviceAuthenticator.outcome = 'rejected';

    await setAppLockEnabled(account, false, PROMPT_MESSAGE);

    expect(isEnabled()).toBe(true);
  });

  it('refuses a device without a passcode', async () => {
    device.deviceAuthenticator.outcome = 'unavailable';

    await expect(setAppLockEnabled(account, true, PROMPT_MESSAGE)).rejects.toMatchObject({
      code: 'devicePasscodeMissing',
    });
  });
});

describe('AppLock', () => {
  it('never locks while disabled', async () => {
    const appLock = await startAppLock(false);

    simulateBackgroundPeriod();

    expect(appLock.store.getState()).toBe('unlocked');
  });

  it('starts locked', async () => {
    expect((await startAppLock()).store.getState()).toBe('locked');
  });

  it('stays locked when authentication is rejected', async () => {
    device.deviceAuthenticator.outcome = 'rejected';

    expect((await startAndUnlock()).store.getState()).toBe('locked');
  });

  it('locks as soon as the app enters the background', async () => {
    const appLock = await startAndUnlock();

    device.appLifecycle.enterBackground();

    expect(appLock.store.getState()).toBe('lockedInBackground');
  });

  it.each<[string, () => Promise<unknown>]>([
    ['document picker', () => account.documentPicker.pickFiles({ allowsMultiple: true })],
    ['photo picker', () => account.photoLibrary.pickPhotos(1)],
    ['share sheet', () => account.shareSheet.shareFile('file:///form.pdf', 'application/pdf')],
    [
      'mail composer',
      () => account.mailComposer.composeMail({ recipients: [], subject: '', body: '', attachmentUri: '' }),
    ],
  ])('does not lock when the %s returns', async (_sheetName, openSheet) => {
    const appLock = await startAndUnlock();
    void openSheet();

    simulateBackgroundPeriod(SYSTEM_SHEET_TIMEOUT_MS);

    expect(appLock.store.getState()).toBe('unlocked');
  });

  it.each([SYSTEM_SHEET_TIMEOUT_MS + 1, -1])(
    'locks when a picker returns after %i ms',
    async (durationMs) => {
      const appLock = await startAndUnlock();
      void account.documentPicker.pickFiles({ allowsMultiple: true });

      simulateBackgroundPeriod(durationMs);

      expect(appLock.store.getState()).toBe('locked');
    },
  );

  it('does not change state when its own passcode prompt covers the app', async () => {
    const appLock = await startAppLock();
    const stateListener = jest.fn();
    appLock.store.subscribe(stateListener);
    device.deviceAuthenticator.authenticateUser = createPendingPromise;
    void account.deviceAuthenticator.authenticateUser(PROMPT_MESSAGE);

    simulateBackgroundPeriod();

    expect(stateListener).not.toHaveBeenCalled();
  });

  it('opens and turns itself off when the device passcode was removed', async () => {
    device.deviceAuthenticator.outcome = 'unavailable';

    const appLock = await startAndUnlock();

    expect([appLock.store.getState(), isEnabled()]).toEqual(['unlocked', false]);
  });
});
