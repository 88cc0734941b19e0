import type { PlaceableFieldType } from '@/core/package/manifest.schema';
import type { PackageContent } from '@/types/package-content.type';

import { canServeAs, isOpenFormField } from './field-assignment';

export type DocumentFacts = Pick<
  PackageContent,
  'canAddSignatureFields' | 'fields' | 'hasCalculations' | 'permission' | 'signatures'
>;

export type DocumentNotice =
  'alreadySigned' | 'publisherRestricted' | 'noNewSignatureFields' | 'calculations' | 'formFields';

export function canAddField(content: DocumentFacts, type: PlaceableFieldType): boolean {
  return content.permission === 'edit' || (type === 'signature' && content.canAddSignatureFields);
}

/** Whether a field of `type` can be added, or one of the form's own can serve as one. */
export function canPlaceField(content: DocumentFacts, type: PlaceableFieldType, signerId: string): boolean {
  return canAddField(content, type) || content.fields.some((field) => canServeAs(field, type, signerId));
}

export function canTakeSignature(content: DocumentFacts): boolean {
  if (content.permission === 'readOnly') return false;
  return (
    canAddField(content, 'signature') ||
    content.fields.some(({ type, isLocked }) => type === 'signature' && !isLocked)
  );
}

/** Returns what the sender should know about the file, the most important first. */
export function listDocumentNotices(content: DocumentFacts): DocumentNotice[] {
  const notices: DocumentNotice[] = [];
  if (content.hasCalculations) notices.push('calculations');
  if (content.permission !== 'edit')
    notices.push(content.signatures.length > 0 ? 'alreadySigned' : 'publisherRestricted');
  if (!canAddField(content, 'signature')) notices.push('noNewSignatureFields');
  if (content.fields.some(isOpenFormField)) notices.push('formFields');
  return notices;
}
