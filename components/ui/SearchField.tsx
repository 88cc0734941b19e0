import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_STYLES } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { IconButton } from './IconButton';

const VARIANT_COLORS = {
  surface: { textColor: 'text', placeholderColor: 'textSecondary' },
  header: { textColor: 'onHeader', placeholderColor: 'onHeaderSecondary' },
} as const;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: keyof typeof VARIANT_COLORS;
}

export function SearchField({ label, value, onChangeText, variant = 'surface' }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { textColor, placeholderColor } = VARIANT_COLORS[variant];

  return (
    <View style={[styles.frame, styles[variant]]}>
      <Search size={ICON_SIZES.sm} color={colors[placeholderColor]} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[placeholderColor]}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors[textColor] }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          iconSize={ICON_SIZES.sm}
          color={placeholderColor}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, borderRadius: RADII.md },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  header: { backgroundColor: colors.headerControl },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
