import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";

import { TILE_UNITS, tilePath } from "./tilePaths";

const [POINT, LINE] = [1, 2];
const GREEN =
  /park$|garden|grass|forest|wood|scrub|meadow|cemetery|grave|pitch|golf|playground|recreation|village_green|orchard|allotments|heath/;
const MAJOR_ROAD =
  /highway|major|medium|motorway|trunk|primary|secondary|tertiary/;
const FOOTPATH =
  /path|footway|steps|cycleway|track|bridleway|sidewalk|crossing/;
const RAIL = /rail|tram|transit|subway|funicular|narrow_gauge/;

function roadStyle(kind, { type, properties }) {
  const detail =
    properties.kind_detail ??
    properties["pmap:kind_detail"] ??
    properties.subclass;
  if (type !== LINE || /ferry|aerialway/.test(kind)) return null;
  if (RAIL.test(kind)) return "rail";
  if (FOOTPATH.test(kind) && detail !== "pedestrian") return "path";
  return MAJOR_ROAD.test(kind) ? "majorRoad" : "road";
}

// The layers of the Protomaps, OpenMapTiles and Shortbread schemas, then any other.
const LAYERS = [
  {
    names: /^(water|waterway|ocean|water_polygons|water_lines)$/,
    styleOf: (_, { type }) => (type === LINE ? "stream" : "water"),
  },
  {
    names: /^physical_line$/,
    styleOf: (kind) => /river|stream|canal/.test(kind) && "stream",
  },
  {
    names: /^(landuse|landcover|natural|land|park|sites)$/,
    styleOf: (kind, { type }) => type !== LINE && GREEN.test(kind) && "park",
  },
  {
    names: /^buildings?$/,
    styleOf: (kind) => kind !== "building_part" && "building",
  },
  {
    names: /^(roads|transit|transportation|streets)$/,
    styleOf: roadStyle,
    hasStreetNames: true,
  },
  { names: /^(transportation_name|street_labels)$/, hasStreetNames: true },
  { names: /^(places?|place_labels)$/, hasPlaceNames: true },
  {
    names:
      /^(earth|pois?|physical_point|boundar\w+|housenumber|addresses|aero\w+|mountain_peak|public_transport|ferries|aerialways|bridges|(dam|pier|street)_\w+|\w+_(name|labels?))$/,
    isSkipped: true,
  },
  {
    names: /^/,
    styleOf: (_, { type }) => (type === LINE ? "otherLine" : "otherArea"),
  },
];

/** Cuts a street into stretches that are straight enough to carry its name. */
function stretchesOf(name, line, factor) {
  const stretches = [];
  const gap = (from, to) =>
    Math.hypot(line[to].x - line[from].x, line[to].y - line[from].y);
  for (let start = 0, end = 1; end < line.length; start = end++) {
    let along = gap(start, end);
    while (
      end + 1 < line.length &&
      (along += gap(end, end + 1)) < 1.004 * gap(start, end + 1)
    )
      end++;
    stretches.push({
      name,
      from: line[start].mult(factor),
      to: line[end].mult(factor),
    });
  }
  return stretches;
}

/** A vector tile as `{ paths, streets, places }`: SVG path data for each style, and what can be named. */
export function readVectorTile(bytes) {
  const drawing = { paths: {}, streets: [], places: [] };
  for (const [layerName, layer] of Object.entries(
    new VectorTile(new PbfReader(bytes)).layers,
  )) {
    const { styleOf, hasStreetNames, hasPlaceNames, isSkipped } = LAYERS.find(
      ({ names }) => names.test(layerName),
    );
    const factor = TILE_UNITS / layer.extent;
    for (let index = 0; index < layer.length && !isSkipped; index++) {
      const feature = layer.feature(index);
      const {
        name,
        kind = feature.properties["pmap:kind"] ??
          feature.properties.class ??
          "",
      } = feature.properties;
      if (feature.type === POINT) {
        if (hasPlaceNames && name)
          drawing.places.push({
            name: String(name),
            ...feature.loadGeometry()[0][0].mult(factor),
          });
        continue;
      }
      const style = styleOf?.(kind, feature);
      const isNamed = hasStreetNames && name && !RAIL.test(kind);
      const lines = style || isNamed ? feature.loadGeometry() : [];
      if (style)
        drawing.paths[style] =
          (drawing.paths[style] ?? "") + tilePath(lines, layer.extent);
      if (isNamed)
        for (const line of lines)
          drawing.streets.push(...stretchesOf(String(name), line, factor));
    }
  }
  return drawing;
}
