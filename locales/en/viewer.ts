export const viewer = {
  pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
  pageName: 'Page {{pageNumber}}',
  pages: 'Pages',
  showPagesHint: 'Shows all pages',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  scroll: { up: 'Scroll up', down: 'Scroll down', left: 'Scroll left', right: 'Scroll right' },
  pageError: {
    title: 'This page couldn’t be shown',
    description: 'The document is unchanged. Try again, or export it and open it in another app.',
  },
} as const;
