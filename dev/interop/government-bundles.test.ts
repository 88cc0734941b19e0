import { parseCertificate } from '@/core/pki/certificate';
import { readCertificateBundle } from '@/core/pki/certificate-bundle';
import type { Certificate } from '@/core/pki/certificate.type';
import { searchPaths } from '@/core/pki/path-building';
import { satisfiesPathConstraints } from '@/core/pki/path-constraints';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createTestAccount } from '@/dev/testing/test-account';
import { readTrustCandidates } from '@/services/trust/trust-candidates';
import { getTrustStore } from '@/services/trust/trust-store';
import { trustCertificates } from '@/services/trust/trusted-certificates';

import { describeWithCorpus, readCorpusFile } from './corpus';

async function importDodBundle() {
  const account = await createTestAccount();
  const file = account.fileSystem.registerExternalFile(
    'dod.p7b',
    readCorpusFile('pki/dod/dod-pki-v5-13-der.p7b'),
  );
  await trustCertificates(account, await readTrustCandidates(account, file));
  return getTrustStore(account);
}

/** Each path is validated on the day on which its newest certificate was issued. */
async function listSubjectsWithoutValidPath(
  roots: readonly Certificate[],
  intermediates: readonly Certificate[],
) {
  const unvalidated = new Set(intermediates);
  for (const certificate of intermediates) {
    await searchPaths(nodeCrypto, {
      certificate,
      roots,
      intermediates,
      visitPath(path) {
        const time = new Date(Math.max(...path.map(({ notBefore }) => notBefore.getTime())));
        return satisfiesPathConstraints(certificate, path.slice(1), time) && unvalidated.delete(certificate);
      },
    });
  }
  return [...unvalidated].map(({ subject }) => subject);
}

describeWithCorpus('government certificate bundles', () => {
  it('imports the 4 roots and 31 intermediates of the DoD bundle in one step', async () => {
    const { roots, intermediates, pinnedCertificates } = await importDodBundle();

    expect([roots.length, intermediates.length, pinnedCertificates.length]).toEqual([4, 31, 0]);
  });

  it('validates every DoD intermediate', async () => {
    const { roots, intermediates } = await importDodBundle();

    expect(await listSubjectsWithoutValidPath(roots, intermediates)).toEqual([]);
  });

  it('validates all 142 cross-certified federal authorities to the Common Policy root', async () => {
    const root = parseCertificate(readCorpusFile('pki/federal/federal-common-policy-ca-g2.cer'));
    const intermediates = readCertificateBundle(
      readCorpusFile('pki/federal/ca-certificates-validating-to-common-policy-g2-pem.p7b'),
    );

    expect(intermediates).toHaveLength(142);
    expect(await listSubjectsWithoutValidPath([root], intermediates)).toEqual([]);
  });
});
