import type { ImportErrorCode } from '@/types/import-error.type';

import type { ErrorText } from './error-text.type';

export const importErrors = {
  photoUnreadable: {
    title: 'The photo on page {{pageNumber}} can’t be read',
    description: 'It may be damaged, or no longer on this device. Remove it, then try again.',
  },
  photosTooLarge: {
    title: 'These photos come to over 50 MB',
    description:
      'Only the first {{photoCount}} fit in one document. Remove the rest and import them separately.',
  },
  templateSourceSigned: {
    title: 'This PDF was already signed',
    description:
      'Its earlier signatures would appear in every new document. Import an unsigned copy and make the template from that.',
  },
  templateSourceFilled: {
    title: 'This PDF was already filled in',
    description:
      'The entries that {{ownerName}} sent it with would appear in every new document. Import a blank copy and make the template from that.',
  },
  templateFileMissing: {
    title: 'This template’s file is missing',
    description: 'It’s no longer on this device. Delete the template and save it again.',
  },
} satisfies Record<ImportErrorCode, ErrorText>;
