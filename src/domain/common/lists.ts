export function inChunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, chunk) =>
    items.slice(chunk * size, (chunk + 1) * size),
  );
}

/** NaN for no values. */
export function medianOf(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** Looks items up by a key. An empty key finds none. */
export function indexBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
): (key: string) => Item[] {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (index.has(key)) index.get(key)!.push(item);
    else if (key) index.set(key, [item]);
  }
  return (key) => index.get(key) ?? [];
}

export function compareKeys<Key extends string | number>(a: Key, b: Key): number {
  return a < b ? -1 : Number(a > b);
}
