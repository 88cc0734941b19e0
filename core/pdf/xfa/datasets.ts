import { type Document, type Element, XMLSerializer } from '@xmldom/xmldom';

import { PathScope } from './path-scope';
import { listChildElements, parseXml } from './xml';

const DATA_NAMESPACE = 'http://www.xfa.org/schema/xfa-data/1.0/';
const RICH_TEXT_NAMESPACE = 'http://www.w3.org/1999/xhtml';
const MAX_PATH_LENGTH = 4096;

function findDataElement(packetElement: Element): Element | undefined {
  return listChildElements(packetElement).find(({ localName }) => localName === 'data');
}

/** Returns the text of each value node by data path, or null when `datasetsXml` cannot be read. */
export function parseDataValues(datasetsXml: string): Map<string, string> | null {
  const packetElement = parseXml(datasetsXml)?.documentElement;
  if (!packetElement) return null;
  const dataElement = findDataElement(packetElement);
  const dataRoot = dataElement && listChildElements(dataElement)[0];
  const values = new Map<string, string>();
  const queue = dataRoot ? [{ element: dataRoot, path: '' }] : [];
  for (const { element, path } of queue) {
    if (path.length > MAX_PATH_LENGTH) return null;
    const children = listChildElements(element).filter((child) => child.namespaceURI !== RICH_TEXT_NAMESPACE);
    if (children.length === 0) values.set(path, element.textContent ?? '');
    const scope = new PathScope(path);
    for (const child of children) queue.push({ element: child, path: scope.allocatePath(child.tagName) });
  }
  return values;
}

function appendElement(parent: Element, child: Element): Element {
  parent.appendChild(child);
  return child;
}

function findOrCreateNode(document: Document, dataRoot: Element, dataPath: string): Element {
  let node = dataRoot;
  for (const [, name = '', index] of dataPath.matchAll(/\/([^/]+)\[(\d+)\]/g)) {
    const siblings = listChildElements(node).filter(({ tagName }) => tagName === name);
    let child = siblings[Number(index)];
    while (!child) {
      siblings.push(appendElement(node, document.createElementNS(node.namespaceURI, name)));
      child = siblings[Number(index)];
    }
    node = child;
  }
  return node;
}

/** Firefox reads the packet as Latin-1 when it saves a form, which would garble a signed UTF-8 value. */
function escapeNonAsciiText(xml: string): string {
  return xml.replace(/<!\[CDATA\[[^]*?\]\]>|<[^>]*>|([^\0-\x7f])/gu, (markup, character?: string) =>
    character ? `&#${String(character.codePointAt(0))};` : markup,
  );
}

/**
 * Returns `datasetsXml` with the given values, creating missing nodes under a root named `rootName`.
 * Returns null when `datasetsXml` cannot be read.
 */
export function replaceDataValues(
  datasetsXml: string,
  rootName: string,
  valuesByPath: ReadonlyMap<string, string>,
): string | null {
  const document = parseXml(datasetsXml);
  const packetElement = document?.documentElement;
  if (!packetElement) return null;
  const dataElement =
    findDataElement(packetElement) ??
    appendElement(packetElement, document.createElementNS(DATA_NAMESPACE, 'xfa:data'));
  const dataRoot =
    listChildElements(dataElement)[0] ?? appendElement(dataElement, document.createElement(rootName));
  for (const [dataPath, value] of valuesByPath) {
    const node = findOrCreateNode(document, dataRoot, dataPath);
    node.textContent = value;
    node.removeAttribute('xsi:nil');
    node.removeAttribute('xfa:contentType');
  }
  return escapeNonAsciiText(new XMLSerializer().serializeToString(document));
}
