/** Hermes has no Map.groupBy. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (let index = 0; index < items.length; index++) {
    const key = keyOf(items[index]);
    const group = groups.get(key);
    if (group) group.push(items[index]);
    else groups.set(key, [items[index]]);
  }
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
