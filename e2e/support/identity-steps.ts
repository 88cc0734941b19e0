import { expect, type Page } from '@playwright/test';

import type { NamedFile } from '@/dev/fakes/named-file.type';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { issueTestCredential, type TestCredentialOptions } from '@/dev/fakes/test-pki';
import { encodePkcs12File } from '@/dev/testing/certificate-files';
import { TEST_KEY_PASSWORD } from '@/dev/testing/seed-identities';

import type { AppInstance } from './app-instance';

export async function createPkcs12File(
  options: TestCredentialOptions = {},
  password = TEST_KEY_PASSWORD,
): Promise<NamedFile> {
  return {
    name: 'signing-certificate.p12',
    bytes: encodePkcs12File(await issueTestCredential(nodeCrypto, options), password),
  };
}

export async function fillNewPassword(
  page: Page,
  password = TEST_KEY_PASSWORD,
  confirmation = password,
): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Confirm password').fill(confirmation);
}

/** Starts where the ways to add an identity are listed, and returns there. */
export async function addSelfSignedIdentity(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Create one on this device' }).click();
  await fillNewPassword(page);
  await page.getByRole('button', { name: 'Create identity' }).click();
  await expect(page.getByText('Identity added')).toBeVisible();
}

/** Starts where the ways to add an identity are listed. */
export async function chooseCertificateFile(app: AppInstance, file: NamedFile): Promise<void> {
  await app.page.getByRole('button', { name: '.p12 or .pfx' }).click();
  await app.chooseFiles(app.page.getByRole('button', { name: 'Choose file' }), [file]);
}

export async function submitFilePassword(page: Page, password = TEST_KEY_PASSWORD): Promise<void> {
  await page.getByLabel('File password').fill(password);
  await page.getByRole('button', { name: 'Import identity' }).click();
}

/** Starts on the Trusted roots screen. */
export function chooseTrustFile(app: AppInstance, bytes: Uint8Array): Promise<void> {
  return app.chooseFiles(app.page.getByRole('button', { name: 'Import certificates' }), [
    { name: 'roots.p7b', bytes },
  ]);
}
