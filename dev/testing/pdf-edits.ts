import { concatUint8Arrays } from 'uint8array-extras';

import { createMemorySource } from '@/core/byte-source';
import { computeDigest } from '@/core/digest';
import { DECLINE_KEY } from '@/core/package/package-entries';
import type {
  DocumentVerification,
  ModificationKind,
  VerifierDependencies,
  VerifyResult,
} from '@/core/package/verification.type';
import { verifyDocument } from '@/core/package/verify-document';
import type { FieldNode } from '@/core/pdf/form/field-tree';
import type { PageNode } from '@/core/pdf/pages/page-tree';
import { createDocumentEditor, type DocumentEditor } from '@/core/pdf/writer/document-editor';
import { createTextString, updateEntries } from '@/core/pdf/writer/object-editing';
import { serializeRevision, setInfoText } from '@/core/pdf/writer/revision-writer';
import { serializeSignedRevision } from '@/core/pdf/writer/signature-block';
import { createCmsSignature, getMaxCmsSize } from '@/core/pki/cms-signer';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { getTestTrustStore } from '@/dev/fakes/test-pki';

import {
  createTestKey,
  getTestSigner,
  TEST_PACKAGE_ID,
  TEST_SIGNING_TIME,
  writerDependencies,
} from './package-builder';
import { openBytes } from './raw-pdf';

export type DocumentEdit = (editor: DocumentEditor) => void;

export function openEditor(bytes: Uint8Array): DocumentEditor {
  return createDocumentEditor(openBytes(bytes), writerDependencies.loadUnicodeFont);
}

export function getField({ fields }: Pick<DocumentEditor, 'fields'>, fieldName: string): FieldNode {
  const field = fields.find(({ name }) => name === fieldName);
  if (!field) throw new Error(`the document has no field named "${fieldName}"`);
  return field;
}

export function getFirstPage({ pages: [page] }: DocumentEditor): PageNode {
  if (!page) throw new Error('the document has no page');
  return page;
}

export function setFieldText(fieldName: string, text: string): DocumentEdit {
  return (editor) => updateEntries(getField(editor, fieldName), { V: createTextString(text) });
}

export function setFieldAppearance(fieldName: string): DocumentEdit {
  return ({ context, fields }) => {
    const appearance = context.register(context.stream('BT (900) Tj ET'));
    updateEntries(getField({ fields }, fieldName), { AP: context.obj({ N: appearance }) });
  };
}

function applyEdit(bytes: Uint8Array, edit?: DocumentEdit): DocumentEditor {
  const editor = openEditor(bytes);
  edit?.(editor);
  return editor;
}

/** Appends an unsigned revision, as a PDF editor would. */
export function appendEdit(bytes: Uint8Array, edit: DocumentEdit): Uint8Array {
  return concatUint8Arrays([bytes, serializeRevision(nodeCrypto, applyEdit(bytes, edit).file).bytes]);
}

/** Appends a decline that names the signer at position `order`, whether or not it is their turn. */
export function appendDeclineEntry(bytes: Uint8Array, order: number): Uint8Array {
  const decline = {
    packageId: TEST_PACKAGE_ID,
    signerId: getTestSigner(order).id,
    reason: 'Wrong dates',
    declinedAt: TEST_SIGNING_TIME,
  };
  return appendEdit(bytes, ({ file }) => setInfoText(file, DECLINE_KEY, JSON.stringify(decline)));
}

/** Appends a signed revision, as software that ignores the package rules would. */
export async function appendSignedEdit(
  bytes: Uint8Array,
  fieldName: string,
  { edit, lockedFieldNames = [] }: { edit?: DocumentEdit; lockedFieldNames?: string[] } = {},
): Promise<Uint8Array> {
  const editor = applyEdit(bytes, edit);
  const key = await createTestKey();
  const revision = await serializeSignedRevision(nodeCrypto, editor, {
    field: getField(editor, fieldName),
    signerName: key.certificate.displayName,
    signingTime: TEST_SIGNING_TIME,
    lockedFieldNames,
    maxContentsSize: getMaxCmsSize(key),
    createContents: (revisionRanges) => {
      const contentDigest = computeDigest(
        nodeCrypto,
        'sha256',
        concatUint8Arrays([bytes, ...revisionRanges]),
      );
      return createCmsSignature(nodeCrypto, key, { contentDigest, signingTime: TEST_SIGNING_TIME });
    },
  });
  return concatUint8Arrays([bytes, revision]);
}

/** Verifies at `TEST_SIGNING_TIME`, with the test root trusted. */
export async function verifyBytes(
  bytes: Uint8Array,
  overrides: Partial<VerifierDependencies> = {},
): Promise<DocumentVerification> {
  const trustStore = await getTestTrustStore(nodeCrypto);
  return verifyDocument(
    { crypto: nodeCrypto, trustStore, currentTime: TEST_SIGNING_TIME, ...overrides },
    createMemorySource(bytes),
  );
}

export async function listVerifyResults(bytes: Uint8Array): Promise<VerifyResult[]> {
  return (await verifyBytes(bytes)).signatures.map(({ verifyResult }) => verifyResult);
}

export async function listModificationKinds(bytes: Uint8Array): Promise<ModificationKind[]> {
  return (await verifyBytes(bytes)).modifications.map(({ kind }) => kind);
}
