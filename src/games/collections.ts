/** Returns `items[index]`, and throws where the index is out of range. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside 0..${items.length - 1}`);
  }
  return item;
}

/** Returns the element of `items` that has `id`, and throws where there is none. */
export function getItemById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (item === undefined) {
    throw new RangeError(`no item has id "${id}"`);
  }
  return item;
}

/** Keeps the first element for each distinct value of `getKey`. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) === index);
}

/** Removes `item` from `items` when present and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
