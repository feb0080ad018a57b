import { t } from "@lingui/core/macro";
import cloneDeep from "lodash.clonedeep";
import { object } from "yup";

import { plainNumber, rounded } from "../utils/numbers";
import { fieldRule, readEntry, ruleFrom } from "./entryRules";
import {
  CHOICES_SEPARATOR,
  columnName,
  hasOption,
  labelWithUnit,
  readValue,
  showValue,
  valueText,
} from "./fieldKinds";
import { NOTE } from "./observation";
import { identityOf, isIdentifying } from "./places";

// A form's values are texts under column names, so one form can hold several
// types at once. `original` is the observation being edited, if there is one.

const YES_OR_NO = [
  { key: "true", label: t`Yes` },
  { key: "false", label: t`No` },
];

/** The value that says a field is being typed as a girth. */
const typedAsName = (name) => `${name}__typedAs`;

const isMet = (condition, type, values) =>
  hasOption(
    values[columnName(type, { key: condition.field })]?.split(
      CHOICES_SEPARATOR,
    ),
    condition.is,
  );

const applies = (type, field, values) =>
  !field.when || isMet(field.when, type, values);

const GIRTH = t`Girth`;

/** To a millimetre or so, or to what the field allows. */
const roundedLength = (length, { unit, decimals = 6 }) =>
  rounded(length, Math.min(decimals, /^[cm]m$/.test(unit) ? 1 : 3));

export const diameterOf = (girth, field) =>
  roundedLength(girth / Math.PI, field);

function readConverted(field, entry) {
  const typed = readEntry(
    { label: GIRTH, kind: "number", required: field.required },
    entry,
  );
  if (typed.problem || typed.value === null) return typed;
  const converted = diameterOf(typed.value, field);
  const { problem } = readValue(field, plainNumber(converted));
  return problem
    ? {
        problem: { code: "converted", field, value: converted, problem },
      }
    : { value: converted };
}

const girthText = (diameter, field) =>
  valueText(diameter && roundedLength(diameter * Math.PI, field));

function readField(type, field, values, original) {
  const name = columnName(type, field);
  if (values[typedAsName(name)]) {
    const stored = original?.attributes[field.key];
    return original && values[name] === girthText(stored, field)
      ? { value: stored ?? null }
      : readConverted(field, values[name]);
  }
  // What the user has not touched stands, even if the rules have since been tightened.
  const isUntouched = (key) =>
    (values[columnName(type, { key })] ?? "") ===
    valueText(original.attributes[key]);
  if (
    original &&
    isUntouched(field.key) &&
    (!field.when || isUntouched(field.when.field))
  ) {
    return { value: original.attributes[field.key] ?? null };
  }
  if (!applies(type, field, values) || (field.retired && !original))
    return { value: null };
  return readEntry(
    field.retired ? { ...field, required: false } : field,
    values[name],
  );
}

/** The value that holds a type's photos, as an observation does. */
export const photosName = (type) => `${type.key}__photos`;

export const photoIdsIn = (values) =>
  Object.keys(values).flatMap((name) =>
    name.endsWith("__photos") ? Object.keys(values[name] ?? {}) : [],
  );

export const observationSchema = (type, original) =>
  object({
    [photosName(type)]: ruleFrom(
      (photos) =>
        !photos &&
        type.needsPhoto &&
        (!original || original.photos) && { code: "noPhoto" },
    ),
    ...Object.fromEntries(
      type.fields.map((field) => [
        columnName(type, field),
        ruleFrom(
          (_, values) => readField(type, field, values, original).problem,
        ),
      ]),
    ),
    note: fieldRule(NOTE),
  });

/** The attributes and note in values that have passed the schema. */
export function readObservationForm(type, values, original) {
  const attributes = original ? cloneDeep(original.attributes) : {};
  for (const field of type.fields)
    attributes[field.key] = readField(type, field, values, original).value;
  return {
    attributes,
    note: readEntry(NOTE, values.note).value,
    photos: values[photosName(type)] || undefined,
  };
}

const visitName = (type) => `${type.key}__visit`;

/** The values that begin a visit to a place: which place it is, and what identifies it. */
export const visitValues = (type, place) => ({
  ...Object.fromEntries(
    Object.entries(identityOf(type, place)).map(([key, value]) => [
      columnName(type, { key }),
      valueText(value),
    ]),
  ),
  [visitName(type)]: { placeId: place.placeId, cells: place.cells },
});

