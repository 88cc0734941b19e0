import type { PDFDict } from 'pdf-lib';

import type { CryptoProvider } from '@/core/crypto-provider.type';
import { PdfError } from '@/core/pdf/pdf-error';
import type { ObjectReader } from '@/core/pdf/reader/object-reader';
import { getStringBytes, isPdfString } from '@/core/pdf/reader/pdf-string';

import { deriveFileKey, type EncryptionParameters } from './file-key';
import { createObjectCipher, type ObjectCipher } from './object-cipher';

/** ISO 32000-2 table 22. */
const PERMISSION_FLAGS = { print: 1 << 2, modify: 1 << 3, annotate: 1 << 5, fillForms: 1 << 8 };
/** From this `/V` on, crypt filters select the ciphers. */
const CRYPT_FILTER_VERSION = 4;

/** The standard security handler, opened with the empty user password. */
export interface SecurityHandler {
  permissions: { canFillForms: boolean; canAddFields: boolean; canPrint: boolean };
  /** As stored: its strings are not encrypted. */
  encryptionDictionary: PDFDict;
  stringCipher: ObjectCipher;
  streamCipher: ObjectCipher;
  isMetadataEncrypted: boolean;
}

function readKeySize(reader: ObjectReader, encryption: PDFDict): number {
  const version = reader.getNumber(encryption, 'V') ?? 0;
  if (version >= CRYPT_FILTER_VERSION) return 16;
  return version < 2 ? 5 : Math.max(5, (reader.getNumber(encryption, 'Length') ?? 40) >> 3);
}

function readParameters(reader: ObjectReader, trailer: PDFDict, encryption: PDFDict): EncryptionParameters {
  const fileId = reader.resolve(reader.getArray(trailer, 'ID')[0]);
  const readBytes = (key: string) => reader.getBytes(encryption, key) ?? new Uint8Array();
  return {
    handlerRevision: reader.getNumber(encryption, 'R') ?? 0,
    keySizeBytes: readKeySize(reader, encryption),
    ownerEntry: readBytes('O'),
    userEntry: readBytes('U'),
    encryptedUserKey: readBytes('UE'),
    permissionFlags: reader.getNumber(encryption, 'P') ?? 0,
    fileId: isPdfString(fileId) ? getStringBytes(fileId) : new Uint8Array(),
    isMetadataEncrypted: reader.getBoolean(encryption, 'EncryptMetadata') ?? true,
  };
}

function readCipherMethod(reader: ObjectReader, encryption: PDFDict, filterKey: 'StrF' | 'StmF'): string {
  if ((reader.getNumber(encryption, 'V') ?? 0) < CRYPT_FILTER_VERSION) return 'V2';
  const filterName = reader.getName(encryption, filterKey) ?? 'Identity';
  const cryptFilter = reader.getDictionary(reader.getDictionary(encryption, 'CF'), filterName);
  return reader.getName(cryptFilter, 'CFM') ?? 'None';
}

function decodePermissions({
  permissionFlags,
  handlerRevision,
}: EncryptionParameters): SecurityHandler['permissions'] {
  const isPermitted = (flag: number) => (permissionFlags & flag) !== 0;
  const canAnnotate = isPermitted(PERMISSION_FLAGS.annotate);
  return {
    canFillForms: canAnnotate || (handlerRevision >= 3 && isPermitted(PERMISSION_FLAGS.fillForms)),
    canAddFields: canAnnotate && isPermitted(PERMISSION_FLAGS.modify),
    canPrint: isPermitted(PERMISSION_FLAGS.print),
  };
}

/** Returns null for an unencrypted file. `reader` must not decrypt. Throws `encrypted` if a secret is needed. */
export function createSecurityHandler(
  crypto: CryptoProvider,
  reader: ObjectReader,
  trailer: PDFDict,
): SecurityHandler | null {
  const encryption = reader.getDictionary(trailer, 'Encrypt');
  if (!encryption) return null;
  const parameters = readParameters(reader, trailer, encryption);
  const fileKey =
    reader.getName(encryption, 'Filter') === 'Standard' ? deriveFileKey(crypto, parameters) : null;
  if (!fileKey) throw new PdfError('encrypted', 'the file does not open with the empty user password');
  return {
    permissions: decodePermissions(parameters),
    encryptionDictionary: encryption,
    stringCipher: createObjectCipher(crypto, readCipherMethod(reader, encryption, 'StrF'), fileKey),
    streamCipher: createObjectCipher(crypto, readCipherMethod(reader, encryption, 'StmF'), fileKey),
    isMetadataEncrypted: parameters.isMetadataEncrypted,
  };
}
