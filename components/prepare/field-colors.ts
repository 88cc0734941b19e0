import { getSignerColor, LIGHT_COLORS } from '@/constants/colors';
import type { SignerRecord } from '@/types/package.type';

/** Appended to a six-digit color for 12% opacity. */
const TINT_ALPHA = '1F';

export function getFieldColors(signer: SignerRecord | undefined): {
  borderColor: string;
  backgroundColor: string;
} {
  const color = signer ? getSignerColor(signer.order) : LIGHT_COLORS.neutral;
  return { borderColor: color, backgroundColor: color + TINT_ALPHA };
}
