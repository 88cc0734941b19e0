import type { Page } from '@playwright/test';

import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { APPROVER, seedOwnPackage } from '@/dev/testing/seed-library';
import { SECURITY_MANAGER } from '@/dev/testing/seed-signing';
import { seedTemplate } from '@/dev/testing/seed-templates';
import { expect, test } from '@/e2e/support/fixtures';
import { expectPrepareScreen, getTemplateButton } from '@/e2e/support/import-steps';
import { chooseMenuAction, getSignerRow, openPackage } from '@/e2e/support/library-steps';
import { placeField, prepareSample } from '@/e2e/support/prepare-steps';
import type { Person } from '@/services/prepare/signer-editing';

import { getButton } from './support/locators';

const TEMPLATE_TITLE = 'Access request';

async function fillRole(page: Page, roleName: string, { name, email }: Person): Promise<void> {
  const role = page.getByRole('group', { name: roleName });
  await role.getByRole('textbox', { name: 'Name' }).fill(name);
  await role.getByRole('textbox', { name: 'Email' }).fill(email);
}

async function submitTemplate(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Template name' }).fill(TEMPLATE_TITLE);
  await getButton(page, 'Save template').click();
  await expect(page.getByText('Template saved')).toBeVisible();
}

test.beforeEach(({ app }) => app.setOnline(false));

test('saves a template from Prepare', { tag: '@tablet' }, async ({ app, page }) => {
  await prepareSample(app, SAMPLE_DOCUMENTS.systemAccessRequest);
  await placeField(page, 'Signature', SYSTEM_ACCESS_REQUEST_BOXES.requester.signature);

  await getButton(page, 'Save as template').click();
  await submitTemplate(page);

  await app.launch('/import');
  await expect(getTemplateButton(page, TEMPLATE_TITLE)).toContainText('2 pages · 1 field');
});

test('saves a template with named roles from Package Detail', async ({ app, page }) => {
  const packageId = await app.withAccount((account) =>
    seedOwnPackage(account, { signers: ['me', APPROVER] }),
  );
  await app.launch(`/packages/${packageId}`);

  await chooseMenuAction(page, 'Save as template');
  await page.getByRole('textbox', { name: `Role of ${APPROVER.name}` }).fill('Supervisor');
  await submitTemplate(page);

  await app.openDeepLink('/import');
  await expect(getTemplateButton(page, TEMPLATE_TITLE)).toContainText('Signer 1, Supervisor');
});

test.describe('with a saved template', () => {
  test.beforeEach(async ({ app }) => {
    await app.withAccount((account) => seedTemplate(account, TEMPLATE_TITLE));
    await app.launch('/import');
  });

  test('starts a package with a typed and a suggested signer', { tag: '@tablet' }, async ({ app, page }) => {
    await getTemplateButton(page, TEMPLATE_TITLE).click();
    await fillRole(page, 'Supervisor', { name: 'Jo Park', email: 'jo.park@example.gov' });
    await getButton(page, SECURITY_MANAGER.name).click();
    await getButton(page, 'Create document').click();
    await expectPrepareScreen(page);
    await getButton(page, 'Close').click();

    await openPackage(page, TEMPLATE_TITLE);
    for (const name of [app.login.name, 'Jo Park', SECURITY_MANAGER.name]) {
      await expect(getSignerRow(page, name)).toBeVisible();
    }
  });

  test('refuses one address for two roles', async ({ page }) => {
    await getTemplateButton(page, TEMPLATE_TITLE).click();
    await fillRole(page, 'Supervisor', APPROVER);
    await fillRole(page, 'Security manager', { ...APPROVER, email: APPROVER.email.toUpperCase() });

    await getButton(page, 'Create document').click();

    await expect(page.getByRole('group', { name: 'Security manager' })).toContainText('already on the list');
  });

  test('renames it', async ({ page }) => {
    await getButton(page, `Options for ${TEMPLATE_TITLE}`).click();
    await getButton(page, 'Rename').click();
    await page.getByRole('textbox', { name: 'Template name' }).fill('Network access');
    await getButton(page, 'Save').click();

    await expect(getTemplateButton(page, 'Network access')).toBeVisible();
  });

  test('deletes it after confirmation', async ({ page }) => {
    await getButton(page, `Options for ${TEMPLATE_TITLE}`).click();
    await getButton(page, 'Delete').click();
    await page
      .getByRole('dialog', { name: 'Delete the template' })
      .getByRole('button', { name: 'Delete' })
      .click();

    await expect(page.getByText('No templates yet')).toBeVisible();
  });
});
