import {
  type Asn1Element,
  findElement,
  readChildren,
  readExplicit,
  readString,
  requireElement,
} from './asn1-reader';
import { getConstructedContextTag } from './asn1-tag';
import { GeneralNameTag, readExtensionMembers } from './certificate-extensions';
import type { Certificate } from './certificate.type';
import { readDistinguishedName } from './distinguished-name';
import { ExtensionOid } from './oids';

interface GeneralName {
  tag: number;
  /** Canonical, so that values compare as strings. */
  value: string;
}

const PERMITTED_SUBTREES_TAG = getConstructedContextTag(0);
const EXCLUDED_SUBTREES_TAG = getConstructedContextTag(1);
const URI_HOST_PATTERN = /^[^:/?#]+:\/\/(?:[^/?#]*@)?([^:/?#]*)/;

/** RFC 5280 section 4.2.1.10. */
const SUBTREE_MATCHERS = new Map<number, (name: string, subtree: string) => boolean>([
  [GeneralNameTag.directoryName, (name, subtree) => name.startsWith(subtree)],
  [GeneralNameTag.dnsName, (name, subtree) => matchesHost(name, subtree) || name.endsWith(`.${subtree}`)],
  [GeneralNameTag.uri, (name, subtree) => matchesHost(URI_HOST_PATTERN.exec(name)?.[1] ?? '', subtree)],
  [
    GeneralNameTag.email,
    (name, subtree) => name === subtree || matchesHost(name.slice(name.lastIndexOf('@') + 1), subtree),
  ],
]);

/** True when every name of `certificate` satisfies the name constraints of `authority`. */
export function satisfiesNameConstraints(certificate: Certificate, authority: Certificate): boolean {
  const constraints = readExtensionMembers(authority.extensions, ExtensionOid.nameConstraints);
  if (constraints.length === 0) return true;
  const permittedSubtrees = readSubtrees(constraints, PERMITTED_SUBTREES_TAG);
  const excludedSubtrees = readSubtrees(constraints, EXCLUDED_SUBTREES_TAG);
  return listNames(certificate).every((name) => {
    const permitted = permittedSubtrees.filter(({ tag }) => tag === name.tag);
    const excluded = excludedSubtrees.filter(({ tag }) => tag === name.tag);
    const matcher = SUBTREE_MATCHERS.get(name.tag);
    // A constraint on a name form that cannot be evaluated rejects every name of that form.
    if (!matcher) return permitted.length === 0 && excluded.length === 0;
    const containsName = (subtree: GeneralName) => matcher(name.value, subtree.value);
    return (permitted.length === 0 || permitted.some(containsName)) && !excluded.some(containsName);
  });
}

/** A leading period selects the hosts below a domain, and an empty subtree every host. */
function matchesHost(host: string, subtree: string): boolean {
  return subtree === '' || subtree.startsWith('.') ? host.endsWith(subtree) : host === subtree;
}

function readGeneralName(element: Asn1Element): GeneralName {
  const value =
    element.tag === GeneralNameTag.directoryName
      ? readDistinguishedName(readExplicit(element)).canonicalName
      : readString(element).toLowerCase();
  return { tag: element.tag, value };
}

function readSubtrees(constraints: Asn1Element[], tag: number): GeneralName[] {
  const subtrees = findElement(constraints, tag);
  if (!subtrees) return [];
  return readChildren(subtrees).map((subtree) => readGeneralName(requireElement(readChildren(subtree)[0])));
}

function listNames({ canonicalSubject, emailAddresses, extensions }: Certificate): GeneralName[] {
  return [
    ...(canonicalSubject ? [{ tag: GeneralNameTag.directoryName, value: canonicalSubject }] : []),
    ...emailAddresses.map((address) => ({ tag: GeneralNameTag.email, value: address.toLowerCase() })),
    ...readExtensionMembers(extensions, ExtensionOid.subjectAltName).map(readGeneralName),
  ];
}
