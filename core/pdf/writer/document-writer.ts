import { PDFArray, PDFDict, PDFName, type PDFObject, PDFRef, PDFStream } from 'pdf-lib';

import { encryptObject } from '@/core/pdf/encryption/object-encryption';
import type { SecurityHandler } from '@/core/pdf/encryption/security-handler';
import { getReference } from '@/core/pdf/reader/object-reader';

import { ObjectSerializer } from './object-serializer';
import { writeXrefTable } from './xref-writer';

/** The comment's bytes above 127 mark the file as binary: ISO 32000-2 section 7.5.2. */
const FILE_HEADER = '%PDF-1.7\n%\xE2\xE3\xCF\xD3\n';

function collectReferences(object: PDFObject, references: Set<PDFRef>): void {
  if (object instanceof PDFRef) {
    references.add(object);
  } else if (object instanceof PDFArray) {
    for (const element of object.asArray()) collectReferences(element, references);
  } else if (object instanceof PDFDict) {
    for (const value of object.values()) collectReferences(value, references);
  } else if (object instanceof PDFStream) {
    for (const [key, value] of object.dict.entries()) {
      if (key !== PDFName.Length) collectReferences(value, references);
    }
  }
}

/** Returns a whole file that holds every object reachable from `trailer`, under its present number. */
export function serializeDocument(trailer: PDFDict, security: SecurityHandler | null): Uint8Array {
  const { context } = trailer;
  const serializer = new ObjectSerializer(0);
  serializer.writeText(FILE_HEADER);
  const encryptionReference = getReference(trailer, 'Encrypt');
  const references = new Set<PDFRef>();
  let largestObjectNumber = 0;
  collectReferences(trailer, references);
  // A Set's iterator also visits members added during the loop.
  for (const reference of references) {
    const isEncryptionDictionary = reference === encryptionReference;
    const object = isEncryptionDictionary ? security?.encryptionDictionary : context.lookup(reference);
    if (!object) continue;
    collectReferences(object, references);
    const isEncrypted = security !== null && !isEncryptionDictionary;
    serializer.writeObject(reference, isEncrypted ? encryptObject(security, reference, object) : object);
    largestObjectNumber = Math.max(largestObjectNumber, reference.objectNumber);
  }
  context.largestObjectNumber = largestObjectNumber;
  writeXrefTable(serializer, trailer);
  return serializer.getBytes();
}
