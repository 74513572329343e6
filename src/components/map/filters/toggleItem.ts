/** A copy of `items` with `item` added if it was absent, and removed if it was present. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
