import { concatUint8Arrays } from 'uint8array-extras';

import { splitIntoChunks } from '@/core/card/chunks';
import type { CryptoProvider } from '@/core/crypto-provider.type';

export const AES_BLOCK_LENGTH = 16;
export const PADDING_MARKER = 0x80;

/** R₁₂₈ of SP 800-38B section 5.3. */
const REDUCTION_CONSTANT = 0x87;

/** ISO/IEC 9797-1 method 2: always appends `80`, then zeros up to a block boundary. */
export function padToBlocks(bytes: Uint8Array): Uint8Array {
  const padded = new Uint8Array((Math.floor(bytes.length / AES_BLOCK_LENGTH) + 1) * AES_BLOCK_LENGTH);
  padded.set(bytes);
  padded[bytes.length] = PADDING_MARKER;
  return padded;
}

/** Returns the last block of AES-CBC with a zero IV. For a single block this equals AES-ECB. */
export function computeCbcMac(crypto: CryptoProvider, key: Uint8Array, blocks: Uint8Array): Uint8Array {
  return crypto.encryptAesCbc(key, new Uint8Array(AES_BLOCK_LENGTH), blocks).subarray(-AES_BLOCK_LENGTH);
}

/** Multiplies `block` by x in GF(2¹²⁸). */
function deriveSubkey(block: Uint8Array): Uint8Array {
  const getHighBit = (index: number) => (block[index] ?? 0) >> 7;
  return block.map((byte, index) => {
    const carry = index === AES_BLOCK_LENGTH - 1 ? getHighBit(0) * REDUCTION_CONSTANT : getHighBit(index + 1);
    return (byte << 1) ^ carry;
  });
}

/** SP 800-38B. Node's crypto API, which the crypto provider is limited to, has no CMAC. */
export function computeAesCmac(crypto: CryptoProvider, key: Uint8Array, message: Uint8Array): Uint8Array {
  const { leadingChunks, lastChunk } = splitIntoChunks(message, AES_BLOCK_LENGTH);
  const isLastBlockComplete = lastChunk.length === AES_BLOCK_LENGTH;
  const firstSubkey = deriveSubkey(computeCbcMac(crypto, key, new Uint8Array(AES_BLOCK_LENGTH)));
  const subkey = isLastBlockComplete ? firstSubkey : deriveSubkey(firstSubkey);
  const lastBlock = isLastBlockComplete ? lastChunk : padToBlocks(lastChunk);
  const maskedBlock = lastBlock.map((byte, index) => byte ^ (subkey[index] ?? 0));
  return computeCbcMac(crypto, key, concatUint8Arrays([...leadingChunks, maskedBlock]));
}
