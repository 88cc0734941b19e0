/** A title, initial or rank, such as "Dr.", "J.", "SSgt", "1LT" or "Capt". */
const NAME_PREFIX_PATTERN = /\.$|\d|^[A-Z]{2}|^(Adm|Amn|Capt|Cdr|Col|Cpl|Dr|Gen|Lt|Maj|Mrs?|Ms|Pvt|Sgt|SrA)$/;

/** Returns what to call a signer where space is short: the given name, or else the whole name. */
export function getShortName(fullName: string): string {
  const [firstWord = fullName] = fullName.trim().split(/[\s,]+/);
  return NAME_PREFIX_PATTERN.test(firstWord) ? fullName : firstWord;
}
