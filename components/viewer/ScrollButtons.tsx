import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { SHADOWS } from '@/constants/shadows';
import { ICON_SIZES, SIZES } from '@/constants/sizes';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Viewport } from '@/hooks/viewer/use-viewport';
import { clampTransform, isSameTransform, translateTransform } from '@/services/viewer/viewport-transform';

/** The share of the viewer's size that one press scrolls. */
const SCROLL_FRACTION = 0.6;

export const ARROW_DIRECTIONS = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
] as const;

/** A button at each edge of the viewer beyond which the page continues. */
export function ScrollButtons({ viewport }: { viewport: Viewport }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { layout, targetTransform, setTransform } = viewport;
  const area = layout.contentArea;

  return ARROW_DIRECTIONS.map(({ name, icon, x, y }) => {
    const offset = { x: -x * area.width * SCROLL_FRACTION, y: -y * area.height * SCROLL_FRACTION };
    const scrolledTransform = clampTransform(layout, translateTransform(targetTransform, offset));
    if (isSameTransform(scrolledTransform, targetTransform)) return null;

    const position = {
      left: area.x + ((x + 1) / 2) * (area.width - SIZES.touchTarget),
      top: area.y + ((y + 1) / 2) * (area.height - SIZES.touchTarget),
    };
    return (
      <IconButton
        key={name}
        icon={icon}
        iconSize={ICON_SIZES.md}
        color="text"
        label={t(`viewer.scroll.${name}`)}
        onPress={() => setTransform(scrolledTransform)}
        style={[styles.button, position]}
      />
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  button: { position: 'absolute', backgroundColor: colors.surface, boxShadow: SHADOWS.raised },
}));
