/** A T=1 block (ISO/IEC 7816-3 section 11.3). `sequenceBit` is 0 or 1. */
export type T1Block =
  | { kind: 'information'; sequenceBit: number; hasMore: boolean; data: Uint8Array }
  /** Names the information block that its sender expects next. */
  | { kind: 'receiveReady'; sequenceBit: number; hasError: boolean }
  | { kind: 'supervisory'; operation: number; isResponse: boolean; data: Uint8Array };

export const T1_OPERATION = { informationFieldSize: 0x01, waitingTimeExtension: 0x03 } as const;

/** The node address, protocol control byte (PCB), length and checksum. */
export const T1_FRAMING_LENGTH = 4;

const PCB = {
  kindMask: 0xc0,
  receiveReady: 0x80,
  supervisory: 0xc0,
  informationSequenceShift: 6,
  receiveReadySequenceShift: 4,
  hasMore: 0x20,
  isResponse: 0x20,
  checksumError: 0x01,
  errorMask: 0x0f,
  operationMask: 0x1f,
} as const;

function computeLrc(bytes: Uint8Array): number {
  return bytes.reduce((checksum, byte) => checksum ^ byte, 0);
}

function encodePcb(block: T1Block): number {
  switch (block.kind) {
    case 'information':
      return (block.sequenceBit << PCB.informationSequenceShift) | (block.hasMore ? PCB.hasMore : 0);
    case 'receiveReady': {
      const errorBits = block.hasError ? PCB.checksumError : 0;
      return PCB.receiveReady | (block.sequenceBit << PCB.receiveReadySequenceShift) | errorBits;
    }
    case 'supervisory':
      return PCB.supervisory | (block.isResponse ? PCB.isResponse : 0) | block.operation;
  }
}

export function encodeT1Block(block: T1Block): Uint8Array {
  const data = block.kind === 'receiveReady' ? [] : block.data;
  const bytes = Uint8Array.from([0x00, encodePcb(block), data.length, ...data, 0x00]);
  bytes[bytes.length - 1] = computeLrc(bytes);
  return bytes;
}

/** Returns null when the length or the checksum is wrong. */
export function decodeT1Block(bytes: Uint8Array): T1Block | null {
  const [, pcb = 0, dataLength = 0] = bytes;
  if (bytes.length !== dataLength + T1_FRAMING_LENGTH || computeLrc(bytes) !== 0) return null;
  const data = bytes.subarray(3, -1);
  switch (pcb & PCB.kindMask) {
    case PCB.supervisory:
      return {
        kind: 'supervisory',
        operation: pcb & PCB.operationMask,
        isResponse: (pcb & PCB.isResponse) !== 0,
        data,
      };
    case PCB.receiveReady: {
      const sequenceBit = (pcb >> PCB.receiveReadySequenceShift) & 1;
      return { kind: 'receiveReady', sequenceBit, hasError: (pcb & PCB.errorMask) !== 0 };
    }
    default: {
      const sequenceBit = pcb >> PCB.informationSequenceShift;
      return { kind: 'information', sequenceBit, hasMore: (pcb & PCB.hasMore) !== 0, data };
    }
  }
}
