import { getSignerColor, LIGHT_COLORS, TINT_ALPHA } from '@/constants/colors';
import type { SignerRecord } from '@/types/package.type';

export function getFieldColors(signer: SignerRecord | undefined): {
  borderColor: string;
  backgroundColor: string;
} {
  const color = signer ? getSignerColor(signer.order) : LIGHT_COLORS.neutral;
  return { borderColor: color, backgroundColor: color + TINT_ALPHA };
}
