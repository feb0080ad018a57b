import { isEqual } from "../utils/collections";
import { idFromText, newId } from "../utils/ids";
import { claimName, fold, hashOf, squash } from "../utils/text";
import { NEVER } from "../utils/time";
import { UserError } from "../utils/UserError";
import { RESERVED_TYPE_KEYS, TYPE_LIMITS } from "./typeSchema";

const LOOSER = {
  min: Math.min,
  max: Math.max,
  decimals: Math.max,
  maxLength: Math.max,
};
const NO_LIMITS = {
  min: undefined,
  max: undefined,
  decimals: undefined,
  maxLength: undefined,
};

/** The field with the loosest limits it has ever had, which all its old values meet. */
export const withLoosestLimits = (field) =>
  field.widest ? { ...field, ...NO_LIMITS, ...field.widest } : field;

function widestOf(...fields) {
  const limits = Object.entries(LOOSER).map(([key, looser]) => [
    key,
    looser(
      ...fields.flatMap((field) => [field[key], withLoosestLimits(field)[key]]),
    ),
  ]);
  // A limit that either field lacks comes out as NaN: there is none.
  return Object.fromEntries(limits.filter(([, limit]) => !Number.isNaN(limit)));
}

/** `field`, remembering any limits of `other` that are looser than its own. */
export function withLimitsOf(other, field) {
  const widest = widestOf(other, field);
  return isEqual(widest, widestOf(field)) ? field : { ...field, widest };
}

/** `next`, followed by the used items that it has dropped, now retired. */
const keepingUsed = (previous, next, isUsed) => [
  ...next,
  ...previous
    .filter((old) => isUsed(old) && !next.some(({ key }) => key === old.key))
    .map((old) => ({ ...old, retired: true })),
];

/** For each field that holds a value in these observations, the set of its values. */
export function usageIn(observations, usage = new Map()) {
  for (const { attributes } of observations) {
    for (const key in attributes) {
      if (!usage.has(key)) usage.set(key, new Set());
      usage.get(key).add(attributes[key]);
    }
  }
  return usage;
}

export const isOtherUnit = (old, unit) =>
  Boolean(old && unit) && fold(old) !== fold(unit);

/** A used field whose values `next` would read as another kind or unit, or whose column it would take. */
export const meaningClash = (previous, next, usage) =>
  previous.fields.find((old) => {
    const field =
      usage.has(old.key) &&
      next.fields.find(
        ({ key }) => key.toLowerCase() === old.key.toLowerCase(),
      );
    return (
      field &&
      (field.key !== old.key ||
        field.kind !== old.kind ||
        isOtherUnit(old.unit, field.unit))
    );
  });

/** Replaces a type's definition so that nothing recorded under the old one is lost. */
export function reviseType(previous, next, usage) {
  const clash = meaningClash(previous, next, usage);
  if (clash) throw new UserError("meaningFixed", { label: clash.label });
  const revised = next.fields.map((field) => {
    const old = previous.fields.find(({ key }) => key === field.key);
    const used = usage.get(field.key);
    if (!old || !used) return field;
    if (field.options)
      return {
        ...field,
        options: keepingUsed(old.options, field.options, ({ key }) =>
          used.has(key),
        ),
      };
    return withLimitsOf(old, field);
  });
  const isUsed = ({ key }) =>
    usage.has(key) ||
    previous.fields.some(
      (other) => other.when?.field === key && usage.has(other.key),
    );
  return { ...next, fields: keepingUsed(previous.fields, revised, isUsed) };
}

/** Plain letters and digits in camel case, as every GIS format accepts in a column name. */
export function plainKey(label, fallback, length) {
  const words = fold(label).match(/[a-z0-9]+/g) ?? [];
  if (!/^[a-z]/.test(words[0] ?? "")) words.unshift(fallback);
  return words
    .map((word, index) =>
      index ? word[0].toUpperCase() + word.slice(1) : word,
    )
    .join("")
    .slice(0, length);
}

export function freeTypeKey(name, types) {
  // Letters of other scripts leave no trace in a key, so a hash keeps different phones' types apart.
  const mark = /^[a-z0-9]+$/.test(squash(name))
    ? ""
    : hashOf(fold(name)).toString(36).slice(-3);
  const taken = new Set([
    ...RESERVED_TYPE_KEYS,
    ...types.map(({ key }) => key),
  ]);
  return claimName(
    plainKey(name, "custom", 18 - mark.length).toLowerCase() + mark,
    taken,
  );
}

/** The type under a key and a name that none of `types` has. */
export function withUniqueName(type, types) {
  const names = new Set(types.map(({ name }) => name.toLowerCase()));
  const stem = names.has(type.name.toLowerCase())
    ? [...type.name].slice(0, TYPE_LIMITS.label - 4).join("")
    : type.name;
  const isKeyTaken = types.some(({ key }) => key === type.key);
  return {
    ...type,
    ...(isKeyTaken && {
      key: freeTypeKey(type.key, types),
      sharedAs: type.sharedAs ?? type.key,
    }),
    name: claimName(stem, names, " "),
  };
}

const COMPARED = [
  "key",
  "label",
  "kind",
  "required",
  "carryOver",
  "retired",
  "unit",
  "options",
  ...Object.keys(LOOSER),
];

export const hasSameFields = (a, b) =>
  JSON.stringify(a.fields, COMPARED) === JSON.stringify(b.fields, COMPARED);

/** A type's identity for life, from what it is when made. Untouched copies of a starter share it. */
export function typeIdOf({ key, sharedAs, name, fields }) {
  const meanings = fields.map((field) => [
    field.key,
    field.kind,
    field.unit,
    field.options?.map(({ label }) => label),
  ]);
  // A type that was kept beside another has had a number added to its name.
  return idFromText(
    JSON.stringify([
      sharedAs ?? key,
      sharedAs ? name.replace(/ \d+$/, "") : name,
      meanings,
    ]),
  );
}

/** The type, with another id if one of `types` has its own. */
export const withUniqueId = (type, types) =>
  types.some(({ id }) => id === type.id)
    ? withUniqueId({ ...type, id: idFromText(type.id) }, types)
    : type;

/** A plain definition for observations whose own was lost to damage. */
export function rebuiltType(key, usage) {
  const fields = [...usage].map(([fieldKey, [value]]) => ({
    key: fieldKey,
    label: fieldKey,
    kind: typeof value === "string" ? "text" : typeof value,
  }));
  return {
    id: newId(),
    isRebuilt: true,
    key,
    name: key,
    icon: "map-marker",
    colour: "blue",
    shape: "diamond",
    summary: fields.slice(0, 3).map((field) => field.key),
    fields:
      fields.length > 0
        ? fields
        : [{ key: "value", label: "Value", kind: "text" }],
    updatedAt: NEVER,
  };
}
