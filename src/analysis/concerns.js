import { gradeAccuracy } from "../location/fixes";
import { findDuplicates } from "./duplicates";

/** Makes a function that says why one of these observations needs a look, or gives "" if it doesn't. */
export function concernFinder(observations, typesByKey, limits) {
  const duplicates = findDuplicates(observations, typesByKey);
  const required = {};
  for (const key in typesByKey)
    required[key] = typesByKey[key].fields.filter(
      (field) => field.required && !field.retired,
    );

  return (observation) => {
    const { type, attributes, accuracyM, mocked } = observation;
    let reasons = "";
    if (accuracyM !== null && gradeAccuracy(accuracyM, limits) === "red")
      reasons += ", Poor accuracy";
    if (mocked) reasons += ", Mock provider";
    if (duplicates.has(observation)) reasons += ", Likely duplicate";
    const fields = required[type];
    for (let index = 0; index < fields.length; index++) {
      const { key, label, when } = fields[index];
      // An observation made before its type had this field lacks the key, and stays as it is.
      if (
        attributes[key] === null &&
        (!when || attributes[when.field] === when.is)
      )
        reasons += `, ${label} missing`;
    }
    return reasons && reasons.slice(2);
  };
}
