import { APP_NAME } from '../brand.js';
import { getSignInPageUrl } from '../links/link-urls.js';
import type { MailContent } from '../mail/mail.type.js';
import { formatSignInToken, SIGN_IN_TOKEN_LIFETIME_MINUTES } from './sign-in-token.js';

export function createSignInMail(publicUrl: string, token: string): MailContent {
  return {
    subject: `Sign in to ${APP_NAME}`,
    heading: 'Your sign-in code',
    summary: `Type this code in ${APP_NAME}, or open the link below on the device where you use the app.`,
    code: formatSignInToken(token),
    action: { label: `Sign in to ${APP_NAME}`, url: getSignInPageUrl(publicUrl, token) },
    footnotes: [
      `The code and the link work once, for ${SIGN_IN_TOKEN_LIFETIME_MINUTES} minutes. Don’t share them with anyone.`,
      'If you didn’t ask to sign in, you can ignore this email.',
    ],
  };
}
