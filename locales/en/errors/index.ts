import { cardErrors } from './card';
import { apiErrors } from './api';
import { pkiErrors } from './pki';
import { pdfErrors } from './pdf';
import { packageErrors } from './package';
import { storageErrors } from './storage';

/** Maps every error code to the user's words. */
export const errors = {
  ...cardErrors,
  ...apiErrors,
  ...pkiErrors,
  ...pdfErrors,
  ...packageErrors,
  ...storageErrors,
  unexpected: {
    title: 'Something went wrong',
    description: 'Your documents are unchanged. Please try again.',
  },
};
