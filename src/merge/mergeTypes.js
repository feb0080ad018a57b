import { idsOf, withUniqueName } from "../catalog/typeKeys";
import {
  reviseType,
  rulesOf,
  usageElsewhere,
  withChangeStamps,
  withLimitsOf,
} from "../catalog/typeRevision";
import { areTranslations } from "../language/translations";
import { isEqual, withoutNulls } from "../utils/collections";
import { claimName, fold } from "../utils/text";
import { NEVER, utcNow } from "../utils/time";
import { typeDifferences } from "./typeDifferences";

// A field's key, kind and unit never change, and nor does an option's key. So two
// versions of a type merge by keeping the fields and options of both, and no value changes meaning.

const fieldIdentity = ({ key, sharedAs, kind, unit }) =>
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
      ours.fields.find((our) => fieldIdentity(our) === fieldIdentity(field))
        ?.key ?? claimName(field.key, taken);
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

/** Two versions of a field or option, the one changed later first. */
function laterFirst(a, b) {
  const order = (item) => (item.changedAt ?? NEVER) + rulesOf(item);
  return order(b) > order(a) ? [b, a] : [a, b];
}

function mergeField(a, b) {
  const [winner, loser] = laterFirst(a, b);
  if (!a.options) return withLimitsOf(loser, winner);
  return {
    ...winner,
    options: union(a.options, b.options, (x, y) => laterFirst(x, y)[0]),
  };
}

/** `chosen`, with what else `merged` has kept as retired, since observations may hold it. */
const asChosen = (merged, chosen) =>
  withChangeStamps(
    merged,
    reviseType(merged, chosen, usageElsewhere({ ...merged, isShared: true })),
    utcNow(),
  );

const isRelabelling = ({ ours, theirs }) =>
  ours &&
  theirs &&
  fold(ours.label ?? ours.name) !== fold(theirs.label ?? theirs.name);

/** Their copy of a starter, with its own words in our copy's language. */
function inOurWords(ours, theirs) {
  if (!ours.isFromStarter || !theirs.isFromStarter) return theirs;
  const wordOf = (our, their) => (areTranslations(our, their) ? our : their);
  const reworded = (ourItems, theirItems) =>
    theirItems?.map((their) => {
      const our = ourItems?.find(({ key }) => key === their.key);
      // The text that goes with "Other" is named after its choice.
      const label =
        their.when && our ? our.label : wordOf(our?.label, their.label);
      return withoutNulls({
        ...their,
        label,
        hint: wordOf(our?.hint, their.hint),
        options: reworded(our?.options, their.options),
      });
    });
  return {
    ...theirs,
    name: wordOf(ours.name, theirs.name),
    fields: reworded(ours.fields, theirs.fields),
  };
}

function findMatch(types, theirs, isFormat1) {
  const firstKey = ({ key, sharedAs }) => sharedAs ?? key;
  const clashes = (ours) => withLocalKeys(ours, theirs).fieldKeys.size > 0;
  return (
    types.find((ours) =>
      idsOf(ours).some((id) => idsOf(theirs).includes(id)),
    ) ??
    // Such as two untouched copies of one starter.
    types.find(
      (ours) =>
        !ours.builtIn &&
        typeDifferences(ours, inOurWords(ours, theirs)).length === 0,
    ) ??
    types.find((ours) => ours.isRebuilt && ours.key === theirs.key) ??
    // Format 1 had no ids, and a type's id follows from what it was when it was migrated.
    types.find(
      (ours) =>
        isFormat1 &&
        ours.isFromFormat1 &&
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
export function mergeType(types, incoming, { kind, isFormat1, decide }) {
  const ours = findMatch(types, incoming, isFormat1);
  if (!ours) {
    const sameNamed = types.find(
      ({ name }) => fold(name) === fold(incoming.name),
    );
    return { type: withUniqueName(incoming, types), isNew: true, sameNamed };
  }
  if (ours.isRebuilt) return { type: incoming };

  const { type: theirs, fieldKeys } = withLocalKeys(
    ours,
    inOurWords(ours, incoming),
  );
  // The number that tells two like-named types apart on one phone is no change of name.
  if (
    [ours, theirs].some(({ sharedAs }) => sharedAs) &&
    ours.name.replace(/ \d+$/, "") === theirs.name.replace(/ \d+$/, "")
  )
    theirs.name = ours.name;
  const order = ({ updatedAt, name }) => updatedAt + name;
  const [later, earlier] =
    order(theirs) > order(ours) ? [theirs, ours] : [ours, theirs];
  let merged = {
    ...later,
    fields: union(later.fields, earlier.fields, mergeField),
  };

  // An older version changes nothing, but someone who opens a type's own file may want to go back to it.
  const changes = typeDifferences(ours, merged);
  const proposed = changes.length > 0 ? "theirs" : "ours";
  const differences =
    proposed === "ours" && kind === "type"
      ? typeDifferences(ours, theirs)
      : changes;
  const side =
    differences.length > 0
      ? decide({
          group: changes.some(isRelabelling) ? "relabels" : "types",
          side: proposed,
          ours,
          theirs,
        })
      : proposed;
  if (side !== proposed) merged = asChosen(merged, { ours, theirs }[side]);

  const { id, key, sharedAs, retired } = ours;
  const otherIds = [...new Set([...idsOf(ours), ...idsOf(theirs)])].slice(1);
  const { name } = withUniqueName(
    { ...merged, key },
    types.filter((other) => other !== ours),
  );
  const type = withoutNulls({
    ...merged,
    id,
    key,
    name,
    sharedAs,
    retired,
    isFromFormat1: ours.isFromFormat1,
    otherIds: otherIds.length > 0 ? otherIds : null,
    isShared: ours.isShared || theirs.isShared,
  });
  return { type: isEqual(type, ours) ? ours : type, fieldKeys };
}
