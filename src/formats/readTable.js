import { Refusal } from "../utils/Refusal";
import { csvTable } from "./csvTable";
import { geojsonTable } from "./geojsonTable";
import { notUtf8 } from "./textFiles";

/**
 * A CSV or GeoJSON text, told apart by content, as `{ name, headers, rows,
 * rowNumbers, geometries }`. Cells are trimmed texts, or undefined where a row has none.
 */
export function readTable(text, name) {
  // UTF-16 without a byte-order mark passes as UTF-8, with a zero after each letter.
  if (/^[^\0]?\0[^\0]\0/.test(text)) throw notUtf8(name);
  const opening = /\S/.exec(text)?.[0];
  if (!opening) throw new Refusal(`${name} is empty.`);
  if (opening === "<")
    throw new Refusal(
      `${name} is neither CSV nor GeoJSON. Save it as one of those from your GIS.`,
    );
  const table = /^\s*(\[\s*)?\{/.test(text)
    ? geojsonTable(text, name)
    : csvTable(text, name);
  if (table.rows.length === 0)
    throw new Refusal(`${name} has no rows to import.`);
  return table;
}
