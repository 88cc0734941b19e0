export const importTexts = {
  title: 'Import',
  files: { title: 'Files', description: 'PDFs up to 50 MB and 200 pages' },
  photoLibrary: { title: 'Photo library', description: 'Each photo becomes a page' },
  openIn: {
    title: 'Open in Cachet Sign',
    description: 'In your mail or storage app, tap a PDF, then Share or Open with, and choose Cachet Sign.',
  },
  footnote: 'Importing works offline and uploads nothing.',
  sources: { picker: 'Chosen files', otherApp: 'From other apps' },
  progress: '{{settledCount}} of {{fileCount}} done',
  clearList: 'Clear list',
  opening: 'Opening your document',
  waitingForSignIn_one: 'Your document will open once you sign in.',
  waitingForSignIn_other: 'Your {{count}} documents will open once you sign in.',
  states: { queued: 'Waiting', importing: 'Checking the document…' },
  summary: {
    imported_one: '“{{fileName}}” is in your Library',
    imported_other: '{{count}} documents are in your Library',
    failed_one: '“{{fileName}}” couldn’t be imported',
    failed_other: '{{count}} files couldn’t be imported',
    view: 'View',
  },
  outcomes: {
    draftCreated: { title: 'Added to your Library' },
    received: { title: 'Document received', description: 'It has been added to your Library.' },
    identical: { title: 'Already in your Library', description: 'This file is the same as your copy.' },
    updated: { title: 'Document updated', description: 'Your copy now has everything in this newer one.' },
    earlier: {
      title: 'You already have a newer version',
      description: 'The file you opened is an earlier one, so your copy was kept.',
    },
    diverged: {
      title: 'Saved as a separate copy',
      description: 'It differs from the one you already have, which is unchanged.',
    },
    modified: {
      title: 'This file has been altered',
      description: 'It was saved so that you can inspect it, but it can’t be signed.',
    },
    readOnly: { title: 'Added for viewing only', description: 'This PDF can’t take another signature.' },
  },
} as const;
