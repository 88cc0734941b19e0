import { Router, type Request, type Response } from 'express';

import type { ServerContext } from '../context.js';
import { parseEmail } from '../email-address.js';
import type { ApiSchemas } from '../http/api-schemas.js';
import { getClientNetwork } from '../http/client-network.js';
import { consumeRateLimit } from '../http/rate-limit.js';
import { serializeUser } from '../users/user.service.js';
import { deleteSession } from './auth.repository.js';
import { createSession, sendSignInLink } from './auth.service.js';
import { authenticateUser, getBearerToken } from './authenticate.js';

type LinkRequest = Request<unknown, unknown, { email: string }>;
type VerifyRequest = Request<unknown, unknown, { token: string; email?: string }>;

const RATE_LIMIT_WINDOW_SECONDS = 15 * 60;

export function createAuthRouter(context: ServerContext): Router {
  const { config, pool } = context;
  const windowSeconds = RATE_LIMIT_WINDOW_SECONDS;
  const ipLimit = { name: 'sign-in-requests-per-ip', limit: config.SIGN_IN_REQUESTS_PER_IP, windowSeconds };
  const emailLimit = {
    name: 'sign-in-links-per-email',
    limit: config.SIGN_IN_LINKS_PER_EMAIL,
    windowSeconds,
  };
  const router = Router();

  router.post(['/link', '/verify'], async (request, _response, next) => {
    await consumeRateLimit(pool, { ...ipLimit, key: getClientNetwork(request.ip ?? 'disconnected') });
    next();
  });

  router.post('/link', async (request: LinkRequest, response) => {
    const email = parseEmail(request.body.email);
    await consumeRateLimit(pool, { ...emailLimit, key: email });
    await sendSignInLink(context, email);
    response.status(204).end();
  });

  router.post('/verify', async (request: VerifyRequest, response: Response<ApiSchemas['Session']>) => {
    const { token, email } = request.body;
    const expectedEmail = email === undefined ? undefined : parseEmail(email);
    const { sessionToken, user } = await createSession(context, token, expectedEmail);
    response.json({ sessionToken, user: serializeUser(user) });
  });

  router.delete('/session', async (request, response) => {
    await authenticateUser(context, request);
    await deleteSession(pool, getBearerToken(request));
    response.status(204).end();
  });

  return router;
}
