import { createAction, createSelector, createSlice } from "@reduxjs/toolkit";

import {
  DEFAULT_SETTINGS,
  PHONE_SETTINGS,
  PORTABLE_SETTINGS,
  settingsIn,
} from "../catalog/settings";
import { laterThan, utcNow } from "../utils/time";
import { dataImported } from "./dataImported";

export const settingsChanged = createAction("settings/changed", (changes) => ({
  payload: changes,
  meta: { now: utcNow() },
}));

// Both slices hold only what the user has changed. Portable settings are stamped, so that they merge one by one.
export const settingsSlice = createSlice({
  name: "settings",
  initialState: {},
  extraReducers: (builder) =>
    builder
      .addCase(settingsChanged, (settings, { payload, meta }) => {
        for (const [key, value] of Object.entries(
          settingsIn(PORTABLE_SETTINGS, payload),
        )) {
          settings[key] = value;
          settings.stamps ??= {};
          settings.stamps[key] = laterThan(settings.stamps[key], meta.now);
        }
      })
      .addCase(
        dataImported,
        (settings, { payload }) => payload.settings ?? settings,
      ),
});

export const phoneSlice = createSlice({
  name: "phone",
  initialState: {},
  reducers: {
    mapFilesChanged: (phone, { payload }) => void (phone.mapFiles = payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        settingsChanged,
        (phone, { payload }) =>
          void Object.assign(phone, settingsIn(PHONE_SETTINGS, payload)),
      )
      .addCase(dataImported, (phone, { payload }) => payload.phone ?? phone),
});

export const selectSettings = createSelector(
  [(state) => state.settings, (state) => state.phone],
  (settings, phone) => ({ ...DEFAULT_SETTINGS, ...settings, ...phone }),
);

export const { mapFilesChanged } = phoneSlice.actions;

const NO_MAP_FILES = [];
export const selectMapFiles = (state) => state.phone.mapFiles ?? NO_MAP_FILES;
