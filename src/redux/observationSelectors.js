import { findRecord, pagesOf, recordsOf } from "../storage/pages";
import { sortedBy } from "../utils/collections";
import { perObject } from "../utils/memo";

const tallyOfPage = perObject((page) => {
  const tally = { total: 0, verified: 0, byType: {} };
  for (const record of recordsOf(page)) {
    tally.total++;
    if (record.verified) tally.verified++;
    tally.byType[record.type] = (tally.byType[record.type] ?? 0) + 1;
  }
  return tally;
});

const tallyOfSurvey = perObject((pages) => {
  const sum = { total: 0, verified: 0, byType: {} };
  for (const { total, verified, byType } of pages.map(tallyOfPage)) {
    sum.total += total;
    sum.verified += verified;
    for (const key in byType)
      sum.byType[key] = (sum.byType[key] ?? 0) + byType[key];
  }
  return sum;
});

// Records with no time count as the oldest.
const follows = (earlier, later) =>
  (earlier.capturedAt ?? "") <= (later.capturedAt ?? "");

const isPageInOrder = perObject((page) =>
  recordsOf(page).every(
    (record, index, all) => index === 0 || follows(all[index - 1], record),
  ),
);

// Records are mostly stored in the order they were captured, so sorting is rare.
const oldestFirst = perObject((pages) => {
  const runs = pages.map(recordsOf).filter((run) => run.length > 0);
  const records = [].concat(...runs);
  const isInOrder =
    pages.every(isPageInOrder) &&
    runs.every(
      (run, index) => index === 0 || follows(runs[index - 1].at(-1), run[0]),
    );
  return isInOrder
    ? records
    : sortedBy(records, ({ capturedAt }) =>
        capturedAt ? Date.parse(capturedAt) : -Infinity,
      );
});

/** `{ total, verified, byType }` for a survey. */
export const selectTally = (state, sessionId) =>
  tallyOfSurvey(pagesOf(state.observations, sessionId));

/** A survey's records, oldest first. */
export const selectObservations = (state, sessionId) =>
  oldestFirst(pagesOf(state.observations, sessionId));

export const selectEveryObservation = (state) =>
  Object.keys(state.sessions).flatMap((id) => selectObservations(state, id));

export const selectObservationsOfType = (state, typeKey) =>
  selectEveryObservation(state).filter((record) => record.type === typeKey);

export const selectObservation = (state, sessionId, id) =>
  findRecord(pagesOf(state.observations, sessionId), id);

/** The record that was added to a survey last. */
export function selectLastAdded(state, sessionId) {
  const page = pagesOf(state.observations, sessionId).findLast(
    (candidate) => recordsOf(candidate).length > 0,
  );
  return page && recordsOf(page).at(-1);
}
