import {
  PDFArray,
  PDFBool,
  type PDFContext,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  type PDFObject,
  PDFRef,
  PDFString,
} from 'pdf-lib';

import { PdfError } from '@/core/pdf/pdf-error';

import { decodeNameToken, toName } from './pdf-name';
import { assertNestingDepth, MAX_OBJECT_ELEMENT_COUNT } from './read-limits';

const ELEMENT_COST_BYTES = 24;

/** ISO 32000-2 section 7.2.3. */
const WHITESPACE = '[\\0\\t\\n\\f\\r ]';
const REGULAR_CHARACTER = '[^\\0\\t\\n\\f\\r ()<>\\[\\]{}/%]';
const SEPARATOR = `${WHITESPACE}*(?:%[^\\r\\n]*${WHITESPACE}*)*`;
const REFERENCE = `\\d{1,10}${WHITESPACE}+\\d{1,5}${WHITESPACE}+R`;
/** Matches at every position, so it never backtracks into a comment. The token is empty at the end. */
const TOKEN_PATTERN = new RegExp(
  `${SEPARATOR}(/${REGULAR_CHARACTER}*|${REFERENCE}|${REGULAR_CHARACTER}+|<<|>>|[^]|$)`,
  'y',
);
const KEYWORDS = new Map<string, PDFObject>([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
  ['null', PDFNull],
]);
const NUMBER_PATTERN = /^[+-]?(?:\d{1,32}(?:\.\d*)?|\.\d+)$/;
const STRING_DELIMITER_PATTERN = /\\[^]|[()]/g;
const MAX_CACHED_SCALAR_COUNT = 20_000;

/** Names, numbers and references are immutable and repeat often, and pdf-lib constructs them slowly. */
const scalarsByToken = new Map<string, PDFObject>();

function createScalar(token: string): PDFObject | undefined {
  if (token.startsWith('/')) return toName(decodeNameToken(token));
  if (NUMBER_PATTERN.test(token)) return PDFNumber.of(Number(token));
  const reference = /^(\d+)[\s\0]+(\d+)/.exec(token);
  return reference ? PDFRef.of(Number(reference[1]), Number(reference[2])) : KEYWORDS.get(token);
}

/**
 * Parses Latin-1 text into pdf-lib objects, and tolerates the syntax errors that viewers tolerate.
 * pdf-lib's own parser has no depth limit, misreads some names, and reads every stream's data.
 */
export class ObjectParser {
  /** False after a syntax error, from which another reader may recover differently. */
  isConforming = true;
  position: number;
  private elementCount = 0;

  constructor(
    private readonly text: string,
    private readonly context: PDFContext,
    private readonly startPosition = 0,
  ) {
    this.position = startPosition;
  }

  get isAtEnd(): boolean {
    return this.position >= this.text.length;
  }

  /** What the parsing so far costs in the work budget. */
  get costBytes(): number {
    return this.position - this.startPosition + this.elementCount * ELEMENT_COST_BYTES;
  }

  readToken(): string {
    TOKEN_PATTERN.lastIndex = this.position;
    const match = TOKEN_PATTERN.exec(this.text);
    if (match) this.position = TOKEN_PATTERN.lastIndex;
    return match?.[1] ?? '';
  }

  parseObject(): PDFObject {
    return this.parseElement('', 0) ?? PDFNull;
  }

  /** Returns null at `closingToken`, at `endobj` and at the end of the text. */
  private parseElement(closingToken: string, depth: number): PDFObject | null {
    if (++this.elementCount > MAX_OBJECT_ELEMENT_COUNT) {
      throw new PdfError('malformedPdf', `an object has more than ${MAX_OBJECT_ELEMENT_COUNT} elements`);
    }
    const token = this.readToken();
    const cachedScalar = scalarsByToken.get(token);
    if (cachedScalar) return cachedScalar;
    switch (token) {
      case closingToken:
        return null;
      case '':
      case 'endobj':
        this.isConforming = false;
        this.position -= token.length;
        return null;
      case '<<':
        return this.parseDictionary(depth + 1);
      case '[':
        return this.parseArray(depth + 1);
      case '(':
        return this.parseLiteralString();
      case '<':
        return this.parseHexString();
      default:
        return this.parseScalar(token);
    }
  }

  private parseScalar(token: string): PDFObject {
    const scalar = createScalar(token);
    if (scalar) {
      if (scalarsByToken.size === MAX_CACHED_SCALAR_COUNT) scalarsByToken.clear();
      scalarsByToken.set(token, scalar);
      return scalar;
    }
    // A reference that a viewer follows but this parser skips would hide an object from verification.
    if (/^\d*R$/.test(token)) throw new PdfError('malformedPdf', 'an indirect reference is malformed');
    this.isConforming = false;
    const leadingNumber = parseFloat(token);
    return Number.isFinite(leadingNumber) ? PDFNumber.of(leadingNumber) : PDFNull;
  }

  private parseDictionary(depth: number): PDFDict {
    assertNestingDepth(depth);
    const entries = new Map<PDFName, PDFObject>();
    let keyCount = 0;
    for (let key = this.parseElement('>>', depth); key; key = this.parseElement('>>', depth)) {
      keyCount++;
      if (!(key instanceof PDFName)) continue;
      const value = this.parseElement('>>', depth);
      if (!value) break;
      if (entries.has(key) && entries.get(key)?.toString() === value.toString()) keyCount--;
      entries.set(key, value);
    }
    // The counts differ when a key is not a name, has no value, or has two different values.
    this.isConforming &&= entries.size === keyCount;
    return PDFDict.fromMapWithContext(entries, this.context);
  }

  private parseArray(depth: number): PDFArray {
    assertNestingDepth(depth);
    const array = PDFArray.withContext(this.context);
    for (let element = this.parseElement(']', depth); element; element = this.parseElement(']', depth)) {
      array.push(element);
    }
    return array;
  }

  private parseLiteralString(): PDFString {
    let openCount = 1;
    STRING_DELIMITER_PATTERN.lastIndex = this.position;
    while (openCount > 0) {
      const match = STRING_DELIMITER_PATTERN.exec(this.text);
      if (!match) return PDFString.of(this.readUntil(this.text.length));
      if (match[0] === '(') openCount++;
      if (match[0] === ')') openCount--;
    }
    return PDFString.of(this.readUntil(STRING_DELIMITER_PATTERN.lastIndex - 1));
  }

  private parseHexString(): PDFHexString {
    const delimiterIndex = this.text.indexOf('>', this.position);
    return PDFHexString.of(this.readUntil(delimiterIndex < 0 ? this.text.length : delimiterIndex));
  }

  private readUntil(delimiterIndex: number): string {
    const content = this.text.slice(this.position, delimiterIndex);
    this.position = delimiterIndex + 1;
    return content;
  }
}
