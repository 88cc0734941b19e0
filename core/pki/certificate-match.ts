import { isSameEmail } from '@/core/email-address';
import { foldText } from '@/core/fold-text';

import type { Certificate } from './certificate.type';

const NAME_SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv']);

/** True when the certificate holds the person's email address or name. */
export function doesCertificateMatchPerson(
  certificate: Pick<Certificate, 'displayName' | 'emailAddresses'>,
  person: { name: string; email: string },
): boolean {
  if (certificate.emailAddresses.some((address) => isSameEmail(address, person.email))) return true;
  const certificateWords = getNameWords(certificate.displayName);
  const personWords = getNameWords(person.name);
  return (
    (personWords.length > 0 && certificateWords.join('') === personWords.join('')) ||
    includesFirstAndLastName(personWords, certificateWords) ||
    includesFirstAndLastName(certificateWords, personWords)
  );
}

/** Ignores case, accents, punctuation, suffixes and remarks such as "(Affiliate)". */
function getNameWords(name: string): string[] {
  return foldText(name)
    .replace(/\([^()]*\)/g, '')
    .split(/[\s\d.,-]+/)
    .filter((word) => word !== '' && !NAME_SUFFIXES.has(word));
}

/** Tolerates a rank, a middle name and any word order in `words`. */
function includesFirstAndLastName(words: string[], [firstName, ...otherNames]: string[]): boolean {
  const lastName = otherNames.at(-1);
  if (!firstName || !lastName) return false;
  return words.includes(firstName) && words.includes(lastName);
}
