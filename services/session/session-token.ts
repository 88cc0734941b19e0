import type { AppContext } from '@/services/app-context';

export const SESSION_TOKEN_KEY = 'session-token';

export function readSessionToken({ secureStore }: Pick<AppContext, 'secureStore'>): Promise<string | null> {
  return secureStore.getItem(SESSION_TOKEN_KEY);
}

/** Records a 401 for `rejectedToken`. A late response to an earlier session's request changes nothing. */
export async function markTokenRejected(
  context: Pick<AppContext, 'secureStore' | 'deviceStores'>,
  rejectedToken: string | null,
): Promise<void> {
  if (rejectedToken !== (await readSessionToken(context))) return;
  const { session } = context.deviceStores;
  const { user, tokenState } = session.getValue();
  if (user && tokenState === 'valid') await session.updateValue({ tokenState: 'rejected' });
}
