import { z } from 'zod';

import { createMemoryKeyValueStore } from '@/dev/fakes/memory-key-value-store';

import { createRecordCollection } from './record-collection';

const counterSchema = z.object({ id: z.string(), count: z.int() });
const NEWER_FORMAT_TEXT = JSON.stringify({ formatVersion: 99, value: { id: 'a', count: 1 } });

function createCounters(keyValueStore = createMemoryKeyValueStore(), keyPrefix = 'counters/') {
  return createRecordCollection(keyValueStore, keyPrefix, counterSchema);
}

describe('createRecordCollection', () => {
  it('loads a saved record after a restart', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await createCounters(keyValueStore).saveRecord({ id: 'a', count: 1 });
    const counters = createCounters(keyValueStore);

    await counters.loadAllRecords();

    expect(counters.listRecords()).toEqual([{ id: 'a', count: 1 }]);
  });

  it('loads no record that has another key prefix', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await createCounters(keyValueStore, 'first/').saveRecord({ id: 'a', count: 1 });
    const counters = createCounters(keyValueStore, 'second/');

    await counters.loadAllRecords();

    expect(counters.listRecords()).toEqual([]);
  });

  it('applies concurrent updates one after another', async () => {
    const counters = createCounters();
    await counters.saveRecord({ id: 'a', count: 0 });
    const incrementCount = () =>
      counters.updateRecord('a', (record) => ({ ...record, count: record.count + 1 }));

    await Promise.all([incrementCount(), incrementCount(), incrementCount()]);

    expect(counters.getRecord('a').count).toBe(3);
  });

  it('keeps its state when a write fails', async () => {
    const counters = createCounters({
      ...createMemoryKeyValueStore(),
      setItem: () => Promise.reject(new Error('write failed')),
    });

    await expect(counters.saveRecord({ id: 'a', count: 1 })).rejects.toThrow('write failed');

    expect(counters.listRecords()).toEqual([]);
  });

  it('refuses to store a record that could not be read back', async () => {
    await expect(createCounters().saveRecord({ id: 'a', count: Number.NaN })).rejects.toThrow(/count/);
  });

  it.each([
    { defect: 'truncated JSON', text: '{"formatVersion":1,"val' },
    { defect: 'a newer format version', text: NEWER_FORMAT_TEXT },
  ])('reports a record with $defect as unreadable', async ({ text }) => {
    const keyValueStore = createMemoryKeyValueStore();
    await keyValueStore.setItem('counters/a', text);
    const counters = createCounters(keyValueStore);

    await counters.loadAllRecords();

    expect([...counters.store.getState().unreadableIds]).toEqual(['a']);
  });

  it('never overwrites an unreadable record', async () => {
    const keyValueStore = createMemoryKeyValueStore();
    await keyValueStore.setItem('counters/a', NEWER_FORMAT_TEXT);

    await expect(createCounters(keyValueStore).saveRecord({ id: 'a', count: 2 })).rejects.toMatchObject({
      code: 'recordUnreadable',
    });

    expect(await keyValueStore.getItem('counters/a')).toBe(NEWER_FORMAT_TEXT);
  });
});

describe('replacesUnreadableRecords', () => {
  async function replaceUnreadableRecord() {
    const keyValueStore = createMemoryKeyValueStore();
    await keyValueStore.setItem('counters/a', NEWER_FORMAT_TEXT);
    const counters = createRecordCollection(keyValueStore, 'counters/', counterSchema, {
      replacesUnreadableRecords: true,
    });
    await counters.saveRecord({ id: 'a', count: 2 });
    return { counters, keyValueStore };
  }

  it('keeps a backup of the replaced record', async () => {
    const { keyValueStore } = await replaceUnreadableRecord();

    expect(await keyValueStore.getItem('counters/a.unreadable')).toBe(NEWER_FORMAT_TEXT);
  });

  it('does not list the backup as a record', async () => {
    const { counters } = await replaceUnreadableRecord();

    expect(await counters.listStoredIds()).toEqual(['a']);
  });

  it('deletes the backup with its record', async () => {
    const { counters, keyValueStore } = await replaceUnreadableRecord();

    await counters.deleteRecord('a');

    expect(await keyValueStore.getAllKeys()).toEqual([]);
  });
});
