import { randomInt } from 'node:crypto';

export const SIGN_IN_TOKEN_LIFETIME_MINUTES = 15;

const CROCKFORD_BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const TOKEN_LENGTH = 12;
const TOKEN_PATTERN = new RegExp(`^[${CROCKFORD_BASE32_ALPHABET}]{${TOKEN_LENGTH}}$`);

export function generateSignInToken(): string {
  return Array.from({ length: TOKEN_LENGTH }, () =>
    CROCKFORD_BASE32_ALPHABET.charAt(randomInt(CROCKFORD_BASE32_ALPHABET.length)),
  ).join('');
}

/** Returns the canonical token, or null. Crockford base32 decodes O as 0, and I and L as 1. */
export function parseSignInToken(input: string): string | null {
  const token = input
    .toUpperCase()
    .replace(/[\s\p{Dash}\p{Cf}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return TOKEN_PATTERN.test(token) ? token : null;
}

/** Groups the characters for reading: 7K2M-9QXD-4TBW. */
export function formatSignInToken(token: string): string {
  return token.replace(/.{4}(?!$)/g, '$&-');
}
