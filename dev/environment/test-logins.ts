import { getSignInCode, listMails, waitForMail } from '@/dev/mail-inbox/inbox-client';
import type { AppContext } from '@/services/app-context';
import { changeDisplayName } from '@/services/session/account';
import { requestSignInLink, verifySignInToken } from '@/services/session/sign-in';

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
  const earlierIds = (await listMails(inboxUrl, email)).map((mail) => mail.id);
  await requestSignInLink(context, email);
  const signInMail = await waitForMail(inboxUrl, email, (mail) => !earlierIds.includes(mail.id));
  await verifySignInToken(context, getSignInCode(signInMail));
  if (!context.deviceStores.session.getValue().user?.displayName) await changeDisplayName(context, name);
}
