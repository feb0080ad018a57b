import Papa from "papaparse";

import { withUnixLines } from "../utils/text";
import { UserError } from "../utils/UserError";
import { readDegrees, readPair } from "./coordinates";
import { namesPosition } from "./positions";
import { textsOf } from "./streams";
import { addToSample, checkWidth, distinctHeaders } from "./tableLimits";

// In order of trust: a comma may be only a decimal mark.
const DELIMITERS = ["\t", ";", ",", "|"];
const OPENING_ROWS = 60;

const OPENING_CHARACTERS = 300_000;
const MAX_ROW_CHARACTERS = 1e6;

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
    const { data } = Papa.parse(text, {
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
      headerRow: data[headerAt] ?? [],
      width,
      score: width * (fit / rows.length) ** 2,
    };
  });
  return layouts.reduce((best, layout) =>
    layout.score > best.score ? layout : best,
  );
}

/** The file's text with Unix line ends, even where a chunk ends between CR and LF. */
async function* unixTexts(file, progress) {
  let wasReturn = false;
  for await (const text of textsOf(file, progress)) {
    yield withUnixLines(wasReturn && text[0] === "\n" ? text.slice(1) : text);
    wasReturn = text.endsWith("\r");
  }
}

async function readOpening(file, progress) {
  let opening = "";
  for await (const text of unixTexts(file, progress)) {
    opening += text;
    if (
      opening.length > OPENING_CHARACTERS ||
      opening.split("\n").length > 2 * OPENING_ROWS
    )
      break;
  }
  return opening;
}

/** Runs of whole rows, as `{ data, before }`, with the count of rows before each. */
async function* parseRows(file, delimiter, progress) {
  const parse = (text, preview) =>
    Papa.parse(text, { delimiter, newline: "\n", preview });
  let buffer = "";
  let before = 0;

  function take({ data, errors }) {
    // A stray quote swallows the rows after it, which must not pass unseen.
    const broken = errors.find(({ type }) => type === "Quotes");
    if (broken)
      throw new UserError("unmatchedQuote", {
        name: file.name,
        row: before + broken.row + 1,
      });
    before += data.length;
    return { data, before: before - data.length };
  }

  for await (const text of unixTexts(file, progress)) {
    // Files pasted end to end have byte-order marks inside them.
    buffer = (buffer + text).replace(/^\ufeff/, "");
    let end = buffer.lastIndexOf("\n") + 1;
    let result = parse(buffer.slice(0, end));
    // The last row is the nothing after the last line, or a quoted cell that goes on.
    result.data.pop();
    if (result.data.length > 0) {
      if (result.errors.at(-1)?.code === "MissingQuotes") {
        result = parse(buffer, result.data.length);
        end = result.meta.cursor;
      }
      buffer = buffer.slice(end);
      yield take(result);
    }
    if (buffer.length > MAX_ROW_CHARACTERS) {
      take(parse(buffer));
      throw new UserError("rowTooLong", { name: file.name, row: before });
    }
  }
  yield take(parse(buffer));
}

export async function readCsv(file, progress) {
  const { name } = file;
  const { delimiter, headerAt, headerRow, width } = findLayout(
    await readOpening(file, progress),
  );
  checkWidth(width, name);
  const named = headerRow.map((cell) => cell.trim());
  const isHeaderAgain = (row) =>
    named.every((header, index) => (row[index] ?? "") === header);
  const table = {
    kind: "table",
    name,
    headers: distinctHeaders(named),
    batches,
  };

  async function* batches(batchProgress) {
    for await (const { data, before } of parseRows(
      file,
      delimiter,
      batchProgress,
    )) {
      const rows = [];
      const rowNumbers = [];
      for (
        let at = Math.max(headerAt + 1 - before, 0);
        at < data.length;
        at++
      ) {
        const row = data[at];
        let end = 0;
        for (let index = 0; index < row.length; index++) {
          if (row[index] !== "" && (row[index] = row[index].trim()) !== "")
            end = index + 1;
        }
        if (end === 0 || (row[0] === named[0] && isHeaderAgain(row))) continue;
        if (end > table.headers.length) {
          checkWidth(end, name);
          table.headers = distinctHeaders(
            Array.from({ length: end }, (_, index) => named[index] ?? ""),
          );
        }
        rows.push(row);
        rowNumbers.push(before + at + 1);
      }
      yield { rows, rowNumbers };
    }
  }

  const sample = { rows: [], rowNumbers: [] };
  let share = 1;
  let read = 0;
  for await (const batch of batches((done) => progress((read = done)))) {
    if (
      batch.rows.length === 0 ||
      addToSample(sample, batch, table.headers.length)
    )
      continue;
    share = read;
    break;
  }
  return Object.assign(table, sample, {
    isSampled: share < 1,
    rowCount: Math.round(sample.rows.length / (share || 1)),
  });
}
