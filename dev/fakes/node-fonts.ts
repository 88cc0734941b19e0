import { readFile } from 'node:fs/promises';

import type { FontName } from '@/types/adapters.type';

const FONT_MODULE_PATHS: Record<FontName, string> = {
  sourceSans: '@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf',
  greatVibes: '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf',
  badScript: '@expo-google-fonts/bad-script/400Regular/BadScript_400Regular.ttf',
  pacifico: '@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf',
};

export async function readNodeFont(fontName: FontName): Promise<Uint8Array> {
  return new Uint8Array(await readFile(require.resolve(FONT_MODULE_PATHS[fontName])));
}
