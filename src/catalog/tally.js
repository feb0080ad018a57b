import { mapValues, sumOf } from "../utils/collections";

/**
 * What is known of a survey without loading it. `bounds` is `[south, west, north,
 * east]` and `width` is the most kept cells in an observation; neither shrinks until it is counted afresh.
 * A repeat survey's earlier visits are counted apart, in `earlierByType`.
 */
export const EMPTY_TALLY = { total: 0, verified: 0, byType: {}, width: 0 };

export function tallyWith(tally, added, removed = []) {
  let { total, verified, width, photos = 0 } = tally;
  let [south, west, north, east] = tally.bounds ?? [90, 180, -90, -180];
  const byType = { ...tally.byType };
  const earlierByType = { ...tally.earlierByType };
  function count(entry, step) {
    const counts = entry.isEarlier ? earlierByType : byType;
    if ((counts[entry.type] = (counts[entry.type] ?? 0) + step) === 0)
      delete counts[entry.type];
    if (entry.photos) photos += step * Object.keys(entry.photos).length;
    if (entry.isEarlier) return;
    total += step;
    if (entry.verified) verified += step;
  }
  added.forEach((observation) => {
    const { lat, lon, cells } = observation;
    count(observation, 1);
    if (cells && cells.length > width) width = cells.length;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
  });
  removed.forEach((observation) => count(observation, -1));
  return {
    total,
    verified,
    byType,
    width,
    ...(photos > 0 && { photos }),
    ...(Object.keys(earlierByType).length > 0 && { earlierByType }),
    ...(total > 0 && { bounds: [south, west, north, east] }),
  };
}

/** How many observations and earlier visits a survey stores. */
export const storedCount = ({ total, earlierByType = {} }) =>
  total + sumOf(Object.values(earlierByType), Number);

/** The same for each type that it has. */
export const storedByType = ({ byType, earlierByType = {} }) => ({
  ...byType,
  ...mapValues(earlierByType, (count, key) => count + (byType[key] ?? 0)),
});
