type NonEmptyList<Item> = [Item, ...Item[]];

/** Hermes has no `Map.groupBy`. */
export function groupByKey<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyList<Item>> {
  const groups = new Map<Key, NonEmptyList<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function mapValues<Key extends string, Value, Result>(
  source: Readonly<Record<Key, Value>>,
  convertValue: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(source).map(([key, value]) => [key, convertValue(value)]);
  return Object.fromEntries(entries);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/**
 * Returns an object to spread before filling `keys` in a loop. V8 turns an object that gains many computed keys one
 * by one into a hash table, which is several times slower to build, copy and serialize.
 */
export function createObjectTemplate(keys: readonly string[]): Readonly<Record<string, null>> {
  return Object.fromEntries(keys.map((key) => [key, null]));
}
