import { groupBy, sortedBy } from "../../utils/collections";
import { squash } from "../../utils/text";
import { knownSystem, WGS84 } from "../coordinateSystems";
import { datumNamed } from "../datums";
import { otherDatumIn } from "./positionDoubts";
import { isNoValue, mostly, samplesOf } from "./samples";

// Darwin Core and others give each row's datum or UTM zone in a column.

const NAMES =
  /^(geodetic|gps|horizontal|map)?datum$|^(crs|srs|srid|epsg(code)?|coord(inate)?sys(tem)?)$/;
const ZONE_NAMES = /^(utm|mga)?(zon[ea]|[fh]uso)(utm)?$/;
const DATUM_CODES = { ed50: 4230, osgb36: 4277 };

const namesLikeWgs84 = (cell) =>
  datumNamed(cell)?.shift === "0,0,0" && !/\/|utm|mga|zon|[fh]uso/i.test(cell);

/** The system that a cell names, or the cell itself if it is not a known one. Datums within 2 m of WGS84 count as it. */
const systemInCell = (cell) =>
  knownSystem(String(DATUM_CODES[squash(cell)] ?? cell))?.key ??
  (namesLikeWgs84(cell) ? WGS84 : cell);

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
            knownSystem(cell) ||
            datumNamed(cell) ||
            otherDatumIn(cell)),
      ),
  );
  if (column < 0) return undefined;
  const [[system]] = sortedBy(
    [...groupBy(samplesOf(table, column), systemInCell)],
    ([, cells]) => -cells.length,
  );
  return { column, system };
}

/** `{ column, zones }` for a table with a column of a few neighbouring UTM zones. */
export function findZoneColumn(table) {
  const column = table.headers.findIndex((header) =>
    ZONE_NAMES.test(squash(header)),
  );
  const zones = [
    ...new Set(samplesOf(table, column, Infinity).map(parseFloat)),
  ].filter(Boolean);
  return zones.length > 0 && Math.max(...zones) - Math.min(...zones) < 10
    ? { column, zones }
    : undefined;
}

/** A test of whether a row's own cells put it in another system than its source's, if any row's can. */
export function otherSystemTest({ inColumn, zoneColumn }, systemName) {
  const zone = Number(/(?:UTM|MGA).zone.(\d+)/i.exec(systemName)?.[1]);
  const hasZones = zoneColumn?.zones.includes(zone);
  if (!inColumn && !hasZones) return undefined;
  const systems = new Map();
  const isOther = (cell) =>
    cell &&
    (systems.get(cell) ?? systems.set(cell, systemInCell(cell)).get(cell)) !==
      inColumn.system;
  return (row) =>
    (inColumn && isOther(row[inColumn.column])) ||
    (hasZones && (parseFloat(row[zoneColumn.column]) || zone) !== zone);
}
