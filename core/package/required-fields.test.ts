import { assignExistingField, buildForm, prepareForm } from '@/dev/testing/filled-form';

function prepareDropdown(options: string, required: boolean): Promise<Uint8Array> {
  return prepareForm(buildForm([`/FT /Ch /Ff 131072 /T (a) /Opt [${options}]`]), [
    assignExistingField('a', 'dropdown', 1, { required }),
  ]);
}

it.each([
  ['no options', ''],
  ['only a blank option', '( )'],
  ['only an option that the fonts cannot draw', '<FEFF5C71>'],
])('refuses a required dropdown with %s', async (_name, options) => {
  await expect(prepareDropdown(options, true)).rejects.toMatchObject({
    code: 'requiredFieldUnfillable',
    details: { fieldName: 'a' },
  });
});

it('accepts a required dropdown with one usable option', async () => {
  await expect(prepareDropdown('( ) (Army)', true)).resolves.toBeInstanceOf(Uint8Array);
});

it('accepts an optional dropdown with no options', async () => {
  await expect(prepareDropdown('', false)).resolves.toBeInstanceOf(Uint8Array);
});
