import { groupBy, sortedBy } from "../../utils/collections";
import { squash } from "../../utils/text";
import { isGrid, isOnWgs84, knownSystem, WGS84 } from "../coordinateSystems";
import { datumNamed } from "../datums";
import { isDate } from "../times";
import { otherDatumIn } from "./positionDoubts";
import { isNoValue, mostly, samplesOf } from "./samples";

// Darwin Core and others give each row's datum or UTM zone in a column.

const NAMES =
  /^(geodetic|gps|horizontal|map)?datum$|^(crs|srs|srid|epsg(code)?|coord(inate)?sys(tem)?)$/;
const ZONE_NAMES = /^(utm|mga)?(zon[ea]|[fh]uso)(utm)?$/;
const DATUM_CODES = { ed50: 4230, osgb36: 4277 };
const SAYS_NOTHING =
  /^(un(known|bekannt|specified|defined)|not \w+|none|desconh?[oe]cido|inconnu|decimal degrees|geographic)$/i;

export function namesGrid(system) {
  const known = knownSystem(system);
  return known ? isGrid(known) : / \/ |utm|mga|zon|[fh]uso|grid/i.test(system);
}

/** The system that a cell names, if any: a known one's key, or else the cell itself. Datums within 2 m of WGS84 count as it. */
function systemInCell(cell) {
  const known = knownSystem(String(DATUM_CODES[squash(cell)] ?? cell));
  if (known) return isOnWgs84(known) && !isGrid(known) ? WGS84 : known.key;
  if (otherDatumIn(cell) || namesGrid(cell)) return cell;
  if (datumNamed(cell))
    return datumNamed(cell).shift === "0,0,0" ? WGS84 : cell;
  // "Datum" is also German for a date.
  const isName =
    /^[a-z]+\W?\d{2,5}$|^[a-z ]+$/i.test(cell) && !isDate(`1 ${cell}`);
  return isName || /^\d{4,5}$/.test(cell) ? cell : undefined;
}

const saysSomething = (cell) =>
  cell && !isNoValue(cell) && !SAYS_NOTHING.test(cell);

/** `{ column, system }` for a table with such a column: the commonest system in it, if the sample has any. */
export function findSystemColumn(table) {
  for (const [column, header] of table.headers.entries()) {
    if (!NAMES.test(squash(header))) continue;
    const cells = samplesOf(table, column).filter(saysSomething);
    if (cells.length === 0 && squash(header) !== "datum") return { column };
    // A bare number that is no known code may be a year.
    const namesOne = (cell) =>
      systemInCell(cell) && (/\D/.test(cell) || knownSystem(cell));
    if (!mostly(cells, namesOne)) continue;
    const [[system]] = sortedBy(
      [...groupBy(cells.filter(namesOne), systemInCell)],
      ([, group]) => -group.length,
    );
    return { column, system };
  }
  return undefined;
}

const rangeOf = (numbers) => Math.max(...numbers) - Math.min(...numbers);

/** `{ column, zones }` for a table with a column of a few neighbouring UTM zones. */
export function findZoneColumn(table, pairs) {
  const column = table.headers.findIndex((header) =>
    ZONE_NAMES.test(squash(header)),
  );
  const cells = samplesOf(table, column, Infinity);
  // "9b" is a zone of hardiness.
  if (!mostly(cells, (cell) => /^\d\d? ?[C-X]?$/i.test(cell))) return undefined;
  const zones = [...new Set(cells.map(parseFloat))].filter(Boolean);
  // Eastings start again in each zone, so a town that has several has zones of its own.
  const isOneTown = [0, 1].every(
    (at) => rangeOf(pairs.map((pair) => pair[at])) < 100_000,
  );
  const areUtm =
    zones.length === 1 ||
    /utm|mga|uso/i.test(table.headers[column]) ||
    (rangeOf(zones) < 10 && !isOneTown);
  // Rows after the sample may be in the next zone.
  const reach = table.isSampled ? [-1, 0, 1] : [0];
  return areUtm
    ? { column, zones: zones.flatMap((zone) => reach.map((by) => zone + by)) }
    : undefined;
}

const hasZones = ({ zoneColumn }, { utmZone }) =>
  Boolean(zoneColumn?.zones.includes(utmZone));

/** Whether a row can say that it is in another system than its source's. */
export const hasSystemColumn = (source, system) =>
  Boolean(source.inColumn) || hasZones(source, system);

/** A test of whether a row says so, if any can. */
export function otherSystemTest(source, system) {
  const { inColumn, zoneColumn, isOneSystem } = source;
  if (isOneSystem || !hasSystemColumn(source, system)) return undefined;
  const zone = hasZones(source, system) && system.utmZone;
  const expected = inColumn?.system ?? WGS84;
  const verdicts = new Map();
  function isOther(cell) {
    if (!verdicts.has(cell))
      verdicts.set(
        cell,
        saysSomething(cell) && (systemInCell(cell) ?? expected) !== expected,
      );
    return verdicts.get(cell);
  }
  return (row) =>
    (inColumn && isOther(row[inColumn.column])) ||
    (zone && (parseFloat(row[zoneColumn.column]) || zone) !== zone);
}
