import { listModificationKinds } from '@/dev/testing/pdf-edits';
import { appendRawRevision, formatStream, formatWidget, type RawObjects } from '@/dev/testing/raw-pdf';
import { buildSignedForm } from '@/dev/testing/signed-form';

function formatField(value: string): string {
  return formatWidget(`/FT /Tx /T (form[0].amount[0]) /V (${value})`);
}

function formatDatasets(value: string): string {
  const data = `<xfa:data><form><amount>${value}</amount></form></xfa:data>`;
  return formatStream(
    `<xfa:datasets xmlns:xfa="http://www.xfa.org/schema/xfa-data/1.0/">${data}</xfa:datasets>`,
  );
}

function formatForm(otherPackets = ''): string {
  return `<< /Fields [10 0 R 11 0 R] /XFA [(template) 20 0 R ${otherPackets} (datasets) 21 0 R] >>`;
}

async function listKindsAfter(objects: RawObjects) {
  const template = formatStream(
    '<template><subform name="form"><field name="amount"></field></subform></template>',
  );
  const signedBytes = await buildSignedForm({
    7: formatForm(),
    11: formatField('100'),
    20: template,
    21: formatDatasets('100'),
  });
  return listModificationKinds(appendRawRevision(signedBytes, objects));
}

const FILLED_OBJECTS = { 11: formatField('900'), 21: formatDatasets('900') };

function createFormStateObjects(xml: string): RawObjects {
  return { ...FILLED_OBJECTS, 7: formatForm('(form) 22 0 R'), 22: formatStream(xml) };
}

describe('XFA changes after a signature', () => {
  it.each<[string, RawObjects]>([
    ['data that matches a changed value', FILLED_OBJECTS],
    [
      'a number that is stored without its formatting',
      { 11: formatField('$1,200.50'), 21: formatDatasets('1200.50000000') },
    ],
    [
      'the form state that Acrobat saves',
      createFormStateObjects('<form checksum="a"><field access="readOnly"/></form>'),
    ],
  ])('accepts %s', async (_description, objects) => {
    expect(await listKindsAfter(objects)).toEqual([]);
  });

  it.each<[string, RawObjects]>([
    ['data that changes alone', { 21: formatDatasets('900') }],
    ['data that is cleared alone', { 21: formatDatasets('') }],
    ['data that differs from the changed value', { 11: formatField('200'), 21: formatDatasets('900') }],
    ['data that is not well formed', { 21: formatDatasets('100</amount>') }],
    ['a second datasets packet', { 7: formatForm('(datasets) 22 0 R'), 22: formatDatasets('900') }],
    ['a changed template', { 20: formatStream('<template/>') }],
    ['a removed XFA form', { 7: '<< /Fields [10 0 R 11 0 R] >>' }],
    [
      'form state that overrides a value',
      createFormStateObjects('<form><field><value><text>5</text></value></field></form>'),
    ],
    ['a template that is labeled as form state', createFormStateObjects('<template/>')],
  ])('rejects %s', async (_description, objects) => {
    expect(await listKindsAfter(objects)).toEqual(['formDataChanged']);
  });
});
