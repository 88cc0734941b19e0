import { mkdirSync, readdirSync } from 'node:fs';

import { createMemorySource } from '@/core/byte-source';
import { readDocumentInfo } from '@/core/package/document-info';
import { encodeLatin1 } from '@/core/pdf/reader/latin1';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { getTestAuthorities } from '@/dev/fakes/test-pki';
import { createLeaveRequest } from '@/dev/samples/leave-request';
import { CliWorkspace } from '@/dev/testing/cli-workspace';
import { buildForm } from '@/dev/testing/filled-form';
import { buildSignedPackage, TEST_SIGNING_TIME } from '@/dev/testing/package-builder';
import { verifyBytes } from '@/dev/testing/pdf-edits';
import { buildRawPdf, createFormObjects, formatWidget, replaceLastText } from '@/dev/testing/raw-pdf';

import { type CliResult, runCli } from './run-cli';

const SIGNER_NAME = 'KIM.ALEX.J.1234567890';

let workspace: CliWorkspace;

beforeEach(() => {
  workspace = new CliWorkspace();
});

afterEach(() => workspace.removeDirectory());

async function runSign(input: Uint8Array, options: string[] = []): Promise<CliResult> {
  return runCli(await workspace.createSignArguments(input, options), TEST_SIGNING_TIME);
}

function runVerify(input: Uint8Array, options: string[] = []): Promise<CliResult> {
  return runCli(['verify', workspace.writeFile('input.pdf', input), ...options], TEST_SIGNING_TIME);
}

function listFilledFieldNames(): string[] {
  const { formFields } = readDocumentInfo(nodeCrypto, createMemorySource(workspace.readOutput()));
  return formFields.filter(({ value }) => value !== '').map(({ name }) => name);
}

async function buildModifiedPackage(): Promise<Uint8Array> {
  return replaceLastText(await buildSignedPackage({ original: buildRawPdf() }), 'Pay 100', 'Pay 900');
}

describe('sign', () => {
  it("takes the form's empty signature fields before adding one", async () => {
    await runSign(await createLeaveRequest(), ['--signer-count', '3']);

    const { signatures } = await verifyBytes(workspace.readOutput());
    expect(signatures.map(({ fieldName }) => fieldName)).toEqual([
      'employeeSignature',
      'supervisorSignature',
      expect.stringMatching(/^cachet-/),
    ]);
  });

  it('leaves a signature field that locks all fields to the last signer', async () => {
    const form = buildRawPdf(
      createFormObjects({ 10: formatWidget('/FT /Sig /T (final) /Lock << /Action /All >>') }),
    );

    await runSign(form, ['--signer-count', '2']);

    const { signatures } = await verifyBytes(workspace.readOutput());
    expect(signatures.map(({ fieldName }) => fieldName)).toEqual([
      expect.stringMatching(/^cachet-/),
      'final',
    ]);
  });

  it("gives a signer no text field that an earlier signer's signature locks", async () => {
    await runSign(await createLeaveRequest(), ['--signer-count', '2', '--field-value', 'Nguyễn']);

    expect(listFilledFieldNames()).toEqual(['name', 'supervisorDate']);
  });

  it('skips a text field that cannot hold the value', async () => {
    await runSign(buildForm(['/FT /Tx /T (state) /MaxLen 2', '/FT /Tx /T (city)']), [
      '--field-value',
      'Norfolk',
    ]);

    expect(listFilledFieldNames()).toEqual(['city']);
  });

  it('signs its own output again', async () => {
    await runSign(buildRawPdf());

    const { output } = await runSign(workspace.readOutput());

    expect(output).toMatchObject({ signatures: [{ verifyResult: 'valid' }, { verifyResult: 'valid' }] });
  });

  it.each([
    ['unsupportedFileType', () => encodeLatin1('Plain text'), []],
    ['documentModified', buildModifiedPackage, []],
    ['signingNotPermitted', buildSignedPackage, ['--field-value', 'x']],
    ['unsupportedCharacters', buildRawPdf, ['--field-value', '山']],
    ['passwordIncorrect', buildRawPdf, ['--password', 'wrong']],
    ['fileUnreadable', buildRawPdf, ['--pkcs12', 'missing.p12']],
    ['invalidArguments', buildRawPdf, ['--signer-count', '0']],
    ['invalidArguments', buildRawPdf, ['--unknown']],
  ])('refuses with %s and writes no output', async (errorCode, buildInput, options) => {
    expect(await runSign(await buildInput(), options)).toMatchObject({ exitCode: 1, output: { errorCode } });
    expect(workspace.hasOutput()).toBe(false);
  });

  it('refuses an expired certificate', async () => {
    const { output } = await runCli(
      await workspace.createSignArguments(buildRawPdf()),
      new Date('2050-01-01'),
    );

    expect(output).toEqual({ errorCode: 'certificateExpired' });
  });

  it('leaves no temporary file when the output cannot be written', async () => {
    mkdirSync(workspace.outputPath);

    expect((await runSign(buildRawPdf())).output).toEqual({ errorCode: 'fileUnwritable' });
    expect(readdirSync(workspace.directory)).toEqual(['identity.p12', 'input.pdf', 'output.pdf']);
  });
});

describe('verify', () => {
  it('reports a signature as untrusted without a trust anchor', async () => {
    expect(await runVerify(await buildSignedPackage())).toEqual({
      exitCode: 0,
      output: { signatures: [{ signerName: SIGNER_NAME, verifyResult: 'untrusted' }] },
    });
  });

  it('reports a signature under a trust anchor as valid', async () => {
    const { root } = await getTestAuthorities(nodeCrypto);

    const { output } = await runVerify(await buildSignedPackage(), [
      '--trust-anchor',
      workspace.writeFile('root.cer', root.certificate.der),
    ]);

    expect(output).toMatchObject({ signatures: [{ verifyResult: 'valid' }] });
  });

  it('exits with 0 for a modified file', async () => {
    expect(await runVerify(await buildModifiedPackage())).toMatchObject({
      exitCode: 0,
      output: { signatures: [{ verifyResult: 'modified' }] },
    });
  });
});
