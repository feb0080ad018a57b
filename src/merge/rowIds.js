import { pairAt } from "../formats/mapping/positionReader";
import { proposePosition } from "../formats/mapping/proposePosition";
import { groupBy } from "../utils/collections";
import { derivedId } from "../utils/ids";
import { hashOf } from "../utils/text";
import { utf8Hash } from "../utils/utf8";

const microdegrees = (degrees) => Math.round(degrees * 1e6);

/** How format 1 knew a row again. Its observations have this as `sourceRow`, and random ids. */
function format1Fingerprint(row, { lat, lon }, source) {
  const cells = row.filter(
    (cell, index) => cell && index !== source.lat && index !== source.lon,
  );
  return `${microdegrees(lat)} ${microdegrees(lon)} ${hashOf(cells.join("\n").replace(/,/g, "."))}`;
}

/** A hash of a row's cells, but for those of its position. */
function rowHash(row, source) {
  const cells = row.slice();
  if (source.lat !== undefined) cells[source.lat] = cells[source.lon] = "";
  return utf8Hash(cells.join("\n").trimEnd().replaceAll(",", "."));
}

/**
 * Makes `idOf(observation, batch, index, pair)` for one file. A row with no id of ours gets one from
 * its cells, so it is the same observation on every phone. Identical rows are numbered.
 */
export function createRowIds(target, table, mapping) {
  // The proposed columns, so that choosing others moves a row's observation and adds none.
  const proposed = !mapping.isOwn && proposePosition(table);
  const position =
    proposed.lat >= 0 &&
    (proposed.lat !== mapping.position.lat ||
      proposed.lon !== mapping.position.lon)
      ? proposed
      : mapping.position;
  const repeats = new Map();
  const firstWithId = new Map();
  const fromFormat1 = groupBy(
    target
      .entries()
      .filter(({ sourceRow, isEarlier }) => sourceRow && !isEarlier),
    ({ sourceRow }) => sourceRow,
  );

  function idFromCells(observation, row, pair) {
    const y = microdegrees(pair[0]);
    const x = microdegrees(pair[1]);
    const hash = rowHash(row, position);
    const first = derivedId(y, x, hash, 0);
    const repeat = repeats.get(first) ?? 0;
    repeats.set(first, repeat + 1);
    const old =
      fromFormat1.size > 0 &&
      (fromFormat1.get(
        format1Fingerprint(row, observation, mapping.position),
      ) ??
        fromFormat1.get(
          format1Fingerprint(row, { lat: pair[0], lon: pair[1] }, position),
        ))?.[repeat];
    if (old) return old.id;
    return repeat === 0 ? first : derivedId(y, x, hash, repeat);
  }

  return (observation, batch, index, pair) => {
    const { id, lat, lon } = observation;
    if (id) {
      const first = firstWithId.get(id);
      if (!first) firstWithId.set(id, { lat, lon });
      // A row that was copied, id and time and all, and then given another place is another point.
      if (!first || (first.lat === lat && first.lon === lon)) return id;
    }
    const proposedPair =
      position === mapping.position ? pair : pairAt(batch, index, position);
    return idFromCells(
      observation,
      batch.rows[index],
      typeof proposedPair === "string" ? pair : proposedPair,
    );
  };
}
