import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { CodedError } from '@/core/coded-error';
import { useErrorText } from '@/hooks/use-error-text';
import { useTheme } from '@/hooks/use-theme';
import type { OutboxItem } from '@/types/outbox.type';

/** Gives advice only for a failed item: a queued one needs nothing from the user. */
export function LastError({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorText = useErrorText();
  if (item.lastError === null) return null;

  const { title, description } = getErrorText(new CodedError(item.lastError, `lastError of item ${item.id}`));
  const tone = item.state === 'failed' ? 'error' : 'warning';
  return (
    <View style={[styles.box, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="smallStrong" color={tone}>
        {title}
      </AppText>
      {item.state === 'failed' && (
        <AppText variant="small" color={tone}>
          {item.attempts > 1
            ? t('outbox.adviceAfterAttempts', { attempts: item.attempts, advice: description })
            : description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.md },
});
