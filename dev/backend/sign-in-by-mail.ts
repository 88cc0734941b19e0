import createClient from 'openapi-fetch';

import { findSignInCode, getSignInCode, waitForMail } from '@/dev/mail-inbox/inbox-client';
import type { components, paths } from '@/types/api.generated';

/** Signs in as a user would: requests a code, reads it from the inbox and submits it. */
export async function signInByMail(
  { apiUrl, inboxUrl }: { apiUrl: string; inboxUrl: string },
  email: string,
): Promise<components['schemas']['Session']> {
  const client = createClient<paths>({ baseUrl: apiUrl });
  const linkResult = await client.POST('/auth/link', { body: { email } });
  if (linkResult.error) throw new Error(`POST /auth/link failed: ${linkResult.error.message}`);

  const mail = await waitForMail(inboxUrl, email, (candidate) => findSignInCode(candidate) !== undefined);
  const verifyResult = await client.POST('/auth/verify', { body: { token: getSignInCode(mail) } });
  if (verifyResult.error) throw new Error(`POST /auth/verify failed: ${verifyResult.error.message}`);
  return verifyResult.data;
}
