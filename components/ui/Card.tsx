import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/shadows';
import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/use-theme';

import { Touchable } from './Touchable';

const BORDER_WIDTH = 2;

interface CardProps extends ViewProps {
  /** `rows` is for children that bring their own vertical padding, such as `ListRow` and `LabelValueRow`. */
  variant?: 'content' | 'rows';
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({
  variant = 'content',
  isSelected,
  onPress,
  onLongPress,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isSelected && styles.selected, style];

  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return <Touchable {...viewProps} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  content: { gap: SPACING.md, paddingVertical: SPACING.lg - BORDER_WIDTH },
  rows: { paddingVertical: SPACING.sm - BORDER_WIDTH },
  selected: { borderColor: colors.primary },
}));
