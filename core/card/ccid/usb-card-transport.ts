import { CardError } from '@/core/card/card-error';
import type { CardConnection, CardTransport, CardTransportStatus } from '@/core/card/card-transport.type';
import { createExclusiveLock } from '@/core/card/exclusive-lock';
import { pollStatus } from '@/core/card/status-polling';

import { parseCcidDescriptor } from './ccid-descriptor';
import { type CcidReader, createCcidReader } from './ccid-reader';
import type { UsbHost, UsbReaderDevice } from './usb-host.type';

/** The wired transport over raw USB access, as Android offers it. It uses the first attached reader. */
export function createUsbCardTransport(host: UsbHost): CardTransport {
  const lock = createExclusiveLock();
  let openReader: { deviceId: number; reader: CcidReader } | null = null;
  let promptedDeviceId: number | null = null;
  let subscriberCount = 0;

  /** The system dialog opens automatically once for each attachment. */
  async function assertPermission({ deviceId, hasPermission }: UsbReaderDevice): Promise<void> {
    if (hasPermission) return;
    if (promptedDeviceId !== deviceId) {
      promptedDeviceId = deviceId;
      await host.requestPermission(deviceId);
    }
    throw new CardError('usbPermissionDenied', `The app has no permission for USB device ${deviceId}`);
  }

  async function getReader(): Promise<CcidReader> {
    const [device] = await host.listDevices();
    if (!device) throw new CardError('readerMissing', 'No USB device of the smart-card class is attached');
    await assertPermission(device);
    const { deviceId } = device;
    if (openReader?.deviceId !== deviceId) {
      const rawDescriptors = await host.openDevice(deviceId).catch((cause: unknown) => {
        throw new CardError('readerFailure', `USB device ${deviceId} failed to open`, { cause });
      });
      openReader = { deviceId, reader: createCcidReader(host, parseCcidDescriptor(rawDescriptors)) };
    }
    return openReader.reader;
  }

  /** Resolves to the function that unlocks the reader, and frees it for other apps unless it is being polled. */
  async function lockReader(): Promise<() => Promise<void>> {
    const releaseLock = await lock.acquireLock();
    return async () => {
      if (subscriberCount > 0) {
        releaseLock();
        return;
      }
      openReader = null;
      await host.closeDevice().finally(releaseLock);
    };
  }

  async function getStatus(): Promise<CardTransportStatus> {
    if (!host.isSupported()) return 'unsupported';
    const unlockReader = await lockReader();
    try {
      return (await (await getReader()).isCardPresent()) ? 'ready' : 'cardMissing';
    } catch (error) {
      if (!(error instanceof CardError)) throw error;
      if (error.code === 'readerUnsupported') return 'readerUnsupported';
      return error.code === 'usbPermissionDenied' ? 'permissionDenied' : 'readerMissing';
    } finally {
      await unlockReader();
    }
  }

  function subscribeToStatus(listener: (status: CardTransportStatus) => void): () => void {
    subscriberCount++;
    const stopPolling = pollStatus(getStatus, listener);
    return () => {
      subscriberCount--;
      stopPolling();
      void lockReader().then((unlockReader) => unlockReader());
    };
  }

  async function connect(): Promise<CardConnection> {
    const unlockReader = await lockReader();
    try {
      const connection = await (await getReader()).connectCard();
      return { ...connection, disconnect: () => connection.disconnect().finally(unlockReader) };
    } catch (error) {
      await unlockReader();
      throw error;
    }
  }

  async function requestAccess(): Promise<void> {
    const [device] = await host.listDevices();
    if (device) await host.requestPermission(device.deviceId);
  }

  return { kind: 'wired', getStatus, subscribeToStatus, requestAccess, connect };
}
