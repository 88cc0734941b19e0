import { useEffect } from 'react';

import { useAppContext } from './use-app-context';

/** Hides the app from screenshots and recordings while the calling component is mounted. */
export function useScreenCaptureGuard(): void {
  const { screenCaptureGuard } = useAppContext();
  useEffect(() => screenCaptureGuard.preventCapture(), [screenCaptureGuard]);
}
