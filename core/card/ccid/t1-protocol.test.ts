import { uint8ArrayToHex } from 'uint8array-extras';

import { createScriptedExchange } from '@/dev/testing/scripted-exchange';

import { createT1Protocol } from './t1-protocol';

const COMMAND = Uint8Array.of(1, 2, 3);
const COMMAND_BLOCK = '00000301020303';
const SUCCESS_BLOCK = '000002900092';
const CORRUPT_BLOCK = '0000029000ff';
const WTX_REQUEST_BLOCK = '00c30105c7';

async function transmitCommand(cardBlocks: string[], maxInformationLength = 254) {
  const { exchange, requests } = createScriptedExchange(cardBlocks);
  const response = await createT1Protocol(exchange, maxInformationLength).transmitApdu(COMMAND);
  return { hostBlocks: requests, response: uint8ArrayToHex(response) };
}

it('chains a command that exceeds IFSC', async () => {
  const { hostBlocks } = await transmitCommand(['00900090', SUCCESS_BLOCK], 2);

  expect(hostBlocks).toEqual(['002002010221', '0040010342']);
});

it.each([
  ['acknowledges a chained response', ['00200190b1', '0040010041'], '00900090'],
  ['grants a waiting time extension', [WTX_REQUEST_BLOCK, SUCCESS_BLOCK], '00e30105e7'],
  ['confirms a new IFSC', ['00c10120e0', SUCCESS_BLOCK], '00e10120c0'],
  [
    'requests a corrupt block again without repeating the command',
    [CORRUPT_BLOCK, SUCCESS_BLOCK],
    '00810081',
  ],
  ['repeats a block that the card did not receive', ['00810081', SUCCESS_BLOCK], COMMAND_BLOCK],
])('%s', async (_description, cardBlocks, expectedSecondBlock) => {
  expect(await transmitCommand(cardBlocks)).toEqual({
    hostBlocks: [COMMAND_BLOCK, expectedSecondBlock],
    response: '9000',
  });
});

it.each([
  ['only corrupt blocks', CORRUPT_BLOCK],
  ['endless waiting time extensions', WTX_REQUEST_BLOCK],
  ['a block out of sequence', '0040029000d2'],
  ['an abort request', '00c200c2'],
])('fails when the card sends %s', async (_description, cardBlock) => {
  await expect(transmitCommand([cardBlock])).rejects.toMatchObject({ code: 'readerFailure' });
});
