import { groupBy } from "../utils/collections";
import { EARTH_RADIUS_M, metresBetween, RADIANS } from "../utils/geometry";
import { gradeAccuracy } from "../utils/fixes";

// Less than a stride, so that the points of a slow transect are not twins.
const SAME_SPOT_M = 0.75;

// Distance along one slanted axis through the Earth. Points near each other are
// near on it too, at the poles and across the antimeridian, and no street follows it.
const alongAxis = ({ lat, lon }) =>
  EARTH_RADIUS_M *
  (0.8 * Math.cos(lat * RADIANS) * Math.cos(lon * RADIANS + 2.2) -
    0.6 * Math.sin(lat * RADIANS));

function addNeighbours(records, found) {
  const line = records
    .map((record) => ({ record, at: alongAxis(record) }))
    .sort((a, b) => a.at - b.at);
  const hasTwin = (index, step) => {
    const { record, at } = line[index];
    for (
      let other = index + step;
      line[other] && Math.abs(line[other].at - at) < SAME_SPOT_M;
      other += step
    ) {
      if (metresBetween(record, line[other].record) < SAME_SPOT_M) return true;
    }
    return false;
  };
  line.forEach(({ record }, index) => {
    if (hasTwin(index, -1) || hasTwin(index, 1)) found.add(record);
  });
}

function addTwins(records, [field, ...otherFields], found) {
  if (!field) return addNeighbours(records, found);
  groupBy(records, (record) => record.attributes[field.key] ?? null).forEach(
    (alike) => {
      if (alike.length > 1) addTwins(alike, otherFields, found);
    },
  );
}

/** The records that share their type, values and spot with another. */
export function findDuplicates(records, typesByKey) {
  const found = new Set();
  groupBy(records, (record) => record.type).forEach((ofType, key) =>
    addTwins(ofType, typesByKey[key].fields, found),
  );
  return found;
}

const isMissing = (field, attributes) =>
  field.required &&
  (attributes[field.key] ?? null) === null &&
  !field.retired &&
  (!field.when || attributes[field.when.field] === field.when.is);

/** Why a record needs a look. Empty if it doesn't. */
export function concernsOf(record, { typesByKey, limits, duplicates }) {
  const reasons = [];
  if (
    record.accuracyM !== null &&
    gradeAccuracy(record.accuracyM, limits) === "red"
  )
    reasons.push("Poor accuracy");
  if (record.mocked) reasons.push("Mock provider");
  if (duplicates.has(record)) reasons.push("Likely duplicate");
  typesByKey[record.type].fields.forEach((field) => {
    if (isMissing(field, record.attributes))
      reasons.push(`${field.label} missing`);
  });
  return reasons;
}
