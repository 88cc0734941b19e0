export const photos = {
  title: 'Photos to PDF',
  defaultTitle: 'Photos, {{date}}',
  paperSize: 'Paper size',
  paperSizes: { letter: 'Letter', a4: 'A4' },
  pageTitle: 'Page {{pageNumber}}',
  actions: {
    preview: 'Preview page {{pageNumber}}',
    rotate: 'Rotate page {{pageNumber}}',
    moveUp: 'Move page {{pageNumber}} up',
    moveDown: 'Move page {{pageNumber}} down',
    remove: 'Remove page {{pageNumber}}',
  },
  add: 'Add photos',
  create: 'Create PDF',
  creating: 'Creating your PDF…',
  pageLimit: 'A document holds up to {{pageCount}} pages.',
  empty: { title: 'No photos yet', description: 'Each photo becomes one PDF page.' },
  discard: {
    title: 'Discard this PDF?',
    description: 'The photos stay in your photo library.',
  },
  permission: {
    title: 'Photo access is off',
    description:
      'To import photos, allow Cachet Sign to access them in Settings. You can still import PDFs from Files and other apps.',
    openSettings: 'Open Settings',
    dismiss: 'Not now',
  },
} as const;
