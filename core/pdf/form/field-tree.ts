import type { PDFDict, PDFObject } from 'pdf-lib';

import type { FormFieldKind } from '@/core/pdf/document.type';
import { findAttributeOwner, type PageNode, type TreeNode } from '@/core/pdf/pages/page-tree';
import type { IndirectDictionary } from '@/core/pdf/reader/object-reader';
import { toName } from '@/core/pdf/reader/pdf-name';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { assertNestingDepth } from '@/core/pdf/reader/read-limits';

/** ISO 32000-2 tables 227, 229, 231 and 233. */
export const FIELD_FLAGS = {
  readOnly: 1 << 0,
  required: 1 << 1,
  multiline: 1 << 12,
  password: 1 << 13,
  radio: 1 << 15,
  pushButton: 1 << 16,
  combo: 1 << 17,
  edit: 1 << 18,
  comb: 1 << 24,
};

export interface WidgetNode extends IndirectDictionary {
  /** Null when no page's `/Annots` lists the widget. */
  pageIndex: number | null;
}

/** A terminal field. A field that is merged with its widget is also its own only widget. */
export interface FieldNode extends TreeNode {
  /** `qualifiedName`, followed by a number when an earlier field has the same one. */
  name: string;
  /** The name by which locks refer to the field. */
  qualifiedName: string;
  kind: FormFieldKind | null;
  flags: number;
  widgets: WidgetNode[];
}

export function getAcroForm(revision: PdfRevision): PDFDict | undefined {
  return revision.getDictionary(revision.catalog, 'AcroForm');
}

export function hasFieldFlag(field: Pick<FieldNode, 'flags'>, flag: keyof typeof FIELD_FLAGS): boolean {
  return (field.flags & FIELD_FLAGS[flag]) !== 0;
}

function getFieldKind(fieldType: string | undefined, flags: number): FormFieldKind | null {
  if (fieldType === 'Tx') return 'text';
  if (fieldType === 'Ch') return 'dropdown';
  if (fieldType === 'Sig') return 'signature';
  if (fieldType !== 'Btn') return null;
  if (flags & FIELD_FLAGS.pushButton) return 'pushButton';
  return flags & FIELD_FLAGS.radio ? 'radio' : 'checkbox';
}

/** A widget's own `/P` is optional and often wrong, so viewers go by `/Annots`. */
function mapAnnotationsToPages(revision: PdfRevision, pages: readonly PageNode[]): Map<PDFObject, number> {
  const pageIndexes = new Map<PDFObject, number>();
  pages.forEach((page, pageIndex) => {
    for (const annotation of revision.getArray(page.dictionary, 'Annots')) {
      if (!pageIndexes.has(annotation)) pageIndexes.set(annotation, pageIndex);
    }
  });
  return pageIndexes;
}

/** Returns `qualifiedName`, followed by a number when `useCounts` already has it. */
export function allocateUniqueName(useCounts: Map<string, number>, qualifiedName: string): string {
  let useCount = useCounts.get(qualifiedName) ?? 1;
  let name = qualifiedName;
  while (useCounts.has(name)) name = `${qualifiedName} (${++useCount})`;
  useCounts.set(name, 1).set(qualifiedName, useCount);
  return name;
}

function isWidgetOnly({ dictionary }: IndirectDictionary): boolean {
  return !dictionary.has(toName('T')) && !dictionary.has(toName('Kids'));
}

/** Returns the terminal fields in document order. */
export function readFieldTree(revision: PdfRevision, pages: readonly PageNode[]): FieldNode[] {
  const roots = revision.getIndirectDictionaries(getAcroForm(revision), 'Fields');
  if (roots.length === 0) return [];
  const pageIndexes = mapAnnotationsToPages(revision, pages);
  const visitedDictionaries = new Set<PDFDict>();
  const nameUseCounts = new Map<string, number>();
  const fields: FieldNode[] = [];

  const addField = (node: TreeNode, qualifiedName: string, widgets: IndirectDictionary[]) => {
    const flags = revision.getNumber(findAttributeOwner(node, 'Ff'), 'Ff') ?? 0;
    fields.push({
      reference: node.reference,
      dictionary: node.dictionary,
      ancestors: node.ancestors,
      name: allocateUniqueName(nameUseCounts, qualifiedName || 'Field'),
      qualifiedName,
      kind: getFieldKind(revision.getName(findAttributeOwner(node, 'FT'), 'FT'), flags),
      flags,
      widgets: widgets.map(({ reference, dictionary }) => ({
        reference,
        dictionary,
        pageIndex: pageIndexes.get(reference) ?? null,
      })),
    });
  };

  const visitNode = (node: IndirectDictionary, ancestors: IndirectDictionary[], parentName: string) => {
    const { reference, dictionary } = node;
    if (visitedDictionaries.has(dictionary)) return;
    visitedDictionaries.add(dictionary);
    assertNestingDepth(ancestors.length);
    const partialName = revision.getText(dictionary, 'T') ?? '';
    const qualifiedName =
      parentName && partialName ? `${parentName}.${partialName}` : parentName + partialName;
    revision.budget.consume(qualifiedName.length);
    const children = revision.getIndirectDictionaries(dictionary, 'Kids');
    const widgets = children.length === 0 ? [node] : children.filter(isWidgetOnly);
    if (widgets.length > 0) addField({ reference, dictionary, ancestors }, qualifiedName, widgets);
    for (const child of children) {
      if (!isWidgetOnly(child)) visitNode(child, [node, ...ancestors], qualifiedName);
    }
  };

  for (const root of roots) visitNode(root, [], '');
  return fields;
}
