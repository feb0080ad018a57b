import { groupBy, isEqual } from "../utils/collections";
import { metresBetween } from "../utils/geometry";
import { derivedId } from "../utils/ids";
import { hashOf, squash } from "../utils/text";

const microdegrees = (degrees) => Math.round(degrees * 1e6);

/** How format 1 knew a row again. Its observations have this as `sourceRow`, and random ids. */
function format1Fingerprint(row, { lat, lon }, source) {
  const cells = row.filter(
    (cell, index) => cell && index !== source.lat && index !== source.lon,
  );
  return `${microdegrees(lat)} ${microdegrees(lon)} ${hashOf(cells.join("\n").replace(/,/g, "."))}`;
}

const { imul } = Math;
const encoder = new TextEncoder();
const bytes = new Uint8Array(4096);
const words = new Int32Array(bytes.buffer);

/** A hash of a row's cells, but for those of its position. It takes four bytes at a step, for speed. */
function rowHash(row, source) {
  const cells = row.slice();
  if (source.lat !== undefined) cells[source.lat] = cells[source.lon] = "";
  let text = cells.join("\n").trimEnd().replaceAll(",", ".");
  let hash = 0;
  while (text) {
    const { read, written } = encoder.encodeInto(text, bytes);
    bytes.fill(0, written, written + 3);
    for (let at = 0, end = (written + 3) >> 2; at < end; at++) {
      hash = imul(hash ^ words[at], 0x9e3779b1);
      hash ^= hash >>> 15;
    }
    text = text.slice(read);
  }
  return hash;
}

// An ID that turns up further away than this is another file's numbering, not a correction.
const SAME_THING_M = 250;

/** Makes `find(observation, row)`: the id of what has the same value in the file's ID column, or a new one made from it. */
function idColumnFinder(target, { name, headers }, idColumn) {
  const heading = target.findHeading(headers[idColumn]);
  const stored = groupBy(
    target.entries().filter(({ cells }) => cells?.[heading]),
    ({ cells }) => cells[heading],
  );
  const seen = new Set();
  const columnHash = hashOf(squash(headers[idColumn]));
  return (observation, row) => {
    const key = row[idColumn];
    if (!key || seen.has(key)) return undefined;
    seen.add(key);
    // A second reading at one station has another time.
    const isSameThing = (other) =>
      other.type === observation.type &&
      metresBetween(other, observation) < SAME_THING_M &&
      !(
        other.capturedAt &&
        observation.capturedAt &&
        other.capturedAt !== observation.capturedAt
      );
    const id = derivedId(
      hashOf(key),
      hashOf(key.slice(1) + observation.type),
      columnHash,
      key.length,
    );
    const holder = target.get(id);
    if (!holder && !stored.has(key)) return id;
    const candidates = [
      ...(stored.get(key) ?? []),
      ...(holder && !holder.deletedAt ? [holder] : []),
    ];
    const match =
      candidates.find(isSameThing) ??
      candidates.find(
        (other) =>
          other.sourceFile === name && isEqual(other.cells, observation.cells),
      );
    return match?.id ?? (!holder || holder.deletedAt ? id : undefined);
  };
}

/**
 * Makes `idOf(observation, row, pair)` for one file. A row with no id of ours gets one from its ID
 * column, or else from its cells, so it is the same observation on every phone. Identical rows are numbered.
 */
export function createRowIds(target, table, { position, idColumn }) {
  const repeats = new Map();
  const firstWithId = new Map();
  const fromFormat1 = groupBy(
    target.entries().filter(({ sourceRow }) => sourceRow),
    ({ sourceRow }) => sourceRow,
  );
  const findByColumn = idColumn >= 0 && idColumnFinder(target, table, idColumn);

  function idFromCells(observation, row, [y, x]) {
    const hash = rowHash(row, position);
    const first = derivedId(microdegrees(y), microdegrees(x), hash, 0);
    const repeat = repeats.get(first) ?? 0;
    repeats.set(first, repeat + 1);
    const old =
      fromFormat1.size > 0 &&
      (fromFormat1.get(format1Fingerprint(row, observation, position)) ??
        fromFormat1.get(
          format1Fingerprint(row, { lat: y, lon: x }, position),
        ))?.[repeat];
    if (old) return old.id;
    return repeat === 0
      ? first
      : derivedId(microdegrees(y), microdegrees(x), hash, repeat);
  }

  return (observation, row, pair) => {
    const { id, lat, lon } = observation;
    if (id) {
      const first = firstWithId.get(id);
      if (!first) firstWithId.set(id, { lat, lon });
      // A row that was copied, id and time and all, and then given another place is another point.
      if (!first || (first.lat === lat && first.lon === lon)) return id;
    }
    if (!findByColumn) return idFromCells(observation, row, pair);
    // The same row may have come in before, with no ID column chosen.
    const known = target.hasStored && idFromCells(observation, row, pair);
    const byColumn = findByColumn(observation, row);
    return known && target.get(known)
      ? known
      : (byColumn ?? (known || idFromCells(observation, row, pair)));
  };
}
