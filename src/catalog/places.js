import { addToGroup, sortedBy, withoutNulls } from "../utils/collections";
import { weakMemo } from "../utils/memo";

// A repeat survey holds a copy of each earlier visit, marked `isEarlier`. Those with one `placeId` make
// a place: the last visit that found it, with each field's last known value.

/** An observation's id as an earlier visit's, and back. It is the same on every phone. */
export const earlierVisitId = (id) =>
  id.slice(0, 14) + (parseInt(id[14], 16) ^ 15).toString(16) + id.slice(15);

/** A place is known by the id of its first observation. */
export const placeIdOf = ({ id, placeId }) => placeId ?? id;

export function asEarlierVisit(observation, surveyName) {
  return {
    ...observation,
    id: earlierVisitId(observation.id),
    placeId: placeIdOf(observation),
    isEarlier: true,
    sourceSurvey: surveyName,
  };
}

/** A place's earlier visits, oldest first. */
export const historyOf = (place) => place.history ?? [place];

/** The place that these are the visits to. One that has had one visit is that visit. */
export function placeFrom(visits) {
  if (visits.length === 1) return visits[0];
  const history = sortedBy(
    visits,
    ({ capturedAt }) => Date.parse(capturedAt) || 0,
  );
  return {
    ...(history.findLast(({ notFound }) => !notFound) ?? history[0]),
    attributes: Object.assign(
      {},
      ...history.map(({ attributes }) => attributes),
    ),
    photos: history.findLast(({ photos }) => photos)?.photos,
    history,
  };
}

/** A Map from each place's id to the place. */
export const placesFrom = weakMemo((earlierVisits) => {
  const places = new Map();
  const later = new Map();
  earlierVisits.forEach((visit) => {
    if (places.has(visit.placeId)) addToGroup(later, visit.placeId, visit);
    else places.set(visit.placeId, visit);
  });
  later.forEach((visits, placeId) =>
    places.set(placeId, placeFrom([places.get(placeId), ...visits])),
  );
  return places;
});

/** "found", "not_found", "new" or "not_visited". */
export function visitResult({ isEarlier, notFound, placeId }) {
  if (isEarlier) return "not_visited";
  if (notFound) return "not_found";
  return placeId ? "found" : "new";
}

/** Whether a field says which thing it is, and so is filled in at the next visit. */
export const isIdentifying = (type, field) =>
  (field.when ? type.fields.find(({ key }) => key === field.when.field) : field)
    .identifies;

/** The values that say which thing a place is. */
export const identityOf = (type, place) =>
  withoutNulls(
    Object.fromEntries(
      type.fields
        .filter((field) => !field.retired && isIdentifying(type, field))
        .map(({ key }) => [key, place?.attributes[key]]),
    ),
  );

/** A place as a row of an export, in which nothing has been observed. */
export const unvisitedRow = ({ id, type, lat, lon, cells, placeId }) => ({
  id,
  type,
  lat,
  lon,
  cells,
  placeId,
  isEarlier: true,
  verified: false,
  attributes: {},
});
