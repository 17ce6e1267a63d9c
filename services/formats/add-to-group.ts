/** Hermes has no `Map.groupBy`. */
export function addToGroup<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
) {
  const group = groups.get(key)
  if (group) group.push(item)
  else groups.set(key, [item])
}

/** The items that share each key, in the order of the keys' first use. */
export function groupBy<Item>(items: Item[], keyOf: (item: Item) => unknown) {
  const groups = new Map<unknown, Item[]>()
  for (const item of items) addToGroup(groups, keyOf(item), item)
  return [...groups.values()]
}
