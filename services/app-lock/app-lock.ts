import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CodedError } from '@/core/coded-error';
import type { AccountContext } from '@/services/account-context';
import type { Unsubscribe } from '@/types/adapters.type';
import type { AppLockErrorCode } from '@/types/user-settings.type';

/** The user may have left from a system sheet, which the app cannot observe. After this long it locks. */
export const SYSTEM_SHEET_TIMEOUT_MS = 5 * millisecondsInMinute;

/** The system prompt cannot be shown while `lockedInBackground`. */
type LockState = 'unlocked' | 'locked' | 'lockedInBackground';

type AppLockDependencies = Pick<
  AccountContext,
  'appLifecycle' | 'clock' | 'deviceAuthenticator' | 'isSystemSheetOpen' | 'stores'
>;

class AppLockError extends CodedError<AppLockErrorCode> {}

/** Changes the setting only after the device's owner has authenticated. */
export async function setAppLockEnabled(
  { deviceAuthenticator, stores }: AppLockDependencies,
  isAppLockEnabled: boolean,
  promptMessage: string,
): Promise<void> {
  const isAvailable = await deviceAuthenticator.isAvailable();
  if (isAppLockEnabled && !isAvailable) {
    throw new AppLockError('devicePasscodeMissing', 'The device has neither a passcode nor biometrics');
  }
  if (isAvailable && !(await deviceAuthenticator.authenticateUser(promptMessage))) return;
  await stores.settings.updateValue({ isAppLockEnabled });
}

/** When enabled, it starts locked, and locks again whenever the app enters the background. */
export class AppLock {
  readonly store: StoreApi<LockState>;
  private readonly context: AppLockDependencies;
  /** When the app entered the background with a system sheet open. */
  private sheetBackgroundTimeMs: number | null = null;

  constructor(context: AppLockDependencies) {
    this.context = context;
    this.store = createStore<LockState>(() => (this.isEnabled() ? 'locked' : 'unlocked'));
  }

  start(): Unsubscribe {
    return this.context.appLifecycle.subscribe((appState) => {
      if (appState === 'background') this.handleBackground();
      else this.handleForeground();
    });
  }

  async unlock(promptMessage: string): Promise<'unlocked' | 'rejected' | 'disabled'> {
    const { deviceAuthenticator, stores } = this.context;
    // Removing the passcode required the passcode, and without one the lock could never open.
    if (!(await deviceAuthenticator.isAvailable())) {
      this.store.setState('unlocked');
      await stores.settings.updateValue({ isAppLockEnabled: false });
      return 'disabled';
    }
    if (!(await deviceAuthenticator.authenticateUser(promptMessage))) return 'rejected';
    this.store.setState('unlocked');
    return 'unlocked';
  }

  private isEnabled(): boolean {
    return this.context.stores.settings.getValue().isAppLockEnabled;
  }

  private handleBackground(): void {
    const { clock, isSystemSheetOpen } = this.context;
    if (!this.isEnabled()) return;
    if (isSystemSheetOpen()) this.sheetBackgroundTimeMs = clock.getCurrentTime().getTime();
    else this.store.setState('lockedInBackground');
  }

  private handleForeground(): void {
    const currentTimeMs = this.context.clock.getCurrentTime().getTime();
    const sheetDurationMs = currentTimeMs - (this.sheetBackgroundTimeMs ?? currentTimeMs);
    // A negative duration means that the clock was set back.
    const hasSheetTimedOut = sheetDurationMs < 0 || sheetDurationMs > SYSTEM_SHEET_TIMEOUT_MS;
    this.sheetBackgroundTimeMs = null;
    if (hasSheetTimedOut || this.store.getState() === 'lockedInBackground') this.store.setState('locked');
  }
}
