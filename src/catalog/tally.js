/**
 * What is known of a survey without loading it. `bounds` is `[south, west, north,
 * east]` and `width` is the most kept cells in an observation; neither shrinks until it is counted afresh.
 */
export const EMPTY_TALLY = { total: 0, verified: 0, byType: {}, width: 0 };

export function tallyWith(tally, added, removed = []) {
  let { verified, width } = tally;
  let [south, west, north, east] = tally.bounds ?? [90, 180, -90, -180];
  const byType = { ...tally.byType };
  added.forEach((observation) => {
    const { type, lat, lon, cells } = observation;
    byType[type] = (byType[type] ?? 0) + 1;
    if (observation.verified) verified++;
    if (cells && cells.length > width) width = cells.length;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
  });
  for (const observation of removed) {
    if (--byType[observation.type] === 0) delete byType[observation.type];
    if (observation.verified) verified--;
  }
  const total = tally.total + added.length - removed.length;
  return {
    total,
    verified,
    byType,
    width,
    ...(total > 0 && { bounds: [south, west, north, east] }),
  };
}
