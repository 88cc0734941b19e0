import { type Asn1Element, type OptionalElement, readChildren, readOid, readString } from './asn1-reader';
import { NameAttributeOid } from './oids';

export interface DistinguishedName {
  /** Most specific attribute first, as in RFC 4514. */
  text: string;
  /** The most specific common name, or the best substitute when the name has none. */
  commonName: string;
  emailAddresses: string[];
  /**
   * Equal for names that match under RFC 5280 section 7.1. It has one line per relative distinguished name,
   * so a name lies in a subtree exactly when it starts with the subtree's canonical name.
   */
  canonicalName: string;
}

interface NameAttribute {
  oid: string;
  value: string;
}

const ATTRIBUTE_LABELS: Readonly<Record<string, string>> = {
  [NameAttributeOid.commonName]: 'CN',
  [NameAttributeOid.country]: 'C',
  [NameAttributeOid.organization]: 'O',
  [NameAttributeOid.organizationalUnit]: 'OU',
  [NameAttributeOid.emailAddress]: 'E',
  '2.5.4.4': 'SN',
  '2.5.4.5': 'SERIALNUMBER',
  '2.5.4.7': 'L',
  '2.5.4.8': 'ST',
  '2.5.4.9': 'STREET',
  '2.5.4.12': 'T',
  '2.5.4.42': 'GN',
  '0.9.2342.19200300.100.1.1': 'UID',
  '0.9.2342.19200300.100.1.25': 'DC',
};

const COMMON_NAME_SOURCE_OIDS = [
  NameAttributeOid.commonName,
  NameAttributeOid.emailAddress,
  NameAttributeOid.organizationalUnit,
  NameAttributeOid.organization,
];

/** Control characters and bidirectional overrides could make one name display as another. */
const SEPARATOR_PATTERN = /[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu;

export function readDistinguishedName(element: OptionalElement): DistinguishedName {
  const relativeNames = readChildren(element).map((set) => readChildren(set).map(readAttribute));
  const attributes = relativeNames.flat().reverse();
  const getValues = (oid: string) => attributes.filter((item) => item.oid === oid).map(({ value }) => value);
  const text = attributes.map(formatAttribute).join(', ');
  return {
    text,
    commonName: COMMON_NAME_SOURCE_OIDS.flatMap(getValues)[0] ?? text,
    emailAddresses: getValues(NameAttributeOid.emailAddress),
    canonicalName: relativeNames.map(canonicalizeRelativeName).join(''),
  };
}

function readAttribute(element: Asn1Element): NameAttribute {
  const [oid, value] = readChildren(element);
  return { oid: readOid(oid), value: readString(value).replace(SEPARATOR_PATTERN, ' ').trim() };
}

function formatAttribute({ oid, value }: NameAttribute): string {
  return `${ATTRIBUTE_LABELS[oid] ?? oid}=${value.includes(',') ? JSON.stringify(value) : value}`;
}

/** Values hold neither tabs nor line feeds, which makes both unambiguous as delimiters. */
function canonicalizeRelativeName(attributes: NameAttribute[]): string {
  const entries = attributes.map(({ oid, value }) => `${oid}=${value.normalize('NFKC').toLowerCase()}`);
  return `${entries.sort().join('\t')}\n`;
}
