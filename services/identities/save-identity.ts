import { uint8ArrayToBase64 } from 'uint8array-extras';

import { assertCertificateCanSign } from '@/core/pki/certificate-usage';
import type { Certificate } from '@/core/pki/certificate.type';
import { PkiError } from '@/core/pki/pki-error';
import type { AccountContext } from '@/services/account-context';
import type { IdentityRecord } from '@/types/identity.type';

interface NewIdentity extends Pick<IdentityRecord, 'type' | 'label' | 'keyRef'> {
  certificate: Certificate;
  issuerCertificates?: readonly Certificate[];
}

/** Returns an unsaved record. Throws the errors of `assertCertificateCanSign`. */
export function createIdentityRecord(
  context: Pick<AccountContext, 'clock' | 'generateId'>,
  { type, label, keyRef, certificate, issuerCertificates = [] }: NewIdentity,
): IdentityRecord {
  const currentTime = context.clock.getCurrentTime();
  assertCertificateCanSign(certificate, currentTime);
  return {
    id: context.generateId(),
    type,
    label,
    keyRef,
    holderName: certificate.displayName,
    certSubject: certificate.subject,
    certIssuer: certificate.issuer,
    serial: certificate.serialNumber,
    notBefore: certificate.notBefore.toISOString(),
    notAfter: certificate.notAfter.toISOString(),
    certDer: uint8ArrayToBase64(certificate.der),
    issuerCertDers: issuerCertificates.map(({ der }) => uint8ArrayToBase64(der)),
    createdAt: currentTime.toISOString(),
  };
}

export function findDuplicateIdentity(
  { stores }: Pick<AccountContext, 'stores'>,
  { type, certDer }: IdentityRecord,
): IdentityRecord | undefined {
  return stores.identities
    .listRecords()
    .find((identity) => identity.type === type && identity.certDer === certDer);
}

export function createIdentityExistsError({ id, label }: IdentityRecord): PkiError {
  return new PkiError('identityExists', `identity ${id} has the same certificate`, { details: { label } });
}

/** Throws `identityExists`. */
export async function saveIdentity(
  context: Pick<AccountContext, 'stores'>,
  identity: IdentityRecord,
): Promise<void> {
  const duplicate = findDuplicateIdentity(context, identity);
  if (duplicate) throw createIdentityExistsError(duplicate);
  await context.stores.identities.saveRecord(identity);
}
