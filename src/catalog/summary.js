import { weakMemo } from "../utils/memo";
import { showValue } from "./fieldKinds";
import { isAlwaysAsked } from "./typeSchema";

/** The type's leading fields, and the retired ones among them, whose values stay in sight. */
export const summaryFields = weakMemo(({ fields, summary }) => {
  const firstOther = fields.findIndex(
    (field) => isAlwaysAsked(field) && !summary.includes(field.key),
  );
  return fields.filter(
    (field, index) =>
      summary.includes(field.key) ||
      (field.retired && (firstOther < 0 || index < firstOther)),
  );
});

export function summaryPart(field, value) {
  // A bare "Yes" or "3" would not say what it is.
  const needsLabel =
    field.kind === "boolean" || (field.kind === "number" && !field.unit);
  return (needsLabel ? `${field.label}: ` : "") + showValue(field, value);
}

/** The short line that stands for an observation in a list. */
export const summaryOf = (type, { attributes }) =>
  summaryFields(type)
    .filter(({ key }) => (attributes[key] ?? null) !== null)
    .map((field) => summaryPart(field, attributes[field.key]))
    .join(" · ");
