import {
  selectEntry,
  selectIsLoaded,
  selectObservation,
} from "./observationSelectors";
import { selectSurvey } from "./surveysSlice";
import { selectTypesByKey } from "./typesSlice";

/** The key of each kind of draft. "habits" is what Capture remembers for a survey. */
export const DRAFT_KEYS = {
  capture: (surveyId) => surveyId,
  habits: (surveyId) => `${surveyId}/habits`,
  edit: (surveyId, id = "") => `${surveyId}/edit/${id}`,
  survey: (surveyId = "") => `survey/${surveyId}`,
  type: ({ key = "", name, updatedAt }) => `type/${key}/${updatedAt ?? name}`,
};

export function isDraftWanted(state, key, { id, typeKey }) {
  const [first, second, third] = key.split("/");
  if (first === "survey")
    return second
      ? Boolean(selectSurvey(state, second))
      : !selectSurvey(state, id);
  if (first === "type")
    return !second || state.types[second]?.updatedAt === third;
  if (!selectSurvey(state, first)) return false;
  if (second === "edit")
    return (
      !selectIsLoaded(state, first) ||
      Boolean(selectObservation(state, first, third))
    );
  return Boolean(
    second ||
    (selectTypesByKey(state)[typeKey] && !selectEntry(state, first, id)),
  );
}
