import { type ByteSource, readChunks } from '@/core/byte-source';
import type { CryptoProvider, StreamingDigest } from '@/core/crypto-provider.type';
import { createDocumentEditor, type DocumentEditor } from '@/core/pdf/writer/document-editor';
import { openPdfForEditing, RevisedSource } from '@/core/pdf/writer/revised-source';
import { serializeSignedRevision } from '@/core/pdf/writer/signature-block';
import { getSigningDigestAlgorithm } from '@/core/pki/certificate';
import { assertCertificateCanSign } from '@/core/pki/certificate-usage';
import { createCmsSignature, getMaxCmsSize } from '@/core/pki/cms-signer';
import type { SigningKey } from '@/core/pki/signing-key.type';

import { createFieldError } from './field-error';
import { sortByLockOrder } from './lock-order';
import type { SignerInput, WriterDependencies } from './package.type';
import {
  createSignatureCaption,
  drawHandwriting,
  fillSignerFields,
  lockSignerFields,
  type SignatureCaption,
} from './signer-fields';
import { createSigningPlan, type EditableField, findPlanProblems } from './signer-input';

interface SigningSession {
  crypto: CryptoProvider;
  key: SigningKey;
  caption: SignatureCaption;
  /** Covers the file and the revisions signed so far, so that the file is hashed once. */
  fileDigest: StreamingDigest;
}

/** An optional `/Sig` field without a mark stays unsigned, but the signer always signs at least one. */
function selectSignatureFields(editableFields: readonly EditableField[]): EditableField[] {
  const ownFields = editableFields.filter(({ kind, assignment }) => kind === 'signature' && assignment);
  const markedFields = ownFields.filter(({ mark }) => mark);
  return markedFields.length > 0 ? sortByLockOrder(markedFields) : ownFields.slice(0, 1);
}

async function signField(
  { crypto, key, caption, fileDigest }: SigningSession,
  editor: DocumentEditor,
  signatureField: EditableField,
  lockedFieldNames: readonly string[],
): Promise<Uint8Array> {
  const { signingTime } = caption;
  const node = editor.fields.find(({ name }) => name === signatureField.name);
  if (!node) throw new RangeError(`The document has no field "${signatureField.name}"`);
  await drawHandwriting(editor, { ...signatureField, node }, caption);
  const revision = await serializeSignedRevision(crypto, editor, {
    field: node,
    signerName: key.certificate.subjectCommonName,
    signingTime,
    lockedFieldNames,
    maxContentsSize: getMaxCmsSize(key),
    createContents(revisionRanges) {
      const digest = fileDigest.copy();
      for (const range of revisionRanges) digest.update(range);
      return createCmsSignature(crypto, key, { contentDigest: digest.digest(), signingTime });
    },
  });
  fileDigest.update(revision);
  return revision;
}

/**
 * Returns one signed revision for each of the signer's `/Sig` fields. The first fills and locks their other
 * fields. The caller must have verified that `source` is unmodified.
 */
export async function createSignerRevisions(
  dependencies: WriterDependencies,
  source: ByteSource,
  input: SignerInput,
  key: SigningKey,
): Promise<Uint8Array> {
  const { crypto, loadUnicodeFont } = dependencies;
  assertCertificateCanSign(key.certificate, input.signingTime);
  const plan = createSigningPlan(dependencies, source, input);
  const [problem] = await findPlanProblems(plan);
  if (problem) throw createFieldError(plan.editor, problem);

  const caption = await createSignatureCaption(plan.editor, key.certificate, input.signingTime);
  const signatureFields = selectSignatureFields(plan.editableFields);
  await fillSignerFields(plan, caption);
  const lockedFieldNames = lockSignerFields(plan, signatureFields);

  const fileDigest = crypto.createDigest(getSigningDigestAlgorithm(key.certificate));
  for (const chunk of readChunks(source)) fileDigest.update(chunk);
  const session = { crypto, key, caption, fileDigest };

  let signedSource = source;
  for (const [index, signatureField] of signatureFields.entries()) {
    const editor =
      index === 0
        ? plan.editor
        : createDocumentEditor(openPdfForEditing(crypto, signedSource), loadUnicodeFont);
    const revision = await signField(session, editor, signatureField, index === 0 ? lockedFieldNames : []);
    signedSource = new RevisedSource(editor.file, revision);
  }
  return signedSource.readRange(source.size, signedSource.size - source.size);
}
