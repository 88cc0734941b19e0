import type { PkiErrorCode } from '@/core/pki/pki-error';

import type { ErrorText } from './error-text.type';

export const pkiErrors = {
  malformedAsn1: {
    title: 'This certificate is damaged',
    description: 'It’s incomplete or was changed. Get a new copy from whoever issued it.',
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
  passwordIncorrect: {
    title: 'Password incorrect',
    description: 'Check the password and try again. Capital letters matter.',
  },
  notPkcs12: {
    title: 'This isn’t a .p12 or .pfx file',
    description: 'Choose the file that holds both your certificate and its private key.',
  },
  pkcs12KeyMissing: {
    title: 'This file has no private key',
    description: 'Export your certificate again and choose to include the private key.',
  },
  pkcs12CertificateMissing: {
    title: 'This file has no certificate for its key',
    description: 'Export your private key again together with its certificate.',
  },
  pkcs12MultiplePasswords: {
    title: 'This file uses two passwords',
    description: 'Your password opens only part of it. Export it again with one password for everything.',
  },
  noCertificatesFound: {
    title: 'No certificates in this file',
    description: 'Choose a .cer, .crt, .pem or .p7b file. If you downloaded a .zip, unzip it first.',
  },
  certificateFileTooLarge: {
    title: 'This file is too large',
    description:
      'Certificate files are smaller than {{maxMegabytes}} MB. Check that you chose the right one.',
  },
  identityExists: {
    title: 'You already have this identity',
    description: 'It’s in your list as “{{label}}”.',
  },
  identityKeyMissing: {
    title: 'This identity’s key is missing',
    description:
      'Keys aren’t restored from backups. Import the certificate file again, or create a new identity.',
  },
} satisfies Record<PkiErrorCode, ErrorText>;
