import { mixed } from "yup";

import { withUnixLines } from "../utils/text";
import { readValue } from "./fieldKinds";

/** What was typed or chosen for a field, as `{ value }` or `{ problem }`. Blank is null. */
export function readEntry(field, entry = "") {
  const text = withUnixLines(entry).trim();
  if (text !== "") return readValue(field, text);
  return field.required
    ? { problem: { code: "required", label: field.label } }
    : { value: null };
}

/** A Yup rule from `problemOf(entry, allEntries)`, which gives a problem or nothing. */
export const ruleFrom = (problemOf) =>
  mixed().test((entry, { parent, createError }) => {
    const problem = problemOf(entry, parent);
    return problem ? createError({ message: problem }) : true;
  });

export const fieldRule = (field) =>
  ruleFrom((entry) => readEntry(field, entry).problem);
