import type { PdfFile } from '@/core/pdf/reader/pdf-file';
import { setInfoText } from '@/core/pdf/writer/revision-writer';

import type { Decline, Manifest } from './manifest.schema';

/** Stores `entry` in `/Info` as ASCII JSON, which is a quarter of the size of UTF-16 in hexadecimal. */
export function writePackageEntry(file: PdfFile, key: string, entry: Manifest | Decline): void {
  const asciiJson = JSON.stringify(entry).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  setInfoText(file, key, asciiJson);
}
