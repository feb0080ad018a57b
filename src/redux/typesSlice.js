import { createSelector, createSlice } from "@reduxjs/toolkit";

import { BUILT_IN_TYPES } from "../catalog/builtInTypes";
import { keyedBy } from "../utils/collections";
import { utcNow } from "../utils/time";
import { dataMerged } from "./dataMerged";

// Holds the user's own types. The built-in ones join them in the selectors.
export const typesSlice = createSlice({
  name: "types",
  initialState: {},
  reducers: {
    typeSaved: {
      prepare: (type) => ({ payload: { ...type, updatedAt: utcNow() } }),
      reducer(types, { payload }) {
        types[payload.key] = payload;
      },
    },
    typeDeleted(types, { payload: key }) {
      delete types[key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataMerged, (types, { payload }) => {
      for (const type of payload.types ?? []) types[type.key] = type;
    }),
});

export const { typeSaved, typeDeleted } = typesSlice.actions;

// In order of key, so that every phone puts their columns in the same order.
export const selectOwnTypes = createSelector(
  [(state) => state.types, (state) => state.damage.rebuiltTypes],
  (types, rebuilt) =>
    Object.values({ ...rebuilt, ...types }).sort((a, b) =>
      a.key < b.key ? -1 : 1,
    ),
);

export const selectTypes = createSelector([selectOwnTypes], (own) => [
  ...BUILT_IN_TYPES,
  ...own,
]);

export const selectActiveTypes = createSelector([selectTypes], (types) =>
  types.filter((type) => !type.retired),
);

export const selectTypesByKey = createSelector([selectTypes], (types) =>
  keyedBy(types, "key"),
);
