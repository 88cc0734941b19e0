import type { SignerRecord } from '@/types/package.type';

/** A title, initial or rank, such as "Dr.", "J.", "SSgt", "1LT" or "Capt". */
const NAME_PREFIX_PATTERN = /\.$|\d|^[A-Z]{2}|^(Adm|Amn|Capt|Cdr|Col|Cpl|Dr|Gen|Lt|Maj|Mrs?|Ms|Pvt|Sgt|SrA)$/;

export interface NamedSigner extends SignerRecord {
  /** What to call the signer where space is short. */
  shortName: string;
}

function getFirstWord(name: string): string {
  return name.trim().split(/[\s,]+/)[0] ?? name;
}

/** A short name is the first word of the name, unless that is a title or another signer shares it. */
export function withShortName(signer: SignerRecord, signers: readonly SignerRecord[]): NamedSigner {
  const firstWord = getFirstWord(signer.name);
  const isShared = signers.some((other) => other !== signer && getFirstWord(other.name) === firstWord);
  return { ...signer, shortName: isShared || NAME_PREFIX_PATTERN.test(firstWord) ? signer.name : firstWord };
}
