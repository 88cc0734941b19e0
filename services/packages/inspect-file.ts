import type { ByteSource } from '@/core/byte-source';
import { isCodedError } from '@/core/coded-error';
import { computeSourceHash } from '@/core/digest';
import { readDocumentInfo } from '@/core/package/document-info';
import type { DocumentInfo } from '@/core/package/package.type';
import type { DocumentVerification } from '@/core/package/verification.type';
import { verifyDocument } from '@/core/package/verify-document';
import type { AccountContext } from '@/services/account-context';
import { getTrustStore } from '@/services/trust/trust-store';

type InspectionDependencies = Pick<AccountContext, 'clock' | 'crypto' | 'stores'>;

/** Everything that the records of a package derive from its file. */
export interface FileInspection {
  fileHash: string;
  fileSize: number;
  isModified: boolean;
  info: DocumentInfo;
  verification: DocumentVerification;
}

const UNREADABLE_DOCUMENT_INFO: DocumentInfo = {
  pages: [],
  formFields: [],
  permission: 'readOnly',
  canAddSignatureFields: false,
  isEncrypted: false,
  hasCalculations: false,
};

export function verifySource(
  context: InspectionDependencies,
  source: ByteSource,
): Promise<DocumentVerification> {
  return verifyDocument(
    {
      crypto: context.crypto,
      trustStore: getTrustStore(context),
      currentTime: context.clock.getCurrentTime(),
    },
    source,
  );
}

/** A modified file is kept even when its structure is broken, so that the user sees the verdict. */
function readModifiedDocumentInfo({ crypto }: InspectionDependencies, source: ByteSource): DocumentInfo {
  try {
    return { ...readDocumentInfo(crypto, source), permission: 'readOnly', canAddSignatureFields: false };
  } catch (error) {
    if (isCodedError(error)) return UNREADABLE_DOCUMENT_INFO;
    throw error;
  }
}

export async function inspectFile(
  context: InspectionDependencies,
  source: ByteSource,
): Promise<FileInspection> {
  const verification = await verifySource(context, source);
  const isModified = verification.modifications.length > 0;
  return {
    fileHash: computeSourceHash(context.crypto, source),
    fileSize: source.size,
    isModified,
    info: isModified ? readModifiedDocumentInfo(context, source) : readDocumentInfo(context.crypto, source),
    verification,
  };
}
