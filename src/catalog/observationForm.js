import cloneDeep from "lodash.clonedeep";
import { object } from "yup";

import { entryText, fieldRule, readEntry, ruleFrom } from "./entryRules";
import { CHOICES_SEPARATOR, columnName, hasOption } from "./fieldKinds";
import { girthText, readGirth, typedAsName } from "./girth";
import { NOTE } from "./observation";

// A form's values are texts under column names, so one form can hold several
// types at once. `original` is the observation being edited, if there is one.

export const isMet = (condition, type, values) =>
  hasOption(
    values[columnName(type, { key: condition.field })]?.split(
      CHOICES_SEPARATOR,
    ),
    condition.is,
  );

export const appliesInForm = (type, field, values) =>
  !field.when || isMet(field.when, type, values);

function readField(type, field, values, original) {
  const name = columnName(type, field);
  if (values[typedAsName(name)]) {
    const stored = original?.attributes[field.key];
    return original && values[name] === girthText(stored, field)
      ? { value: stored ?? null }
      : readGirth(field, values[name]);
  }
  // What the user has not touched stands, even if the rules have since been tightened.
  const isUntouched = (key) =>
    (values[columnName(type, { key })] ?? "") ===
    entryText(original.attributes[key]);
  if (
    original &&
    isUntouched(field.key) &&
    (!field.when || isUntouched(field.when.field))
  ) {
    return { value: original.attributes[field.key] ?? null };
  }
  if (!appliesInForm(type, field, values)) return { value: null };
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

/** What a form's values, valid or not, have for each of a type's fields. */
export const attributesEntered = (type, values) =>
  Object.fromEntries(
    type.fields.flatMap((field) => {
      const text = values[columnName(type, field)];
      return text ? [[field.key, readEntry(field, text).value ?? text]] : [];
    }),
  );

export const formValuesOf = (type, observation) => ({
  ...Object.fromEntries(
    type.fields.map((field) => [
      columnName(type, field),
      entryText(observation.attributes[field.key]),
    ]),
  ),
  note: observation.note ?? "",
  [photosName(type)]: observation.photos ?? "",
});

/**
 * An edit's `initial` values, to compare its `values` with. A girth and its
 * switch differ together or not at all, so that neither is restored without the other.
 */
export function unchangedValues(type, original, initial, values) {
  const unchanged = { ...initial };
  for (const field of type.fields) {
    const name = columnName(type, field);
    const typedAs = typedAsName(name);
    if (!values[typedAs]) continue;
    unchanged[name] = girthText(original.attributes[field.key], field);
    if (values[name] === unchanged[name]) unchanged[typedAs] = values[typedAs];
  }
  return unchanged;
}
