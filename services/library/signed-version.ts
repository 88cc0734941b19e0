import { truncateSource } from '@/core/byte-source';
import { readDocumentInfo } from '@/core/package/document-info';
import { PackageError } from '@/core/package/package-error';
import type { PageGeometry } from '@/core/pdf/document.type';
import { withTemporaryPath, writeSourceToFile } from '@/services/files/account-files';
import { verifySource } from '@/services/packages/inspect-file';
import { type PackageDependencies, withLockedPackage } from '@/services/packages/package-content';
import { withPackageFile } from '@/services/packages/package-file';
import { getOutgoingDirectory } from '@/services/sending/outgoing-file';

import { isSignedVersionIntact } from './signature-facts';

interface SignedVersion {
  /** Deleted with the package, or at the next start. */
  path: string;
  pages: PageGeometry[];
  signaturePageIndex: number;
  signerName: string;
}

/** Writes the file as it was when the signature at `signatureIndex` was made. */
export function extractSignedVersion(
  context: PackageDependencies,
  packageId: string,
  signatureIndex: number,
): Promise<SignedVersion> {
  const { crypto, fileSystem } = context;
  return withLockedPackage(context, packageId, ({ record }) =>
    withPackageFile(context, record, async (source) => {
      const signature = (await verifySource(context, source)).signatures[signatureIndex];
      if (!signature?.certificate || !isSignedVersionIntact(signature)) {
        throw new PackageError(
          'documentModified',
          `signatureIndex ${signatureIndex} names no intact signature`,
        );
      }
      const signedSource = truncateSource(source, signature.signedByteCount);
      const path = `${getOutgoingDirectory(context, packageId)}/${record.fileHash}-${signatureIndex}.pdf`;
      if (!fileSystem.hasFile(path)) {
        await withTemporaryPath(context, async (temporaryPath) => {
          await writeSourceToFile(fileSystem, signedSource, temporaryPath);
          await fileSystem.moveFile(temporaryPath, path);
        });
      }
      const { pages, formFields } = readDocumentInfo(crypto, signedSource);
      const signatureField = formFields.find(({ name }) => name === signature.fieldName);
      const signaturePageIndex = signatureField?.widgets[0]?.pageIndex ?? 0;
      return { path, pages, signaturePageIndex, signerName: signature.certificate.displayName };
    }),
  );
}
