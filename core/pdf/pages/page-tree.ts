import type { PDFDict } from 'pdf-lib';

import type { PageGeometry, PageRotation, PdfRect } from '@/core/pdf/document.type';
import { PdfError } from '@/core/pdf/pdf-error';
import { hasArea, intersectRects, readRect } from '@/core/pdf/pdf-rect';
import { getReference, type IndirectDictionary, type ObjectReader } from '@/core/pdf/reader/object-reader';
import { toName } from '@/core/pdf/reader/pdf-name';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { assertNestingDepth } from '@/core/pdf/reader/read-limits';

/** US Letter, which viewers assume when `/MediaBox` is missing or empty. */
const DEFAULT_MEDIA_BOX: PdfRect = { x: 0, y: 0, width: 612, height: 792 };
const ROTATIONS: readonly PageRotation[] = [0, 90, 180, 270];

/** A page or a field, which inherits attributes. */
export interface TreeNode extends IndirectDictionary {
  /** Nearest first. */
  ancestors: IndirectDictionary[];
}

export interface PageNode extends TreeNode {
  geometry: PageGeometry;
}

/** Returns the nearest dictionary, from `node` upward, that has the inheritable entry `key`. */
export function findAttributeOwner(node: TreeNode, key: string): PDFDict | undefined {
  const name = toName(key);
  if (node.dictionary.has(name)) return node.dictionary;
  return node.ancestors.find(({ dictionary }) => dictionary.has(name))?.dictionary;
}

/** Viewers ignore an angle that is not a multiple of 90 degrees. */
export function normalizeRotation(degrees: number): PageRotation {
  return ROTATIONS.find((rotation) => (degrees - rotation) % 360 === 0) ?? 0;
}

function readGeometry(reader: ObjectReader, page: TreeNode): PageGeometry {
  const readBox = (key: string) => readRect(reader, findAttributeOwner(page, key), key);
  const declaredMediaBox = readBox('MediaBox');
  const mediaBox = hasArea(declaredMediaBox) ? declaredMediaBox : DEFAULT_MEDIA_BOX;
  const cropBox = intersectRects(readBox('CropBox') ?? mediaBox, mediaBox);
  const degrees = reader.getNumber(findAttributeOwner(page, 'Rotate'), 'Rotate') ?? 0;
  const userUnit = reader.getNumber(page.dictionary, 'UserUnit') ?? 1;
  return {
    cropBox: hasArea(cropBox) ? cropBox : mediaBox,
    rotation: normalizeRotation(degrees),
    userUnit: userUnit > 0 ? userUnit : 1,
  };
}

export function readPages(revision: PdfRevision): PageNode[] {
  const pages: PageNode[] = [];
  const visitedBranches = new Set<PDFDict>();

  const visitNode = ({ reference, dictionary }: IndirectDictionary, ancestors: IndirectDictionary[]) => {
    if (!dictionary.has(toName('Kids'))) {
      const page = { reference, dictionary, ancestors };
      pages.push({ ...page, geometry: readGeometry(revision, page) });
      return;
    }
    assertNestingDepth(ancestors.length);
    if (visitedBranches.has(dictionary)) {
      throw new PdfError('malformedPdf', `the page tree contains ${reference.tag} twice`);
    }
    visitedBranches.add(dictionary);
    const childAncestors = [{ reference, dictionary }, ...ancestors];
    for (const child of revision.getIndirectDictionaries(dictionary, 'Kids'))
      visitNode(child, childAncestors);
  };

  const reference = getReference(revision.catalog, 'Pages');
  const dictionary = revision.resolveDictionary(reference);
  if (reference && dictionary) visitNode({ reference, dictionary }, []);
  if (pages.length === 0) throw new PdfError('malformedPdf', 'the document has no pages');
  return pages;
}
