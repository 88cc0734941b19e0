import { MAX_NESTING_DEPTH } from '@/core/pdf/reader/read-limits';

/** A container of the XFA template: a subform, area, page set, exclusion group or field. */
export interface TemplateNode {
  tagName: string;
  /** Empty when unnamed. */
  name: string;
  /** The `match` attribute of its `<bind>`. */
  bindMatch: string;
  /** The `ref` attribute of its `<bind>`. */
  bindReference: string;
  /** For a field, the XML between its tags. */
  innerXml: string;
  children: TemplateNode[];
}

const ATTRIBUTES_PATTERN = `(?:[^>"']|"[^"]*"|'[^']*')*`;
const TAG_NAMES_PATTERN = 'subform|subformSet|area|pageSet|pageArea|exclGroup|field|draw|proto|bind';
const TAG_PATTERN = `<(/?)(${TAG_NAMES_PATTERN})(?=[\\s/>])(${ATTRIBUTES_PATTERN})>?`;
/** These elements hold no bound containers, so the scan jumps to their end tag. */
const LEAF_TAG_NAMES = new Set(['field', 'draw', 'proto']);

const NAME_ATTRIBUTE = /\sname\s*=\s*["']([^"']*)/;
const MATCH_ATTRIBUTE = /\smatch\s*=\s*["']([^"']*)/;
const REFERENCE_ATTRIBUTE = /\sref\s*=\s*["']([^"']*)/;

function createNode(tagName: string, attributes: string): TemplateNode {
  const name = NAME_ATTRIBUTE.exec(attributes)?.[1] ?? '';
  return { tagName, name, bindMatch: 'once', bindReference: '', innerXml: '', children: [] };
}

function applyBindAttributes(node: TemplateNode, attributes: string): void {
  node.bindMatch = MATCH_ATTRIBUTE.exec(attributes)?.[1] ?? 'once';
  node.bindReference = REFERENCE_ATTRIBUTE.exec(attributes)?.[1] ?? '';
}

function createFieldNode(attributes: string, innerXml: string): TemplateNode {
  const node = { ...createNode('field', attributes), innerXml };
  const bindOffset = innerXml.indexOf('<bind');
  if (bindOffset >= 0)
    applyBindAttributes(node, /<bind(\s[^>]*)/.exec(innerXml.slice(bindOffset))?.[1] ?? '');
  return node;
}

/**
 * Returns the root subform, or null when the template has none.
 * Scans for container tags instead of building a DOM: templates reach 2 MB, nearly all of it layout.
 */
export function parseTemplateTree(templateXml: string): TemplateNode | null {
  const documentNode = createNode('template', '');
  const openNodes: TemplateNode[] = [];
  const tagExpression = new RegExp(TAG_PATTERN, 'g');

  for (let tag = tagExpression.exec(templateXml); tag; tag = tagExpression.exec(templateXml)) {
    const [, closingSlash, tagName = '', attributes = ''] = tag;
    const parent = openNodes[openNodes.length - 1] ?? documentNode;
    const isSelfClosing = attributes.endsWith('/');
    if (tagName === 'bind') {
      if (!closingSlash) applyBindAttributes(parent, attributes);
    } else if (LEAF_TAG_NAMES.has(tagName)) {
      if (closingSlash) continue;
      const start = tagExpression.lastIndex;
      const end = isSelfClosing ? start : templateXml.indexOf(`</${tagName}`, start);
      if (end < 0) break;
      if (tagName === 'field')
        parent.children.push(createFieldNode(attributes, templateXml.slice(start, end)));
      tagExpression.lastIndex = end;
    } else if (closingSlash) {
      openNodes.pop();
    } else {
      if (openNodes.length === MAX_NESTING_DEPTH) break;
      const node = createNode(tagName, attributes);
      parent.children.push(node);
      if (!isSelfClosing) openNodes.push(node);
    }
  }
  return documentNode.children[0] ?? null;
}
