import { createAction } from "@reduxjs/toolkit";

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
import { tallyWith } from "../catalog/tally";
import { findEntry, withEntries, withoutMarkers } from "../storage/pages";
import { withoutNulls } from "../utils/collections";
import { laterThan, utcNow } from "../utils/time";
import { dataImported } from "./dataImported";
import {
  selectEntry,
  selectIsLoaded,
  selectObservation,
  selectOpenSurvey,
} from "./observationSelectors";
import { selectSettings } from "./settingsSlice";
import { closeSurvey, openSurvey } from "./surveyLoading";
import { surveyDeleted } from "./surveysSlice";

const entriesPut = createAction("observations/put");

export const surveyOpened = createAction("loading/opened");
export const loadUpdated = createAction("loading/updated");
export const surveyClosed = createAction("loading/closed");

const closed = (state) =>
  state.open
    ? {
        tallies: { ...state.tallies, [state.open.surveyId]: state.open.tally },
        open: null,
      }
    : state;

/**
 * Every survey's tally, and the pages of the one that is `open`: `{ surveyId, pages, tally,
 * isLoaded, progress, error }`. A plain reducer, since Immer would walk and freeze every observation.
 */
export function observationsReducer(
  state = { tallies: {}, open: null },
  { type, payload },
) {
  const { open } = state;
  switch (type) {
    case entriesPut.type: {
      const replaced = payload.flatMap(
        ({ id }) => findEntry(open.pages, id) ?? [],
      );
      const tally = tallyWith(
        open.tally,
        withoutMarkers(payload),
        withoutMarkers(replaced),
      );
      return {
        ...state,
        open: { ...open, tally, pages: withEntries(open.pages, payload) },
      };
    }
    case surveyOpened.type:
      return { ...closed(state), open: payload };
    case loadUpdated.type:
      return { ...state, open: { ...open, ...payload } };
    case surveyClosed.type:
      return closed(state);
    case dataImported.type:
      return {
        tallies: { ...closed(state).tallies, ...payload.tallies },
        open: null,
      };
    case surveyDeleted.type:
      return {
        tallies: withoutNulls({ ...state.tallies, [payload]: null }),
        open: open?.surveyId === payload ? null : open,
      };
    default:
      return state;
  }
}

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
