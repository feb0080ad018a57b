import { groupBy, sortedBy } from "../../utils/collections";
import { squash } from "../../utils/text";
import { knownSystem } from "../coordinateSystems";
import { isNoValue, mostly, samplesOf } from "./samples";

// Darwin Core and others give each row's datum in a column.

const NAMES =
  /^(geodetic|gps|horizontal|map)?datum$|^(crs|srs|srid|epsg(code)?|coord(inate)?sys(tem)?)$/;
const DATUM_CODES = {
  wgs84: 4326,
  wgs1984: 4326,
  etrs89: 4326,
  nad83: 4326,
  ed50: 4230,
  osgb36: 4277,
};

/** The system that a cell names, or the cell itself if it is not a known one. Datums within 2 m of WGS84 count as it. */
export const systemInCell = (cell) =>
  knownSystem(String(DATUM_CODES[squash(cell)] ?? cell))?.key ?? cell;

/** `{ column, system }` for a table with such a column: the commonest system in it. */
export function findSystemColumn(table) {
  // "Datum" is also German for a date.
  const column = table.headers.findIndex(
    (header, index) =>
      NAMES.test(squash(header)) &&
      mostly(
        samplesOf(table, index),
        (cell) =>
          !isNoValue(cell) &&
          (/^[a-z]+\W?\d{2,5}$|epsg|^[a-z ]+$/i.test(cell) ||
            knownSystem(cell)),
      ),
  );
  if (column < 0) return undefined;
  const [[system]] = sortedBy(
    [...groupBy(samplesOf(table, column), systemInCell)],
    ([, cells]) => -cells.length,
  );
  return { column, system };
}
