import { t } from "@lingui/core/macro";

import { plainNumber, rounded } from "../utils/numbers";
import { entryText, readEntry } from "./entryRules";
import { readValue } from "./fieldKinds";

/** The value that says a field is being typed as a girth. */
export const typedAsName = (name) => `${name}__typedAs`;

export const GIRTH = t`Girth`;

/** To a millimetre or so, or to what the field allows. */
const roundedLength = (length, { unit, decimals = 6 }) =>
  rounded(length, Math.min(decimals, /^[cm]m$/.test(unit) ? 1 : 3));

const diameterOf = (girth, field) => roundedLength(girth / Math.PI, field);

export function readGirth(field, entry) {
  const typed = readEntry(
    { label: GIRTH, kind: "number", required: field.required },
    entry,
  );
  if (typed.problem || typed.value === null) return typed;
  const converted = diameterOf(typed.value, field);
  const { problem } = readValue(field, plainNumber(converted));
  return problem
    ? {
        problem: { code: "converted", field, value: converted, problem },
      }
    : { value: converted };
}

export const girthText = (diameter, field) =>
  entryText(diameter && roundedLength(diameter * Math.PI, field));
