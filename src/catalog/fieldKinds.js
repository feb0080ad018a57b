import { t } from "@lingui/core/macro";

import { shownNumber } from "../language/shownNumbers";
import {
  decimalsOf,
  mayBeThousands,
  plainNumber,
  readNumeral,
} from "../utils/numbers";
import { fold, isLongerThan } from "../utils/text";

// Spreadsheets write TRUE and FALSE in their own language.
const YES =
  /^(true|yes|y|t|1|ja|oui|s[ií]m?|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;
const NO = /^(false|no|n|f|0|nein|non|n[aã]o|falsch|faux|falso|onwaar)$/i;

const invalid = (code, values) => ({ problem: { code, ...values } });

/** `{ value }`, or the `{ problem }` with a number under a field's rules. */
export function checkNumber(
  { min, max, unit, positive, decimals },
  value,
  typedDecimals,
) {
  if (value < min || value > max)
    return invalid("outOfRange", { min, max, unit });
  if (positive && value <= 0) return invalid("notPositive");
  if (decimals !== undefined && (typedDecimals ?? decimalsOf(value)) > decimals)
    return invalid("tooManyDecimals", { decimals });
  return { value };
}

export const ambiguousNumber = (text) =>
  invalid("ambiguousNumber", {
    text,
    digits: readNumeral(text.replace(/[.,]/, "")),
  });

function readNumberField(text, field) {
  const value = readNumeral(text);
  if (Number.isNaN(value))
    return mayBeThousands(text) ? ambiguousNumber(text) : invalid("notNumber");
  // "1.500" may have been meant as 1500, so its zeros count.
  return checkNumber(
    field,
    value,
    field.decimals < 3 && text.endsWith("0") && mayBeThousands(text)
      ? 3
      : undefined,
  );
}

function readChoice(text, { options }) {
  const option =
    options.find(({ key }) => key === text) ??
    options.find(({ label }) => fold(label) === fold(text)) ??
    options.find(({ key }) => fold(key) === fold(text));
  return option ? { value: option.key } : invalid("notOption");
}

/** Several choices are written as their keys with this between. No such key holds it. */
export const CHOICES_SEPARATOR = ";";

// Ours first; then as a spreadsheet, a JSON list and ODK write them.
const CHOICES_GAPS = [/[;|\n]/, /,/, /[[\]",]/, /\s/];

function readChoices(text, field) {
  for (const gap of [/$/, ...CHOICES_GAPS]) {
    const keys = text
      .split(gap)
      .filter((part) => part.trim())
      .map((part) => readChoice(part.trim(), field).value);
    if (keys.length > 0 && !keys.includes(undefined))
      return {
        value: field.options
          .map(({ key }) => key)
          .filter((key) => keys.includes(key)),
      };
  }
  return invalid("notOption");
}

const showChoice = (value, { options }) =>
  options.find(({ key }) => key === value)?.label ?? value;

/** Whether the value of a field of one or several choices has this option. */
export const hasOption = (value, key) =>
  Array.isArray(value) ? value.includes(key) : value === key;

/** Whether a field is asked for, given an observation's other values. */
export const appliesTo = ({ when }, attributes) =>
  !when || hasOption(attributes[when.field], when.is);

/**
 * For each kind of field: `read` turns text that is not blank into `{ value }`
 * or `{ problem }`, `show` words a value, and `holds` checks a stored one.
 */
export const FIELD_KINDS = {
  text: {
    name: t`Text`,
    read: (text, { maxLength }) =>
      isLongerThan(text, maxLength)
        ? invalid("tooLong", { maxLength })
        : { value: text },
    show: (value, { showAs }) => showAs?.(value) ?? value,
    holds: (value) => typeof value === "string",
  },
  number: {
    name: t`Number`,
    read: readNumberField,
    show: (value, { unit }) =>
      unit ? `${shownNumber(value)} ${unit}` : shownNumber(value),
    holds: Number.isFinite,
  },
  choice: {
    name: t`Choice`,
    read: readChoice,
    show: showChoice,
    holds: (value) => typeof value === "string",
  },
  choices: {
    name: t`Several choices`,
    read: readChoices,
    show: (keys, field) =>
      [keys]
        .flat()
        .map((key) => showChoice(key, field))
        .join(", "),
    holds: (keys) =>
      Array.isArray(keys) &&
      keys.length > 0 &&
      keys.every((key) => typeof key === "string"),
  },
  boolean: {
    name: t`Yes or no`,
    read: (text) =>
      YES.test(text) || NO.test(text)
        ? { value: YES.test(text) }
        : invalid("notYesOrNo"),
    show: (value) => (value ? t`Yes` : t`No`),
    holds: (value) => typeof value === "boolean",
  },
};

export const readValue = (field, text) =>
  FIELD_KINDS[field.kind].read(text, field);

export const showValue = (field, value) =>
  FIELD_KINDS[field.kind].show(value, field);

/** A stored value as the text that reads back to it. */
export function valueText(value) {
  if (Array.isArray(value)) return value.join(CHOICES_SEPARATOR);
  return typeof value === "number" ? plainNumber(value) : String(value ?? "");
}

export const isIlluminance = ({ unit }) => /^(lux|lx)$/i.test(unit);

/** "Trunk diameter (cm)", but not "Lux (lux)". */
export const labelWithUnit = ({ label, unit }) =>
  unit && fold(unit) !== fold(label) ? `${label} (${unit})` : label;

/** What a type's field is called in files and forms. */
export const columnName = (type, field) => `${type.key}_${field.key}`;

/** A choice's options, from their labels by key. */
export const optionsOf = (labels) =>
  Object.entries(labels).map(([key, label]) => ({ key, label }));
