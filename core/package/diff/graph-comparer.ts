import { PDFArray, PDFDict, PDFNumber, type PDFObject, PDFRef } from 'pdf-lib';
import { areUint8ArraysEqual } from 'uint8array-extras';

import { collectReferences } from '@/core/pdf/reader/object-references';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { decodeTextString, getStringBytes, isPdfString, type PdfString } from '@/core/pdf/reader/pdf-string';
import { findEntry } from '@/core/pdf/reader/revision-layout';
import { StoredStream } from '@/core/pdf/reader/stored-stream';
import { getGenerationNumber } from '@/core/pdf/reader/xref-index';

/** Software that rewrites an object rounds its coordinates, to as few as two decimal places. */
const COORDINATE_TOLERANCE = 0.01;
/** A number below 1 is a color or a scale factor, such as that of a `/FontMatrix`. */
const FRACTION_TOLERANCE = 1e-5;
/** The cost of comparing two values in the work budget. */
const COMPARISON_COST_BYTES = 16;

type OptionalObject = PDFObject | undefined;
type ValuePair = [earlier: OptionalObject, later: OptionalObject];

const referencesByObject = new WeakMap<PDFObject, ValuePair[]>();

/** An object that both revisions share can differ only through the objects that it refers to. */
function pairReferences(object: PDFObject): ValuePair[] {
  let pairs = referencesByObject.get(object);
  if (!pairs) {
    pairs = collectReferences(object).map((reference) => [reference, reference]);
    referencesByObject.set(object, pairs);
  }
  return pairs;
}

function areNumbersEqual(earlier: number, later: number): boolean {
  if (Number.isInteger(earlier)) return earlier === later;
  return Math.abs(earlier - later) <= (Math.abs(earlier) < 1 ? FRACTION_TOLERANCE : COORDINATE_TOLERANCE);
}

/** Acrobat re-encodes the text strings of an object that it rewrites. Binary strings must not change. */
function areStringsEqual(earlier: PdfString, later: PdfString): boolean {
  const text = decodeTextString(earlier);
  if (text !== decodeTextString(later)) return false;
  return !/[\0\uFFFD]/.test(text) || areUint8ArraysEqual(getStringBytes(earlier), getStringBytes(later));
}

/** Compares values of two revisions by what they contain, whatever their object numbers are. */
export class GraphComparer {
  /** Objects that both revisions share, and from which no changed object is reachable. */
  private readonly unchangedObjects = new Set<PDFObject>();

  /** A comparison does not enter the objects in `boundaries`, which have rules of their own. */
  constructor(
    private readonly earlier: PdfRevision,
    private readonly later: PdfRevision,
    private readonly boundaries: ReadonlySet<OptionalObject>,
  ) {}

  isEqual(earlierValue: OptionalObject, laterValue: OptionalObject): boolean {
    const pendingPairs: ValuePair[] = [[earlierValue, laterValue]];
    const visitedPairs = new Map<OptionalObject, OptionalObject[]>();
    for (let pair = pendingPairs.pop(); pair; pair = pendingPairs.pop()) {
      if (pair[0] === pair[1] && this.boundaries.has(pair[0])) continue;
      if (pair[0] !== pair[1] && this.isStaleReference(pair[1])) return false;
      const earlierObject = this.earlier.resolve(pair[0]);
      const laterObject = this.later.resolve(pair[1]);
      if (earlierObject === laterObject && (!earlierObject || this.unchangedObjects.has(earlierObject)))
        continue;
      const visitedObjects = visitedPairs.get(earlierObject) ?? [];
      if (visitedObjects.includes(laterObject)) continue;
      visitedPairs.set(earlierObject, visitedObjects.concat(laterObject));

      const childPairs = this.pairChildren(earlierObject, laterObject);
      if (!childPairs) return false;
      this.later.budget.consume((childPairs.length + visitedObjects.length) * COMPARISON_COST_BYTES);
      childPairs.forEach((childPair) => pendingPairs.push(childPair));
    }
    visitedPairs.forEach((laterObjects, object) => {
      if (object && laterObjects.includes(object)) this.unchangedObjects.add(object);
    });
    return true;
  }

  /** Some viewers resolve a reference with the wrong generation number to null, and others ignore the number. */
  private isStaleReference(value: OptionalObject): boolean {
    if (!(value instanceof PDFRef)) return false;
    return (
      getGenerationNumber(findEntry(this.later.layout, value.objectNumber).entry) !== value.generationNumber
    );
  }

  /** Returns the values that remain to be compared, or null when the objects differ. */
  private pairChildren(earlier: OptionalObject, later: OptionalObject): ValuePair[] | null {
    if (earlier instanceof StoredStream && later instanceof StoredStream) {
      return this.isStreamDataEqual(earlier, later) ? [[earlier.dict, later.dict]] : null;
    }
    if (earlier && earlier === later) return pairReferences(earlier);
    if (earlier instanceof PDFDict && later instanceof PDFDict) {
      const keys = new Set([...earlier.keys(), ...later.keys()]);
      return [...keys].map((key) => [earlier.get(key), later.get(key)]);
    }
    if (earlier instanceof PDFArray && later instanceof PDFArray && earlier.size() === later.size()) {
      return earlier.asArray().map((element, index) => [element, later.get(index)]);
    }
    if (earlier instanceof PDFNumber && later instanceof PDFNumber) {
      return areNumbersEqual(earlier.asNumber(), later.asNumber()) ? [] : null;
    }
    return isPdfString(earlier) && isPdfString(later) && areStringsEqual(earlier, later) ? [] : null;
  }

  private isStreamDataEqual(earlier: StoredStream, later: StoredStream): boolean {
    const length = this.earlier.getNumber(earlier.dict, 'Length');
    // A /Length that reaches past the stream's own revision would take in appended bytes.
    if (earlier === later) return earlier.dataOffset + (length ?? 0) <= earlier.source.size;
    const data = earlier.readData(length);
    this.later.budget.consume(data.length);
    return areUint8ArraysEqual(data, later.readData(length));
  }
}
