import type { ReactNode } from 'react';

import { ReadOnlyWidget } from '@/components/sign/ReadOnlyWidget';
import { DocumentViewer } from '@/components/viewer/DocumentViewer';
import { useAppContext } from '@/hooks/use-app-context';
import { useViewport } from '@/hooks/use-viewport';
import type { LoadedPackage } from '@/services/packages/package-content';
import { listPageWidgets, type PageWidget } from '@/services/viewer/page-widgets';

interface PackagePreviewProps {
  /** Has at least one page. */
  loadedPackage: LoadedPackage;
  /** The preview opens at this signer's signature field, or else at the first one. */
  signerId?: string;
  /** By default, draws the fields and values of a draft that the file does not hold yet. */
  renderWidget?: (pageWidget: PageWidget, scale: number) => ReactNode;
}

function renderDraftWidget(pageWidget: PageWidget, scale: number): ReactNode {
  const { isNew, isValueEdited } = pageWidget.field;
  return (
    (isNew || isValueEdited) && <ReadOnlyWidget key={pageWidget.key} pageWidget={pageWidget} scale={scale} />
  );
}

/** A read-only page viewer for the `preview` of a `Screen`. */
export function PackagePreview({
  loadedPackage,
  signerId,
  renderWidget = renderDraftWidget,
}: PackagePreviewProps) {
  const { fields, pages, fileHash } = loadedPackage.content;
  const uri = useAppContext().fileSystem.getUri(loadedPackage.record.pdfPath);
  const signatureFields = fields.filter(({ type }) => type === 'signature');
  const initialField = signatureFields.find((field) => field.signerId === signerId) ?? signatureFields[0];
  const viewport = useViewport(pages, initialField?.widgets[0]?.pageIndex);
  const pageOverlay = listPageWidgets(fields, pages, viewport.pageIndex).map((pageWidget) =>
    renderWidget(pageWidget, viewport.targetTransform.scale),
  );

  return <DocumentViewer key={fileHash} uri={uri} viewport={viewport} pageOverlay={pageOverlay} />;
}
