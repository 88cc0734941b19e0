import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { PhotoPicker } from '@/hooks/import/use-photo-picker';
import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';

export function PhotoPermissionDialog({ picker }: { picker: PhotoPicker }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAppContext();
  const settingsLaunch = useAsyncAction(async () => {
    picker.dismissPermissionPrompt();
    await openSystemSettings();
  });

  return (
    <Dialog
      isOpen={picker.isPermissionDenied}
      onClose={picker.dismissPermissionPrompt}
      icon={ImageOff}
      title={t('photos.permission.title')}
      description={t('photos.permission.description')}
      confirmLabel={t('photos.permission.openSettings')}
      cancelLabel={t('photos.permission.dismiss')}
      onConfirm={settingsLaunch.run}
    />
  );
}
