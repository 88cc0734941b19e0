import { listEventKinds, RECIPIENT_EMAIL } from '@/dev/testing/queued-packages';
import { readPackageBytes, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, type TestAccount } from '@/dev/testing/test-account';

import { composePackageMail } from './compose-mail';

const DRAFT = { recipients: [RECIPIENT_EMAIL], subject: 'Subject', body: 'Body' };

let account: TestAccount;
let packageId: string;

beforeEach(async () => {
  account = await createTestAccount();
  packageId = await storeDraft(account, ['Sam Lee']);
});

it('attaches a draft with its layout', async () => {
  await composePackageMail(account, packageId, DRAFT);

  expect(account.stores.packages.getRecord(packageId).isPrepared).toBe(true);
  expect(account.mailComposer.composedMails).toEqual([
    {
      ...DRAFT,
      attachment: { name: 'System access request.pdf', bytes: readPackageBytes(account, packageId) },
    },
  ]);
});

it.each([
  ['sent', 'sent', 'inProgress'],
  ['opened', 'openedInMailApp', 'inProgress'],
  ['cancelled', 'prepared', 'draft'],
] as const)(
  'ends the history of a mail that was %s with %s',
  async (result, expectedKind, expectedStatus) => {
    account.mailComposer.result = result;

    await composePackageMail(account, packageId, DRAFT);

    expect(listEventKinds(account, packageId).at(-1)).toBe(expectedKind);
    expect(account.stores.packages.getRecord(packageId).status).toBe(expectedStatus);
  },
);
