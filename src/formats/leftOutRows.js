import Papa from "papaparse";

import { valueText } from "../catalog/fieldKinds";
import { stampedFileName } from "./fileNames";
import { guardText } from "./formulaGuard";

/** Hands `visit({ rowNumber, reason, cells })` each row of a table that its report left out, reading the file again. */
export async function forEachLeftOut(table, { leftOut }, visit, progress) {
  const reasons = new Map(
    [...leftOut].flatMap(([reason, rows]) =>
      reason === "notKept" ? [] : rows.map((row) => [row, reason]),
    ),
  );
  for await (const { rows, rowNumbers, geometries } of table.batches(
    progress,
  )) {
    rowNumbers.forEach((rowNumber, index) => {
      if (!reasons.has(rowNumber)) return;
      const point = geometries
        ? [0, 1].map((axis) => valueText(geometries[index]?.[axis]))
        : [];
      visit({
        rowNumber,
        reason: reasons.get(rowNumber),
        cells: [...point, ...Array.from(rows[index], (cell) => cell ?? "")],
      });
    });
  }
}

/** Those rows as a CSV file, which can be mended and imported. `reasonText(code)` words why each was left out. */
export const leftOutFile = (table, report, reasonText) => ({
  name: stampedFileName(`${table.name} left out`, "csv"),
  async write(append, progress) {
    const writeLine = (cells) =>
      append(
        `${Papa.unparse([cells.map(guardText)], { quotes: (cell) => /[;\t]/.test(cell) })}\r\n`,
      );
    append("\ufeff");
    writeLine([
      "left_out_row",
      "left_out_because",
      ...(table.geometries ? ["x", "y"] : []),
      ...table.headers,
    ]);
    await forEachLeftOut(
      table,
      report,
      ({ rowNumber, reason, cells }) =>
        writeLine([String(rowNumber), reasonText(reason), ...cells]),
      progress,
    );
  },
});
