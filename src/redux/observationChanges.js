import {
  buildObservation,
  deletionMarker,
  placeOf,
} from "../catalog/observation";
import {
  reviseObservation,
  stampOf,
  withPart,
} from "../catalog/observationParts";
import { droppedPhotoIds, photoIdsOf } from "../catalog/photos";
import { laterThan, utcNow } from "../utils/time";
import {
  selectEntry,
  selectIsLoaded,
  selectObservation,
  selectOpenSurvey,
} from "./observationSelectors";
import { entriesPut } from "./observationsSlice";
import { selectSettings } from "./settingsSlice";
import { closeSurvey, openSurvey } from "./surveyLoading";

export const captureObservation =
  ({ surveyId, id, type, place, ...entered }) =>
  (dispatch, getState, { loosePhotos }) => {
    dispatch(openSurvey(surveyId));
    const { error } = selectOpenSurvey(getState(), surveyId);
    if (error) {
      // With its last page unread, a write would go over what is stored.
      dispatch(closeSurvey());
      throw error;
    }
    const observer = selectSettings(getState()).observer || null;
    dispatch(
      entriesPut([
        buildObservation({
          id,
          type,
          ...placeOf(place),
          ...entered,
          observer,
        }),
      ]),
    );
    loosePhotos.remove(photoIdsOf(entered));
  };

/** `change(observation, now)` gives what replaces it. */
const changeEach =
  (surveyId, ids, change) =>
  (dispatch, getState, { loosePhotos }) => {
    const state = getState();
    if (!selectIsLoaded(state, surveyId))
      throw new Error("The survey is not loaded");
    const now = utcNow();
    const entries = [];
    for (const id of new Set(ids)) {
      const observation = selectObservation(state, surveyId, id);
      const next = observation && change(observation, now);
      if (next !== observation) entries.push(next);
    }
    loosePhotos.add(
      entries.flatMap((entry) =>
        droppedPhotoIds(selectEntry(state, surveyId, entry.id), entry),
      ),
    );
    if (entries.length > 0) dispatch(entriesPut(entries));
  };

const revise = (surveyId, id, changes) =>
  changeEach(surveyId, [id], (observation, now) =>
    reviseObservation(observation, changes, now),
  );

export const editObservation = ({ surveyId, id, ...entered }) =>
  revise(surveyId, id, entered);

export const recaptureObservation = ({ surveyId, id, place }) =>
  revise(surveyId, id, { ...placeOf(place), verified: false });

export const setVerified = ({ surveyId, ids, verified }) =>
  changeEach(surveyId, ids, (observation, now) =>
    observation.verified === verified
      ? observation
      : withPart(
          observation,
          "status",
          { verified, verifiedAt: now },
          laterThan(stampOf(observation, "status"), now),
        ),
  );

export const deleteObservations = ({ surveyId, ids }) =>
  changeEach(surveyId, ids, deletionMarker);
