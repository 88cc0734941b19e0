import type { UsbBulkPipe, UsbHost } from '@/core/card/ccid/usb-host.type';

import type { CardSettingsStore } from './card-settings';
import type { CardSlot } from './card-slot.type';
import { encodeRawDescriptors, READER_MODELS } from './reader-models';
import { createSimulatedCcidReader } from './simulated-ccid-reader';

/** Stands in for the Android side of modules/card-reader. */
export function createSimulatedUsbHost(settings: CardSettingsStore, slot: CardSlot): UsbHost {
  let attachedDeviceId = 1;
  let openPipe: UsbBulkPipe | null = null;
  let hasDeniedPermission = false;

  // As on Android, each attachment has a new device id and needs a new connection.
  settings.subscribe((current, previous) => {
    if (current.isReaderAttached === previous.isReaderAttached) return;
    attachedDeviceId++;
    openPipe = null;
    hasDeniedPermission = false;
  });

  const getOpenPipe = () =>
    openPipe ? Promise.resolve(openPipe) : Promise.reject(new Error('No USB device is open'));

  return {
    isSupported: () => true,
    listDevices() {
      const { isReaderAttached, hasUsbPermission } = settings.getState();
      const device = { deviceId: attachedDeviceId, hasPermission: hasUsbPermission };
      return Promise.resolve(isReaderAttached ? [device] : []);
    },
    requestPermission() {
      if (hasDeniedPermission) settings.setState({ hasUsbPermission: true });
      hasDeniedPermission = true;
      return Promise.resolve();
    },
    openDevice(deviceId) {
      const { isReaderAttached, hasUsbPermission, readerModelName } = settings.getState();
      if (!isReaderAttached || !hasUsbPermission || deviceId !== attachedDeviceId) {
        return Promise.reject(new Error(`USB device ${deviceId} is not accessible`));
      }
      openPipe = createSimulatedCcidReader(READER_MODELS[readerModelName], slot);
      return Promise.resolve(encodeRawDescriptors(READER_MODELS[readerModelName]));
    },
    closeDevice() {
      openPipe = null;
      return Promise.resolve();
    },
    writeBulk: async (bytes, timeoutMs) => (await getOpenPipe()).writeBulk(bytes, timeoutMs),
    readBulk: async (timeoutMs) => (await getOpenPipe()).readBulk(timeoutMs),
  };
}
