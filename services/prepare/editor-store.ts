import { createStore } from 'zustand/vanilla';

import type { PlaceableFieldType } from '@/core/package/manifest.schema';
import type { DraftLayout } from '@/services/packages/draft-layout';
import type { SignerRecord } from '@/types/package.type';

import { createEditHistory, type EditHistory, recordEdit } from './edit-history';
import { isOpenFormField } from './field-assignment';

/**
 * What a tap on the page does, and which controls are open. `settings` and `adjust` act on the selected
 * field, and treat taps as `select` does.
 */
export type EditorMode =
  | { kind: 'select' | 'assign' | 'settings' | 'adjust' | 'notices' }
  | { kind: 'place'; type: PlaceableFieldType };

export const SELECT_MODE: EditorMode = { kind: 'select' };

interface EditorState {
  history: EditHistory<DraftLayout>;
  /** Counts undos and redos, after which text inputs must read their values again. */
  restoreCount: number;
  activeSignerId: string | null;
  selectedFieldName: string | null;
  mode: EditorMode;
  activeSignerForm: 'add' | 'edit' | null;
  /** Outlasts the edit form, so that reopening the form for the same signer shows the typed text. */
  editedSignerId: string | null;
}

/** Returns the signer who gets new fields. It is the first signer until one is chosen, or once removed. */
export function getActiveSigner({ history, activeSignerId }: EditorState): SignerRecord {
  const { signers } = history.present;
  const signer = signers.find(({ id }) => id === activeSignerId) ?? signers[0];
  if (!signer) throw new RangeError('A draft layout must have at least one signer');
  return signer;
}

/** The state of one Prepare screen. Its functions never change, so memoized field views can hold them. */
export function createEditorStore(initialLayout: DraftLayout) {
  const store = createStore<EditorState>(() => ({
    history: createEditHistory(initialLayout),
    restoreCount: 0,
    activeSignerId: null,
    selectedFieldName: null,
    mode: SELECT_MODE,
    activeSignerForm: null,
    editedSignerId: null,
  }));
  const getLayout = () => store.getState().history.present;

  return {
    store,
    getLayout,
    applyEdit: (edit: (layout: DraftLayout) => DraftLayout, mergeKey?: string) =>
      store.setState(({ history }) => ({ history: recordEdit(history, edit(history.present), mergeKey) })),
    /** `step` is `undoEdit` or `redoEdit`. */
    restoreLayout: (step: (history: EditHistory<DraftLayout>) => EditHistory<DraftLayout>) =>
      store.setState(({ history, restoreCount }) => ({
        history: step(history),
        restoreCount: restoreCount + 1,
      })),
    setMode: (mode: EditorMode) => store.setState({ mode }),
    openAddSignerForm: () => store.setState({ activeSignerForm: 'add' }),
    openEditSignerForm: (editedSignerId: string) =>
      store.setState({ activeSignerForm: 'edit', editedSignerId }),
    closeSignerForm: () => store.setState({ activeSignerForm: null }),
    selectField: (selectedFieldName: string | null, mode = SELECT_MODE) =>
      store.setState({ selectedFieldName, mode }),
    /** On a form with fields of its own, the following taps assign fields to this signer. */
    selectSigner: (activeSignerId: string) =>
      store.setState({
        activeSignerId,
        selectedFieldName: null,
        mode: getLayout().fields.some(isOpenFormField) ? { kind: 'assign' } : SELECT_MODE,
      }),
  };
}

export type EditorStore = ReturnType<typeof createEditorStore>;
