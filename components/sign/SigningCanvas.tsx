import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { DocumentViewer } from '@/components/viewer/DocumentViewer';
import { useAppContext } from '@/hooks/use-app-context';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useStableCallback } from '@/hooks/use-stable-callback';
import type { PageTouch } from '@/hooks/viewer/use-viewer-gesture';
import { getFieldValue, isFieldFilled } from '@/services/signing/signing-draft';
import { formatDateSigned, isFillableField, isMarkType } from '@/services/signing/signing-fields';
import { listPageWidgets, type PageWidget } from '@/services/viewer/page-widgets';
import { findNearestItem, getDistanceToRect } from '@/services/viewer/rect-math';

import type { FormProps } from './fill-layout-props.type';
import { FillableWidget } from './FillableWidget';
import { ReadOnlyWidget } from './ReadOnlyWidget';

/** The page, with the signer's entries drawn over it. */
export function SigningCanvas({ form, markActions }: FormProps) {
  const { fileSystem, haptics } = useAppContext();
  const currentTime = useCurrentTime();
  const { content, draft, viewport, activeField } = form;
  const signerId = form.turn.signer.id;
  const { scale } = viewport.targetTransform;
  const pageWidgets = useMemo(
    () =>
      listPageWidgets(
        content.fields.filter(({ isLocked }) => !isLocked),
        content.pages,
        viewport.pageIndex,
      ),
    [content, viewport.pageIndex],
  );

  function activateWidget({ field, widget }: PageWidget) {
    form.selectField(field, 'navigation', widget);
    if (isMarkType(field.type) && !isFieldFilled(draft, field)) markActions.signByTap(field, field.type);
    if (widget.onValue !== null) {
      haptics.playFeedback('selection');
      form.setValue(field, getFieldValue(draft, field) === widget.onValue ? '' : widget.onValue);
    }
  }

  // A stable callback keeps the memoized widgets from rendering on each keystroke.
  const handleActivate = useStableCallback(activateWidget);

  /** A tap beside an inactive field only zooms to it, since it may have been meant for a neighbor. */
  function handleTap({ point, touchRadius }: PageTouch) {
    const fillableWidgets = pageWidgets.filter(({ field }) => isFillableField(field, signerId));
    const target = findNearestItem(fillableWidgets, point, touchRadius);
    if (!target) Keyboard.dismiss();
    else if (target.field === activeField || getDistanceToRect(point, target.rect) === 0)
      activateWidget(target);
    else form.selectField(target.field, 'navigation', target.widget);
  }

  const invalidNames = new Set(form.problems.map(({ fieldName }) => fieldName));
  const pageOverlay = pageWidgets.map((pageWidget) => {
    const { key, field } = pageWidget;
    if (!isFillableField(field, signerId)) {
      const isOwnDate = field.type === 'date' && field.signerId === signerId;
      const dateText = isOwnDate ? formatDateSigned(field, currentTime) : undefined;
      return <ReadOnlyWidget key={key} pageWidget={pageWidget} scale={scale} pendingValue={dateText} />;
    }
    return (
      <FillableWidget
        key={key}
        pageWidget={pageWidget}
        scale={scale}
        enteredValue={draft.values.get(field.name)}
        mark={draft.marks.get(field.name)?.mark}
        isFilled={isFieldFilled(draft, field)}
        isActive={field === activeField}
        isInvalid={invalidNames.has(field.name)}
        onActivate={handleActivate}
      />
    );
  });

  return (
    <DocumentViewer
      uri={fileSystem.getUri(form.record.pdfPath)}
      viewport={viewport}
      pageOverlay={pageOverlay}
      onTap={handleTap}
    />
  );
}
