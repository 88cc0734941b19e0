import { CardError, isCardError } from '@/core/card/card-error';
import type { CardConnection } from '@/core/card/card-transport.type';

import { type Atr, parseAtr } from './atr';
import { CCID_HEADER_LENGTH, CCID_REQUEST, createCcidChannel, getReplyPayload } from './ccid-channel';
import { type CcidDescriptor, hasFeature } from './ccid-descriptor';
import { encodeProtocolParameters } from './protocol-parameters';
import { encodeT0Command } from './t0-protocol';
import { T1_FRAMING_LENGTH } from './t1-block';
import { createT1Protocol } from './t1-protocol';
import type { UsbBulkPipe } from './usb-host.type';

export interface CcidReader {
  isCardPresent(): Promise<boolean>;
  /** Powers the card on. Disconnecting powers it off, which clears its PIN state. */
  connectCard(): Promise<CardConnection>;
}

type ApduTransmitter = (command: Uint8Array) => Promise<Uint8Array>;

const AUTOMATIC_VOLTAGE = 0;
/** bPowerSelect for 5 V, 3 V and 1.8 V, in the bit order of `voltageSupport`. */
const EXPLICIT_VOLTAGES = [1, 2, 3];
const MAX_IFSD = 254;
const MAX_SHORT_APDU_LENGTH = 261;
const REDUCED_COMMAND_DATA_LENGTH = 240;
/** bError 0 means an unsupported request, and 1 to 127 the offset of a refused byte (USB CCID 1.1 table 6.2-2). */
const MAX_REFUSAL_ERROR_CODE = 127;

function listVoltages(descriptor: CcidDescriptor): number[] {
  const voltages = EXPLICIT_VOLTAGES.filter(
    (_voltage, bitIndex) => descriptor.voltageSupport & (1 << bitIndex),
  );
  // Some readers advertise automatic selection and still need an explicit voltage.
  return hasFeature(descriptor, 'automaticVoltage') ? [AUTOMATIC_VOLTAGE, ...voltages] : voltages;
}

export function createCcidReader(pipe: UsbBulkPipe, descriptor: CcidDescriptor): CcidReader {
  const channel = createCcidChannel(pipe);
  const maxPayloadLength = descriptor.maxMessageLength - CCID_HEADER_LENGTH;

  async function transferBlock(block: Uint8Array, waitingMultiplier = 0): Promise<Uint8Array> {
    return getReplyPayload(await channel.sendRequest(CCID_REQUEST.transferBlock, [waitingMultiplier], block));
  }

  async function powerOnCard(): Promise<Atr> {
    for (const voltage of listVoltages(descriptor)) {
      const reply = await channel.sendRequest(CCID_REQUEST.powerOn, [voltage]);
      if (!reply.isCardPresent) throw new CardError('cardMissing', 'The slot is empty at power on');
      if (reply.errorCode === null) return parseAtr(reply.payload);
    }
    throw new CardError('cardUnresponsive', 'The card sent no ATR at any supported voltage');
  }

  async function powerOffCard(): Promise<void> {
    try {
      await channel.sendRequest(CCID_REQUEST.powerOff);
    } catch (error) {
      // Unplugging the reader also cuts the power, and must not discard a finished signature.
      if (!isCardError(error, 'cardRemoved')) throw error;
    }
  }

  async function startT1Protocol(atr: Atr): Promise<ApduTransmitter> {
    const maxInformationLength = maxPayloadLength - T1_FRAMING_LENGTH;
    const protocol = createT1Protocol(
      transferBlock,
      Math.min(atr.maxInformationLength, maxInformationLength),
    );
    if (!hasFeature(descriptor, 'automaticIfsd')) {
      await protocol.negotiateIfsd(Math.min(MAX_IFSD, descriptor.maxIfsd, maxInformationLength));
    }
    return protocol.transmitApdu;
  }

  async function setParameters(atr: Atr): Promise<void> {
    const parameters = encodeProtocolParameters(atr, descriptor);
    const reply = await channel.sendRequest(CCID_REQUEST.setParameters, [atr.protocol], parameters);
    // A reader that cannot change a parameter refuses the request, and keeps the values from the ATR.
    const isRefused = reply.errorCode !== null && reply.errorCode <= MAX_REFUSAL_ERROR_CODE;
    if (!isRefused) getReplyPayload(reply);
  }

  async function startProtocol(atr: Atr): Promise<ApduTransmitter> {
    if (!hasFeature(descriptor, 'automaticParameters')) await setParameters(atr);
    if (!hasFeature(descriptor, 'tpduExchange')) return transferBlock;
    return atr.protocol === 0 ? (command) => transferBlock(encodeT0Command(command)) : startT1Protocol(atr);
  }

  return {
    isCardPresent: async () => (await channel.sendRequest(CCID_REQUEST.getSlotStatus)).isCardPresent,
    connectCard: async () => ({
      maxCommandDataLength:
        maxPayloadLength < MAX_SHORT_APDU_LENGTH ? REDUCED_COMMAND_DATA_LENGTH : undefined,
      transmitApdu: await startProtocol(await powerOnCard()),
      disconnect: powerOffCard,
    }),
  };
}
