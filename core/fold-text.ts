/** Letters that have no Unicode decomposition, as ASCII-only personnel records spell them. */
const ASCII_SPELLINGS: Readonly<Record<string, string>> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae' };

/** Removes case, accents and apostrophes, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[łøđßæ]/g, (letter) => ASCII_SPELLINGS[letter] ?? letter);
}
