import { FIRST_ROWS, firstRowsIn } from "../storage/newestPages";
import { selectOpenSurvey } from "./observationSelectors";
import { createLatest, selectListsPlaces } from "./viewSelectors";
import { NO_FILTERS } from "./viewSlice";

// What a list shows while its survey is still loading: its newest observations, or its nearest places.

function selectLoading(state, surveyId) {
  const open = selectOpenSurvey(state, surveyId);
  const isUnfiltered = Object.keys(NO_FILTERS).every(
    (key) => state.view[key] === NO_FILTERS[key],
  );
  return open && !open.isLoaded && !open.error && isUnfiltered ? open : null;
}

/** The rows that the list will begin with. Null where they are not known, and once the survey is loaded. */
export const selectFirstRows = createLatest(
  [
    (state, id) => selectLoading(state, id)?.pages,
    (state, id) => selectLoading(state, id)?.newest,
    (state, id) => selectLoading(state, id)?.placeIndex,
    selectListsPlaces,
    (state) => state.view.sort,
    (state) => state.view.origin,
  ],
  (pages, newest, placeIndex, listsPlaces, sort, origin) => {
    const rows = listsPlaces
      ? placeIndex?.nearest(origin, FIRST_ROWS)
      : sort === "newest" && newest && firstRowsIn(pages, newest);
    return rows?.length > 0 ? rows : null;
  },
);
