export const MAX_UNDO_COUNT = 100;

export interface EditHistory<State> {
  past: readonly State[];
  present: State;
  future: readonly State[];
  /** The `mergeKey` of the edit that produced `present`. */
  mergeKey: string | null;
}

export function createEditHistory<State>(present: State): EditHistory<State> {
  return { past: [], present, future: [], mergeKey: null };
}

/** Consecutive edits with the same `mergeKey`, such as the keystrokes in one input, are undone together. */
export function recordEdit<State>(
  history: EditHistory<State>,
  present: State,
  mergeKey: string | null = null,
): EditHistory<State> {
  if (present === history.present) return history;
  const isMerged = mergeKey !== null && mergeKey === history.mergeKey;
  const past = isMerged ? history.past : [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  return { past, present, future: [], mergeKey };
}

export function undoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  return {
    past: history.past.slice(0, -1),
    present,
    future: [history.present, ...history.future],
    mergeKey: null,
  };
}

export function redoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future, mergeKey: null };
}
