import { createKeyedMutex } from '@/store/keyed-mutex';

/**
 * Returns a function that resolves once its argument, or a later draft, is stored. Drafts that are
 * superseded while a write is running are skipped, so fast typing never builds a queue of writes.
 */
export function createDraftSaver<Draft extends object>(
  storedDraft: Draft,
  writeDraft: (draft: Draft) => Promise<void>,
): (draft: Draft) => Promise<void> {
  const mutex = createKeyedMutex();
  let latestDraft = storedDraft;
  let savedDraft: Draft | null = storedDraft;

  async function writeLatestDraft(): Promise<void> {
    const draft = latestDraft;
    if (draft === savedDraft) return;
    // A failed write may have stored part of the draft.
    savedDraft = null;
    await writeDraft(draft);
    savedDraft = draft;
  }

  return (draft) => {
    latestDraft = draft;
    return mutex.runExclusive('draft', writeLatestDraft);
  };
}
