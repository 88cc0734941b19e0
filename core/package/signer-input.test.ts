import { createMemorySource } from '@/core/byte-source';
import { assignExistingField, buildForm, prepareForm } from '@/dev/testing/filled-form';
import { createSignerInput, writerDependencies } from '@/dev/testing/package-builder';

import type { FieldProblem } from './package.type';
import { findFieldProblems } from './signer-input';

const FORM = buildForm([
  '/FT /Tx /T (name)',
  '/FT /Tx /T (state) /MaxLen 2',
  '/FT /Ch /T (branch) /Opt [(Navy)]',
  '/FT /Btn /T (agreed)',
]);

async function findProblems(values: Record<string, string>): Promise<FieldProblem[]> {
  const bytes = await prepareForm(FORM, [assignExistingField('name', 'text', 1, { required: true })]);
  const input = createSignerInput(bytes, 1, { values: { name: 'Kim', ...values } });
  return findFieldProblems(writerDependencies, createMemorySource(bytes), input);
}

describe('findFieldProblems', () => {
  it('finds none in valid input', async () => {
    expect(await findProblems({ state: 'VA', branch: 'Navy', agreed: 'Yes' })).toEqual([]);
  });

  it.each([
    ['a required field with only spaces', 'name', ' \u200b ', 'requiredFieldEmpty'],
    ['text too wide at the smallest size', 'name', 'x'.repeat(200), 'textDoesNotFit'],
    ['a megabyte of text', 'name', 'x'.repeat(1_000_000), 'textDoesNotFit'],
    ['text beyond /MaxLen', 'state', 'Virginia', 'textDoesNotFit'],
    ['an unlisted option', 'branch', 'Army', 'invalidOption'],
    ['an unknown checkbox state', 'agreed', 'true', 'invalidOption'],
  ])('reports %s', async (_kind, fieldName, value, code) => {
    expect(await findProblems({ [fieldName]: value })).toEqual([{ code, fieldName }]);
  });

  it('lists each character that the font lacks once', async () => {
    expect(await findProblems({ name: 'Łukasz 山😀山' })).toEqual([
      { code: 'unsupportedCharacters', fieldName: 'name', characters: '山😀' },
    ]);
  });

  it('reports every field that has a problem', async () => {
    expect(await findProblems({ name: '', state: 'Virginia' })).toHaveLength(2);
  });
});
