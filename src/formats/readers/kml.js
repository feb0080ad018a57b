import { withoutNulls } from "../../utils/collections";
import { decode, textsOf } from "../streams";
import { streamXml } from "../xmlStream";
import { featureTable, NUMBER_MARK } from "./features";

const NUMBER_TYPES = new Set([
  "int",
  "uint",
  "short",
  "ushort",
  "float",
  "double",
]);
const GEOMETRIES = {
  Point: "Point",
  LineString: "LineString",
  LinearRing: "Polygon",
  Track: "Track",
};

const pathOf = (text) =>
  text
    .trim()
    .replace(/\s*,\s*/g, ",")
    .split(/\s+/)
    .filter(Boolean)
    .map((tuple) => tuple.split(",").map(Number));

/** A KMZ may keep each layer in a document of its own. */
export const kmlPaths = (entries) =>
  [...entries.keys()].filter((path) => /^(?!__MACOSX).*\.kml$/i.test(path));

function featureOf({ own, data, geometries }) {
  // Our own export repeats, for Google Earth, what its data already holds.
  const isOurs = "session" in data && "captured_at_utc" in data;
  const properties = isOurs ? data : Object.assign(own, data);
  return {
    properties,
    geometry:
      geometries.length > 1
        ? { type: "GeometryCollection", geometries }
        : geometries[0],
  };
}

/** Yields the placemarks of a KML or KMZ file in lists, as GeoJSON features. */
export async function* kmlFeatures(file, progress) {
  const found = [];
  const path = [];
  const folders = [];
  const types = new Map();
  let [placemark, dataName] = [];

  function typed(text) {
    const type = types.get(dataName);
    if (type === "bool" && text) return /^(1|true)$/.test(text);
    return NUMBER_TYPES.has(type) && text ? NUMBER_MARK + text.trim() : text;
  }

  function addCoordinates(parent, points) {
    const type = GEOMETRIES[parent];
    if (path.includes("innerBoundaryIs"))
      placemark.geometries.at(-1)?.coordinates.push(points);
    else if (type)
      placemark.geometries.push({
        type,
        coordinates:
          { Point: points[0] ?? [], Polygon: [points] }[type] ?? points,
      });
  }

  const handlers = {
    open(name, attribute) {
      path.push(name);
      if (name === "Placemark")
        placemark = {
          own: withoutNulls({ folder: folders.at(-1) }),
          data: {},
          geometries: [],
        };
      else if (name === "Data" || name === "SimpleData")
        dataName = attribute("name");
      else if (name === "SimpleField")
        types.set(attribute("name"), attribute("type"));
      else if (name === "Folder") folders.push(undefined);
    },
    close(name, text) {
      path.pop();
      const parent = path[path.length - 1];
      if (name === "Folder") folders.pop();
      else if (name === "name" && parent === "Folder")
        folders[folders.length - 1] = text;
      if (!placemark) return;
      if (name === "SimpleData" || (name === "value" && parent === "Data"))
        placemark.data[dataName] = typed(text);
      else if (name === "coordinates") addCoordinates(parent, pathOf(text));
      else if (name === "Track") addCoordinates(name, []);
      else if (name === "when" && parent === "TimeStamp")
        placemark.own.time = text;
      else if (
        parent === "Placemark" &&
        ["name", "description", "address"].includes(name)
      )
        placemark.own[name] = text;
      else if (name === "Placemark") {
        found.push(featureOf(placemark));
        placemark = null;
      }
    },
  };
  const documents = file.entries
    ? kmlPaths(file.entries).map((name) =>
        decode(file.entries.get(name).chunks(progress), file),
      )
    : [textsOf(file, progress)];
  for (const texts of documents)
    for await (const _ of streamXml(texts, file.name, handlers))
      yield found.splice(0);
}

export const readKml = (file, progress) =>
  featureTable(file, (runProgress) => kmlFeatures(file, runProgress), progress);
