import { concatUint8Arrays } from 'uint8array-extras';

import type { CardExchange, PoweredCard } from './card-slot.type';

/** Protocol control bytes. They are spelled out here so that the host's T=1 codec is not its own reference. */
const PCB = {
  sequence: 0x40,
  hasMore: 0x20,
  receiveReady: 0x80,
  ifsRequest: 0xc1,
  ifsResponse: 0xe1,
  wtxRequest: 0xc3,
  wtxResponse: 0xe3,
};
const R_BLOCK_SEQUENCE_BIT = 0x10;
const R_BLOCK_ERROR = { none: 0x00, checksum: 0x01, other: 0x02 };
const DEFAULT_IFSD = 32;
const CARD_IFSC = 254;
const T0_HEADER_LENGTH = 5;

const xorBytes = (bytes: number[]) => bytes.reduce((left, right) => left ^ right, 0);

function frameBlock(pcb: number, data: Uint8Array = new Uint8Array()): Uint8Array {
  const bytes = [0x00, pcb, data.length, ...data];
  return Uint8Array.of(...bytes, xorBytes(bytes));
}

/** The card's side of T=1. It requests a waiting time extension before each response. */
function createT1Exchange(exchangeApdu: CardExchange): CardExchange {
  let ifsd = DEFAULT_IFSD;
  let expectsOddBlock = false;
  let sendsOddBlock = false;
  let commandParts: Uint8Array[] = [];
  let unsentResponse: Uint8Array = new Uint8Array();
  let lastBlock: Uint8Array | null = null;

  const createReceiveReady = (errorBits: number) =>
    frameBlock(PCB.receiveReady | (expectsOddBlock ? R_BLOCK_SEQUENCE_BIT : 0) | errorBits);

  function createResponseBlock(): Uint8Array {
    const data = unsentResponse.subarray(0, ifsd);
    unsentResponse = unsentResponse.subarray(ifsd);
    const pcb = (sendsOddBlock ? PCB.sequence : 0) | (unsentResponse.length > 0 ? PCB.hasMore : 0);
    sendsOddBlock = !sendsOddBlock;
    return frameBlock(pcb, data);
  }

  async function answerInformationBlock(pcb: number, data: Uint8Array): Promise<Uint8Array | null> {
    const isInSequence = Boolean(pcb & PCB.sequence) === expectsOddBlock;
    if (!isInSequence || data.length > CARD_IFSC) return createReceiveReady(R_BLOCK_ERROR.other);
    expectsOddBlock = !expectsOddBlock;
    commandParts.push(data);
    if (pcb & PCB.hasMore) return createReceiveReady(R_BLOCK_ERROR.none);

    const response = await exchangeApdu(concatUint8Arrays(commandParts));
    commandParts = [];
    if (!response) return null;
    unsentResponse = response;
    return frameBlock(PCB.wtxRequest, Uint8Array.of(2));
  }

  function answerControlBlock(pcb: number, data: Uint8Array): Uint8Array | null {
    if (pcb === PCB.wtxResponse) return createResponseBlock();
    if (pcb === PCB.ifsRequest) {
      ifsd = data[0] ?? DEFAULT_IFSD;
      return frameBlock(PCB.ifsResponse, data);
    }
    const acknowledgement = PCB.receiveReady | (sendsOddBlock ? R_BLOCK_SEQUENCE_BIT : 0);
    return pcb === acknowledgement && unsentResponse.length > 0 ? createResponseBlock() : lastBlock;
  }

  return async (block) => {
    const [, pcb = 0, dataLength] = block;
    const data = block.subarray(3, -1);
    if (data.length !== dataLength || xorBytes([...block]) !== 0)
      return createReceiveReady(R_BLOCK_ERROR.checksum);
    lastBlock =
      pcb < PCB.receiveReady ? await answerInformationBlock(pcb, data) : answerControlBlock(pcb, data);
    return lastBlock;
  };
}

/** A T=0 command is its header alone, or its header and exactly P3 data bytes. */
function createT0Exchange(exchangeApdu: CardExchange): CardExchange {
  return (tpdu) => {
    const dataLength = tpdu.length - T0_HEADER_LENGTH;
    const isWellFormed = dataLength === 0 || dataLength === tpdu[T0_HEADER_LENGTH - 1];
    return isWellFormed ? exchangeApdu(tpdu) : Promise.resolve(null);
  };
}

/** Returns the card's side of its transmission protocol. */
export function createTpduExchange({ protocol, exchangeApdu }: Omit<PoweredCard, 'atr'>): CardExchange {
  return protocol === 0 ? createT0Exchange(exchangeApdu) : createT1Exchange(exchangeApdu);
}
