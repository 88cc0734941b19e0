import { readChildren, readInteger, readOid } from './asn1-reader';
import { getPrimitiveContextTag } from './asn1-tag';
import { readConstraintLimit, readExtensionMembers, readExtensionValue } from './certificate-extensions';
import type { Certificate } from './certificate.type';
import { ExtensionOid } from './oids';

/**
 * The state of RFC 5280 section 6.1.2. Any policy is acceptable to the app, so only the emptiness of
 * valid_policy_tree matters, and the policies that its deepest level expects can stand for it.
 */
interface PolicyState {
  expectedPolicies: ReadonlySet<string>;
  /** Each counts the certificates that may still follow before its restriction applies. */
  explicitPolicy: number;
  policyMapping: number;
  inhibitAnyPolicy: number;
}

const ANY_POLICY = '2.5.29.32.0';
const REQUIRE_EXPLICIT_POLICY_TAG = getPrimitiveContextTag(0);
const INHIBIT_POLICY_MAPPING_TAG = getPrimitiveContextTag(1);

/** `intermediates` starts at the certificate that the root issued. */
export function satisfiesPolicyConstraints(
  intermediates: readonly Certificate[],
  signer: Certificate,
): boolean {
  let state: PolicyState = {
    expectedPolicies: new Set([ANY_POLICY]),
    explicitPolicy: Infinity,
    policyMapping: Infinity,
    inhibitAnyPolicy: Infinity,
  };
  for (const intermediate of intermediates) {
    const mappings = readPolicyMappings(intermediate);
    if (mappings.some((mapping) => Object.values(mapping).includes(ANY_POLICY))) return false;
    const permitsAnyPolicy = state.inhibitAnyPolicy > 0 || intermediate.isSelfIssued;
    const validPolicies = getValidPolicies(intermediate, state.expectedPolicies, permitsAnyPolicy);
    state = {
      ...advanceCounters(state, intermediate),
      expectedPolicies: applyPolicyMappings(validPolicies, mappings, state.policyMapping > 0),
    };
  }
  // Section 6.1.5.
  const requiresPolicy =
    state.explicitPolicy <= 1 || readPolicyLimit(signer, REQUIRE_EXPLICIT_POLICY_TAG) === 0;
  return (
    !requiresPolicy || getValidPolicies(signer, state.expectedPolicies, state.inhibitAnyPolicy > 0).size > 0
  );
}

function readPolicyLimit({ extensions }: Certificate, tag: number): number {
  return readConstraintLimit(extensions, ExtensionOid.policyConstraints, tag);
}

function readPolicyMappings({ extensions }: Certificate) {
  return readExtensionMembers(extensions, ExtensionOid.policyMappings).map((mapping) => {
    const [issuerPolicy, subjectPolicy] = readChildren(mapping);
    return { issuerPolicy: readOid(issuerPolicy), subjectPolicy: readOid(subjectPolicy) };
  });
}

/** Section 6.1.3 (d) and (e). */
function getValidPolicies(
  { extensions }: Certificate,
  expectedPolicies: ReadonlySet<string>,
  permitsAnyPolicy: boolean,
): Set<string> {
  const assertedPolicies = readExtensionMembers(extensions, ExtensionOid.certificatePolicies).map((policy) =>
    readOid(readChildren(policy)[0]),
  );
  const matchedPolicies = assertedPolicies.filter(
    (policy) => policy !== ANY_POLICY && (expectedPolicies.has(policy) || expectedPolicies.has(ANY_POLICY)),
  );
  const inheritsPolicies = permitsAnyPolicy && assertedPolicies.includes(ANY_POLICY);
  return new Set([...matchedPolicies, ...(inheritsPolicies ? expectedPolicies : [])]);
}

/** Section 6.1.4 (b). */
function applyPolicyMappings(
  validPolicies: ReadonlySet<string>,
  mappings: ReturnType<typeof readPolicyMappings>,
  permitsMapping: boolean,
): Set<string> {
  const mappedPolicies = new Set(mappings.map(({ issuerPolicy }) => issuerPolicy));
  const unmappedPolicies = [...validPolicies].filter((policy) => !mappedPolicies.has(policy));
  const subjectPolicies = mappings
    .filter(({ issuerPolicy }) => validPolicies.has(issuerPolicy) || validPolicies.has(ANY_POLICY))
    .map(({ subjectPolicy }) => subjectPolicy);
  return new Set([...unmappedPolicies, ...(permitsMapping ? subjectPolicies : [])]);
}

/** Section 6.1.4 (h) to (j). */
function advanceCounters(state: PolicyState, certificate: Certificate) {
  const decrement = certificate.isSelfIssued ? 0 : 1;
  const advanceCounter = (count: number, limit: number) => Math.min(count - decrement, limit);
  const inhibitAnyPolicy = readExtensionValue(certificate.extensions, ExtensionOid.inhibitAnyPolicy);
  return {
    explicitPolicy: advanceCounter(
      state.explicitPolicy,
      readPolicyLimit(certificate, REQUIRE_EXPLICIT_POLICY_TAG),
    ),
    policyMapping: advanceCounter(
      state.policyMapping,
      readPolicyLimit(certificate, INHIBIT_POLICY_MAPPING_TAG),
    ),
    inhibitAnyPolicy: advanceCounter(
      state.inhibitAnyPolicy,
      inhibitAnyPolicy ? readInteger(inhibitAnyPolicy) : Infinity,
    ),
  };
}
