import { columnName } from "../catalog/fieldKinds";
import { OBSERVATION_FIELDS } from "../catalog/observation";
import { renameParts } from "../catalog/observationParts";
import { photoIdsOf, photoPath } from "../catalog/photos";
import { claimName } from "../utils/text";
import { PLACE_ID_COLUMN, repeatColumns, RESULT_COLUMN } from "./repeatColumns";

// A column is a field with a `name` in files. Its value is `get(observation)`, or its
// `key` on the observation, in its attributes (with a `typeKey`) or in its cells (`isKept`).

const NAMED_FIELDS = OBSERVATION_FIELDS.filter(({ name }) => name);
const [ID, ...CORE_FIELDS] = NAMED_FIELDS.filter(({ isDetail }) => !isDetail);

export const CORE_COLUMNS = [
  ID,
  { name: "session", key: "session", kind: "text" },
  ...CORE_FIELDS,
];

/** A type's key can differ between phones. This says which type a row is of. */
export const TYPE_ID_COLUMN = { name: "observation_type_id", kind: "id" };

export const STAMPS_COLUMN = {
  name: "parts_changed_utc",
  key: "stamps",
  kind: "text",
};

const DETAIL_COLUMNS = [
  ...NAMED_FIELDS.filter(({ isDetail }) => isDetail),
  STAMPS_COLUMN,
];

export const OBSERVATION_COLUMNS = [
  ...CORE_COLUMNS,
  ...DETAIL_COLUMNS,
  TYPE_ID_COLUMN,
  PLACE_ID_COLUMN,
  RESULT_COLUMN,
];

export const attributeColumns = (type) =>
  type.fields.map((field) => ({
    ...field,
    name: columnName(type, field),
    typeKey: type.key,
  }));

export const ownColumnNames = (types) =>
  new Set(
    [...OBSERVATION_COLUMNS, ...types.flatMap(attributeColumns)].map(
      ({ name }) => name.toLowerCase(),
    ),
  );

/** Kept columns keep their names unless one of ours has it, in any letter case. */
export function keptColumns(headings, types, extraColumns = []) {
  const taken = ownColumnNames(types);
  extraColumns.forEach(({ name }) => taken.add(name.toLowerCase()));
  return headings.map(({ name, kind }, index) => ({
    name: claimName(
      taken.has(name.toLowerCase()) ? `${name}_imported` : name,
      taken,
      "_",
    ),
    key: index,
    kind,
    isKept: true,
  }));
}

/** The Set of values, undefined among them, that these observations have under each key. */
async function valuesIn(observations, keys, progress) {
  const values = {};
  for (const key of keys) {
    await progress(0);
    const found = (values[key] = new Set());
    for (let index = 0, last = null; index < observations.length; index++) {
      const value = observations[index][key];
      if (value !== last) found.add((last = value));
    }
  }
  return values;
}

const hasSeveral = (values) => values.size > (values.has(undefined) ? 2 : 1);

/** The capture details that it would mislead to leave out, and when. */
const NEEDED_WHEN = {
  altitudeDatum: ({ altitudeDatum }) => hasSeveral(altitudeDatum),
  mocked: ({ mocked }) => mocked.has(true),
  observer: ({ observer, sourceFile }) =>
    hasSeveral(observer) ||
    (sourceFile.size > 1 && [...observer].some(Boolean)),
  sourceFile: ({ sourceFile }) => sourceFile.size > 1,
  sourceSurvey: ({ sourceSurvey }, survey) =>
    sourceSurvey.size > 1 &&
    [...sourceSurvey].some((name) => name && name !== survey.name),
};

/** The columns of a survey's exports. They follow all its observations, so a filter never moves them. */
export async function surveyColumns(
  { survey, observations, types, withDetails, places = new Map(), photoIds },
  progress,
) {
  const values = await valuesIn(
    observations,
    ["type", "placeId", ...Object.keys(NEEDED_WHEN)],
    progress,
  );
  const used = types.filter(
    (type) => type.builtIn || values.type.has(type.key),
  );
  const getters = {
    sourceSurvey: ({ sourceSurvey }) =>
      sourceSurvey === survey.name ? undefined : sourceSurvey,
    stamps: ({ stamps }) =>
      stamps &&
      JSON.stringify(
        renameParts(stamps, "cells", (index) => survey.headings[index]?.name),
      ),
  };
  const extraColumns =
    places.size > 0 || [...values.placeId].some(Boolean)
      ? repeatColumns(types.flatMap(attributeColumns), places)
      : [];
  if (photoIds)
    extraColumns.push({
      name: "photos",
      kind: "text",
      get: (observation) =>
        photoIdsOf(observation)
          .flatMap((id) => (photoIds.has(id) ? photoPath(id) : []))
          .join(";") || undefined,
    });
  return [
    ...CORE_COLUMNS,
    ...used.flatMap(attributeColumns),
    ...(used.some(({ builtIn }) => !builtIn) ? [TYPE_ID_COLUMN] : []),
    ...DETAIL_COLUMNS.filter(
      ({ key }) => withDetails || NEEDED_WHEN[key]?.(values, survey),
    ).map((column) => ({ get: getters[column.key], ...column })),
    ...extraColumns,
    ...keptColumns(survey.headings, types, extraColumns),
  ];
}
