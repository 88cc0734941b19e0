import { CardError } from '@/core/card/card-error';
import type { CardTransport } from '@/core/card/card-transport.type';

import type { CardSettingsStore } from './card-settings';
import type { CardSlot } from './card-slot.type';

/** The limit of an iOS reader session. */
const SCAN_TIMEOUT_MS = 60_000;
const STATUS_BY_NFC_STATE = { on: 'ready', off: 'disabled', absent: 'unsupported' } as const;

function waitForCard(settings: CardSettingsStore, slot: CardSlot, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    function endScan(error?: CardError): void {
      unsubscribe();
      clearTimeout(timeoutTimer);
      signal?.removeEventListener('abort', checkScan);
      if (error) reject(error);
      else resolve();
    }

    function checkScan(): void {
      const { nfcState } = settings.getState();
      if (signal?.aborted) endScan(new CardError('cardScanCancelled', 'signal was aborted'));
      else if (nfcState === 'off') endScan(new CardError('nfcDisabled', 'nfcState is off'));
      else if (nfcState === 'absent') endScan(new CardError('nfcUnsupported', 'nfcState is absent'));
      else if (slot.isCardPresent()) endScan();
    }

    const timeoutError = new CardError('cardScanTimeout', `No card within ${SCAN_TIMEOUT_MS} ms`);
    const timeoutTimer = setTimeout(() => endScan(timeoutError), SCAN_TIMEOUT_MS);
    const unsubscribe = settings.subscribe(checkScan);
    signal?.addEventListener('abort', checkScan);
    checkScan();
  });
}

export function createSimulatedNfcTransport(settings: CardSettingsStore, slot: CardSlot): CardTransport {
  const getCurrentStatus = () => STATUS_BY_NFC_STATE[settings.getState().nfcState];
  return {
    kind: 'nfc',
    getStatus: () => Promise.resolve(getCurrentStatus()),
    subscribeToStatus: (listener) => settings.subscribe(() => listener(getCurrentStatus())),
    requestAccess() {
      if (getCurrentStatus() === 'disabled') settings.setState({ nfcState: 'on' });
      return Promise.resolve();
    },
    async connect({ signal }) {
      await waitForCard(settings, slot, signal);
      const { exchangeApdu } = await slot.powerOnCard();
      let isConnected = true;
      return {
        async transmitApdu(command) {
          const response = isConnected ? await exchangeApdu(command) : null;
          if (!response) throw new CardError('cardRemoved', 'The NFC connection was lost');
          return response;
        },
        disconnect() {
          isConnected = false;
          return Promise.resolve();
        },
      };
    },
  };
}
