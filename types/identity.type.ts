import { z } from 'zod';

export const identityRecordSchema = z.object({
  id: z.string(),
  type: z.enum(['card', 'selfSigned', 'caIssued']),
  label: z.string(),
  /** The certificate's display name. */
  holderName: z.string(),
  certSubject: z.string(),
  certIssuer: z.string(),
  serial: z.string(),
  notBefore: z.iso.datetime(),
  notAfter: z.iso.datetime(),
  /** Base64. */
  certDer: z.string(),
  /** Base64, nearest issuer first. */
  issuerCertDers: z.array(z.string()),
  /** The secure-store key of a software key, or the slot of a card key. */
  keyRef: z.string(),
  /** Present for a card that is known to sign over NFC. */
  contactless: z
    .object({
      /** The SHA-256 of the card verifiable certificate, pinned at enrollment. */
      cvcHash: z.string().nullable(),
      pairingCode: z.string().nullable(),
    })
    .optional(),
  createdAt: z.iso.datetime(),
});

export type IdentityRecord = z.infer<typeof identityRecordSchema>;

/** `guestCard` is another person's card, which is read at signing time and never saved. */
export type IdentityChoice = IdentityRecord | 'guestCard';
