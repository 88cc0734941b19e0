import { CardError, type CardErrorCode } from '@/core/card/card-error';
import type { CardTransport, CardTransportKind, CardTransportStatus } from '@/core/card/card-transport.type';

export interface TransportState {
  transport: CardTransport;
  status: CardTransportStatus;
}

/** From the most usable to the least. */
const STATUS_ORDER: readonly CardTransportStatus[] = [
  'ready',
  'cardMissing',
  'permissionDenied',
  'disabled',
  'readerUnsupported',
  'readerMissing',
  'unsupported',
];

const ERROR_CODE_BY_STATUS = {
  cardMissing: 'cardMissing',
  permissionDenied: 'usbPermissionDenied',
  disabled: 'nfcDisabled',
  readerMissing: 'readerMissing',
  readerUnsupported: 'readerUnsupported',
} as const;
const UNSUPPORTED_ERROR_CODE: Record<CardTransportKind, CardErrorCode> = {
  wired: 'usbUnsupported',
  nfc: 'nfcUnsupported',
};

function findBestTransport(
  states: readonly TransportState[],
  kind: CardTransportKind,
): TransportState | undefined {
  const getRank = ({ status }: TransportState) => STATUS_ORDER.indexOf(status);
  const candidates = states.filter(({ transport }) => transport.kind === kind);
  return candidates.sort((first, second) => getRank(first) - getRank(second))[0];
}

/** Without `chosenKind`, an attached reader is preferred, and then NFC for a card that is known to support it. */
export function selectTransport(
  states: readonly TransportState[],
  { chosenKind, isContactlessCard }: { chosenKind: CardTransportKind | null; isContactlessCard: boolean },
): TransportState | undefined {
  if (chosenKind) return findBestTransport(states, chosenKind);
  const wired = findBestTransport(states, 'wired');
  const nfc = findBestTransport(states, 'nfc');
  const hasReader = wired && wired.status !== 'readerMissing' && wired.status !== 'unsupported';
  const hasNfc = nfc && nfc.status !== 'unsupported';
  return isContactlessCard && hasNfc && !hasReader ? nfc : wired;
}

/** Returns the reason why the transport cannot connect, or null when it is ready. */
export function findTransportError({ transport, status }: TransportState): CardError | null {
  if (status === 'ready') return null;
  const code =
    status === 'unsupported' ? UNSUPPORTED_ERROR_CODE[transport.kind] : ERROR_CODE_BY_STATUS[status];
  return new CardError(code, `The ${transport.kind} transport has status ${status}`);
}
