import { CardError } from '@/core/card/card-error';

/** The smart card device class descriptor (USB CCID 1.1 section 5.1). */
export interface CcidDescriptor {
  /** Bit 0 is 5 V, bit 1 is 3 V and bit 2 is 1.8 V. */
  voltageSupport: number;
  clockFrequencyKhz: number;
  maxBitsPerSecond: number;
  maxIfsd: number;
  features: number;
  maxMessageLength: number;
}

export const CCID_FEATURE = {
  automaticVoltage: 0x08,
  automaticParameters: 0x40,
  automaticPps: 0x80,
  automaticIfsd: 0x400,
  tpduExchange: 0x1_0000,
  shortApduExchange: 0x2_0000,
  extendedApduExchange: 0x4_0000,
} as const;

const CCID_DESCRIPTOR_TYPE = 0x21;
const CCID_DESCRIPTOR_LENGTH = 54;

/** The shortest maximum that real readers advertise. */
const MIN_MESSAGE_LENGTH = 261;
const EXCHANGE_LEVELS = ['tpduExchange', 'shortApduExchange', 'extendedApduExchange'] as const;

export function hasFeature(descriptor: CcidDescriptor, featureName: keyof typeof CCID_FEATURE): boolean {
  return (descriptor.features & CCID_FEATURE[featureName]) !== 0;
}

/** The HID descriptor of a composite device has the same type, so the length must match too. */
function findClassDescriptor(rawDescriptors: Uint8Array): DataView {
  let offset = 0;
  while (offset + CCID_DESCRIPTOR_LENGTH <= rawDescriptors.length) {
    const view = new DataView(
      rawDescriptors.buffer,
      rawDescriptors.byteOffset + offset,
      CCID_DESCRIPTOR_LENGTH,
    );
    const length = view.getUint8(0);
    if (length === CCID_DESCRIPTOR_LENGTH && view.getUint8(1) === CCID_DESCRIPTOR_TYPE) return view;
    if (length === 0) break;
    offset += length;
  }
  throw new CardError('readerUnsupported', 'rawDescriptors has no CCID class descriptor');
}

export function parseCcidDescriptor(rawDescriptors: Uint8Array): CcidDescriptor {
  const view = findClassDescriptor(rawDescriptors);
  const descriptor = {
    voltageSupport: view.getUint8(5),
    clockFrequencyKhz: view.getUint32(10, true),
    maxBitsPerSecond: view.getUint32(23, true),
    maxIfsd: view.getUint32(28, true),
    features: view.getUint32(40, true),
    maxMessageLength: view.getUint32(44, true),
  };
  if (!EXCHANGE_LEVELS.some((level) => hasFeature(descriptor, level))) {
    throw new CardError('readerUnsupported', 'The reader exchanges only single characters');
  }
  if (descriptor.maxMessageLength < MIN_MESSAGE_LENGTH) {
    const message = `maxMessageLength ${descriptor.maxMessageLength} is below ${MIN_MESSAGE_LENGTH}`;
    throw new CardError('readerUnsupported', message);
  }
  return descriptor;
}
