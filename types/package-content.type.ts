import { z } from 'zod';

import { DATE_FORMATS } from '@/core/package/date-format';
import { FIELD_TYPES } from '@/core/package/manifest.schema';
import { DOCUMENT_PERMISSIONS } from '@/core/package/package.type';
import { VERIFY_RESULTS } from '@/core/package/verification.type';

const pdfRectSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

export const pageGeometrySchema = z.object({
  cropBox: pdfRectSchema,
  rotation: z.literal([0, 90, 180, 270]),
  userUnit: z.number(),
});

/** See `FormField` in core/pdf for the members that come from the PDF. */
export const fieldRecordSchema = z.object({
  /** The field's name in the PDF, which is its id. */
  name: z.string(),
  /** Null for a form's own field that any signer may fill. */
  signerId: z.string().nullable(),
  type: z.enum(FIELD_TYPES),
  label: z.string(),
  required: z.boolean(),
  dateFormat: z.enum(DATE_FORMATS).optional(),
  /** Placed in Prepare and not yet in the PDF. Such a field has one widget, which can still move. */
  isNew: z.boolean(),
  widgets: z.array(z.object({ pageIndex: z.int(), rect: pdfRectSchema, onValue: z.string().nullable() })),
  value: z.string(),
  /** The sender changed `value` in Prepare, so the rendered page does not show it yet. */
  isValueEdited: z.boolean().optional(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
  isLocked: z.boolean(),
  isMultiline: z.boolean(),
  maxLength: z.int().nullable(),
  lockedFieldNames: z.array(z.string()),
});

export const signatureMethodSchema = z.enum(['tap', 'drawn']);

const signatureRecordSchema = z.object({
  /** The signature field's name, which is this record's id. */
  fieldName: z.string(),
  signerId: z.string().nullable(),
  /** Known only for signatures made on this device. It outlives the identity. */
  identityId: z.string().nullable(),
  method: signatureMethodSchema.nullable(),
  /** Base64. */
  certDer: z.string().nullable(),
  byteRangeHash: z.string().nullable(),
  signedAt: z.iso.datetime().nullable(),
  verifyResult: z.enum(VERIFY_RESULTS),
});

/** The index of one version of a package's file, and a draft's layout. It is loaded when a package opens. */
export const packageContentSchema = z.object({
  /** The package's id. */
  id: z.string(),
  /** The version that this record indexes. The record is rebuilt when it differs from the package's. */
  fileHash: z.string(),
  pages: z.array(pageGeometrySchema),
  permission: z.enum(DOCUMENT_PERMISSIONS),
  canAddSignatureFields: z.boolean(),
  isEncrypted: z.boolean(),
  hasCalculations: z.boolean(),
  fields: z.array(fieldRecordSchema),
  signatures: z.array(signatureRecordSchema),
});

export type FieldRecord = z.infer<typeof fieldRecordSchema>;
export type SignatureRecord = z.infer<typeof signatureRecordSchema>;
export type SignatureMethod = NonNullable<SignatureRecord['method']>;
export type PackageContent = z.infer<typeof packageContentSchema>;
