import type { LoadedPackage } from '@/services/packages/package-content';

import { ReaderScreen, type ReaderScreenProps } from './ReaderScreen';

interface PreviewPaneProps extends Pick<ReaderScreenProps, 'title' | 'renderWidget'> {
  /** Has at least one page. */
  loadedPackage: LoadedPackage;
  /** The pane opens at this signer's signature field, or else at the first one. */
  signerId?: string;
}

/** A package's pages, for the `detail` of `SplitPanes`. */
export function PreviewPane({
  loadedPackage: { record, content },
  signerId,
  ...readerProps
}: PreviewPaneProps) {
  const signatureFields = content.fields.filter(({ type }) => type === 'signature');
  const initialField = signatureFields.find((field) => field.signerId === signerId) ?? signatureFields[0];

  return (
    <ReaderScreen
      key={content.fileHash}
      {...readerProps}
      isPane
      path={record.pdfPath}
      pages={content.pages}
      fields={content.fields}
      initialPageIndex={initialField?.widgets[0]?.pageIndex}
    />
  );
}
