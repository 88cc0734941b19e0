import { hexToUint8Array, uint8ArrayToHex } from 'uint8array-extras';

import { encodeRawDescriptors, READER_MODELS } from '@/dev/fakes/card/reader-models';

import { parseAtr } from './atr';
import { CCID_FEATURE, parseCcidDescriptor } from './ccid-descriptor';
import { encodeProtocolParameters } from './protocol-parameters';

const READER = parseCcidDescriptor(encodeRawDescriptors(READER_MODELS.scr3310));
const READER_WITHOUT_PPS = { ...READER, features: CCID_FEATURE.tpduExchange };
const CAC_ATR = '3b7d96000080318065b07549170f83009000';
const PIV_ATR = '3bd6970081b1fe451f878031c152411a2b';

it.each([
  ['a T=0 CAC at its own speed', CAC_ATR, READER, '9600000a00'],
  ['a CAC whose TD1 names T=0', '3bdb9600801f030031c064b0f3100007900080', READER, '9600000a00'],
  ['a reader without automatic PPS', CAC_ATR, READER_WITHOUT_PPS, '1100000a00'],
  ['a T=1 card that is faster than the reader', PIV_ATR, READER, '1110004500fe00'],
  ['a T=1 card without parameters', '3b800181', READER, '1110004d002000'],
  ['a card in specific mode', '3b90961000', READER_WITHOUT_PPS, '9600000a00'],
  ['a card with the inverse convention', '3f00', READER, '1102000a00'],
])('encodes the parameters for %s', (_description, atr, descriptor, expectedParameters) => {
  const parameters = encodeProtocolParameters(parseAtr(hexToUint8Array(atr)), descriptor);

  expect(uint8ArrayToHex(parameters)).toBe(expectedParameters);
});
