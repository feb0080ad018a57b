import { perObject } from "../utils/memo";
import { metres } from "../utils/numbers";
import { showValue } from "./fieldKinds";

export const accuracyText = ({ accuracyM }) =>
  accuracyM === null ? "Unknown" : metres(accuracyM);

const summaryFields = perObject((type) =>
  type.fields.filter((field) => type.summary.includes(field.key)),
);

/** The short line that stands for a record in a list. */
export function summaryOf(type, { attributes }, joiner = " · ") {
  let line = "";
  for (const field of summaryFields(type)) {
    const value = attributes[field.key] ?? null;
    if (value === null) continue;
    // A bare "Yes" or "3" would not say what it is.
    const needsLabel =
      field.kind === "boolean" || (field.kind === "number" && !field.unit);
    line +=
      (line && joiner) +
      (needsLabel ? `${field.label}: ` : "") +
      showValue(field, value);
  }
  return line;
}

/** Label and text for each field that applies to the record or holds a value. */
export const attributeRows = (type, { attributes }) =>
  type.fields.flatMap((field) => {
    const value = attributes[field.key] ?? null;
    if (value !== null)
      return {
        key: field.key,
        label: field.label,
        text: showValue(field, value),
      };
    if (field.retired || field.when) return [];
    return {
      key: field.key,
      label: field.label,
      text: field.kind === "boolean" ? "Not assessed" : "Not recorded",
    };
  });
