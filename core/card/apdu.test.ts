import { createScriptedExchange } from '@/dev/testing/scripted-exchange';

const HEADER = { classByte: 0x00, instruction: 0x87, p1: 0x07, p2: 0x9c, expectedLength: 0 };
const LONG_COMMAND = { ...HEADER, data: new Uint8Array(266).fill(0xaa) };

it('chains data above 255 bytes, with Le only in the last command', async () => {
  const { channel, requests } = createScriptedExchange(['9000']);

  await channel.sendCommand(LONG_COMMAND);

  expect(requests).toEqual([`1087079cff${'aa'.repeat(255)}`, `0087079c0b${'aa'.repeat(11)}00`]);
});

it('aborts a chain whose first command is refused', async () => {
  const { channel, requests } = createScriptedExchange(['6982']);

  expect(await channel.sendCommand(LONG_COMMAND)).toMatchObject({ statusWord: 0x6982 });
  expect(requests).toHaveLength(1);
});

it('concatenates the parts that GET RESPONSE returns', async () => {
  const { channel, requests } = createScriptedExchange(['016100', '026101', '039000']);

  expect(await channel.sendCommand(HEADER)).toEqual({ data: Uint8Array.of(1, 2, 3), statusWord: 0x9000 });
  expect(requests.slice(1)).toEqual(['00c0000000', '00c0000001']);
});

it('resends a command with the Le that 6Cxx names', async () => {
  const { channel, requests } = createScriptedExchange(['6c02', '01029000']);

  await channel.sendCommand(HEADER);

  expect(requests).toEqual(['0087079c00', '0087079c02']);
});

it('never resends VERIFY', async () => {
  const { channel, requests } = createScriptedExchange(['6c02']);

  await channel.sendCommand({ ...HEADER, instruction: 0x20, data: new Uint8Array(8) });

  expect(requests).toHaveLength(1);
});

it.each([
  ['a response without a status word', '90'],
  ['an endless response', '6100'],
])('rejects %s', async (_description, response) => {
  const { channel } = createScriptedExchange([response]);

  await expect(channel.sendCommand(HEADER)).rejects.toMatchObject({ code: 'cardResponseMalformed' });
});
