/** Appends `value` to the list under `key`, creating the list if necessary. */
export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Whether both lists hold the same references in the same order. */
export function haveSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** `items` in the order of `heldItems`, then the new items at the end, which displace nothing. */
export function restoreOrder<Item>(
  items: readonly Item[],
  heldItems: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const indexesByKey = new Map<string, number>();
  items.forEach((item, index) => indexesByKey.set(getKey(item), index));
  const orderedItems: Item[] = [];
  let lastHeldIndex = -1;
  for (const heldItem of heldItems) {
    const index = indexesByKey.get(getKey(heldItem));
    if (index === undefined) continue;
    orderedItems.push(items[index] as Item);
    if (index > lastHeldIndex) lastHeldIndex = index;
  }
  return orderedItems.concat(items.slice(lastHeldIndex + 1));
}
