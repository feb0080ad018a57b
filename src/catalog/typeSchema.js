import { array, boolean, number, object, string } from "yup";

import { isId } from "../utils/ids";
import { isLongerThan } from "../utils/text";
import { UserError } from "../utils/UserError";
import { BUILT_IN_TYPES } from "./builtInTypes";
import { FIELD_KINDS } from "./fieldKinds";
import { PIN_SHAPES } from "./pinShapes";

export const TYPE_LIMITS = {
  label: 40,
  unit: 12,
  hint: 120,
  fields: 40,
  options: 50,
  decimals: 6,
  textLength: 200,
};

export const TYPE_COLOURS = [
  "blue",
  "teal",
  "green",
  "olive",
  "orange",
  "red",
  "pink",
  "purple",
];

export const TYPE_ICONS = [
  "map-marker",
  "volume-high",
  "slope-uphill",
  "wheelchair-accessibility",
  "leaf",
  "flower",
  "bird",
  "lightbulb-on",
  "water",
  "thermometer",
  "weather-windy",
  "bicycle",
  "car",
  "walk",
  "home-city",
  "store",
  "trash-can",
  "terrain",
];

// Type and field keys have no underscore, so "<type>_<field>" has exactly one. These begin
// our own columns that have one. The list can never grow: a new column takes two or none.
export const RESERVED_TYPE_KEYS = [
  ...BUILT_IN_TYPES.map((type) => type.key),
  ...["accuracy", "altitude", "averaged", "source"],
];

/** Neither retired nor waiting on another field's value. A file under check may hold a null. */
export const isAlwaysAsked = (field) => !field?.retired && !field?.when;

export const hasOptions = (field) =>
  field?.kind === "choice" || field?.kind === "choices";

// Keys index plain objects, which already answer to these.
const INHERITED = Object.getOwnPropertyNames(Object.prototype);

const TYPE_KEY = /^[a-z][a-z0-9]{0,21}$/;

export const isTypeKey = (key) =>
  TYPE_KEY.test(key) && !INHERITED.includes(key);

const words = (most) =>
  string().test(
    "length",
    `\${path} must be at most ${most} characters`,
    (text) => !isLongerThan(text ?? "", most),
  );

const keyedList = (item) =>
  array(item.required()).test(
    "keys",
    "${path} has a repeated key",
    (items = []) =>
      new Set(items.map((entry) => String(entry?.key).toLowerCase())).size ===
      items.length,
  );

const finite = () => number().min(-Number.MAX_VALUE).max(Number.MAX_VALUE);

const limits = {
  min: finite(),
  max: finite(),
  decimals: number().integer().min(0).max(TYPE_LIMITS.decimals),
  maxLength: number().integer().min(1).max(TYPE_LIMITS.textLength),
};

const optionSchema = object({
  key: string().required().max(200),
  label: words(TYPE_LIMITS.label).required(),
  retired: boolean(),
  changedAt: string().datetime(),
});

const fieldSchema = object({
  key: string()
    .required()
    .matches(
      /^[a-z][a-zA-Z0-9]{0,39}$/,
      "${path} must be plain letters and digits",
    )
    .notOneOf(INHERITED, "${path} is reserved"),
  // Room for the "(other)" that follows a choice's label.
  label: words(TYPE_LIMITS.label + 10).required(),
  kind: string().required().oneOf(Object.keys(FIELD_KINDS)),
  required: boolean(),
  carryOver: boolean(),
  identifies: boolean(),
  suggest: boolean(),
  changedAt: string().datetime(),
  fromGirth: boolean(),
  hint: words(TYPE_LIMITS.hint),
  retired: boolean(),
  sharedAs: string(),
  unit: words(TYPE_LIMITS.unit),
  ...limits,
  widest: object(limits).default(undefined),
  options: keyedList(optionSchema),
  when: object({
    field: string().required(),
    is: string().required().oneOf(["other"]),
  }).default(undefined),
})
  .test(
    "options",
    "${path} must have options if, and only if, it is a choice",
    (field) =>
      hasOptions(field) ? field.options?.length > 0 : !field?.options,
  )
  .test(
    "range",
    "${path} has a minimum above its maximum",
    (field) => !(field?.min > field?.max),
  );

const typeSchema = object({
  id: string().required().test("id", "id is not a UUID", isId),
  key: string()
    .required()
    .matches(TYPE_KEY, "key must be plain lower-case letters and digits")
    .notOneOf(
      [...RESERVED_TYPE_KEYS, ...INHERITED],
      "key belongs to a built-in type or column",
    ),
  name: words(TYPE_LIMITS.label).required(),
  icon: string()
    .required()
    .oneOf(TYPE_ICONS, "icon is not one of Groundnote's"),
  colour: string().required().oneOf(TYPE_COLOURS),
  shape: string().required().oneOf(Object.keys(PIN_SHAPES)),
  retired: boolean(),
  needsPhoto: boolean(),
  isShared: boolean(),
  isFromStarter: boolean(),
  isRebuilt: boolean(),
  isFromFormat1: boolean(),
  otherIds: array(string().required()),
  sharedAs: string(),
  summary: array(string().required()).required(),
  fields: keyedList(fieldSchema)
    .required()
    .min(1)
    // The editor allows fewer, but versions of a type merge, and retired fields stay.
    .max(TYPE_LIMITS.fields * 10)
    .test(
      "when",
      "a field depends on a choice that is not there",
      (fields = []) =>
        fields.every(
          (field) =>
            !field?.when ||
            fields.some(
              (other) => other?.key === field.when.field && other.options,
            ),
        ),
    ),
  updatedAt: string().required().datetime(),
});

export const isValidType = (type) =>
  typeSchema.required().isValidSync(type, { strict: true });

/** A user's type from a file, with anything unknown left out. Refuses a malformed one. */
export function checkedType(candidate, name) {
  try {
    typeSchema.required().validateSync(candidate, { strict: true });
  } catch ({ path }) {
    throw new UserError("malformedType", { name, path });
  }
  return typeSchema.cast(candidate, { stripUnknown: true });
}
