import type { CryptoProvider } from '@/core/crypto-provider.type';

import {
  type Asn1Element,
  createAsn1Error,
  type OptionalElement,
  readChildren,
  readElement,
  readExplicit,
  readOctetString,
  readOid,
} from './asn1-reader';
import { Tag } from './asn1-tag';
import { parseCertificate } from './certificate';
import type { Certificate } from './certificate.type';
import { selectCredential } from './credential-selection';
import { ContentTypeOid } from './oids';
import { decryptSequence } from './pkcs12-decryption';
import { listPasswordEncodings } from './pkcs12-key-derivation';
import { verifyPkcs12Mac } from './pkcs12-mac';
import { PkiError } from './pki-error';
import type { SoftwareCredential } from './software-key';

/** Returns null when the password is incorrect. */
type Decrypt = (algorithm: OptionalElement, ciphertext: OptionalElement) => Promise<Asn1Element | null>;

/** A ContentInfo, SafeBag or CertBag. */
interface TypedValue {
  oid: string;
  value: Asn1Element;
}

/** RFC 7292 section 4.2. */
const KEY_BAG_OID = '1.2.840.113549.1.12.10.1.1';
const SHROUDED_KEY_BAG_OID = '1.2.840.113549.1.12.10.1.2';
const CERTIFICATE_BAG_OID = '1.2.840.113549.1.12.10.1.3';
const X509_CERTIFICATE_OID = '1.2.840.113549.1.9.22.1';

const PFX_VERSION_DER = [Tag.integer, 1, 3];

/** Parses what needs no password (RFC 7292 section 4). Throws `notPkcs12` or `malformedAsn1`. */
export function parsePkcs12Envelope(bytes: Uint8Array): {
  authenticatedSafe: Uint8Array;
  macData: OptionalElement;
} {
  if (!hasPfxHeader(bytes)) throw new PkiError('notPkcs12', 'file does not start with a version 3 PFX');
  const [, contentInfo, macData] = readChildren(readElement(bytes));
  return { authenticatedSafe: readOctetString(readTypedValue(contentInfo).value), macData };
}

/** Returns the file's signing key with its certificate and chain. Throws unless it can sign at `time`. */
export async function readPkcs12(
  crypto: CryptoProvider,
  bytes: Uint8Array,
  password: string,
  time: Date,
): Promise<SoftwareCredential> {
  const { authenticatedSafe, macData } = parsePkcs12Envelope(bytes);
  const passwords = listPasswordEncodings(password);
  const isMacValid =
    macData && (await verifyPkcs12Mac(crypto, { macData, message: authenticatedSafe }, passwords));

  const passwordChecks = isMacValid === undefined ? [] : [isMacValid];
  const decrypt: Decrypt = async (algorithm, ciphertext) => {
    const sequence = await decryptSequence(
      crypto,
      { algorithm, ciphertext: readOctetString(ciphertext) },
      passwords,
    );
    passwordChecks.push(sequence !== null);
    return sequence;
  };
  const bags = await readSafeBags(authenticatedSafe, decrypt);
  const privateKeyDers = await readPrivateKeys(bags, decrypt);
  if (passwordChecks.includes(false)) throw diagnoseFailure(passwordChecks, isMacValid);

  return selectCredential(crypto, privateKeyDers, readCertificates(bags), time);
}

/** A MAC mismatch alone cannot tell a wrong password from a damaged file; a part that decrypts can. */
function diagnoseFailure(passwordChecks: boolean[], isMacValid: boolean | undefined): PkiError {
  if (!passwordChecks.includes(true)) {
    return new PkiError('passwordIncorrect', 'password neither verifies the MAC nor decrypts any part');
  }
  if (isMacValid === false)
    return createAsn1Error('password decrypts the contents, but the MAC does not match');
  return new PkiError('pkcs12MultiplePasswords', 'password decrypts only some of the encrypted parts');
}

/** Looks only at the first bytes, so that a truncated file is reported as damaged. */
function hasPfxHeader(bytes: Uint8Array): boolean {
  const [tag, lengthByte = 0] = bytes;
  const contentStart = 2 + Math.max(0, lengthByte - 0x80);
  return tag === Tag.sequence && PFX_VERSION_DER.every((byte, index) => bytes[contentStart + index] === byte);
}

function readTypedValue(element: OptionalElement): TypedValue {
  const [oid, value] = readChildren(element);
  return { oid: readOid(oid), value: readExplicit(value) };
}

async function readSafeBags(authenticatedSafe: Uint8Array, decrypt: Decrypt): Promise<TypedValue[]> {
  const bagLists: TypedValue[][] = [];
  for (const contentInfo of readChildren(readElement(authenticatedSafe))) {
    const safeContents = await readSafeContents(readTypedValue(contentInfo), decrypt);
    if (safeContents) bagLists.push(readChildren(safeContents).map(readTypedValue));
  }
  return bagLists.flat();
}

async function readSafeContents({ oid, value }: TypedValue, decrypt: Decrypt): Promise<Asn1Element | null> {
  if (oid === ContentTypeOid.data) return readElement(readOctetString(value));
  if (oid !== ContentTypeOid.encryptedData) {
    throw new PkiError('unsupportedAlgorithm', `content type ${oid} is not protected by a password`);
  }
  const [, encryptedContentInfo] = readChildren(value);
  const [, algorithm, ciphertext] = readChildren(encryptedContentInfo);
  return decrypt(algorithm, ciphertext);
}

async function readPrivateKeys(bags: TypedValue[], decrypt: Decrypt): Promise<Uint8Array[]> {
  const privateKeyDers = bags.filter(({ oid }) => oid === KEY_BAG_OID).map(({ value }) => value.bytes);
  for (const { value } of bags.filter(({ oid }) => oid === SHROUDED_KEY_BAG_OID)) {
    const [algorithm, ciphertext] = readChildren(value);
    const privateKey = await decrypt(algorithm, ciphertext);
    if (privateKey) privateKeyDers.push(privateKey.bytes);
  }
  return privateKeyDers;
}

function readCertificates(bags: TypedValue[]): Certificate[] {
  return bags
    .filter(({ oid }) => oid === CERTIFICATE_BAG_OID)
    .map(({ value }) => readTypedValue(value))
    .filter(({ oid }) => oid === X509_CERTIFICATE_OID)
    .map(({ value }) => parseCertificate(readOctetString(value)));
}
