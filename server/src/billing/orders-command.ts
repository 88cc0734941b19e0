import { max } from 'date-fns/max';
import type { Pool } from 'pg';

import { runInTransaction } from '../database/database.js';
import { enqueueMail } from '../mail/mail-queue.repository.js';
import { renderMail } from '../mail/render-mail.js';
import { lockUser } from '../users/user.repository.js';
import {
  findOrder,
  listPendingOrders,
  markOrderActivated,
  markOrderCancelled,
  type Order,
} from './billing.repository.js';
import { getTrialEnd } from './entitlement.js';
import { createActivationMail, formatOrderPrice } from './order-mail.js';

const USAGE = 'Usage: npm run orders -- list | activate REFERENCE | cancel REFERENCE';

/** An error in the operator's arguments, reported without a stack trace. */
export class UsageError extends Error {}

async function getOrder(pool: Pool, reference: string): Promise<Order> {
  const order = await findOrder(pool, reference.toUpperCase());
  if (!order) throw new UsageError(`No order has the reference ${reference}`);
  return order;
}

async function formatPendingOrders(pool: Pool): Promise<string> {
  const orders = await listPendingOrders(pool);
  const lines = orders.map((order) =>
    [
      order.reference,
      order.createdAt.toISOString(),
      order.planName,
      formatOrderPrice(order),
      order.email,
    ].join('\t'),
  );
  return lines.join('\n') || 'No pending orders';
}

async function activateOrder(pool: Pool, { reference, state, userId }: Order): Promise<string> {
  if (state !== 'pending') throw new UsageError(`Order ${reference} is already ${state}`);
  return runInTransaction(pool, async (transaction) => {
    const user = await lockUser(transaction, userId);
    // The paid period follows the trial and any current subscription, so that ordering early loses no days.
    const periodStart = max([new Date(), getTrialEnd(user), user.subscriptionExpiresAt ?? 0]);
    const order = await markOrderActivated(transaction, reference, periodStart);
    await enqueueMail(transaction, {
      ...renderMail(createActivationMail(order, user)),
      userId,
      recipient: user.email,
    });
    return `Activated ${reference} for ${user.email} until ${order.expiresAt.toISOString()}`;
  });
}

async function cancelOrder(pool: Pool, { reference }: Order): Promise<string> {
  await markOrderCancelled(pool, reference);
  return `Cancelled ${reference}`;
}

/** Returns the text to print. */
export async function runOrdersCommand(pool: Pool, commandArguments: string[]): Promise<string> {
  const [action, reference, ...extraArguments] = commandArguments;
  if (extraArguments.length > 0) throw new UsageError(USAGE);
  if (action === 'list' && !reference) return formatPendingOrders(pool);
  if (action === 'activate' && reference) return activateOrder(pool, await getOrder(pool, reference));
  if (action === 'cancel' && reference) return cancelOrder(pool, await getOrder(pool, reference));
  throw new UsageError(USAGE);
}
