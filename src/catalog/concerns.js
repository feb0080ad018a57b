import { gradeAccuracy } from "../utils/fixes";
import { findDuplicates } from "./duplicates";

/** Makes a function that says why one of these records needs a look, or gives "" if it doesn't. */
export function concernFinder(records, typesByKey, limits) {
  const duplicates = findDuplicates(records, typesByKey);
  const required = {};
  for (const key in typesByKey)
    required[key] = typesByKey[key].fields.filter(
      (field) => field.required && !field.retired,
    );

  return (record) => {
    const { type, attributes, accuracyM, mocked } = record;
    let reasons = "";
    if (accuracyM !== null && gradeAccuracy(accuracyM, limits) === "red")
      reasons += ", Poor accuracy";
    if (mocked) reasons += ", Mock provider";
    if (duplicates.has(record)) reasons += ", Likely duplicate";
    const fields = required[type];
    for (let index = 0; index < fields.length; index++) {
      const { key, label, when } = fields[index];
      // A record made before its type had this field lacks the key, and stays as it is.
      if (
        attributes[key] === null &&
        (!when || attributes[when.field] === when.is)
      )
        reasons += `, ${label} missing`;
    }
    return reasons && reasons.slice(2);
  };
}
