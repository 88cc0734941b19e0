import type { TextStyle } from 'react-native';

/** Each weight is its own family, so no style sets `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
} as const;

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Limits font scaling where text cannot wrap, such as the header, the tab bar and avatars. */
export const MAX_BAR_FONT_SCALE = 1.4;
