import { rulesOf } from "../catalog/typeRevision";

const differ = (a, b) => !a || !b || rulesOf(a) !== rulesOf(b);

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
    ...(differ(our, their)
      ? [{ code: "field", ours: our, theirs: their }]
      : []),
    ...(our?.options && their?.options ? pairs(our.options, their.options) : [])
      .filter(([a, b]) => differ(a, b))
      .map(([a, b]) => ({ code: "option", field: our, ours: a, theirs: b })),
  ]),
];
