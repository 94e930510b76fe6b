import type { KeyValueStorage } from '../../services/types';

/**
 * A partition takes no more items once its JSON has this many characters. Android cannot read a
 * value above about 2 MB, and a small partition is quick to rewrite.
 */
const FULL_PARTITION_LENGTH = 64_000;

interface Partition<Item> {
  items: Item[];
  jsonLength: number;
}

/**
 * Items by id, held in memory and stored as JSON arrays under `<prefix>0`, `<prefix>1` and so on.
 * Callers must not overlap writes.
 */
export class PartitionedTable<Item> {
  private partitions: Partition<Item>[] = [];
  private readonly itemsById = new Map<string, Item>();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly getId: (item: Item) => string,
  ) {}

  /** Rejects if any partition is unreadable: missing data must not pass for an empty table. */
  static async load<Item>(
    storage: KeyValueStorage,
    prefix: string,
    getId: (item: Item) => string,
  ): Promise<PartitionedTable<Item>> {
    const storedKeys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const keys = storedKeys.map((_, index) => `${prefix}${index}`);
    const values = await storage.getMany(keys);

    const table = new PartitionedTable(storage, prefix, getId);
    for (const [index, key] of keys.entries()) {
      const json = values[key];
      if (!json) {
        throw new Error(`Partition ${index} of ${keys.length} is missing from device storage`);
      }
      const items: Item[] = JSON.parse(json);
      table.partitions.push({ items, jsonLength: json.length });
      items.forEach(item => table.itemsById.set(getId(item), item));
    }
    return table;
  }

  get items(): ReadonlyMap<string, Item> {
    return this.itemsById;
  }

  /** Atomically rewrites the affected partitions. If that fails, the table is unchanged. */
  async write(upserted: readonly Item[], deletedIds: readonly string[] = []): Promise<void> {
    const partitions = this.excludeItems([...deletedIds, ...upserted.map(this.getId)]);
    appendItems(partitions, upserted);

    const values: Record<string, string> = {};
    partitions.forEach((partition, index) => {
      if (partition !== this.partitions[index]) {
        values[`${this.prefix}${index}`] = JSON.stringify(partition.items);
      }
    });
    if (Object.keys(values).length > 0) {
      await this.storage.setMany(values);
    }

    this.partitions = partitions;
    deletedIds.forEach(id => this.itemsById.delete(id));
    upserted.forEach(item => this.itemsById.set(this.getId(item), item));
  }

  /** Returns a copy of the partition list in which unaffected partitions keep their identity. */
  private excludeItems(ids: string[]): Partition<Item>[] {
    const excluded = new Set(ids.map(id => this.itemsById.get(id)));
    return this.partitions.map(partition => {
      if (!partition.items.some(item => excluded.has(item))) {
        return partition;
      }
      const items = partition.items.filter(item => !excluded.has(item));
      return { items, jsonLength: JSON.stringify(items).length };
    });
  }
}

function appendItems<Item>(partitions: Partition<Item>[], newItems: readonly Item[]): void {
  let index = 0;
  for (const item of newItems) {
    while (partitions[index]?.jsonLength >= FULL_PARTITION_LENGTH) {
      index += 1;
    }
    const { items, jsonLength } = partitions[index] ?? { items: [], jsonLength: 0 };
    partitions[index] = {
      items: [...items, item],
      jsonLength: jsonLength + JSON.stringify(item).length,
    };
  }
}
