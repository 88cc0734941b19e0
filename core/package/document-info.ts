import type { ByteSource } from '@/core/byte-source';
import type { CryptoProvider } from '@/core/crypto-provider.type';
import { PERMISSION_LEVELS, readRestrictions } from '@/core/pdf/form/field-locks';
import { type FieldNode, getAcroForm, readFieldTree } from '@/core/pdf/form/field-tree';
import { readFormFields } from '@/core/pdf/form/form-fields';
import { readSignedFields } from '@/core/pdf/form/signature-fields';
import { readPages } from '@/core/pdf/pages/page-tree';
import { openPdf, type PdfFile } from '@/core/pdf/reader/pdf-file';
import { readXfaTemplate } from '@/core/pdf/xfa/xfa-packets';

import type { DocumentInfo } from './package.type';

/** Combines the publisher's permissions with the restrictions of the file's signatures. */
export function readPermission(
  { latestRevision, security }: PdfFile,
  fields: readonly FieldNode[],
): Pick<DocumentInfo, 'permission' | 'canAddSignatureFields'> {
  if (!security && readSignedFields(latestRevision, fields).length === 0) {
    return { permission: 'edit', canAddSignatureFields: true };
  }
  const { canFillForms = true, canAddFields = true } = security?.permissions ?? {};
  const { permissionLevel, locksNewFields } = readRestrictions(latestRevision, fields);
  if (!canFillForms || permissionLevel === PERMISSION_LEVELS.noChanges) {
    return { permission: 'readOnly', canAddSignatureFields: false };
  }
  return {
    permission: 'fillAndSign',
    canAddSignatureFields:
      canAddFields && !locksNewFields && permissionLevel !== PERMISSION_LEVELS.fillAndSign,
  };
}

export function readDocumentInfo(crypto: CryptoProvider, source: ByteSource): DocumentInfo {
  const file = openPdf(crypto, source);
  const revision = file.latestRevision;
  const pages = readPages(revision);
  const fields = readFieldTree(revision, pages);
  const xfaTemplate = readXfaTemplate(revision);
  return {
    pages: pages.map(({ geometry }) => geometry),
    formFields: readFormFields(revision, fields).map((field) =>
      xfaTemplate?.getBinding(field.name).kind === 'unsupported' && field.kind !== 'signature'
        ? { ...field, isLocked: true }
        : field,
    ),
    ...readPermission(file, fields),
    isEncrypted: file.security !== null,
    hasCalculations:
      xfaTemplate?.hasCalculations ?? revision.getArray(getAcroForm(revision), 'CO').length > 0,
  };
}
