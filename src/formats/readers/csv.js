import { sortedBy } from "../../utils/collections";
import { withUnixLines } from "../../utils/text";
import { UserError } from "../../utils/UserError";
import { namesPosition } from "../mapping/positionColumns";
import { textsOf } from "../streams";
import { parse, parseTyped, withRegularQuotes } from "./csvLines";
import { findHeader, gridTable, holdsPosition, OPENING_ROWS } from "./grid";

// In order of trust: a comma may be only a decimal mark.
const DELIMITERS = ["\t", ";", ",", "|"];

const OPENING_CHARACTERS = 300_000;
const MAX_ROW_CHARACTERS = 1e6;

const openingRows = (text, delimiter) =>
  parse(withRegularQuotes(`${text}\n`, delimiter), delimiter, OPENING_ROWS)
    .data;

// Papa's own guess is thrown by a title row and by decimal commas. The right delimiter
// gives a header that names a position, rows as wide as it, and positions in them.
async function findDelimiter(text, progress) {
  function scoreOf(delimiter) {
    const data = openingRows(text, delimiter);
    const [header = [], ...rows] = data
      .slice(Math.max(findHeader(data), 0))
      .filter((row) => row.some(Boolean));
    const share = (test) => rows.filter(test).length / Math.max(rows.length, 1);
    const isWide = header.length > 1;
    // "id;Position (lat, lon)" is not cut at its comma.
    const isMiscut = DELIMITERS.slice(0, DELIMITERS.indexOf(delimiter)).some(
      (other) => header.some((name) => name.includes(other)),
    );
    return (
      4 * (namesPosition(header) && !isMiscut) +
      (isWide ? 2 : 1) * share(({ length }) => length === header.length) +
      share(holdsPosition) +
      header.length / 1e5
    );
  }
  const scores = [];
  for (const delimiter of DELIMITERS) {
    scores.push(scoreOf(delimiter));
    await progress(0);
  }
  return sortedBy(DELIMITERS, (_, index) => -scores[index])[0];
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
  let buffer = "";
  let before = 0;

  function take({ data, errors, hasLineBreaks }) {
    // A stray quote swallows the rows after it, which must not pass unseen.
    const broken = errors.find(({ type }) => type === "Quotes");
    if (broken)
      throw new UserError("unmatchedQuote", {
        name: file.name,
        row: before + broken.row + 1,
      });
    before += data.length;
    return { data, before: before - data.length, hasLineBreaks };
  }

  for await (const text of unixTexts(file, progress)) {
    // Files pasted end to end have byte-order marks inside them.
    buffer = (buffer + text).replace(/^\ufeff/, "");
    const unfinished = buffer.slice(buffer.lastIndexOf("\n") + 1);
    const result = parseTyped(
      buffer.slice(0, buffer.length - unfinished.length),
      delimiter,
    );
    buffer = result.text + unfinished;
    let end = result.text.length;
    // The last row is the nothing after the last line, or a quoted cell that goes on.
    result.data.pop();
    if (result.data.length > 0) {
      if (result.errors.at(-1)?.code === "MissingQuotes") {
        Object.assign(result, parse(buffer, delimiter, result.data.length));
        end = result.meta.cursor;
      }
      buffer = buffer.slice(end);
      yield take(result);
    }
    if (buffer.length > MAX_ROW_CHARACTERS) {
      take(parseTyped(buffer, delimiter));
      throw new UserError("rowTooLong", { name: file.name, row: before });
    }
  }
  // Papa allows a space after a closing quote only before a line's end.
  yield take(parseTyped(`${buffer}\n`, delimiter));
}

export async function readCsv(file, progress) {
  const text = await readOpening(file, progress);
  const delimiter = file.delimiter ?? (await findDelimiter(text, progress));
  // Two lone quotation marks make one cell of the end of a row and the start of the next.
  const isSwallowed = (cell) =>
    cell.includes("\n") &&
    cell.endsWith(delimiter) &&
    holdsPosition(cell.split(new RegExp(`[\n${delimiter}]`)));
  const contents = {
    delimiter,
    opening: openingRows(text, delimiter),
    runs: (runProgress) => parseRows(file, delimiter, runProgress),
    faultOf: (row) => row.some(isSwallowed) && "dittoMarks",
  };
  return gridTable(file, contents, progress);
}
