import { isInArea, isOnEarth } from "../../utils/geometry";
import { fold } from "../../utils/text";
import {
  isOtherGeometry,
  readBoth,
  readDegrees,
  readPair,
} from "../coordinates";
import { openSystem, WGS84 } from "../coordinateSystems";
import { hasLetterO, letterFor, withOAsEast } from "../hemispheres";
import { RESULT_COLUMN } from "../repeatColumns";
import { isNoValue } from "./samples";
import { otherSystemTest } from "./systemColumn";

// A position's source is `{ lat, lon, parts, others, isSwapped, system, signs, letterO }`. `lat` and `lon` are
// column indexes: the same for a WKT or "lat, lon" column, and unused when the table has geometries.
// `parts` lists, for each, the columns of its degrees, minutes and seconds, where those are apart.
// `others` are further such pairs, for rows where those are blank. `system` is the
// coordinate system, or "" until the user has said. `signs` has, for "lat" and "lon", a
// hemisphere's letter, the index of a column of them, or "?" until the user has said.
// `letterO` is what a hemisphere written "O" means: "E", "W", or "" where the user has yet to say.
// `inColumn` and `zoneColumn` give each row's own system, unless the user says that it `isOneSystem`.

const SIGNS = { N: 1, E: 1, S: -1, W: -1 };

const isRead = (pair) => pair && !Number.isNaN(pair[0] + pair[1]);

const readCells = (first, second) =>
  second === undefined ? readPair(first) : readBoth(first, second);

/** The pair in two cells, or in one. An "O" takes its sign later, so that a row's id does not depend on the answer. */
function pairIn(first, second) {
  const pair = readCells(first, second);
  if (isRead(pair)) return pair;
  const east =
    (hasLetterO(first) || hasLetterO(second)) &&
    readCells(withOAsEast(first), withOAsEast(second));
  return isRead(east) ? Object.assign(east, { hasLetterO: true }) : pair;
}

/** Degrees, minutes and seconds as one text. The seconds may be blank, but not the minutes. */
function joinParts(row, columns) {
  const [degrees, minutes, seconds = ""] = columns.map(
    (index) => row[index] ?? "",
  );
  const text =
    `${degrees} ${minutes || "?"} ${isNoValue(seconds) ? "" : seconds}`
      .replace(/\.0+ /g, " ")
      .trim();
  // A minus may be on every part, or on the first that is not 0.
  return degrees <= 0 && text.includes(" -")
    ? `-${text.replaceAll("-", "")}`
    : text;
}

/** A row's `[y, x, altitude, accuracy]` as the file has them, or the code for why it has none. */
export function pairAt(batch, index, { lat, lon, parts, others }) {
  if (batch.geometries) {
    const point = batch.geometries[index];
    if (!point?.length) return point === null ? "notPoint" : "blank";
    return [point[1], point[0]].map((part) =>
      typeof part === "number" ? part + 0 : readDegrees(String(part)),
    );
  }
  const row = batch.rows[index];
  const y = +row[lat];
  const x = +row[lon];
  // Only a decimal numeral gives a fraction.
  if (y % 1 && x % 1 && lat !== lon) return [y, x];
  if (!row[lat] || !row[lon]) {
    const other =
      !row[lat] && !row[lon] && others?.find((pair) => row[pair.lat]);
    return other ? pairAt(batch, index, other) : "blank";
  }
  if (parts)
    return pairIn(joinParts(row, parts.lat), joinParts(row, parts.lon));
  return (
    pairIn(row[lat], lat === lon ? undefined : row[lon]) ??
    (isOtherGeometry(row[lat]) ? "notPoint" : "notNumber")
  );
}

/** The letter that one of a source's `signs` gives a row, if any. It is "?" for a cell that names no hemisphere. */
export function letterIn(row, signs, axis) {
  const sign = signs?.[axis];
  return typeof sign === "number" ? (letterFor(row[sign], axis) ?? "?") : sign;
}

/** Whether two pairs would be neighbours, but for the hemisphere's letter that only one has. */
const differByLetter = (a, b) =>
  Boolean(a.lettered) !== Boolean(b.lettered) &&
  [0, 1].some((at) => Math.abs(a[at] + b[at]) < 1 && Math.abs(a[at]) > 1);

const signed = (degrees, letter) =>
  letter ? SIGNS[letter] * Math.abs(degrees) : degrees;

/**
 * Makes `positionAt(batch, index)`: a row's `{ lat, lon, pair }`, with `pair` as the
 * file has it, or the code for why the row is left out. Throws for a system that can't be used.
 */
export function createPositionReader({ position: source, isOwn, matches }) {
  const system = openSystem(source.system || WGS84);
  const { isKnownGrid, toDegrees } = system;
  const { isSwapped, signs, letterO } = source;
  const isInOtherSystem = otherSystemTest(source, system);
  // UTM ends there, and a northing from the other side of the equator lands beyond.
  const highestLat = system.utmZone ? 84 : 90;
  let first;
  return (batch, index) => {
    const fault = batch.faults?.get(index);
    const pair = fault ?? pairAt(batch, index, source);
    if (typeof pair === "string") return pair;
    if (
      isOwn &&
      batch.rows[index][matches?.[RESULT_COLUMN.name]] === "not_visited"
    )
      return "notVisited";
    if (isInOtherSystem?.(batch.rows[index])) return "otherDatum";
    if (!first && isRead(pair)) first = pair;
    if (first && !signs && differByLetter(first, pair)) return "someLettered";
    const latAt = isSwapped && !pair.lettered ? 1 : 0;
    let lat = pair[latAt];
    let lon = pair[1 - latAt];
    if (signs || pair.hasLetterO) {
      const row = batch.rows[index];
      // A cell's own letter has the last word.
      const letterOf = (axis) =>
        !pair.lettered?.includes(axis) && letterIn(row, signs, axis);
      const letter = pair.hasLetterO ? "O" : letterOf("lon");
      if (letter === "O" && !letterO) return "letterO";
      lat = signed(lat, letterOf("lat"));
      lon = signed(lon, letter === "O" ? letterO : letter);
    }
    if (!Number.isFinite(lat + lon)) return "notNumber";
    if (lat === 0 && lon === 0 && !isOwn) return "zero";
    if (isKnownGrid && isOnEarth(lat, lon)) return "notOnGrid";
    if (toDegrees) [lon, lat] = toDegrees([lon, lat]);
    return isOnEarth(lat, lon) && Math.abs(lat) <= highestLat
      ? { lat, lon, pair }
      : "outOfRange";
  };
}

/** A `positionAt` that gives "notKept" for a row outside the part of the file that the user keeps. */
export function createKeptPositionReader(mapping) {
  const positionAt = createPositionReader(mapping);
  if (!mapping.keep) return positionAt;
  const { column, value, area } = mapping.keep;
  const wanted = fold(value?.trim() ?? "");
  return (batch, index) => {
    if (value && fold(batch.rows[index][column] ?? "") !== wanted)
      return "notKept";
    const position = positionAt(batch, index);
    return area && typeof position !== "string" && !isInArea(position, area)
      ? "notKept"
      : position;
  };
}

/** The usable positions in a batch, or in a table's sample. */
export function samplePoints(batch, mapping) {
  const positionAt = createPositionReader(mapping);
  return batch.rows
    .map((_, index) => positionAt(batch, index))
    .filter((found) => typeof found !== "string");
}
