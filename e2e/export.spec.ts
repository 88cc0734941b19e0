import { addDays } from 'date-fns/addDays';

import { seedAccessRequest } from '@/dev/testing/seed-signing';
import { signAsNextSigner } from '@/dev/testing/stored-packages';

import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { createRecipient, exportFormat, PACKAGE_TITLE, seedSignedRequest } from './support/send-steps';

test('Export on the Send screen shares the file under a safe form of its title', async ({ app, page }) => {
  const packageId = await app.withAccount((account) =>
    seedSignedRequest(account, createRecipient(), 'DD 2875: Nguyễn 1/2'),
  );
  await app.launch(`/packages/${packageId}/send`);

  await getButton(page, 'Export').click();

  expect((await app.waitForSharedFile()).name).toBe('DD 2875 Nguyễn 1 2.pdf');
});

test('a completed package exports a flattened copy after the trial has ended', async ({ app }) => {
  const { id } = await app.withAccount(async (account) =>
    signAsNextSigner(account, await seedAccessRequest(account)),
  );
  await app.setTime(addDays(new Date(), 31));
  await app.launch(`/packages/${id}`);

  const { name } = await exportFormat(app, 'Flattened copy');

  expect(name).toBe(`${PACKAGE_TITLE} (flattened copy).pdf`);
});
