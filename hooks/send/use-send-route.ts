import { useCallback, useState } from 'react';

import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useIsOnline } from '@/hooks/use-is-online';

type SendRoute = 'mailApp' | 'outbox';

export interface SendRouteSelection {
  route: SendRoute;
  mailAppState: 'available' | 'offline' | 'noAccount';
  selectRoute: (route: SendRoute) => void;
}

/** The mail app is the default. Offline or without a mail account, only the Outbox remains. */
export function useSendRoute(): SendRouteSelection {
  const { mailComposer } = useAppContext();
  const isOnline = useIsOnline();
  const availability = useAsyncValue(useCallback(() => mailComposer.isAvailable(), [mailComposer]));
  const [selectedRoute, selectRoute] = useState<SendRoute>('mailApp');

  if (!isOnline) return { route: 'outbox', mailAppState: 'offline', selectRoute };
  if (availability.status !== 'loading' && !availability.value) {
    return { route: 'outbox', mailAppState: 'noAccount', selectRoute };
  }
  return { route: selectedRoute, mailAppState: 'available', selectRoute };
}
