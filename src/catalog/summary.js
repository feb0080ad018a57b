import { showValue } from "./fieldKinds";

export const summaryFields = (type) =>
  type.fields.filter((field) => type.summary.includes(field.key));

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
