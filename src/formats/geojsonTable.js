import { valueText } from "../catalog/fieldKinds";
import { Refusal } from "../utils/Refusal";
import { isObject, parseJson, withUnixLines } from "../utils/text";
import { refuseIfOwnFile } from "./ownFiles";
import {
  checkLimit,
  distinctHeaders,
  MAX_COLUMNS,
  MAX_ROWS,
} from "./tableLimits";

const WGS84 = /CRS:?84|\b(4326|4979)$/i;

function cellText(value) {
  if (typeof value === "string") return withUnixLines(value).trim();
  return typeof value === "object" ? JSON.stringify(value) : valueText(value);
}

function featuresOf(text, name) {
  const json = parseJson(text);
  refuseIfOwnFile(json, name);
  const features = json?.type === "Feature" ? [json] : json?.features;
  if (!Array.isArray(features)) {
    throw new Refusal(
      `${name} is ${json === undefined ? "not valid JSON. It may be incomplete" : "not a GeoJSON FeatureCollection"}.`,
    );
  }
  const crs = json.crs?.properties?.name;
  if (typeof crs === "string" && !WGS84.test(crs)) {
    throw new Refusal(
      `${name} is projected or on another datum (${crs.slice(0, 60)}). Save it again from your GIS as WGS84 (EPSG:4326).`,
    );
  }
  checkLimit(features.length, MAX_ROWS, "features", name);
  return features;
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

export function geojsonTable(text, name) {
  const columns = new Map();
  const geometries = [];

  function put(row, key, value) {
    let index = columns.get(key);
    if (index === undefined) {
      columns.set(key, (index = columns.size));
      checkLimit(columns.size, MAX_COLUMNS, "properties", name);
    }
    row[index] = value === null ? "" : cellText(value);
  }

  const rows = featuresOf(text, name).map((feature) => {
    const properties = isObject(feature?.properties) ? feature.properties : {};
    const coordinates = coordinatesOf(feature?.geometry);
    const row = [];
    for (const key in properties) put(row, key, properties[key]);
    const { id = null } = feature ?? {};
    if (id !== null && id !== properties.id)
      put(row, "id" in properties ? "feature_id" : "id", id);
    const altitude = coordinates?.[2] ?? null;
    if (altitude !== null && altitude !== properties.altitude)
      put(row, "altitude" in properties ? "geometry_z" : "altitude", altitude);
    geometries.push(coordinates);
    return row;
  });
  return {
    name,
    headers: distinctHeaders([...columns.keys()]),
    rows,
    rowNumbers: rows.map((_, index) => index + 1),
    geometries,
  };
}
