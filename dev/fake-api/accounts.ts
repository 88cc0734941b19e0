import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { z } from 'zod';

import { normalizeEmail } from '@/core/email-address';
import { MAX_EMAIL_LENGTH } from '@/core/package/manifest.schema';
import type { ReceivedMail } from '@/dev/mail-inbox/mail-store';
import type { components } from '@/types/api.generated';

import { Refusal } from './refusal';

export type ApiSchemas = components['schemas'];

export interface FakeFile {
  packageId: string;
  sha256: string;
  content: Buffer;
  uploadSequenceNumber: number;
  recipients: string[];
}

export interface FakeAccount {
  user: ApiSchemas['User'];
  sessionTokens: Set<string>;
  files: FakeFile[];
  sendsByIdempotencyKey: Map<string, { requestFingerprint: string; receipt: ApiSchemas['SendReceipt'] }>;
  pendingOrder?: ApiSchemas['Order'];
}

export interface FakeApiContext {
  accountsByEmail: Map<string, FakeAccount>;
  deliverMail: (mail: ReceivedMail) => void;
}

/** The app scopes its local data by user id, so an address keeps its id when the fake API restarts. */
function deriveUserId(email: string): string {
  const digest = createHash('sha256').update(email).digest('hex');
  return `${digest.slice(0, 8)}-0000-4000-8000-${digest.slice(8, 20)}`;
}

export function createAccount(email: string): FakeAccount {
  const createdAt = new Date().toISOString();
  return {
    user: {
      id: deriveUserId(email),
      email,
      displayName: '',
      createdAt,
      trialStartedAt: createdAt,
      entitlement: 'trial',
    },
    sessionTokens: new Set(),
    files: [],
    sendsByIdempotencyKey: new Map(),
  };
}

export function parseEmail(input: string): string {
  const email = z.email().max(MAX_EMAIL_LENGTH).safeParse(normalizeEmail(input)).data;
  if (!email) throw new Refusal('invalidEmail');
  return email;
}

export function getSessionToken(request: IncomingMessage): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

export function authenticateAccount(
  { accountsByEmail }: FakeApiContext,
  request: IncomingMessage,
): FakeAccount {
  const sessionToken = getSessionToken(request);
  const account = [...accountsByEmail.values()].find(({ sessionTokens }) => sessionTokens.has(sessionToken));
  if (!account) throw new Refusal('unauthorized');
  return account;
}
