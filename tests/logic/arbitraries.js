import * as fc from "fast-check";

const AWKWARD = [
  '"',
  ",",
  ";",
  "\t",
  "\n",
  "'",
  "=",
  "+",
  "-",
  "@",
  " ",
  "\\",
  "1",
  "a",
  "é",
  "樹",
  "🌳",
  "ش",
  "${path}",
];

/** Text as a form stores it: trimmed and not blank. */
export const userText = fc
  .string({ unit: fc.constantFrom(...AWKWARD), minLength: 1, maxLength: 8 })
  .map((text) => text.trim() || "x");

export const between = (min, max) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);
