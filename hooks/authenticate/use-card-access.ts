import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardError } from '@/core/card/card-error';
import type { CardTransport, CardTransportKind, CardTransportStatus } from '@/core/card/card-transport.type';
import type { CardAccess } from '@/core/card/piv-session';
import {
  findTransportError,
  selectTransport,
  type TransportState,
} from '@/services/cards/transport-selection';

import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';

export interface CardAccessState {
  transportKind: CardTransportKind;
  /** Null unless the transport is ready. */
  access: CardAccess | null;
  /** Why `access` is null. Both are null until the first statuses arrive. */
  transportError: CardError | null;
  chooseTransportKind: (kind: CardTransportKind) => void;
  setPairingCode: (pairingCode: string) => void;
  requestAccess: () => void;
  /** Returns `access` with a signal that `cancelScan` and unmounting abort. */
  beginScan: () => CardAccess;
  cancelScan: () => void;
}

/** Empty until every transport has reported, so that the screen does not switch between them at first. */
function useTransportStates(): TransportState[] {
  const { cardTransports, crashReporter } = useAppContext();
  const [statuses, setStatuses] = useState<ReadonlyMap<CardTransport, CardTransportStatus>>(new Map());

  useEffect(() => {
    const unsubscribeFunctions = cardTransports.map((transport) => {
      const updateStatus = (status: CardTransportStatus) =>
        setStatuses((current) =>
          current.get(transport) === status ? current : new Map(current).set(transport, status),
        );
      transport.getStatus().then(updateStatus, (error: unknown) => crashReporter.reportError(error));
      return transport.subscribeToStatus(updateStatus);
    });
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [cardTransports, crashReporter]);

  if (statuses.size < cardTransports.length) return [];
  return cardTransports.map((transport) => ({ transport, status: statuses.get(transport) ?? 'unsupported' }));
}

/** Follows the readers and NFC, and selects the transport to use. */
export function useCardAccess(contactless?: { pairingCode: string | null }): CardAccessState {
  const { t } = useTranslation();
  const [chosenKind, chooseTransportKind] = useState<CardTransportKind | null>(null);
  const [pairingCode, setPairingCode] = useState(contactless?.pairingCode ?? null);
  const scanControllerRef = useRef<AbortController | null>(null);

  const selection = selectTransport(useTransportStates(), {
    chosenKind,
    isContactlessCard: contactless !== undefined,
  });
  const transport = selection?.status === 'ready' ? selection.transport : null;
  const promptMessage = t('cards.tap.title');
  const access = useMemo(
    () => transport && { transport, pairingCode, promptMessage },
    [transport, pairingCode, promptMessage],
  );
  const accessRequest = useAsyncAction(async () => selection?.transport.requestAccess());

  useEffect(() => () => scanControllerRef.current?.abort(), []);

  return {
    transportKind: selection?.transport.kind ?? 'wired',
    access,
    transportError: selection ? findTransportError(selection) : null,
    chooseTransportKind,
    setPairingCode,
    requestAccess: accessRequest.run,
    beginScan() {
      if (!access) throw new Error('beginScan was called while access is null');
      // Otherwise attaching a reader would replace the screen from which the scan is cancelled.
      if (access.transport.kind === 'nfc') chooseTransportKind('nfc');
      scanControllerRef.current = new AbortController();
      return { ...access, signal: scanControllerRef.current.signal };
    },
    cancelScan: () => scanControllerRef.current?.abort(),
  };
}
