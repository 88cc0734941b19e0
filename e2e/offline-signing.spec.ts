import { createMemorySource } from '@/core/byte-source';
import { verifyDocument } from '@/core/package/verify-document';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { getTestTrustStore } from '@/dev/fakes/test-pki';
import { SAMPLE_DOCUMENTS } from '@/dev/samples/sample-documents';
import { SYSTEM_ACCESS_REQUEST_BOXES } from '@/dev/samples/system-access-request';
import { submitPin } from '@/e2e/support/card-steps';
import { expect, test } from '@/e2e/support/fixtures';
import { createSampleFile, expectPrepareScreen, importFromFiles } from '@/e2e/support/import-steps';
import { getPackageCard, openPackage } from '@/e2e/support/library-steps';
import { placeField } from '@/e2e/support/prepare-steps';
import { openSignIn, requestCode, submitCode, submitName } from '@/e2e/support/sign-in-steps';
import { drawSignature, expectSigned } from '@/e2e/support/sign-steps';

import { getButton } from './support/locators';

const { systemAccessRequest } = SAMPLE_DOCUMENTS;

test(
  'a new user signs a PDF offline with a card and exports a file that verifies',
  { tag: '@tablet' },
  async ({ signedOutApp: app, page, backend }) => {
    test.slow();

    await test.step('sign in, then go offline', async () => {
      await openSignIn(app);
      await submitCode(app, await requestCode(app, backend.inboxUrl));
      await submitName(app, app.login.name);
      await expect(getButton(page, 'Import')).toBeVisible();
      await app.setOnline(false);
    });

    await test.step('import and prepare', async () => {
      await importFromFiles(app, [await createSampleFile(systemAccessRequest)]);
      await expectPrepareScreen(page);
      await placeField(page, 'Signature', SYSTEM_ACCESS_REQUEST_BOXES.requester.signature);
      await getButton(page, 'Done').click();
    });

    await test.step('add the card and sign', async () => {
      await drawSignature(page);
      await getButton(page, 'Finish').click();
      await page.getByRole('button', { name: /^Smart card/ }).click();
      await getButton(page, 'Add this card').click();
      await getButton(page, 'Continue').click();
      await submitPin(page);
      await expectSigned(page);
    });

    await test.step('restart and export', async () => {
      await app.launch();
      await expect(getPackageCard(page, systemAccessRequest.title)).toContainText('Completed');
      await openPackage(page, systemAccessRequest.title);
      await getButton(page, 'Export').click();
      await page.getByRole('button', { name: /^Signed PDF/ }).click();
    });

    const { signatures } = await verifyDocument(
      { crypto: nodeCrypto, trustStore: await getTestTrustStore(nodeCrypto), currentTime: new Date() },
      createMemorySource((await app.waitForSharedFile()).bytes),
    );
    expect(signatures.map(({ verifyResult }) => verifyResult)).toEqual(['valid']);
  },
);
