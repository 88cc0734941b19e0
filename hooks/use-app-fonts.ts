import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

/** A failure also ends loading: text then uses the system font. */
export function useAppFonts(): { isLoading: boolean } {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: SourceSans3_400Regular,
    [FONT_FAMILIES.semibold]: SourceSans3_600SemiBold,
    [FONT_FAMILIES.bold]: SourceSans3_700Bold,
  });
  return { isLoading: !isLoaded && error === null };
}
