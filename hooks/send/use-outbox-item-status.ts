import { useTranslation } from 'react-i18next';

import { MAX_ATTEMPT_COUNT } from '@/services/outbox/retry-policy';
import type { OutboxItem } from '@/types/outbox.type';

import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/hooks/use-session';

/** An Outbox item's state, with `queued` divided by what the item is waiting for. */
export type ItemStatus = OutboxItem['state'] | 'signedOut' | 'offline' | 'retrying';

function getItemStatus(item: OutboxItem, isOnline: boolean, hasValidToken: boolean): ItemStatus {
  if (item.state !== 'queued') return item.state;
  if (!hasValidToken) return 'signedOut';
  if (!isOnline) return 'offline';
  return item.nextAttemptAt === null ? 'queued' : 'retrying';
}

export function useOutboxItemStatus(item: OutboxItem) {
  const { t } = useTranslation();
  const status = getItemStatus(item, useIsOnline(), useSession().tokenState === 'valid');
  return {
    status,
    title: t(`outbox.statuses.${status}.title`),
    description: t(`outbox.statuses.${status}.description`, {
      attempts: item.attempts,
      maxAttempts: MAX_ATTEMPT_COUNT,
    }),
  };
}
