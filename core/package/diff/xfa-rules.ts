import type { PDFObject } from 'pdf-lib';

import type { Modification } from '@/core/package/verification.type';
import { type FieldNode, getAcroForm } from '@/core/pdf/form/field-tree';
import { readFieldValue } from '@/core/pdf/form/field-value';
import type { PdfRevision } from '@/core/pdf/reader/pdf-revision';
import { convertToDataValue } from '@/core/pdf/xfa/data-value';
import { readPacketXml, readXfaData, readXfaPackets, readXfaTemplate } from '@/core/pdf/xfa/xfa-packets';
import { parseXml } from '@/core/pdf/xfa/xml';

import type { RevisionPair } from './revision-pair';

/** The data, and the state of the form's fields, which Acrobat writes at every save. */
const MUTABLE_PACKET_NAMES = ['datasets', 'form'];

/** Returns the elements of `/XFA`, less the name and stream of one packet of each mutable kind. */
function listImmutableElements(revision: PdfRevision): PDFObject[] {
  const elements = revision.resolveList(revision.get(getAcroForm(revision), 'XFA'));
  const packetNames = elements.map(
    (element, index) => index % 2 === 0 && index + 1 < elements.length && revision.resolveText(element),
  );
  const mutableIndexes = MUTABLE_PACKET_NAMES.map((name) => packetNames.lastIndexOf(name));
  return elements.filter((_element, index) => !mutableIndexes.includes(index - (index % 2)));
}

function areImmutablePacketsUnchanged({ earlier, later, drawingComparer }: RevisionPair): boolean {
  const earlierElements = listImmutableElements(earlier.revision);
  const laterElements = listImmutableElements(later.revision);
  return (
    earlierElements.length === laterElements.length &&
    earlierElements.every((element, index) => drawingComparer.isEqual(element, laterElements[index]))
  );
}

function isPacketUnchanged({ earlier, later, drawingComparer }: RevisionPair, packetName: string): boolean {
  const findPacket = (revision: PdfRevision) => readXfaPackets(revision).get(packetName)?.reference;
  return drawingComparer.isEqual(findPacket(earlier.revision), findPacket(later.revision));
}

/** Acrobat stores a number without the formatting that the field shows. */
function isSameValue(dataText: string, fieldText: string): boolean {
  if (dataText.replace(/\r\n?/g, '\n') === fieldText) return true;
  return (
    /\d/.test(dataText) && /\d/.test(fieldText) && Number(dataText) === Number(fieldText.replace(/[$,]/g, ''))
  );
}

/** Every data node that changed must hold the value of a field that is bound to it. */
function doesDataMatchFields(
  { earlier, later }: RevisionPair,
  editedFields: ReadonlySet<FieldNode>,
): boolean {
  const earlierData = readXfaData(earlier.revision) ?? new Map<string, string>();
  const laterData = readXfaData(later.revision);
  if (!laterData) return false;
  const unexplainedPaths = new Set(
    [...earlierData.keys(), ...laterData.keys()].filter(
      (path) => (earlierData.get(path) ?? '').trim() !== (laterData.get(path) ?? '').trim(),
    ),
  );
  const template = readXfaTemplate(later.revision);
  for (const field of later.fields) {
    const binding = template?.getBinding(field.qualifiedName);
    if (binding?.kind !== 'bound' || !unexplainedPaths.has(binding.dataPath)) continue;
    // A node that was empty may also take the value of a field that did not change.
    if (!editedFields.has(field) && earlierData.get(binding.dataPath)) continue;
    const expectedText = convertToDataValue(
      later.revision,
      field,
      binding.node,
      readFieldValue(later.revision, field),
    );
    if (isSameValue(laterData.get(binding.dataPath) ?? '', expectedText))
      unexplainedPaths.delete(binding.dataPath);
  }
  return unexplainedPaths.size === 0;
}

/** Returns the values that the form packet overrides, or null when the packet is something else. */
function readOverriddenValues(revision: PdfRevision): string[] | null {
  const packet = readXfaPackets(revision).get('form');
  if (!packet) return [];
  const root = parseXml(readPacketXml(revision, packet))?.documentElement;
  if (root?.localName !== 'form') return null;
  return Array.from(
    root.getElementsByTagNameNS('*', 'value'),
    (element) => element.textContent?.trim() ?? '',
  );
}

function doesFormStateMatchFields(
  { earlier, later }: RevisionPair,
  editedFields: ReadonlySet<FieldNode>,
): boolean {
  const permittedValues = [...editedFields]
    .map((field) => readFieldValue(later.revision, field).trim())
    .concat(readOverriddenValues(earlier.revision) ?? [], '');
  const laterValues = readOverriddenValues(later.revision);
  if (editedFields.size === 0 || !laterValues) return false;
  return laterValues.every((value) =>
    permittedValues.some((permittedValue) => isSameValue(value, permittedValue)),
  );
}

/** Acrobat shows a static form's XFA data in place of its field values, so the two must change together. */
export function checkXfa(pair: RevisionPair, editedFields: ReadonlySet<FieldNode>): Modification[] {
  const isPermitted =
    areImmutablePacketsUnchanged(pair) &&
    (isPacketUnchanged(pair, 'datasets') || doesDataMatchFields(pair, editedFields)) &&
    (isPacketUnchanged(pair, 'form') || doesFormStateMatchFields(pair, editedFields));
  return isPermitted ? [] : [{ kind: 'formDataChanged' }];
}
