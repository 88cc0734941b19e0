import { createMemorySource } from '@/core/byte-source';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import {
  buildRawPdf,
  createFormObjects,
  formatPage,
  formatStream,
  formatWidget,
  type RawObjects,
} from '@/dev/testing/raw-pdf';

import { readDocumentInfo } from './document-info';

function readForm(fields: RawObjects, otherObjects: RawObjects = {}, formEntries = '') {
  const bytes = buildRawPdf({ ...createFormObjects(fields, formEntries), ...otherObjects });
  return readDocumentInfo(nodeCrypto, createMemorySource(bytes));
}

function formatSignedField(method: string, parameters: string): string {
  return formatWidget(
    `/FT /Sig /T (signature) /V << /Reference [<< /TransformMethod /${method} /TransformParams << ${parameters} >> >>] >>`,
  );
}

describe('form fields', () => {
  it('describes a text field', () => {
    const { formFields } = readForm({
      10: formatWidget('/FT /Tx /T (remarks) /TU (Your\\rremarks) /V (a\\rb) /Ff 4098 /MaxLen 40'),
    });

    expect(formFields).toMatchObject([
      {
        name: 'remarks',
        kind: 'text',
        label: 'Your remarks',
        value: 'a\nb',
        isRequired: true,
        isMultiline: true,
        isLocked: false,
        maxLength: 40,
        widgets: [{ pageIndex: 0, rect: { x: 72, y: 600, width: 200, height: 30 }, onValue: null }],
      },
    ]);
  });

  it('inherits the type and the flags from a parent', () => {
    const { formFields } = readForm(
      { 10: '<< /FT /Tx /Ff 1 /T (form) /Kids [11 0 R] >>' },
      { 3: formatPage('/Annots [11 0 R]'), 11: formatWidget('/T (name)') },
    );

    expect(formFields).toMatchObject([{ name: 'form.name', kind: 'text', isLocked: true }]);
  });

  it('derives a missing label from the name', () => {
    expect(readForm({ 10: formatWidget('/FT /Tx /T (lastName_2[0])') }).formFields[0]?.label).toBe(
      'Last Name 2',
    );
  });

  it('describes a radio group by the on-states of its widgets', () => {
    const { formFields } = readForm(
      { 10: '<< /FT /Btn /Ff 32768 /T (branch) /V /1 /Opt [(Army) (Navy)] /Kids [11 0 R 12 0 R] >>' },
      {
        3: formatPage('/Annots [11 0 R 12 0 R]'),
        11: formatWidget('/AP << /N << /Off 4 0 R /0 4 0 R >> >>'),
        12: formatWidget('/AP << /N << /1 4 0 R >> >>'),
      },
    );

    expect(formFields).toMatchObject([
      {
        kind: 'radio',
        value: '1',
        options: [
          { value: '0', label: 'Army' },
          { value: '1', label: 'Navy' },
        ],
      },
    ]);
  });

  it('reads dropdown options with and without display text', () => {
    const { formFields } = readForm({
      10: formatWidget('/FT /Ch /T (state) /Opt [(Other) [(VA) (Virginia)]]'),
    });

    expect(formFields[0]?.options).toEqual([
      { value: 'Other', label: 'Other' },
      { value: 'VA', label: 'Virginia' },
    ]);
  });

  it('makes repeated names unique', () => {
    const { formFields } = readForm({
      10: formatWidget('/FT /Tx /T (a)'),
      11: formatWidget('/FT /Tx /T (a)'),
    });

    expect(formFields.map(({ name }) => name)).toEqual(['a', 'a (2)']);
  });

  it('omits a hidden field', () => {
    expect(readForm({ 10: formatWidget('/FT /Tx /T (a) /F 2') }).formFields).toEqual([]);
  });

  it('terminates on a cyclic field tree', () => {
    expect(readForm({ 10: '<< /FT /Tx /T (a) /Kids [10 0 R] >>' }).formFields).toEqual([]);
  });

  it('locks a field whose XFA binding is not supported', () => {
    const template =
      '<template><subform name="form"><field name="a"><bind match="dataRef" ref="$record.b[*].c"/></field></subform></template>';

    const { formFields } = readForm(
      { 10: formatWidget('/FT /Tx /T (form[0].a[0])') },
      { 20: formatStream(template) },
      '/XFA [(template) 20 0 R]',
    );

    expect(formFields[0]?.isLocked).toBe(true);
  });
});

describe('locks', () => {
  const textFields = {
    11: formatWidget('/FT /Tx /T (Item1)'),
    12: formatWidget('/FT /Tx /T (Item1.detail)'),
    13: formatWidget('/FT /Tx /T (Item10)'),
  };

  it.each([
    ['/Action /Include /Fields [(Item1)]', ['signature', 'Item1', 'Item1.detail']],
    ['/Action /Exclude /Fields [(Item1)]', ['signature', 'Item10']],
    ['/Action /All', ['signature', 'Item1', 'Item1.detail', 'Item10']],
  ])('applies %s', (parameters, expectedNames) => {
    const { formFields } = readForm({ 10: formatSignedField('FieldMDP', parameters), ...textFields });

    expect(formFields.filter(({ isLocked }) => isLocked).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('lists the fields that an unsigned field will lock, without locking them', () => {
    const signatureField = formatWidget(
      '/FT /Sig /T (signature) /Lock << /Action /Include /Fields [(Item10)] >>',
    );

    const { formFields } = readForm({ 10: signatureField, ...textFields });

    expect(formFields[0]?.lockedFieldNames).toEqual(['Item10']);
    expect(formFields.some(({ isLocked }) => isLocked)).toBe(false);
  });
});

describe('permissions', () => {
  it('permits editing an unsigned, unencrypted file', () => {
    expect(readForm({})).toMatchObject({
      permission: 'edit',
      canAddSignatureFields: true,
      isEncrypted: false,
    });
  });

  it.each([
    ['DocMDP', '/P 1', 'readOnly', false],
    ['DocMDP', '/P 2', 'fillAndSign', false],
    ['DocMDP', '/P 3', 'fillAndSign', true],
    ['FieldMDP', '/Action /Include /Fields []', 'fillAndSign', true],
    ['FieldMDP', '/Action /All', 'fillAndSign', false],
    ['FieldMDP', '/Action /All /P 1', 'readOnly', false],
  ])('after a signature with %s %s is %s', (method, parameters, permission, canAddSignatureFields) => {
    expect(readForm({ 10: formatSignedField(method, parameters) })).toMatchObject({
      permission,
      canAddSignatureFields,
    });
  });

  it('follows the publisher of an encrypted form', () => {
    expect(
      readDocumentInfo(nodeCrypto, createMemorySource(buildEncryptedPdf('aes128FillOnly'))),
    ).toMatchObject({
      permission: 'fillAndSign',
      canAddSignatureFields: false,
      isEncrypted: true,
    });
  });
});
