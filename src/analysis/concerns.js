import { appliesTo } from "../catalog/fieldKinds";
import { weakMemo } from "../utils/memo";
import { findDuplicates } from "./duplicates";

/** Makes a function that lists why one of these observations needs a look, as `{ code, ...values }`. */
export function concernFinder(observations, typesByKey, limits) {
  const duplicates = findDuplicates(observations, typesByKey);
  const requiredOf = weakMemo(({ fields }) =>
    fields.filter((field) => field.required && !field.retired),
  );

  // A captured observation has what its type asked for at the time, and a file can't lack a column that it never had.
  const givenByFile = new Set();
  for (const { sourceFile, type, attributes } of observations) {
    if (!sourceFile) continue;
    for (const { key } of requiredOf(typesByKey[type]))
      if (key in attributes) givenByFile.add(`${type}/${key}/${sourceFile}`);
  }

  return (observation) => {
    const { type, attributes, accuracyM, mocked } = observation;
    const concerns = [];
    if (accuracyM > limits.amberM) concerns.push({ code: "poorAccuracy" });
    if (mocked) concerns.push({ code: "mocked" });
    if (duplicates.has(observation)) concerns.push({ code: "duplicate" });
    for (const field of requiredOf(typesByKey[type])) {
      const { key, when } = field;
      const isAsked = when
        ? appliesTo(field, attributes)
        : givenByFile.has(`${type}/${key}/${observation.sourceFile}`);
      if (!(key in attributes) && isAsked)
        concerns.push({ code: "missing", field });
    }
    return concerns;
  };
}
