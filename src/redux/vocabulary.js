import { selectTally } from "./observationSelectors";
import { readSurvey } from "./surveyLoading";
import { selectSurveys } from "./surveysSlice";

// Larger surveys are imported inventories, and their files are slow to open.
const LARGEST_SURVEY = 10_000;
const MOST_SURVEYS = 10;
const MOST_PAGES = 32;

/**
 * What this phone has lately recorded in one text field, in this survey and others:
 * a Map from each text to its count.
 */
export const readVocabulary =
  (surveyId, typeKey, fieldKey, progress) => async (dispatch, getState) => {
    const counts = new Map();
    function count({ entries }) {
      for (const { type, attributes } of entries) {
        const text = type === typeKey && attributes[fieldKey];
        if (text) counts.set(text, (counts.get(text) ?? 0) + 1);
      }
    }
    const others = selectSurveys(getState()).filter(({ id }) => {
      const { total, byType } = selectTally(getState(), id);
      return id !== surveyId && byType[typeKey] && total <= LARGEST_SURVEY;
    });
    for (const { id } of [{ id: surveyId }, ...others.slice(0, MOST_SURVEYS)])
      await dispatch(readSurvey(id, count, progress, MOST_PAGES));
    return counts;
  };
