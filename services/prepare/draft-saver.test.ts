import { createDraftSaver } from './draft-saver';

const STORED_DRAFT = { text: '' };

function createSaver() {
  const writeDraft = jest.fn<Promise<void>, [{ text: string }]>().mockResolvedValue();
  return { writeDraft, saveDraft: createDraftSaver(STORED_DRAFT, writeDraft) };
}

describe('createDraftSaver', () => {
  it('does not write the draft that is already stored', async () => {
    const { writeDraft, saveDraft } = createSaver();

    await saveDraft(STORED_DRAFT);

    expect(writeDraft).not.toHaveBeenCalled();
  });

  it('skips drafts that are superseded before their turn', async () => {
    const { writeDraft, saveDraft } = createSaver();

    await Promise.all(['a', 'ab', 'abc'].map((text) => saveDraft({ text })));

    expect(writeDraft.mock.calls).toEqual([[{ text: 'abc' }]]);
  });

  it('writes even the original draft again after a failed write', async () => {
    const { writeDraft, saveDraft } = createSaver();
    writeDraft.mockRejectedValueOnce(new Error('disk full'));
    await expect(saveDraft({ text: 'a' })).rejects.toThrow('disk full');

    await saveDraft(STORED_DRAFT);

    expect(writeDraft).toHaveBeenLastCalledWith(STORED_DRAFT);
  });
});
