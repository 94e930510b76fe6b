import fc from 'fast-check';
import { createFakeStorage } from '../../../test/fakeServices';
import { createRange } from '../../domain/collections';
import { PartitionedTable } from './PartitionedTable';

const loadTable = storage => PartitionedTable.load(storage, 'items/', item => item.id);
const buildItem = (id, length = 20_000) => ({ id: String(id), text: 'x'.repeat(length) });

test('after any writes, a reload gives the same items from small partitions', async () => {
  const ids = fc.uniqueArray(fc.nat(30));
  const writes = fc.array(fc.record({ upsertedIds: ids, deletedIds: ids, length: fc.nat(30_000) }));

  await fc.assert(
    fc.asyncProperty(writes, async steps => {
      const storage = createFakeStorage();
      const table = await loadTable(storage);
      const expected = new Map();
      for (const { upsertedIds, deletedIds, length } of steps) {
        const items = upsertedIds.map(id => buildItem(id, length));
        await table.write(items, deletedIds.map(String));
        deletedIds.forEach(id => expected.delete(String(id)));
        items.forEach(item => expected.set(item.id, item));
      }

      expect(table.items).toEqual(expected);
      expect((await loadTable(storage)).items).toEqual(expected);
      expect([...storage.values.values()].filter(json => json.length > 100_000)).toEqual([]);
    }),
  );
});

test('freed partitions are reused', async () => {
  const storage = createFakeStorage();
  const table = await loadTable(storage);
  await table.write(createRange(20).map(id => buildItem(id)));
  const partitionCount = storage.values.size;

  await table.write([], createRange(20).map(String));
  await table.write(createRange(20).map(id => buildItem(100 + id)));

  expect(storage.values.size).toBe(partitionCount);
});

test('a missing partition is an error, not a shorter table', async () => {
  const storage = createFakeStorage();
  await (await loadTable(storage)).write(createRange(20).map(id => buildItem(id)));
  storage.values.delete('items/1');

  await expect(loadTable(storage)).rejects.toThrow('Partition 1');
});
