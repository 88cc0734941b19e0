import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { ICON_SIZES, SIZES } from '@/constants/sizes';
import { useTheme } from '@/hooks/use-theme';

/** The handle of a `useSortableRow` row. Screen readers skip it, so the row also needs buttons that move it. */
export function DragHandle({ gesture, testID }: { gesture: PanGesture; testID: string }) {
  const { colors } = useTheme();
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} testID={testID} style={styles.handle}>
        <GripVertical size={ICON_SIZES.md} color={colors.controlBorder} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
