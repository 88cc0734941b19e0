import { createKeyedMutex } from './keyed-mutex';

const createPendingPromise = () => new Promise<never>(() => undefined);

describe('createKeyedMutex', () => {
  it('runs a task after an earlier task with the same key has failed', async () => {
    const mutex = createKeyedMutex();

    const [, secondResult] = await Promise.allSettled([
      mutex.runExclusive('a', () => Promise.reject(new Error('task failed'))),
      mutex.runExclusive('a', () => Promise.resolve(2)),
    ]);

    expect(secondResult).toEqual({ status: 'fulfilled', value: 2 });
  });

  it('does not wait for a task with another key', async () => {
    const mutex = createKeyedMutex();
    void mutex.runExclusive('a', createPendingPromise);

    expect(await mutex.runExclusive('b', () => Promise.resolve(2))).toBe(2);
  });
});
