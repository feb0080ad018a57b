import { t } from "@lingui/core/macro";

import { isEqual, withoutNulls } from "../utils/collections";
import { newId } from "../utils/ids";
import { laterThan, NEVER } from "../utils/time";
import { UserError } from "../utils/UserError";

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

/** For each field that holds a value in these observations, a Map from each value to its count. */
export function usageIn(observations, usage = new Map()) {
  for (const { attributes } of observations) {
    for (const key in attributes) {
      if (!usage.has(key)) usage.set(key, new Map());
      const counts = usage.get(key);
      for (const value of [attributes[key]].flat())
        counts.set(value, (counts.get(value) ?? 0) + 1);
    }
  }
  return usage;
}

/** Where a type's usage starts. Other phones may hold any field or option of one that was shared. */
export const usageElsewhere = (type) =>
  new Map(
    (type?.isShared ? type.fields : []).map(({ key, options = [] }) => [
      key,
      new Map(options.map((option) => [option.key, 0])),
    ]),
  );

/** Whether two fields would read a value as the same kind and unit. */
export const hasSameMeaning = (a, b) => a.kind === b.kind && a.unit === b.unit;

/** A used field whose values `next` would read as another kind or unit. */
const meaningClash = (previous, next, usage) =>
  previous.fields.find((old) => {
    const field =
      usage.has(old.key) && next.fields.find(({ key }) => key === old.key);
    return field && !hasSameMeaning(field, old);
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

const RULES = [
  "label",
  "kind",
  "unit",
  "hint",
  "required",
  "retired",
  "carryOver",
  "identifies",
  "suggest",
  "fromGirth",
  "min",
  "max",
  "decimals",
];

/** All that the editor sets on a field or an option, as a text to compare. */
export const rulesOf = (item) =>
  JSON.stringify(RULES.map((key) => item[key] ?? false));

/** `next`, with a `changedAt` on each field and option that differs from `previous`, so that they merge one by one. */
export function withChangeStamps(previous, next, now) {
  const stamped = (before, after) =>
    after?.map((item) => {
      const old = before?.find(({ key }) => key === item.key);
      if (!old) return item;
      const changedAt =
        rulesOf(old) === rulesOf(item)
          ? old.changedAt
          : laterThan(old.changedAt, now);
      return withoutNulls({
        ...item,
        changedAt,
        options: stamped(old.options, item.options),
      });
    });
  return {
    ...next,
    fields: stamped(previous?.fields, next.fields),
    updatedAt: laterThan(previous?.updatedAt, now),
  };
}

/** A plain definition for observations whose own was lost to damage. The fields of `listKeys` hold several choices. */
export function rebuiltType(key, usage, listKeys) {
  const fields = [...usage].map(([fieldKey, counts]) => {
    const values = [...counts.keys()];
    const field = { key: fieldKey, label: fieldKey };
    if (listKeys.has(fieldKey))
      return {
        ...field,
        kind: "choices",
        options: values.map((value) => ({ key: value, label: value })),
      };
    return {
      ...field,
      kind: typeof values[0] === "string" ? "text" : typeof values[0],
    };
  });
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
        : [{ key: "value", label: t`Value`, kind: "text" }],
    updatedAt: NEVER,
  };
}
