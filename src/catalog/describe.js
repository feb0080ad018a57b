import { metres } from "../utils/numbers";
import { showValue } from "./fieldKinds";

export const accuracyText = ({ accuracyM }) =>
  accuracyM === null ? "Unknown" : metres(accuracyM);

/** Types as the options of a choice. */
export const typeOptions = (types) =>
  types.map(({ key, name, icon, colour }) => ({
    key,
    label: name,
    icon,
    colour,
  }));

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

/** Label and text for each field that applies to the observation or holds a value. */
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
