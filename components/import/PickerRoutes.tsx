import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useFileImport } from '@/hooks/import/use-file-import';

import { FilesArtwork } from './RouteArtwork';
import { RouteTile } from './RouteTile';

export function PickerRoutes() {
  const { t } = useTranslation();
  const fileImport = useFileImport();

  return (
    <View style={styles.tiles}>
      <RouteTile
        title={t('import.files.title')}
        description={t('import.files.description')}
        artwork={<FilesArtwork />}
        onPress={fileImport.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.md },
});
