import { createSelector, createSlice } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS } from "../catalog/settings";
import { utcNow } from "../utils/time";
import { dataMerged } from "./dataMerged";

// Holds only what the user has changed.
export const settingsSlice = createSlice({
  name: "settings",
  initialState: {},
  reducers: {
    settingsChanged: {
      prepare: (changes) => ({ payload: { ...changes, updatedAt: utcNow() } }),
      reducer: (settings, { payload }) => ({ ...settings, ...payload }),
    },
  },
  extraReducers: (builder) =>
    builder.addCase(
      dataMerged,
      (settings, { payload }) => payload.settings ?? settings,
    ),
});

export const { settingsChanged } = settingsSlice.actions;

export const selectChangedSettings = (state) => state.settings;

export const selectSettings = createSelector(
  [selectChangedSettings],
  (changed) => ({ ...DEFAULT_SETTINGS, ...changed }),
);
