import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

interface StepMessageProps {
  illustration: ReactNode;
  title: string;
  description: string;
  isBusy?: boolean;
}

export function StepMessage({ illustration, title, description, isBusy = false }: StepMessageProps) {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="title" align="center" numberOfLines={isBusy ? 3 : undefined}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {description}
      </AppText>
      {isBusy && (
        <ActivityIndicator aria-label={title} size="large" color={colors.primary} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.md },
  spinner: { marginTop: SPACING.lg },
});
