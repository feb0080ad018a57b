const RULES = [
  "label",
  "kind",
  "unit",
  "required",
  "retired",
  "min",
  "max",
  "decimals",
  "hint",
];

const differ = (a, b, keys) =>
  !a || !b || keys.some((key) => (a[key] ?? false) !== (b[key] ?? false));

function pairs(ours, theirs) {
  const keys = new Set([...ours, ...theirs].map(({ key }) => key));
  return [...keys].map((key) =>
    [ours, theirs].map((items) => items.find((item) => item.key === key)),
  );
}

/** How two definitions differ, as `{ code, ours, theirs }` for the "name", each "field", and each "option" of a `field`. */
export const typeDifferences = (ours, theirs) => [
  ...(ours.name === theirs.name ? [] : [{ code: "name", ours, theirs }]),
  ...pairs(ours.fields, theirs.fields).flatMap(([our, their]) => [
    ...(differ(our, their, RULES)
      ? [{ code: "field", ours: our, theirs: their }]
      : []),
    ...(our?.options && their?.options ? pairs(our.options, their.options) : [])
      .filter(([a, b]) => differ(a, b, ["label", "retired"]))
      .map(([a, b]) => ({ code: "option", field: our, ours: a, theirs: b })),
  ]),
];
