import { formatAuthorization } from '@/services/api/api-client';
import { readApiData } from '@/services/api/api-response';
import type { AppContext } from '@/services/app-context';
import { SIGNED_OUT_SESSION } from '@/types/session.type';

import { readSessionToken, SESSION_TOKEN_KEY } from './session-token';

export async function changeDisplayName(
  { api, deviceStores }: Pick<AppContext, 'api' | 'deviceStores'>,
  displayName: string,
): Promise<void> {
  const user = readApiData(await api.PATCH('/me', { body: { displayName } }));
  // A response that arrives after sign-out must not reopen its account.
  await deviceStores.session.updateValue((session) => (session.user?.id === user.id ? { user } : {}));
}

export function continueOffline({ deviceStores }: Pick<AppContext, 'deviceStores'>): Promise<void> {
  return deviceStores.session.updateValue({ tokenState: 'rejectedContinuingOffline' });
}

export function returnToSignIn({ deviceStores }: Pick<AppContext, 'deviceStores'>): Promise<void> {
  return deviceStores.session.updateValue({ tokenState: 'rejected' });
}

export async function clearSession(context: Pick<AppContext, 'deviceStores' | 'secureStore'>): Promise<void> {
  await context.secureStore.deleteItem(SESSION_TOKEN_KEY);
  await context.deviceStores.session.updateValue(SIGNED_OUT_SESSION);
}

/** Keeps the account's local data. */
export async function signOut(
  context: Pick<AppContext, 'api' | 'deviceStores' | 'secureStore'>,
): Promise<void> {
  const sessionToken = await readSessionToken(context);
  await clearSession(context);
  if (sessionToken === null) return;
  // Signing out must work offline, so the revocation is neither awaited nor required to succeed.
  const headers = { Authorization: formatAuthorization(sessionToken) };
  void Promise.allSettled([context.api.DELETE('/auth/session', { headers })]);
}
