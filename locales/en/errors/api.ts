import type { ApiErrorCode } from '@/types/api.type';

import type { ErrorText } from './error-text.type';

/** The server shares these codes with the PDF reader, whose table has their text. */
type PdfCode = 'fileSizeExceeded' | 'unsupportedFileType';

const serverFailure: ErrorText = {
  title: 'The server had a problem',
  description: 'Nothing was lost. Try again in a few minutes.',
};

const requestRefused: ErrorText = {
  title: 'The server refused the request',
  description: 'Check that Cachet Sign is up to date, then try again.',
};

export const apiErrors = {
  offline: { title: 'You’re offline', description: 'Connect to the internet, then try again.' },
  serverUnreachable: {
    title: 'Can’t reach the server',
    description: 'Check your connection, then try again.',
  },
  requestTimeout: {
    title: 'The server took too long to answer',
    description: 'Check your connection, then try again.',
  },
  unexpectedResponse: {
    title: 'This network got in the way',
    description: 'If this Wi-Fi has a sign-in page, open it first. Otherwise try again later.',
  },
  signInAddressMismatch: {
    title: 'This link wasn’t requested on this device',
    description: 'Enter your email address here to get a new one.',
  },
  invalidEmail: {
    title: 'That email address isn’t valid',
    description: 'Check it for typing mistakes, then try again.',
  },
  invalidToken: {
    title: 'That code didn’t work',
    description: 'It may be mistyped, already used, older than 15 minutes or for another address.',
  },
  unauthorized: {
    title: 'Sign in again',
    description: 'Your session has ended. Your documents are still on this device.',
  },
  subscriptionExpired: {
    title: 'Your subscription has ended',
    description: 'Subscribe to sign and send. You can still view, verify and export.',
  },
  notFound: {
    title: 'This isn’t available',
    description: 'It has been removed from the server, or it was sent to another email address.',
  },
  checksumMismatch: {
    title: 'The file was damaged on the way',
    description: 'Check your connection, then try again.',
  },
  storageQuotaExceeded: {
    title: 'Your space on the server is full',
    description: 'Send it with your mail app, or try again when older files have expired.',
  },
  recipientLimitExceeded: { title: 'Too many recipients', description: 'Send it to fewer people at a time.' },
  rateLimited: { title: 'Too many attempts', description: 'Wait a few minutes, then try again.' },
  invalidRequest: requestRefused,
  idempotencyKeyReused: requestRefused,
  internalError: serverFailure,
  serviceUnavailable: serverFailure,
} satisfies Record<Exclude<ApiErrorCode, PdfCode>, ErrorText>;
