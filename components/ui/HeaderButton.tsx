import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces the visible label. */
  icon?: LucideIcon;
  isDisabled?: boolean;
}

export function HeaderButton({ label, onPress, icon, isDisabled }: HeaderButtonProps) {
  if (icon)
    return (
      <IconButton icon={icon} label={label} color="onHeader" isDisabled={isDisabled} onPress={onPress} />
    );

  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={[styles.button, isDisabled && styles.disabled]}>
      <AppText variant="bodyStrong" color="onHeader" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.4 },
});
