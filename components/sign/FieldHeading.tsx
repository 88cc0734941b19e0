import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/use-has-large-text';

/** Government forms often use a whole instruction as the label, which is then set smaller. */
const MAX_SHORT_LABEL_LENGTH = 48;

interface FieldHeadingProps {
  label: string;
  status: string;
  maxLineCount?: number;
}

export function FieldHeading({ label, status, maxLineCount }: FieldHeadingProps) {
  const isInline = !useHasLargeText();
  return (
    <View style={isInline && styles.row}>
      <AppText
        variant={label.length > MAX_SHORT_LABEL_LENGTH ? 'smallStrong' : 'bodyStrong'}
        numberOfLines={maxLineCount}
        style={isInline && styles.label}
      >
        {label}
      </AppText>
      <AppText variant="small" color="textSecondary" style={isInline && styles.status}>
        {status}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { flex: 1 },
  status: { maxWidth: '50%' },
});
