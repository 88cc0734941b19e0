import { useTranslation } from 'react-i18next';

import type { PlaceableFieldType } from '@/core/package/manifest.schema';
import type { DisplayRect, Point } from '@/core/pdf/page-geometry';
import { useAppContext } from '@/hooks/use-app-context';
import { useToast } from '@/hooks/use-toast';
import type { Viewport } from '@/hooks/viewer/use-viewport';
import { canAddField, type DocumentFacts } from '@/services/prepare/document-restrictions';
import { type EditorStore, getActiveSigner } from '@/services/prepare/editor-store';
import { assignFieldAs, canServeAs } from '@/services/prepare/field-assignment';
import { addFields, removeField, updateField } from '@/services/prepare/field-editing';
import {
  createCopiesForOtherPages,
  createDuplicate,
  createField,
  withPlacement,
} from '@/services/prepare/field-placement';
import { getInitialSize } from '@/services/prepare/field-sizes';
import { listPageWidgets } from '@/services/viewer/page-widgets';
import { createCenteredRect, findNearestItem, getRectCenter } from '@/services/viewer/rect-math';
import type { FieldRecord } from '@/types/package-content.type';

/** Where no field can be added, a drop within this many points of a form's own field uses that field. */
const DROP_TOLERANCE = 16;

/** Commands for the fields that Prepare adds. Points and rectangles are on the page in view. */
export function usePlacementCommands(
  { store, getLayout, applyEdit, selectField }: EditorStore,
  { pages, pageIndex }: Viewport,
  content: DocumentFacts,
) {
  const { t } = useTranslation();
  const { generateId, haptics } = useAppContext();
  const showToast = useToast();
  const context = { pages, generateId };

  function confirmPlacement(field: FieldRecord) {
    selectField(field.name);
    haptics.playFeedback('impact');
  }

  function addSelectedField(field: FieldRecord) {
    applyEdit((layout) => addFields(layout, [field]));
    confirmPlacement(field);
  }

  function placeField(type: PlaceableFieldType, rect: DisplayRect) {
    const signerId = getActiveSigner(store.getState()).id;
    const usableFields = getLayout().fields.filter((field) => canServeAs(field, type, signerId));
    const canAdd = canAddField(content, type);
    const usableWidgets = listPageWidgets(usableFields, pages, pageIndex);
    const formField = findNearestItem(usableWidgets, getRectCenter(rect), canAdd ? 0 : DROP_TOLERANCE)?.field;
    if (formField) {
      applyEdit((layout) => assignFieldAs(layout, formField.name, type, signerId));
      confirmPlacement(formField);
    } else if (!canAdd) {
      selectField(null, { kind: 'notices' });
    } else {
      addSelectedField(
        createField(context, { type, label: t(`fields.types.${type}`), signerId }, { pageIndex, rect }),
      );
    }
  }

  function placeFieldAt(type: PlaceableFieldType, center: Point) {
    placeField(type, createCenteredRect(center, getInitialSize(getLayout().fields, pages, pageIndex, type)));
  }

  function moveField(fieldName: string, rect: DisplayRect, mergeKey?: string) {
    applyEdit(
      (layout) => updateField(layout, fieldName, (field) => withPlacement(pages, field, { pageIndex, rect })),
      mergeKey,
    );
  }

  function duplicateField(field: FieldRecord) {
    addSelectedField(createDuplicate(context, field));
  }

  function copyToEveryPage(field: FieldRecord) {
    const copies = createCopiesForOtherPages(context, getLayout().fields, field);
    applyEdit((layout) => addFields(layout, copies));
    showToast({ title: t('prepare.field.copiedToPages', { count: copies.length }) });
  }

  function deleteField(field: FieldRecord) {
    applyEdit((layout) => removeField(layout, field.name));
    selectField(null);
  }

  return { placeField, placeFieldAt, moveField, duplicateField, copyToEveryPage, deleteField };
}
