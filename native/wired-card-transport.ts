import { Platform } from 'react-native';

import type { CardTransport } from '@/core/card/card-transport.type';
import { createUsbCardTransport } from '@/core/card/ccid/usb-card-transport';
import { getSmartCardSlotModule, getUsbHostModule } from '@/modules/card-reader';

import { createSlotCardTransport } from './slot-card-transport';

export function createWiredCardTransport(): CardTransport {
  return Platform.OS === 'android'
    ? createUsbCardTransport(getUsbHostModule())
    : createSlotCardTransport(getSmartCardSlotModule());
}
