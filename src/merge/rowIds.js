import { groupBy } from "../utils/collections";
import { derivedId } from "../utils/ids";
import { hashOf } from "../utils/text";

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

/**
 * Makes `idOf(observation, row)` for one file. A row with no id of ours gets one from its place
 * and cells, so it is the same observation on every phone. Identical rows are numbered.
 */
export function createRowIds(target, { position }) {
  const repeats = new Map();
  const firstWithId = new Map();
  const fromFormat1 = groupBy(
    target.stored.filter(({ sourceRow }) => sourceRow),
    ({ sourceRow }) => sourceRow,
  );

  return (observation, row) => {
    const { id, lat, lon } = observation;
    if (id) {
      const first = firstWithId.get(id);
      if (!first) firstWithId.set(id, observation);
      // A row that was copied, id and time and all, and then given another place is another point.
      if (!first || (first.lat === lat && first.lon === lon)) return id;
    }
    const hash = rowHash(row, position);
    const derived = derivedId(microdegrees(lat), microdegrees(lon), hash, 0);
    const repeat = repeats.get(derived) ?? 0;
    repeats.set(derived, repeat + 1);
    const old =
      fromFormat1.size > 0 &&
      fromFormat1.get(format1Fingerprint(row, observation, position))?.[repeat];
    if (old) return old.id;
    return repeat === 0
      ? derived
      : derivedId(microdegrees(lat), microdegrees(lon), hash, repeat);
  };
}
