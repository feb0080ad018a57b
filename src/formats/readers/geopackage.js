import { valueText } from "../../catalog/fieldKinds";
import { Cancelled } from "../../utils/progress";
import { withUnixLines } from "../../utils/text";
import { UserError } from "../../utils/UserError";
import { knownSystem } from "../coordinateSystems";
import { viewOf } from "../streams";
import { chosenLayer, distinctHeaders, withSample } from "./table";

const ROWS_AT_ONCE = 400;
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];

export const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

/** `[x, y, z]` from well-known binary, undefined for an empty point, or null for any other geometry. */
function pointAt(view, at) {
  const isLittle = view.getUint8(at) === 1;
  const type = view.getUint32(at + 1, isLittle);
  if (type % 1000 === 4 && view.getUint32(at + 5, isLittle) === 1)
    return pointAt(view, at + 9);
  if (type % 1000 !== 1) return null;
  const point = [
    view.getFloat64(at + 5, isLittle),
    view.getFloat64(at + 13, isLittle),
  ];
  if (type === 1001 || type === 3001)
    point.push(view.getFloat64(at + 21, isLittle));
  return Number.isNaN(point[0]) ? undefined : point;
}

function pointOf(blob) {
  try {
    return blob
      ? pointAt(viewOf(blob), 8 + ENVELOPE_BYTES[(blob[3] >> 1) & 7])
      : undefined;
  } catch {
    // A geometry that is cut short.
    return null;
  }
}

function kindOf(type) {
  if (/bool/i.test(type)) return "boolean";
  return /int/i.test(type)
    ? "integer"
    : /real|float|double/i.test(type)
      ? "real"
      : "text";
}

/** Whole numbers come as text, since they may have more digits than a double. */
function selected({ name, type }) {
  if (/blob/i.test(type)) return `nullif(hex(${quoted(name)}), '')`;
  if (kindOf(type) === "boolean")
    return `CASE WHEN ${quoted(name)} THEN 'true' WHEN NOT ${quoted(name)} THEN 'false' END`;
  return kindOf(type) === "real"
    ? quoted(name)
    : `CAST(${quoted(name)} AS TEXT)`;
}

async function layersOf(database) {
  const layers = await database.all(
    `SELECT table_name AS name, column_name AS geometry, z, organization, organization_coordsys_id AS code, definition
     FROM gpkg_geometry_columns LEFT JOIN gpkg_spatial_ref_sys USING (srs_id)
     WHERE upper(geometry_type_name) IN ('POINT', 'MULTIPOINT', 'GEOMETRY') ORDER BY gpkg_geometry_columns.rowid`,
  );
  for (const layer of layers) {
    const columns = await database.all(
      `PRAGMA table_info(${quoted(layer.name)})`,
    );
    layer.isOurs = ["session", "captured_at_utc"].every((name) =>
      columns.some((column) => column.name === name),
    );
    layer.columns = columns.filter(
      ({ name, pk }) => name !== layer.geometry && !(pk && layer.isOurs),
    );
    const code = `${layer.organization}:${layer.code}`;
    layer.system = knownSystem(code)
      ? code
      : /\[/.test(layer.definition)
        ? layer.definition
        : "";
  }
  return layers;
}

async function* rowsOf(database, { name, geometry, columns }) {
  const list = [quoted(geometry), ...columns.map(selected)].map(
    (column, index) => `${column} AS c${index}`,
  );
  const [{ type }] = await database.all(
    "SELECT type FROM sqlite_master WHERE name = ?",
    [name],
  );
  for (let [last, count] = [Number.MIN_SAFE_INTEGER, 0]; ;) {
    // A view has no row ids to go on from.
    const rows = await database.all(
      type === "view"
        ? `SELECT ${list} FROM ${quoted(name)} LIMIT ${ROWS_AT_ONCE} OFFSET ${count}`
        : `SELECT _rowid_ AS last, ${list} FROM ${quoted(name)} WHERE _rowid_ > ${last} ORDER BY _rowid_ LIMIT ${ROWS_AT_ONCE}`,
    );
    if (rows.length === 0) return;
    [last, count] = [rows.at(-1).last, count + rows.length];
    yield rows;
  }
}

/** Runs `work(database)` on a file, and calls any failure of SQLite's damage. */
async function* withDatabase(file, work) {
  let database;
  try {
    database = await file.sqlite.open(file);
    yield* work(database);
  } catch (cause) {
    throw cause instanceof UserError || cause instanceof Cancelled
      ? cause
      : new UserError("notGeopackage", { name: file.name, cause });
  } finally {
    await database?.close();
  }
}

export async function readGeopackage(file, progress) {
  const { name } = file;
  let [all, chosen, rowCount] = [[], [], 0];
  await withDatabase(file, async function* find(database) {
    all = await layersOf(database);
    // Our own export has a layer for each type, and they are one survey.
    const isWhole =
      !file.layer &&
      all.every(({ isOurs, system }) => isOurs && system === all[0].system);
    chosen = all.filter(
      (layer) =>
        isWhole ||
        layer.name ===
          chosenLayer(
            all.map((each) => each.name),
            file,
          ),
    );
    for (const layer of chosen)
      rowCount += (
        await database.all(
          `SELECT count(*) AS count FROM ${quoted(layer.name)}`,
        )
      )[0].count;
  }).next();
  if (chosen.length === 0) throw new UserError("noPoints", { name });

  const kinds = new Map(
    chosen.flatMap(({ columns }) =>
      columns.map((column) => [column.name, kindOf(column.type)]),
    ),
  );
  if (chosen[0].z) kinds.set("geometry_z", "real");
  const names = [...kinds.keys()];

  const batches = (batchProgress) =>
    withDatabase(file, async function* read(database) {
      let before = 0;
      for (const layer of chosen) {
        const places = layer.columns.map((column, index) => ({
          at: names.indexOf(column.name),
          key: `c${index + 1}`,
        }));
        for await (const found of rowsOf(database, layer)) {
          await batchProgress(before / rowCount);
          const geometries = found.map(({ c0 }) => pointOf(c0));
          const rows = found.map((values, index) => {
            const row = [];
            places.forEach(({ at, key }) => {
              const value = values[key];
              row[at] =
                typeof value === "string"
                  ? withUnixLines(value).trim()
                  : valueText(value);
            });
            if (layer.z)
              row[names.length - 1] = valueText(geometries[index]?.[2] || null);
            return row;
          });
          yield {
            rows,
            geometries,
            rowNumbers: rows.map((_, index) => before + index + 1),
          };
          before += rows.length;
        }
      }
    });

  const choice = chosen.length === 1 && {
    layers: all.map((layer) => layer.name),
    layer: chosen[0].name,
  };
  const { system } = chosen[0];
  return withSample(
    {
      name,
      ...choice,
      system,
      headers: distinctHeaders(names),
      kinds: [...kinds.values()],
      rowCount,
      hasOwnEncoding: true,
      batches,
    },
    progress,
  );
}
