import GeoJSONVT from "geojson-vt";

import { weakMemo } from "../utils/memo";
import { TILE_UNITS, tilePath } from "./tilePaths";
import { tilesInView } from "./tiles";

const indexOf = weakMemo(
  (outlines) =>
    new GeoJSONVT(
      {
        type: "MultiLineString",
        coordinates: outlines.flatMap(({ lines }) => lines),
      },
      { maxZoom: 22, indexMaxZoom: 0, extent: TILE_UNITS, buffer: 0 },
    ),
);

/** The outlines under a view, clipped and simplified, as tiles with a `path`. */
export const outlineTiles = (outlines, camera, size) =>
  tilesInView({ maxZoom: 22, isVector: true }, camera, size).flatMap((tile) => {
    const lines =
      indexOf(outlines)
        .getTile(tile.z, tile.x, tile.y)
        ?.features.flatMap(({ geometry }) => geometry) ?? [];
    return lines.length > 0
      ? {
          ...tile,
          path: tilePath(lines.map((line) => line.map(([x, y]) => ({ x, y })))),
        }
      : [];
  });
