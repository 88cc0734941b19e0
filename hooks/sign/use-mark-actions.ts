import { useState } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { saveHandwriting } from '@/services/appearance/save-handwriting';
import { type AppliedMark, findReusableMark } from '@/services/signing/signing-draft';
import type { FieldRecord } from '@/types/package-content.type';
import type { Handwriting, MarkType } from '@/types/signature-appearance.type';

import type { SigningForm } from './use-signing-form';

interface EditorRequest {
  markType: MarkType;
  initialKind: Handwriting['kind'];
  isSaved: boolean;
  onSubmit: (handwriting: Handwriting) => Promise<void>;
}

/** Fills signature and initials fields. The user's first handwriting of each type becomes their appearance. */
export function useMarkActions({ draft, fields, appearance, turn, selectField, setMark }: SigningForm) {
  const context = useAccountContext();
  const [editorRequest, setEditorRequest] = useState<EditorRequest | null>(null);
  const getReusableMark = (markType: MarkType) => findReusableMark(draft, fields, appearance, markType);

  function applyMark(field: FieldRecord, appliedMark: AppliedMark) {
    context.haptics.playFeedback('impact');
    setMark([field], appliedMark);
  }

  function openEditor(field: FieldRecord, markType: MarkType, initialKind: Handwriting['kind']) {
    const isSaved = !turn.isGuest && appearance[markType] === null;
    async function onSubmit(handwriting: Handwriting) {
      if (isSaved) await saveHandwriting(context, markType, handwriting);
      applyMark(field, { mark: handwriting.mark, method: handwriting.kind === 'drawn' ? 'drawn' : 'tap' });
    }
    selectField(field, 'navigation');
    setEditorRequest({ markType, initialKind, isSaved, onSubmit });
  }

  function signByTap(field: FieldRecord, markType: MarkType) {
    const reusableMark = getReusableMark(markType);
    if (reusableMark) applyMark(field, reusableMark);
    else openEditor(field, markType, turn.isGuest ? 'drawn' : 'typed');
  }

  return { editorRequest, getReusableMark, signByTap, openEditor, closeEditor: () => setEditorRequest(null) };
}

export type MarkActions = ReturnType<typeof useMarkActions>;
