import { createAction, createSelector, createSlice } from "@reduxjs/toolkit";

import { isId } from "../utils/ids";
import { dataImported } from "./dataImported";
import { loadUpdated } from "./observationsSlice";

export const observationsLost = createAction("loading/observationsLost");

/** Once a survey is counted afresh, its loss can't be found again, and a later one adds to it. */
function settleLoss(damage, surveyId) {
  const count = damage[`observations/${surveyId}`];
  if (count) damage[`settled/${surveyId}`] = count;
}

// What was found damaged and not yet dismissed: a count for each of "settings", "phone",
// "type/<key>", "session/<id>", "observations/<id>" and, where only a bound is known, "pages/<id>".
export const damageSlice = createSlice({
  name: "damage",
  initialState: {},
  reducers: { damageDismissed: () => ({}) },
  extraReducers: (builder) =>
    builder
      .addCase(observationsLost, (damage, { payload: { surveyId, count } }) => {
        damage[`observations/${surveyId}`] =
          (damage[`settled/${surveyId}`] ?? 0) + count;
      })
      .addCase(loadUpdated, (damage, { payload }) => {
        if (payload.isLoaded) settleLoss(damage, payload.surveyId);
      })
      .addCase(dataImported, (damage, { payload }) => {
        for (const surveyId in payload.tallies) settleLoss(damage, surveyId);
      }),
});

export const { damageDismissed } = damageSlice.actions;

/** `{ kind, id, count, survey }` for each thing that was damaged. */
export const selectDamage = createSelector(
  [(state) => state.damage, (state) => state.surveys],
  (damage, surveys) =>
    Object.entries(damage).flatMap(([name, count]) => {
      const [kind, id] = name.split("/");
      return kind === "settled" || (isId(id) && !surveys[id])
        ? []
        : { kind, id, count, survey: surveys[id] };
    }),
);