export const hasMeasurements = (type, values) =>
  type.fields.some(
    (field) =>
      !isIdentifying(type, field) &&
      !field.carryOver &&
      values[columnName(type, field)],
  );

/** `{ placeId, cells }` if this type's form is for a visit. A visit keeps its place's cells, and so its owner's ID. */
export const visitIn = (type, values) => values[visitName(type)];

export const formValuesOf = (type, observation) => ({
  ...Object.fromEntries(
    type.fields.map((field) => [
      columnName(type, field),
      valueText(observation.attributes[field.key]),
    ]),
  ),
  note: observation.note ?? "",
  [photosName(type)]: observation.photos ?? "",
});

/** The values that describe the outing rather than the point, and so stay for the next one. */
export function carriedValues(types, values) {
  const names = types.flatMap((type) =>
    type.fields.flatMap((field) => {
      const name = columnName(type, field);
      // Someone with a tape goes on typing girths.
      return field.carryOver ? [name, typedAsName(name)] : typedAsName(name);
    }),
  );
  return Object.fromEntries(
    names.filter((name) => values[name]).map((name) => [name, values[name]]),
  );
}

const only = (values, isKept) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => isKept(name)));

/** The values that say how fields are measured, and hold nothing that was observed. */
export const measureValues = (values) =>
  only(values, (name) => values[name] && name.endsWith(typedAsName("")));

const noteName = (type) => `${type.key}__note`;

/** The values with another type showing. Each type has its own note. */
export const withTypeShown = (values, from, to) =>
  from === to
    ? values
    : {
        ...values,
        [noteName(from)]: values.note,
        [noteName(to)]: "",
        note: values[noteName(to)] ?? "",
      };

/** What has been entered for types other than the one showing. */
export const otherTypesValues = (values, type) =>
  only(values, (name) => name !== "note" && !name.startsWith(`${type.key}_`));

/** The types for which something has been entered that was not `carried` over. */
export const filledTypes = (types, shown, values, carried) =>
  types.filter((type) =>
    [
      ...type.fields.map((field) => columnName(type, field)),
      photosName(type),
      type === shown ? "note" : noteName(type),
    ].some((name) => values[name] && values[name] !== carried[name]),
  );

/** `{ label, text }` for each entry in a type's form, valid or not. */
export const enteredRows = (type, values) =>
  [
    ...formInputs(type, values),
    { name: "note", label: NOTE.label, field: NOTE },
  ]
    .filter(({ name }) => values[name])
    .map(({ name, label, field, options }) => {
      const value = options && readEntry(field, values[name]).value;
      return {
        label,
        text: value === undefined ? values[name] : showValue(field, value),
      };
    });

/** What the form shows for these values, ready for `ObservationInputs`. */
export function formInputs(type, values, original) {
  const stored = (field) => original?.attributes[field.key] ?? null;
  return type.fields
    .filter(
      (field) =>
        applies(type, field, values) &&
        (!field.retired || stored(field) !== null),
    )
    .map((field) => {
      const name = columnName(type, field);
      const isConverted = Boolean(values[typedAsName(name)]);
      const converted = isConverted
        ? (readConverted(field, values[name]).value ?? null)
        : null;
      return {
        name,
        field,
        label: labelWithUnit(isConverted ? { ...field, label: GIRTH } : field),
        hint:
          converted === null
            ? field.hint
            : `${field.label}: ${showValue(field, converted)}`,
        options:
          field.kind === "boolean"
            ? YES_OR_NO
            : field.options?.filter(
                (option) =>
                  !option.retired || hasOption(stored(field), option.key),
              ),
        blankLabel:
          field.kind === "boolean" && !field.required
            ? t`Not assessed`
            : undefined,
        typedAs: field.fromGirth && {
          name: typedAsName(name),
          label: t`Measured as`,
          diameter: original && valueText(converted),
          // `stored` is the observation's own value in that measure.
          options: [
            { key: "", label: t`Diameter`, stored: valueText(stored(field)) },
            {
              key: "converted",
              label: GIRTH,
              stored: girthText(stored(field), field),
            },
          ],
        },
        offersLight:
          Boolean(field.lightSensorWhen) &&
          isMet(field.lightSensorWhen, type, values),
      };
    });
}
