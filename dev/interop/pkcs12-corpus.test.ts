import { addDays } from 'date-fns/addDays';

import { isCodedError } from '@/core/coded-error';
import { readPkcs12 } from '@/core/pki/pkcs12';
import { nodeCrypto } from '@/dev/fakes/node-crypto';

import { describeWithCorpus, listCorpusEntries, readCorpusFile } from './corpus';

const ERROR_CODES_BY_FILE_NAME: Record<string, string> = {
  'pkcs12/certificate-without-key.p12': 'pkcs12KeyMissing',
  'pkcs12/key-without-certificate.p12': 'pkcs12CertificateMissing',
  // Its only extended key usage is the Encrypting File System.
  'pkcs12/windows-7-export.p12': 'certificateCannotSign',
};

async function getImportResult(fileName: string, password: string, time: Date): Promise<string> {
  try {
    await readPkcs12(nodeCrypto, readCorpusFile('pki', fileName), password, time);
    return 'imported';
  } catch (error) {
    if (isCodedError(error)) return error.code;
    throw error;
  }
}

describeWithCorpus('PKCS#12 files written by other software', () => {
  const files = listCorpusEntries('pki')
    .filter(({ fileName }) => fileName.startsWith('pkcs12/'))
    .map((entry) => ({
      fileName: entry.fileName,
      password: entry.getColumn('test_password').replace('(empty)', ''),
      notBefore: entry.getColumn('not_before'),
      notAfter: entry.getColumn('not_after'),
      isComplete:
        entry.getColumn('private_key_count') !== '0' && entry.getColumn('certificate_count') !== '0',
    }));
  const completeFiles = files.filter(({ isComplete }) => isComplete);

  it.each(files)('imports $fileName, or names the reason', async ({ fileName, password, notBefore }) => {
    const result = await getImportResult(fileName, password, addDays(notBefore, 2));

    expect(result).toBe(ERROR_CODES_BY_FILE_NAME[fileName] ?? 'imported');
  });

  it.each(files)('refuses $fileName with a wrong password', async ({ fileName, notBefore }) => {
    expect(await getImportResult(fileName, 'wrong', addDays(notBefore, 2))).toBe('passwordIncorrect');
  });

  it.each(completeFiles)(
    'refuses $fileName before its validity',
    async ({ fileName, password, notBefore }) => {
      expect(await getImportResult(fileName, password, addDays(notBefore, -2))).toBe(
        'certificateNotYetValid',
      );
    },
  );

  it.each(completeFiles)('refuses $fileName after its validity', async ({ fileName, password, notAfter }) => {
    expect(await getImportResult(fileName, password, addDays(notAfter, 2))).toBe('certificateExpired');
  });
});
