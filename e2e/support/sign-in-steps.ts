import { getSignInCode, listMails, waitForMail } from '@/dev/mail-inbox/inbox-client';

import type { AppInstance } from './app-instance';
import { expectHeading } from './locators';

export async function openSignIn(app: AppInstance): Promise<void> {
  await app.launch();
  await app.page.getByRole('button', { name: /Skip|Get started/ }).click();
}

export async function submitEmail({ page }: AppInstance, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** Returns the code in the mail that `sendRequest` causes. */
export async function receiveCode(
  inboxUrl: string,
  email: string,
  sendRequest: () => Promise<void>,
): Promise<string> {
  const earlierIds = (await listMails(inboxUrl, email)).map((mail) => mail.id);
  await sendRequest();
  return getSignInCode(await waitForMail(inboxUrl, email, (mail) => !earlierIds.includes(mail.id)));
}

export async function requestCode(
  app: AppInstance,
  inboxUrl: string,
  email = app.login.email,
): Promise<string> {
  const code = await receiveCode(inboxUrl, email, () => submitEmail(app, email));
  await expectHeading(app.page, 'Check your email');
  return code;
}

export async function submitCode({ page }: AppInstance, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function submitName({ page }: AppInstance, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Full name' }).fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Revokes the session on the server, then makes a request that receives a 401. */
export function expireSession(app: AppInstance): Promise<void> {
  return app.withAccount(async ({ api }) => {
    await api.DELETE('/auth/session');
    await api.GET('/me');
  });
}
