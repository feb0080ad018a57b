import { readValue } from "../catalog/fieldKinds";
import { isSameValue } from "../catalog/observationParts";
import { unguardText } from "../formats/formulaGuard";
import { mayBeSameTime } from "../formats/times";
import { mapValues } from "../utils/collections";
import { readNumeral, rounded } from "../utils/numbers";

// Spreadsheets and GIS tools round numbers and respell texts unasked. That is no edit.

const TRUE_OR_FALSE = /^(true|fals(e|o|ch)|wahr|vrai|faux|verdadei?ro)$/i;

export function agrees(stored, given) {
  if (typeof stored === "number" && typeof given === "number")
    return (
      Math.abs(stored - given) < 1e-7 * Math.max(1, Math.abs(stored) / 1e6) ||
      [5, 6].some((decimals) => rounded(stored, decimals) === given)
    );
  return isSameValue(stored, given);
}

/** 11 as 11.0, 007 as 7, or a long ID as 1.23457E+17. Only a person adds a sign or another zero. */
function isSameNumber(stored, given) {
  const [old, next] = [Number(stored), readNumeral(given.replace(",", "."))];
  const isCutTo = (digits) => Number(old.toPrecision(digits)) === next;
  if (/e\+/i.test(given)) return isCutTo(6);
  // A spreadsheet holds 15 digits, and saves the 10 that it shows of a fraction.
  if (
    Number.isInteger(old)
      ? stored.length > 15 && given.endsWith("0") && isCutTo(15)
      : stored.length > 11 && isCutTo(10)
  )
    return true;
  if (given.length > stored.length && !/[.,](0|\d+000)$/.test(given))
    return false;
  return Number.isInteger(old)
    ? Number.isSafeInteger(old) && old === next
    : agrees(old, next);
}

const truthOf = (text) => readValue({ kind: "boolean" }, text).value;

const isRespelled = (stored, given) =>
  TRUE_OR_FALSE.test(given)
    ? truthOf(stored) === truthOf(given)
    : unguardText(given) === stored ||
      isSameNumber(stored, given) ||
      mayBeSameTime(stored, given);

const spelledAs = (stored, given) =>
  stored !== given &&
  [stored, given].every((text) => text && typeof text === "string") &&
  isRespelled(stored, given)
    ? stored
    : given;

/** The note, attributes and cells of a row of our own export, with those that were only respelled as they are `stored`. */
export const inStoredSpelling = ({ note, attributes, cells }, stored) => ({
  note: spelledAs(stored.note, note),
  attributes: mapValues(attributes, (value, key) =>
    spelledAs(stored.attributes?.[key], value),
  ),
  cells: cells?.map((cell, index) => spelledAs(stored.cells?.[index], cell)),
});
