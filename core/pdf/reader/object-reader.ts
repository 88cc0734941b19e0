import { PDFArray, PDFBool, PDFDict, PDFName, PDFNull, PDFNumber, type PDFObject, PDFRef } from 'pdf-lib';

import { getNameText, toName } from './pdf-name';
import { decodeTextBytes, decodeTextString, getStringBytes, isPdfString } from './pdf-string';
import { reversePrediction } from './predictor';
import type { WorkBudget } from './read-limits';
import { StoredStream } from './stored-stream';
import { decodeFilter } from './stream-filters';

export interface IndirectDictionary {
  reference: PDFRef;
  dictionary: PDFDict;
}

export function getReference(dictionary: PDFDict | undefined, key: string): PDFRef | undefined {
  const value = dictionary?.get(toName(key));
  return value instanceof PDFRef ? value : undefined;
}

/** Typed access to PDF objects. An entry that is absent, null or of another type gives undefined. */
export class ObjectReader {
  /** Without `loadObject`, every indirect reference resolves to undefined. */
  constructor(
    readonly budget: WorkBudget,
    private readonly loadObject: (reference: PDFRef) => PDFObject | undefined = () => undefined,
  ) {}

  resolve(value: PDFObject | undefined): PDFObject | undefined {
    const object = value instanceof PDFRef ? this.loadObject(value) : value;
    return object === PDFNull ? undefined : object;
  }

  resolveDictionary(value: PDFObject | undefined): PDFDict | undefined {
    const object = this.resolve(value);
    return object instanceof PDFDict ? object : undefined;
  }

  /** Returns the text of a string, a name or a text stream. */
  resolveText(value: PDFObject | undefined): string | undefined {
    const object = this.resolve(value);
    if (isPdfString(object)) return decodeTextString(object);
    if (object instanceof PDFName) return getNameText(object);
    return object instanceof StoredStream ? decodeTextBytes(this.decodeStream(object)) : undefined;
  }

  /** Returns an array's unresolved elements, or any other object as the only element. */
  resolveList(value: PDFObject | undefined): PDFObject[] {
    const object = this.resolve(value);
    if (object instanceof PDFArray) return object.asArray();
    return object ? [object] : [];
  }

  get(dictionary: PDFDict | undefined, key: string): PDFObject | undefined {
    return this.resolve(dictionary?.get(toName(key)));
  }

  getDictionary(dictionary: PDFDict | undefined, key: string): PDFDict | undefined {
    return this.resolveDictionary(dictionary?.get(toName(key)));
  }

  getStream(dictionary: PDFDict | undefined, key: string): StoredStream | undefined {
    const object = this.get(dictionary, key);
    return object instanceof StoredStream ? object : undefined;
  }

  getName(dictionary: PDFDict | undefined, key: string): string | undefined {
    const object = this.get(dictionary, key);
    return object instanceof PDFName ? getNameText(object) : undefined;
  }

  getNumber(dictionary: PDFDict | undefined, key: string): number | undefined {
    const object = this.get(dictionary, key);
    return object instanceof PDFNumber ? object.asNumber() : undefined;
  }

  getBoolean(dictionary: PDFDict | undefined, key: string): boolean | undefined {
    const object = this.get(dictionary, key);
    return object instanceof PDFBool ? object.asBoolean() : undefined;
  }

  getText(dictionary: PDFDict | undefined, key: string): string | undefined {
    return this.resolveText(dictionary?.get(toName(key)));
  }

  getBytes(dictionary: PDFDict | undefined, key: string): Uint8Array | undefined {
    const object = this.get(dictionary, key);
    return isPdfString(object) ? getStringBytes(object) : undefined;
  }

  /** Returns the unresolved elements, or an empty array. */
  getArray(dictionary: PDFDict | undefined, key: string): PDFObject[] {
    const object = this.get(dictionary, key);
    return object instanceof PDFArray ? object.asArray() : [];
  }

  /** Returns an empty array unless every element is a number. */
  getNumbers(dictionary: PDFDict | undefined, key: string): number[] {
    const elements = this.getArray(dictionary, key).map((element) => this.resolve(element));
    const hasOnlyNumbers = elements.every((element) => element instanceof PDFNumber);
    return hasOnlyNumbers ? elements.map((element) => element.asNumber()) : [];
  }

  /** Returns the elements of an array that are references to dictionaries. */
  getIndirectDictionaries(parent: PDFDict | undefined, key: string): IndirectDictionary[] {
    const children: IndirectDictionary[] = [];
    for (const reference of this.getArray(parent, key)) {
      const dictionary = this.resolveDictionary(reference);
      if (dictionary && reference instanceof PDFRef) children.push({ reference, dictionary });
    }
    return children;
  }

  decodeStream(stream: StoredStream): Uint8Array {
    const parameterList = this.resolveList(this.get(stream.dict, 'DecodeParms'));
    let bytes = stream.readData(this.getNumber(stream.dict, 'Length'));
    this.budget.consume(bytes.length);
    for (const [index, filter] of this.resolveList(this.get(stream.dict, 'Filter')).entries()) {
      const filterName = this.resolveText(filter) ?? '';
      if (filterName === 'Crypt') continue;
      const parameters = this.resolveDictionary(parameterList[index]);
      const componentCount = this.getNumber(parameters, 'Colors') ?? 1;
      bytes = reversePrediction(decodeFilter(filterName, bytes, this.budget), {
        predictor: this.getNumber(parameters, 'Predictor') ?? 1,
        columnCount: this.getNumber(parameters, 'Columns') ?? 1,
        bitsPerPixel: componentCount * (this.getNumber(parameters, 'BitsPerComponent') ?? 8),
      });
    }
    return bytes;
  }
}
