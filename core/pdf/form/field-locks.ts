import type { PDFDict } from 'pdf-lib';

import type { ObjectReader } from '@/core/pdf/reader/object-reader';

import type { FieldNode } from './field-tree';
import { readSignedFields, type SignedField } from './signature-fields';

/** `/P` of a DocMDP transform or of a lock: ISO 32000-2 table 257. */
export const PERMISSION_LEVELS = { noChanges: 1, fillAndSign: 2, annotate: 3 };

/** A signature field's `/Lock`, or the parameters of a FieldMDP transform. */
interface FieldLock {
  /** `/All` is an exclusion list that is empty. */
  action: 'include' | 'exclude';
  fieldNames: ReadonlySet<string>;
}

const LOCK_OF_ALL_FIELDS: FieldLock = { action: 'exclude', fieldNames: new Set() };

/** What the signatures in a revision forbid. */
export interface Restrictions {
  /** The strictest of `PERMISSION_LEVELS` that a signature sets. */
  permissionLevel: number | null;
  /** A lock covers the field, or it is a signed signature field. */
  isFieldLocked: (field: FieldNode) => boolean;
  /** A lock would also cover a field that is added later. */
  locksNewFields: boolean;
}

export function readFieldLock(reader: ObjectReader, lockDictionary: PDFDict | undefined): FieldLock | null {
  const action = reader.getName(lockDictionary, 'Action');
  if (action === 'All') return LOCK_OF_ALL_FIELDS;
  if (action !== 'Include' && action !== 'Exclude') return null;
  const fieldNames = reader
    .getArray(lockDictionary, 'Fields')
    .flatMap((name) => reader.resolveText(name) ?? []);
  return { action: action === 'Include' ? 'include' : 'exclude', fieldNames: new Set(fieldNames) };
}

/** Returns what signing `signatureField` will lock. Permission level 1 locks everything. */
export function readPendingLock(reader: ObjectReader, signatureField: FieldNode): FieldLock | null {
  const lockDictionary = reader.getDictionary(signatureField.dictionary, 'Lock');
  const locksDocument = reader.getNumber(lockDictionary, 'P') === PERMISSION_LEVELS.noChanges;
  return locksDocument ? LOCK_OF_ALL_FIELDS : readFieldLock(reader, lockDictionary);
}

/** A listed name covers that field and its descendants: `a` covers `a.b`, but not `ab`. */
export function isCoveredByLock(lock: FieldLock, qualifiedName: string): boolean {
  let name = qualifiedName;
  while (!lock.fieldNames.has(name) && name.includes('.')) name = name.slice(0, name.lastIndexOf('.'));
  return lock.fieldNames.has(name) === (lock.action === 'include');
}

/** Returns the signature reference dictionaries of `signature` that use the transform `method`. */
function findTransforms(reader: ObjectReader, signature: PDFDict, method: string): PDFDict[] {
  return reader
    .getArray(signature, 'Reference')
    .flatMap((element) => reader.resolveDictionary(element) ?? [])
    .filter((transform) => reader.getName(transform, 'TransformMethod') === method);
}

function findLockDictionaries(
  reader: ObjectReader,
  { field, signature }: SignedField,
): (PDFDict | undefined)[] {
  const transforms = findTransforms(reader, signature.dictionary, 'FieldMDP');
  return [
    reader.getDictionary(field.dictionary, 'Lock'),
    ...transforms.map((transform) => reader.getDictionary(transform, 'TransformParams')),
  ];
}

function readCertificationLevels(reader: ObjectReader, { signature }: SignedField): number[] {
  return findTransforms(reader, signature.dictionary, 'DocMDP').map(
    (transform) =>
      reader.getNumber(reader.getDictionary(transform, 'TransformParams'), 'P') ??
      PERMISSION_LEVELS.fillAndSign,
  );
}

export function readRestrictions(reader: ObjectReader, fields: readonly FieldNode[]): Restrictions {
  const signedFields = readSignedFields(reader, fields);
  const signedReferences = new Set(signedFields.map(({ field }) => field.reference));
  const lockDictionaries = signedFields.flatMap((signedField) => findLockDictionaries(reader, signedField));
  const locks = lockDictionaries.flatMap((dictionary) => readFieldLock(reader, dictionary) ?? []);
  const declaredLevels = [
    ...signedFields.flatMap((signedField) => readCertificationLevels(reader, signedField)),
    ...lockDictionaries.map((dictionary) => reader.getNumber(dictionary, 'P')),
  ];
  return {
    permissionLevel: Object.values(PERMISSION_LEVELS).find((level) => declaredLevels.includes(level)) ?? null,
    isFieldLocked: ({ reference, qualifiedName }) =>
      signedReferences.has(reference) || locks.some((lock) => isCoveredByLock(lock, qualifiedName)),
    locksNewFields: locks.some(({ action }) => action === 'exclude'),
  };
}
