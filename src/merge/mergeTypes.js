import { withLimitsOf, withUniqueName } from "../catalog/typeRevision";
import { isEqual, withoutNulls } from "../utils/collections";
import { claimName, fold } from "../utils/text";
import { laterThan } from "../utils/time";
import { typeDifferences } from "./typeDifferences";

// A field's key, kind and unit never change, and nor does an option's key. So two
// versions of a type merge by keeping the fields and options of both, and no value changes meaning.

const identityOf = ({ key, sharedAs, kind, unit }) =>
  JSON.stringify([sharedAs ?? key, kind, unit ?? ""]);

/** `winner`'s items and then the other's, with those that both have made one by `merge`. */
const union = (winner, loser, merge) => [
  ...winner.map((item) => {
    const twin = loser.find(({ key }) => key === item.key);
    return twin ? merge(item, twin) : item;
  }),
  ...loser.filter((item) => !winner.some(({ key }) => key === item.key)),
];

/** Their fields under our keys. One whose key means something else here is given a free one. */
function withLocalKeys(ours, theirs) {
  const taken = new Set(ours.fields.map(({ key }) => key.toLowerCase()));
  const fieldKeys = new Map();
  for (const field of theirs.fields) {
    const key =
      ours.fields.find((our) => identityOf(our) === identityOf(field))?.key ??
      claimName(field.key, taken);
    if (key !== field.key) fieldKeys.set(field.key, key);
  }
  const local = (key) => fieldKeys.get(key) ?? key;
  const fields = theirs.fields.map((field) => {
    const [key, firstKey] = [local(field.key), field.sharedAs ?? field.key];
    return withoutNulls({
      ...field,
      key,
      sharedAs: firstKey === key ? null : firstKey,
      when: field.when && { ...field.when, field: local(field.when.field) },
    });
  });
  return {
    fieldKeys,
    type: { ...theirs, fields, summary: theirs.summary.map(local) },
  };
}

const retiredAll = (type) => ({
  ...type,
  fields: type.fields.map((field) =>
    withoutNulls({
      ...field,
      retired: true,
      options: field.options?.map((option) => ({ ...option, retired: true })),
    }),
  ),
});

function mergeField(winner, loser) {
  if (winner.options)
    return {
      ...winner,
      options: union(winner.options, loser.options, (option) => option),
    };
  return withLimitsOf(loser, winner);
}

function findMatch(types, theirs, isFormat1) {
  const firstKey = ({ key, sharedAs }) => sharedAs ?? key;
  const clashes = (ours) => withLocalKeys(ours, theirs).fieldKeys.size > 0;
  return (
    types.find(({ id }) => id === theirs.id) ??
    types.find((ours) => ours.isRebuilt && ours.key === theirs.key) ??
    // Format 1 had no ids, and a type's id follows from what it was when it was migrated.
    types.find(
      (ours) =>
        isFormat1 &&
        firstKey(ours) === firstKey(theirs) &&
        ours.name === theirs.name &&
        !clashes(ours),
    )
  );
}

/**
 * Merges a type from a file into this phone's `types`. Gives the `type` to store, the `fieldKeys`
 * that differ here, and `sameNamed`, an unrelated type that it is kept beside.
 */
export function mergeType(types, incoming, { isFormat1, decide }) {
  const ours = findMatch(types, incoming, isFormat1);
  if (!ours) {
    const sameNamed = types.find(
      ({ name }) => fold(name) === fold(incoming.name),
    );
    return { type: withUniqueName(incoming, types), isNew: true, sameNamed };
  }
  if (ours.isRebuilt) return { type: incoming };

  const { type: theirs, fieldKeys } = withLocalKeys(ours, incoming);
  // The number that tells two like-named types apart on one phone is no change of name.
  if (
    [ours, theirs].some(({ sharedAs }) => sharedAs) &&
    ours.name.replace(/ \d+$/, "") === theirs.name.replace(/ \d+$/, "")
  )
    theirs.name = ours.name;
  const order = (type) =>
    type.updatedAt +
    JSON.stringify(type.fields).length.toString().padStart(9) +
    type.name;
  const proposed = order(theirs) > order(ours) ? "theirs" : "ours";

  function merged(side) {
    // What the user turns down is still needed for the file's values, so it is kept as retired.
    const [winner, loser] =
      side === "ours"
        ? [ours, side === proposed ? theirs : retiredAll(theirs)]
        : [theirs, ours];
    const others = types.filter((type) => type !== ours);
    return withoutNulls({
      ...winner,
      id: ours.id,
      key: ours.key,
      sharedAs: ours.sharedAs,
      retired: ours.retired,
      isShared: ours.isShared || theirs.isShared,
      name: withUniqueName({ ...winner, key: ours.key }, others).name,
      fields: union(winner.fields, loser.fields, mergeField),
      updatedAt:
        side === proposed
          ? winner.updatedAt
          : laterThan(loser.updatedAt, winner.updatedAt),
    });
  }

  const differences = typeDifferences(ours, theirs);
  const side =
    differences.length > 0
      ? decide({ group: "types", side: proposed, ours, theirs, differences })
      : proposed;
  const type = merged(side);
  return { type: isEqual(type, ours) ? ours : type, fieldKeys };
}
