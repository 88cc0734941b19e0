import { createIncomingFileQueue } from './incoming-file-queue';

const FILES = [{ uri: 'content://mail/1', name: 'Leave request.pdf', size: 1024 }];

describe('createIncomingFileQueue', () => {
  it('passes files to a subscribed listener', () => {
    const queue = createIncomingFileQueue();
    const listener = jest.fn();
    queue.subscribe(listener);

    queue.deliverFiles(FILES);

    expect(listener.mock.calls).toEqual([[FILES]]);
  });

  it('holds files until the first listener subscribes', async () => {
    const queue = createIncomingFileQueue();

    queue.deliverFiles(FILES);

    await expect(new Promise((resolve) => queue.subscribe(resolve))).resolves.toEqual(FILES);
  });

  it('keeps files when a listener unsubscribes before receiving them', async () => {
    const queue = createIncomingFileQueue();
    queue.deliverFiles(FILES);

    queue.subscribe(jest.fn())();
    await Promise.resolve();

    await expect(new Promise((resolve) => queue.subscribe(resolve))).resolves.toEqual(FILES);
  });

  it('does not repeat delivered files to a later listener', async () => {
    const queue = createIncomingFileQueue();
    const laterListener = jest.fn();
    queue.subscribe(jest.fn());
    queue.deliverFiles(FILES);

    queue.subscribe(laterListener);
    await Promise.resolve();

    expect(laterListener).not.toHaveBeenCalled();
  });
});
