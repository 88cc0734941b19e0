import { normalizeEmail } from '@/core/email-address';
import { ApiError } from '@/services/api/api-error';
import { assertApiSuccess, readApiData } from '@/services/api/api-response';
import type { AppContext } from '@/services/app-context';
import type { ApiSchemas } from '@/types/api.type';

import { markTokenRejected, readSessionToken, SESSION_TOKEN_KEY } from './session-token';

type SignInDependencies = Pick<AppContext, 'api' | 'deviceStores' | 'secureStore'>;

export async function requestSignInLink(context: SignInDependencies, email: string): Promise<void> {
  const pendingEmail = normalizeEmail(email);
  assertApiSuccess(await context.api.POST('/auth/link', { body: { email: pendingEmail } }));
  await context.deviceStores.session.updateValue({ pendingEmail });
}

/**
 * Accepts a token only for the address that this device asked for. Otherwise a link from a stranger would
 * sign the user in to the stranger's account.
 */
export async function verifySignInToken(context: SignInDependencies, token: string): Promise<void> {
  const { pendingEmail } = context.deviceStores.session.getValue();
  if (pendingEmail === null) {
    throw new ApiError(
      'signInAddressMismatch',
      'pendingEmail is null: this device requested no sign-in link',
    );
  }
  const session = readApiData(
    await context.api.POST('/auth/verify', { body: { token, email: pendingEmail } }),
  );
  await startSession(context, session);
}

export async function startSession(
  context: Pick<AppContext, 'deviceStores' | 'secureStore'>,
  { sessionToken, user }: ApiSchemas['Session'],
): Promise<void> {
  // The previous account's tasks must not find the new token while their own session still counts as valid.
  await markTokenRejected(context, await readSessionToken(context));
  await context.secureStore.setItem(SESSION_TOKEN_KEY, sessionToken);
  await context.deviceStores.session.updateValue({ user, pendingEmail: null, tokenState: 'valid' });
}
