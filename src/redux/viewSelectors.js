import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";

import { concernFinder } from "../catalog/concerns";
import { searchObservations } from "../catalog/search";
import { sortedBy } from "../utils/collections";
import { metresBetween } from "../utils/geometry";
import { selectObservations } from "./observationSelectors";
import { selectSettings } from "./settingsSlice";
import { selectTypesByKey } from "./typesSlice";

// Results here can be large, so only the latest is kept.
const createLatest = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { identityFunctionCheck: "never" },
});

export function filterObservations(records, { type, status }) {
  if (!type && status === "all") return records;
  const unwanted = status === "all" ? null : status !== "verified";
  return records.filter(
    (record) => record.verified !== unwanted && (!type || record.type === type),
  );
}

/** A function from a record to its reasons for needing a look, or null while that filter is off. */
export const selectConcernsOf = createLatest(
  [
    (state, id) => state.view.needsLook && selectObservations(state, id),
    selectTypesByKey,
    selectSettings,
  ],
  (records, typesByKey, limits) =>
    records ? concernFinder(records, typesByKey, limits) : null,
);

const selectNarrowed = createLatest(
  [
    selectObservations,
    (state) => state.view.type,
    (state) => state.view.status,
    selectConcernsOf,
  ],
  (records, type, status, reasonsOf) => {
    const filtered = filterObservations(records, { type, status });
    return reasonsOf ? filtered.filter(reasonsOf) : filtered;
  },
);

/** The open survey's records that pass its filters and search, oldest first. */
export const selectMatching = createLatest(
  [selectNarrowed, selectTypesByKey, (state) => state.view.search],
  searchObservations,
);

const newestFirst = (records) => records.slice().reverse();

const ORDERS = {
  newest: newestFirst,
  oldest: (records) => records,
  // Unknown accuracy comes last: it is not known to be poor.
  accuracy: (records) =>
    sortedBy(records, (record) => -(record.accuracyM ?? 0)),
  nearest: (records, origin) =>
    origin
      ? sortedBy(records, (record) => metresBetween(origin, record))
      : newestFirst(records),
};

/** The matching records in the list's order. */
export const selectListed = createLatest(
  [selectMatching, (state) => state.view.sort, (state) => state.view.origin],
  (records, sort, origin) => ORDERS[sort](records, origin),
);
