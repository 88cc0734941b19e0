import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_STYLES } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IconText } from './IconText';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a caller that shows the label itself. It remains the accessible name. */
  isLabelHidden?: boolean;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="smallStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            iconSize={ICON_SIZES.md}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? <IconText role="alert" icon={CircleAlert} text={error} color="error" /> : null}
      {hint && !error ? (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidFrame: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input,
    padding: SPACING.md,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: SIZES.input * 2, maxHeight: SIZES.input * 4, textAlignVertical: 'top' },
}));
