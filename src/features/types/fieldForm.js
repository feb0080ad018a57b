import { array, object } from "yup";

import { readEntry, ruleFrom } from "../../catalog/entryRules";
import { valueText } from "../../catalog/fieldKinds";
import { isOtherUnit } from "../../catalog/typeRevision";
import { TYPE_LIMITS } from "../../catalog/typeSchema";
import { labelProblem, labelRule } from "./labelRule";

// The form in which one field of a type is edited.

export const NUMBER_RULES = {
  unit: { label: "Unit", kind: "text", maxLength: TYPE_LIMITS.unit },
  min: { label: "Minimum", kind: "number" },
  max: { label: "Maximum", kind: "number" },
  decimals: {
    label: "Most decimals",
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
  ...mapRules((_, key) => valueText(field[key])),
});

function numberProblem(rule, entry, values, usedUnit) {
  const { value, problem } = readEntry(rule, entry);
  if (rule === NUMBER_RULES.unit && isOtherUnit(usedUnit, value))
    return { code: "unitFixed", unit: usedUnit };
  const least = readEntry(NUMBER_RULES.min, values.min).value ?? -Infinity;
  return (
    problem ??
    (rule === NUMBER_RULES.max &&
      value !== null &&
      value < least && { code: "belowMinimum" })
  );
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

export const fieldFormSchema = (otherLabels, usedUnit) =>
  object({
    label: labelRule("Label", otherLabels),
    ...mapRules((rule) =>
      ruleFrom(
        (entry, values) =>
          values.kind === "number" &&
          numberProblem(rule, entry, values, usedUnit),
      ),
    ),
    options: array().when("kind", ([kind], list, { value: options }) => {
      const earlier = (option) =>
        options.slice(0, options.indexOf(option)).map(({ label }) => label);
      const label = ruleFrom(
        (entry, option) =>
          isMeant(option) && labelProblem("Option", entry, earlier(option)),
      );
      return kind === "choice" ? list.of(object({ label })) : list;
    }),
    optionCount: ruleFrom(
      (_, values) => values.kind === "choice" && optionsProblem(values.options),
    ),
  });

/** The edited field, holding only what its kind uses. */
export function readFieldForm(values) {
  const { key, kind, required, carryOver, retired, widest } = values;
  const particulars = {
    number: () => ({
      ...mapRules(
        (rule, name) => readEntry(rule, values[name]).value ?? undefined,
      ),
      widest,
    }),
    choice: () => ({
      options: values.options
        .filter(isMeant)
        .map((option) => ({ ...option, label: option.label.trim() })),
      other: values.other,
    }),
    text: () => ({ suggest: values.suggest }),
  };
  return {
    key,
    label: values.label.trim(),
    kind,
    required,
    carryOver,
    retired,
    ...particulars[kind]?.(),
  };
}
