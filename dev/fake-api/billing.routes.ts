import { addHours } from 'date-fns';
import { Router } from 'express';
import { z } from 'zod';

import { FAKE_PLANS } from '@/dev/fakes/fake-billing';

import { authenticateAccount, type ApiSchemas, type FakeAccount, type FakeApiContext } from './accounts';
import { Refusal } from './refusal';

const TRIAL_DURATION_HOURS = 30 * 24;

const orderRequestSchema = z.object({ planId: z.string() });

function getBillingStatus({ user, pendingOrder }: FakeAccount): ApiSchemas['BillingStatus'] {
  return {
    entitlement: user.entitlement,
    checkedAt: new Date().toISOString(),
    trialEndsAt: addHours(user.trialStartedAt, TRIAL_DURATION_HOURS).toISOString(),
    pendingOrder,
  };
}

export function createBillingRouter(context: FakeApiContext): Router {
  let lastOrderNumber = 1000;
  const router = Router();

  router.get('/plans', (request, response) => {
    authenticateAccount(context, request);
    response.json({ plans: FAKE_PLANS });
  });

  router.get('/entitlement', (request, response) => {
    response.json(getBillingStatus(authenticateAccount(context, request)));
  });

  router.post('/orders', (request, response) => {
    const account = authenticateAccount(context, request);
    const { planId } = orderRequestSchema.parse(request.body);
    const plan = FAKE_PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Refusal('notFound');
    if (account.pendingOrder?.planId !== planId) {
      lastOrderNumber += 1;
      const createdAt = new Date().toISOString();
      account.pendingOrder = { reference: `CS-${lastOrderNumber}`, planId, planName: plan.name, createdAt };
    }
    response.json(getBillingStatus(account));
  });

  return router;
}
