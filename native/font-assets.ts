import { BadScript_400Regular } from '@expo-google-fonts/bad-script/400Regular';
import { GreatVibes_400Regular } from '@expo-google-fonts/great-vibes/400Regular';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { Asset } from 'expo-asset';

import type { FontName } from '@/types/adapters.type';

const FONT_MODULES: Record<FontName, number> = {
  sourceSans: SourceSans3_400Regular,
  greatVibes: GreatVibes_400Regular,
  badScript: BadScript_400Regular,
  pacifico: Pacifico_400Regular,
};

/** Returns a readable URI. A release build copies the font out of the app bundle, with no network. */
export async function resolveFontUri(fontName: FontName): Promise<string> {
  const asset = await Asset.fromModule(FONT_MODULES[fontName]).downloadAsync();
  return asset.localUri ?? asset.uri;
}
