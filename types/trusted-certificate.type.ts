import { z } from 'zod';

export const trustedCertificateRecordSchema = z.object({
  /** The certificate's SHA-256 fingerprint, in hexadecimal. */
  id: z.string(),
  /** See `TrustStore` in core/pki. */
  role: z.enum(['root', 'pinned', 'intermediate']),
  /** Base64. */
  certDer: z.string(),
  addedAt: z.iso.datetime(),
});

export type TrustedCertificateRecord = z.infer<typeof trustedCertificateRecordSchema>;
