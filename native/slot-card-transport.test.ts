import { hexToUint8Array } from 'uint8array-extras';

import { createScriptedExchange } from '@/dev/testing/scripted-exchange';
import type { SmartCardSlotModule } from '@/modules/card-reader';

import { createSlotCardTransport } from './slot-card-transport';

const CONNECT_OPTIONS = { promptMessage: '' };
const COMMAND = hexToUint8Array('00cb3fff035c017e00');

function createTransport(overrides: Partial<SmartCardSlotModule>) {
  return createSlotCardTransport({
    getStatus: () => Promise.resolve('ready'),
    connectCard: () => Promise.resolve(1),
    transmitApdu: () => Promise.reject(new Error('The card is no longer valid')),
    disconnectCard: () => Promise.resolve(),
    ...overrides,
  });
}

it.each([
  [0, '00cb3fff035c017e'],
  [1, '00cb3fff035c017e00'],
])('encodes a command for T=%d', async (protocol, expectedRequest) => {
  const { exchange, requests } = createScriptedExchange(['9000']);
  const transport = createTransport({ connectCard: () => Promise.resolve(protocol), transmitApdu: exchange });

  await (await transport.connect(CONNECT_OPTIONS)).transmitApdu(COMMAND);

  expect(requests).toEqual([expectedRequest]);
});

it('reports a failed transmission as a removed card', async () => {
  const connection = await createTransport({}).connect(CONNECT_OPTIONS);

  await expect(connection.transmitApdu(COMMAND)).rejects.toMatchObject({ code: 'cardRemoved' });
});

it('releases its lock after a failed connection', async () => {
  const transport = createTransport({ connectCard: () => Promise.reject(new Error('No valid card')) });

  await expect(transport.connect(CONNECT_OPTIONS)).rejects.toMatchObject({ code: 'cardUnresponsive' });
  await expect(transport.connect(CONNECT_OPTIONS)).rejects.toMatchObject({ code: 'cardUnresponsive' });
});
