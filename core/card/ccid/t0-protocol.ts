const APDU_HEADER_LENGTH = 4;
const TPDU_HEADER_LENGTH = 5;

/**
 * Maps a short APDU to T=0, whose header has one length byte (ISO/IEC 7816-3 section 12.2). A command with
 * data loses its Le; the card then answers `61xx`, which the APDU channel follows with GET RESPONSE.
 */
export function encodeT0Command(apdu: Uint8Array): Uint8Array {
  const lengthByte = apdu[APDU_HEADER_LENGTH];
  if (lengthByte === undefined) return Uint8Array.of(...apdu, 0x00);
  return apdu.subarray(0, TPDU_HEADER_LENGTH + lengthByte);
}
