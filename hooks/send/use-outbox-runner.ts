import { useEffect } from 'react';

import type { AccountContext } from '@/services/account-context';
import { OutboxRunner } from '@/services/outbox/outbox-runner';

/** Runs the Outbox of `account` for as long as that account is open. */
export function useOutboxRunner(account: AccountContext | null): void {
  useEffect(() => {
    if (!account) return;
    const runner = new OutboxRunner(account);
    runner.start();
    return () => runner.stop();
  }, [account]);
}
