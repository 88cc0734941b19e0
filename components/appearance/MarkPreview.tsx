import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LIGHT_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { VectorMark } from '@/core/pdf/document.type';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDate } from '@/locales/format-date';
import type { MarkType } from '@/types/signature-appearance.type';

import { MarkImage } from './MarkImage';

interface MarkPreviewProps {
  markType: MarkType;
  mark: VectorMark | undefined;
  signerName: string;
}

/** Approximates the mark on a signed page, where a signature has a caption beside it. */
export function MarkPreview({ markType, mark, signerName }: MarkPreviewProps) {
  const { t } = useTranslation();
  const date = formatDate(useCurrentTime());
  return (
    <View accessible role="img" aria-label={t(`appearance.${markType}.preview`)} style={styles.page}>
      <View style={styles.mark}>{mark && <MarkImage mark={mark} style={StyleSheet.absoluteFill} />}</View>
      {markType === 'signature' && (
        <AppText variant="caption" allowFontScaling={false} numberOfLines={4} style={styles.caption}>
          {t('appearance.caption', { signerName, date })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.border,
    borderRadius: RADII.md,
    backgroundColor: LIGHT_COLORS.page,
  },
  mark: { flex: 1, maxWidth: 240, height: 60 },
  caption: { maxWidth: '42%', color: LIGHT_COLORS.onPage },
});
