import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoPermissionDialog } from '@/components/photos/PhotoPermissionDialog';
import { SPACING } from '@/constants/spacing';
import { useFileImport } from '@/hooks/import/use-file-import';
import { usePhotoPicker } from '@/hooks/import/use-photo-picker';

import { FilesArtwork, PhotosArtwork } from './RouteArtwork';
import { RouteTile } from './RouteTile';

export function PickerRoutes() {
  const { t } = useTranslation();
  const router = useRouter();
  const fileImport = useFileImport();
  const photoPicker = usePhotoPicker(() => router.navigate('/import/photos'));

  return (
    <View style={styles.tiles}>
      <RouteTile
        title={t('import.files.title')}
        description={t('import.files.description')}
        artwork={<FilesArtwork />}
        isLoading={fileImport.isPending}
        onPress={fileImport.run}
      />
      <RouteTile
        title={t('import.photoLibrary.title')}
        description={t('import.photoLibrary.description')}
        artwork={<PhotosArtwork />}
        isLoading={photoPicker.isPending}
        onPress={photoPicker.pickPhotos}
      />
      <PhotoPermissionDialog picker={photoPicker} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.md },
});
