import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";

import { concernFinder } from "../analysis/concerns";
import { filterObservations } from "../analysis/filters";
import { groupingsOf } from "../analysis/groupings";
import { searchObservations } from "../analysis/search";
import { sortedBy } from "../utils/collections";
import { metresBetween } from "../utils/geometry";
import { selectObservations, selectTally } from "./observationSelectors";
import { selectSettings } from "./settingsSlice";
import { selectSurvey } from "./surveysSlice";
import { selectTypes, selectTypesByKey } from "./typesSlice";

// Results here can be large, so only the latest is kept.
const createLatest = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { identityFunctionCheck: "never" },
});

/** The types that a survey has. It is the same list until one comes or goes. */
export const selectSurveyTypes = createLatest(
  [
    selectTypes,
    (state, id) => Object.keys(selectTally(state, id).byType).sort().join(),
  ],
  (types, keys) => types.filter(({ key }) => keys.split(",").includes(key)),
);

export const selectGroupings = createLatest(
  [selectSurvey, selectSurveyTypes],
  (survey, types) => (survey ? groupingsOf(survey, types) : []),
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

/** The open survey's observations that its search and "Needs a look" leave, of any type and status. */
export const selectFound = createLatest(
  [selectConcerned, selectTypesByKey, (state) => state.view.search],
  (observations, typesByKey, query) =>
    observations && searchObservations(observations, typesByKey, query),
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
    origin
      ? sortedBy(observations, (observation) =>
          metresBetween(origin, observation),
        )
      : newestFirst(observations),
};

/** The matching observations in the list's order. */
export const selectListed = createLatest(
  [selectMatching, (state) => state.view.sort, (state) => state.view.origin],
  (observations, sort, origin) =>
    observations && ORDERS[sort](observations, origin),
);

/** Lets go of the lists above, which would keep a closed survey in memory. */
export const forgetLists = (state) => void selectListed(state, null);
