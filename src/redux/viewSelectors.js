import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";

import { changeGroupings } from "../analysis/change";
import { concernFinder } from "../analysis/concerns";
import { filterObservations } from "../analysis/filters";
import { groupingsOf, groupKeyOf } from "../analysis/groupings";
import { searchObservations } from "../analysis/search";
import { storedByType } from "../catalog/tally";
import { sortedBy } from "../utils/collections";
import { nearestFew, nearestFirst } from "../utils/geometry";
import {
  selectAwaitsPlaces,
  selectObservations,
  selectPlaceIndex,
  selectPlaces,
  selectTally,
} from "./observationSelectors";
import { selectSettings } from "./settingsSlice";
import { selectSurvey } from "./surveysSlice";
import { selectTypes, selectTypesByKey } from "./typesSlice";

// Results here can be large, so only the latest is kept.
export const createLatest = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { identityFunctionCheck: "never" },
});

/** The types that a survey has. It is the same list until one comes or goes. */
export const selectSurveyTypes = createLatest(
  [
    selectTypes,
    (state, id) =>
      Object.keys(storedByType(selectTally(state, id)))
        .sort()
        .join(),
  ],
  (types, keys) => types.filter(({ key }) => keys.split(",").includes(key)),
);

export const selectGroupings = createLatest(
  [selectSurvey, selectSurveyTypes, selectPlaces],
  (survey, types, places) =>
    survey
      ? [...changeGroupings(types, places), ...groupingsOf(survey, types)]
      : [],
);

/** A function from an observation to its reasons for needing a look, or null while that filter is off. */
export const selectConcernsOf = createLatest(
  [
    (state, id) => state.view.needsLook && selectObservations(state, id),
    selectTypesByKey,
    selectSettings,
  ],
  (observations, typesByKey, limits) =>
    observations ? concernFinder(observations, typesByKey, limits) : null,
);

const selectConcerned = createLatest(
  [selectObservations, selectConcernsOf],
  (observations, concernsOf) =>
    concernsOf
      ? observations.filter((observation) => concernsOf(observation).length > 0)
      : observations,
);

const selectGroupTest = createLatest(
  [selectGroupings, (state) => state.view.group],
  (groupings, group) => {
    const grouping = groupings.find(({ key }) => key === group?.by);
    return (
      grouping &&
      ((observation) => groupKeyOf(grouping, observation) === group.key)
    );
  },
);

const selectFoundAmong = (selectItems) =>
  createLatest(
    [
      selectItems,
      selectGroupTest,
      selectTypesByKey,
      (state) => state.view.search,
    ],
    (items, isInGroup, typesByKey, query) =>
      items &&
      searchObservations(
        isInGroup ? items.filter(isInGroup) : items,
        typesByKey,
        query,
      ),
  );

/** The open survey's observations that its search, group and "Needs a look" leave, of any type and status. */
export const selectFound = selectFoundAmong(selectConcerned);

export const selectUnvisited = createLatest(
  [selectPlaces, selectObservations],
  (places, observations) => {
    if (places.size === 0) return [];
    const visited = new Set(observations.map(({ placeId }) => placeId));
    return [...places.values()].filter(({ placeId }) => !visited.has(placeId));
  },
);

export const selectPlaceCount = (state, surveyId) =>
  selectPlaceIndex(state, surveyId)?.count ??
  selectPlaces(state, surveyId).size;

/** Null until it is known. */
export const selectToVisitCount = (state, surveyId) =>
  selectAwaitsPlaces(state, surveyId)
    ? null
    : (selectPlaceIndex(state, surveyId)?.toVisit ??
      selectUnvisited(state, surveyId).length);

/** The place still to visit that is nearest to a point. */
export const selectNextPlace = createLatest(
  [selectPlaceIndex, selectUnvisited, (_state, _surveyId, point) => point],
  (index, unvisited, point) =>
    (index?.nearest(point, 1) ?? nearestFew(unvisited, point, 1))[0],
);

/** The places still to visit that pass the filters. They have no status, and never need a look. */
export const selectMatchingPlaces = createLatest(
  [
    selectFoundAmong(selectUnvisited),
    (state) => state.view.type,
    ({ view }) => view.needsLook || view.status !== "all",
  ],
  (places, type, isRuledOut) =>
    isRuledOut ? [] : filterObservations(places, { type, status: "all" }),
);

/** The open survey's observations that pass its filters and search, oldest first. Null until it is loaded. */
export const selectMatching = createLatest(
  [selectFound, (state) => state.view.type, (state) => state.view.status],
  (observations, type, status) =>
    observations && filterObservations(observations, { type, status }),
);

const newestFirst = (observations) => observations.slice().reverse();

const ORDERS = {
  newest: newestFirst,
  oldest: (observations) => observations,
  // Unknown accuracy comes last: it is not known to be poor.
  accuracy: (observations) =>
    sortedBy(observations, (observation) => -(observation.accuracyM ?? 0)),
  nearest: (observations, origin) =>
    origin ? nearestFirst(observations, origin) : newestFirst(observations),
};

/** The matching observations in the list's order. */
export const selectListed = createLatest(
  [selectMatching, (state) => state.view.sort, (state) => state.view.origin],
  (observations, sort, origin) =>
    observations && ORDERS[sort](observations, origin),
);

export const selectNearestPlaces = createLatest(
  [selectMatchingPlaces, (state) => state.view.origin],
  (places, origin) => (origin ? nearestFirst(places, origin) : places),
);

/** Whether the list shows the places to visit, as it does in a repeat survey until the user asks for its observations. */
export const selectListsPlaces = (state, surveyId) => {
  const { listsPlaces, needsLook, status, group } = state.view;
  return (
    listsPlaces &&
    !needsLook &&
    !group &&
    status === "all" &&
    selectToVisitCount(state, surveyId) !== 0
  );
};

/** The matching places and observations together. */
export const selectShown = createLatest(
  [selectMatchingPlaces, selectMatching],
  (places, observations) =>
    places.length > 0 ? places.concat(observations) : observations,
);

/** The list's rows. A search finds both places and observations. */
export const selectRows = createLatest(
  [
    selectListed,
    (state, id) =>
      (state.view.search || selectListsPlaces(state, id)) &&
      selectNearestPlaces(state, id),
    (state) => state.view.search,
  ],
  (observations, places, query) =>
    observations &&
    (query ? places.concat(observations) : places || observations),
);
