import { createSlice } from "@reduxjs/toolkit";

export const NO_FILTERS = {
  type: null,
  status: "all",
  needsLook: false,
  search: "",
  group: null,
};

const initialState = {
  ...NO_FILTERS,
  listsPlaces: true,
  colourBy: null,
  sort: "newest",
  origin: null,
  isOriginLive: false,
};

// How the open survey is filtered and sorted. It is never stored.
export const viewSlice = createSlice({
  name: "view",
  initialState,
  reducers: {
    viewChanged: (view, { payload }) => void Object.assign(view, payload),
    viewReset: () => initialState,
  },
});

export const { viewChanged, viewReset } = viewSlice.actions;

export const selectView = (state) => state.view;
