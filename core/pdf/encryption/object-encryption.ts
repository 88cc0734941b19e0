import { PDFArray, PDFDict, PDFName, type PDFObject, PDFRawStream, type PDFRef, PDFStream } from 'pdf-lib';

import { toName } from '@/core/pdf/reader/pdf-name';
import { createLiteralString, getStringBytes, isPdfString } from '@/core/pdf/reader/pdf-string';
import { StoredStream } from '@/core/pdf/reader/stored-stream';

import type { SecurityHandler } from './security-handler';

type ByteTransform = (bytes: Uint8Array) => Uint8Array;

/** A signature's `/Contents` is never encrypted: ISO 32000-2 section 7.6.2. */
function transformDictionary(dictionary: PDFDict, transform: ByteTransform): PDFDict {
  const isSignature = dictionary.has(toName('ByteRange'));
  const entries = dictionary.asMap();
  entries.forEach((value, key) => {
    if (!isSignature || key !== PDFName.Contents) entries.set(key, transformStrings(value, transform));
  });
  return PDFDict.fromMapWithContext(entries, dictionary.context);
}

function transformStrings(object: PDFObject, transform: ByteTransform): PDFObject {
  if (isPdfString(object)) return createLiteralString(transform(getStringBytes(object)));
  if (object instanceof PDFDict) return transformDictionary(object, transform);
  if (!(object instanceof PDFArray)) return object;
  const array = object.clone();
  object.asArray().forEach((element, index) => array.set(index, transformStrings(element, transform)));
  return array;
}

function isStreamEncrypted(security: SecurityHandler, dictionary: PDFDict): boolean {
  const type = dictionary.get(PDFName.Type);
  const filter = dictionary.get(toName('Filter'));
  const firstFilter = filter instanceof PDFArray ? filter.get(0) : filter;
  if (type === toName('XRef') || firstFilter === toName('Crypt')) return false;
  return security.isMetadataEncrypted || type !== toName('Metadata');
}

export function decryptObject(security: SecurityHandler, reference: PDFRef, object: PDFObject): PDFObject {
  const decryptString: ByteTransform = (bytes) => security.stringCipher.decrypt(reference, bytes);
  if (!(object instanceof StoredStream)) return transformStrings(object, decryptString);
  if (!isStreamEncrypted(security, object.dict)) return object;
  const decryptData: ByteTransform = (bytes) => security.streamCipher.decrypt(reference, bytes);
  const dictionary = transformDictionary(object.dict, decryptString);
  return new StoredStream(dictionary, object.source, object.dataOffset, decryptData);
}

/** Returns a copy of `object`, which will be written as `reference`, with strings and stream data encrypted. */
export function encryptObject(security: SecurityHandler, reference: PDFRef, object: PDFObject): PDFObject {
  const encryptString: ByteTransform = (bytes) => security.stringCipher.encrypt(reference, bytes);
  if (!(object instanceof PDFStream)) return transformStrings(object, encryptString);
  if (!isStreamEncrypted(security, object.dict)) return object;
  const data = security.streamCipher.encrypt(reference, object.getContents());
  return PDFRawStream.of(transformDictionary(object.dict, encryptString), data);
}
