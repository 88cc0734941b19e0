import { useCallback, useMemo, useState } from 'react';

import type { FieldProblem } from '@/core/package/package.type';
import type { FormWidget } from '@/core/pdf/document.type';
import { useAppearance } from '@/hooks/appearance/use-appearance';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAutosave } from '@/hooks/use-autosave';
import { useViewport } from '@/hooks/viewer/use-viewport';
import type { LoadedPackage } from '@/services/packages/package-content';
import { restoreSigningDraft, saveSigningDraft } from '@/services/signing/draft-storage';
import type { SigningTurn } from '@/services/signing/signing-access';
import {
  type AppliedMark,
  findInitialField,
  getSigningEntries,
  type SigningDraft,
  withMark,
  withSavedAppearance,
  withValue,
} from '@/services/signing/signing-draft';
import { getFocusRect, listFillableFields } from '@/services/signing/signing-fields';
import type { FieldRecord, PackageContent } from '@/types/package-content.type';
import { EMPTY_APPEARANCE } from '@/types/signature-appearance.type';
import type { SigningDraftRecord } from '@/types/signing-draft.type';

export interface SignablePackage extends LoadedPackage {
  storedDraft: SigningDraftRecord | undefined;
}

/** With `navigation` the field's input is revealed and focused. With `input` the user is already on it. */
type SelectionSource = 'initial' | 'navigation' | 'input';

/** An edit also clears the problems of the edited fields. */
function useDraftEditing(createInitialDraft: () => SigningDraft) {
  const [draft, setDraft] = useState(createInitialDraft);
  const [problems, setProblems] = useState<readonly FieldProblem[]>([]);

  const edits = useMemo(() => {
    function clearProblems(fields: readonly FieldRecord[]) {
      setProblems((current) =>
        current.filter(({ fieldName }) => !fields.some(({ name }) => name === fieldName)),
      );
    }
    return {
      setValue: (field: FieldRecord, value: string) => {
        setDraft((current) => withValue(current, field, value));
        clearProblems([field]);
      },
      setMark: (fields: readonly FieldRecord[], appliedMark: AppliedMark | null) => {
        setDraft((current) => withMark(current, fields, appliedMark));
        clearProblems(fields);
      },
    };
  }, []);

  return { draft, problems, setProblems, ...edits };
}

/** The viewer starts on the whole page, so that the signer sees what they sign, and zooms to each later selection. */
function useFieldSelection(pages: PackageContent['pages'], initialField: FieldRecord | undefined) {
  const viewport = useViewport(pages, initialField?.widgets[0]?.pageIndex);
  const [selection, setSelection] = useState<{ fieldName: string | undefined; source: SelectionSource }>({
    fieldName: initialField?.name,
    source: 'initial',
  });
  const [searchQuery, setSearchQuery] = useState('');

  const { zoomToRect } = viewport;
  const selectField = useCallback(
    (field: FieldRecord, source: SelectionSource, widget: FormWidget | undefined = field.widgets[0]) => {
      setSelection({ fieldName: field.name, source });
      if (source === 'navigation') setSearchQuery('');
      if (widget) zoomToRect(widget.pageIndex, getFocusRect(field, widget));
    },
    [zoomToRect],
  );

  return { viewport, selection, selectField, searchQuery, setSearchQuery };
}

/** The state of one signer's turn. With `isPrefilled`, required fields start with the saved appearance. */
export function useSigningForm(
  { record, content, storedDraft }: SignablePackage,
  turn: SigningTurn,
  { isPrefilled = false } = {},
) {
  const context = useAccountContext();
  const userAppearance = useAppearance();
  const appearance = turn.isGuest ? EMPTY_APPEARANCE : userAppearance;
  const signerId = turn.signer.id;
  const fields = useMemo(() => listFillableFields(content, signerId), [content, signerId]);

  const editing = useDraftEditing(() => {
    const restoredDraft = restoreSigningDraft(storedDraft, turn);
    return isPrefilled ? withSavedAppearance(restoredDraft, fields, appearance) : restoredDraft;
  });
  const autosave = useAutosave(editing.draft, (draft) => saveSigningDraft(context, record.id, turn, draft));
  const navigation = useFieldSelection(content.pages, findInitialField(editing.draft, fields));

  return {
    ...editing,
    ...navigation,
    record,
    content,
    turn,
    appearance,
    fields,
    autosave,
    activeField: fields.find(({ name }) => name === navigation.selection.fieldName),
    getSigningInput: () => ({
      packageId: record.id,
      fileHash: record.fileHash,
      signerId,
      ...getSigningEntries(editing.draft, fields),
    }),
  };
}

export type SigningForm = ReturnType<typeof useSigningForm>;
