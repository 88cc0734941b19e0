import type { CryptoProvider } from '@/core/crypto-provider.type';
import type { FormField, PageGeometry, PdfRect, VectorMark } from '@/core/pdf/document.type';

import type { DateFormat } from './date-format';
import type { FieldType, Manifest, ManifestSigner } from './manifest.schema';

export interface WriterDependencies {
  crypto: CryptoProvider;
  /** Loads the TrueType font for text outside WinAnsi. Called only when such text occurs. */
  loadUnicodeFont: () => Promise<Uint8Array>;
}

export const DOCUMENT_PERMISSIONS = ['edit', 'fillAndSign', 'readOnly'] as const;
type DocumentPermission = (typeof DOCUMENT_PERMISSIONS)[number];

/** What a file's latest revision declares. Nothing in it is verified. */
export interface DocumentInfo {
  pages: PageGeometry[];
  formFields: FormField[];
  permission: DocumentPermission;
  canAddSignatureFields: boolean;
  isEncrypted: boolean;
  /** The form has calculation scripts, which the app does not run. */
  hasCalculations: boolean;
}

export interface LayoutField {
  /** The name of an existing form field, or the name to give a new one. */
  name: string;
  type: FieldType;
  label: string;
  required: boolean;
  /** Null leaves an existing field unassigned. */
  signerId: string | null;
  dateFormat?: DateFormat;
  /** Where to create the field. Null for an existing field. */
  placement: { pageIndex: number; rect: PdfRect } | null;
  /** The sender's value. It is written only when it differs from the file's. */
  value: string;
}

export interface PrepareRequest extends Pick<Manifest, 'packageId' | 'title' | 'owner' | 'originalHash'> {
  preparedAt: Date;
  signers: ManifestSigner[];
  fields: LayoutField[];
}

export interface SignerInput {
  signerId: string;
  /** By field name, for this signer's fields and for unassigned ones. An absent field keeps its value. */
  values: Readonly<Record<string, string>>;
  /** By field name, for signature and initials fields. */
  marks: Readonly<Record<string, VectorMark>>;
  /** Also fills the signer's Date signed fields, in the device's time zone. */
  signingTime: Date;
}

export type FieldProblem =
  | { code: 'requiredFieldEmpty' | 'textDoesNotFit' | 'invalidOption'; fieldName: string }
  | { code: 'unsupportedCharacters'; fieldName: string; characters: string };
