/** Returns a function that looks up the `items` with one key. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): (key: Key) => Item[] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return (key) => groups.get(key) ?? [];
}

export function groupByStory<Row extends { storyId: string }>(
  rows: readonly Row[],
): (storyId: string) => Row[] {
  return groupBy(rows, (row) => row.storyId);
}
