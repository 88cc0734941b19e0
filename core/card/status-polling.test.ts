import type { CardTransportStatus } from './card-transport.type';
import { pollStatus, STATUS_POLL_INTERVAL_MS } from './status-polling';

it('reports a failed query as a missing reader, and keeps polling', async () => {
  jest.useFakeTimers();
  const getStatus = jest
    .fn<Promise<CardTransportStatus>, []>()
    .mockRejectedValueOnce(new Error('listDevices failed'))
    .mockResolvedValue('ready');
  const statuses: CardTransportStatus[] = [];

  const stopPolling = pollStatus(getStatus, (status) => statuses.push(status));
  await jest.advanceTimersByTimeAsync(2 * STATUS_POLL_INTERVAL_MS);
  stopPolling();

  expect(statuses).toEqual(['readerMissing', 'ready']);
});
