import { signInByMail } from '@/dev/backend/sign-in-by-mail';
import type { AppContext } from '@/services/app-context';
import { changeDisplayName } from '@/services/session/account';
import { startSession } from '@/services/session/sign-in';

export interface TestLogin {
  name: string;
  email: string;
}

export const TEST_LOGINS: readonly TestLogin[] = [
  { name: 'Dana Whitfield', email: 'dana.whitfield@agency.example' },
  { name: 'Marcus Okafor', email: 'marcus.okafor@agency.example' },
  { name: 'Linh Nguyễn', email: 'linh.nguyen@agency.example' },
];

/** Signs in as a user does, reading the code from the dev inbox. The server has no other way in. */
export async function signInThroughInbox(
  context: AppContext,
  inboxUrl: string,
  { name, email }: TestLogin,
): Promise<void> {
  const session = await signInByMail({ apiUrl: context.apiBaseUrl, inboxUrl }, email);
  await startSession(context, session);
  if (!session.user.displayName) await changeDisplayName(context, name);
}
