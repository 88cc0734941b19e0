import { storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount, restartTestAccount } from '@/dev/testing/test-account';
import { injectWriteFault } from '@/dev/testing/write-faults';
import { createStores } from '@/store/create-stores';

import { createSignerRecord, saveDraftLayout } from './draft-layout';
import { loadPackageContent } from './package-content';

const NEW_SIGNER = createSignerRecord('new-signer', { name: 'Sam Lee', email: 'sam.lee@example.gov' }, 1);

describe('saveDraftLayout', () => {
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
