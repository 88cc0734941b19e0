/** Colors that are the same in light and dark mode. */
export const FIXED_COLORS = {
  accent: '#F59E0B',
  accentHighlight: '#FCD34D',
  onAccent: '#0F172A',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#DBE5F4',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  onSigner: '#FFFFFF',
  page: '#FFFFFF',
  onPage: '#0F172A',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  headerTop: '#11294D',
  headerBottom: '#1A4480',
  primary: '#1A4480',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8EEF7',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  /** The area around a PDF page. */
  canvas: '#E2E8F0',
  border: '#E2E8F0',
  /** The outline of an input, at 3:1 contrast. */
  controlBorder: '#8391A7',
  /** The unfilled part of a progress indicator. */
  track: '#CBD5E1',
  scrim: 'rgba(11, 18, 32, 0.5)',
  text: '#0F172A',
  textSecondary: '#475569',
  inverseSurface: '#0F172A',
  onInverseSurface: '#F8FAFC',
  neutral: '#475569',
  neutralTint: '#F1F5F9',
  success: '#0B7A55',
  successTint: '#DCF5EA',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  headerTop: '#0B1A33',
  headerBottom: '#14325F',
  primary: '#8DB8F5',
  onPrimary: '#0B1220',
  primaryTint: '#1B2C49',
  background: '#0B1220',
  surface: '#151F32',
  canvas: '#1E293B',
  border: '#27344B',
  controlBorder: '#64748B',
  track: '#3A4A66',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#F1F5F9',
  textSecondary: '#A5B4C8',
  inverseSurface: '#E2E8F0',
  onInverseSurface: '#0F172A',
  neutral: '#A5B4C8',
  neutralTint: '#222E44',
  success: '#5AD6A4',
  successTint: '#10342A',
  warning: '#FCD34D',
  warningTint: '#3A2C0C',
  error: '#FCA5A5',
  errorTint: '#421A1D',
};

/** Each tone names a foreground color and, with the suffix `Tint`, its background. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** Appended to a six-digit color for 12% opacity. */
export const TINT_ALPHA = '1F';

const SIGNER_COLORS = ['#1D4ED8', '#7E22CE', '#0F766E', '#BE185D', '#4D7C0F', '#0E7490'] as const;

/** `order` starts at 1. The colors repeat after the sixth signer. */
export function getSignerColor(order: number): string {
  return SIGNER_COLORS[(order - 1) % SIGNER_COLORS.length] ?? SIGNER_COLORS[0];
}
