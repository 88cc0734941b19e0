import { uint8ArrayToBase64 } from 'uint8array-extras';

/** RFC 7468 section 2. */
export function encodePem(label: string, der: Uint8Array): string {
  const body = uint8ArrayToBase64(der).replace(/.{1,64}/g, '$&\n');
  return `-----BEGIN ${label}-----\n${body}-----END ${label}-----\n`;
}
