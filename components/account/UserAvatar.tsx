import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/sizes';
import { createThemedStyles } from '@/hooks/use-theme';
import { suggestInitials } from '@/services/appearance/initials';

export function UserAvatar({ name, size }: { name: string; size: 'medium' | 'large' }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <AppText
        variant={size === 'large' ? 'display' : 'bodyStrong'}
        color="onPrimary"
        maxFontSizeMultiplier={1}
      >
        {suggestInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  medium: { width: 48, height: 48 },
  large: { width: 80, height: 80 },
}));
