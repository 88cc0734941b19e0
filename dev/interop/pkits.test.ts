import { parseCertificate } from '@/core/pki/certificate';
import { getCertificateValidity } from '@/core/pki/certificate-usage';
import { evaluateTrust } from '@/core/pki/path-validation';
import { nodeCrypto } from '@/dev/fakes/node-crypto';

import { type CorpusEntry, describeWithCorpus, listCorpusEntries, readCorpusFile } from './corpus';

const VALIDATION_TIME = new Date('2020-06-01T00:00:00Z');
/** These valid paths use DSA, which FIPS 186-5 withdrew and the app does not support. */
const DSA_SECTIONS = ['4.1.4', '4.1.5'];

function readCertificate(fileName: string) {
  return parseCertificate(readCorpusFile('pki/pkits/certs', fileName));
}

async function isPathAccepted(entry: CorpusEntry): Promise<boolean> {
  const certificate = readCertificate(entry.getColumn('end_entity_certificate'));
  const { untrustedReason } = await evaluateTrust(nodeCrypto, {
    certificate,
    extraCertificates: entry
      .getColumn('other_certificates')
      .split(/[,; ]/)
      .filter(Boolean)
      .map(readCertificate),
    trustStore: {
      roots: [readCertificate(entry.getColumn('trust_anchor'))],
      intermediates: [],
      pinnedCertificates: [],
    },
    time: VALIDATION_TIME,
  });
  return untrustedReason === null && getCertificateValidity(certificate, VALIDATION_TIME) === 'valid';
}

describeWithCorpus('NIST PKITS paths that need no CRL or special parameters', () => {
  const testCases = listCorpusEntries('pki/pkits', 'tests.tsv')
    .filter((entry) => entry.getColumn('failure_requires_crl') !== 'yes')
    .filter((entry) => entry.getColumn('validation_parameters') === '')
    .map((entry) => ({ entry, section: entry.getColumn('section'), name: entry.getColumn('test_name') }));

  it.each(testCases)('$section $name', async ({ entry, section }) => {
    const expected = entry.getColumn('expected_result') === 'valid' && !DSA_SECTIONS.includes(section);

    expect(await isPathAccepted(entry)).toBe(expected);
  });
});
