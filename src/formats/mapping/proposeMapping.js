import { sortedBy } from "../../utils/collections";
import { isId } from "../../utils/ids";
import { fold } from "../../utils/text";
import { attributeColumns, OBSERVATION_COLUMNS } from "../columns";
import { WGS84 } from "../coordinateSystems";
import { samplePoints } from "./positionReader";
import { proposeMatches, TIME_COLUMN } from "./proposeMatches";
import { proposePosition } from "./proposePosition";
import { samplesOf } from "./samples";

// A mapping says how to read a table: `position`, the `typeKey` of its rows (our own files name
// it in each row), and what proposeMatches gives. `answers` are the user's to what the
// file leaves open, by each question's key. `keep` limits the rows to an `area`, or to a `value` in a `column`.

/** A GIS writes the geometry ahead of our columns, and if a point was moved, that is where it now is. */
function ownPosition(table, matches) {
  const [first, second] = table.headers;
  const written =
    (first === "WKT" && { lat: 0, lon: 0 }) ||
    (first === "X" && second === "Y" && { lat: 1, lon: 0 });
  const position = { ...written, system: table.system || WGS84 };
  return written && samplePoints(table, { position, isOwn: true }).length > 0
    ? position
    : { ...position, lat: matches.lat, lon: matches.lon };
}

/** The index of each of these columns that one of our own exports has. */
export function ownMatches(table, names) {
  const headers = table.headers.map((header) =>
    header.toLowerCase().replace(/\s+/g, "_"),
  );
  return Object.fromEntries(
    names
      .map((name) => [name, headers.indexOf(name.toLowerCase())])
      .filter(([, index]) => index >= 0),
  );
}

function ownMapping(table, types) {
  const attributes = types.flatMap(attributeColumns);
  const matches = ownMatches(
    table,
    [...OBSERVATION_COLUMNS, ...attributes].map(({ name }) => name),
  );
  const has = (name) => name in matches;
  const isOurs =
    ["id", "type", ...(table.geometries ? [] : ["lat", "lon"])].every(has) &&
    ["session", TIME_COLUMN, ...attributes.map(({ name }) => name)].some(has) &&
    samplesOf(table, matches.id).some((text) => isId(text.toLowerCase()));
  if (!isOurs) return null;

  return {
    isOwn: true,
    matches,
    answers: {},
    position: ownPosition(table, matches),
  };
}

export function proposeMapping(table, types) {
  const own = ownMapping(table, types);
  if (own) return own;
  const position = proposePosition(table);
  const proposals = types
    .filter((type) => !type.retired)
    .map((type) => ({
      typeKey: type.key,
      ...proposeMatches(table, type, position),
    }));
  const scoreOf = ({ typeKey, matches }) =>
    Object.keys(matches).length +
    (fold(table.name).includes(typeKey) ? 1.5 : 0);
  const [best, next] = sortedBy(proposals, (proposal) => -scoreOf(proposal));
  // With nothing to go on, the choice is left to the user.
  return {
    position,
    answers: {},
    ...(scoreOf(best) > scoreOf(next) ? best : { typeKey: "", matches: {} }),
  };
}
