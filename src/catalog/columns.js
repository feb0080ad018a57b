import { claimName } from "../utils/text";

// A column is a field with a `name` in files. Its `key` is looked up on the
// observation, in its attributes (when it has a `typeKey`) or in its extras (`isExtra`).

export const columnName = (type, field) => `${type.key}_${field.key}`;

export const NOTE = {
  name: "note",
  key: "note",
  label: "Note",
  kind: "text",
  maxLength: 500,
  aliases: ["notes", "comment", "comments", "remarks"],
};

export const ALTITUDE_DATUM = {
  name: "altitude_datum",
  key: "altitudeDatum",
  kind: "choice",
  options: [
    { key: "ellipsoid", label: "above the WGS84 ellipsoid" },
    { key: "sea_level", label: "above sea level" },
  ],
};

// A "token" is text of our own making, which needs no quoting or escaping.
export const CORE_COLUMNS = [
  { name: "id", key: "id", kind: "token" },
  { name: "session", kind: "text" },
  { name: "type", key: "type", kind: "token" },
  { name: "lat", key: "lat", kind: "number" },
  { name: "lon", key: "lon", kind: "number" },
  {
    name: "accuracy_m",
    key: "accuracyM",
    label: "Accuracy",
    kind: "number",
    unit: "m",
    positive: true,
    aliases: ["horizontal accuracy", "gps accuracy", "hacc"],
  },
  {
    name: "altitude",
    key: "altitude",
    label: "Altitude",
    kind: "number",
    unit: "m",
    aliases: ["alt", "elevation", "ele"],
  },
  {
    name: "captured_at_utc",
    key: "capturedAt",
    label: "Time of capture",
    kind: "time",
    aliases: [
      "time",
      "time utc",
      "date",
      "timestamp",
      "date time",
      "captured",
      "captured at",
      "observed at",
      "recorded at",
    ],
  },
  { name: "verified", key: "verified", kind: "boolean" },
  NOTE,
];

const DETAIL_COLUMNS = [
  {
    name: "tz_offset_min",
    key: "tzOffsetMin",
    kind: "number",
    whole: true,
    decimals: 0,
    min: -1439,
    max: 1439,
  },
  {
    name: "altitude_accuracy_m",
    key: "altitudeAccuracyM",
    kind: "number",
    min: 0,
  },
  ALTITUDE_DATUM,
  { name: "verified_at_utc", key: "verifiedAt", kind: "time" },
  { name: "created_at_utc", key: "createdAt", kind: "time" },
  { name: "updated_at_utc", key: "updatedAt", kind: "time" },
  {
    name: "averaged_fixes",
    key: "fixCount",
    kind: "number",
    whole: true,
    decimals: 0,
    min: 1,
  },
  { name: "mocked", key: "mocked", kind: "boolean" },
  { name: "source_file", key: "sourceFile", kind: "text" },
  { name: "source_survey", key: "sourceSurvey", kind: "text" },
  { name: "observer", key: "observer", kind: "text" },
];

export const OBSERVATION_COLUMNS = [...CORE_COLUMNS, ...DETAIL_COLUMNS];

export const attributeColumns = (type) =>
  type.fields.map((field) => ({
    ...field,
    name: columnName(type, field),
    typeKey: type.key,
  }));

/** Imported columns keep their names unless one of ours has it, in any letter case. */
function extraColumns(keys, types) {
  const ours = [...OBSERVATION_COLUMNS, ...types.flatMap(attributeColumns)];
  const taken = new Set(ours.map((column) => column.name.toLowerCase()));
  return [...keys].sort().map((key) => ({
    name: claimName(
      taken.has(key.toLowerCase()) ? `${key}_imported` : key,
      taken,
      "_",
    ),
    key,
    kind: "text",
    isExtra: true,
  }));
}

/** The columns of a survey's exports. They follow all its observations, so a filter never moves them. */
export function surveyColumns(
  observations,
  types,
  { withDetails = false } = {},
) {
  const usedTypes = new Set();
  const extraKeys = new Set();
  for (let index = 0; index < observations.length; index++) {
    const { type, extras } = observations[index];
    usedTypes.add(type);
    if (extras) for (const key in extras) extraKeys.add(key);
  }
  return [
    ...CORE_COLUMNS,
    ...types
      .filter((type) => type.builtIn || usedTypes.has(type.key))
      .flatMap(attributeColumns),
    ...(withDetails ? DETAIL_COLUMNS : []),
    ...extraColumns(extraKeys, types),
  ];
}
