import { isOnEarth } from "../utils/geometry";
import { fold } from "../utils/text";
import { UserError } from "../utils/UserError";
import { isOtherGeometry, readDegrees, readPair } from "./coordinates";
import { mostly, samplesOf } from "./samples";

// A position's source is `{ lat, lon, isSwapped }`: two column indexes, which are the
// same for a WKT or "lat, lon" column, and unused when the table has geometries.

// Best names first.
const LAT_NAMES = [
  /^(lat|latitude?)$/,
  /\b(lat|breite|breitengrad)\b|latitud/,
  /\by\b|ycoord/,
  /northing/,
];
const LON_NAMES = [
  /^(lon|lng|long|longitude?)$/,
  /\b(lon|lng|long|lange|langengrad)\b|longitud/,
  /\bx\b|xcoord/,
  /easting/,
];

const PAIR_NAMES = /wkt|geom|shape|coord|location|position|gps|\blat/;

const wordsIn = (header) =>
  fold(header.replace(/([a-z])([A-Z])/g, "$1 $2"))
    .replace(/[^a-z]+/g, " ")
    .trim();

/** Whether a row reads as a header, by holding the plain names for both parts of a position. */
export function namesPosition(row) {
  const [lat, lon] = [LAT_NAMES, LON_NAMES].map(([, plain]) =>
    row.findIndex((cell) => plain.test(wordsIn(cell))),
  );
  return lat >= 0 && lon >= 0 && lat !== lon;
}

function pairAt({ rows, geometries }, index, { lat, lon }) {
  if (geometries) {
    const point = geometries[index];
    if (!point?.length) return point === null ? "notPoint" : "blank";
    return [point[1], point[0]].map((part) =>
      typeof part === "number" ? part + 0 : readDegrees(String(part)),
    );
  }
  const row = rows[index];
  if (!row[lat] || !row[lon]) return "blank";
  if (lat !== lon) return [readDegrees(row[lat]), readDegrees(row[lon])];
  return (
    readPair(row[lat]) ?? (isOtherGeometry(row[lat]) ? "notPoint" : "notNumber")
  );
}

/** A row's `{ lat, lon }`, or the code for why it has none. */
export function positionAt(table, index, source, allowZero = false) {
  const pair = pairAt(table, index, source);
  if (typeof pair === "string") return pair;
  const lat = pair[source.isSwapped ? 1 : 0];
  const lon = pair[source.isSwapped ? 0 : 1];
  if (Number.isNaN(lat + lon)) return "notNumber";
  if (!isOnEarth(lat, lon)) return "outOfRange";
  return lat === 0 && lon === 0 && !allowZero ? "zero" : { lat, lon };
}

/** The usable positions in a table's sample. */
export const samplePoints = (table, { position, isOwn }) =>
  table.rows
    .map((_, index) => positionAt(table, index, position, isOwn))
    .filter((found) => typeof found !== "string");

function samplePairs(table, source) {
  const pairs = [];
  for (
    let index = 0;
    index < table.rows.length && pairs.length < 200;
    index++
  ) {
    const pair = pairAt(table, index, source);
    if (
      typeof pair !== "string" &&
      !pair.some(Number.isNaN) &&
      pair.some(Boolean)
    )
      pairs.push(pair);
  }
  return pairs;
}

// Two whole numbers are more likely the stems of a tree than a place.
const looksLikePlace = (cell) =>
  isOtherGeometry(cell) ||
  readPair(cell)?.some((part) => part % 1 !== 0 || /point/i.test(cell));

function* candidatesIn(table) {
  if (table.geometries) return yield {};
  const headers = table.headers.map(wordsIn);
  const named = (patterns) =>
    [
      ...new Set(
        patterns.flatMap((pattern) =>
          headers.flatMap((header, index) =>
            pattern.test(header) ? index : [],
          ),
        ),
      ),
    ].slice(0, 5);
  for (const lat of named(LAT_NAMES))
    for (const lon of named(LON_NAMES)) if (lat !== lon) yield { lat, lon };
  for (const index of new Set([...named([PAIR_NAMES]), ...headers.keys()])) {
    const header = headers[index];
    const samples = samplesOf(table, index, 20);
    // WKT has one order, whatever its header says.
    const isSwapped =
      /\b(lon|lng|x\b).*(lat|\by\b)/.test(header) && !/point/i.test(samples[0]);
    if (mostly(samples, looksLikePlace))
      yield { lat: index, lon: index, isSwapped };
  }
}

/** Where a table's positions seem to be, by headers and values. Refuses projected coordinates. */
export function proposePosition(table) {
  let projected = null;
  for (const source of candidatesIn(table)) {
    const pairs = samplePairs(table, source);
    for (const isSwapped of [Boolean(source.isSwapped), !source.isSwapped]) {
      if (
        mostly(pairs, ([a, b]) =>
          isSwapped ? isOnEarth(b, a) : isOnEarth(a, b),
        )
      )
        return { ...source, isSwapped };
    }
    if (mostly(pairs, (pair) => pair.some((part) => Math.abs(part) > 1000)))
      projected ??= pairs[0];
  }
  if (!projected) return { isSwapped: false };
  throw new UserError("projected", {
    name: table.name,
    x: projected[1],
    y: projected[0],
  });
}
