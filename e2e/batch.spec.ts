import type { Page } from '@playwright/test';

import { seedAppearance, seedReceivedRequest } from '@/dev/testing/seed-signing';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import type { FieldRecord } from '@/types/package-content.type';

import type { AppInstance } from './support/app-instance';
import { getPinAttempts, submitPin } from './support/card-steps';
import { expect, test } from './support/fixtures';
import { expectHeading, getButton } from './support/locators';

async function launchBatch(app: AppInstance, packageCount: number, ownSecondField?: Partial<FieldRecord>) {
  await app.withAccount(async (account) => {
    await Promise.all([seedAppearance(account), addTestCardIdentity(account)]);
    for (let position = 1; position <= packageCount; position++) {
      await seedReceivedRequest(account, { title: `Request ${position}`, ownSecondField });
    }
  });
  await app.setOnline(false);
  await app.launch('/batch');
}

function startReview(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Review \d+ document/ }).click();
}

async function confirmDocument(page: Page, position: number): Promise<void> {
  await expectHeading(page, `Document ${position} of`);
  await getButton(page, 'Sign').click();
}

function listCompletedTitles(app: AppInstance): Promise<string[]> {
  return app.withAccount(({ stores }) =>
    stores.packages.listRecords().flatMap(({ status, title }) => (status === 'completed' ? title : [])),
  );
}

test('fifteen packages are signed offline with one PIN entry', async ({ app, page }) => {
  await launchBatch(app, 15);
  await startReview(page);

  await confirmDocument(page, 1);
  await submitPin(page);
  for (let position = 2; position <= 15; position++) await confirmDocument(page, position);

  await expectHeading(page, 'You signed 15 documents');
  expect(await listCompletedTitles(app)).toHaveLength(15);
});

test.describe('with two packages', () => {
  test.beforeEach(async ({ app, page }) => {
    await launchBatch(app, 2);
    await startReview(page);
    await confirmDocument(page, 1);
  });

  test('a mistyped PIN consumes exactly one attempt', { tag: '@tablet' }, async ({ page }) => {
    await submitPin(page, '000000');
    await expect(page.getByText('2 attempts left')).toBeVisible();
    await submitPin(page);
    await confirmDocument(page, 2);

    await expectHeading(page, 'You signed 2 documents');
    expect(await getPinAttempts(page)).toEqual(['rejected', 'accepted', 'accepted']);
  });

  test('the PIN is asked again after the app was in the background', async ({ app, page }) => {
    await submitPin(page);
    await expectHeading(page, 'Document 2 of 2');

    await app.enterBackground();
    await app.enterForeground();
    await confirmDocument(page, 2);

    await expectHeading(page, 'Enter your card PIN');
  });

  test('a failure keeps what is already signed', async ({ app, page }) => {
    await submitPin(page);
    await expectHeading(page, 'Document 2 of 2');

    await app.updateSettings({ isReaderAttached: false });
    await confirmDocument(page, 2);
    await expect(getButton(page, 'Use another identity')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Close').click();

    await expect(page.getByText('1 more still awaits you')).toBeVisible();
    expect(await listCompletedTitles(app)).toEqual(['Request 1']);
  });

  test('Send all queues every signed package', async ({ app, page }) => {
    await submitPin(page);
    await confirmDocument(page, 2);

    await getButton(page, 'Send all').click();

    await expect(page).toHaveURL(/\/outbox$/);
    const items = await app.withAccount(({ stores }) => stores.outboxItems.listRecords());
    expect(items).toMatchObject([{ state: 'queued' }, { state: 'queued' }]);
  });
});

test('deselected and skipped packages stay unsigned', async ({ app, page }) => {
  await launchBatch(app, 3);
  await page.getByRole('checkbox', { name: 'Request 1' }).click();
  await startReview(page);

  await expect(getButton(page, 'Sign')).toBeEnabled();
  await getButton(page, 'Skip').click();
  await confirmDocument(page, 2);
  await submitPin(page);

  await expectHeading(page, 'You signed 1 document');
  expect(await listCompletedTitles(app)).toEqual(['Request 3']);
});

test('a required text field is filled without leaving the batch', async ({ app, page }) => {
  await launchBatch(app, 1, { type: 'text', label: 'Office symbol' });
  await startReview(page);
  await confirmDocument(page, 1);
  await expect(page.getByText('This field is required.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Office symbol' }).fill('J6');
  await confirmDocument(page, 1);
  await submitPin(page);

  await expectHeading(page, 'You signed 1 document');
});
