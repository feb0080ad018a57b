import { EARTH_RADIUS_M, metresBetween, RADIANS } from "../utils/geometry";

// Less than a stride, so that the points of a slow transect are not twins.
const SAME_SPOT_M = 0.75;

const { cos, sin, floor, imul } = Math;

/**
 * A number for each observation that differs by at most 1 between twins: a hash of its
 * values, plus its place along one slanted axis through the Earth. Near points are
 * near on that axis at the poles and the antimeridian too, and no street follows it.
 */
function slotsOf(observations, typesByKey) {
  const slots = new Int32Array(observations.length);
  const codes = new Map();
  for (let index = 0; index < observations.length; index++) {
    const { type, attributes, lat, lon } = observations[index];
    const { fields } = typesByKey[type];
    let hash = 0;
    for (let at = 0; at < fields.length; at++) {
      const value = attributes[fields[at].key];
      let code =
        typeof value === "string" ? codes.get(value) : (value * 1e6) | 0;
      if (code === undefined) codes.set(value, (code = codes.size + 1));
      hash = imul(hash + code + 1, 0x9e3779b1);
      hash ^= hash >>> 15;
    }
    const along =
      0.8 * cos(lat * RADIANS) * cos(lon * RADIANS + 2.2) -
      0.6 * sin(lat * RADIANS);
    slots[index] = hash + floor((along * EARTH_RADIUS_M) / SAME_SPOT_M);
  }
  return slots;
}

function areTwins(a, b, { fields }) {
  if (a.type !== b.type) return false;
  for (let at = 0; at < fields.length; at++) {
    const { key } = fields[at];
    if ((a.attributes[key] ?? null) !== (b.attributes[key] ?? null))
      return false;
  }
  return metresBetween(a, b) < SAME_SPOT_M;
}

/** The observations that share their type, values and spot with another. */
export function findDuplicates(observations, typesByKey) {
  const slots = slotsOf(observations, typesByKey);
  // A chained hash table in typed arrays, which allocates nothing for each observation.
  const mask = 2 ** Math.ceil(Math.log2(8 * observations.length + 1)) - 1;
  const heads = new Int32Array(mask + 1).fill(-1);
  const links = new Int32Array(observations.length);
  for (let index = 0; index < slots.length; index++) {
    links[index] = heads[slots[index] & mask];
    heads[slots[index] & mask] = index;
  }

  function hasTwin(observation, index) {
    // Its own slot first, where a stack of twins ends the search at once; then the next and the one before.
    for (let turn = 1; turn <= 3; turn++) {
      for (
        let other = heads[(slots[index] + (turn % 3) - 1) & mask];
        other >= 0;
        other = links[other]
      ) {
        if (
          other !== index &&
          areTwins(
            observation,
            observations[other],
            typesByKey[observation.type],
          )
        )
          return true;
      }
    }
    return false;
  }
  return new Set(observations.filter(hasTwin));
}
