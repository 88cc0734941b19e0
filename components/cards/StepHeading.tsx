import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function StepHeading({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" numberOfLines={2}>
        {subtitle}
      </AppText>
    </View>
  );
}
