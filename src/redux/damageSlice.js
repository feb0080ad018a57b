import { createAction, createSelector, createSlice } from "@reduxjs/toolkit";

import { isId } from "../utils/ids";

export const observationsLost = createAction("loading/observationsLost");

// What was found damaged and not yet dismissed: a count for each of "settings", "phone",
// "type/<key>", "session/<id>", "observations/<id>" and, where only a bound is known, "pages/<id>".
export const damageSlice = createSlice({
  name: "damage",
  initialState: {},
  reducers: { damageDismissed: () => ({}) },
  extraReducers: (builder) =>
    builder.addCase(observationsLost, (damage, { payload }) => {
      damage[`observations/${payload.surveyId}`] = payload.count;
    }),
});

export const { damageDismissed } = damageSlice.actions;

/** `{ kind, id, count, survey }` for each thing that was damaged. */
export const selectDamage = createSelector(
  [(state) => state.damage, (state) => state.surveys],
  (damage, surveys) =>
    Object.entries(damage).flatMap(([name, count]) => {
      const [kind, id] = name.split("/");
      return isId(id) && !surveys[id]
        ? []
        : { kind, id, count, survey: surveys[id] };
    }),
);
