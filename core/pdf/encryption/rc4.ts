const INITIAL_STATE = Uint8Array.from({ length: 256 }, (_element, index) => index);

/** Encrypts or decrypts. OpenSSL 3, which supplies the other ciphers, disables RC4. */
export function applyRc4(key: Uint8Array, input: Uint8Array): Uint8Array {
  const state = INITIAL_STATE.slice();
  for (let index = 0, swapIndex = 0; index < 256; index++) {
    const value = state[index] ?? 0;
    swapIndex = (swapIndex + value + (key[index % key.length] ?? 0)) & 0xff;
    state[index] = state[swapIndex] ?? 0;
    state[swapIndex] = value;
  }

  const output = new Uint8Array(input.length);
  for (let offset = 0, swapIndex = 0; offset < input.length; offset++) {
    const index = (offset + 1) & 0xff;
    const value = state[index] ?? 0;
    swapIndex = (swapIndex + value) & 0xff;
    const swappedValue = state[swapIndex] ?? 0;
    state[index] = swappedValue;
    state[swapIndex] = value;
    output[offset] = (input[offset] ?? 0) ^ (state[(value + swappedValue) & 0xff] ?? 0);
  }
  return output;
}
