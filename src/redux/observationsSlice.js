import { createAction } from "@reduxjs/toolkit";

import { tallyWith } from "../catalog/tally";
import { findEntry, withEntries, withoutMarkers } from "../storage/pages";
import { withoutNulls } from "../utils/collections";
import { dataImported } from "./dataImported";
import { surveyDeleted } from "./surveysSlice";

export const entriesPut = createAction("observations/put");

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
 * isLoaded, progress, newest, placeIndex, error }`. A plain reducer, since Immer would walk and freeze every observation.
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
        open: {
          ...open,
          tally,
          pages: withEntries(open.pages, payload),
          placeIndex: open.placeIndex?.withVisits(payload),
        },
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
