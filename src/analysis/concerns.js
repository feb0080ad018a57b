import { weakMemo } from "../utils/memo";
import { findDuplicates } from "./duplicates";

/** Makes a function that lists why one of these observations needs a look, as `{ code, ...values }`. */
export function concernFinder(observations, typesByKey, limits) {
  const duplicates = findDuplicates(observations, typesByKey);
  const requiredOf = weakMemo(({ fields }) =>
    fields.filter((field) => field.required && !field.retired),
  );

  return (observation) => {
    const { type, attributes, accuracyM, mocked } = observation;
    const concerns = [];
    if (accuracyM > limits.amberM) concerns.push({ code: "poorAccuracy" });
    if (mocked) concerns.push({ code: "mocked" });
    if (duplicates.has(observation)) concerns.push({ code: "duplicate" });
    for (const field of requiredOf(typesByKey[type])) {
      const { key, when } = field;
      // An observation made before its type had this field lacks the key, and stays as it is.
      if (
        attributes[key] === null &&
        (!when || attributes[when.field] === when.is)
      )
        concerns.push({ code: "missing", field });
    }
    return concerns;
  };
}
