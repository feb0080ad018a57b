import { isInArea, isOnEarth } from "../../utils/geometry";
import { fold } from "../../utils/text";
import {
  hasLetterO,
  isOtherGeometry,
  readDegrees,
  readPair,
  withLetterOAs,
} from "../coordinates";
import { openSystem, WGS84 } from "../coordinateSystems";
import { RESULT_COLUMN } from "../repeatColumns";
import { systemInCell } from "./systemColumn";

// A position's source is `{ lat, lon, others, isSwapped, system, signs, letterO }`. `lat` and `lon` are
// column indexes: the same for a WKT or "lat, lon" column, and unused when the table has
// geometries. `others` are further such pairs, for rows where those are blank. `system` is the
// coordinate system, or "" until the user has said. `signs` has, for "lat" and "lon", a
// hemisphere's letter or the index of a column of them. Where the file writes a hemisphere as "O",
// `letterO` is what that means: "E", "W", or "" until the user has said.

const SIGNS = { n: 1, e: 1, s: -1, w: -1, ost: 1, oeste: -1, ouest: -1 };

/** A row's `[y, x, altitude, accuracy]` as the file has them, or the code for why it has none. */
export function pairAt(batch, index, { lat, lon, others, letterO }) {
  if (batch.geometries) {
    const point = batch.geometries[index];
    if (!point?.length) return point === null ? "notPoint" : "blank";
    return [point[1], point[0]].map((part) =>
      typeof part === "number" ? part + 0 : readDegrees(String(part)),
    );
  }
  // "O" takes its sign later, so that a row's id does not depend on the answer.
  const row =
    letterO === undefined
      ? batch.rows[index]
      : batch.rows[index].map((cell) => cell && withLetterOAs(cell, "E"));
  if (!row[lat] || !row[lon]) {
    const other =
      !row[lat] && !row[lon] && others?.find((pair) => row[pair.lat]);
    return other ? pairAt(batch, index, other) : "blank";
  }
  if (lat !== lon) return [readDegrees(row[lat]), readDegrees(row[lon])];
  return (
    readPair(row[lat]) ?? (isOtherGeometry(row[lat]) ? "notPoint" : "notNumber")
  );
}

function signed(degrees, sign, row, letterO) {
  const word = typeof sign === "number" ? row[sign] || "?" : sign;
  if (!word) return degrees;
  const meant =
    word.toLowerCase() === "o"
      ? (letterO || "?").toLowerCase()
      : word.toLowerCase();
  return (SIGNS[meant[0]] ?? SIGNS[meant]) * Math.abs(degrees);
}

/**
 * Makes `positionAt(batch, index)`: a row's `{ lat, lon, pair }`, with `pair` as the
 * file has it, or the code for why the row is left out. Throws for a system that can't be used.
 */
export function createPositionReader({ position: source, isOwn, matches }) {
  const { toDegrees } = openSystem(source.system || WGS84);
  const { isSwapped, signs, letterO, inColumn } = source;
  const systems = new Map();
  const isOtherSystem = (cell) =>
    cell &&
    (systems.get(cell) ?? systems.set(cell, systemInCell(cell)).get(cell)) !==
      inColumn.system;
  return (batch, index) => {
    const fault = batch.faults?.get(index);
    const pair = fault ?? pairAt(batch, index, source);
    if (typeof pair === "string") return pair;
    if (
      isOwn &&
      batch.rows[index][matches?.[RESULT_COLUMN.name]] === "not_visited"
    )
      return "notVisited";
    if (inColumn && isOtherSystem(batch.rows[index][inColumn.column]))
      return "otherDatum";
    let lat = pair[isSwapped ? 1 : 0];
    let lon = pair[isSwapped ? 0 : 1];
    if (signs || letterO !== undefined) {
      const row = batch.rows[index];
      if (hasLetterO(row[isSwapped ? source.lat : source.lon]))
        lon = signed(lon, "O", row, letterO);
      lat = signed(lat, signs?.lat, row);
      lon = signed(lon, signs?.lon, row, letterO);
    }
    if (!Number.isFinite(lat + lon)) return "notNumber";
    if (lat === 0 && lon === 0 && !isOwn) return "zero";
    if (toDegrees) [lon, lat] = toDegrees([lon, lat]);
    return isOnEarth(lat, lon) ? { lat, lon, pair } : "outOfRange";
  };
}

/** A row's position as `positionAt` gives it, or "notKept" if it is outside the part of the file that the user keeps. */
export function keptPosition(positionAt, batch, index, keep) {
  if (
    keep?.value &&
    fold(batch.rows[index][keep.column] ?? "") !== fold(keep.value.trim())
  )
    return "notKept";
  const position = positionAt(batch, index);
  return keep?.area &&
    typeof position !== "string" &&
    !isInArea(position, keep.area)
    ? "notKept"
    : position;
}

/** The usable positions in a batch, or in a table's sample. */
export function samplePoints(batch, mapping) {
  const positionAt = createPositionReader(mapping);
  return batch.rows
    .map((_, index) => positionAt(batch, index))
    .filter((found) => typeof found !== "string");
}
