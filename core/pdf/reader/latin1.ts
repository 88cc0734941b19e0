/** Stays below every engine's limit on the number of arguments. */
const CHUNK_LENGTH = 8192;

/** Returns one character for each byte. Hermes' TextDecoder supports only UTF-8. */
export function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    // Spread syntax would step through an iterator, which is several times slower without a JIT.
    text += String(Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + CHUNK_LENGTH)));
  }
  return text;
}

export function encodeLatin1(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}
