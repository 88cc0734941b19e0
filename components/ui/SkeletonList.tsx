import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** The loading state of a screen of cards. */
export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          <Skeleton width={SIZES.iconTile} height={SIZES.iconTile} borderRadius={RADII.md} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: SPACING.sm },
});
