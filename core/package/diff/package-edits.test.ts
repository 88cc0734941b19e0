import {
  appendArrayElements,
  findOrCreateChildDictionary,
  updateEntries,
} from '@/core/pdf/writer/object-editing';
import { buildSignedPackage } from '@/dev/testing/package-builder';
import {
  appendEdit,
  type DocumentEdit,
  getField,
  getFirstPage,
  listModificationKinds,
  setFieldAppearance,
  setFieldText,
  verifyBytes,
} from '@/dev/testing/pdf-edits';

const replaceContent: DocumentEdit = (editor) =>
  updateEntries(getFirstPage(editor), {
    Contents: editor.context.register(editor.context.stream('BT (Forged) Tj ET')),
  });

const addPage: DocumentEdit = ({ catalog, context }) =>
  appendArrayElements(findOrCreateChildDictionary(catalog, 'Pages'), 'Kids', [
    context.register(context.obj({ Type: 'Page' })),
  ]);

const addAnnotation: DocumentEdit = (editor) => {
  const annotation = editor.context.obj({ Subtype: 'FreeText', Rect: [72, 700, 300, 740] });
  appendArrayElements(getFirstPage(editor), 'Annots', [editor.context.register(annotation)]);
};

const moveWidget: DocumentEdit = (editor) =>
  updateEntries(getField(editor, 'text1'), { Rect: [0, 0, 200, 30] });

const hideWidget: DocumentEdit = (editor) => updateEntries(getField(editor, 'text1'), { F: 2 });

const clearReadOnlyFlag: DocumentEdit = (editor) => updateEntries(getField(editor, 'text1'), { Ff: 0 });

const clearSignature: DocumentEdit = (editor) => updateEntries(getField(editor, 'signature1'), { V: null });

const removeSignatureField: DocumentEdit = ({ catalog, context, fields }) => {
  const references = fields.filter(({ name }) => name !== 'signature1').map(({ reference }) => reference);
  updateEntries(findOrCreateChildDictionary(catalog, 'AcroForm'), { Fields: context.obj(references) });
};

const addScript: DocumentEdit = ({ catalog, context }) =>
  updateEntries(catalog, { OpenAction: context.obj({ S: 'JavaScript' }) });

describe('an edit appended to a package', () => {
  let completed: Uint8Array;

  beforeAll(async () => {
    completed = await buildSignedPackage({ signerCount: 2 });
  });

  it.each([
    ['page content is replaced', replaceContent, { kind: 'pageContentChanged', pageIndex: 0 }],
    ['a page is added', addPage, { kind: 'pagesChanged' }],
    ['an annotation is laid over text', addAnnotation, { kind: 'annotationChanged', pageIndex: 0 }],
    ['a widget is moved', moveWidget, { kind: 'fieldStructureChanged', fieldLabel: 'text 1' }],
    ['a widget is hidden', hideWidget, { kind: 'fieldStructureChanged', fieldLabel: 'text 1' }],
    [
      "an earlier signer's value is changed",
      setFieldText('text1', 'Forged'),
      { kind: 'lockedFieldChanged', fieldLabel: 'text 1' },
    ],
    [
      "an earlier signer's appearance is changed",
      setFieldAppearance('text1'),
      { kind: 'lockedFieldChanged', fieldLabel: 'text 1' },
    ],
    [
      "a signature's appearance is changed",
      setFieldAppearance('signature1'),
      { kind: 'lockedFieldChanged', fieldLabel: 'signature 1' },
    ],
    [
      'a locked field is made writable',
      clearReadOnlyFlag,
      { kind: 'lockedFieldChanged', fieldLabel: 'text 1' },
    ],
    ['a signature is cleared', clearSignature, { kind: 'signatureRemoved', fieldLabel: 'signature 1' }],
    [
      'a signature field is removed',
      removeSignatureField,
      { kind: 'signatureRemoved', fieldLabel: 'signature 1' },
    ],
    ['a script is added', addScript, { kind: 'unexplainedChange' }],
  ])('is a modification when %s', async (_description, edit, expectedModification) => {
    const { signatures, modifications } = await verifyBytes(appendEdit(completed, edit));

    expect(modifications[0]).toEqual(expectedModification);
    expect(signatures.map(({ verifyResult }) => verifyResult)).toEqual(['modified', 'modified']);
  });

  it('is a modification before the first signature', async () => {
    const preparedBytes = await buildSignedPackage({ signedCount: 0 });

    expect(await listModificationKinds(appendEdit(preparedBytes, replaceContent))).toEqual([
      'pageContentChanged',
    ]);
  });

  it('is a modification even when a later revision reverts it', async () => {
    const bytes = appendEdit(
      appendEdit(completed, setFieldText('text1', 'Forged')),
      setFieldText('text1', 'Value 1'),
    );

    expect(await listModificationKinds(bytes)).toEqual(['lockedFieldChanged']);
  });
});
