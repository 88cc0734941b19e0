import type { LibraryErrorCode } from '@/types/library-error.type';

import type { ErrorText } from './error-text.type';

export const libraryErrors = {
  packageFileMissing: {
    title: 'This document’s file is missing',
    description: 'It’s no longer on this device. Open your copy of it again, or delete this entry.',
  },
  packageUpdated: {
    title: 'A newer version of this document arrived',
    description: 'Nothing was signed. Review the new version first.',
  },
  signatureSpaceExceeded: {
    title: 'There’s no room for the signatures',
    description:
      'With them this PDF could pass 50 MB, and other signers couldn’t open it. Import a smaller copy, or split it in two.',
  },
  layoutFinal: {
    title: 'The fields can no longer be changed',
    description: 'This document has been signed or sent. Duplicate it to start a new draft.',
  },
  signerWithoutSignatureField: {
    title: '{{signerNames}} can’t sign yet',
    description: 'Every signer needs a signature field. Add one in Prepare.',
  },
  revisionNotVerified: {
    title: 'The result didn’t pass verification',
    description: 'Your document is unchanged. Try again, and contact support if this keeps happening.',
  },
} satisfies Record<LibraryErrorCode, ErrorText>;
