import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { buildSamplePackage } from '@/dev/testing/seed-library';
import { REQUESTER, seedAccessRequest, seedAppearance, signSamplePackage } from '@/dev/testing/seed-signing';
import { receiveBytes } from '@/dev/testing/stored-packages';
import { expect, test } from '@/e2e/support/fixtures';
import { createSampleFile, expectPrepareScreen, getImportRow } from '@/e2e/support/import-steps';
import { placeField, prepareSample } from '@/e2e/support/prepare-steps';
import { openSignIn, requestCode, submitCode, submitName } from '@/e2e/support/sign-in-steps';
import { launchSign, tapToSign } from '@/e2e/support/sign-steps';

import { expectHeading, getButton } from './support/locators';

const { handReceipt, leaveRequest, systemAccessRequest } = SAMPLE_DOCUMENTS;

test.describe('offline', () => {
  test.beforeEach(({ app }) => app.setOnline(false));

  test('opens a file in Prepare on a cold start', { tag: '@tablet' }, async ({ app, page }) => {
    await app.launch('/', { incomingFiles: [await createSampleFile(handReceipt)] });

    await expectPrepareScreen(page);
  });

  test('lists several files on the Import screen, from which each opens', async ({ app, page }) => {
    await app.launch('/', {
      incomingFiles: await Promise.all([leaveRequest, handReceipt].map(createSampleFile)),
    });

    await expect(getImportRow(page, leaveRequest.title)).toContainText('Added to your Library');
    await getImportRow(page, handReceipt.title).getByRole('button').click();
    await expectPrepareScreen(page);
  });

  test('explains a rejected file that arrives while the app runs', async ({ app, page }) => {
    await app.launch();
    await expect(getButton(page, 'Import')).toBeVisible();

    await app.openFiles([{ name: 'Roster.xlsx', bytes: new Uint8Array(2048) }]);

    await expect(getImportRow(page, 'Roster.xlsx')).toContainText('This file isn’t a PDF');
  });

  test('says that an earlier revision of a package was not used', async ({ app, page }) => {
    const bytes = await app.withAccount(async (account) => {
      const earlierBytes = await buildSamplePackage(account, {
        signers: [REQUESTER, 'me'],
        signatures: [{}],
      });
      await signSamplePackage(account, (await receiveBytes(account, earlierBytes)).packageId);
      return earlierBytes;
    });
    await app.launch();

    await app.openFiles([{ name: 'Request.pdf', bytes }]);

    await expect(page.getByText('You already have a newer version')).toBeVisible();
    await expectHeading(page, '2 of 2 signed');
  });

  test('stays in Prepare when a file arrives', async ({ app, page }) => {
    await prepareSample(app, systemAccessRequest);
    await placeField(page, 'Signature', SYSTEM_ACCESS_REQUEST_BOXES.requester.signature);

    await app.openFiles([await createSampleFile(handReceipt)]);

    await expect(page.getByText(`“${handReceipt.title}.pdf” is in your Library`)).toBeVisible();
    await expect(getButton(page, 'Delete field')).toBeVisible();
  });

  test('keeps the entries in Sign while an arriving file is viewed', async ({ app, page }) => {
    await app.withAccount((account) => seedAppearance(account));
    await launchSign(app, await app.withAccount((account) => seedAccessRequest(account)));
    await tapToSign(page);

    await app.openFiles([await createSampleFile(handReceipt)]);
    await getButton(page, 'View').click();
    await expectPrepareScreen(page);
    await getButton(page, 'Close').click();

    await expect(page.getByText('Signature added')).toBeVisible();
  });
});

test('keeps a file across a restart until sign-in', async ({ signedOutApp: app, page, backend }) => {
  await openSignIn(app);
  await app.openFiles([await createSampleFile(handReceipt)]);
  await expect(page.getByText('Your document will open once you sign in.')).toBeVisible();

  await app.launch();
  await submitCode(app, await requestCode(app, backend.inboxUrl));
  await submitName(app, app.login.name);

  await expectPrepareScreen(page);
});
