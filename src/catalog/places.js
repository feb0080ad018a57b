import { groupBy, sortedBy } from "../utils/collections";
import { weakMemo } from "../utils/memo";

// A repeat survey holds a copy of each earlier visit, marked `isEarlier`. Those with one `placeId` make
// a place: the last visit that found it, with all of them, oldest first, as its `history`.

/** An observation as an earlier visit. Its id is another, and the same on every phone. */
export function asEarlierVisit(observation, surveyName) {
  const { id, placeId = id } = observation;
  const version = (parseInt(id[14], 16) ^ 15).toString(16);
  return {
    ...observation,
    id: id.slice(0, 14) + version + id.slice(15),
    placeId,
    isEarlier: true,
    sourceSurvey: surveyName,
  };
}

/** A Map from each place's id to the place. */
export const placesFrom = weakMemo((earlierVisits) => {
  const places = groupBy(earlierVisits, ({ placeId }) => placeId);
  places.forEach((visits, placeId) => {
    const history =
      visits.length > 1
        ? sortedBy(visits, ({ capturedAt }) => Date.parse(capturedAt) || 0)
        : visits;
    places.set(placeId, {
      ...(history.findLast(({ notFound }) => !notFound) ?? history[0]),
      photos: history.findLast(({ photos }) => photos)?.photos,
      verified: false,
      history,
    });
  });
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
