import { createAction } from "@reduxjs/toolkit";

import { buildObservation, placeOf } from "../catalog/observation";
import {
  pagesOf,
  withoutObservations,
  withPages,
  withObservations,
} from "../storage/pages";
import { groupBy } from "../utils/collections";
import { utcNow } from "../utils/time";
import { dataMerged } from "./dataMerged";
import { selectObservation } from "./observationSelectors";
import { sessionDeleted } from "./sessionsSlice";
import { selectSettings } from "./settingsSlice";

const observationsPut = createAction("observations/put");

/** Takes `{ sessionId, ids }`. */
export const observationsDeleted = createAction("observations/deleted");

// A plain reducer: Immer would walk and freeze every observation that passes through.
export function observationsReducer(shelves = {}, { type, payload }) {
  switch (type) {
    case observationsPut.type:
    case dataMerged.type: {
      let next = shelves;
      groupBy(
        payload.observations ?? [],
        (observation) => observation.sessionId,
      ).forEach((observations, sessionId) => {
        next = withPages(
          next,
          sessionId,
          withObservations(pagesOf(next, sessionId), observations),
        );
      });
      return next;
    }
    case observationsDeleted.type: {
      const { sessionId, ids } = payload;
      return withPages(
        shelves,
        sessionId,
        withoutObservations(pagesOf(shelves, sessionId), ids),
      );
    }
    case sessionDeleted.type:
      return withPages(shelves, payload, undefined);
    default:
      return shelves;
  }
}

export const captureObservation =
  ({ place, ...parts }) =>
  (dispatch, getState) => {
    const observer = selectSettings(getState()).observer || null;
    dispatch(
      observationsPut({
        observations: [
          buildObservation({ ...parts, ...placeOf(place), observer }, utcNow()),
        ],
      }),
    );
  };

/** `changesFor(observation, now)` gives the parts to replace, or nothing to leave the observation be. */
const revise = (sessionId, ids, changesFor) => (dispatch, getState) => {
  const now = utcNow();
  const observations = [];
  for (const id of ids) {
    const observation = selectObservation(getState(), sessionId, id);
    const changes = observation && changesFor(observation, now);
    if (changes)
      observations.push(
        buildObservation({ ...observation, ...changes, updatedAt: now }),
      );
  }
  dispatch(observationsPut({ observations }));
};

export const editObservation = ({ sessionId, id, attributes, note }) =>
  revise(sessionId, [id], () => ({ attributes, note }));

export const recaptureObservation = ({ sessionId, id, place }) =>
  revise(sessionId, [id], () => ({ ...placeOf(place), verified: false }));

export const setVerified = ({ sessionId, ids, verified }) =>
  revise(
    sessionId,
    ids,
    (observation, now) =>
      observation.verified !== verified && { verified, verifiedAt: now },
  );
