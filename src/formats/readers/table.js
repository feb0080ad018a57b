import { claimName } from "../../utils/text";
import { UserError } from "../../utils/UserError";

// A table is `{ kind: "table", name, headers, batches(progress) }`. A batch is `{ rows, rowNumbers }`,
// with `geometries` if the format has them, and `faults`, a Map from a row's index to why it can't
// be trusted. Cells are trimmed texts, or nullish where a row has none. The table also holds
// its first rows in that form, as a sample. It may give its columns' `kinds`, its coordinate
// `system`, its `layers`, and the `layer`, `delimiter` and `headerRow` that were used.
// `lateDates` are those after the sample that turned out not to fit its date order.

const MAX_COLUMNS = 5000;

const SAMPLE_ROWS = 2000;
const SAMPLE_CELLS = 100_000;

export function checkWidth(count, name) {
  if (count > MAX_COLUMNS)
    throw new UserError("tooManyColumns", { name, limit: MAX_COLUMNS });
}

/** Gives every column a name of its own, so that none can hide another. */
export function distinctHeaders(headers) {
  const taken = new Set();
  return headers.map((header, index) =>
    claimName(header.trim() || `column_${index + 1}`, taken, "_"),
  );
}

/** Whether a header is one that distinctHeaders made up. */
export const isNameless = (header) => /^column_/.test(header);

/** Completes a table with its sample, whether that `isSampled` from more, and its `rowCount`, estimated if need be. */
export async function withSample(table, progress) {
  const sample = { rows: [], rowNumbers: [], faults: new Map() };
  const most = Math.min(SAMPLE_ROWS, SAMPLE_CELLS / table.headers.length);
  let [isSampled, share] = [false, 0];
  for await (const { rows, rowNumbers, geometries, faults } of table.batches(
    (done) => progress((share = done)),
  )) {
    isSampled = sample.rows.length >= most && rows.length > 0;
    if (isSampled) break;
    faults?.forEach((fault, index) =>
      sample.faults.set(sample.rows.length + index, fault),
    );
    sample.rows.push(...rows);
    sample.rowNumbers.push(...rowNumbers);
    if (geometries) (sample.geometries ??= []).push(...geometries);
  }
  const rowCount = Math.round(sample.rows.length / ((isSampled && share) || 1));
  return { kind: "table", rowCount, ...table, ...sample, isSampled };
}

/** The layer that the user chose, or else the first. */
export const chosenLayer = (layers, { layer }) =>
  layers.includes(layer) ? layer : layers[0];
