const MAX_INITIAL_COUNT = 3;
const NAME_SUFFIX_PATTERN = /,? (Jr|Sr|II|III|IV)\.?$/;

/** Suggests initials for "Dana R. Whitfield" or "Whitfield, Dana R.". A long name keeps its first and last. */
export function suggestInitials(fullName: string): string {
  const orderedName = fullName
    .normalize('NFC')
    .trim()
    .replace(NAME_SUFFIX_PATTERN, '')
    .split(',')
    .reverse()
    .join(' ');
  const letters = orderedName.split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  const keptLetters = letters.length > MAX_INITIAL_COUNT ? [letters[0], letters.at(-1)] : letters;
  return keptLetters.join('').toUpperCase();
}
