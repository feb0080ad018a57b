import { PHONE_SETTINGS, settingsIn } from "../catalog/settings";
import { storedByType, storedCount } from "../catalog/tally";
import { groundnoteFile } from "../formats/groundnoteFile";
import { selectTally } from "./observationSelectors";
import { selectSettings } from "./settingsSlice";
import { readSurvey } from "./surveyLoading";
import { selectSurvey, selectSurveys } from "./surveysSlice";
import { selectOwnTypes, typesShared } from "./typesSlice";

// Each of these gives one of our own files, ready to write.

const surveyPart = (survey, dispatch, state) => ({
  survey,
  count: storedCount(selectTally(state, survey.id)),
  read: (visit, progress) => dispatch(readSurvey(survey.id, visit, progress)),
});

/** Other phones will record with these types, so from now on their fields count as used. */
function sharing(types, dispatch, makeFile) {
  const file = makeFile(
    types.map((type) => ({ ...type, isShared: true, retired: undefined })),
  );
  return {
    ...file,
    write(append, progress) {
      dispatch(typesShared(types.map(({ key }) => key)));
      return file.write(append, progress);
    },
  };
}

export const typeFile = (type) => (dispatch) =>
  sharing([type], dispatch, (types) =>
    groundnoteFile(`${type.name} type`, { kind: "type", types }),
  );

/** The types of `extraTypeKeys` go with it though no observation has them yet. */
export const surveyFile =
  (surveyId, extraTypeKeys = []) =>
  (dispatch, getState) => {
    const state = getState();
    const survey = selectSurvey(state, surveyId);
    const byType = storedByType(selectTally(state, surveyId));
    return sharing(
      selectOwnTypes(state).filter(
        ({ key }) => byType[key] || extraTypeKeys.includes(key),
      ),
      dispatch,
      (types) =>
        groundnoteFile(`${survey.name} ${selectSettings(state).observer}`, {
          kind: "survey",
          types,
          surveys: [surveyPart(survey, dispatch, state)],
        }),
    );
  };

export const backupFile = () => (dispatch, getState) => {
  const state = getState();
  return groundnoteFile("groundnote backup", {
    kind: "backup",
    surveys: selectSurveys(state).map((survey) =>
      surveyPart(survey, dispatch, state),
    ),
    types: selectOwnTypes(state),
    settings: state.settings,
    phone: settingsIn(PHONE_SETTINGS, state.phone),
  });
};
