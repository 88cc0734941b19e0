import { useState } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { pickPhotoPages } from '@/services/import/photo-pages';

export interface PhotoPicker {
  pickPhotos: () => void;
  /** Stays true after the picker closes, while the system exports or downloads the photos. */
  isPending: boolean;
  isPermissionDenied: boolean;
  dismissPermissionPrompt: () => void;
}

/** Adds photos to the account's photo selection. `onPick` is not called when the user cancels. */
export function usePhotoPicker(onPick?: () => void): PhotoPicker {
  const context = useAccountContext();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const { run, isPending } = useAsyncAction(async () => {
    const result = await pickPhotoPages(context);
    if (result.status === 'permissionDenied') setIsPermissionDenied(true);
    else if (result.photos.length > 0) onPick?.();
  });
  return {
    pickPhotos: run,
    isPending,
    isPermissionDenied,
    dismissPermissionPrompt: () => setIsPermissionDenied(false),
  };
}
