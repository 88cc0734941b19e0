import { TEST_MARK } from '@/dev/testing/package-builder';
import { seedAppearance } from '@/dev/testing/seed-signing';
import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';

import { saveHandwriting } from './save-handwriting';

it('keeps the signature across a restart', async () => {
  const account = await createTestAccount();
  const signature = await seedAppearance(account);

  const { stores } = await restartTestAccount(account);

  expect(stores.appearance.getValue().signature).toEqual(signature);
});

it('derives initials from the first typed signature', async () => {
  const account = await createTestAccount();

  await seedAppearance(account);

  expect(account.stores.appearance.getValue().initials).toMatchObject({ text: 'AK', style: 'greatVibes' });
});

it('keeps initials that the user made', async () => {
  const account = await createTestAccount();
  await saveHandwriting(account, 'initials', { kind: 'drawn', strokes: [], mark: TEST_MARK });

  await seedAppearance(account);

  expect(account.stores.appearance.getValue().initials?.mark).toEqual(TEST_MARK);
});
