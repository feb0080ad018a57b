import { evenSample } from "../../utils/collections";
import { fold, headerWords } from "../../utils/text";
import { AXIS_OF, letterFor } from "../hemispheres";
import { isNameless } from "../readers/table";
import { candidatesIn } from "./positionColumns";
import { notesOn } from "./positionDoubts";
import { letterIn, pairAt } from "./positionReader";
import { mostly, samplesOf } from "./samples";

// Hemispheres that a table gives apart from its numbers, in a header or in a column of their own. Only
// a name that can mean nothing else is followed. "Side (E/W)" or "South end lat" is asked about.

const PLAIN_WORD =
  /^(gps)?(lat|lon|lng)|^(hem|hemi|hemis.*|h|dir|ref|sign|or|deg|degrees|grados|graus|decimal|column|\d+)$/;
// "S/N" is yes or no in Spanish and Portuguese.
const VAGUE_NAME = /^(s\W?n|dir|ref|sign|[a-z])[\d_]*$/i;
const NEGATIVE_WORDS = {
  lat: /\b(south|su(e?d)|zuid|selatan|meridional)|\b(ls|zb|j\. ?s)\b|ю\.? ?ш|южн|南|남위/,
  lon: /\b([wv]est|vast|barat|occidental)|\b(lon(g|gitude?)?w|l[wo]|wl|bb|v(?!\.))\b|з\.? ?д|западн|西|서경/,
};
// What tells a column of hemispheres from a street's side, which may also be headed "N/S".
const POSITION_NAME = /lat|lon|lng|hem/i;

const wordsIn = (header) => headerWords(header.replace(/[º°]|['’]s\b/g, " "));

const lettersIn = (header, axis) =>
  wordsIn(header)
    .map((word) => letterFor(word, axis))
    .filter(Boolean);

const isNegative = (letter) => Boolean(letter) && "SWO".includes(letter);

const namesOnly = (header, axis) =>
  wordsIn(header).every(
    (word) =>
      PLAIN_WORD.test(word) ||
      /^(ns|ew|we|eo)$/.test(word) ||
      letterFor(word, axis),
  );

/** The columns that may hold an axis's hemispheres. */
export const hemisphereColumns = (table, axis) =>
  [...table.headers.keys()].filter((index) => {
    const words = samplesOf(table, index).filter((cell) =>
      /^\p{L}/u.test(cell),
    );
    const names = (cell) => letterFor(cell, axis);
    if (namesOnly(table.headers[index], axis)) return mostly(words, names);
    // GPS programs give waypoints the type "W".
    if (/^type$/i.test(table.headers[index])) return false;
    // An aspect has all four points of the compass.
    return words.every(names) && words.map(names).some(isNegative);
  });

export const hasOpenSign = ({ signs = {} }) =>
  Object.values(signs).includes("?");

function signInColumns(table, source, axis, numbers, hasMinus) {
  const found = hemisphereColumns(table, axis);
  const lettersAt = (index) =>
    samplesOf(table, index).map((cell) => letterFor(cell, axis));
  // One town, away from where hemispheres meet, can't lie in both.
  const [least, most] = [Math.min(...numbers), Math.max(...numbers)];
  const isOneTown = most - least < 1 && least > 1 && most < 179;
  const mayBeTrue = (index) =>
    !isOneTown || !lettersAt(index).some((letter) => /[NE]/.test(letter ?? ""));

  function isPlain(index) {
    const header = table.headers[index];
    const followsNumber =
      index === (source.parts?.[axis].at(-1) ?? source[axis]) + 1;
    if (isNameless(header)) return followsNumber && !hasMinus;
    if (!namesOnly(header, axis) || VAGUE_NAME.test(header)) return false;
    if (POSITION_NAME.test(header)) return true;
    return (
      !hasMinus &&
      mayBeTrue(index) &&
      (followsNumber ||
        hemisphereColumns(table, axis === "lat" ? "lon" : "lat").length > 0)
    );
  }
  return found.find(isPlain) ?? (found.some(mayBeTrue) ? "?" : undefined);
}

function signInHeaders(table, source, axis) {
  const { headers } = table;
  const header = headers[source[axis]];
  const [letter, other] = lettersIn(header, axis);
  // "lat_s" and "S_Lat" may be where something starts.
  if (letter && namesOnly(header, axis) && !/(^|_)[a-z](_|$)/i.test(header))
    return isNegative(letter) && !other ? letter : undefined;
  const both = `${headers[source.lat]} ${headers[source.lon]} ${notesOn(table, source)}`;
  const mayBeNegative =
    lettersIn(both, axis).some(isNegative) ||
    NEGATIVE_WORDS[axis].test(fold(both));
  return mayBeNegative ? "?" : undefined;
}

/** Whether `other` has places `within` so many degrees of those of `source`, but for a minus on the number `at`. */
export function lacksMinusOf(table, source, other, at, within) {
  const both = evenSample([...table.rows.keys()], 20)
    .map((index) => [source, other].map((each) => pairAt(table, index, each)))
    .filter((pairs) => pairs.every((pair) => typeof pair !== "string"));
  return mostly(
    both,
    ([ours, theirs]) =>
      ours[at] >= within &&
      theirs[at] < 0 &&
      [0, 1].every(
        (each) =>
          Math.abs(Math.abs(ours[each]) - Math.abs(theirs[each])) < within,
      ),
  );
}

/** A position's `signs` (see positionReader.js), if the table has any. Numbers that show their own need none. */
export function proposeSigns(table, source, pairs) {
  if (table.geometries || !(source.lat >= 0 && source.lon >= 0))
    return undefined;
  const signs = {};
  const hasMinus = pairs.some(
    (pair) => !pair.lettered && (pair[0] < 0 || pair[1] < 0),
  );
  for (const axis of ["lat", "lon"]) {
    const at = (axis === "lat") === Boolean(source.isSwapped) ? 1 : 0;
    const bare = pairs
      .filter(({ lettered }) => !lettered?.includes(axis))
      .map((pair) => pair[at]);
    const signedCount = bare.filter((number) => number < 0).length;
    if (signedCount === bare.length) continue;
    const inHeaders = signInHeaders(table, source, axis);
    // People write a letter in the first row, and mean it for the rest.
    const isNegativeElsewhere = () =>
      pairs.some(
        (pair) => pair[at] < 0 || (axis === "lon" && pair.hasLetterO),
      ) ||
      candidatesIn(table).some((other) =>
        lacksMinusOf(table, source, other, at, 1),
      );
    const sign =
      signedCount > 0
        ? inHeaders && "?"
        : (signInColumns(table, source, axis, bare, hasMinus) ??
          inHeaders ??
          (isNegativeElsewhere() ? "?" : undefined));
    if (sign !== undefined) signs[axis] = sign;
  }
  return Object.keys(signs).length > 0 ? signs : undefined;
}

/** Whether headers such as "X (N)" and "Y (E)" put the longitude where the latitude was expected. */
export const lettersSaySwapped = ({ headers }, { lat, lon }) =>
  [...new Set([lat, lon])]
    .flatMap((index) => lettersIn(/\(.*/.exec(headers[index])?.[0] ?? ""))
    .map((letter) => AXIS_OF[letter])
    .join() === "lon,lat";

/** "" if a position writes a hemisphere as "O", which the user must then explain. */
export const letterOIn = (table, source) =>
  table.rows.some(
    (row, index) =>
      letterIn(row, source.signs, "lon") === "O" ||
      pairAt(table, index, source).hasLetterO,
  )
    ? ""
    : undefined;
