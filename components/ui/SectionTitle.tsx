import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="caption" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.xs,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
});
