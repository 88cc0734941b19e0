import type { IncomingMessage } from 'node:http';

import type { ServerContext } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { User } from '../users/user.repository.js';
import { findSessionUser } from './auth.repository.js';

export function getBearerToken(request: IncomingMessage): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header holds no bearer token');
  return token;
}

export async function authenticateUser({ pool }: ServerContext, request: IncomingMessage): Promise<User> {
  const user = await findSessionUser(pool, getBearerToken(request));
  if (!user) throw new ApiError('unauthorized', 'The session token is unknown, revoked or expired');
  return user;
}
