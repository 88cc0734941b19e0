import { type DateScript, findDateScript } from './date-script';
import { PathScope } from './path-scope';
import { parseTemplateTree, type TemplateNode } from './template-tree';

type XfaBinding =
  /** `dataPath` is relative to the data root, such as `/Page1[0]/name[0]`. */
  { kind: 'bound'; dataPath: string; node: TemplateNode } | { kind: 'unbound' } | { kind: 'unsupported' };

export interface XfaTemplate {
  /** The name to give the data root when the datasets packet has none. */
  rootName: string;
  /** Some field has a calculation script. */
  hasCalculations: boolean;
  /** `fieldName` is the fully qualified name of an AcroForm field. */
  getBinding(fieldName: string): XfaBinding;
  getDateScript(signatureFieldName: string): DateScript | null;
}

type FieldsByPath = Map<string, { node: TemplateNode; binding: XfaBinding }>;

/** Unlike other unnamed containers, a page set numbers its children separately from its siblings. */
const PAGE_SET_NAME = '#pageSet';
const CHILD_REFERENCE = /^\$\.([A-Za-z_][\w-]*)$/;
const XML_NAME = /^[A-Za-z_\u00c0-\ud7ff][\w.\u00c0-\ud7ff-]*$/;

/** `dataScope` is null inside a subform whose own binding is unsupported. */
function bindNode(node: TemplateNode, dataScope: PathScope | null): XfaBinding {
  const { name, bindMatch } = node;
  if (bindMatch === 'none' || (name === '' && bindMatch !== 'dataRef')) return { kind: 'unbound' };
  if (bindMatch !== 'dataRef' && !XML_NAME.test(name)) return { kind: 'unsupported' };
  if (bindMatch === 'global') return { kind: 'bound', dataPath: `/${name}[0]`, node };
  if (!dataScope) return { kind: 'unsupported' };
  if (bindMatch === 'once') return { kind: 'bound', dataPath: dataScope.allocatePath(name), node };
  const childName = CHILD_REFERENCE.exec(node.bindReference)?.[1];
  if (childName === undefined) return { kind: 'unsupported' };
  return { kind: 'bound', dataPath: `${dataScope.path}/${childName}[0]`, node };
}

function getChildDataScope(node: TemplateNode, dataScope: PathScope | null): PathScope | null {
  if (node.tagName !== 'subform') return dataScope;
  const binding = bindNode(node, dataScope);
  if (binding.kind === 'unsupported') return null;
  return binding.kind === 'bound' ? new PathScope(binding.dataPath) : dataScope;
}

function collectBindings(
  parent: TemplateNode,
  formScope: PathScope,
  dataScope: PathScope | null,
  fields: FieldsByPath,
): void {
  for (const node of parent.children) {
    const scopeName = node.name === '' && node.tagName === 'pageSet' ? PAGE_SET_NAME : node.name;
    const childFormScope = scopeName === '' ? formScope : new PathScope(formScope.allocatePath(scopeName));
    if (node.tagName !== 'field' && node.tagName !== 'exclGroup') {
      collectBindings(node, childFormScope, getChildDataScope(node, dataScope), fields);
    } else if (node.name !== '') {
      fields.set(childFormScope.path, { node, binding: bindNode(node, dataScope) });
    }
  }
}

/** Converts `form1[0].#subform[0].a\.b[1]` to `/a.b[1]`: the root and unnamed containers are omitted. */
function convertToFormPath(fieldName: string): string {
  const segments = fieldName.match(/(?:\\\.|[^.])+/g) ?? [];
  return segments
    .filter((segment, index) => index > 0 && (!segment.startsWith('#') || segment.startsWith(PAGE_SET_NAME)))
    .map((segment) => `/${segment.replace(/\\\./g, '.')}`)
    .join('');
}

function hasCalculationScript(templateXml: string): boolean {
  const [, ...calculations] = templateXml.split('<calculate');
  return calculations.some((followingXml) => /^[^>/]*>\s*<script[^>]*[^/]>\s*(?!<\/)\S/.test(followingXml));
}

/** Binds fields to data nodes in document order (XFA 3.3, chapter 4, "Basic Data Binding"). */
export function parseXfaTemplate(templateXml: string): XfaTemplate {
  const root = parseTemplateTree(templateXml);
  const fields: FieldsByPath = new Map();
  if (root) collectBindings(root, new PathScope(''), new PathScope(''), fields);
  const findField = (fieldName: string) => fields.get(convertToFormPath(fieldName));
  return {
    rootName: root?.name || 'form1',
    hasCalculations: hasCalculationScript(templateXml),
    getBinding: (fieldName) => findField(fieldName)?.binding ?? { kind: 'unbound' },
    getDateScript: (fieldName) => findDateScript(findField(fieldName)?.node.innerXml ?? '', templateXml),
  };
}
