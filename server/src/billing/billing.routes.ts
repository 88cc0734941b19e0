import { Router, type Request } from 'express';

import { authenticateUser } from '../auth/authenticate.js';
import type { ServerContext } from '../context.js';
import { listPlans } from './billing.repository.js';
import { createOrder, getBillingStatus } from './billing.service.js';

type OrderRequest = Request<unknown, unknown, { planId: string }>;

export function createBillingRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/plans', async (request, response) => {
    await authenticateUser(context, request);
    response.json({ plans: await listPlans(context.pool) });
  });

  router.get('/entitlement', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await getBillingStatus(context, user));
  });

  router.post('/orders', async (request: OrderRequest, response) => {
    const user = await authenticateUser(context, request);
    await createOrder(context, user, request.body.planId);
    response.json(await getBillingStatus(context, user));
  });

  return router;
}
