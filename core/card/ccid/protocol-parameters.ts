import { type Atr, DEFAULT_RATE_INDICES } from './atr';
import { type CcidDescriptor, hasFeature } from './ccid-descriptor';

/** Fi and Di by index (ISO/IEC 7816-3 tables 7 and 8). Zero marks a reserved index. */
const CLOCK_RATE_CONVERSIONS = [372, 372, 558, 744, 1116, 1488, 1860, 0, 0, 512, 768, 1024, 1536, 2048];
const BAUD_RATE_ADJUSTMENTS = [0, 1, 2, 4, 8, 16, 32, 64, 12, 20];

const INVERSE_CONVENTION_BIT = 0x02;
const T1_WITH_LRC = 0x10;
const CLOCK_STOP_NOT_ALLOWED = 0x00;
const NODE_ADDRESS = 0x00;

/** Uses the card's own speed when the reader can both negotiate and sustain it. */
function selectRateIndices({ rateIndices, isSpecificMode }: Atr, descriptor: CcidDescriptor): number {
  if (isSpecificMode) return rateIndices;
  const conversion = CLOCK_RATE_CONVERSIONS[rateIndices >> 4];
  const adjustment = BAUD_RATE_ADJUSTMENTS[rateIndices & 0x0f];
  if (!conversion || !adjustment || !hasFeature(descriptor, 'automaticPps')) return DEFAULT_RATE_INDICES;
  const bitsPerSecond = (descriptor.clockFrequencyKhz * 1000 * adjustment) / conversion;
  return bitsPerSecond <= descriptor.maxBitsPerSecond ? rateIndices : DEFAULT_RATE_INDICES;
}

/** Returns the payload of SetParameters (USB CCID 1.1 section 6.1.7). */
export function encodeProtocolParameters(atr: Atr, descriptor: CcidDescriptor): Uint8Array {
  const rateIndices = selectRateIndices(atr, descriptor);
  const convention = atr.usesInverseConvention ? INVERSE_CONVENTION_BIT : 0;
  const timing = [atr.extraGuardTime, atr.waitingIntegers, CLOCK_STOP_NOT_ALLOWED];
  return atr.protocol === 0
    ? Uint8Array.of(rateIndices, convention, ...timing)
    : Uint8Array.of(rateIndices, T1_WITH_LRC | convention, ...timing, atr.maxInformationLength, NODE_ADDRESS);
}
