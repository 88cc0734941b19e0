import { readFieldValue } from '@/core/pdf/form/field-value';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { buildForm } from '@/dev/testing/filled-form';
import { writerDependencies } from '@/dev/testing/package-builder';
import { getField, openEditor, setFieldText } from '@/dev/testing/pdf-edits';

import { createDocumentEditor, type DocumentEditor } from './document-editor';
import { openPdfForEditing, RevisedSource } from './revised-source';
import { serializeRevision } from './revision-writer';

let firstEditor: DocumentEditor;
let source: RevisedSource;

beforeEach(() => {
  firstEditor = openEditor(buildForm(['/FT /Tx /T (changed)', '/FT /Tx /T (unchanged)']));
  setFieldText('changed', 'saved')(firstEditor);
  source = new RevisedSource(firstEditor.file, serializeRevision(nodeCrypto, firstEditor.file).bytes);
});

function openNextEditor(): DocumentEditor {
  return createDocumentEditor(openPdfForEditing(nodeCrypto, source), writerDependencies.loadUnicodeFont);
}

describe('openPdfForEditing', () => {
  it('does not parse an unchanged object again', () => {
    expect(getField(openNextEditor(), 'unchanged').dictionary).toBe(
      getField(firstEditor, 'unchanged').dictionary,
    );
  });

  it("does not repeat the earlier revision's objects in the next one", () => {
    expect(openNextEditor().context.enumerateIndirectObjects()).toEqual([]);
  });

  it("hides an abandoned editor's changes from the next editor", () => {
    setFieldText('changed', 'abandoned')(openNextEditor());

    const editor = openNextEditor();

    expect(readFieldValue(editor.reader, getField(editor, 'changed'))).toBe('saved');
  });
});
