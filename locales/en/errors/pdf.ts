import type { PdfErrorCode } from '@/core/pdf/pdf-error';

import type { ErrorText } from './error-text.type';

export const pdfErrors = {
  unsupportedFileType: {
    title: 'This file isn’t a PDF',
    description: 'Save or print it as a PDF, then import that. For a picture, use Photo library.',
  },
  malformedPdf: {
    title: 'This PDF is damaged',
    description:
      'It may not have downloaded completely. Download it again, or ask the sender for a new copy.',
  },
  encrypted: {
    title: 'This PDF is encrypted',
    description:
      'It needs a password, or its publisher doesn’t allow signing it. Ask the sender for a copy without protection.',
  },
  dynamicXfa: {
    title: 'This form opens only in Adobe Acrobat',
    description:
      'It’s a dynamic XFA form, which other apps can’t display. Open it on a computer, print it to PDF, then import that copy.',
  },
  fileSizeExceeded: {
    title: 'This file is over 50 MB',
    description: 'Reduce its size or split it into smaller PDFs, then import it again.',
  },
  pageLimitExceeded: {
    title: 'This PDF has over 200 pages',
    description: 'Split it into shorter PDFs, then import the part that needs signing.',
  },
} satisfies Record<PdfErrorCode, ErrorText>;
