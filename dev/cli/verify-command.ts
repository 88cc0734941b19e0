import { type ByteSource, createMemorySource } from '@/core/byte-source';
import { checkImport } from '@/core/package/check-import';
import type { DocumentVerification, VerifyResult } from '@/core/package/verification.type';
import { verifyDocument } from '@/core/package/verify-document';
import { readCertificateBundle } from '@/core/pki/certificate-bundle';
import { permitsIssuing } from '@/core/pki/path-constraints';
import { nodeCrypto } from '@/dev/fakes/node-crypto';

import { readFileBytes, withFileSource } from './files';
import type { VerifyCommand } from './parse-command';

export interface SignatureReport {
  signatures: { signerName: string; verifyResult: VerifyResult }[];
}

/** Returns the file as the app would store it, or throws the app's reason for refusing it. */
export async function importSource(source: ByteSource): Promise<ByteSource> {
  const { repairedBytes } = await checkImport(nodeCrypto, source);
  return repairedBytes ? createMemorySource(repairedBytes) : source;
}

export function createSignatureReport({ signatures }: DocumentVerification): SignatureReport {
  return {
    signatures: signatures.map(({ certificate, verifyResult }) => ({
      signerName: certificate?.subjectCommonName ?? '',
      verifyResult,
    })),
  };
}

export async function runVerifyCommand(
  { filePath, trustAnchorPaths }: VerifyCommand,
  currentTime: Date,
): Promise<SignatureReport> {
  const anchors = (await Promise.all(trustAnchorPaths.map(readFileBytes))).flatMap(readCertificateBundle);
  const trustStore = {
    roots: anchors.filter(permitsIssuing),
    pinnedCertificates: anchors,
    intermediates: [],
  };
  return withFileSource(filePath, async (source) =>
    createSignatureReport(
      await verifyDocument({ crypto: nodeCrypto, trustStore, currentTime }, await importSource(source)),
    ),
  );
}
