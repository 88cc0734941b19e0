import { readApiData } from '@/services/api/api-response';
import type { AppContext } from '@/services/app-context';
import { SIGNED_OUT_SESSION } from '@/types/session.type';

import { SESSION_TOKEN_KEY } from './session-token';

export async function changeDisplayName(
  { api, deviceStores }: Pick<AppContext, 'api' | 'deviceStores'>,
  displayName: string,
): Promise<void> {
  const user = readApiData(await api.PATCH('/me', { body: { displayName } }));
  await deviceStores.session.updateValue({ user });
}

export function continueOffline({ deviceStores }: Pick<AppContext, 'deviceStores'>): Promise<void> {
  return deviceStores.session.updateValue({ tokenState: 'rejectedContinuingOffline' });
}

export function returnToSignIn({ deviceStores }: Pick<AppContext, 'deviceStores'>): Promise<void> {
  return deviceStores.session.updateValue({ tokenState: 'rejected' });
}

/** Keeps the account's local data. */
export async function signOut(
  context: Pick<AppContext, 'api' | 'deviceStores' | 'secureStore'>,
): Promise<void> {
  // Signing out must work offline, so the result of revoking the token on the server is ignored.
  await Promise.allSettled([context.api.DELETE('/auth/session')]);
  await context.secureStore.deleteItem(SESSION_TOKEN_KEY);
  await context.deviceStores.session.updateValue(SIGNED_OUT_SESSION);
}
