import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../context.js';
import { runInTransaction } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import { renderMail } from '../mail/render-mail.js';
import { getPermanentRejection } from '../mail/smtp-rejection.js';
import { findOrCreateUser, type User } from '../users/user.repository.js';
import { consumeSignInToken, insertSession, insertSignInToken } from './auth.repository.js';
import { createSignInMail } from './sign-in-mail.js';
import { generateSignInToken, parseSignInToken, SIGN_IN_TOKEN_LIFETIME_MINUTES } from './sign-in-token.js';

const SESSION_TOKEN_SIZE_BYTES = 32;

/** Bypasses the mail queue, which would store the token in plain text and could deliver it after it expires. */
export async function sendSignInLink(
  { config, pool, mailer, logger }: ServerContext,
  email: string,
): Promise<void> {
  const token = generateSignInToken();
  await insertSignInToken(pool, { token, email, lifetimeMinutes: SIGN_IN_TOKEN_LIFETIME_MINUTES });
  try {
    await mailer.sendMail({ recipient: email, ...renderMail(createSignInMail(config.PUBLIC_URL, token)) });
  } catch (error) {
    logger.warn({ err: error }, 'sign-in mail failed');
    throw getPermanentRejection(error) === null
      ? new ApiError('serviceUnavailable', 'The SMTP server is unavailable')
      : new ApiError('invalidEmail', `The SMTP server rejected mail to ${email}`);
  }
}

export async function createSession(
  { config, pool }: ServerContext,
  tokenInput: string,
  expectedEmail: string | undefined,
): Promise<{ sessionToken: string; user: User }> {
  const token = parseSignInToken(tokenInput);
  if (!token) throw new ApiError('invalidToken', 'token is not 12 Crockford base32 characters');

  return runInTransaction(pool, async (transaction) => {
    const email = await consumeSignInToken(transaction, token, expectedEmail);
    if (!email) throw new ApiError('invalidToken', 'token is unknown, used, expired or for another email');

    const user = await findOrCreateUser(transaction, email);
    const sessionToken = randomBytes(SESSION_TOKEN_SIZE_BYTES).toString('base64url');
    await insertSession(transaction, {
      sessionToken,
      userId: user.id,
      lifetimeDays: config.SESSION_LIFETIME_DAYS,
    });
    return { sessionToken, user };
  });
}
