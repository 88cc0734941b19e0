import { createEditHistory, MAX_UNDO_COUNT, recordEdit, redoEdit, undoEdit } from './edit-history';

function recordEdits(states: string[], mergeKey?: string) {
  return states.reduce(
    (history, state) => recordEdit(history, state, mergeKey),
    createEditHistory('initial'),
  );
}

describe('edit history', () => {
  it('undoes the last edit', () => {
    expect(undoEdit(recordEdits(['a', 'b'])).present).toBe('a');
  });

  it('redoes an undone edit', () => {
    expect(redoEdit(undoEdit(recordEdits(['a', 'b']))).present).toBe('b');
  });

  it('discards undone edits after a new one', () => {
    expect(recordEdit(undoEdit(recordEdits(['a'])), 'b').future).toEqual([]);
  });

  it('undoes edits with the same mergeKey together', () => {
    expect(undoEdit(recordEdits(['a', 'ab', 'abc'], 'label')).present).toBe('initial');
  });

  it('records nothing for an edit that changes nothing', () => {
    expect(recordEdits(['initial']).past).toEqual([]);
  });

  it('keeps at most MAX_UNDO_COUNT states', () => {
    const states = Array.from({ length: MAX_UNDO_COUNT + 5 }, (_, index) => String(index));

    expect(recordEdits(states).past).toHaveLength(MAX_UNDO_COUNT);
  });
});
