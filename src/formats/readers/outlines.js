import {
  cornersIn,
  isValidLine,
  MAX_OUTLINE_CORNERS,
} from "../../catalog/outline";
import { groupBy } from "../../utils/collections";
import { rounded } from "../../utils/numbers";
import { hashOf } from "../../utils/text";
import { UserError } from "../../utils/UserError";
import { openSystem, WGS84 } from "../coordinateSystems";
import { inspectFile, isJson, isKml } from "../readFile";
import { geojsonFeatures } from "./geojson";
import { kmlFeatures } from "./kml";

// How deep each geometry nests its lines.
const DEPTHS = {
  LineString: 0,
  MultiLineString: 1,
  Polygon: 1,
  MultiPolygon: 2,
};

const partsOf = (geometry) =>
  Array.isArray(geometry?.geometries)
    ? geometry.geometries.flatMap(partsOf)
    : geometry?.type in DEPTHS
      ? [geometry]
      : [];

/** The lines and areas of a GeoJSON, KML or KMZ file, with at most `room` corners. */
export async function readOutlines(picked, room, progress) {
  const file = await inspectFile(picked);
  const { name } = file;
  let system = WGS84;
  const runs = isKml(file)
    ? kmlFeatures(file, progress)
    : isJson(file)
      ? geojsonFeatures(file, progress, (found) => (system = found))
      : [];

  const found = [];
  let corners = 0;
  for await (const features of runs) {
    for (const feature of features) {
      const [, title] =
        Object.entries(feature?.properties ?? {}).find(
          ([key, value]) =>
            value && /^(name|nom|nombre|nome|title|label)$/i.test(key),
        ) ?? [];
      for (const [isArea, parts] of groupBy(
        partsOf(feature?.geometry),
        ({ type }) => type.endsWith("Polygon"),
      )) {
        const lines = parts
          .flatMap(({ type, coordinates }) => [coordinates].flat(DEPTHS[type]))
          .filter((line) => line?.length > 1);
        if (lines.length > 0)
          found.push({
            name: String(title ?? `${name} ${found.length + 1}`).slice(0, 80),
            file: name,
            isArea,
            lines,
          });
        if ((corners += cornersIn([{ lines }])) > room)
          throw new UserError("tooManyCorners", {
            name,
            limit: MAX_OUTLINE_CORNERS,
          });
      }
    }
  }
  if (found.length === 0) throw new UserError("noOutlines", { name });

  const { toDegrees = (corner) => corner } = openSystem(system);
  return found.map((outline) => {
    const lines = outline.lines.map((line) =>
      Array.from(line, (corner) =>
        toDegrees([corner?.[0], corner?.[1]]).map((degrees) =>
          rounded(degrees, 7),
        ),
      ),
    );
    if (!lines.every(isValidLine))
      throw new UserError("outlinesNotInDegrees", { name });
    return { ...outline, id: String(hashOf(outline.name + lines)), lines };
  });
}
