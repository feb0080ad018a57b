import { pairAt } from "../formats/mapping/positionReader";
import { addToGroup, groupBy, sortedBy } from "../utils/collections";
import { metresBetween } from "../utils/geometry";
import { weakMemo } from "../utils/memo";

// For each survey being imported into, and each ID column: who has which ID, earlier files' rows included.
const idHolders = weakMemo(() => new Map());

const placeKey = ({ lat, lon }) => `${lat} ${lon}`;

/** The IDs, and the IDs with their positions, that more than one of a table's rows has. */
async function repeatsIn(table, { idColumn, position }, progress) {
  const [seen, repeats] = [new Set(), new Set()];
  for await (const batch of table.batches(progress))
    batch.rows.forEach((row, index) => {
      const key = row[idColumn];
      for (const each of [key, `${key}\n${pairAt(batch, index, position)}`])
        (seen.has(each) ? repeats : seen).add(each);
    });
  return repeats;
}

/**
 * Makes `find(observation, row, pair)`: the id of the observation that had the row's ID before this file, if any.
 * That is the nearest or, where the file gives several rows the ID, the only one at the same position.
 */
export async function idColumnFinder(target, table, mapping, progress) {
  const header = table.headers[mapping.idColumn];
  const heading = target.findHeading(header);
  const holders =
    idHolders(target).get(header) ??
    groupBy(
      target
        .entries()
        .filter(({ cells, placeId }) => cells?.[heading] && !placeId),
      ({ cells }) => cells[heading],
    );
  idHolders(target).set(header, holders);
  const repeats =
    holders.size > 0 && (await repeatsIn(table, mapping, progress));
  const byPlace = weakMemo((namesakes) => groupBy(namesakes, placeKey));

  function namesakeOf(key, place, pair) {
    const namesakes = repeats && holders.get(key);
    if (!namesakes || repeats.has(`${key}\n${pair}`)) return undefined;
    if (!repeats.has(key))
      return sortedBy(namesakes, (other) => metresBetween(other, place))[0];
    const here = byPlace(namesakes).get(placeKey(place));
    return here?.length === 1 ? here[0] : undefined;
  }

  return ({ id, lat, lon }, row, pair) => {
    const key = row[mapping.idColumn];
    if (!key) return undefined;
    const found = namesakeOf(key, { lat, lon }, pair);
    if (!found) addToGroup(holders, key, { id, lat, lon });
    return found?.id;
  };
}
