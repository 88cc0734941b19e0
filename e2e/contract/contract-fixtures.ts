import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { test } from '@playwright/test';
import createClient from 'openapi-fetch';

import { signInByMail } from '@/dev/backend/sign-in-by-mail';
import { startBackend } from '@/dev/backend/start-backend';
import { startFakeBackend, type FakeBackend } from '@/dev/fake-api/start-fake-backend';
import type { components, paths } from '@/types/api.generated';

type BackendUrls = Pick<FakeBackend, 'apiUrl' | 'inboxUrl'>;

const BACKEND_STARTERS = { 'real server': startBackend, 'fake API': startFakeBackend };

/** `defineTests` receives URLs that are filled in before its first test runs. */
export function describeBackend(
  name: keyof typeof BACKEND_STARTERS,
  defineTests: (urls: BackendUrls) => void,
): void {
  test.describe(name, () => {
    test.describe.configure({ mode: 'default' });
    const backend: FakeBackend = { apiUrl: '', inboxUrl: '', stop: () => Promise.resolve() };
    test.beforeAll(async () => {
      Object.assign(backend, await BACKEND_STARTERS[name]());
    });
    test.afterAll(() => backend.stop());
    defineTests(backend);
  });
}

export function describeEachBackend(defineTests: (urls: BackendUrls) => void): void {
  describeBackend('real server', defineTests);
  describeBackend('fake API', defineTests);
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.gov`;
}

/** Random bytes behind a PDF header. Neither backend parses the rest. */
export function createPdfBytes(sizeBytes = 2000): Uint8Array<ArrayBuffer> {
  return new Uint8Array(Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(32)], sizeBytes));
}

export function getSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns the expected shape of a refused call, for `toMatchObject`. */
export function createRefusal(status: number, code: components['schemas']['ErrorCode']) {
  return { response: { status }, error: { code } };
}

export function createApiClient({ apiUrl }: BackendUrls, sessionToken?: string) {
  return createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: sessionToken && `Bearer ${sessionToken}` },
  });
}

/** Signs in a new user, whose package requests concern `packageId`. */
export async function createUser(urls: BackendUrls, packageId: string = randomUUID()) {
  const { sessionToken, user } = await signInByMail(urls, createUniqueEmail());
  const client = createApiClient(urls, sessionToken);
  const path = { id: packageId };
  return {
    user,
    client,
    packageId,
    uploadFile: (bytes = createPdfBytes(), sha256?: string) =>
      client.PUT('/packages/{id}/file', {
        params: { path, query: { sha256 } },
        headers: { 'Content-Type': 'application/pdf' },
        // The generated type of a binary body is string.
        body: '',
        bodySerializer: () => bytes,
      }),
    downloadFile: (sha256?: string) =>
      client.GET('/packages/{id}/file', { params: { path, query: { sha256 } }, parseAs: 'arrayBuffer' }),
    sendPackage: (body: components['schemas']['SendRequest'], idempotencyKey?: string) =>
      client.POST('/packages/{id}/send', {
        params: { path, header: { 'Idempotency-Key': idempotencyKey } },
        body,
      }),
  };
}

/** Signs in a new user who has uploaded one version of a new package. */
export async function createSender(urls: BackendUrls) {
  const sender = await createUser(urls);
  const pdfBytes = createPdfBytes();
  await sender.uploadFile(pdfBytes);
  return { ...sender, pdfBytes, sha256: getSha256(pdfBytes) };
}
