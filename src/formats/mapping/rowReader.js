import { columnName } from "../../catalog/fieldKinds";
import { idsOf, namesItsUnits } from "../../catalog/typeKeys";
import { keyedBy } from "../../utils/collections";
import { weakMemo } from "../../utils/memo";
import { UserError } from "../../utils/UserError";
import {
  attributeColumns,
  OBSERVATION_COLUMNS,
  TYPE_ID_COLUMN,
} from "../columns";
import { knownSystem, WGS84 } from "../coordinateSystems";
import { unguardText } from "../formulaGuard";
import { isPlaceColumn } from "../repeatColumns";
import { createCellReaders } from "./cellReaders";
import { ownMatches } from "./proposeMapping";
import { samplesOf } from "./samples";

// Most columns repeat a few values. Each is read once, and its observations share one string.
const MOST_REMEMBERED = 2000;

const TYPE_COLUMN = /^[a-z0-9]+_(?!imported)[a-zA-Z0-9]+$/;

/** As when two phones have each copied one starter. */
const hasSameColumns = (type, { headers }) =>
  type &&
  namesItsUnits(type) &&
  type.fields.every((field) => headers.includes(columnName(type, field)));

/** The row's cells at these indexes, without the blank ones at the end. */
function copyCells(row, indexes) {
  const cells = indexes.map((index) => row[index] ?? "");
  while (cells.length > 0 && !cells[cells.length - 1]) cells.pop();
  return cells;
}

/** Gives `typeOf(row, rowNumber)`: `{ type, fileKey }`, the same object for like rows, or null if one of ours has no type. */
function typeFinder(table, { isOwn, matches, typeKey, answers }, types) {
  const found = new Map();
  const idColumn = matches[TYPE_ID_COLUMN.name];
  return (row, rowNumber) => {
    const cell = isOwn ? row[matches.type] : typeKey;
    if (!cell) return null;
    const name = idColumn >= 0 ? cell + (row[idColumn] ?? "") : cell;
    if (!found.has(name)) {
      const fileKey = cell.toLowerCase();
      // A row added by hand has no type id, but others of its type may.
      const id = (
        row[idColumn] ||
        table.rows.find(
          (other) => other[matches.type] === fileKey && other[idColumn],
        )?.[idColumn]
      )?.toLowerCase();
      const namesake = types.find(
        ({ key }) => key === (answers[`type ${fileKey}`] ?? fileKey),
      );
      const type = id
        ? (types.find((each) => idsOf(each).includes(id)) ??
          (hasSameColumns(namesake, table) && namesake))
        : namesake;
      if (!type)
        throw new UserError("unknownType", {
          name: table.name,
          row: rowNumber,
          key: fileKey.slice(0, 40),
        });
      found.set(name, { type, fileKey });
    }
    return found.get(name);
  };
}

/**
 * Makes `read(row, position, rowNumber)`, which gives `{ observation, columns }`, or
 * null for a row with no type. The observation has an id only if the row does. Any cell that
 * no field takes is kept under `headingIndex(column)`; `onRefused(column, problem, rowNumber)`
 * hears of those that a field refused.
 */
