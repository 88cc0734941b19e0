import {
  CCID_REQUEST,
  CCID_STATUS,
  type CcidMessage,
  decodeCcidMessage,
  encodeCcidMessage,
} from '@/core/card/ccid/ccid-channel';
import { CCID_FEATURE } from '@/core/card/ccid/ccid-descriptor';
import type { UsbBulkPipe } from '@/core/card/ccid/usb-host.type';
import { splitIntoChunks } from '@/core/card/chunks';

import { createTpduExchange } from './card-protocols';
import type { CardExchange, CardSlot, PoweredCard } from './card-slot.type';
import type { ReaderModel } from './reader-models';

const USB_PACKET_LENGTH = 64;
const SLOT_STATUS_REPLY_TYPE = 0x81;
const REPLY_TYPE_BY_REQUEST: Partial<Record<number, number>> = {
  [CCID_REQUEST.powerOn]: 0x80,
  [CCID_REQUEST.transferBlock]: 0x80,
  [CCID_REQUEST.setParameters]: 0x82,
};
const CARD_STATUS = { active: 0x00, unpowered: 0x01 };
const SLOT_ERROR = {
  unsupportedCommand: 0x00,
  badLength: 0x01,
  badParameter: 0x07,
  fixedParameter: 0x0a,
  cardMute: 0xfe,
};
const PARAMETERS_LENGTH_BY_PROTOCOL = { 0: 5, 1: 7 };

/** A reply's payload, or the name of the error that the request failed with. */
type RequestResult = Uint8Array | keyof typeof SLOT_ERROR;

/** A reader at the level of USB transfers. It splits replies into packets, and requests time extensions. */
export function createSimulatedCcidReader(model: ReaderModel, slot: CardSlot): UsbBulkPipe {
  const unreadPackets: Uint8Array[] = [];
  let poweredCard: PoweredCard | null = null;
  let exchangeBlock: CardExchange | null = null;

  function powerOffCard(): RequestResult {
    poweredCard = null;
    exchangeBlock = null;
    return new Uint8Array();
  }

  async function powerOnCard({ parameters: [voltage] }: CcidMessage): Promise<RequestResult> {
    powerOffCard();
    if (!slot.isCardPresent() || (voltage === 0 && model.requiresExplicitVoltage)) return 'cardMute';
    poweredCard = await slot.powerOnCard();
    return poweredCard.atr;
  }

  function setParameters({ parameters: [protocol], payload }: CcidMessage): RequestResult {
    if (!poweredCard) return 'cardMute';
    if (protocol !== poweredCard.protocol) return 'badParameter';
    if (payload.length !== PARAMETERS_LENGTH_BY_PROTOCOL[protocol]) return 'badLength';
    const exchangesTpdus = (model.features & CCID_FEATURE.tpduExchange) !== 0;
    exchangeBlock = exchangesTpdus ? createTpduExchange(poweredCard) : poweredCard.exchangeApdu;
    return model.hasFixedParameters ? 'fixedParameter' : payload;
  }

  async function executeRequest(request: CcidMessage): Promise<RequestResult> {
    switch (request.messageType) {
      case CCID_REQUEST.powerOn:
        return powerOnCard(request);
      case CCID_REQUEST.powerOff:
        return powerOffCard();
      case CCID_REQUEST.getSlotStatus:
        return new Uint8Array();
      case CCID_REQUEST.setParameters:
        return setParameters(request);
      case CCID_REQUEST.transferBlock:
        return (await exchangeBlock?.(request.payload)) ?? 'cardMute';
      default:
        return 'unsupportedCommand';
    }
  }

  function queueReply(
    request: CcidMessage,
    commandStatus: number,
    errorByte: number,
    payload: Uint8Array = new Uint8Array(),
  ): void {
    const presentStatus = poweredCard ? CARD_STATUS.active : CARD_STATUS.unpowered;
    const cardStatus = slot.isCardPresent() ? presentStatus : CCID_STATUS.cardAbsent;
    const reply = encodeCcidMessage({
      messageType: REPLY_TYPE_BY_REQUEST[request.messageType] ?? SLOT_STATUS_REPLY_TYPE,
      sequenceNumber: request.sequenceNumber,
      parameters: [commandStatus | cardStatus, errorByte],
      payload,
    });
    const { leadingChunks, lastChunk } = splitIntoChunks(reply, USB_PACKET_LENGTH);
    unreadPackets.push(...leadingChunks, lastChunk);
  }

  return {
    async writeBulk(bytes) {
      const request = decodeCcidMessage(bytes);
      if (!request) throw new Error(`A transfer of ${bytes.length} bytes is not a whole CCID message`);
      const result = bytes.length > model.maxMessageLength ? 'badLength' : await executeRequest(request);
      if (request.messageType === CCID_REQUEST.transferBlock)
        queueReply(request, CCID_STATUS.timeExtension, 1);
      if (typeof result === 'string') queueReply(request, CCID_STATUS.failed, SLOT_ERROR[result]);
      else queueReply(request, 0x00, 0x00, result);
    },
    readBulk() {
      const packet = unreadPackets.shift();
      return packet ? Promise.resolve(packet) : Promise.reject(new Error('readBulk timed out'));
    },
  };
}
