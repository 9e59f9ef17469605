interface Identified {
  id: string;
}

export function updateItem<Item extends Identified>(
  items: readonly Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function removeItem<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function upsertItem<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
  return [...removeItem(items, item.id), item];
}
