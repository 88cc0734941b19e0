import type { ServerContext } from '../context.js';
import { runInTransaction } from '../database/database.js';
import { ApiError } from '../http/api-error.js';
import type { ApiSchemas } from '../http/api-schemas.js';
import { consumeRateLimit } from '../http/rate-limit.js';
import { enqueueMail } from '../mail/mail-queue.repository.js';
import { renderMail } from '../mail/render-mail.js';
import { lockUser, type User } from '../users/user.repository.js';
import { toMailSender } from '../users/user.service.js';
import {
  findCurrentOrders,
  findPendingOrder,
  insertOrder,
  markOrderCancelled,
} from './billing.repository.js';
import { getEntitlement, getTrialEnd } from './entitlement.js';
import { createBillingContactMail, createOrderConfirmationMail } from './order-mail.js';

const ORDER_RATE_LIMIT = { name: 'orders-per-user', limit: 10, windowSeconds: 24 * 60 * 60 };

export async function getBillingStatus(
  { pool }: ServerContext,
  user: User,
): Promise<ApiSchemas['BillingStatus']> {
  const checkedAt = new Date();
  const { activatedOrder, pendingOrder } = await findCurrentOrders(pool, user.id);
  return {
    entitlement: getEntitlement(user, checkedAt),
    checkedAt: checkedAt.toISOString(),
    trialEndsAt: getTrialEnd(user).toISOString(),
    subscription: activatedOrder && {
      planId: activatedOrder.planId,
      planName: activatedOrder.planName,
      expiresAt: activatedOrder.expiresAt.toISOString(),
    },
    pendingOrder: pendingOrder && {
      reference: pendingOrder.reference,
      planId: pendingOrder.planId,
      planName: pendingOrder.planName,
      createdAt: pendingOrder.createdAt.toISOString(),
    },
  };
}

export async function createOrder(
  { config, pool }: ServerContext,
  user: User,
  planId: string,
): Promise<void> {
  await runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, user.id);
    const previousOrder = await findPendingOrder(transaction, user.id);
    if (previousOrder?.planId === planId) return;

    await consumeRateLimit(transaction, { ...ORDER_RATE_LIMIT, key: user.id });
    if (previousOrder) await markOrderCancelled(transaction, previousOrder.reference);
    const order = await insertOrder(transaction, user.id, planId);
    if (!order) throw new ApiError('notFound', `planId ${planId} is unknown`);

    await enqueueMail(transaction, {
      ...renderMail(createBillingContactMail(order, user, previousOrder)),
      userId: user.id,
      recipient: config.BILLING_CONTACT_EMAIL,
      sender: toMailSender(user),
    });
    await enqueueMail(transaction, {
      ...renderMail(createOrderConfirmationMail(order, user, config.BILLING_CONTACT_EMAIL)),
      userId: user.id,
      recipient: user.email,
    });
  });
}
