import { createSelector, createSlice } from "@reduxjs/toolkit";

import { BUILT_IN_TYPES } from "../catalog/builtInTypes";
import { withChangeStamps } from "../catalog/typeRevision";
import { keyedBy } from "../utils/collections";
import { utcNow } from "../utils/time";
import { dataImported } from "./dataImported";

// Holds the user's own types. The built-in ones join them in the selectors.
export const typesSlice = createSlice({
  name: "types",
  initialState: {},
  reducers: {
    typeSaved: {
      prepare: (type) => ({ payload: { ...type, updatedAt: utcNow() } }),
      reducer(types, { payload }) {
        types[payload.key] = withChangeStamps(
          types[payload.key],
          payload,
          payload.updatedAt,
        );
      },
    },
    typesShared(types, { payload: keys }) {
      for (const key of keys) types[key].isShared = true;
    },
    typeDeleted(types, { payload: key }) {
      delete types[key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataImported, (types, { payload }) => {
      for (const type of payload.types ?? []) types[type.key] = type;
    }),
});

export const { typeSaved, typesShared, typeDeleted } = typesSlice.actions;

// In order of key, so that every phone puts their columns in the same order.
export const selectOwnTypes = createSelector(
  [(state) => state.types],
  (types) => Object.values(types).sort((a, b) => (a.key < b.key ? -1 : 1)),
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
