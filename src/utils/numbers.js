const PLAIN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const THOUSANDS_OR_DECIMAL = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED =
  /^[+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

// Room for any number written out without an exponent.
const LONGEST_NUMERAL = 400;

// Arabic, Persian and full-width digits all keep their value in the last four bits.
const toAscii = (text) =>
  text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => digit.charCodeAt(0) & 15)
    .replace(/[٫．]/g, ".")
    .replace(/٬/g, " ")
    .replace(/[−–]/g, "-")
    .replace(/[\u061c\u200e\u200f]/g, "")
    .trim();

/** True for "1,500" and "1.500", which mean 1500 to some people and 1.5 to others. */
export const mayBeThousands = (text) =>
  text.length > 4 &&
  text.length < 12 &&
  THOUSANDS_OR_DECIMAL.test(toAscii(text));

/** Reads a number as people type it. Gives NaN if it is none, or could be two. */
export function readNumeral(input) {
  if (input.length > LONGEST_NUMERAL) return NaN;
  let text = input;
  if (!PLAIN.test(text)) {
    text = toAscii(text);
    const loneMark = THOUSANDS_OR_DECIMAL.exec(text)?.[1];
    if (loneMark === ",") return NaN;
    const groupMark = !loneMark && GROUPED.exec(text)?.[1];
    if (groupMark) text = text.split(groupMark).join("");
    text = text.replace(",", ".");
    if (!PLAIN.test(text)) return NaN;
  }
  // Adding 0 turns -0 into 0.
  const value = Number(text) + 0;
  return Number.isFinite(value) ? value : NaN;
}

/** The shortest exact spelling, with no exponent and no locale. */
export function plainNumber(value) {
  const text = "" + value;
  const size = value < 0 ? -value : value;
  if ((size >= 1e-6 && size < 1e21) || size === 0) return text;
  const [mantissa, exponent] = text.split("e");
  const digits = mantissa.replace(/\D/g, "");
  const unsigned =
    size < 1
      ? `0.${"0".repeat(-exponent - 1)}${digits}`
      : digits.padEnd(+exponent + 1, "0");
  return value < 0 ? `-${unsigned}` : unsigned;
}

/** Always with a decimal point, or GDAL would type the column as integer. */
export const realNumber = (value) =>
  value % 1 === 0 ? plainNumber(value) + ".0" : plainNumber(value);

export const decimalsOf = (value) =>
  plainNumber(value).split(".")[1]?.length ?? 0;

export const rounded = (value, decimals) => Number(value.toFixed(decimals));

export const ascending = (values) => new Float64Array(values).sort();

export const middleOf = (sorted) =>
  (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;

export const quantileOf = (sorted, share) =>
  sorted[Math.floor((sorted.length - 1) * share)];

export const median = (values) => middleOf(ascending(values));
