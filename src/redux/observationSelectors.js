import { placesFrom } from "../catalog/places";
import { tallyIn } from "../storage/archive";
import {
  earlierVisitsIn,
  findEntry,
  lastAdded,
  oldestFirst,
} from "../storage/pages";

/** The survey's pages and how far they have loaded, if it is the open one. */
export const selectOpenSurvey = ({ observations: { open } }, surveyId) =>
  open && open.surveyId === surveyId ? open : null;

export const selectIsLoaded = (state, surveyId) =>
  Boolean(selectOpenSurvey(state, surveyId)?.isLoaded);

/** A survey's counts, whether or not it is loaded. */
export const selectTally = (state, surveyId) =>
  tallyIn(state.observations, surveyId);

/** A survey's observations, oldest first. Null, and never an empty list, until they are loaded. */
export const selectObservations = (state, surveyId) =>
  selectIsLoaded(state, surveyId)
    ? oldestFirst(state.observations.open.pages)
    : null;

/** An observation, or its deletion marker. */
export function selectEntry(state, surveyId, id) {
  const open = selectOpenSurvey(state, surveyId);
  return open ? findEntry(open.pages, id) : undefined;
}

export function selectObservation(state, surveyId, id) {
  const entry = selectEntry(state, surveyId, id);
  return entry?.deletedAt || entry?.isEarlier ? undefined : entry;
}

/** The observation that was added to a survey last. */
export const selectLastAdded = (state, surveyId) =>
  lastAdded(selectOpenSurvey(state, surveyId)?.pages ?? []);

const NO_PLACES = new Map();

/** A repeat survey's places by id. It is empty for any other, and until the survey is loaded. */
export const selectPlaces = (state, surveyId) =>
  selectIsLoaded(state, surveyId)
    ? placesFrom(earlierVisitsIn(state.observations.open.pages))
    : NO_PLACES;

/** While a repeat survey loads, `{ count, toVisit, origin, rows }`: its places' counts, and those nearest to that origin. */
export const selectFirstPlaces = (state, surveyId) =>
  selectOpenSurvey(state, surveyId)?.firstPlaces;

/** One place, if it has been loaded or listed. */
export const selectPlace = (state, surveyId, placeId) =>
  selectPlaces(state, surveyId).get(placeId) ??
  selectFirstPlaces(state, surveyId)?.rows.find(
    (place) => place.placeId === placeId,
  );
