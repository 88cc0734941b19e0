import { z } from 'zod';

import { SIGNER_STATES } from '@/core/package/verification.type';

import { packageEventSchema } from './package-event.type';

const signerRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  /** From 1. */
  order: z.int(),
  state: z.enum(SIGNER_STATES),
  signedAt: z.iso.datetime().nullable(),
  /** The name in the certificate that signed. Null until then. */
  certificateName: z.string().nullable(),
  /** Why the certificate does not prove that this signer signed. */
  certificateWarning: z.enum(['selfSigned', 'nameMismatch']).nullable(),
});

/** What the Library needs of a package. Writing this record commits a new version of the file. */
export const packageRecordSchema = z.object({
  /** Local to this device. */
  id: z.string(),
  /** The id in the manifest and on the server, which every copy of the package shares. */
  manifestId: z.string(),
  title: z.string(),
  status: z.enum(['draft', 'inProgress', 'completed', 'declined']),
  origin: z.enum(['imported', 'received']),
  ownerName: z.string(),
  ownerEmail: z.string(),
  /** Changes with every version of the file. */
  pdfPath: z.string(),
  fileHash: z.string(),
  fileSize: z.int(),
  originalHash: z.string(),
  /** The imported document is this prefix of the file. */
  originalByteCount: z.int(),
  pageCount: z.int(),
  /** The prepare revision is written, so the layout is final. */
  isPrepared: z.boolean(),
  isModified: z.boolean(),
  /** An imported file that permits no signature, and so never becomes a package. */
  isViewOnly: z.boolean().optional(),
  /** Signatures whose result is not `valid`. */
  unverifiedSignatureCount: z.int(),
  /** When the first of the `valid` signatures becomes `expired`. Absent when none is valid. */
  nextCertificateExpiry: z.iso.datetime().optional(),
  /** Set on a received copy that conflicts with a stored package of the same `manifestId`. */
  copyKind: z.enum(['diverged', 'modified']).nullable(),
  declineReason: z.string().nullable(),
  /** The `fileHash` of the last version that was sent or received. */
  sharedFileHash: z.string().nullable(),
  signers: z.array(signerRecordSchema),
  /** Oldest first. */
  events: z.array(packageEventSchema),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type SignerRecord = z.infer<typeof signerRecordSchema>;
export type PackageRecord = z.infer<typeof packageRecordSchema>;
export type PackageStatus = PackageRecord['status'];
