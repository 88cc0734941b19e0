import { useCallback, useEffect, useState } from 'react';

import { useAccountContext } from '@/hooks/use-account-context';
import { type DraftLayout, saveDraftLayout } from '@/services/packages/draft-layout';
import { createDraftSaver } from '@/services/prepare/draft-saver';

export interface DraftAutosave {
  /** The value thrown by the last save, or null. */
  error: unknown;
  retrySave: () => void;
  /** Resolves once the current layout is stored. */
  waitUntilSaved: () => Promise<void>;
}

/** Saves `layout` whenever it changes. Its first value must be the stored one. */
export function useDraftAutosave(packageId: string, layout: DraftLayout): DraftAutosave {
  const context = useAccountContext();
  const [saveLayout] = useState(() =>
    createDraftSaver(layout, (draft) => saveDraftLayout(context, packageId, draft)),
  );
  const [error, setError] = useState<unknown>(null);

  const startSave = useCallback(() => {
    saveLayout(layout).then(() => setError(null), setError);
  }, [layout, saveLayout]);
  useEffect(startSave, [startSave]);

  return { error, retrySave: startSave, waitUntilSaved: () => saveLayout(layout) };
}
