/** `LAST.FIRST.MIDDLE.SUFFIX.EDIPI`, where the middle name and the suffix are optional. */
const CAC_NAME_PATTERN = /^([^.\d]+)\.([^.\d]+)((?:\.[^.\d]*)*)\.\d{10}$/;
const SUFFIXES = new Map([
  ['JR', 'Jr.'],
  ['SR', 'Sr.'],
  ['II', 'II'],
  ['III', 'III'],
  ['IV', 'IV'],
]);
/** Personnel records use this in place of an absent middle name. */
const NO_MIDDLE_NAME = 'NMN';

/** Returns a CAC's common name as a person writes it, and any other common name unchanged. */
export function formatDisplayName(commonName: string): string {
  const match = CAC_NAME_PATTERN.exec(commonName);
  if (!match) return commonName;
  const [, lastName = '', firstName = '', remainder = ''] = match;
  const otherNames = remainder.split('.').filter((name) => name !== '' && name !== NO_MIDDLE_NAME);
  const suffix = SUFFIXES.get(otherNames.at(-1)?.toUpperCase() ?? '');
  const middleNames = suffix ? otherNames.slice(0, -1) : otherNames;
  const fullName = [firstName, ...middleNames.map(punctuateInitial), lastName].map(capitalizeName).join(' ');
  return suffix ? `${fullName} ${suffix}` : fullName;
}

function punctuateInitial(name: string): string {
  return name.length === 1 ? `${name}.` : name;
}

function capitalizeName(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name
    .toLowerCase()
    .replace(/(?:^|[\s'’-])./g, (wordStart) => wordStart.toUpperCase())
    .replace(/\bMc(.)/g, (_match, letter: string) => `Mc${letter.toUpperCase()}`);
}
