import { takeStorageSnapshot } from '@/dev/fakes/device-storage';
import { signAsNextSigner, storeDraft } from '@/dev/testing/stored-packages';
import { createTestAccount } from '@/dev/testing/test-account';
import { CARD_CONNECTIONS, enrollTestCard } from '@/dev/testing/test-card';

describe.each(CARD_CONNECTIONS)('removing the card from $connectionName', ({ options }) => {
  it.each(['beforeExecution', 'afterExecution'] as const)(
    '%s of any APDU leaves the package unchanged',
    async (timing) => {
      const account = await createTestAccount();
      const packageId = await storeDraft(account);
      const { simulator, createKey } = await enrollTestCard(options);
      await createKey().signMessage(new Uint8Array());
      const commandCount = simulator.commandLog.length;
      const expectedSnapshot = takeStorageSnapshot(account.storage);

      for (let commandIndex = 0; commandIndex < commandCount; commandIndex++) {
        simulator.scheduleRemoval({ commandIndex, timing });
        await expect(signAsNextSigner(account, packageId, createKey())).rejects.toMatchObject({
          code: 'cardRemoved',
        });
        expect(takeStorageSnapshot(account.storage)).toEqual(expectedSnapshot);
        simulator.settings.setState({ isCardInserted: true, isCardInNfcField: true });
      }

      expect(await signAsNextSigner(account, packageId, createKey())).toMatchObject({ status: 'completed' });
    },
  );
});