export function createRowReader({
  table,
  mapping,
  types,
  hasPlaces,
  headingIndex,
  onRefused,
}) {
  const { matches, isOwn, position: source } = mapping;
  const isGuarded = isOwn && !table.geometries;
  const typeOf = typeFinder(table, mapping, types);
  const readerOf = createCellReaders(table, mapping, types);
  // Coordinates in another system are kept as the file had them.
  const inDegrees =
    isOwn || knownSystem(source.system || WGS84)?.key === WGS84
      ? [source, ...(source.others ?? [])]
      : [];
  const skipped = new Set([
    ...inDegrees.flatMap(({ lat, lon }) => [lat, lon]),
    matches.lat,
    matches.lon,
    matches.type,
    matches[TYPE_ID_COLUMN.name],
    ...table.headers.flatMap((header, index) =>
      isOwn &&
      ((hasPlaces && isPlaceColumn(header)) ||
        (header === "photos" &&
          samplesOf(table, index).every((cell) => cell.startsWith("photos/"))))
        ? index
        : [],
    ),
  ]);
  const matched = new Set(Object.values(matches));

  const columnAt = (index, field, fileKey) => ({
    isUnknownField:
      isOwn &&
      table.headers[index].startsWith(`${fileKey}_`) &&
      !table.headers[index].endsWith("_imported"),
    index,
    key: field?.key,
    isAttribute: Boolean(field?.typeKey),
    read: field?.read,
    join: field?.join,
    results: new Map(),
    // Someone else's columns are kept even if blank. In our own, a blank one may be another type's.
    heading:
      field?.converts ||
      !(
        field ||
        matched.has(index) ||
        (isOwn &&
          TYPE_COLUMN.test(table.headers[index]) &&
          samplesOf(table, index, 1).length === 0)
      )
        ? headingIndex(index)
        : -1,
  });

  const layoutOf = weakMemo(({ type, fileKey }) => {
    const wanted = [
      ...OBSERVATION_COLUMNS,
      ...attributeColumns({ ...type, key: fileKey }),
    ];
    const indexes = isOwn
      ? ownMatches(
          table,
          wanted.map(({ name }) => name),
        )
      : matches;
    const fields = wanted
      .filter(({ name }) => name in indexes)
      .map((field) => ({ ...field, index: indexes[field.name] }))
      .map((field) => ({ ...field, ...readerOf(field) }));
    const fieldAt = keyedBy(fields, "index");
    const columns = [...table.headers.keys()]
      .filter((index) => !skipped.has(index))
      .map((index) =>
        columnAt(index, fieldAt[index], type.builtIn ? null : fileKey),
      );
    // Most of someone else's columns are only copied, which is much quicker done by itself.
    const isCopied = ({ read, heading }) => !isOwn && !read && heading >= 0;
    const copied = [];
    for (const { heading, index } of columns.filter(isCopied))
      copied[heading] = index;
    return {
      columns,
      // For each heading, the index of the cell that it takes.
      copied: Array.from(copied, (index = table.headers.length) => index),
      examined: columns.filter((column) => !isCopied(column)),
    };
  });

  function readCell(column, cell) {
    const { value, problem, offset, isChanged } = column.read(
      isGuarded ? unguardText(cell) : cell,
    );
    // Objects of one shape are quicker to read.
    const result = { value, problem, offset, isChanged };
    if (column.results.size < MOST_REMEMBERED) column.results.set(cell, result);
    return result;
  }

  return (row, { lat, lon, pair }, rowNumber) => {
    const found = typeOf(row, rowNumber);
    if (!found) return null;
    const { columns, copied, examined } = layoutOf(found);
    const attributes = {};
    const cells = copyCells(row, copied);
    const observation = {
      id: undefined,
      type: found.type.key,
      lat,
      lon,
      verified: false,
      attributes,
      // An object that is made with room for its keys is smaller and quicker.
      cells: undefined,
      sourceFile: undefined,
      createdAt: undefined,
    };

    if (pair[2]) observation.altitude = pair[2];
    if (pair[3]) observation.accuracyM = pair[3];
    for (let at = 0; at < examined.length; at++) {
      const column = examined[at];
      const cell = row[column.index];
      if (!cell) continue;
      if (column.read) {
        const text = column.join ? column.join(cell, row) : cell;
        const result = column.results.get(text) ?? readCell(column, text);
        if (result.problem) onRefused(column.index, result.problem, rowNumber);
        else {
          (column.isAttribute ? attributes : observation)[column.key] =
            result.value;
          if (result.offset && !isOwn) observation.tzOffsetMin = result.offset;
          if (!result.isChanged) continue;
        }
      } else if (column.isUnknownField)
        onRefused(column.index, { code: "unknownField" }, rowNumber);
      if (column.heading < 0) column.heading = headingIndex(column.index);
      while (cells.length < column.heading) cells.push("");
      cells[column.heading] = isGuarded ? unguardText(cell) : cell;
    }
    if (cells.length > 0) observation.cells = cells;
    return { observation, columns };
  };
}
