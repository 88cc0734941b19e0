export const APP_NAME = 'Cachet Sign';

export const FONT_FAMILY = "'Source Sans 3', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
export const MONOSPACE_FONT_FAMILY = "Consolas, 'SF Mono', Menlo, 'Liberation Mono', monospace";

/** The app's light color tokens. */
export const COLORS = {
  header: '#11294D',
  primary: '#1A4480',
  onPrimary: '#FFFFFF',
  primaryTint: '#E8EEF7',
  accent: '#F59E0B',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  secondaryText: '#475569',
};

export const TONE_COLORS = {
  info: { text: COLORS.primary, tint: COLORS.primaryTint },
  success: { text: '#0B7A55', tint: '#DCF5EA' },
  warning: { text: '#92400E', tint: '#FEF3C7' },
  error: { text: '#B91C1C', tint: '#FEE2E2' },
};
