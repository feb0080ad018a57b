import { headerWords } from "../../utils/text";
import { readDegrees } from "../coordinates";
import { AXIS_OF, letterFor } from "../hemispheres";
import { letterIn, pairAt } from "./positionReader";
import { mostly, samplesOf } from "./samples";

// Hemispheres that a table gives apart from its numbers: in a column of their own, or in a header.

const COLUMN_NAMES =
  /\bhem\b|hemis|\b(lat|lon)\w* (ref|dir|sign)|\b(ns|ew|eo|ow)\b/;

// Words that only look like hemispheres: a possessive, an article, and "on" and "or" in Romance languages.
const LOOKALIKES =
  /['’]s\b|\bl['’]|(?<=latitude.)sur|(?<=latitudine.)sul|[ _]o[ _](?=[a-z])/gi;

const lettersIn = (header, axis) =>
  headerWords(header.replace(LOOKALIKES, " "))
    .map(letterFor)
    .filter((letter) => AXIS_OF[letter] === axis);

/** Such as "hemisphere", "N/S" or "East or west". */
const namesHemispheres = (header, axis) =>
  COLUMN_NAMES.test(headerWords(header).join(" ")) ||
  lettersIn(header, axis).length === 2;

function columnFor(table, source, axis) {
  const holds = (index, wanted) =>
    mostly(
      samplesOf(table, index).filter((cell) => /\p{L}/u.test(cell)),
      (cell) => AXIS_OF[letterFor(cell)] === wanted,
    );
  // Beside one coordinate alone, a column with a name of its own may be a side of the street.
  const isBeside = (index) =>
    index === source[axis] + 1 &&
    (/^column_\d+$/.test(table.headers[index]) ||
      (holds(source.lat + 1, "lat") && holds(source.lon + 1, "lon")));
  return table.headers.findIndex(
    (header, index) =>
      (isBeside(index) || namesHemispheres(header, axis)) && holds(index, axis),
  );
}

/** The hemisphere that a column's header gives all its numbers, unless they read right as they are. */
function letterInHeader(table, column, axis) {
  const letters = lettersIn(table.headers[column] ?? "", axis);
  const isSigned = samplesOf(table, column).some(
    (cell) => readDegrees(cell) < 0,
  );
  const telling = isSigned ? ["S", "W"] : ["S", "W", "O"];
  return letters.length === 1 && telling.includes(letters[0])
    ? letters[0]
    : undefined;
}

/** A position's `signs` (see positionReader.js), if the table has any. */
export function proposeSigns(table, source) {
  const signs = {};
  for (const axis of ["lat", "lon"]) {
    const column = columnFor(table, source, axis);
    const sign =
      column >= 0 ? column : letterInHeader(table, source[axis], axis);
    if (sign !== undefined) signs[axis] = sign;
  }
  return Object.keys(signs).length > 0 ? signs : undefined;
}

/** "" if a position writes a hemisphere as "O", which the user must then explain. */
export const letterOIn = (table, source) =>
  table.rows.some(
    (row, index) =>
      letterIn(row, source.signs?.lon) === "O" ||
      pairAt(table, index, source).hasLetterO,
  )
    ? ""
    : undefined;
