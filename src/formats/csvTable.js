import Papa from "papaparse";

import { Refusal } from "../utils/Refusal";
import { withUnixLines } from "../utils/text";
import { readDegrees, readPair } from "./coordinates";
import { namesPosition } from "./positions";
import {
  checkLimit,
  distinctHeaders,
  MAX_COLUMNS,
  MAX_ROWS,
} from "./tableLimits";

// In order of trust: a comma may be only a decimal mark.
const DELIMITERS = ["\t", ";", ",", "|"];
const OPENING_ROWS = 60;

const filled = (row) => row.filter((cell) => cell.trim() !== "").length;

const isFraction = (cell) => Math.abs(readDegrees(cell) % 1) > 0;

const holdsPosition = (row) =>
  row.some(readPair) || row.filter(isFraction).length >= 2;

/**
 * The header is the fullest row that names a latitude and a longitude or, failing
 * that, the fullest above the data. Above it is a title. -1 if there is none.
 */
function findHeader(rows) {
  const named = rows.map((row) => (namesPosition(row) ? filled(row) : 0));
  if (named.some(Boolean)) return named.indexOf(Math.max(...named));
  const firstData = rows.findIndex(holdsPosition);
  const counts = rows
    .slice(0, firstData < 0 ? undefined : firstData)
    .map(filled);
  return counts.indexOf(Math.max(...counts));
}

// Papa's own guess is thrown by a title row and by decimal commas. The right
// delimiter is the one that gives a wide header, and rows as wide as it.
function findLayout(text) {
  const layouts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, 500_000), {
      delimiter,
      newline: "\n",
      preview: OPENING_ROWS,
    });
    const headerAt = findHeader(data);
    const rows = data.slice(Math.max(headerAt, 0)).filter(filled);
    const width = rows[0]?.length;
    const fit = rows.reduce(
      (sum, { length }) =>
        sum + (Math.min(length, width) - 1) / Math.max(length, width),
      0,
    );
    return {
      delimiter,
      headerAt,
      width,
      score: width * (fit / rows.length) ** 2,
    };
  });
  return layouts.reduce((best, layout) =>
    layout.score > best.score ? layout : best,
  );
}

export function csvTable(fileText, name) {
  const text = withUnixLines(fileText);
  const { delimiter, headerAt, width } = findLayout(text);
  checkLimit(width, MAX_COLUMNS, "columns", name);
  const { data, errors } = Papa.parse(text, {
    delimiter,
    newline: "\n",
    preview: headerAt + MAX_ROWS + 3,
  });
  checkLimit(
    data.length - headerAt - (filled(data.at(-1)) ? 1 : 2),
    MAX_ROWS,
    "rows",
    name,
  );
  // A stray quote swallows the rows after it, which must not pass unseen.
  const broken = errors.find((error) => error.type === "Quotes");
  if (broken)
    throw new Refusal(
      `${name} has an unmatched quotation mark in row ${broken.row + 1}. Mend it and try again.`,
    );

  const headerRow = data[headerAt] ?? [];
  const headers = headerRow.map((cell) => cell.trim());
  const isHeaderAgain = (row) =>
    headerRow.every((_, index) => (row[index] ?? "") === headers[index]);
  const rows = [];
  const rowNumbers = [];
  for (let at = headerAt + 1; at < data.length; at++) {
    const row = data[at];
    let end = 0;
    for (let index = 0; index < row.length; index++) {
      if (row[index] !== "" && (row[index] = row[index].trim()) !== "")
        end = index + 1;
    }
    if (end === 0 || (row[0] === headers[0] && isHeaderAgain(row))) continue;
    if (end > headers.length) checkLimit(end, MAX_COLUMNS, "columns", name);
    while (headers.length < end) headers.push("");
    rows.push(row);
    rowNumbers.push(at + 1);
  }
  return {
    name,
    headers: distinctHeaders(headers),
    rows,
    rowNumbers,
    geometries: null,
  };
}
