import { CardError } from '@/core/card/card-error';

/** The transmission parameters in an answer to reset (ISO/IEC 7816-3 section 8), with their defaults applied. */
export interface Atr {
  protocol: 0 | 1;
  /** TA1: the clock rate conversion and baud rate adjustment indices. */
  rateIndices: number;
  /** TA2 is present: the card already runs at `rateIndices` and does not negotiate. */
  isSpecificMode: boolean;
  usesInverseConvention: boolean;
  /** TC1. */
  extraGuardTime: number;
  /** TC2 for T=0; for T=1, its first TB. */
  waitingIntegers: number;
  /** IFSC: the longest T=1 information field that the card accepts. */
  maxInformationLength: number;
}

export const DEFAULT_RATE_INDICES = 0x11;

const CONVENTION = { direct: 0x3b, inverse: 0x3f } as const;
const PRESENCE_BIT = { ta: 0x10, tb: 0x20, tc: 0x40, td: 0x80 } as const;
const DEFAULT_T0_WAITING_INTEGER = 0x0a;
const DEFAULT_T1_WAITING_INTEGERS = 0x4d;
const DEFAULT_IFSC = 32;
const T1_CRC_BIT = 0x01;

interface InterfaceByteGroup {
  /** The protocol named by the TD byte that announced this group. */
  protocol: number;
  ta?: number;
  tb?: number;
  tc?: number;
}

function parseInterfaceBytes(atr: Uint8Array): InterfaceByteGroup[] {
  let offset = 1;
  function readByte(): number {
    const byte = atr[offset++];
    if (byte === undefined)
      throw new CardError('cardResponseMalformed', `The ATR ends after ${atr.length} bytes`);
    return byte;
  }
  const readIfPresent = (indicator: number, bit: number) => (indicator & bit ? readByte() : undefined);

  const groups: InterfaceByteGroup[] = [];
  let indicator: number | undefined = readByte();
  while (indicator !== undefined) {
    groups.push({
      protocol: indicator & 0x0f,
      ta: readIfPresent(indicator, PRESENCE_BIT.ta),
      tb: readIfPresent(indicator, PRESENCE_BIT.tb),
      tc: readIfPresent(indicator, PRESENCE_BIT.tc),
    });
    indicator = readIfPresent(indicator, PRESENCE_BIT.td);
  }
  return groups;
}

function getT1Parameters(
  groups: InterfaceByteGroup[],
): Pick<Atr, 'waitingIntegers' | 'maxInformationLength'> {
  const group = groups.find(({ protocol }) => protocol === 1);
  const maxInformationLength = group?.ta ?? DEFAULT_IFSC;
  if (maxInformationLength === 0x00 || maxInformationLength === 0xff) {
    throw new CardError('cardResponseMalformed', `IFSC ${maxInformationLength} is outside 1..254`);
  }
  if ((group?.tc ?? 0) & T1_CRC_BIT) throw new CardError('cardUnsupported', 'The card requires T=1 with CRC');
  return { waitingIntegers: group?.tb ?? DEFAULT_T1_WAITING_INTEGERS, maxInformationLength };
}

export function parseAtr(atr: Uint8Array): Atr {
  if (atr[0] !== CONVENTION.direct && atr[0] !== CONVENTION.inverse) {
    throw new CardError('cardUnsupported', 'The ATR does not start with 3B or 3F');
  }
  const [firstGroup, secondGroup, ...protocolGroups] = parseInterfaceBytes(atr);
  const globalParameters = {
    rateIndices: firstGroup?.ta ?? DEFAULT_RATE_INDICES,
    isSpecificMode: secondGroup?.ta !== undefined,
    usesInverseConvention: atr[0] === CONVENTION.inverse,
    extraGuardTime: firstGroup?.tc ?? 0,
  };

  const protocol = (secondGroup?.ta ?? secondGroup?.protocol ?? 0) & 0x0f;
  if (protocol === 1) return { ...globalParameters, protocol, ...getT1Parameters(protocolGroups) };
  if (protocol !== 0) throw new CardError('cardUnsupported', `The card uses protocol T=${protocol}`);
  const waitingIntegers = secondGroup?.tc ?? DEFAULT_T0_WAITING_INTEGER;
  return { ...globalParameters, protocol, waitingIntegers, maxInformationLength: DEFAULT_IFSC };
}
