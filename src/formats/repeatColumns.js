import { visitResult } from "../catalog/places";

// What a repeat survey adds to its exports.

export const PLACE_ID_COLUMN = {
  name: "repeat_place_id",
  key: "placeId",
  kind: "id",
};
export const RESULT_COLUMN = {
  name: "repeat_visit_result",
  key: "notFound",
  kind: "text",
  get: visitResult,
};

/** Those that only repeat what the survey's places hold. */
export const isPlaceColumn = (name) =>
  /^(repeat_place_(lat|lon)|earlier_\w+_\w+)$/.test(name);

export function repeatColumns(fieldColumns, places) {
  const ofPlace = (valueOf) => (observation) => {
    const place = places.get(observation.placeId);
    return place && valueOf(place);
  };
  if (places.size === 0) return [PLACE_ID_COLUMN, RESULT_COLUMN];
  const typeKeys = new Set(Array.from(places.values(), ({ type }) => type));
  return [
    PLACE_ID_COLUMN,
    {
      name: "repeat_place_lat",
      kind: "number",
      get: ofPlace(({ lat }) => lat),
    },
    {
      name: "repeat_place_lon",
      kind: "number",
      get: ofPlace(({ lon }) => lon),
    },
    RESULT_COLUMN,
    {
      name: "earlier_time_utc",
      kind: "time",
      get: ofPlace(({ capturedAt }) => capturedAt),
    },
    ...fieldColumns
      .filter(({ typeKey }) => typeKeys.has(typeKey))
      .map((column) => ({
        ...column,
        name: `earlier_${column.name}`,
        get: ofPlace(({ attributes }) => attributes[column.key]),
      })),
  ];
}
