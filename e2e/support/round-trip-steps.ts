import type { Page } from '@playwright/test';

import { seedSoftwareIdentity, seedTestRoot } from '@/dev/testing/seed-identities';
import { seedAccessRequest, seedAppearance } from '@/dev/testing/seed-signing';
import { addTestCardIdentity } from '@/dev/testing/test-card';
import type { AccountContext } from '@/services/account-context';

import type { AppInstance } from './app-instance';
import { submitPin } from './card-steps';
import { getButton } from './locators';
import { expectItemState, expectPackageOpen, queueOffline, waitForAttachment } from './send-steps';
import { expectSigned, finishFields, launchSign, submitPassword, tapToSign } from './sign-steps';

type InstallApp = (options: { name: string }) => Promise<AppInstance>;

/** Installs the app for a signer with a saved signature and the identity that `addIdentity` adds. */
async function installSigner(
  installApp: InstallApp,
  name: string,
  addIdentity: (account: AccountContext) => Promise<unknown>,
): Promise<AppInstance> {
  const app = await installApp({ name });
  await app.withAccount(async (account) => {
    await seedTestRoot(account);
    await seedAppearance(account);
    await addIdentity(account);
  });
  return app;
}

/** Starts on the result of signing or declining, offline. Queues the package, reconnects and lets it send. */
export async function sendAfterReconnect(app: AppInstance): Promise<void> {
  await app.page.getByRole('button', { name: /^Send to / }).click();
  await queueOffline(app.page);
  await app.setOnline(true);
  await expectItemState(app.page, 'Sent');
}

async function signAndSend(app: AppInstance, submitSecret: (page: Page) => Promise<void>): Promise<void> {
  await tapToSign(app.page);
  await finishFields(app.page);
  await submitSecret(app.page);
  await expectSigned(app.page);
  await sendAfterReconnect(app);
}

/** Starts the app offline by "open in" on the attachment of a mail, and ends on Package Detail. */
export async function openAttachment(
  app: AppInstance,
  inboxUrl: string,
  subjectPrefix: string,
): Promise<void> {
  const attachment = await waitForAttachment(inboxUrl, app.login.email, subjectPrefix);
  await app.setOnline(false);
  await app.launch('/', { incomingFiles: [attachment] });
  await expectPackageOpen(app.page);
}

/** The owner prepares a package, signs it first with a card while offline, and sends it to `laterSigners[0]`. */
export async function startRoundTrip(
  installApp: InstallApp,
  laterSigners: AppInstance[],
): Promise<AppInstance> {
  const owner = await installSigner(installApp, 'Dana Whitfield', addTestCardIdentity);
  const packageId = await owner.withAccount((account) =>
    seedAccessRequest(account, { signers: ['me', ...laterSigners.map(({ login }) => login)] }),
  );
  await owner.setOnline(false);
  await launchSign(owner, packageId);
  await signAndSend(owner, submitPin);
  return owner;
}

/**
 * Passes a package through three devices, which sign offline with a card, a self-signed identity and a
 * CA-issued one. Returns the owner's app, showing the completed package.
 */
export async function completeRoundTrip(installApp: InstallApp, inboxUrl: string): Promise<AppInstance> {
  const laterSigners = [
    await installSigner(installApp, 'Marcus Okafor', (account) =>
      seedSoftwareIdentity(account, { issuer: null }),
    ),
    await installSigner(installApp, 'Linh Nguyễn', (account) =>
      seedSoftwareIdentity(account, { keyType: 'p256' }),
    ),
  ];
  const owner = await startRoundTrip(installApp, laterSigners);
  for (const app of laterSigners) {
    await openAttachment(app, inboxUrl, 'Signature requested');
    await getButton(app.page, 'Sign').click();
    await signAndSend(app, submitPassword);
  }
  await openAttachment(owner, inboxUrl, 'Completed');
  return owner;
}
