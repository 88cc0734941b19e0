import { concatUint8Arrays } from 'uint8array-extras';

import { CardError } from '@/core/card/card-error';
import { splitIntoChunks } from '@/core/card/chunks';

import { decodeT1Block, encodeT1Block, T1_OPERATION, type T1Block } from './t1-block';

/** Sends one block and returns the card's. `waitingMultiplier` extends the reader's timeout when nonzero. */
export type BlockTransfer = (block: Uint8Array, waitingMultiplier: number) => Promise<Uint8Array>;

export interface T1Protocol {
  /** Tells the card the longest information field that the reader accepts. */
  negotiateIfsd: (ifsd: number) => Promise<void>;
  transmitApdu: (command: Uint8Array) => Promise<Uint8Array>;
}

/** ISO/IEC 7816-3 section 11.6.3.2. */
const MAX_RETRANSMISSION_COUNT = 2;
/** Bounds the card's supervisory requests for one block, and the blocks of one response. */
const MAX_BLOCK_COUNT = 300;

function createProtocolError(problem: string): CardError {
  return new CardError('readerFailure', `T=1 protocol error: ${problem}`);
}

/** The host's side of T=1, for readers that exchange TPDUs. */
export function createT1Protocol(transferBlock: BlockTransfer, maxInformationLength: number): T1Protocol {
  let chunkLength = maxInformationLength;
  let sendSequenceBit = 0;
  let receiveSequenceBit = 0;

  /** Returns the card's reply to `block`, after answering any supervisory requests. Null when it is corrupt. */
  async function sendBlock(block: T1Block): Promise<T1Block | null> {
    let reply = decodeT1Block(await transferBlock(encodeT1Block(block), 0));
    for (let requestCount = 0; reply?.kind === 'supervisory' && !reply.isResponse; requestCount++) {
      const [value = 0] = reply.data;
      const isSizeRequest = reply.operation === T1_OPERATION.informationFieldSize && value > 0;
      const isTimeRequest = reply.operation === T1_OPERATION.waitingTimeExtension;
      if (!isSizeRequest && !isTimeRequest) throw createProtocolError(`S-block request ${reply.operation}`);
      if (requestCount === MAX_BLOCK_COUNT) throw createProtocolError(`${requestCount} S-block requests`);
      if (isSizeRequest) chunkLength = Math.min(value, maxInformationLength);
      const response = encodeT1Block({ ...reply, isResponse: true });
      reply = decodeT1Block(await transferBlock(response, isTimeRequest ? value : 0));
    }
    return reply;
  }

  /** Like `sendBlock`, with retransmission. The sequence bits keep the card from executing a block twice. */
  async function exchangeBlock(block: T1Block): Promise<T1Block> {
    let outgoingBlock = block;
    for (let retryCount = 0; retryCount <= MAX_RETRANSMISSION_COUNT; retryCount++) {
      const reply = await sendBlock(outgoingBlock);
      if (reply && reply.kind !== 'receiveReady') return reply;
      if (reply && block.kind === 'information' && reply.sequenceBit !== block.sequenceBit) return reply;
      outgoingBlock = reply
        ? block
        : { kind: 'receiveReady', sequenceBit: receiveSequenceBit, hasError: true };
    }
    throw createProtocolError(`no valid block after ${MAX_RETRANSMISSION_COUNT} retransmissions`);
  }

  async function sendInformation(data: Uint8Array, hasMore: boolean): Promise<T1Block> {
    const reply = await exchangeBlock({ kind: 'information', sequenceBit: sendSequenceBit, hasMore, data });
    sendSequenceBit ^= 1;
    return reply;
  }

  async function receiveResponse(firstBlock: T1Block): Promise<Uint8Array> {
    const parts: Uint8Array[] = [];
    let block = firstBlock;
    while (parts.length < MAX_BLOCK_COUNT) {
      if (block.kind !== 'information' || block.sequenceBit !== receiveSequenceBit) {
        throw createProtocolError(`expected I-block ${receiveSequenceBit}`);
      }
      receiveSequenceBit ^= 1;
      parts.push(block.data);
      if (!block.hasMore) return concatUint8Arrays(parts);
      block = await exchangeBlock({ kind: 'receiveReady', sequenceBit: receiveSequenceBit, hasError: false });
    }
    throw createProtocolError(`the response exceeds ${MAX_BLOCK_COUNT} blocks`);
  }

  return {
    async negotiateIfsd(ifsd) {
      const operation = T1_OPERATION.informationFieldSize;
      const reply = await exchangeBlock({
        kind: 'supervisory',
        operation,
        isResponse: false,
        data: Uint8Array.of(ifsd),
      });
      if (reply.kind !== 'supervisory' || reply.operation !== operation) {
        throw createProtocolError('expected an IFS response');
      }
    },
    async transmitApdu(command) {
      const { leadingChunks, lastChunk } = splitIntoChunks(command, chunkLength);
      for (const chunk of leadingChunks) {
        const reply = await sendInformation(chunk, true);
        if (reply.kind !== 'receiveReady') throw createProtocolError('expected an R-block');
      }
      return receiveResponse(await sendInformation(lastChunk, false));
    },
  };
}
