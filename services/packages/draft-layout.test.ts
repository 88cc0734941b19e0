import { seedLeaveRequest } from '@/dev/testing/seed-signing';
import { storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';
import { injectWriteFault } from '@/dev/testing/write-faults';
import { updateField } from '@/services/prepare/field-editing';
import { createStores } from '@/store/create-stores';

import { createSignerRecord, saveDraftLayout } from './draft-layout';
import { loadPackageContent } from './package-content';

const NEW_SIGNER = createSignerRecord('new-signer', { name: 'Sam Lee', email: 'sam.lee@example.gov' }, 1);

describe('saveDraftLayout', () => {
  it('deletes the entry made in Sign only for a field whose value changes', async () => {
    const account = await createTestAccount();
    const packageId = await seedLeaveRequest(account);
    const { packages, signingDrafts } = account.stores;
    const layout = {
      signers: packages.getRecord(packageId).signers,
      fields: (await loadPackageContent(account, packageId)).fields,
    };
    const values = Object.entries({ name: 'From Sign', remarks: 'From Sign' });
    await signingDrafts.saveRecord({ id: packageId, signerId: 'signer', values, marks: [] });

    await saveDraftLayout(
      account,
      packageId,
      updateField(layout, 'name', (field) => ({ ...field, value: 'From Prepare' })),
    );

    expect(signingDrafts.getRecord(packageId).values).toEqual([['remarks', 'From Sign']]);
  });

  it.each([
    [1, false],
    [60_000, true],
  ])('after a field edit %i ms later, has written the package record: %s', async (delayMs, expected) => {
    const account = await createTestAccount();
    const packageId = await storeDraft(account);
    const record = account.stores.packages.getRecord(packageId);
    account.clock.advanceTime(delayMs);

    await saveDraftLayout(account, packageId, { signers: record.signers, fields: [] });

    expect(account.stores.packages.getRecord(packageId) !== record).toBe(expected);
  });

  it.each([0, 1, 2, 3])(
    'leaves no field without its signer when replacing a signer crashes at write %i',
    async (faultIndex) => {
      const account = await createTestAccount();
      const packageId = await storeDraft(account, ['Alex Kim']);
      const content = await loadPackageContent(account, packageId);
      const layout = {
        signers: [NEW_SIGNER],
        fields: content.fields.map((field) => ({ ...field, signerId: NEW_SIGNER.id })),
      };
      const { keyValueStore } = injectWriteFault(account, 'crash', faultIndex).adapters;
      const stores = createStores(keyValueStore, account.getUser().id);
      await stores.packages.loadAllRecords();

      await Promise.allSettled([saveDraftLayout({ ...account, stores }, packageId, layout)]);

      const restartedAccount = await restartTestAccount(account);
      const { signers } = restartedAccount.stores.packages.getRecord(packageId);
      const { fields } = await loadPackageContent(restartedAccount, packageId);
      expect(signers.map(({ id }) => id)).toContain(fields.find(({ isNew }) => isNew)?.signerId);
    },
  );
});
