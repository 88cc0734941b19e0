import { readCardContents } from '@/core/card/card-contents';
import { nodeCrypto } from '@/dev/fakes/node-crypto';
import { createTestCard } from '@/dev/testing/test-card';

it.each([
  [{ isReaderAttached: false }, 'readerMissing', 'readerMissing'],
  [{ hasUsbPermission: false }, 'permissionDenied', 'usbPermissionDenied'],
  [{ isCardInserted: false }, 'cardMissing', 'cardMissing'],
  [{ readerModelName: 'characterLevel' }, 'readerUnsupported', 'readerUnsupported'],
] as const)('reports %j as %s', async (settings, expectedStatus, code) => {
  const { access } = createTestCard(settings);

  expect(await access.transport.getStatus()).toBe(expectedStatus);
  await expect(access.transport.connect(access)).rejects.toMatchObject({ code });
});

it('reads a card in a reader that refuses to change its protocol parameters', async () => {
  const { access } = createTestCard({ readerModelName: 'fixedParameters' });

  const { certificates } = await readCardContents(nodeCrypto, access);

  expect(certificates).toHaveLength(3);
});

it('asks again for a denied USB permission only on request', async () => {
  const { transport } = createTestCard({ hasUsbPermission: false }).access;
  await transport.getStatus();
  await transport.getStatus();
  expect(await transport.getStatus()).toBe('permissionDenied');

  await transport.requestAccess();

  expect(await transport.getStatus()).toBe('ready');
});

it('reports an inserted card to a subscriber', async () => {
  const { simulator, access } = createTestCard({ isCardInserted: false });
  const nextStatus = new Promise((resolve) => {
    const unsubscribe = access.transport.subscribeToStatus((status) => {
      unsubscribe();
      resolve(status);
    });
  });

  simulator.settings.setState({ isCardInserted: true });

  expect(await nextStatus).toBe('ready');
});

it('opens a second connection only after the first has closed', async () => {
  const { access } = createTestCard();
  const events: string[] = [];
  const firstConnection = await access.transport.connect(access);
  const secondConnection = access.transport.connect(access).then(() => events.push('second opened'));

  await new Promise((resolve) => setImmediate(resolve));
  events.push('first closing');
  await firstConnection.disconnect();
  await secondConnection;

  expect(events).toEqual(['first closing', 'second opened']);
});
