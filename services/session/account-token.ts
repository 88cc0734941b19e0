import type { AccountContext } from '@/services/account-context';
import { ApiError } from '@/services/api/api-error';

import { markTokenRejected, readSessionToken } from './session-token';

/** False after a 401, after sign-out, and while another account is signed in. */
export function hasValidSession(context: Pick<AccountContext, 'deviceStores' | 'getUser'>): boolean {
  const { user, tokenState } = context.deviceStores.session.getValue();
  return user?.id === context.getUser().id && tokenState === 'valid';
}

export function assertValidSession(context: Pick<AccountContext, 'deviceStores' | 'getUser'>): void {
  if (!hasValidSession(context)) throw new ApiError('unauthorized', 'The account has no valid session');
}

/** Returns the session token only when it is this account's, for a task that can outlive a sign-out. */
export async function requireAccountToken(
  context: Pick<AccountContext, 'deviceStores' | 'getUser' | 'secureStore'>,
): Promise<string> {
  const sessionToken = await readSessionToken(context);
  // Checked after the read, during which the session can change.
  assertValidSession(context);
  if (sessionToken !== null) return sessionToken;

  // The secure store can lose its values when a device is restored.
  await markTokenRejected(context, null);
  throw new ApiError('unauthorized', 'The secure store holds no session token');
}
