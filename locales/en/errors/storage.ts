import type { StorageErrorCode } from '@/core/storage-error';

import type { ErrorText } from './error-text.type';

export const storageErrors = {
  storageFull: {
    title: 'Your device is out of space',
    description: 'Nothing was changed. Free up some space, then try again.',
  },
  fileUnreadable: {
    title: 'This file couldn’t be opened',
    description:
      'It may have been moved, or it may still be downloading. Save it to this device and try again.',
  },
  recordUnreadable: {
    title: 'Some saved data can’t be read',
    description: 'It has been kept as it is. Update Cachet Sign, then try again.',
  },
  recordNotFound: {
    title: 'This item is no longer here',
    description: 'It was deleted from this device.',
  },
} satisfies Record<StorageErrorCode, ErrorText>;
