import { valueText } from "../../catalog/fieldKinds";
import { widerKind } from "../../catalog/survey";
import { isObject, withUnixLines } from "../../utils/text";
import { checkWidth, distinctHeaders, withSample } from "./table";

// What GeoJSON, GPX and KML share: features, any of which may bring a new property.

/** Starts a text that stands for a number whose digits must be kept as they are. */
export const NUMBER_MARK = "\u0001";

function cellText(value) {
  if (typeof value === "string")
    return value[0] === NUMBER_MARK
      ? value.slice(1)
      : withUnixLines(value).trim();
  return typeof value === "object"
    ? JSON.stringify(value).replace(/"\\u0001([^"]*)"/g, "$1")
    : valueText(value);
}

function kindOf(value) {
  if (typeof value === "number")
    return Number.isInteger(value) ? "integer" : "real";
  if (typeof value !== "string")
    return typeof value === "boolean" ? "boolean" : "json";
  return value[0] !== NUMBER_MARK
    ? "text"
    : value.includes(".")
      ? "real"
      : "integer";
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

const STANDARD_MEMBERS = new Set([
  "type",
  "id",
  "properties",
  "geometry",
  "bbox",
]);

function forEachLeaf(value, path, visit) {
  if (!isObject(value) || path.length > 200) return visit(path, value);
  for (const key in value) forEachLeaf(value[key], `${path}.${key}`, visit);
}

function forEachValue(feature, visit) {
  if (!isObject(feature)) return;
  const properties = isObject(feature.properties) ? feature.properties : {};
  for (const key in properties) visit(key, properties[key]);
  const { id = null } = feature;
  if (id !== null && id !== properties.id)
    visit("id" in properties ? "feature_id" : "id", id);
  // Programs write 0 for a height that they don't know.
  const altitude = coordinatesOf(feature.geometry)?.[2];
  if (altitude && altitude !== properties.altitude)
    visit("geometry_z", altitude);
  for (const key in feature)
    if (!STANDARD_MEMBERS.has(key))
      forEachLeaf(
        feature[key],
        key in properties ? `feature_${key}` : key,
        visit,
      );
}

/** A table from `runs(progress)`, which yields lists of GeoJSON features. It is run through once here, for the columns. */
export async function featureTable({ name }, runs, progress) {
  const columns = new Map();
  const kinds = [];
  let rowCount = 0;

  function noteColumn(key, value) {
    let index = columns.get(key);
    if (index === undefined)
      checkWidth(columns.set(key, (index = columns.size)).size, name);
    if (value !== null && value !== "" && kinds[index] !== "text")
      kinds[index] = widerKind(kinds[index], kindOf(value));
  }
  for await (const features of runs(progress)) {
    features.forEach((feature) => forEachValue(feature, noteColumn));
    rowCount += features.length;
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

  async function* batches(batchProgress) {
    let before = 0;
    for await (const features of runs(batchProgress)) {
      yield {
        rows: features.map(rowOf),
        rowNumbers: features.map((_, index) => before + index + 1),
        geometries: features.map((feature) => coordinatesOf(feature?.geometry)),
      };
      before += features.length;
    }
  }

  const headers = distinctHeaders([...columns.keys()]);
  return withSample(
    {
      name,
      headers,
      kinds,
      rowCount,
      metreColumn: columns.get("geometry_z"),
      batches,
    },
    () => progress(1),
  );
}
