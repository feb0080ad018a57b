import { valueText } from "../../catalog/fieldKinds";
import { widerKind } from "../../catalog/survey";
import { isObject, withUnixLines } from "../../utils/text";
import { checkWidth, distinctHeaders, withSample } from "./table";

// What GeoJSON, GPX and KML share: features, any of which may bring a new property.

/** Starts a text that stands for a number whose digits must be kept as they are. */
export const NUMBER_MARK = "\u0001";

const MOST_KEPT_CHARACTERS = 35e6;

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

/** A point's coordinates: none if there is no geometry, or null if it is not a point. */
function coordinatesOf(geometry) {
  if (!geometry) return [];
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

/** A table from `runs(progress)`, which yields lists of GeoJSON features. It is run through here for the columns, and again only if it is too large to keep. */
export async function featureTable({ name }, runs, progress) {
  const columns = new Map();
  const kinds = [];
  let rowCount = 0;

  function rowOf(feature) {
    const row = [];
    forEachValue(feature, (key, value) => {
      let index = columns.get(key);
      if (index === undefined)
        checkWidth(columns.set(key, (index = columns.size)).size, name);
      if (value !== null && value !== "" && kinds[index] !== "text")
        kinds[index] = widerKind(kinds[index], kindOf(value));
      row[index] = value === null ? "" : cellText(value);
    });
    return row;
  }

  async function* readBatches(batchProgress) {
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

  // As JSON, which is several times smaller than the rows themselves.
  let [kept, keptLength] = [[], 0];
  for await (const batch of readBatches(progress)) {
    rowCount += batch.rows.length;
    kept?.push(JSON.stringify(batch));
    if (kept && (keptLength += kept.at(-1).length) > MOST_KEPT_CHARACTERS)
      kept = null;
  }

  async function* keptBatches(batchProgress) {
    for (const [index, text] of kept.entries()) {
      await batchProgress(index / kept.length);
      yield JSON.parse(text);
    }
  }

  const batches = kept ? keptBatches : readBatches;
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
