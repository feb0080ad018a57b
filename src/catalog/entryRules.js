import { mixed } from "yup";

import { withUnixLines } from "../utils/text";
import { readValue } from "./fieldKinds";

/** What was typed or chosen for a field, as `{ value }` or `{ problem }`. Blank is null. */
export function readEntry(field, entry = "") {
  const text = withUnixLines(entry).trim();
  if (text !== "") return readValue(field, text);
  return field.required
    ? { problem: `${field.label} is required` }
    : { value: null };
}

/** A Yup rule from `problemOf(entry, allEntries)`, which gives a message or nothing. */
export const ruleFrom = (problemOf) =>
  mixed().test((entry, { parent, createError }) => {
    const problem = problemOf(entry, parent);
    // As a function, so that Yup does not fill in "${...}" found in a user's label.
    return problem ? createError({ message: () => problem }) : true;
  });

export const fieldRule = (field) =>
  ruleFrom((entry) => readEntry(field, entry).problem);
