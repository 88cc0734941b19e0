import { formatDuration } from 'date-fns/formatDuration';

import { APP_NAME } from '../brand.js';
import type { MailContent } from '../mail/mail.type.js';
import type { User } from '../users/user.repository.js';
import { describeUser } from '../users/user.service.js';
import type { ActivatedOrder, Order } from './billing.repository.js';

export function formatOrderPrice({ priceCents, currency }: Order): string {
  return (priceCents / 100).toLocaleString('en-US', { style: 'currency', currency });
}

function getOrderDetails(order: Order, user: User): MailContent['details'] {
  return [
    { label: 'Order', value: order.reference },
    { label: 'Account', value: describeUser(user) },
    { label: 'Plan', value: order.planName },
    {
      label: 'Price',
      value: `${formatOrderPrice(order)} for ${formatDuration({ months: order.periodMonths })}`,
    },
  ];
}

export function createBillingContactMail(
  order: Order,
  user: User,
  replacedOrder: Order | undefined,
): MailContent {
  const replacementNote = replacedOrder ? ` It replaces ${replacedOrder.reference}, which is cancelled.` : '';
  return {
    subject: `New order ${order.reference}: ${order.planName} plan`,
    badge: { label: 'Awaiting activation', tone: 'warning' },
    heading: `New order ${order.reference}`,
    summary: `Reply to this email to arrange the purchase order with the customer.${replacementNote}`,
    details: getOrderDetails(order, user),
    footnotes: [`To activate it, run on the server: npm run orders -- activate ${order.reference}`],
  };
}

export function createOrderConfirmationMail(
  order: Order,
  user: User,
  billingContactEmail: string,
): MailContent {
  return {
    subject: `We received your order ${order.reference}`,
    badge: { label: 'Order pending', tone: 'warning' },
    heading: 'We received your order',
    summary: `Ask your purchasing office to send a purchase order to ${billingContactEmail}, quoting ${order.reference}.`,
    details: getOrderDetails(order, user),
    footnotes: ['Nothing has been charged. We’ll email you when your subscription is active.'],
  };
}

export function createActivationMail(order: ActivatedOrder, user: User): MailContent {
  const expiryDate = order.expiresAt.toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' });
  return {
    subject: `Your ${APP_NAME} subscription is active`,
    badge: { label: 'Active', tone: 'success' },
    heading: 'Your subscription is active',
    summary: `You can sign and send documents until ${expiryDate}.`,
    details: getOrderDetails(order, user),
    footnotes: ['If the app doesn’t show it yet, open Settings, then Subscription, and tap Restore.'],
  };
}
