import { connect } from 'node:net';

import { z } from 'zod';

import { CARD_PROFILE_NAMES, CARD_PROFILES } from '@/dev/fakes/card/card-profiles';
import { createSimulatedCard } from '@/dev/fakes/card/simulated-card';
import { nodeCrypto } from '@/dev/fakes/node-crypto';

const VPCD_PORT = 35963;
const LENGTH_PREFIX_LENGTH = 2;
/** The other one-byte messages are power off, power on and reset. */
const GET_ATR_MESSAGE = 0x04;

async function* readFrames(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let unreadBytes = Buffer.alloc(0);
  for await (const chunk of chunks) {
    unreadBytes = Buffer.concat([unreadBytes, chunk]);
    while (unreadBytes.length >= LENGTH_PREFIX_LENGTH) {
      const frameEnd = LENGTH_PREFIX_LENGTH + unreadBytes.readUInt16BE();
      if (unreadBytes.length < frameEnd) break;
      yield unreadBytes.subarray(LENGTH_PREFIX_LENGTH, frameEnd);
      unreadBytes = unreadBytes.subarray(frameEnd);
    }
  }
}

/** Inserts the simulated card into vpcd, the virtual reader of pcscd. */
async function serveCard(profileName: string | undefined): Promise<void> {
  const card = createSimulatedCard(nodeCrypto, CARD_PROFILES[z.enum(CARD_PROFILE_NAMES).parse(profileName)]);
  let processApdu = await card.powerOn('wired');
  const socket = connect({ host: '127.0.0.1', port: VPCD_PORT, noDelay: true });
  const writeFrame = (payload: Uint8Array) =>
    socket.write(Uint8Array.of(payload.length >> 8, payload.length & 0xff, ...payload));

  for await (const frame of readFrames(socket)) {
    if (frame.length > 1) writeFrame(processApdu(frame));
    else if (frame[0] === GET_ATR_MESSAGE) writeFrame(card.atr);
    else processApdu = await card.powerOn('wired');
  }
}

void serveCard(process.argv[2]);
