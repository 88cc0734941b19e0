import { concatUint8Arrays, hexToUint8Array } from 'uint8array-extras';

export interface ReaderModel {
  /** dwFeatures. */
  features: number;
  maxMessageLength: number;
  requiresExplicitVoltage: boolean;
  /** The reader keeps the parameters of the ATR, and reports SetParameters as failed. */
  hasFixedParameters?: boolean;
}

/** The SCR3310, which exchanges TPDUs, and the CardMan, which exchanges APDUs, have their real descriptors. */
export const READER_MODELS = {
  scr3310: { features: 0x0001_00ba, maxMessageLength: 271, requiresExplicitVoltage: false },
  scr3310v2: { features: 0x0001_00ba, maxMessageLength: 263, requiresExplicitVoltage: true },
  cardMan3121: { features: 0x0002_07b2, maxMessageLength: 271, requiresExplicitVoltage: true },
  fixedParameters: {
    features: 0x0002_07b2,
    maxMessageLength: 271,
    requiresExplicitVoltage: false,
    hasFixedParameters: true,
  },
  characterLevel: { features: 0x0000_00ba, maxMessageLength: 271, requiresExplicitVoltage: false },
} satisfies Record<string, ReaderModel>;

export type ReaderModelName = keyof typeof READER_MODELS;

const DEVICE_DESCRIPTOR = hexToUint8Array('1201000200000010e6041651180501020501');
const CONFIGURATION_DESCRIPTOR = hexToUint8Array('09025600010103a032');
const INTERFACE_DESCRIPTOR = hexToUint8Array('09040000020b000004');
const ENDPOINT_DESCRIPTORS = hexToUint8Array('0705010240000007058202400000');

/** USB CCID 1.1 table 5.1-1. */
function encodeClassDescriptor({ features, maxMessageLength }: ReaderModel): Uint8Array {
  const descriptor = new Uint8Array(54);
  // bLength, bDescriptorType, bcdCCID, bMaxSlotIndex, bVoltageSupport
  descriptor.set([54, 0x21, 0x10, 0x01, 0x00, 0x07]);
  const doubleWordFields = [
    { name: 'dwProtocols', offset: 6, value: 0b11 },
    { name: 'dwDefaultClock', offset: 10, value: 4000 },
    { name: 'dwMaxDataRate', offset: 23, value: 344_086 },
    { name: 'dwMaxIFSD', offset: 28, value: 252 },
    { name: 'dwFeatures', offset: 40, value: features },
    { name: 'dwMaxCCIDMessageLength', offset: 44, value: maxMessageLength },
  ];
  for (const { offset, value } of doubleWordFields)
    new DataView(descriptor.buffer).setUint32(offset, value, true);
  return descriptor;
}

export function encodeRawDescriptors(model: ReaderModel): Uint8Array {
  const standardDescriptors = [DEVICE_DESCRIPTOR, CONFIGURATION_DESCRIPTOR, INTERFACE_DESCRIPTOR];
  return concatUint8Arrays([...standardDescriptors, encodeClassDescriptor(model), ENDPOINT_DESCRIPTORS]);
}
