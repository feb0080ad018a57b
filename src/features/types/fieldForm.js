import { t } from "@lingui/core/macro";
import { array, object } from "yup";

import {
  entryText,
  fieldRule,
  readEntry,
  ruleFrom,
} from "../../catalog/entryRules";
import { hasOptions, TYPE_LIMITS } from "../../catalog/typeSchema";
import { rounded } from "../../utils/numbers";
import { fold } from "../../utils/text";
import { labelProblem, labelRule } from "./labelRule";

// The form in which one field of a type is edited.

export const NUMBER_RULES = {
  unit: { label: t`Unit`, kind: "text", maxLength: TYPE_LIMITS.unit },
  min: { label: t`Minimum`, kind: "number" },
  max: { label: t`Maximum`, kind: "number" },
  decimals: {
    label: t`Most decimals`,
    kind: "number",
    min: 0,
    max: TYPE_LIMITS.decimals,
    decimals: 0,
  },
};

const mapRules = (valueOf) =>
  Object.fromEntries(
    Object.entries(NUMBER_RULES).map(([key, rule]) => [
      key,
      valueOf(rule, key),
    ]),
  );

// A new option that was left blank is simply not there.
const isMeant = (option) => Boolean(option.key || option.label.trim());

export const fieldFormValues = (field = {}) => ({
  label: "",
  kind: "number",
  options: [{ label: "" }, { label: "" }],
  ...field,
  hint: field.hint ?? "",
  ...mapRules((_, key) => entryText(field[key])),
});

function numberProblem(rule, entry, values, used) {
  const { value, problem } = readEntry(rule, entry);
  if (problem) return problem;
  if (rule === NUMBER_RULES.unit)
    return (
      used &&
      value !== (used.unit ?? null) && { code: "unitFixed", unit: used.unit }
    );
  const min = readEntry(NUMBER_RULES.min, values.min).value ?? -Infinity;
  const max = readEntry(NUMBER_RULES.max, values.max).value ?? Infinity;
  if (rule === NUMBER_RULES.max) return max < min && { code: "belowMinimum" };
  const fitsNone =
    value !== null &&
    min <= max &&
    Math.ceil(rounded(min * 10 ** value, 6)) > rounded(max * 10 ** value, 6);
  return rule === NUMBER_RULES.decimals && fitsNone && { code: "noValueFits" };
}

function optionsProblem(options) {
  const count = options.filter(
    (option) => isMeant(option) && !option.retired,
  ).length;
  return (
    (count === 0 && { code: "noOptions" }) ||
    (count > TYPE_LIMITS.options && {
      code: "tooManyOptions",
      limit: TYPE_LIMITS.options,
    })
  );
}

const HINT = { label: t`Hint`, kind: "text", maxLength: TYPE_LIMITS.hint };

/** `used` is the field as it is stored, if it may hold values. */
export const fieldFormSchema = (otherLabels, used) =>
  object({
    hint: fieldRule(HINT),
    label: labelRule(t`Label`, otherLabels),
    ...mapRules((rule) =>
      ruleFrom(
        (entry, values) =>
          values.kind === "number" && numberProblem(rule, entry, values, used),
      ),
    ),
    options: array().when(
      ["kind", "other"],
      ([kind, other], list, { value: options }) => {
        // An option of that name that is new, or has the key "other", becomes the offered one.
        const earlier = (option) => [
          ...options
            .slice(0, options.indexOf(option))
            .map(({ label }) => label),
          ...(other &&
          used &&
          !option.retired &&
          (option.key ?? "other") !== "other"
            ? [t`Other`]
            : []),
        ];
        const label = ruleFrom(
          (entry, option) =>
            isMeant(option) && labelProblem(t`Option`, entry, earlier(option)),
        );
        return hasOptions({ kind }) ? list.of(object({ label })) : list;
      },
    ),
    optionCount: ruleFrom(
      (_, values) => hasOptions(values) && optionsProblem(values.options),
    ),
  });

const readOptions = ({ options, other }) => ({
  options: options
    .filter(isMeant)
    .map((option) => ({ ...option, label: option.label.trim() })),
  other,
});

/** `{ from, to, count }` for each used option whose label is being changed by more than its case. */
export const relabelled = (usedOptions, options = []) =>
  usedOptions.flatMap(({ key, label, count }) => {
    const to = options.find((option) => option.key === key)?.label;
    return to && fold(to) !== fold(label) ? { from: label, to, count } : [];
  });

/** The options as typed, but with every used one still under its own label. */
export function withoutRelabelling(usedOptions, options) {
  const typed = options.map(({ label, retired }) => ({
    label,
    retired,
    key: usedOptions.find((used) => fold(used.label) === fold(label))?.key,
  }));
  const missing = usedOptions.filter(
    (used) => !typed.some(({ key }) => key === used.key),
  );
  return [
    ...typed,
    ...missing.map(({ key, label, retired }) => ({ key, label, retired })),
  ];
}

/** The edited field, holding only what its kind uses. */
export function readFieldForm(values) {
  const { key, kind, required, carryOver, identifies, retired, widest } =
    values;
  const particulars = {
    number: () => ({
      ...mapRules(
        (rule, name) => readEntry(rule, values[name]).value ?? undefined,
      ),
      widest,
      fromGirth: values.fromGirth,
    }),
    choice: () => readOptions(values),
    choices: () => readOptions(values),
    text: () => ({ suggest: values.suggest }),
  };
  return {
    key,
    label: values.label.trim(),
    hint: values.hint.trim() || undefined,
    kind,
    required,
    carryOver,
    identifies,
    retired,
    ...particulars[kind]?.(),
  };
}
