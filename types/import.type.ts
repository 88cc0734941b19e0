export type ReceiveOutcome = 'received' | 'identical' | 'updated' | 'earlier' | 'diverged' | 'modified';

export interface ImportResult {
  packageId: string;
  outcome: 'draftCreated' | ReceiveOutcome;
}

export type ImportSource = 'picker' | 'otherApp';

export type ImportState =
  | { status: 'queued' | 'importing' }
  | { status: 'imported'; result: ImportResult }
  | { status: 'failed'; error: unknown };

/** One file's progress through the import queue. */
export interface ImportItem {
  id: string;
  fileName: string;
  source: ImportSource;
  state: ImportState;
}
