import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StatusCircles } from '@/components/ui/StatusCircles';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ResultHeadingProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
}

export function ResultHeading({ icon, tone, title, description }: ResultHeadingProps) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <StatusCircles icon={icon} tone={tone} />
      <AppText role="heading" variant="display" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
});
