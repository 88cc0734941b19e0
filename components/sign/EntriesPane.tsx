import { MarkImage } from '@/components/appearance/MarkImage';
import { PreviewPane } from '@/components/reader/PreviewPane';
import { getOverlayFrame } from '@/components/viewer/overlay-frame';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDateSigned } from '@/services/signing/signing-fields';
import type { PageWidget } from '@/services/viewer/page-widgets';

import { ReadOnlyWidget } from './ReadOnlyWidget';

/** The pages with the signer's entries, which cannot be edited here. */
export function EntriesPane({ form }: { form: SigningForm }) {
  const currentTime = useCurrentTime();
  const signerId = form.turn.signer.id;

  function renderWidget(pageWidget: PageWidget, scale: number) {
    const { key, field, rect } = pageWidget;
    if (field.isLocked) return null;

    const mark = form.draft.marks.get(field.name)?.mark;
    if (mark) return <MarkImage key={key} mark={mark} style={getOverlayFrame(rect, scale)} />;

    const isOwnDate = field.type === 'date' && field.signerId === signerId;
    const value = isOwnDate ? formatDateSigned(field, currentTime) : form.draft.values.get(field.name);
    return <ReadOnlyWidget key={key} pageWidget={pageWidget} scale={scale} pendingValue={value} />;
  }

  return (
    <PreviewPane
      title={form.record.title}
      loadedPackage={form}
      signerId={signerId}
      renderWidget={renderWidget}
    />
  );
}
