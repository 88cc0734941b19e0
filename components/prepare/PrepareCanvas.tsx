import { Keyboard, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { DocumentViewer } from '@/components/viewer/DocumentViewer';
import { type FieldDrag, usePageDragHandler } from '@/hooks/prepare/use-field-drag';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import type { PageTouch } from '@/hooks/viewer/use-viewer-gesture';
import { findNearestItem } from '@/services/viewer/rect-math';
import type { FieldRecord } from '@/types/package-content.type';

import { AlignmentGuide, PaletteDragImage } from './DragFeedback';
import { getFieldColors } from './field-colors';
import { FieldBox } from './FieldBox';
import { FieldToolbar } from './FieldToolbar';
import { ResizeHandles } from './ResizeHandles';

export interface PrepareCanvasProps {
  uri: string;
  editor: PrepareEditor;
  drag: FieldDrag;
}

/** Any other field opens a sheet, which must wait: such fields can cover a page that a double tap should zoom. */
function isActivatedAtOnce({ isNew, type, signerId }: FieldRecord): boolean {
  return isNew || (type === 'signature' && signerId === null);
}

/** The page with its fields, and the controls of the selected one. */
export function PrepareCanvas({ uri, editor, drag }: PrepareCanvasProps) {
  const { viewport, pageWidgets, selectedWidget, mode } = editor;
  const { preview, viewerRef, paletteType } = drag;
  const dragHandler = usePageDragHandler(editor, drag);
  const findSigner = (field: FieldRecord) => editor.signers.find(({ id }) => id === field.signerId);

  function handleTap({ point, touchRadius }: PageTouch) {
    Keyboard.dismiss();
    const field = findNearestItem(pageWidgets, point, touchRadius)?.field;
    if (mode.kind === 'place') editor.placeFieldAt(mode.type, point);
    else if (field && (isActivatedAtOnce(field) || mode.kind === 'assign')) editor.activateField(field);
    else if (!field && mode.kind !== 'assign') editor.selectField(null);
  }

  function handleSingleTap({ point, touchRadius }: PageTouch) {
    const field = findNearestItem(pageWidgets, point, touchRadius)?.field;
    if (field && !isActivatedAtOnce(field)) editor.activateField(field);
  }

  const fieldBoxes = pageWidgets.map(({ key, field, widget }) => (
    <FieldBox
      key={key}
      field={field}
      widget={widget}
      signer={findSigner(field)}
      page={viewport.page}
      scale={viewport.targetTransform.scale}
      isSelected={field === selectedWidget?.field}
      preview={preview}
      onActivate={editor.activateField}
    />
  ));

  return (
    <Animated.View ref={viewerRef} collapsable={false} style={styles.canvas}>
      <DocumentViewer
        uri={uri}
        viewport={viewport}
        pageOverlay={fieldBoxes}
        onTap={handleTap}
        onSingleTap={handleSingleTap}
        dragHandler={dragHandler}
        isDoubleTapEnabled={mode.kind !== 'assign' && mode.kind !== 'place'}
      >
        <AlignmentGuide axis="x" preview={preview} transform={viewport.transform} />
        <AlignmentGuide axis="y" preview={preview} transform={viewport.transform} />
        {selectedWidget?.field.isNew && (
          <>
            <ResizeHandles
              rect={selectedWidget.rect}
              color={getFieldColors(findSigner(selectedWidget.field)).borderColor}
              preview={preview}
              transform={viewport.transform}
            />
            {mode.kind !== 'adjust' && (
              <FieldToolbar editor={editor} selectedWidget={selectedWidget} preview={preview} />
            )}
          </>
        )}
      </DocumentViewer>
      {paletteType && <PaletteDragImage editor={editor} type={paletteType} preview={preview} />}
    </Animated.View>
  );
}

// The canvas lies above the palette, over which the drag image starts.
const styles = StyleSheet.create({ canvas: { flex: 1, zIndex: 1 } });
