import { readNumeral } from "../utils/numbers";

const DEGREES =
  /^([NSEW+-]?)\s*([\d.]+)\s*[°º]?\s*(?:([\d.]+)\s*['′’]\s*(?:([\d.]+)\s*(?:["″”]|''))?)?\s*([NSEW]?)$/i;
const WKT =
  /^(?:SRID=\d+;)?(?:MULTI)?POINT\s*Z?M?\s*\(+\s*([^\s(),]+)\s+([^\s(),]+)(?:\s[^(),]*)?\)+$/i;
const OTHER_WKT =
  /^(?:SRID=\d+;)?(?:MULTIPOINT|(?:MULTI)?(?:LINESTRING|POLYGON)|GEOMETRYCOLLECTION)/i;
// A bare comma parts two numbers only if both have a point, since "12,5" is one number.
const PAIR_GAPS = [/;/, /,\s+/, /,(?=[^,]*\.)/, /\s+(?=-?\d+\.)/];
const LONGEST_PAIR = 80;

/** Decimal degrees, or degrees, minutes and seconds. NaN if it is neither. */
export function readDegrees(cell) {
  // Only a decimal numeral gives a fraction.
  const decimal = +cell;
  if (decimal % 1) return decimal;
  // No coordinate in degrees reaches a thousand, so a lone comma is a decimal mark.
  const text = cell.includes(".") ? cell : cell.replace(",", ".");
  const plain = readNumeral(text);
  if (!Number.isNaN(plain) || text.length > LONGEST_PAIR) return plain;
  const [, before, degrees, minutes = 0, seconds = 0, after] =
    DEGREES.exec(text.trim()) ?? [];
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (
    (/[SW-]/i.test(before + after) ? -1 : 1) *
    (Number(degrees) + minutes / 60 + seconds / 3600)
  );
}

/** `[lat, lon]` from a WKT point or a "lat, lon" cell, or null. */
export function readPair(cell) {
  const point = WKT.exec(cell);
  if (!point && cell.length > LONGEST_PAIR) return null;
  const bare = cell.replace(/^\s*[([]|[)\]]\s*$/g, "").trim();
  const parts = point
    ? [point[2], point[1]]
    : PAIR_GAPS.map((gap) => bare.split(gap)).find(
        (split) => split.length === 2,
      );
  const pair = parts?.map(readDegrees);
  return pair && !pair.some(Number.isNaN) ? pair : null;
}

export const isOtherGeometry = (cell) => OTHER_WKT.test(cell);
