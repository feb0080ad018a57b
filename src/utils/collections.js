export function addToGroup(groups, key, item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Hermes has no Map.groupBy. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  items.forEach((item) => addToGroup(groups, keyOf(item), item));
  return groups;
}

/** A stable, rising sort that works each item's number out once. */
export function sortedBy(items, numberOf) {
  const numbers = items.map(numberOf);
  return items
    .map((_, index) => index)
    .sort((a, b) => numbers[a] - numbers[b] || a - b)
    .map((index) => items[index]);
}

export const keyedBy = (items, key) =>
  Object.fromEntries(items.map((item) => [item[key], item]));
