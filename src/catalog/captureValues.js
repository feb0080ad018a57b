import { entryText } from "./entryRules";
import { columnName } from "./fieldKinds";
import { typedAsName } from "./girth";
import { photosName } from "./observationForm";
import { identityOf, isIdentifying } from "./places";

// How Capture's one form moves from point to point, from type to type, and to a place.

const visitName = (type) => `${type.key}__visit`;

/** The values that begin a visit to a place: which place it is, and what identifies it. */
export const visitValues = (type, place) => ({
  ...Object.fromEntries(
    Object.entries(identityOf(type, place)).map(([key, value]) => [
      columnName(type, { key }),
      entryText(value),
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
