import type { SignatureVerification } from '@/core/package/verification.type';
import { buildSignedPackage } from '@/dev/testing/package-builder';
import { verifyBytes } from '@/dev/testing/pdf-edits';

import { listSignatureFacts, type SignatureFact } from './signature-facts';

// The app refuses to sign outside a certificate's validity, so these cases come only from other software.
describe('listSignatureFacts for a certificate that is valid from 2020 to 2039', () => {
  it.each<[SignatureFact, string, Partial<SignatureVerification>]>([
    ['notYetValid', '2019-01-01', {}],
    ['invalidAtSigning', '2030-01-01', { wasCertificateValidAtSigning: false }],
    ['certificateCurrent', '2030-01-01', { wasCertificateValidAtSigning: false, signingTime: null }],
    ['expiredInvalidAtSigning', '2040-01-01', { wasCertificateValidAtSigning: false }],
    ['expired', '2040-01-01', { wasCertificateValidAtSigning: false, signingTime: null }],
  ])('reports %s on %s given %j', async (expectedFact, date, overrides) => {
    const { signatures } = await verifyBytes(await buildSignedPackage({ signerCount: 1 }));
    const factContext = { currentTime: new Date(date), ownCertificates: [], pinnedCertificates: [] };

    const facts = signatures.flatMap((signature) =>
      listSignatureFacts({ ...signature, ...overrides }, undefined, factContext),
    );

    expect(facts).toContain(expectedFact);
  });
});
