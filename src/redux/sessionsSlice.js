import { createSelector, createSlice } from "@reduxjs/toolkit";

import { sortedBy } from "../utils/collections";
import { utcNow } from "../utils/time";
import { dataMerged } from "./dataMerged";

export const sessionsSlice = createSlice({
  name: "sessions",
  initialState: {},
  reducers: {
    sessionSaved: {
      prepare: ({ id, name, notes }) => ({
        payload: { id, name, notes, updatedAt: utcNow() },
      }),
      reducer(sessions, { payload }) {
        sessions[payload.id] = {
          ...payload,
          createdAt: sessions[payload.id]?.createdAt ?? payload.updatedAt,
        };
      },
    },
    sessionDeleted(sessions, { payload: id }) {
      delete sessions[id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataMerged, (sessions, { payload }) => {
      for (const session of payload.sessions ?? [])
        sessions[session.id] = session;
    }),
});

export const { sessionSaved, sessionDeleted } = sessionsSlice.actions;

export const selectSession = (state, sessionId) => state.sessions[sessionId];

/** Newest first. */
export const selectSessions = createSelector(
  [(state) => state.sessions],
  (sessions) =>
    sortedBy(
      Object.values(sessions),
      (session) => -Date.parse(session.createdAt),
    ),
);
