import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { ICON_SIZES, RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useAppContext } from '@/hooks/use-app-context';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const ACTION_WIDTH = 104;

interface SwipeToDeleteProps {
  /** Asks for confirmation. The row closes at once, so a recycled list cell is never left open. */
  onDelete: () => void;
  /** While `isDisplaced`, the row ignores presses, so that releasing a swipe does not open it. */
  children: (isDisplaced: boolean) => ReactNode;
}

function DeleteAction() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.action}>
      <Trash2 size={ICON_SIZES.lg} color={colors.onPrimary} />
      <AppText variant="smallStrong" color="onPrimary">
        {t('common.delete')}
      </AppText>
    </View>
  );
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const { haptics } = useAppContext();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isDisplaced, setIsDisplaced] = useState(false);

  function handleSwipe() {
    haptics.playFeedback('selection');
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <DeleteAction />}
      onSwipeableOpenStartDrag={() => setIsDisplaced(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => setIsDisplaced(false)}
      containerStyle={styles.container}
    >
      {children(isDisplaced)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: ACTION_WIDTH,
    marginLeft: SPACING.sm,
    borderRadius: RADII.lg,
    backgroundColor: colors.error,
  },
}));
