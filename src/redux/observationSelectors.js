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

/** What stands in for a repeat survey's places while it loads. See placeIndex.js. */
export const selectPlaceIndex = (state, surveyId) =>
  selectOpenSurvey(state, surveyId)?.placeIndex;

/** True for a repeat survey until its places can be asked for, or have failed to load. */
export function selectAwaitsPlaces(state, surveyId) {
  const { isLoaded, placeIndex, error } =
    selectOpenSurvey(state, surveyId) ?? {};
  return (
    Boolean(selectTally(state, surveyId).earlierByType) &&
    !(isLoaded || placeIndex || error)
  );
}

export const selectPlace = (state, surveyId, placeId) =>
  placeId &&
  (selectPlaceIndex(state, surveyId)?.find(placeId) ??
    selectPlaces(state, surveyId).get(placeId));
