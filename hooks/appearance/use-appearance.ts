import { useStore } from 'zustand';

import { useAccountContext } from '@/hooks/use-account-context';
import type { SignatureAppearance } from '@/types/signature-appearance.type';

export function useAppearance(): SignatureAppearance {
  return useStore(useAccountContext().stores.appearance.store);
}
