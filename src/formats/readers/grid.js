import { ascending, quantileOf } from "../../utils/numbers";
import { readDegrees, readPair } from "../coordinates";
import { withOAsEast } from "../hemispheres";
import { namesPosition } from "../mapping/positionColumns";
import { mostly } from "../mapping/samples";
import { checkWidth, distinctHeaders, withSample } from "./table";

// What CSV and spreadsheets share: rows of cells, with a header somewhere near the top.

export const OPENING_ROWS = 60;

const filled = (row) => row.filter((cell) => cell?.trim()).length;

const lastFilled = (row) => row.findLastIndex((cell) => cell?.trim()) + 1;

// With no function of ours to call for each cell, trimming takes half the time.
const trimmed = Function.prototype.call.bind(String.prototype.trim);

function isCoordinate(cell) {
  const size = Math.abs(cell ? readDegrees(withOAsEast(cell)) : 0);
  return size % 1 > 0 || size > 10_000;
}

export const holdsPosition = (row) =>
  row.some((cell) => cell && readPair(withOAsEast(cell.trim()))) ||
  row.filter(isCoordinate).length >= 2;

/**
 * The index of the header, which is above the first row with a position: the first row there that
 * names one or, failing that, the first that is about as full as any. Above it is a title. -1 if there is none.
 */
export function findHeader(rows) {
  const firstData = rows.findIndex(
    (row, index) =>
      holdsPosition(row) && filled(row) * 2 > filled(rows[index + 1] ?? []),
  );
  const above = rows.slice(0, firstData < 0 ? undefined : firstData);
  const fullest = Math.max(...above.map(filled));
  const isFull = (row) => filled(row) > 0.6 * fullest;
  const named = above.findIndex((row) => isFull(row) && namesPosition(row));
  if (named >= 0) return named;
  const full = above.findIndex(isFull);
  // Merged cells leave a header emptier than the numbers under it.
  return full > 0 &&
    namesPosition(rows[full - 1]) &&
    mostly(rows[full], (cell) => /^\s*-?\d/.test(cell))
    ? full - 1
    : full;
}

/** The header's names, with blank ones for columns that most rows have beyond it. */
function namesFor(header, rows) {
  const lengths = ascending(rows.map(lastFilled));
  const usual =
    rows.length > 0 ? quantileOf(lengths, header.length > 0 ? 0.25 : 1) : 0;
  const blanks = Array(Math.max(usual - header.length, 0)).fill("");
  // R leaves the name off its column of row numbers, which comes first.
  const isNumbered =
    blanks.length === 1 &&
    rows.every((row, index) => Number(row[0]) === index + 1);
  return (isNumbered ? [...blanks, ...header] : [...header, ...blanks]).map(
    (cell = "") => cell.trim(),
  );
}

/**
 * A table from `opening`, its first rows, and `runs(progress)`, which yields `{ data, before }`:
 * some rows, and how many came before them. `faultOf(row)` may give a reason to distrust one.
 */
export function gridTable(
  { name, headerRow },
  { opening, runs, faultOf, ...rest },
  progress,
) {
  const headerAt =
    headerRow === undefined ? findHeader(opening) : headerRow - 1;
  const body = opening.slice(headerAt + 1, OPENING_ROWS - 1).filter(filled);
  const names = namesFor(opening[headerAt] ?? [], body);
  checkWidth(names.length, name);
  // A file typed by hand may leave off its blank last cells. In any other, a short row has lost one.
  const leastCells =
    rest.delimiter &&
    3 * body.filter(({ length }) => length >= names.length).length >=
      body.length
      ? lastFilled(names)
      : 0;
  const isHeaderAgain = (row) =>
    names.every((header, index) => (row[index] ?? "") === header);

  async function* batches(batchProgress) {
    for await (const { data, before, hasLineBreaks } of runs(batchProgress)) {
      const batch = { rows: [], rowNumbers: [], faults: new Map() };
      for (
        let at = Math.max(headerAt + 1 - before, 0);
        at < data.length;
        at++
      ) {
        const textFault = hasLineBreaks && faultOf(data[at]);
        const row = data[at].map(trimmed);
        let end = row.length;
        while (end > 0 && !row[end - 1]) end--;
        if (end === 0 || (row[0] === names[0] && isHeaderAgain(row))) continue;
        // An extra cell has pushed the others out of their columns.
        const fault =
          end > names.length
            ? "tooLong"
            : textFault || (row.length < leastCells && "tooShort");
        if (fault) batch.faults.set(batch.rows.length, fault);
        batch.rows.push(row);
        batch.rowNumbers.push(before + at + 1);
      }
      yield batch;
    }
  }

  return withSample(
    {
      ...rest,
      name,
      headers: distinctHeaders(names),
      headerRow: headerAt + 1,
      opening,
      batches,
    },
    progress,
  );
}
