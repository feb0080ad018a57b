import { t } from "@lingui/core/macro";

import { withoutNulls } from "../utils/collections";
import { laterThan } from "../utils/time";

export const NOTE = {
  key: "note",
  name: "note",
  label: t`Note`,
  kind: "text",
  part: "note",
  maxLength: 500,
  aliases: [
    "notes",
    "comment",
    "comments",
    "remarks",
    "remark",
    "description",
    "observaciones",
    "observações",
    "remarques",
    "bemerkung",
  ],
};

export const ALTITUDE_DATUM = {
  key: "altitudeDatum",
  name: "altitude_datum",
  kind: "choice",
  options: [
    { key: "ellipsoid", label: t`above the WGS84 ellipsoid` },
    { key: "sea_level", label: t`above sea level` },
  ],
};

const place = { part: "place", kind: "number" };
const placeDetail = { ...place, isDetail: true };
const wholeNumber = { whole: true, decimals: 0 };
const detail = (key, name, kind) => ({ key, name, kind, isDetail: true });

/**
 * Everything that an observation can hold; what is unknown is absent. Building,
 * checking, export columns and merging all follow this table. `name` is the column,
 * in this order. Fields of one `part` change together, and with `eachIsPart` every entry is a part.
 */
export const OBSERVATION_FIELDS = [
  { key: "id", name: "id", kind: "id", required: true },
  { key: "type", name: "type", kind: "text", part: "type", required: true },
  { ...place, key: "lat", name: "lat", min: -90, max: 90, required: true },
  { ...place, key: "lon", name: "lon", min: -180, max: 180, required: true },
  {
    ...place,
    key: "accuracyM",
    name: "accuracy_m",
    label: t`Accuracy`,
    unit: "m",
    positive: true,
    aliases: [
      "horizontal accuracy",
      "gps accuracy",
      "hacc",
      "coordinate uncertainty",
    ],
  },
  {
    ...place,
    key: "altitude",
    name: "altitude",
    label: t`Altitude`,
    unit: "m",
    aliases: ["alt", "elevation", "ele", "geometry z", "altitud"],
  },
  {
    ...place,
    key: "capturedAt",
    name: "captured_at_utc",
    label: t`Time of capture`,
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
      "fecha",
      "fecha y hora",
      "data",
      "datum",
      "zeitstempel",
      "horodatage",
      "horodateur",
      "marca temporal",
    ],
  },
  {
    key: "verified",
    name: "verified",
    kind: "boolean",
    part: "status",
    required: true,
  },
  NOTE,
  {
    ...placeDetail,
    ...wholeNumber,
    key: "tzOffsetMin",
    name: "tz_offset_min",
    min: -1439,
    max: 1439,
  },
  {
    ...placeDetail,
    key: "altitudeAccuracyM",
    name: "altitude_accuracy_m",
    min: 0,
  },
  { ...placeDetail, ...ALTITUDE_DATUM },
  { ...detail("verifiedAt", "verified_at_utc", "time"), part: "status" },
  { ...detail("createdAt", "created_at_utc", "time"), get: createdAtOf },
  { ...detail("updatedAt", "updated_at_utc", "time"), get: updatedAtOf },
  {
    ...placeDetail,
    ...wholeNumber,
    key: "fixCount",
    name: "averaged_fixes",
    min: 1,
  },
  { ...placeDetail, key: "mocked", name: "mocked", kind: "boolean" },
  detail("sourceFile", "source_file", "text"),
  detail("sourceSurvey", "source_survey", "text"),
  detail("observer", "observer", "text"),
  { key: "attributes", kind: "values", eachIsPart: true, required: true },
  // Texts kept from a file, in the order of the survey's headings.
  { key: "cells", kind: "texts", eachIsPart: true },
  // When each photo was added, by its id.
  { key: "photos", kind: "photos", eachIsPart: true },
  // The place that this is a visit to. See places.js.
  { key: "isEarlier", kind: "boolean" },
  { key: "placeId", kind: "id" },
  { key: "notFound", kind: "boolean" },
  // When each part last changed, for those that have.
  { key: "stamps", kind: "times" },
  // How format 1 knew an imported row again.
  { key: "sourceRow", kind: "text" },
];

export const PLACE_KEYS = OBSERVATION_FIELDS.filter(
  ({ part }) => part === "place",
).map(({ key }) => key);

/** Everything that comes from a fix and the moment it was taken, with a key even for what is unknown. */
export const placeOf = (source) =>
  Object.fromEntries(PLACE_KEYS.map((key) => [key, source[key]]));

export function createdAtOf({ createdAt, capturedAt }) {
  return createdAt ?? capturedAt;
}

export function updatedAtOf(observation) {
  const { updatedAt, verifiedAt, stamps } = observation;
  let latest = updatedAt ?? verifiedAt ?? createdAtOf(observation);
  for (const part in stamps) if (stamps[part] > latest) latest = stamps[part];
  return latest;
}

function unlessEmpty(map) {
  const kept = map && withoutNulls(map);
  return kept && Object.keys(kept).length > 0 ? kept : undefined;
}

/** Blank cells are "", and those at the end are left off. */
function trimCells(cells) {
  let length = cells?.length ?? 0;
  while (length > 0 && !cells[length - 1]) length--;
  return length > 0
    ? Array.from({ length }, (_, index) => cells[index] ?? "")
    : undefined;
}

/** An observation in its stored form: without nulls, and without times that follow from others. */
export function buildObservation(fields) {
  const verifiedAt = (fields.verified && fields.verifiedAt) || undefined;
  const unless = (implied, time) => (time === implied ? undefined : time);
  return withoutNulls({
    // First, since that is how a stored line begins.
    id: fields.id,
    ...fields,
    verified: Boolean(fields.verified),
    verifiedAt,
    attributes: withoutNulls(fields.attributes),
    cells: trimCells(fields.cells),
    photos: unlessEmpty(fields.photos),
    stamps: unlessEmpty(
      fields.stamps && {
        ...fields.stamps,
        status: unless(verifiedAt, fields.stamps.status),
      },
    ),
    createdAt: unless(fields.capturedAt, fields.createdAt),
    updatedAt: unless(verifiedAt ?? createdAtOf(fields), fields.updatedAt),
  });
}

/** What stays of a deleted observation, so that a file can't bring it back unseen. */
export const deletionMarker = (observation, now) => ({
  id: observation.id,
  deletedAt: laterThan(updatedAtOf(observation), now),
});
