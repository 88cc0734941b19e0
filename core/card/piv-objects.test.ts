import { gzipSync, zlibSync } from 'fflate';
import { concatUint8Arrays } from 'uint8array-extras';

import { createScriptedExchange } from '@/dev/testing/scripted-exchange';

import { CardError } from './card-error';
import {
  extractCertificateDer,
  readCertificateDer,
  readPinPolicy,
  selectPivApplication,
} from './piv-objects';
import { encodeTlv } from './tlv';

const encodeContainer = (content: Uint8Array, certificateInfo: number) =>
  concatUint8Arrays([encodeTlv(0x70, content), encodeTlv(0x71, [certificateInfo])]);

it('reports a card without the PIV application', async () => {
  const { channel } = createScriptedExchange(['6a82']);

  await expect(selectPivApplication(channel)).rejects.toMatchObject({ code: 'cardUnsupported' });
});

it.each([
  ['an absent Discovery Object', '6a82', 'applicationPin', false, false],
  ['a malformed Discovery Object', '7e7f009000', 'applicationPin', false, false],
  ['an enabled and preferred global PIN', '7e055f2f0260209000', 'globalPin', false, false],
  ['a global PIN that is only enabled', '7e055f2f0260109000', 'applicationPin', false, false],
  ['a global PIN that is only preferred', '7e055f2f0240209000', 'applicationPin', false, false],
  ['VCI with a pairing code', '7e055f2f0248009000', 'applicationPin', true, true],
  ['VCI without a pairing code', '7e055f2f024c009000', 'applicationPin', true, false],
])(
  'reads the PIN policy of %s',
  async (_description, response, pinKind, supportsVci, requiresPairingCode) => {
    const { channel } = createScriptedExchange([response]);

    expect(await readPinPolicy(channel)).toEqual({ pinKind, supportsVci, requiresPairingCode });
  },
);

it.each(['6a82', '6a88', '9000', '53009000', '530570007101009000'])(
  'reads the response %s as an empty slot',
  async (response) => {
    expect(await readCertificateDer(createScriptedExchange([response]).channel, '9C')).toBeNull();
  },
);

it.each([0x01, 0x80])('decompresses a certificate whose info byte is %d', (certificateInfo) => {
  const der = Uint8Array.of(0x30, 0x01, 0x00);

  expect(extractCertificateDer(encodeContainer(gzipSync(der), certificateInfo))).toEqual(der);
});

it('decompresses a certificate in the zlib format', () => {
  const der = Uint8Array.of(0x30, 0x01, 0x00);

  expect(extractCertificateDer(encodeContainer(zlibSync(der), 0x01))).toEqual(der);
});

it('rejects a compressed certificate that is not gzip data', () => {
  expect(() => extractCertificateDer(encodeContainer(new Uint8Array(32), 0x01))).toThrow(CardError);
});
