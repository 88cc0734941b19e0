import { describe, expect, it } from 'vitest';

import { getEntitlement } from '../src/billing/entitlement.js';
import { runOrdersCommand } from '../src/billing/orders-command.js';
import { OTHER_EMAIL, REQUIRED_ENVIRONMENT, SENDER_EMAIL } from './support/test-data.js';
import { createTestSchema } from './support/test-schema.js';
import { expireTrials, startTestSystem } from './support/test-system.js';

const { BILLING_CONTACT_EMAIL } = REQUIRED_ENVIRONMENT;

/** Starts a system in which SENDER_EMAIL has ordered the annual plan, as CS-1001. */
async function startSystemWithOrder() {
  const system = await startTestSystem();
  const user = await system.signIn();
  await user.orderPlan('annual').expect(200);
  const runCommand = (commandLine: string) => runOrdersCommand(system.pool, commandLine.split(' '));
  const getBillingStatus = async (): Promise<unknown> => (await user.http.get('/billing/entitlement')).body;
  return { system, user, runCommand, getBillingStatus };
}

describe('getEntitlement', () => {
  it.each([
    ['2027-01-30T23:59:59.999Z', null, 'trial'],
    ['2027-01-31T00:00:00.000Z', null, 'expired'],
    ['2027-01-02T00:00:00.000Z', new Date('2027-06-01'), 'active'],
    ['2027-05-31T23:59:59.999Z', new Date('2027-06-01'), 'active'],
    ['2027-06-01T00:00:00.000Z', new Date('2027-06-01'), 'expired'],
  ])('at %s with subscriptionExpiresAt %j returns %s', (time, subscriptionExpiresAt, expectedEntitlement) => {
    const user = { trialStartedAt: new Date('2027-01-01'), subscriptionExpiresAt };

    expect(getEntitlement(user, new Date(time))).toBe(expectedEntitlement);
  });
});

describe('GET /billing/plans', () => {
  it('lists the plans in the database, longest period first', async () => {
    const system = await startTestSystem();
    await system.pool.query(`UPDATE plans SET price_cents = 1200 WHERE id = 'monthly'`);

    const response = await (await system.signIn()).http.get('/billing/plans');

    expect(response.body).toMatchObject({ plans: [{ id: 'annual' }, { id: 'monthly', priceCents: 1200 }] });
  });
});

describe('GET /billing/entitlement', () => {
  it("shows none of another user's orders", async () => {
    const { system, user, runCommand } = await startSystemWithOrder();
    await runCommand('activate CS-1001');
    await user.orderPlan('monthly');

    const response = await (await system.signIn(OTHER_EMAIL)).http.get('/billing/entitlement');

    expect(response.body).toMatchObject({ entitlement: 'trial' });
    expect(response.body).not.toHaveProperty('subscription');
    expect(response.body).not.toHaveProperty('pendingOrder');
  });
});

describe('POST /billing/orders', () => {
  it('records a pending order without changing the entitlement', async () => {
    const { getBillingStatus } = await startSystemWithOrder();

    expect(await getBillingStatus()).toMatchObject({
      entitlement: 'trial',
      pendingOrder: { reference: 'CS-1001', planId: 'annual' },
    });
  });

  it('mails the billing contact and the customer once, however often the plan is ordered', async () => {
    const { system, user } = await startSystemWithOrder();

    await user.orderPlan('annual').expect(200);

    await system.waitUntilQueueEmpty();
    expect(system.smtp.getMailsTo(BILLING_CONTACT_EMAIL)).toMatchObject([
      { subject: 'New order CS-1001: Annual plan', replyTo: [{ address: SENDER_EMAIL }] },
    ]);
    expect(system.smtp.getMailsTo(SENDER_EMAIL)).toMatchObject([
      { subject: 'We received your order CS-1001' },
    ]);
  });

  it('replaces the pending order with one for another plan', async () => {
    const { user } = await startSystemWithOrder();

    const response = await user.orderPlan('monthly');

    expect(response.body).toMatchObject({ pendingOrder: { reference: 'CS-1002', planId: 'monthly' } });
  });

  it('keeps the pending order when the plan is unknown', async () => {
    const { user, getBillingStatus } = await startSystemWithOrder();

    await user.orderPlan('lifetime').expect(404);

    expect(await getBillingStatus()).toMatchObject({ pendingOrder: { reference: 'CS-1001' } });
  });

  it("does not replace another user's order", async () => {
    const { system, getBillingStatus } = await startSystemWithOrder();

    await (await system.signIn(OTHER_EMAIL)).orderPlan('monthly').expect(200);

    expect(await getBillingStatus()).toMatchObject({ pendingOrder: { reference: 'CS-1001' } });
  });
});

describe('orders command', () => {
  it('lists the pending orders', async () => {
    const { runCommand } = await startSystemWithOrder();

    expect(await runCommand('list')).toMatch(/^CS-1001\t\S+\tAnnual\t\$99\.00\tdana@example\.gov$/);
  });

  it('lets an expired account send again after activation', async () => {
    const { system, user, runCommand } = await startSystemWithOrder();
    await expireTrials(system);
    await user.uploadFile();

    await runCommand('activate cs-1001');

    await user.sendPackage().expect(202);
  });

  it('starts each paid period where the trial or the previous period ends', async () => {
    const { system, user, runCommand, getBillingStatus } = await startSystemWithOrder();
    await system.pool.query(`UPDATE users SET trial_started_at = '2099-12-02T12:00:00Z'`);

    await runCommand('activate CS-1001');
    await user.orderPlan('monthly');
    await runCommand('activate CS-1002');

    expect(await getBillingStatus()).toMatchObject({
      entitlement: 'active',
      subscription: { planId: 'monthly', expiresAt: '2101-02-01T12:00:00.000Z' },
    });
  });

  it('mails the customer on activation', async () => {
    const { system, runCommand } = await startSystemWithOrder();
    await system.waitUntilQueueEmpty();

    await runCommand('activate CS-1001');

    await system.waitUntilQueueEmpty();
    expect(system.smtp.takeMailTo(SENDER_EMAIL).subject).toBe('Your Cachet Sign subscription is active');
  });

  it('refuses to activate an order twice', async () => {
    const { runCommand } = await startSystemWithOrder();
    await runCommand('activate CS-1001');

    await expect(runCommand('activate CS-1001')).rejects.toThrow('Order CS-1001 is already activated');
  });

  it('withdraws the subscription when an activated order is cancelled', async () => {
    const { runCommand, getBillingStatus } = await startSystemWithOrder();
    await runCommand('activate CS-1001');

    await runCommand('cancel CS-1001');

    expect(await getBillingStatus()).toMatchObject({ entitlement: 'trial' });
  });

  it.each([
    [['activate', 'CS-9'], 'No order has the reference CS-9'],
    [['activate'], 'Usage:'],
    [['activate', 'CS-1001', 'CS-1002'], 'Usage:'],
  ])('refuses the arguments %j', async (commandArguments, expectedMessage) => {
    const { pool } = await createTestSchema();

    await expect(runOrdersCommand(pool, commandArguments)).rejects.toThrow(expectedMessage);
  });
});
