import cryptoModule from 'node:crypto';
import { readFileSync } from 'node:fs';

import { concatUint8Arrays } from 'uint8array-extras';

import type { LayoutField, WriterDependencies } from '@/core/package/package.type';
import { readNodeFont } from '@/dev/fakes/node-fonts';
import { getTestTrustStore } from '@/dev/fakes/test-pki';
import { loadInRestrictedContext } from '@/dev/hermes/restricted-context';
import { createLeaveRequest } from '@/dev/samples/leave-request';
import { buildEncryptedPdf } from '@/dev/testing/encrypted-pdf';
import { assignExistingField, buildForm, findFormField } from '@/dev/testing/filled-form';
import {
  buildSignedPackage,
  createLayoutField,
  createPrepareRequest,
  createSignerInput,
  TEST_SIGNING_TIME,
} from '@/dev/testing/package-builder';
import { formatStream } from '@/dev/testing/raw-pdf';

import type * as Entry from './entry';

const NON_LATIN_TEXT = 'Nguyễn Ярослав';
const NEW_TEXT_FIELD = createLayoutField('text', 1);
const XFA_TEXT_FIELD = assignExistingField('form[0].name[0]', 'text', 1);

let restricted: typeof Entry;
let dependencies: WriterDependencies;

beforeAll(async () => {
  restricted = (await loadInRestrictedContext(require.resolve('./entry'))) as typeof Entry;
  dependencies = {
    crypto: restricted.createCryptoProvider(cryptoModule),
    loadUnicodeFont: () => readNodeFont('sourceSans'),
  };
});

function buildXfaForm(): Uint8Array {
  return buildForm([`/FT /Tx /T (${XFA_TEXT_FIELD.name})`], '/XFA [(template) 30 0 R (datasets) 31 0 R]', {
    30: formatStream('<template><subform name="form"><field name="name"/></subform></template>'),
    31: formatStream('<xfa:datasets xmlns:xfa="http://www.xfa.org/schema/xfa-data/1.0/"/>'),
  });
}

function readCredential(fileName: string, password: string) {
  const bytes = new Uint8Array(readFileSync(require.resolve(`@/core/pki/fixtures/${fileName}`)));
  return restricted.readPkcs12(dependencies.crypto, bytes, password, TEST_SIGNING_TIME);
}

async function prepareAndSign(original: Uint8Array, textFields: LayoutField[] = []): Promise<Uint8Array> {
  const { crypto } = dependencies;
  const source = restricted.createMemorySource(original);
  const fields = [createLayoutField('signature', 1), ...textFields];
  const request = createPrepareRequest(restricted.computeSourceHash(crypto, source), { fields });
  const preparedSource = await restricted.appendPrepareRevision(dependencies, source, request);
  const preparedBytes = preparedSource.readRange(0, preparedSource.size);
  const values = Object.fromEntries(textFields.map(({ name }) => [name, NON_LATIN_TEXT]));
  const input = createSignerInput(preparedBytes, 1, { values });
  const key = restricted.createSoftwareSigningKey(
    crypto,
    await readCredential('rsa-aes-chain.p12', 'secret'),
  );
  const revisions = await restricted.createSignerRevisions(dependencies, preparedSource, input, key);
  return concatUint8Arrays([preparedBytes, revisions]);
}

async function listVerifyResults(bytes: Uint8Array) {
  const { crypto } = dependencies;
  const { signatures } = await restricted.verifyDocument(
    { crypto, trustStore: await getTestTrustStore(crypto), currentTime: TEST_SIGNING_TIME },
    restricted.createMemorySource(bytes),
  );
  return signatures.map(({ verifyResult }) => verifyResult);
}

describe("with only a phone's globals", () => {
  it.each([
    ['a compressed form', createLeaveRequest, NEW_TEXT_FIELD],
    ['an XFA form', buildXfaForm, XFA_TEXT_FIELD],
  ])('prepares, signs and verifies %s with non-Latin text', async (_name, buildOriginal, textField) => {
    const bytes = await prepareAndSign(await buildOriginal(), [textField]);

    expect(await listVerifyResults(bytes)).toEqual(['valid']);
    expect(findFormField(bytes, textField.name)?.value).toBe(NON_LATIN_TEXT);
  });

  it.each(['rc4With128Bits', 'aes256'] as const)(
    'prepares, signs and verifies a file encrypted with %s',
    async (name) => {
      const bytes = await prepareAndSign(buildEncryptedPdf(name));

      expect(await listVerifyResults(bytes)).toEqual(['valid']);
    },
  );

  it.each([
    ['rsa-rc2-3des.p12', 'secret'],
    ['ec-aes-unicode.p12', 'pässwörd 世界'],
  ])('reads %s', async (fileName, password) => {
    const { certificate } = await readCredential(fileName, password);

    expect(certificate.displayName).toBe('Alex J. Kim');
  });

  it('flattens a signed package', async () => {
    const source = restricted.createMemorySource(await buildSignedPackage());

    const flattenedBytes = await restricted.createFlattenedCopy(dependencies, source);

    expect(findFormField(flattenedBytes, 'text1')).toBeUndefined();
  });

  it('outlines a typed signature', async () => {
    const font = await restricted.loadStyleFont({ readFont: readNodeFont }, 'pacifico');

    expect(restricted.createTypedMark(font, NON_LATIN_TEXT)?.pathData).toMatch(/^M/);
  });

  it('selects plural forms without Intl.PluralRules', () => {
    const texts = [0, 1, 2].map((count) => restricted.i18n.t('library.pageCount', { count }));

    expect(texts).toEqual(['0 pages', '1 page', '2 pages']);
  });
});
