import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Seal } from '@/components/ui/Seal';
import { SIZES } from '@/constants/sizes';
import { useTheme } from '@/hooks/use-theme';

/** Continues the screen's header above the rail. A phone in landscape has room only for the status bar's part. */
export function RailHeader() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSeal = useWindowDimensions().height > SIZES.maxLandscapePhoneHeight;

  return (
    <LinearGradient
      colors={[colors.headerTop, colors.headerBottom]}
      style={{ paddingTop: insets.top, paddingLeft: insets.left }}
    >
      {hasSeal && (
        <View style={styles.bar}>
          <Seal size={36} />
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'center', height: SIZES.headerBar },
});
