import { t } from "@lingui/core/macro";

import { showValue } from "../../src/catalog/fieldKinds";
import { summaryOf } from "../../src/catalog/summary";
import { labelHeading } from "../../src/catalog/survey";
import { metres, shownNumber } from "../../src/language/shownNumbers";
import { rounded } from "../../src/utils/numbers";

export const GRADE_WORDS = {
  green: t({ message: "Good", context: "accuracy" }),
  amber: t({ message: "Fair", context: "accuracy" }),
  red: t({ message: "Poor", context: "accuracy" }),
};

export const STATUSES = [
  { key: "all", label: t`All` },
  { key: "unverified", label: t`Unverified` },
  { key: "verified", label: t`Verified` },
];

export function accuracyText({ accuracyM }) {
  if (accuracyM === undefined) return t`Unknown`;
  // Limits are whole metres, so 30.04 must not read as 30.
  const step = accuracyM < 100 ? 0.1 : 1;
  const over = accuracyM % 1;
  return metres(over > 0 && over < step ? accuracyM - over + step : accuracyM);
}

/** Types as the options of a choice. */
export const typeOptions = (types) =>
  types.map(({ key, name, icon, colour }) => ({
    key,
    label: name,
    icon,
    colour,
  }));

/** Label and text for each field that applies to the observation or holds a value. */
export const attributeRows = (type, { attributes }) =>
  type.fields.flatMap((field) => {
    const { key, label } = field;
    const value = attributes[key] ?? null;
    if (value !== null) return { key, label, text: showValue(field, value) };
    if (field.retired || field.when) return [];
    return {
      key,
      label,
      text: field.kind === "boolean" ? t`Not assessed` : t`Not recorded`,
    };
  });

/** An observation's line in a list, led by the ID or name that its file gave it. */
export const titleOf = (type, observation, { headings }) =>
  [
    observation.cells?.[labelHeading(headings)],
    observation.notFound && t`Not found`,
    summaryOf(type, observation),
  ]
    .filter(Boolean)
    .join(" · ") || type.name;

const CONCERNS = {
  poorAccuracy: () => t`Poor accuracy`,
  mocked: () => t`Mock provider`,
  far: () => t`Far from the rest`,
  odd: ({ field }) => t`${field.label} is extreme`,
  duplicate: () => t`Likely duplicate`,
  missing: ({ field }) => t`${field.label} missing`,
};

export const concernText = (concern) => CONCERNS[concern.code](concern);

export const sizeText = (bytes) =>
  bytes < 1e9
    ? t`${shownNumber(rounded(Math.max(bytes / 1e6, bytes && 0.1), 1))} MB`
    : t`${shownNumber(rounded(bytes / 1e9, 2))} GB`;
