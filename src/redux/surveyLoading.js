import { storedCount } from "../catalog/tally";
import { readNewestPages } from "../storage/newestPages";
import {
  joinPages,
  lastPageOnly,
  loadPages,
  withoutMarkers,
  withPagesShown,
} from "../storage/pages";
import { openPlaceIndex } from "../storage/placeIndex";
import { isEqual } from "../utils/collections";
import { Cancelled, createProgress } from "../utils/progress";
import { observationsLost } from "./damageSlice";
import { selectFirstRows } from "./firstRows";
import { selectOpenSurvey, selectTally } from "./observationSelectors";
import { loadUpdated, surveyClosed, surveyOpened } from "./observationsSlice";
import { selectTypesByKey } from "./typesSlice";
import {
  selectNearestPlaces,
  selectNextPlace,
  selectRows,
  selectShown,
} from "./viewSelectors";

// One survey's observations are in memory at a time. The last stays until another is wanted.

/** These selectors remember their last state, which would keep a closed survey in memory. */
const forgetLists = (state) =>
  [
    selectRows,
    selectFirstRows,
    selectNextPlace,
    selectShown,
    selectNearestPlaces,
  ].forEach((select) => select(state, null));

const finishLoading =
  (surveyId, loadId, count, loadPage, expected) =>
  async (dispatch, getState, archive) => {
    const current = () => selectOpenSurvey(getState(), surveyId);
    const contents = archive.contentsOf(surveyId);
    const read = new Map();
    const readOnce = (number) =>
      read.get(number) ?? read.set(number, loadPage(number)).get(number);

    function newestPages() {
      const { newest } = contents;
      if (!newest || current().newest) return {};
      const found = readNewestPages(newest, readOnce);
      return { newest, pages: withPagesShown(current().pages, found) };
    }

    let placeIndex = null;
    const signal = {
      get aborted() {
        return current()?.loadId !== loadId;
      },
    };
    // Only a load that is long enough to report progress is worth showing in part.
    function onProgress(done) {
      if (signal.aborted) return;
      const share = Math.max(done, (0.9 * read.size) / (count + 1));
      dispatch(
        loadUpdated({
          progress: share,
          placeIndex: current().placeIndex ?? placeIndex,
          ...newestPages(),
        }),
      );
    }
    const progress = createProgress({ signal, onProgress });
    try {
      const readPart = (number) => archive.readPlaces(surveyId, number);
      if (contents.placeParts)
        placeIndex = await openPlaceIndex(
          contents,
          readPart,
          readOnce,
          progress,
        );
      const loaded = await loadPages(count, readOnce, progress);
      await archive.repair(surveyId, progress);
      await progress(1);
      const open = current();
      const { pages, tally } = joinPages(loaded, open.pages);
      const lost = expected - storedCount(loaded.tally);
      if (lost > 0) dispatch(observationsLost({ surveyId, count: lost }));
      // An equal tally keeps its identity, so that opening a survey writes nothing.
      const isSame = [
        "total",
        "verified",
        "bounds",
        "earlierByType",
        "photos",
      ].every((key) => isEqual(tally[key], open.tally[key]));
      dispatch(
        loadUpdated({
          surveyId,
          pages,
          tally: isSame ? open.tally : tally,
          isLoaded: true,
          placeIndex: null,
        }),
      );
    } catch (error) {
      if (!(error instanceof Cancelled))
        dispatch(loadUpdated({ error, placeIndex: null }));
    }
  };

/** Opens a survey, which can be added to at once. Resolves when the load that it starts has ended. */
export const openSurvey = (surveyId) => (dispatch, getState, archive) => {
  if (selectOpenSurvey(getState(), surveyId)) return Promise.resolve();
  const { pageCount } = archive.contentsOf(surveyId);
  const typesByKey = selectTypesByKey(getState());
  const loadPage = (number) => archive.loadPage(surveyId, number, typesByKey);
  const tally = selectTally(getState(), surveyId);
  const loadId = Symbol();
  let last;
  try {
    last = pageCount > 0 ? loadPage(pageCount - 1).page : {};
  } catch (error) {
    dispatch(
      surveyOpened({ surveyId, loadId, tally, error, pages: lastPageOnly(0) }),
    );
    return Promise.resolve();
  }
  dispatch(
    surveyOpened({
      surveyId,
      loadId,
      tally,
      pages: lastPageOnly(pageCount, last),
    }),
  );
  forgetLists(getState());
  const expected =
    storedCount(tally) - withoutMarkers(Object.values(last)).length;
  return dispatch(
    finishLoading(
      surveyId,
      loadId,
      Math.max(pageCount - 1, 0),
      loadPage,
      expected,
    ),
  );
};

export const closeSurvey = () => (dispatch, getState) => {
  dispatch(surveyClosed());
  forgetLists(getState());
};

/** Hands each stored page of a survey to `visit({ entries, isDamaged }, number)`, and holds none. */
export const readSurvey =
  (surveyId, visit, progress, lastPages = Infinity) =>
  async (dispatch, getState, archive) => {
    const { pageCount, commit } = archive.contentsOf(surveyId);
    const typesByKey = selectTypesByKey(getState());
    let lost = storedCount(selectTally(getState(), surveyId));
    for (
      let number = Math.max(pageCount - lastPages, 0);
      number < pageCount;
      number++
    ) {
      const page = archive.readPage(surveyId, number, typesByKey);
      lost -= withoutMarkers(page.entries).length;
      visit(page, number);
      await progress(number / pageCount);
    }
    // What was deleted during the reading is not lost.
    const isUnchanged = archive.contentsOf(surveyId).commit === commit;
    if (lost > 0 && lastPages >= pageCount && isUnchanged)
      dispatch(observationsLost({ surveyId, count: lost }));
  };
