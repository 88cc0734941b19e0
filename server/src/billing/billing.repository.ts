import { getFirstRow, type Database } from '../database/database.js';
import type { ApiSchemas } from '../http/api-schemas.js';

export interface Order {
  reference: string;
  userId: string;
  planId: string;
  planName: string;
  priceCents: number;
  currency: string;
  periodMonths: number;
  state: 'pending' | 'activated' | 'cancelled';
  createdAt: Date;
}

export interface ActivatedOrder extends Order {
  expiresAt: Date;
}

const ORDER_COLUMNS = `
  reference, user_id AS "userId", plan_id AS "planId", plan_name AS "planName", price_cents AS "priceCents",
  currency, period_months AS "periodMonths", state, orders.created_at AS "createdAt", expires_at AS "expiresAt"`;

export async function listPlans(database: Database): Promise<ApiSchemas['Plan'][]> {
  const { rows } = await database.query<ApiSchemas['Plan']>(
    `SELECT id, name, description, price_cents AS "priceCents", currency, period_months AS "periodMonths"
     FROM plans
     ORDER BY period_months DESC, id`,
  );
  return rows;
}

/** Returns undefined when `planId` is unknown. */
export async function insertOrder(
  database: Database,
  userId: string,
  planId: string,
): Promise<Order | undefined> {
  const { rows } = await database.query<Order>(
    `INSERT INTO orders (user_id, plan_id, plan_name, price_cents, currency, period_months)
     SELECT $1, id, name, price_cents, currency, period_months FROM plans WHERE id = $2
     RETURNING ${ORDER_COLUMNS}`,
    [userId, planId],
  );
  return rows[0];
}

export async function findOrder(database: Database, reference: string): Promise<Order | undefined> {
  const { rows } = await database.query<Order>(`SELECT ${ORDER_COLUMNS} FROM orders WHERE reference = $1`, [
    reference,
  ]);
  return rows[0];
}

export async function findPendingOrder(database: Database, userId: string): Promise<Order | undefined> {
  const { rows } = await database.query<Order>(
    `SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = $1 AND state = 'pending'`,
    [userId],
  );
  return rows[0];
}

/** Returns the user's pending order and the activated order that expires last. */
export async function findCurrentOrders(
  database: Database,
  userId: string,
): Promise<{ pendingOrder: Order | undefined; activatedOrder: ActivatedOrder | undefined }> {
  const { rows } = await database.query<Order>({
    name: 'find-current-orders',
    text: `SELECT ${ORDER_COLUMNS} FROM orders WHERE user_id = $1 AND state <> 'cancelled' ORDER BY expires_at DESC`,
    values: [userId],
  });
  return {
    pendingOrder: rows.find(({ state }) => state === 'pending'),
    activatedOrder: rows.find((order): order is ActivatedOrder => order.state === 'activated'),
  };
}

export async function listPendingOrders(database: Database): Promise<(Order & { email: string })[]> {
  const { rows } = await database.query<Order & { email: string }>(
    `SELECT ${ORDER_COLUMNS}, users.email FROM orders JOIN users ON users.id = orders.user_id
     WHERE state = 'pending'
     ORDER BY orders.id`,
  );
  return rows;
}

export async function markOrderActivated(
  database: Database,
  reference: string,
  periodStart: Date,
): Promise<ActivatedOrder> {
  const result = await database.query<ActivatedOrder>(
    `UPDATE orders SET state = 'activated', expires_at = $2::timestamptz + make_interval(months => period_months)
     WHERE reference = $1 AND state = 'pending'
     RETURNING ${ORDER_COLUMNS}`,
    [reference, periodStart],
  );
  return getFirstRow(result);
}

export async function markOrderCancelled(database: Database, reference: string): Promise<void> {
  await database.query(`UPDATE orders SET state = 'cancelled', expires_at = NULL WHERE reference = $1`, [
    reference,
  ]);
}
