import { StyleSheet, View } from 'react-native';

import { getSignerColor } from '@/constants/colors';
import { RADII } from '@/constants/sizes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';

/** `order` starts at 1, and selects the signer's color. */
export function SignerAvatar({ order }: { order: number }) {
  return (
    <View style={[styles.avatar, { backgroundColor: getSignerColor(order) }]}>
      <AppText variant="smallStrong" color="onSigner" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {order}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
