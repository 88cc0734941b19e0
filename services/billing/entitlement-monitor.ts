import { millisecondsInHour } from 'date-fns/constants';

import { isCodedError } from '@/core/coded-error';
import type { AccountContext } from '@/services/account-context';
import type { Unsubscribe } from '@/types/adapters.type';

import { type BillingDependencies, refreshEntitlement } from './billing-requests';
import { recordCheckAge } from './entitlement';

/** Checks the entitlement now, on foreground, on reconnect and every hour. */
export function startEntitlementMonitor(
  context: BillingDependencies & Pick<AccountContext, 'appLifecycle' | 'crashReporter'>,
): Unsubscribe {
  const { appLifecycle, crashReporter, network } = context;

  // A coded error, such as a timeout, needs no handling: the last check holds until the next one.
  function reportUnexpectedError(error: unknown): void {
    if (!isCodedError(error)) crashReporter.reportError(error);
  }

  async function updateLastCheck(): Promise<void> {
    await recordCheckAge(context).catch(reportUnexpectedError);
    if (network.isOnline()) await refreshEntitlement(context).catch(reportUnexpectedError);
  }

  const intervalId = setInterval(() => void updateLastCheck(), millisecondsInHour);
  const unsubscribeFromNetwork = network.subscribe(() => void updateLastCheck());
  const unsubscribeFromLifecycle = appLifecycle.subscribe((appState) => {
    if (appState === 'foreground') void updateLastCheck();
    // Changing the clock requires leaving the app.
    else recordCheckAge(context).catch(reportUnexpectedError);
  });
  void updateLastCheck();

  return () => {
    clearInterval(intervalId);
    unsubscribeFromNetwork();
    unsubscribeFromLifecycle();
  };
}
