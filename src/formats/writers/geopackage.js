import { EMPTY_TALLY, tallyWith } from "../../catalog/tally";
import { Cancelled, stepOf } from "../../utils/progress";
import { claimName } from "../../utils/text";
import { UserError } from "../../utils/UserError";
import { quoted } from "../readers/geopackage";
import { chunksOf } from "../streams";
import { layersByType } from "./layers";

// GeoPackage 1.3: its three required tables, and a table of points for each type.

const VALUES_AT_ONCE = 4000;

const WGS84_WKT =
  'GEOGCS["WGS 84",DATUM["WGS_1984",SPHEROID["WGS 84",6378137,298.257223563,AUTHORITY["EPSG","7030"]],AUTHORITY["EPSG","6326"]],PRIMEM["Greenwich",0,AUTHORITY["EPSG","8901"]],UNIT["degree",0.0174532925199433,AUTHORITY["EPSG","9122"]],AXIS["Latitude",NORTH],AXIS["Longitude",EAST],AUTHORITY["EPSG","4326"]]';

const SET_UP = [
  "PRAGMA application_id = 0x47504B47",
  "PRAGMA user_version = 10300",
  "BEGIN",
  `CREATE TABLE gpkg_spatial_ref_sys (srs_name TEXT NOT NULL, srs_id INTEGER NOT NULL PRIMARY KEY,
    organization TEXT NOT NULL, organization_coordsys_id INTEGER NOT NULL, definition TEXT NOT NULL, description TEXT)`,
  `INSERT INTO gpkg_spatial_ref_sys VALUES ('Undefined Cartesian SRS', -1, 'NONE', -1, 'undefined', NULL),
    ('Undefined geographic SRS', 0, 'NONE', 0, 'undefined', NULL), ('WGS 84 geodetic', 4326, 'EPSG', 4326, '${WGS84_WKT}', NULL)`,
  `CREATE TABLE gpkg_contents (table_name TEXT NOT NULL PRIMARY KEY, data_type TEXT NOT NULL, identifier TEXT UNIQUE,
    description TEXT DEFAULT '', last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')),
    min_x DOUBLE, min_y DOUBLE, max_x DOUBLE, max_y DOUBLE, srs_id INTEGER REFERENCES gpkg_spatial_ref_sys(srs_id))`,
  `CREATE TABLE gpkg_geometry_columns (table_name TEXT NOT NULL UNIQUE REFERENCES gpkg_contents(table_name),
    column_name TEXT NOT NULL, geometry_type_name TEXT NOT NULL, srs_id INTEGER NOT NULL REFERENCES gpkg_spatial_ref_sys(srs_id),
    z TINYINT NOT NULL, m TINYINT NOT NULL, PRIMARY KEY (table_name, column_name))`,
];

// "GP", version 0, little-endian with no envelope, system 4326; then a little-endian point.
const POINT_START = [0x47, 0x50, 0, 1, 0xe6, 0x10, 0, 0, 1, 1, 0, 0, 0];

function pointBlob({ lat, lon }) {
  const blob = new Uint8Array(POINT_START.length + 16);
  blob.set(POINT_START);
  const view = new DataView(blob.buffer);
  view.setFloat64(POINT_START.length, lon, true);
  view.setFloat64(POINT_START.length + 8, lat, true);
  return blob;
}

const KEPT_TYPES = [
  { type: "BOOLEAN", kinds: ["boolean"], fits: /^(true|false)$/ },
  { type: "INTEGER", kinds: ["integer"], fits: /^-?(0|[1-9]\d{0,17})$/ },
  {
    type: "REAL",
    kinds: ["integer", "real"],
    fits: /^-?(0|[1-9]\d{0,14})(\.\d+)?$/,
  },
];

/** A kept column has its kind only if every cell fits it. */
function sqlTypeOf({ kind, whole, isKept, get }, observations) {
  if (!isKept)
    return whole
      ? "INTEGER"
      : ({ number: "REAL", boolean: "BOOLEAN", time: "DATETIME" }[kind] ??
          "TEXT");
  const holds = ({ kinds, fits }) =>
    kinds.includes(kind) &&
    observations.every(
      (observation) => !get(observation) || fits.test(get(observation)),
    );
  return KEPT_TYPES.find(holds)?.type ?? "TEXT";
}

function sqlValue(value, sqlType) {
  if (value === undefined) return null;
  if (sqlType === "BOOLEAN") return Number(String(value) === "true");
  return sqlType === "REAL" ? Number(value) : value;
}

async function writeLayer(database, { type, observations, columns }, progress) {
  const taken = new Set(columns.map(({ name }) => name.toLowerCase()));
  const [key, geometry] = ["fid", "geom"].map((name) =>
    claimName(name, taken, "_"),
  );
  // The standard keeps names that begin so for itself.
  const table = type.key.replace(/^gpkg/, "type_gpkg");
  const sqlTypes = [];
  for (const column of columns) {
    await progress(0);
    sqlTypes.push(sqlTypeOf(column, observations));
  }
  await database.run(
    `CREATE TABLE ${quoted(table)} (${key} INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL, ${geometry} POINT, ${columns.map(({ name }, index) => `${quoted(name)} ${sqlTypes[index]}`)})`,
  );
  const [south, west, north, east] = tallyWith(
    EMPTY_TALLY,
    observations,
  ).bounds;
  await database.run(
    "INSERT INTO gpkg_contents (table_name, data_type, identifier, description, min_x, min_y, max_x, max_y, srs_id) VALUES (?, 'features', ?, ?, ?, ?, ?, ?, 4326)",
    [table, table, type.builtIn ? "" : type.name, west, south, east, north],
  );
  await database.run(
    "INSERT INTO gpkg_geometry_columns VALUES (?, ?, 'POINT', 4326, 0, 0)",
    [table, geometry],
  );

  const rowsAtOnce = Math.ceil(VALUES_AT_ONCE / columns.length);
  for (let start = 0; start < observations.length; start += rowsAtOnce) {
    await progress(start / observations.length);
    const rows = observations.slice(start, start + rowsAtOnce);
    const values = [];
    for (const row of rows) {
      values.push(pointBlob(row));
      columns.forEach(({ get }, index) =>
        values.push(sqlValue(get(row), sqlTypes[index])),
      );
    }
    await database.run(
      `INSERT INTO ${quoted(table)} VALUES ${rows.map(() => `(NULL, ?${", ?".repeat(columns.length)})`)}`,
      values,
    );
  }
}

export async function writeGeopackage(contents, append, progress) {
  const layers = layersByType(contents);
  let database;
  try {
    database = await contents.sqlite.create();
    for (const statement of SET_UP) await database.run(statement);
    for (const [index, layer] of layers.entries())
      await writeLayer(database, layer, stepOf(progress, index, layers.length));
    await database.run("COMMIT");
    for await (const bytes of chunksOf(
      await database.finish(),
      () => progress(1),
      { step: 1e6 },
    ))
      append(bytes);
  } catch (cause) {
    throw cause instanceof UserError || cause instanceof Cancelled
      ? cause
      : new UserError("exportFailed", { cause });
  } finally {
    await database?.discard();
  }
}
