import { asEarlierVisit, historyOf, placeIdOf } from "../catalog/places";
import { newSurvey } from "../catalog/survey";
import { withoutNulls } from "../utils/collections";
import { utcNow } from "../utils/time";
import { stageImport } from "./importing";
import { selectObservations, selectPlaces } from "./observationSelectors";
import { selectSurvey } from "./surveysSlice";
import { selectOwnTypes } from "./typesSlice";

const AT_ONCE = 500;

/** Makes a survey whose places are the `chosen` observations and places of the loaded one, with all their visits so far. */
export const repeatSurvey =
  ({ surveyId, id, name, chosen }, progress) =>
  async (dispatch, getState) => {
    const state = getState();
    const {
      headings,
      outlines,
      name: earlierName,
    } = selectSurvey(state, surveyId);

    const placeIds = new Set(chosen.map(placeIdOf));
    const visits = [...selectPlaces(state, surveyId).values()]
      .flatMap(historyOf)
      .concat(selectObservations(state, surveyId))
      .filter((visit) => placeIds.has(placeIdOf(visit)));

    async function* batches(batchProgress) {
      for (let start = 0; start < visits.length; start += AT_ONCE) {
        await batchProgress(start / visits.length);
        yield visits
          .slice(start, start + AT_ONCE)
          .map((visit) =>
            visit.isEarlier ? visit : asEarlierVisit(visit, earlierName),
          );
      }
    }

    // Stored as a backup of it would be: whole, or not at all.
    const survey = withoutNulls({
      ...newSurvey(id, name, utcNow()),
      headings,
      outlines,
    });
    const source = {
      kind: "backup",
      isRepeat: true,
      name,
      types: selectOwnTypes(state),
      surveys: [{ survey, count: visits.length, batches }],
    };
    const plan = await dispatch(stageImport({ sources: [source] }, progress));
    try {
      plan.commit();
    } finally {
      plan.discard();
    }
  };
