import { apiErrors } from './api';
import { appLockErrors } from './app-lock';
import { authenticationErrors } from './authentication';
import { billingErrors } from './billing';
import { cardErrors } from './card';
import { pkiErrors } from './pki';
import { pdfErrors } from './pdf';
import { importErrors } from './import';
import { libraryErrors } from './library';
import { packageErrors } from './package';
import { storageErrors } from './storage';

/** Maps every error code to the user's words. */
export const errors = {
  ...apiErrors,
  ...appLockErrors,
  ...authenticationErrors,
  ...billingErrors,
  ...cardErrors,
  ...pkiErrors,
  ...pdfErrors,
  ...importErrors,
  ...libraryErrors,
  ...packageErrors,
  ...storageErrors,
  unexpected: {
    title: 'Something went wrong',
    description: 'Your documents are unchanged. Try again.',
  },
};
