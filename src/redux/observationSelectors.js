import { findObservation, pagesOf, observationsOf } from "../storage/pages";
import { sortedBy } from "../utils/collections";
import { weakMemo } from "../utils/memo";

const tallyOfPage = weakMemo((page) => {
  const tally = { total: 0, verified: 0, byType: {} };
  for (const observation of observationsOf(page)) {
    tally.total++;
    if (observation.verified) tally.verified++;
    tally.byType[observation.type] = (tally.byType[observation.type] ?? 0) + 1;
  }
  return tally;
});

const tallyOfSurvey = weakMemo((pages) => {
  const sum = { total: 0, verified: 0, byType: {} };
  for (const { total, verified, byType } of pages.map(tallyOfPage)) {
    sum.total += total;
    sum.verified += verified;
    for (const key in byType)
      sum.byType[key] = (sum.byType[key] ?? 0) + byType[key];
  }
  return sum;
});

// Observations with no time count as the oldest.
const follows = (earlier, later) =>
  (earlier.capturedAt ?? "") <= (later.capturedAt ?? "");

const isPageInOrder = weakMemo((page) =>
  observationsOf(page).every(
    (observation, index, all) =>
      index === 0 || follows(all[index - 1], observation),
  ),
);

// Observations are mostly stored in the order they were captured, so sorting is rare.
const oldestFirst = weakMemo((pages) => {
  const runs = pages.map(observationsOf).filter((run) => run.length > 0);
  const observations = [].concat(...runs);
  const isInOrder =
    pages.every(isPageInOrder) &&
    runs.every(
      (run, index) => index === 0 || follows(runs[index - 1].at(-1), run[0]),
    );
  return isInOrder
    ? observations
    : sortedBy(observations, ({ capturedAt }) =>
        capturedAt ? Date.parse(capturedAt) : -Infinity,
      );
});

/** `{ total, verified, byType }` for a survey. */
export const selectTally = (state, sessionId) =>
  tallyOfSurvey(pagesOf(state.observations, sessionId));

/** A survey's observations, oldest first. */
export const selectObservations = (state, sessionId) =>
  oldestFirst(pagesOf(state.observations, sessionId));

export const selectEveryObservation = (state) =>
  Object.keys(state.sessions).flatMap((id) => selectObservations(state, id));

export const selectObservationsOfType = (state, typeKey) =>
  selectEveryObservation(state).filter(
    (observation) => observation.type === typeKey,
  );

export const selectObservation = (state, sessionId, id) =>
  findObservation(pagesOf(state.observations, sessionId), id);

/** The observation that was added to a survey last. */
export function selectLastAdded(state, sessionId) {
  const page = pagesOf(state.observations, sessionId).findLast(
    (candidate) => observationsOf(candidate).length > 0,
  );
  return page && observationsOf(page).at(-1);
}
