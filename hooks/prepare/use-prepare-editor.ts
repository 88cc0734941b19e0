import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAutosave } from '@/hooks/use-autosave';
import { useViewport } from '@/hooks/viewer/use-viewport';
import { saveDraftLayout } from '@/services/packages/draft-layout';
import { redoEdit, undoEdit } from '@/services/prepare/edit-history';
import { createEditorStore, getActiveSigner } from '@/services/prepare/editor-store';
import { findChangedPageIndexes } from '@/services/prepare/field-editing';
import { withShortName } from '@/services/prepare/signer-name';
import { listPageWidgets } from '@/services/viewer/page-widgets';
import type { PackageContent } from '@/types/package-content.type';
import type { PackageRecord } from '@/types/package.type';

import { useFieldActivation } from './use-field-activation';
import { usePlacementCommands } from './use-placement-commands';

/** The state and commands of the Prepare screen. It reads the stored layout once, and owns it from then on. */
export function usePrepareEditor(record: PackageRecord, content: PackageContent) {
  const context = useAccountContext();
  const [editorStore] = useState(() =>
    createEditorStore({ signers: record.signers, fields: content.fields }),
  );
  const state = useStore(editorStore.store);
  const viewport = useViewport(content.pages);
  const placementCommands = usePlacementCommands(editorStore, viewport, content);
  const activateField = useFieldActivation(editorStore);

  const layout = state.history.present;
  const autosave = useAutosave(layout, (draft) => saveDraftLayout(context, record.id, draft));
  const signers = useMemo(
    () => layout.signers.map((signer) => withShortName(signer, layout.signers)),
    [layout.signers],
  );
  const pageWidgets = useMemo(
    () => listPageWidgets(layout.fields, viewport.pages, viewport.pageIndex),
    [layout.fields, viewport.pages, viewport.pageIndex],
  );

  /** Navigates to the changed page, so that the user sees the change. */
  function restoreAndShow(step: typeof undoEdit) {
    editorStore.restoreLayout(step);
    const pageIndexes = findChangedPageIndexes(layout, editorStore.getLayout());
    if (pageIndexes[0] !== undefined && !pageIndexes.includes(viewport.pageIndex))
      viewport.showPage(pageIndexes[0]);
  }

  return {
    ...placementCommands,
    content: { ...content, fields: layout.fields },
    viewport,
    layout,
    signers,
    pageWidgets,
    mode: state.mode,
    activeSignerForm: state.activeSignerForm,
    editedSigner: layout.signers.find(({ id }) => id === state.editedSignerId),
    restoreCount: state.restoreCount,
    activeSigner: withShortName(getActiveSigner(state), layout.signers),
    /** Undefined when no field is selected, or the selected one is not on the page in view. */
    selectedWidget: pageWidgets.find(({ field }) => field.name === state.selectedFieldName),
    canUndo: state.history.past.length > 0,
    canRedo: state.history.future.length > 0,
    undoEdit: () => restoreAndShow(undoEdit),
    redoEdit: () => restoreAndShow(redoEdit),
    activateField,
    autosave,
    /** Reads the store, because a press can arrive between an edit and the render that shows it. */
    waitUntilSaved: () => autosave.saveDraft(editorStore.getLayout()),
    applyEdit: editorStore.applyEdit,
    setMode: editorStore.setMode,
    selectField: editorStore.selectField,
    selectSigner: editorStore.selectSigner,
    openAddSignerForm: editorStore.openAddSignerForm,
    openEditSignerForm: editorStore.openEditSignerForm,
    closeSignerForm: editorStore.closeSignerForm,
  };
}

export type PrepareEditor = ReturnType<typeof usePrepareEditor>;
