// Apostrophes are part of the pattern so that guarding can be undone exactly.
const FORMULA = /^(?:['\s]*[=+\-@]|'*[\t\r])/;
const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;

/** Keeps a spreadsheet from running the text as a formula. */
export const guardText = (text) =>
  FORMULA.test(text) && !NEGATIVE_NUMBER.test(text) ? `'${text}` : text;

export const unguardText = (text) =>
  text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;
