import { memo } from "react";
import { G, Text as SvgText } from "react-native-svg";

import { labelsInView } from "../../src/map/labels";
import { metresPerPixel } from "../../src/map/mercator";
import { RADIANS } from "../../src/utils/geometry";
import { FONT, usePalette } from "../theme";
import { Drawing } from "./Drawing";
import { TilePath } from "./TilePath";

/** From the bottom up: `[style, how to draw it]`. Roads grow toward their true width. */
function drawingOrder(colours, camera) {
  const wide = (metres, least, most) =>
    Math.min(
      Math.max(metres / metresPerPixel(camera.y, camera.scale), least),
      most,
    );
  return [
    ["otherArea", { fill: colours.building, fillOpacity: 0.5 }],
    ["park", { fill: colours.park }],
    ["water", { fill: colours.water }],
    ["stream", { stroke: colours.water, width: wide(3, 1, 8) }],
    ["building", { fill: colours.building }],
    ["otherLine", { stroke: colours.line, width: 1 }],
    ["rail", { stroke: colours.line, width: wide(1, 0.6, 2) }],
    ["path", { stroke: colours.road, width: wide(1.5, 0.5, 4) }],
    ["road", { stroke: colours.road, width: wide(6, 0.9, 26) }],
    ["majorRoad", { stroke: colours.majorRoad, width: wide(11, 1.8, 40) }],
  ];
}

/** Vector tiles in one Svg. Each style is drawn for all tiles before the next, so their overlaps need no clipping. */
export const VectorLayer = memo(function VectorLayer({
  tiles,
  camera,
  size,
  live,
}) {
  const { map: colours, mapGround } = usePalette();
  return (
    <Drawing testID="streets" {...{ camera, size, live }}>
      {drawingOrder(colours, camera).flatMap(([style, paint]) =>
        tiles.map(
          (tile) =>
            tile.paths[style] && (
              <TilePath
                key={style + tile.id}
                testID={style}
                d={tile.paths[style]}
                {...{ tile, camera, size }}
                {...paint}
              />
            ),
        ),
      )}
      {labelsInView(tiles, camera, size).map(({ name, x, y, angle }) => (
        <G
          key={name}
          transform={`translate(${x} ${y}) rotate(${angle / RADIANS})`}
          fontFamily={`${FONT.body}, sans-serif`}
          fontSize={12}
          textAnchor="middle"
        >
          <SvgText
            y={4}
            stroke={mapGround}
            strokeWidth={3}
            strokeLinejoin="round"
          >
            {name}
          </SvgText>
          <SvgText y={4} fill={colours.name}>
            {name}
          </SvgText>
        </G>
      ))}
    </Drawing>
  );
});
