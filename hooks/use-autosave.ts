import { useCallback, useEffect, useState } from 'react';

import { createDraftSaver } from '@/services/prepare/draft-saver';

interface Autosave<Draft> {
  /** The value thrown by the last save, or null. */
  error: unknown;
  retrySave: () => void;
  /** Resolves once `latestDraft` is stored. An outdated draft would overwrite later changes. */
  saveDraft: (latestDraft: Draft) => Promise<void>;
}

/** Saves `draft` whenever it changes, with the first render's `writeDraft`. The first `draft` is not saved. */
export function useAutosave<Draft extends object>(
  draft: Draft,
  writeDraft: (draft: Draft) => Promise<void>,
): Autosave<Draft> {
  const [saveDraft] = useState(() => createDraftSaver(draft, writeDraft));
  const [error, setError] = useState<unknown>(null);

  const startSave = useCallback(() => {
    saveDraft(draft).then(() => setError(null), setError);
  }, [draft, saveDraft]);
  useEffect(startSave, [startSave]);

  return { error, retrySave: startSave, saveDraft };
}
