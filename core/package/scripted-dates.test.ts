import { format } from 'date-fns/format';

import { assignExistingField, buildForm, findFormField } from '@/dev/testing/filled-form';
import { buildSignedPackage, createLayoutField, TEST_SIGNING_TIME } from '@/dev/testing/package-builder';
import { listVerifyResults } from '@/dev/testing/pdf-edits';
import { formatStream } from '@/dev/testing/raw-pdf';

const SIGNATURE_NAME = 'form[0].approval[0]';
const DATE_NAME = 'form[0].signDate[0]';
const DATE_SCRIPT = 'form.signDate.rawValue = util.printd("yyyymmdd", new Date());';
const DATE_FUNCTION = 'function stamp (field){ field.rawValue = util.printd("dd mmm yyyy", new Date()); }';

/** The form's signature belongs to the second signer. The first has a new field, so Prepare removes the XFA. */
function signScriptedForm(script: string, signedCount = 2): Promise<Uint8Array> {
  const signatureXml = `<field name="approval"><event activity="preSign"><script>${script}</script></event></field>`;
  const original = buildForm(
    [`/FT /Sig /T (${SIGNATURE_NAME})`, `/FT /Tx /Ff 1 /T (${DATE_NAME})`],
    '/XFA [(template) 30 0 R]',
    {
      30: formatStream(
        `<subform name="form">${signatureXml}<field name="signDate"/><script>${DATE_FUNCTION}</script></subform>`,
      ),
    },
  );
  const fields = [createLayoutField('signature', 1), assignExistingField(SIGNATURE_NAME, 'signature', 2)];
  return buildSignedPackage({ original, fields, signerCount: 2, signedCount });
}

describe('a read-only date that a signing script fills', () => {
  it.each([
    ['itself', DATE_SCRIPT, 'yyyyMMdd'],
    ['through a function', 'form.tools.stamp(form.signDate);', 'dd MMM yyyy'],
  ])('gets the signing date when the script assigns it %s', async (_description, script, expectedFormat) => {
    const bytes = await signScriptedForm(script);

    expect(findFormField(bytes, DATE_NAME)).toMatchObject({
      value: format(TEST_SIGNING_TIME, expectedFormat),
      isLocked: true,
    });
  });

  it('leaves every signature valid', async () => {
    expect(await listVerifyResults(await signScriptedForm(DATE_SCRIPT))).toEqual(['valid', 'valid']);
  });

  it('stays empty until its own signature is signed', async () => {
    expect(findFormField(await signScriptedForm(DATE_SCRIPT, 1), DATE_NAME)?.value).toBe('');
  });

  it('stays empty when the script only reads it', async () => {
    expect(findFormField(await signScriptedForm('validate(form.signDate);'), DATE_NAME)?.value).toBe('');
  });
});
