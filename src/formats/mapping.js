import { readValue } from "../catalog/fieldKinds";
import { isId } from "../utils/ids";
import { readNumeral } from "../utils/numbers";
import { fold, squash } from "../utils/text";
import {
  attributeColumns,
  CORE_COLUMNS,
  OBSERVATION_COLUMNS,
  TYPE_ID_COLUMN,
} from "./columns";
import { positionAt, proposePosition } from "./positions";
import { mostly, samplesOf } from "./samples";
import { hasTimeOfDay, studyTimes } from "./times";

// A mapping says how to read a table: `position`, the `typeKey` of its rows (our
// own files name it in each row), and `matches`, from our column names to its
// indexes. `order`, `zone` and `meanings` are the user's answers about its times and types.

const TIME_COLUMN = "captured_at_utc";

/** What the columns of someone else's file can be matched to. */
export const targetsOf = (type) => [
  ...attributeColumns(type).filter((column) => !column.retired),
  ...CORE_COLUMNS.filter((column) => column.label),
];

function suits(column, samples, { isSampled }) {
  // Its values may all come after the sample.
  if (samples.length === 0) return isSampled && column.kind !== "time";
  // A bare date is as often the day of planting as the day of the survey.
  if (column.kind === "time") return mostly(samples, hasTimeOfDay);
  if (column.kind === "number")
    return samples.some(
      (text) => !Number.isNaN(readNumeral(text.replace(",", "."))),
    );
  return samples.some((text) => !readValue(column, text).problem);
}

/** Matches by name, allowing a trailing digit or the field's own unit, and then by values. */
export function proposeMatches(table, type) {
  const headers = table.headers.map(squash);
  const matches = {};
  for (const column of targetsOf(type)) {
    const names = [
      column.name,
      column.key,
      column.label,
      ...(column.aliases ?? []),
    ]
      .flatMap((name) => [squash(name), squash(name + (column.unit ?? ""))])
      .filter(Boolean);
    const candidates = [
      headers,
      headers.map((header) => header.replace(/\d$/, "")),
    ].flatMap((spelled) => names.map((name) => spelled.indexOf(name)));
    const match = candidates.find(
      (index) =>
        index >= 0 &&
        !Object.values(matches).includes(index) &&
        suits(column, samplesOf(table, index), table),
    );
    if (match !== undefined) matches[column.name] = match;
  }
  return matches;
}

/** A GIS writes the geometry ahead of our columns, and if a point was moved, that is where it now is. */
function ownPosition(table, matches) {
  const [first, second] = table.headers;
  const written =
    (first === "WKT" && { lat: 0, lon: 0 }) ||
    (first === "X" && second === "Y" && { lat: 1, lon: 0 });
  return written && typeof positionAt(table, 0, written, true) !== "string"
    ? written
    : { lat: matches.lat, lon: matches.lon };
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

  // A shared type that was kept beside one of the user's still has that one's key in other phones' files.
  const contested = types.filter(
    ({ sharedAs }) =>
      sharedAs &&
      !has(TYPE_ID_COLUMN.name) &&
      table.rows.some((row) => row[matches.type]?.toLowerCase() === sharedAs),
  );
  const meanings = Object.fromEntries(
    contested.map(({ sharedAs }) => [sharedAs, ""]),
  );
  return {
    isOwn: true,
    matches,
    meanings,
    position: ownPosition(table, matches),
  };
}

export function proposeMapping(table, types) {
  const position = proposePosition(table);
  const own = ownMapping(table, types);
  if (own) return own;
  const proposals = types
    .filter((type) => !type.retired)
    .map((type) => {
      const matches = proposeMatches(table, type);
      return {
        typeKey: type.key,
        matches,
        score:
          Object.keys(matches).length +
          (fold(table.name).includes(type.key) ? 1.5 : 0),
      };
    });
  const [best, next] = proposals.sort((a, b) => b.score - a.score);
  // With nothing to go on, the choice is left to the user.
  return best.score > next.score
    ? { position, typeKey: best.typeKey, matches: best.matches }
    : { position, typeKey: "", matches: {} };
}

/** What a mapped table's times settle by themselves (`order`, `zone`), and examples of what they don't. */
export function timeFindings(table, { matches }) {
  const column = matches[TIME_COLUMN];
  if (column === undefined) return {};
  const findings = studyTimes(samplesOf(table, column, Infinity));
  return /utc/i.test(table.headers[column])
    ? { ...findings, zone: "utc", zoneExample: undefined }
    : findings;
}

export const needsQuestions = (table, mapping) =>
  !mapping.isOwn ||
  Object.keys(mapping.meanings).length > 0 ||
  Boolean(timeFindings(table, mapping).orderExample);
