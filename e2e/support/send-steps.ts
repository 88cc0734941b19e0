import { randomInt } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { DevAddresses } from '@/dev/environment/dev-addresses';
import type { NamedFile } from '@/dev/fakes/named-file.type';
import {
  fetchAttachment,
  findDownloadTarget,
  type InboxMail,
  listMails,
  waitForMail,
} from '@/dev/mail-inbox/inbox-client';
import { seedAccessRequest } from '@/dev/testing/seed-signing';
import { signInTestAccount } from '@/dev/testing/signed-in-account';
import { signAsNextSigner } from '@/dev/testing/stored-packages';
import type { AccountContext } from '@/services/account-context';
import { queuePackage } from '@/services/outbox/queue-package';
import { runAttempt } from '@/services/outbox/run-attempt';
import type { Person } from '@/services/prepare/signer-editing';
import type { OutboxItem } from '@/types/outbox.type';

import type { AppInstance } from './app-instance';
import { getButton } from './locators';

export const PACKAGE_TITLE = 'System access request';

/** The address is unique, because the tests of a worker share one inbox. */
export function createRecipient(): Person {
  return { name: 'Marcus Okafor', email: `m.okafor${randomInt(1_000_000)}@agency.example` };
}

/** Stores a package that the user has signed, and that `nextSigner` signs next. Returns its id. */
export async function seedSignedRequest(
  account: AccountContext,
  nextSigner: Person,
  title = PACKAGE_TITLE,
): Promise<string> {
  const packageId = await seedAccessRequest(account, { title, signers: ['me', nextSigner] });
  await signAsNextSigner(account, packageId);
  return packageId;
}

export async function seedQueuedItem(
  account: AccountContext,
  recipient: Person,
  title?: string,
): Promise<OutboxItem> {
  const packageId = await seedSignedRequest(account, recipient, title);
  return queuePackage(account, { packageId, recipients: [recipient.email] });
}

/** Sends a package through the account's backend, without the screens. */
export async function seedSentItem(
  account: AccountContext,
  recipient: Person,
  title?: string,
): Promise<void> {
  const item = await seedQueuedItem(account, recipient, title);
  await runAttempt(account, { item, abortController: new AbortController(), isInterrupted: false });
}

export function getItemCard(page: Page, title = PACKAGE_TITLE): Locator {
  return page.getByRole('group', { name: title });
}

export async function expectItemState(
  page: Page,
  label: 'Queued' | 'Sending' | 'Sent' | 'Failed',
  title?: string,
): Promise<void> {
  await expect(getItemCard(page, title).getByText(label, { exact: true })).toBeVisible();
}

/** Starts on the Send screen while offline, and ends on the Outbox tab. */
export async function queueOffline(page: Page): Promise<void> {
  await getButton(page, 'Send when online').click();
  await getButton(page, 'View Outbox').click();
  await expectItemState(page, 'Queued');
}

function isPackageMail(mail: InboxMail): boolean {
  return findDownloadTarget(mail) !== undefined;
}

export async function listPackageMails(inboxUrl: string, email: string): Promise<InboxMail[]> {
  return (await listMails(inboxUrl, email)).filter(isPackageMail);
}

export function waitForPackageMail(inboxUrl: string, email: string, subjectPrefix = ''): Promise<InboxMail> {
  return waitForMail(
    inboxUrl,
    email,
    (mail) => isPackageMail(mail) && mail.subject.startsWith(subjectPrefix),
  );
}

export async function waitForAttachment(
  inboxUrl: string,
  email: string,
  subjectPrefix: string,
): Promise<NamedFile> {
  const { subject, attachments } = await waitForPackageMail(inboxUrl, email, subjectPrefix);
  const [attachment] = attachments;
  if (!attachment) throw new Error(`Mail "${subject}" has no attachment`);
  return { name: attachment.filename, bytes: await fetchAttachment(inboxUrl, attachment) };
}

/** Sends a package to `recipient` from another account, and returns the mail. */
export async function mailPackage(backend: DevAddresses, recipient: Person): Promise<InboxMail> {
  await seedSentItem(await signInTestAccount(backend), recipient);
  return waitForPackageMail(backend.inboxUrl, recipient.email);
}

export async function expectPackageOpen(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: PACKAGE_TITLE, exact: true })).toBeVisible();
}

export function getDownloadLink(mail: InboxMail): string {
  return `cachetsign://download?${new URLSearchParams(findDownloadTarget(mail)).toString()}`;
}

/** Starts on a screen with an Export button, for a package that has several formats. */
export async function exportFormat(app: AppInstance, formatLabel: string): Promise<NamedFile> {
  await getButton(app.page, 'Export').click();
  await app.page.getByRole('button', { name: formatLabel }).click();
  return app.waitForSharedFile();
}
