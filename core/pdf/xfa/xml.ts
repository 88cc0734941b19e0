import { type Document, DOMParser, Element, type Node, onErrorStopParsing, ParseError } from '@xmldom/xmldom';

/** Returns null when `xml` is not well formed. */
export function parseXml(xml: string): Document | null {
  try {
    return new DOMParser({ locator: false, onError: onErrorStopParsing }).parseFromString(
      xml.trim(),
      'text/xml',
    );
  } catch (error) {
    if (error instanceof ParseError) return null;
    throw error;
  }
}

export function listChildElements(parent: Node): Element[] {
  const elements: Element[] = [];
  for (let child = parent.firstChild; child; child = child.nextSibling) {
    if (child instanceof Element) elements.push(child);
  }
  return elements;
}
