import { randomBytes, randomUUID } from 'node:crypto';

import { addMinutes, isPast } from 'date-fns';
import { Router } from 'express';
import { z } from 'zod';

import { MAX_PERSON_NAME_LENGTH } from '@/core/package/manifest.schema';

import {
  authenticateAccount,
  createAccount,
  getSessionToken,
  parseEmail,
  type FakeApiContext,
} from './accounts';
import { Refusal } from './refusal';

const TOKEN_LIFETIME_MINUTES = 15;

const linkRequestSchema = z.object({ email: z.string() });
const verifyRequestSchema = z.object({ token: z.string(), email: z.string().optional() });
const updateRequestSchema = z.object({ displayName: z.string().trim().min(1).max(MAX_PERSON_NAME_LENGTH) });

function normalizeToken(input: string): string {
  return input.replace(/[\s-]/g, '').replace(/o/gi, '0').replace(/[il]/gi, '1').toUpperCase();
}

export function createAuthRouter(context: FakeApiContext): Router {
  const issuedTokens = new Map<string, { email: string; expiresAt: Date }>();
  const router = Router();

  router.post('/link', (request, response) => {
    const email = parseEmail(linkRequestSchema.parse(request.body).email);
    // Hexadecimal digits are a subset of Crockford base32.
    const code = Array.from({ length: 3 }, () => randomBytes(2).toString('hex').toUpperCase()).join('-');
    const token = normalizeToken(code);
    issuedTokens.set(token, { email, expiresAt: addMinutes(new Date(), TOKEN_LIFETIME_MINUTES) });
    const text = `${code}\n\ncachetsign://verify?token=${token}\n`;
    context.deliverMail({
      to: email,
      replyTo: null,
      subject: 'Sign in to Cachet Sign',
      text,
      attachments: [],
    });
    response.status(204).end();
  });

  router.post('/verify', (request, response) => {
    const body = verifyRequestSchema.parse(request.body);
    const token = normalizeToken(body.token);
    const issuedToken = issuedTokens.get(token);
    if (!issuedToken || isPast(issuedToken.expiresAt)) throw new Refusal('invalidToken');
    const { email } = issuedToken;
    if (parseEmail(body.email ?? email) !== email) throw new Refusal('invalidToken');
    issuedTokens.delete(token);

    const account = context.accountsByEmail.get(email) ?? createAccount(email);
    context.accountsByEmail.set(email, account);
    const sessionToken = randomUUID();
    account.sessionTokens.add(sessionToken);
    response.json({ sessionToken, user: account.user });
  });

  router.delete('/session', (request, response) => {
    authenticateAccount(context, request).sessionTokens.delete(getSessionToken(request));
    response.status(204).end();
  });

  return router;
}

export function createUserRouter(context: FakeApiContext): Router {
  const router = Router();

  router.get('/', (request, response) => {
    response.json(authenticateAccount(context, request).user);
  });

  router.patch('/', (request, response) => {
    const { user } = authenticateAccount(context, request);
    user.displayName = updateRequestSchema.parse(request.body).displayName.replace(/\s+/g, ' ');
    response.json(user);
  });

  router.delete('/', (request, response) => {
    context.accountsByEmail.delete(authenticateAccount(context, request).user.email);
    response.status(204).end();
  });

  return router;
}
