import { createSelector, createSlice, original } from "@reduxjs/toolkit";

import { joinOutlines } from "../catalog/outline";
import { newSurvey } from "../catalog/survey";
import { sortedBy, withoutNulls } from "../utils/collections";
import { laterThan, utcNow } from "../utils/time";
import { dataImported } from "./dataImported";

export const surveysSlice = createSlice({
  name: "surveys",
  initialState: {},
  reducers: {
    surveySaved: {
      prepare: ({ id, name, notes }) => ({
        payload: { id, name, notes, updatedAt: utcNow() },
      }),
      reducer(surveys, { payload }) {
        const { id, name, updatedAt } = payload;
        const old = surveys[id];
        surveys[id] = withoutNulls({
          ...(old ?? newSurvey(id, name, updatedAt)),
          ...payload,
          updatedAt: laterThan(old?.updatedAt, updatedAt),
        });
      },
    },
    outlinesChanged(surveys, { payload: { surveyId, outlines } }) {
      surveys[surveyId].outlines = joinOutlines(
        outlines,
        original(surveys[surveyId]).outlines,
      );
    },
    surveyDeleted(surveys, { payload: id }) {
      delete surveys[id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dataImported, (surveys, { payload }) => {
      for (const survey of payload.surveys ?? []) surveys[survey.id] = survey;
    }),
});

export const { surveySaved, outlinesChanged, surveyDeleted } =
  surveysSlice.actions;

export const selectSurvey = (state, surveyId) => state.surveys[surveyId];

/** Newest first. */
export const selectSurveys = createSelector(
  [(state) => state.surveys],
  (surveys) =>
    sortedBy(Object.values(surveys), (survey) => -Date.parse(survey.createdAt)),
);
