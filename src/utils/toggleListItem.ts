/** Returns `items` without `item` if it is there, and with it otherwise. */
export function toggleListItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
