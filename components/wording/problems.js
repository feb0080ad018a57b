import { plural, t } from "@lingui/core/macro";

import { showValue } from "../../src/catalog/fieldKinds";
import { shownNumber } from "../../src/language/shownNumbers";

function rangeText({ min, max, unit }) {
  const withUnit = (value) => showValue({ kind: "number", unit }, value);
  if (max === undefined) return t`Must be ${withUnit(min)} or more`;
  if (min === undefined) return t`Must be ${withUnit(max)} or less`;
  return t`Must be between ${shownNumber(min)} and ${withUnit(max)}`;
}

const PROBLEMS = {
  required: ({ label }) => t`${label} is required`,
  tooLong: ({ maxLength }) => t`Use at most ${maxLength} characters`,
  notNumber: () => t`Enter a number, such as 12.5`,
  ambiguousNumber: ({ text, digits }) =>
    t`${text} could mean ${digits} or ${shownNumber(digits / 1000)}. Type one of those`,
  outOfRange: rangeText,
  notPositive: () => t`Must be more than 0`,
  tooManyDecimals: ({ decimals }) =>
    decimals
      ? t`Use at most ${plural(decimals, { one: "# decimal", other: "# decimals" })}`
      : t`Enter a whole number`,
  converted: ({ field, value, problem }) =>
    t`${field.label} would be ${showValue(field, value)}. ${problemText(problem)}`,
  noPhoto: () => t`Add a photo`,
  notOption: () => t`Not one of the choices`,
  notYesOrNo: () => t`Not yes or no`,
  unknownField: () => t`This phone's type has no such field`,
  noUnit: () => t`Has no unit`,
  noValue: () => t`Stands for no value`,
  notId: () => t`Not a UUID`,
  notDate: () => t`Not a date`,
  ambiguousDate: () => t`Could be more than one date`,
  otherOrder: () => t`Does not fit the date order`,
  noZone: () => t`Has no time zone`,
  inUse: ({ text }) => t`"${text}" is already in use`,
  belowMinimum: () => t`Must not be less than the minimum`,
  unitFixed: ({ unit }) =>
    unit
      ? t`Its values are in ${unit}. Add a new field for another unit`
      : t`Its values have no unit. Add a new field for one that has`,
  noValueFits: () => t`No value in the range has so few decimals`,
  noOptions: () => t`Add at least one option`,
  tooManyOptions: ({ limit }) => t`Use at most ${limit} options`,
  notBelowAmber: () => t`Must be less than the amber limit`,
  notHttps: () => t`Must start with https:// and have no spaces`,
  notTileTemplate: () =>
    t`Must hold ${{ parts: "{z}, {x}, {y}" }}, and no other part in braces`,
};

/** Words what is wrong with a value, from its `{ code, ...values }`. */
export const problemText = (problem) => PROBLEMS[problem.code](problem);
