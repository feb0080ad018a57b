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

/** The list with the item at `index` replaced by the given ones, or by none. */
export const spliced = (list, index, ...items) => [
  ...list.slice(0, index),
  ...items,
  ...list.slice(index + 1),
];

/** At most `count` of the items, evenly spread. */
export const evenSample = (items, count) =>
  items.length <= count
    ? items
    : Array.from(
        { length: count },
        (_, index) => items[Math.floor((index * items.length) / count)],
      );

export const swapped = (list, a, b) =>
  Object.assign([...list], { [a]: list[b], [b]: list[a] });

export const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

export const sumOf = (items, numberOf) =>
  items.reduce((sum, item) => sum + numberOf(item), 0);

/** A copy without the keys that hold null or undefined. */
export function withoutNulls(object) {
  const copy = {};
  for (const key in object) {
    const value = object[key];
    if (value !== null && value !== undefined) copy[key] = value;
  }
  return copy;
}

/** Whether two JSON values are the same, whatever the order of their keys. */
export const isEqual = (a, b) =>
  a === b ||
  (Boolean(a && b) &&
    typeof a === "object" &&
    typeof b === "object" &&
    Object.keys({ ...a, ...b }).every((key) => isEqual(a[key], b[key])));

/** Calls `visit(key, after)` for each entry that differs between two keyed maps. */
export function forEachChange(before, after, visit) {
  if (before === after) return;
  for (const key in after)
    if (before[key] !== after[key]) visit(key, after[key]);
  for (const key in before) if (!(key in after)) visit(key, undefined);
}
