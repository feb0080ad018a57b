import { valueText } from "../catalog/fieldKinds";
import { widerKind } from "../catalog/survey";
import { isObject, withUnixLines } from "../utils/text";
import { UserError } from "../utils/UserError";
import { streamJsonArray } from "./jsonStream";
import { addToSample, checkWidth, distinctHeaders } from "./tableLimits";

const WGS84 = /CRS:?84|\b(4326|4979)$/i;

function cellText(value) {
  if (typeof value === "string") return withUnixLines(value).trim();
  return typeof value === "object" ? JSON.stringify(value) : valueText(value);
}

function kindOf(value) {
  if (typeof value === "number")
    return Number.isInteger(value) ? "integer" : "real";
  return typeof value === "string"
    ? "text"
    : typeof value === "boolean"
      ? "boolean"
      : "json";
}

/** A point's coordinates, undefined if there is no geometry, or null if it is not a point. */
function coordinatesOf(geometry) {
  if (!geometry) return undefined;
  // GIS tools often write a lone point as a MultiPoint.
  const isLone =
    geometry.type === "MultiPoint" && geometry.coordinates?.length === 1;
  const coordinates = isLone
    ? geometry.coordinates[0]
    : geometry.type === "Point" && geometry.coordinates;
  return Array.isArray(coordinates) ? coordinates : null;
}

/** The whole file is read once here, since any feature may bring a new property. */
export async function readGeojson(file, progress) {
  const { name } = file;
  const columns = new Map();
  const kinds = [];
  let lone = null;

  function forEachValue(feature, visit) {
    const properties = isObject(feature?.properties) ? feature.properties : {};
    for (const key in properties) visit(key, properties[key]);
    const id = feature?.id ?? null;
    if (id !== null && id !== properties.id)
      visit("id" in properties ? "feature_id" : "id", id);
    const altitude = coordinatesOf(feature?.geometry)?.[2] ?? null;
    if (altitude !== null && altitude !== properties.altitude)
      visit("altitude" in properties ? "geometry_z" : "altitude", altitude);
  }

  function noteColumn(key, value) {
    if (!columns.has(key))
      checkWidth(columns.set(key, columns.size).size, name);
    if (value === null || value === "") return;
    const index = columns.get(key);
    kinds[index] = widerKind(kinds[index], kindOf(value));
  }

  function rowOf(feature) {
    const row = [];
    forEachValue(
      feature,
      (key, value) =>
        (row[columns.get(key)] = value === null ? "" : cellText(value)),
    );
    return row;
  }

  const batchOf = (features, before) => ({
    rows: features.map(rowOf),
    rowNumbers: features.map((_, index) => before + index + 1),
    geometries: features.map((feature) => coordinatesOf(feature?.geometry)),
  });

  const sample = { rows: [], rowNumbers: [], geometries: [] };
  let rowCount = 0;
  let hasRoom = true;
  for await (const { items, rest } of streamJsonArray(
    file,
    "features",
    progress,
  )) {
    if (!items) {
      lone = rest?.type === "Feature" ? [rest] : [];
      if (lone.length === 0 && !Array.isArray(rest?.features))
        throw new UserError("notGeojson", { name });
      const crs = rest.crs?.properties?.name;
      if (typeof crs === "string" && !WGS84.test(crs))
        throw new UserError("otherCrs", { name, crs: crs.slice(0, 60) });
    }
    const features = items ?? lone;
    features.forEach((feature) => forEachValue(feature, noteColumn));
    hasRoom &&= addToSample(sample, batchOf(features, rowCount), columns.size);
    rowCount += features.length;
  }

  return {
    kind: "table",
    name,
    headers: distinctHeaders([...columns.keys()]),
    kinds,
    ...sample,
    rowCount,
    isSampled: sample.rows.length < rowCount,
    async *batches(batchProgress) {
      let before = 0;
      for await (const { items = lone } of streamJsonArray(
        file,
        "features",
        batchProgress,
      )) {
        yield batchOf(items, before);
        before += items.length;
      }
    },
  };
}
