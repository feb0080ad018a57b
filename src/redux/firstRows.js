import { readNewestPages } from "../storage/newestPages";
import { withPagesShown } from "../storage/pages";
import { openPlaceIndex } from "../storage/placeIndex";
import { selectOpenSurvey } from "./observationSelectors";
import { selectView } from "./viewSlice";

// What a list shows while its survey is still loading: its newest observations, or its nearest places.

/**
 * For one load, whose `readPage(number)` reads each page once. After `prepare(progress)`, `changesFor(state)`
 * reads the pages that the first rows are on, and gives what to add to the open survey.
 */
export function createFirstRows(archive, surveyId, readPage) {
  const contents = archive.contentsOf(surveyId);
  let placeIndex = null;

  function newestPages(open) {
    const { newest } = contents;
    if (!newest || open.newest) return {};
    const found = readNewestPages(newest, readPage);
    return { newest, pages: withPagesShown(open.pages, found) };
  }

  function nearestPlaces(open, { origin }) {
    if (!placeIndex || open.firstPlaces?.origin === origin) return {};
    const { nearestTo, ...counts } = placeIndex;
    return { firstPlaces: { ...counts, origin, rows: nearestTo(origin) } };
  }

  return {
    async prepare(progress) {
      if (!contents.placeParts) return;
      const readPart = (number) => archive.readPlaces(surveyId, number);
      placeIndex = await openPlaceIndex(contents, readPart, readPage, progress);
    },
    changesFor(state) {
      const open = selectOpenSurvey(state, surveyId);
      return {
        ...newestPages(open),
        ...nearestPlaces(open, selectView(state)),
      };
    },
  };
}
