import { appliesTo, isIlluminance } from "../catalog/fieldKinds";
import { evenSample } from "../utils/collections";
import { farPointTest } from "../utils/geometry";
import { weakMemo } from "../utils/memo";
import { ascending, quantileOf } from "../utils/numbers";
import { valuesOf } from "./classes";
import { findDuplicates } from "./duplicates";

// Direct sunlight is about 120,000 lux.
const MOST_LUX = 200_000;
const LEAST_TO_COMPARE = 5;
const ODD_FACTOR = 100;

/** The size above which a number is odd: it can't be, or it dwarfs nearly all the others. */
function oddAbove(field, observations) {
  const sizes = ascending(valuesOf(field, observations).map(Math.abs));
  const usual = sizes.length < LEAST_TO_COMPARE ? 0 : quantileOf(sizes, 0.9);
  // Light does span such ranges, between a dark lane and a lamp.
  if (isIlluminance(field))
    return Math.min(MOST_LUX, Math.max(ODD_FACTOR * usual || Infinity, 2000));
  return ODD_FACTOR * usual || Infinity;
}

/**
 * Makes a function that lists why one of these observations needs a look, as `{ code, ...values }`.
 * A verified one has been looked at. To ask about `only` one is much quicker.
 */
export function concernFinder(observations, typesByKey, limits, only) {
  const duplicates = findDuplicates(
    only
      ? observations.filter(
          ({ lat }) => lat - only.lat < 1e-4 && only.lat - lat < 1e-4,
        )
      : observations,
    typesByKey,
  );
  const isFar = farPointTest(observations);
  const sample = evenSample(observations, 2000);
  const rulesOf = weakMemo(({ key, fields }) => ({
    required: fields
      .filter((field) => field.required && !field.retired)
      .map((field) => ({ field, typeKey: key })),
    numbers: fields
      .filter(({ kind }) => kind === "number")
      .map((field) => ({
        field,
        limit: oddAbove(
          field,
          sample.filter(({ type }) => type === key),
        ),
      })),
  }));
  // A captured observation has what its type asked for at the time, and a file can't lack a column that it never had.
  const filesGiving = weakMemo(
    ({ field, typeKey }) =>
      new Set(
        observations.map(
          ({ type, attributes, sourceFile }) =>
            (type === typeKey && field.key in attributes && sourceFile) || null,
        ),
      ),
  );

  return (observation) => {
    const { type, attributes, accuracyM, mocked, verified, sourceFile } =
      observation;
    const concerns = [];
    if (verified) return concerns;
    if (accuracyM > limits.amberM) concerns.push({ code: "poorAccuracy" });
    if (mocked) concerns.push({ code: "mocked" });
    if (isFar(observation)) concerns.push({ code: "far" });
    if (duplicates.has(observation))
      concerns.push({ code: "duplicate", twin: duplicates.get(observation) });
    const { required, numbers } = rulesOf(typesByKey[type]);
    required.forEach((rule) => {
      const { field } = rule;
      if (field.key in attributes || observation.notFound) return;
      if (
        field.when
          ? appliesTo(field, attributes)
          : filesGiving(rule).has(sourceFile)
      )
        concerns.push({ code: "missing", field });
    });
    numbers.forEach(({ field, limit }) => {
      if (attributes[field.key] > limit || attributes[field.key] < -limit)
        concerns.push({ code: "odd", field });
    });
    return concerns;
  };
}
