import { attributeColumns, OBSERVATION_COLUMNS } from "../catalog/columns";
import { readValue } from "../catalog/fieldKinds";
import { withLoosestLimits } from "../catalog/typeRevision";
import { isId } from "../utils/ids";
import { weakMemo } from "../utils/memo";
import { mayBeThousands } from "../utils/numbers";
import { Refusal } from "../utils/Refusal";
import { unguardText } from "./formulaGuard";
import { timeFindings } from "./mapping";
import { samplesOf } from "./samples";
import { readTime } from "./times";

const COMMA_DECIMAL = /,\d+$/;
const POINT_DECIMAL = /\.\d+$/;

/** Whether a column writes 1,5: by its own values if they tell, or else by the rest of the file. */
function decimalCommaJudge(table, { position }, numberColumns) {
  const shows = (mark) => (index) =>
    samplesOf(table, index).some(
      (text) => mark.test(text) && !mayBeThousands(text),
    );
  const inPositions =
    position.lat !== position.lon &&
    samplesOf(table, position.lat).some((text) => COMMA_DECIMAL.test(text));
  const inFile = inPositions || numberColumns.some(shows(COMMA_DECIMAL));
  return (index) => inFile && !shows(POINT_DECIMAL)(index);
}

/**
 * Makes `read(index, position)`, which gives a row's `parts` (only those that the
 * file has cells for), `attributes` and `extras`. Any cell that no field takes
 * becomes an extra; `onRejected(header, problem, index)` hears of those a field refused.
 * It gives null for a row of ours whose type is blank.
 */
export function createRowReader({
  table,
  mapping,
  types,
  extraKeys,
  onRejected,
}) {
  const { matches, isOwn } = mapping;
  const found = timeFindings(table, mapping);
  const answers = {
    order: found.order ?? mapping.order,
    zone: found.zone ?? mapping.zone,
  };
  const isGuarded = isOwn && !table.geometries;
  const keys = table.headers.map((text) => {
    const header = isGuarded ? unguardText(text) : text;
    return (isOwn && extraKeys.get(header)) || header;
  });

  const readersOf = weakMemo((type) => {
    const columns = [...OBSERVATION_COLUMNS, ...attributeColumns(type)].filter(
      ({ name }) => name in matches,
    );
    const hasDecimalComma = decimalCommaJudge(
      table,
      mapping,
      columns
        .filter(({ kind }) => kind === "number")
        .map(({ name }) => matches[name]),
    );
    const readers = keys.map(() => undefined);
    for (const column of columns) {
      const index = matches[column.name];
      const field = isOwn ? withLoosestLimits(column) : column;
      const decimalComma = column.kind === "number" && hasDecimalComma(index);
      let read = (text) => readValue(field, text, decimalComma);
      if (column.kind === "time") read = (text) => readTime(text, answers);
      if (column.name === "id")
        read = (text) =>
          isId(text.toLowerCase())
            ? { value: text.toLowerCase() }
            : { problem: { code: "notId" } };
      readers[index] = {
        read,
        key: column.key ?? column.name,
        isAttribute: Boolean(column.typeKey),
      };
    }
    for (const index of [
      mapping.position.lat,
      mapping.position.lon,
      matches.lat,
      matches.lon,
      matches.type,
    ])
      if (index !== undefined) readers[index] = null;
    return readers;
  });

  const meanings = new Map(Object.entries(mapping.meanings ?? {}));
  const typesByKey = new Map(types.map((type) => [type.key, type]));

  return (rowIndex, position) => {
    const row = table.rows[rowIndex];
    const typeKey = isOwn ? row[matches.type]?.toLowerCase() : mapping.typeKey;
    if (!typeKey) return null;
    const type = typesByKey.get(meanings.get(typeKey) ?? typeKey);
    if (!type) {
      throw new Refusal(
        `Row ${table.rowNumbers[rowIndex]} of ${table.name} is of the type "${typeKey.slice(0, 40)}", which this phone lacks. Open that type's file first, under Observation types in Settings.`,
      );
    }

    const readers = readersOf(type);
    const parts = { type: type.key, lat: position.lat, lon: position.lon };
    const attributes = {};
    let extras = null;
    for (let index = 0; index < readers.length; index++) {
      const reader = readers[index];
      if (reader === null || row[index] === undefined) continue;
      const into = reader?.isAttribute ? attributes : parts;
      if (row[index] === "") {
        if (reader) into[reader.key] = null;
        continue;
      }
      const text = isGuarded ? unguardText(row[index]) : row[index];
      const result = reader?.read(text);
      if (result && !result.problem) {
        into[reader.key] = result.value;
        if (result.offset && !isOwn) parts.tzOffsetMin = result.offset;
      } else {
        if (result) onRejected(keys[index], result.problem, rowIndex);
        (extras ??= {})[keys[index]] = text;
      }
    }
    return { type, parts, attributes, extras };
  };
}
