import { Router, type Request } from 'express';

import { authenticateUser } from '../auth/authenticate.js';
import type { ServerContext } from '../context.js';
import { deleteUser } from './user.repository.js';
import { changeDisplayName, serializeUser } from './user.service.js';

type UpdateRequest = Request<unknown, unknown, { displayName: string }>;

export function createUserRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(serializeUser(user));
  });

  router.patch('/', async (request: UpdateRequest, response) => {
    const user = await authenticateUser(context, request);
    response.json(serializeUser(await changeDisplayName(context, user, request.body.displayName)));
  });

  router.delete('/', async (request, response) => {
    const user = await authenticateUser(context, request);
    await deleteUser(context.pool, user);
    response.status(204).end();
  });

  return router;
}
