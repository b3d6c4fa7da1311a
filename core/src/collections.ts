/** `Map.groupBy`, which neither Node 20 nor Hermes has. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function unique<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

/** Groups the items that share a key, directly or through other items. Their order is kept. */
export function linkedGroups<Item>(
  items: readonly Item[],
  keysOf: (item: Item) => readonly unknown[],
): Item[][] {
  const keys = items.flatMap((item) => keysOf(item));
  if (new Set(keys).size === keys.length) return items.map((item) => [item]);
  const holders = items.flatMap((item) => keysOf(item).map((key) => ({ item, key })));
  const byKey = groupBy(holders, ({ key }) => key);
  const firstOf = new Map<Item, Item>();
  for (const first of items) {
    const reached = [first];
    for (const item of reached) {
      if (firstOf.has(item)) continue;
      firstOf.set(item, first);
      for (const key of keysOf(item)) {
        for (const holder of byKey.get(key) ?? []) reached.push(holder.item);
        byKey.delete(key);
      }
    }
  }
  return [...groupBy(items, (item) => firstOf.get(item)).values()];
}
