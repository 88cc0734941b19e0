import type { PkiErrorCode } from '@/core/pki/pki-error';

import type { ErrorText } from './error-text.type';

export const pkiErrors = {
  malformedAsn1: {
    title: 'This certificate is damaged',
    description: 'It is incomplete or was changed. Get a new copy from whoever issued it.',
  },
  unsupportedAlgorithm: {
    title: 'This file’s protection isn’t supported',
    description: 'Export it again with AES or Triple DES encryption, then import the new file.',
  },
  unsupportedKey: {
    title: 'This key can’t be used for signing',
    description: 'Use a certificate with an RSA key of at least 2048 bits, or a P-256 or P-384 key.',
  },
  certificateExpired: {
    title: 'This certificate has expired',
    description: 'It expired on {{date}}. Use a renewed certificate or another identity.',
  },
  certificateNotYetValid: {
    title: 'This certificate isn’t valid yet',
    description: 'It can be used from {{date}}. If that day has passed, check this device’s date and time.',
  },
  certificateCannotSign: {
    title: 'This certificate isn’t for signing',
    description: 'It was issued for another purpose, such as encryption. Use your signing certificate.',
  },
} satisfies Record<PkiErrorCode, ErrorText>;
