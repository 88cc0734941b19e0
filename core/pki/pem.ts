import { base64ToUint8Array, uint8ArrayToBase64 } from 'uint8array-extras';

import { createAsn1Error } from './asn1-reader';

const BEGIN_MARKER = '-----BEGIN ';
const BLOCK_PATTERN = /^[^-]*-----([^-]*)-----END /;

/** RFC 7468 section 2. */
export function encodePem(label: string, der: Uint8Array): string {
  const body = uint8ArrayToBase64(der).replace(/.{1,64}/g, '$&\n');
  return `${BEGIN_MARKER}${label}-----\n${body}-----END ${label}-----\n`;
}

/** Returns the contents of the blocks with one of `labels`. Other blocks and surrounding text are ignored. */
export function decodePemBlocks(text: string, labels: readonly string[]): Uint8Array[] {
  return text
    .split(BEGIN_MARKER)
    .slice(1)
    .filter((block) => labels.some((label) => block.startsWith(`${label}-`)))
    .map((block, blockIndex) => {
      const body = BLOCK_PATTERN.exec(block)?.[1];
      if (body === undefined) throw createAsn1Error(`PEM block ${blockIndex} has no END line`);
      return decodePemBody(body);
    });
}

/** RFC 7468 section 2: parsers ignore whitespace and other characters outside the Base64 alphabet. */
export function decodePemBody(body: string): Uint8Array {
  const base64 = body.replace(/\\[nr]|[^A-Za-z0-9+/]/g, '');
  if (base64.length % 4 === 1) throw createAsn1Error(`Base64 length ${base64.length} is invalid`);
  return base64ToUint8Array(base64);
}
