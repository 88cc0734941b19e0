import { readdirSync } from 'node:fs';

import { createFakeClock } from '@/dev/fakes/fake-clock';
import { TEST_KEY_PASSWORD } from '@/dev/testing/seed-identities';
import { APPROVER } from '@/dev/testing/seed-library';
import { REQUESTER } from '@/dev/testing/seed-signing';
import { signAsNextSigner } from '@/dev/testing/stored-packages';
import { createTestAdapters } from '@/dev/testing/test-adapters';
import { version as currentVersion } from '@/package.json';
import type { AccountContext } from '@/services/account-context';
import { createAppContext } from '@/services/app-context';
import { unlockSoftwareKey } from '@/services/identities/software-identity';
import { importPendingFiles } from '@/services/import/incoming-files';
import { openAccount } from '@/services/open-account';
import { getItemFilePath } from '@/services/outbox/outbox-items';
import { verifyPackage } from '@/services/packages/refresh-verification';
import { requireAccountToken } from '@/services/session/account-token';
import { restoreSigningDraft } from '@/services/signing/draft-storage';
import { createDraftFromTemplate } from '@/services/templates/create-draft-from-template';

import { FIXTURE_TIME, readFixture } from './fixture-files';

const FIXTURE_VERSIONS = readdirSync(__dirname).filter((name) => /^\d/.test(name));

async function openFixture(version: string): Promise<AccountContext> {
  const adapters = createTestAdapters({ clock: createFakeClock(FIXTURE_TIME) }, readFixture(version));
  const appContext = await createAppContext(adapters);
  const { user } = appContext.deviceStores.session.getValue();
  if (!user) throw new Error(`The session of fixture ${version} has no user`);
  const account = await openAccount(appContext, user);
  for (const store of Object.values(account.stores)) {
    if ('loadAllRecords' in store) await store.loadAllRecords();
  }
  return account;
}

/** Returns the number of records that each persisted store has read, by store name. */
function countLoadedRecords({ deviceStores, stores }: AccountContext): Map<string, number> {
  const recordCounts = new Map<string, number>();
  for (const [name, entry] of Object.entries({ ...deviceStores, ...stores })) {
    if ('listRecords' in entry) recordCounts.set(name, entry.listRecords().length);
    if ('getValue' in entry)
      recordCounts.set(name, entry.getValue() === entry.store.getInitialState() ? 0 : 1);
  }
  return recordCounts;
}

function getFirstElement<Element>([element]: readonly Element[]): Element {
  if (!element) throw new Error('The array is empty');
  return element;
}

it('has a record for every persisted store in the fixture of the current version', async () => {
  const recordCounts = countLoadedRecords(await openFixture(currentVersion));

  expect([...recordCounts].filter(([, recordCount]) => recordCount === 0)).toEqual([]);
});

describe.each(FIXTURE_VERSIONS)('the storage of version %s', (version) => {
  let account: AccountContext;

  beforeEach(async () => {
    account = await openFixture(version);
  });

  function getPackageByTitle(title: string) {
    return getFirstElement(account.stores.packages.listRecords().filter((record) => record.title === title));
  }

  it('has no record that is unreadable or ignored', () => {
    const loadedCount = [...countLoadedRecords(account).values()].reduce((sum, count) => sum + count);

    expect(loadedCount).toBe(readFixture(version).records.entries.size);
  });

  it('loses no file at start-up', () => {
    const paths = [...readFixture(version).files.entries.keys()];

    expect(paths.filter((path) => !account.fileSystem.hasFile(path))).toEqual([]);
  });

  it('is still signed in', async () => {
    expect(await requireAccountToken(account)).toBe('test-session-token');
  });

  it('verifies a package with a signature and a decline', async () => {
    const verification = await verifyPackage(account, getPackageByTitle('Hand receipt').id);

    expect(verification).toMatchObject({
      signatures: [{ verifyResult: 'valid' }],
      verifiedPackage: { decline: { reason: 'Wrong serial number' } },
    });
  });

  it('completes a signed package with the encrypted software key', async () => {
    const { identities, settings } = account.stores;
    const identity = identities.getRecord(settings.getValue().defaultIdentityId ?? '');
    const { id } = getPackageByTitle('Travel voucher');

    await signAsNextSigner(account, id, await unlockSoftwareKey(account, identity, TEST_KEY_PASSWORD));

    const { signatures } = await verifyPackage(account, id);
    expect(signatures.map(({ verifyResult }) => verifyResult)).toEqual(['valid', 'valid']);
  });

  it('signs a draft with its stored layout', async () => {
    const { status } = await signAsNextSigner(account, getPackageByTitle('System access request').id);

    expect(status).toBe('completed');
  });

  it('restores the values and marks of a signing draft', () => {
    const { id, signers } = getPackageByTitle('Leave request');
    const turn = { signer: getFirstElement(signers), isGuest: false };

    const { values, marks } = restoreSigningDraft(account.stores.signingDrafts.findRecord(id), turn);

    expect([values.get('office'), marks.get('employeeSignature')?.method]).toEqual(['Logistics', 'tap']);
  });

  it('keeps an Outbox item queued with its file', () => {
    const item = getFirstElement(account.stores.outboxItems.listRecords());

    expect(item).toMatchObject({ state: 'queued', message: 'Due on Friday' });
    expect(account.fileSystem.hasFile(getItemFilePath(account, item.id))).toBe(true);
  });

  it('starts a signable package from a template', async () => {
    const template = getFirstElement(account.stores.templates.listRecords());
    const request = { title: 'March travel', people: [REQUESTER, APPROVER] };

    const { id } = await createDraftFromTemplate(account, template, request);

    expect((await signAsNextSigner(account, id)).status).toBe('inProgress');
  });

  it('imports a pending incoming file', async () => {
    expect(await importPendingFiles(account)).toMatchObject([{ state: { status: 'imported' } }]);
  });
});
