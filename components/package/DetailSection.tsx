import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';

/** `children` have the role `listitem`. */
export function DetailSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <Card variant="rows" role="list" aria-label={title}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
