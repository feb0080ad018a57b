import { PHOTO_FOLDERS } from "../catalog/photos";
import { PHONE_SETTINGS, settingsIn } from "../catalog/settings";
import { storedByType, storedCount } from "../catalog/tally";
import { groundnoteFiles } from "../formats/groundnoteFile";
import { openPhotos } from "../formats/photoArchive";
import { selectTally } from "./observationSelectors";
import { readPhotoIds } from "./photoStore";
import { selectSettings } from "./settingsSlice";
import { readSurvey } from "./surveyLoading";
import { selectSurvey, selectSurveys } from "./surveysSlice";
import { selectOwnTypes, typesShared } from "./typesSlice";

// Each of these gives one of our own files, ready to write, as the list of its parts.

/** Other phones will record with these types, so from now on their fields count as used. */
function shared(types, dispatch) {
  dispatch(typesShared(types.map(({ key }) => key)));
  return types.map((type) => ({ ...type, isShared: true, retired: undefined }));
}

const surveysAndPhotos =
  (surveys, attachments, progress) => async (dispatch, getState) => ({
    surveys: surveys.map((survey) => ({
      survey,
      count: storedCount(selectTally(getState(), survey.id)),
      read: (visit, readProgress) =>
        dispatch(readSurvey(survey.id, visit, readProgress)),
    })),
    photos: await openPhotos(
      attachments,
      await dispatch(
        readPhotoIds(
          surveys.map(({ id }) => id),
          progress,
        ),
      ),
      Object.keys(PHOTO_FOLDERS),
      progress,
    ),
  });

export const typeFile = (type) => (dispatch) =>
  groundnoteFiles(`${type.name} type`, {
    kind: "type",
    types: shared([type], dispatch),
  });

/** The types of `extraTypeKeys` go with it though no observation has them yet. */
export const surveyFile =
  (surveyId, extraTypeKeys, { attachments, progress }) =>
  async (dispatch, getState) => {
    const state = getState();
    const survey = selectSurvey(state, surveyId);
    const byType = storedByType(selectTally(state, surveyId));
    return groundnoteFiles(`${survey.name} ${selectSettings(state).observer}`, {
      kind: "survey",
      ...(await dispatch(surveysAndPhotos([survey], attachments, progress))),
      types: shared(
        selectOwnTypes(state).filter(
          ({ key }) => byType[key] || extraTypeKeys.includes(key),
        ),
        dispatch,
      ),
    });
  };

export const backupFile =
  ({ attachments, progress }) =>
  async (dispatch, getState) => {
    const state = getState();
    return groundnoteFiles("groundnote backup", {
      kind: "backup",
      ...(await dispatch(
        surveysAndPhotos(selectSurveys(state), attachments, progress),
      )),
      types: selectOwnTypes(state),
      settings: state.settings,
      phone: settingsIn(PHONE_SETTINGS, state.phone),
    });
  };
