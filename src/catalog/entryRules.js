import { mixed } from "yup";

import { inEnglishMarks, shownNumber } from "../language/shownNumbers";
import { withUnixLines } from "../utils/text";
import { readValue, valueText } from "./fieldKinds";

/** What was typed or chosen for a field, as `{ value }` or `{ problem }`. Blank is null. */
export function readEntry(field, entry = "") {
  const text = withUnixLines(entry).trim();
  if (text !== "") {
    const read = readValue(
      field,
      field.kind === "number" ? inEnglishMarks(text) : text,
    );
    return read.problem?.text ? { problem: { ...read.problem, text } } : read;
  }
  return field.required
    ? { problem: { code: "required", label: field.label } }
    : { value: null };
}

/** A stored value as the entry that reads back to it. */
export const entryText = (value) =>
  typeof value === "number" ? shownNumber(value) : valueText(value);

/** A Yup rule from `problemOf(entry, allEntries)`, which gives a problem or nothing. */
export const ruleFrom = (problemOf) =>
  mixed().test((entry, { parent, createError }) => {
    const problem = problemOf(entry, parent);
    return problem ? createError({ message: problem }) : true;
  });

export const fieldRule = (field) =>
  ruleFrom((entry) => readEntry(field, entry).problem);
