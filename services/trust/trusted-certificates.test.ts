import type { Certificate } from '@/core/pki/certificate.type';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { getTestAuthorities, issueTestAuthority, issueTestCredential } from '@/dev/fakes/test-pki';
import { encodePkcs7Bundle } from '@/dev/testing/certificate-files';
import { seedTestRoot } from '@/dev/testing/seed-identities';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';

import { findTrustCandidate, readTrustCandidates } from './trust-candidates';
import { getTrustStore } from './trust-store';
import { removeTrustedCertificates, trustCertificates } from './trusted-certificates';

function readBundle(account: TestAccount, certificates: readonly Certificate[]) {
  return readTrustCandidates(
    account,
    account.fileSystem.registerExternalFile('a.p7b', encodePkcs7Bundle(certificates)),
  );
}

describe('readTrustCandidates', () => {
  it('gives each distinct certificate its role', async () => {
    const { certificate, issuerCertificates } = await issueTestCredential(nodeCrypto);

    const candidates = await readBundle(await createTestAccount(), [
      certificate,
      ...issuerCertificates,
      certificate,
    ]);

    expect(candidates.map(({ role }) => role)).toEqual(['pinned', 'intermediate', 'root']);
  });

  it('treats a key rollover certificate as an intermediate', async () => {
    const { root } = await getTestAuthorities(nodeCrypto);
    const { certificate } = await issueTestAuthority(nodeCrypto, { issuer: root, keyType: 'rsa2048' });

    expect(await readBundle(await createTestAccount(), [certificate])).toMatchObject([
      { role: 'intermediate' },
    ]);
  });

  it('omits certificates that are already stored', async () => {
    const account = await createTestAccount();
    await seedTestRoot(account);

    expect(await readBundle(account, getTrustStore(account).roots)).toEqual([]);
  });

  it('refuses an oversized file whose provider reports no size', async () => {
    const account = await createTestAccount();
    const file = {
      ...account.fileSystem.registerExternalFile('a.p7b', new Uint8Array(3_000_000)),
      size: null,
    };

    await expect(readTrustCandidates(account, file)).rejects.toMatchObject({
      code: 'certificateFileTooLarge',
    });
  });
});

describe('findTrustCandidate', () => {
  it('only pins a self-signed signer that claims to be an authority', async () => {
    const { certificate } = await issueTestAuthority(nodeCrypto);

    const candidate = findTrustCandidate(nodeCrypto, { chain: [certificate], untrustedReason: 'selfSigned' });

    expect(candidate?.role).toBe('pinned');
  });

  it('offers nothing for a chain that ends before its root', async () => {
    const { certificate, issuerCertificates } = await issueTestCredential(nodeCrypto);
    const chain = [certificate, ...issuerCertificates.slice(0, -1)];

    expect(findTrustCandidate(nodeCrypto, { chain, untrustedReason: 'unknownIssuer' })).toBeNull();
  });
});

it('removes with a root its own intermediates and no others', async () => {
  const account = await createTestAccount();
  await seedTestRoot(account);
  const removedRoots = account.stores.trustedCertificates.listRecords().filter(({ role }) => role === 'root');
  const root = await issueTestAuthority(nodeCrypto, { commonName: 'Other Root' });
  const intermediate = await issueTestAuthority(nodeCrypto, { commonName: 'Other CA', issuer: root });
  await trustCertificates(account, await readBundle(account, [root.certificate, intermediate.certificate]));

  await removeTrustedCertificates(account, removedRoots);

  expect(getTrustStore(account)).toMatchObject({
    roots: [root.certificate],
    intermediates: [intermediate.certificate],
  });
});
