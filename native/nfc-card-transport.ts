import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';

import { CardError, type CardErrorCode } from '@/core/card/card-error';
import type {
  CardConnection,
  CardConnectOptions,
  CardTransport,
  CardTransportStatus,
} from '@/core/card/card-transport.type';
import { createExclusiveLock } from '@/core/card/exclusive-lock';

/** Android's default is shorter than an RSA signature on a card. */
const ANDROID_TRANSCEIVE_TIMEOUT_MS = 10_000;

const ANDROID_READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_B | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

function getErrorCode(error: unknown): CardErrorCode {
  if (error instanceof NfcError.UserCancel) return 'cardScanCancelled';
  if (error instanceof NfcError.Timeout) return 'cardScanTimeout';
  if (error instanceof NfcError.RadioDisabled) return 'nfcDisabled';
  if (error instanceof NfcError.UnsupportedFeature) return 'nfcUnsupported';
  if (error instanceof NfcError.SystemBusy) return 'nfcBusy';
  // Android reports a lost tag only as an untyped error.
  return 'cardRemoved';
}

function throwCardError(cause: unknown): never {
  throw new CardError(getErrorCode(cause), 'The NFC operation failed', { cause });
}

/** An abort only rejects: the caller ends the scan. */
function waitForTag({ promptMessage, signal }: CardConnectOptions): Promise<unknown> {
  if (signal?.aborted) return Promise.reject(new NfcError.UserCancel());
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new NfcError.UserCancel()));
    const options = { ...ANDROID_READER_MODE, alertMessage: promptMessage };
    NfcManager.requestTechnology(NfcTech.IsoDep, options).then(resolve, reject);
  });
}

async function transmitApdu(command: Uint8Array): Promise<Uint8Array> {
  return Uint8Array.from(await NfcManager.isoDepHandler.transceive([...command]).catch(throwCardError));
}

export function createNfcCardTransport(reportError: (error: unknown) => void): CardTransport {
  const lock = createExclusiveLock();
  const listeners = new Set<(status: CardTransportStatus) => void>();
  let isStarted = false;

  async function getStatus(): Promise<CardTransportStatus> {
    try {
      if (!(await NfcManager.isSupported(NfcTech.IsoDep))) return 'unsupported';
      if (!isStarted) await NfcManager.start();
      isStarted = true;
      return (await NfcManager.isEnabled()) ? 'ready' : 'disabled';
    } catch (error) {
      reportError(error);
      return 'unsupported';
    }
  }

  async function connect(options: CardConnectOptions): Promise<CardConnection> {
    const releaseLock = await lock.acquireLock();
    // Android stays in reader mode for another second, so that the system does not react to the card.
    // Only the next scan waits for that.
    const endScan = () => void NfcManager.cancelTechnologyRequest().finally(releaseLock);
    try {
      await waitForTag(options);
      if (Platform.OS === 'android') await NfcManager.setTimeout(ANDROID_TRANSCEIVE_TIMEOUT_MS);
    } catch (error) {
      endScan();
      throwCardError(error);
    }
    return { transmitApdu, disconnect: () => Promise.resolve().then(endScan) };
  }

  // The library keeps one listener for each event. Only Android emits this one.
  NfcManager.setEventListener(NfcEvents.StateChanged, () => {
    void getStatus().then((status) => listeners.forEach((listener) => listener(status)));
  });

  return {
    kind: 'nfc',
    getStatus,
    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async requestAccess() {
      if (Platform.OS === 'android') await NfcManager.goToNfcSetting();
    },
    connect,
  };
}
