import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]} />
  );
}
