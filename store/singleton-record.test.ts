import { z } from 'zod';

import { createMemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';
import type { KeyValueStore } from '@/types/storage.type';

import { createSingletonRecord } from './singleton-record';

const sizeSchema = z.object({ width: z.number(), height: z.number() });

function createSizeRecord(keyValueStore: KeyValueStore) {
  return createSingletonRecord(keyValueStore, 'size', sizeSchema, { width: 0, height: 0 });
}

describe('createSingletonRecord', () => {
  it('stores concurrent changes to different members', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    const firstRecord = createSizeRecord(keyValueStore);
    await Promise.all([firstRecord.updateValue({ width: 1 }), firstRecord.updateValue({ height: 2 })]);
    const restartedRecord = createSizeRecord(keyValueStore);

    await restartedRecord.loadValue(jest.fn());

    expect(restartedRecord.getValue()).toEqual({ width: 1, height: 2 });
  });

  it('keeps a copy of an unreadable value', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await keyValueStore.setItem('size', 'not JSON');

    await createSizeRecord(keyValueStore).loadValue(jest.fn());

    expect(await keyValueStore.getItem('size.unreadable')).toBe('not JSON');
  });

  it('reports an unreadable value', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await keyValueStore.setItem('size', 'not JSON');
    const onUnreadable = jest.fn();

    await createSizeRecord(keyValueStore).loadValue(onUnreadable);

    expect(onUnreadable).toHaveBeenCalledTimes(1);
  });
});
