import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { FONT_FAMILIES } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface KeypadProps {
  onDigitPress: (digit: string) => void;
  onDeletePress: () => void;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const ROW_COUNT = DIGIT_ROWS.length + 1;
const KEY_SIZE = 72;
const MAX_DIGIT_SCALE = 1.3;

/** Its keys are circles where there is room, and flatten to the minimum touch target on a short screen. */
export function Keypad({ onDigitPress, onDeletePress }: KeypadProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  const renderDigitKey = (digit: string) => (
    <Touchable key={digit} onPress={() => onDigitPress(digit)} style={[styles.key, styles.digitKey]}>
      <AppText variant="display" maxFontSizeMultiplier={MAX_DIGIT_SCALE} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable aria-label={t('cards.keypad.deleteDigit')} onPress={onDeletePress} style={styles.key}>
          <Delete size={ICON_SIZES.lg} color={colors.textSecondary} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    maxHeight: ROW_COUNT * KEY_SIZE + (ROW_COUNT - 1) * SPACING.md,
    marginTop: SPACING.xs,
  },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xxl,
    minHeight: SIZES.touchTarget,
    maxHeight: KEY_SIZE,
  },
  key: { width: KEY_SIZE, alignItems: 'center', justifyContent: 'center' },
  digitKey: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  digit: { fontFamily: FONT_FAMILIES.regular },
}));
