import { expect, test } from './support/fixtures';
import { expectSignatureResult, getPackageCards, openInspector } from './support/library-steps';
import { getButton } from './support/locators';
import {
  completeRoundTrip,
  openAttachment,
  sendAfterReconnect,
  startRoundTrip,
} from './support/round-trip-steps';

test('a package signed offline on three devices returns to its owner completed', async ({
  installApp,
  backend,
}) => {
  test.slow();

  const owner = await completeRoundTrip(installApp, backend.inboxUrl);

  await openInspector(owner.page);
  await expectSignatureResult(owner.page, 'Dana R. Whitfield', 'Valid');
  await expectSignatureResult(owner.page, 'Marcus Okafor', 'Certificate untrusted');
  await expectSignatureResult(owner.page, 'Linh Nguyễn', 'Valid');
  await owner.launch();
  await expect(getPackageCards(owner.page)).toHaveText([/Completed.*3 of 3 signed/]);
});

test('a decline is returned to the owner with its reason', async ({ installApp, backend }) => {
  const supervisor = await installApp({ name: 'Marcus Okafor' });
  const owner = await startRoundTrip(installApp, [supervisor]);
  await openAttachment(supervisor, backend.inboxUrl, 'Signature requested');

  await getButton(supervisor.page, 'Sign').click();
  await expect(getButton(supervisor.page, 'Finish')).toBeVisible();
  await getButton(supervisor.page, 'More actions').click();
  await supervisor.page.getByRole('button', { name: 'Decline to sign' }).click();
  await supervisor.page.getByRole('textbox', { name: 'Reason' }).fill('The access level is too broad.');
  await getButton(supervisor.page, 'Decline').click();
  await sendAfterReconnect(supervisor);
  await openAttachment(owner, backend.inboxUrl, 'Declined');

  await expect(owner.page.getByText('The access level is too broad.')).toBeVisible();
  await owner.launch();
  await expect(getPackageCards(owner.page)).toHaveText([/Declined/]);
});
