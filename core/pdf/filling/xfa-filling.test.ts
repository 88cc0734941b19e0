import { readXfaData, readXfaPackets } from '@/core/pdf/xfa/xfa-packets';
import {
  assignExistingField,
  buildForm,
  fillAndSignForm,
  findFormField,
  prepareForm,
} from '@/dev/testing/filled-form';
import { appendSignature, createLayoutField } from '@/dev/testing/package-builder';
import { listVerifyResults } from '@/dev/testing/pdf-edits';
import { formatStream, openBytes } from '@/dev/testing/raw-pdf';

const FIELD_NAME = 'form[0].a[0]';
const REPEATED_FIELD_NAME = 'form[0].a[1]';
const EMPTY_DATASETS = '<xfa:datasets xmlns:xfa="http://www.xfa.org/schema/xfa-data/1.0/"/>';
const GLOBAL_FIELDS_XML = '<field name="a"><bind match="global"/></field>'.repeat(2);

function buildXfaForm(
  templateXml: string,
  fieldEntries = '/FT /Tx',
  datasetsXml = EMPTY_DATASETS,
): Uint8Array {
  const fields = [FIELD_NAME, REPEATED_FIELD_NAME].map((name) => `${fieldEntries} /T (${name})`);
  return buildForm(fields, '/XFA [(template) 30 0 R (datasets) 31 0 R]', {
    30: formatStream(`<template><subform name="form">${templateXml}</subform></template>`),
    31: formatStream(datasetsXml),
  });
}

function readDataValue(bytes: Uint8Array, dataPath = '/a[0]'): string | undefined {
  return readXfaData(openBytes(bytes).latestRevision)?.get(dataPath);
}

describe('filling a static XFA form', () => {
  it('writes a value to the datasets packet as text', async () => {
    const value = 'Nguyễn </a> & Co';

    expect(
      readDataValue(await fillAndSignForm(buildXfaForm('<field name="a"/>'), { [FIELD_NAME]: value })),
    ).toBe(value);
  });

  it('creates the earlier siblings of a missing node', async () => {
    const bytes = await fillAndSignForm(buildXfaForm('<field name="a"/>'.repeat(2)), {
      [REPEATED_FIELD_NAME]: 'x',
    });

    expect(readDataValue(bytes, '/a[1]')).toBe('x');
  });

  it.each([
    ['20270109', '2027-01-09'],
    ['20271399', '20271399'],
    ['TBD', 'TBD'],
  ])('stores the date %s as %s', async (value, expected) => {
    const form = buildXfaForm('<field name="a"><format><picture>date{YYYYMMDD}</picture></format></field>');

    expect(readDataValue(await fillAndSignForm(form, { [FIELD_NAME]: value }))).toBe(expected);
  });

  it.each([
    ['Off', 'Yes', 'on'],
    ['Yes', '', 'off'],
  ])('stores a checkbox changed from %s as its item', async (state, value, expected) => {
    const form = buildXfaForm(
      '<field name="a"><items><text>on</text><text>off</text></items></field>',
      `/FT /Btn /V /${state}`,
    );

    expect(readDataValue(await fillAndSignForm(form, { [FIELD_NAME]: value }))).toBe(expected);
  });

  it('stores the export value of a radio button', async () => {
    const form = buildXfaForm(
      '<exclGroup name="a"/>',
      '/FT /Btn /Ff 32768 /Opt [(Navy)] /AP << /N << /0 4 0 R >> >>',
    );

    expect(readDataValue(await fillAndSignForm(form, { [FIELD_NAME]: '0' }))).toBe('Navy');
  });

  it('repeats a value in the fields that share its node', async () => {
    const bytes = await fillAndSignForm(buildXfaForm(GLOBAL_FIELDS_XML), { [FIELD_NAME]: 'Kim' });

    expect(findFormField(bytes, REPEATED_FIELD_NAME)?.value).toBe('Kim');
  });

  it('keeps a node that an earlier signer has signed', async () => {
    const preparedBytes = await prepareForm(buildXfaForm(GLOBAL_FIELDS_XML), [
      assignExistingField(REPEATED_FIELD_NAME, 'text', 2),
    ]);
    const signedOnce = await appendSignature(preparedBytes, 1, { values: { [FIELD_NAME]: '100' } });

    expect(
      readDataValue(await appendSignature(signedOnce, 2, { values: { [REPEATED_FIELD_NAME]: '900' } })),
    ).toBe('100');
  });

  it('leaves the earlier signature valid', async () => {
    const signedOnce = await fillAndSignForm(buildXfaForm('<field name="a"/>'), {});

    const bytes = await appendSignature(signedOnce, 2, { values: { [FIELD_NAME]: 'x' } });

    expect(await listVerifyResults(bytes)).toEqual(['valid', 'valid']);
  });

  it('removes the XFA when Prepare adds a field', async () => {
    const bytes = await prepareForm(buildXfaForm('<field name="a"/>'), [createLayoutField('text', 1)]);

    expect(readXfaPackets(openBytes(bytes).latestRevision).size).toBe(0);
  });

  it('removes the XFA when its data cannot be written', async () => {
    const bytes = await prepareForm(buildXfaForm('<field name="a"/>', '/FT /Tx', '<unclosed>'));

    expect(readXfaPackets(openBytes(bytes).latestRevision).size).toBe(0);
  });
});
