import { readNumeral } from "../utils/numbers";
import { axisOf, isPlainlyWords, withLetters } from "./hemispheres";

const SEXAGESIMAL =
  /^([NSEW+-]?) ?(\d+(?:\.\d+)?)(?: (\d+(?:\.\d+)?)(?: (\d+(?:\.\d+)?))?)? ?([NSEW]?)$/i;
// Only with a hemisphere's letter, since "34-10-05" alone may be a date.
const HYPHENATED =
  /^(?=.*[NSEW])([NSEW]? ?\d{1,3})-(\d\d?)(?:-(\d\d?(?:\.\d+)?)|(\.\d+))( ?[NSEW]?)$/;
const WKT =
  /^(?:SRID=\d+;)?(?:MULTI)?POINT\s*(Z?M?)\s*\(+\s*([^\s(),]+)\s+([^\s(),]+)(?:\s+([^\s(),]+))?[^(),]*\)+$/i;
// Open-data portals put a point's GeoJSON in a cell, some with Python's quotes and brackets.
const JSON_POINT =
  /^\{(?=.*Point['"])\D*[[(](-?[\d.]+),\s*(-?[\d.]+)[\])]\D*\}$/;
const OTHER_WKT =
  /^(?:SRID=\d+;)?(?:MULTIPOINT|(?:MULTI)?(?:LINESTRING|POLYGON)|GEOMETRYCOLLECTION)/i;
// ODK and Kobo: latitude, longitude, altitude and accuracy.
const GEOPOINT = /^(-?\d+\.\d+) (-?\d+\.\d+) (-?[\d.]+)(?: ([\d.]+))?$/;
// A bare comma parts two numbers only if both have a point, since "12,5" is one number.
const PAIR_GAPS = [
  /;/,
  /,\s+/,
  /,(?=[^,]*\.)/,
  /(?<=[NS])(?:\s*-\s+|[,/\s]*)(?=\d[^NS]*[EW]$)/,
  /(?<=[EW])(?:\s*-\s+|[,/\s]*)(?=\d[^EW]*[NS]$)/,
  /(?<=[NSEW])\s+(?=-\d)/,
  /[,/\s]+(?=[NSEW]\s?\d)/,
  /\s+(?=-?\d+[.,]\d+$)/,
];
const LONGEST_PAIR = 120;

function readSexagesimal(text) {
  const spaced = withLetters(text)
    .replace(/[−–]/g, "-")
    .replace(HYPHENATED, "$1 $2$4 $3$5")
    .replace(/(?:deg|[°º˚*度:'′’´分"″”秒\s])+/g, " ")
    .trim();
  const [, before, degrees, minutes, seconds, after] =
    SEXAGESIMAL.exec(spaced) ?? [];
  const hasEarlyFraction =
    (minutes && degrees.includes(".")) || (seconds && minutes.includes("."));
  const hasTwoLetters = after && /\w/.test(before);
  if (minutes >= 60 || seconds >= 60 || hasEarlyFraction || hasTwoLetters)
    return NaN;
  return (
    (/[SW-]/i.test(before + after) ? -1 : 1) *
    (Number(degrees) + (minutes ?? 0) / 60 + (seconds ?? 0) / 3600)
  );
}

/** A coordinate as a decimal, or in degrees, minutes and seconds. NaN if it is neither. */
export function readDegrees(cell) {
  // Only a decimal numeral gives a fraction.
  const decimal = +cell;
  if (decimal % 1) return decimal;
  if (isPlainlyWords(cell)) return NaN;
  // No coordinate in degrees reaches a thousand, so a lone comma is a decimal mark.
  const text = cell.includes(".")
    ? cell
    : cell.replace(/^([^,]*),([^,]*)$/, "$1.$2");
  const plain = readNumeral(text);
  return Number.isNaN(plain) && text.length <= LONGEST_PAIR
    ? readSexagesimal(text)
    : plain;
}

/** Two coordinates as a pair. Where their letters say which is which, the latitude is first, and `lettered` lists the axes that have one. */
export function readBoth(first, second) {
  const pair = [readDegrees(first), readDegrees(second)];
  if (!/[a-z]/i.test(first + second)) return pair;
  const [a, b] = [axisOf(first), axisOf(second)];
  if (a === b) return a ? [NaN, NaN] : pair;
  if (a === "lon" || b === "lat") pair.reverse();
  return Object.assign(pair, { lettered: [a, b] });
}

/** `[lat, lon, altitude, accuracy]`, the last two if known, from a WKT point or a "lat, lon" cell. Null if it is neither. */
export function readPair(cell) {
  if (cell.length > LONGEST_PAIR) return null;
  const [, axes, x, y, z] =
    WKT.exec(cell.replace(JSON_POINT, "POINT($1 $2)")) ?? [];
  const geopoint = !x && GEOPOINT.exec(cell);
  // There, 0 stands for unknown.
  if (geopoint)
    return [
      +geopoint[1],
      +geopoint[2],
      +geopoint[3] || undefined,
      +geopoint[4] || undefined,
    ];
  if (!x && isPlainlyWords(cell)) return null;
  const bare = (x ? "" : withLetters(cell))
    .replace(/^\s*[([]|[)\]]\s*$/g, "")
    .trim();
  const parts = x
    ? [y, x]
    : PAIR_GAPS.map((gap) => bare.split(gap)).find(
        (split) => split.length === 2,
      );
  const pair = parts && readBoth(...parts);
  if (!pair || pair.some(Number.isNaN)) return null;
  return z && axes.toUpperCase() !== "M"
    ? [...pair, readNumeral(z) || undefined]
    : pair;
}

export const isOtherGeometry = (cell) => OTHER_WKT.test(cell);
