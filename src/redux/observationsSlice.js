import { createAction } from "@reduxjs/toolkit";

import { buildObservation, placeOf } from "../catalog/observation";
import {
  pagesOf,
  withoutRecords,
  withPages,
  withRecords,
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

// A plain reducer: Immer would walk and freeze every record that passes through.
export function observationsReducer(shelves = {}, { type, payload }) {
  switch (type) {
    case observationsPut.type:
    case dataMerged.type: {
      let next = shelves;
      groupBy(payload.records ?? [], (record) => record.sessionId).forEach(
        (records, sessionId) => {
          next = withPages(
            next,
            sessionId,
            withRecords(pagesOf(next, sessionId), records),
          );
        },
      );
      return next;
    }
    case observationsDeleted.type: {
      const { sessionId, ids } = payload;
      return withPages(
        shelves,
        sessionId,
        withoutRecords(pagesOf(shelves, sessionId), ids),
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
        records: [
          buildObservation({ ...parts, ...placeOf(place), observer }, utcNow()),
        ],
      }),
    );
  };

/** `changesFor(record, now)` gives the parts to replace, or nothing to leave the record be. */
const revise = (sessionId, ids, changesFor) => (dispatch, getState) => {
  const now = utcNow();
  const records = [];
  for (const id of ids) {
    const record = selectObservation(getState(), sessionId, id);
    const changes = record && changesFor(record, now);
    if (changes)
      records.push(buildObservation({ ...record, ...changes, updatedAt: now }));
  }
  dispatch(observationsPut({ records }));
};

export const editObservation = ({ sessionId, id, attributes, note }) =>
  revise(sessionId, [id], () => ({ attributes, note }));

export const recaptureObservation = ({ sessionId, id, place }) =>
  revise(sessionId, [id], () => ({ ...placeOf(place), verified: false }));

export const setVerified = ({ sessionId, ids, verified }) =>
  revise(
    sessionId,
    ids,
    (record, now) =>
      record.verified !== verified && { verified, verifiedAt: now },
  );
