import { showValue } from "../../src/catalog/fieldKinds";
import { counted, plainNumber } from "../../src/utils/numbers";

function rangeText({ min, max, unit }) {
  const withUnit = (value) => showValue({ kind: "number", unit }, value);
  if (max === undefined) return `Must be ${withUnit(min)} or more`;
  if (min === undefined) return `Must be ${withUnit(max)} or less`;
  return `Must be between ${plainNumber(min)} and ${withUnit(max)}`;
}

const PROBLEMS = {
  required: ({ label }) => `${label} is required`,
  tooLong: ({ maxLength }) => `Use at most ${maxLength} characters`,
  notNumber: () => "Enter a number, such as 12.5",
  ambiguousNumber: ({ text, digits }) =>
    `${text} could mean ${digits} or ${digits / 1000}. Type one of those`,
  outOfRange: rangeText,
  notPositive: () => "Must be more than 0",
  tooManyDecimals: ({ decimals }) =>
    decimals
      ? `Use at most ${counted(decimals, "decimal")}`
      : "Enter a whole number",
  converted: ({ field, value, problem }) =>
    `${field.label} would be ${showValue(field, value)}. ${problemText(problem)}`,
  noPhoto: () => "Add a photo",
  notOption: () => "Not one of the choices",
  notYesOrNo: () => "Not yes or no",
  unknownField: () => "This phone's type has no such field",
  noUnit: () => "Has no unit",
  noValue: () => "Stands for no value",
  notId: () => "Not a UUID",
  notDate: () => "Not a date",
  ambiguousDate: () => "Could be more than one date",
  noZone: () => "Has no time zone",
  inUse: ({ text }) => `"${text}" is already in use`,
  belowMinimum: () => "Must not be less than the minimum",
  unitFixed: ({ unit }) =>
    unit
      ? `Its values are in ${unit}. Add a new field for another unit`
      : "Its values have no unit. Add a new field for one that has",
  noValueFits: () => "No value in the range has so few decimals",
  noOptions: () => "Add at least one option",
  tooManyOptions: ({ limit }) => `Use at most ${limit} options`,
  notBelowAmber: () => "Must be less than the amber limit",
  notHttps: () => "Must start with https:// and have no spaces",
  notTileTemplate: () =>
    "Must hold {z}, {x} and {y}, and no other part in braces",
};

/** Words what is wrong with a value, from its `{ code, ...values }`. */
export const problemText = (problem) => PROBLEMS[problem.code](problem);
