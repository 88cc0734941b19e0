import { createHash, randomBytes } from 'node:crypto';

export const SENDER_EMAIL = 'dana@example.gov';
export const RECIPIENT_EMAIL = 'marcus@example.mil';
export const OTHER_EMAIL = 'priya@example.gov';
export const PACKAGE_ID = '6f1c2a9e-3b7d-4c58-9a41-0d2e8f6b7c13';

export const REQUIRED_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.example/cachet_sign',
  SMTP_URL: 'smtp://smtp.example',
  PUBLIC_URL: 'https://sign.example',
  MAIL_FROM_EMAIL: 'no-reply@sign.example',
  BILLING_CONTACT_EMAIL: 'billing@sign.example',
};

/** Random bytes behind a PDF header. The server does not parse the rest. */
export function createPdfBytes(sizeBytes = 2000): Buffer {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.7\n');
  return bytes;
}

export function getSha256(bytes: unknown): string {
  if (!(bytes instanceof Uint8Array || bytes instanceof ArrayBuffer))
    throw new TypeError('bytes is not binary data');
  return createHash('sha256').update(new Uint8Array(bytes)).digest('hex');
}
