import { Fragment, memo } from "react";
import { Circle, Path } from "react-native-svg";

import { marksInView } from "../../src/map/marks";
import { metresPerPixel, project } from "../../src/map/mercator";
import { outlineTiles } from "../../src/map/outlineTiles";
import { findSpots } from "../../src/map/thinning";
import { evenSample } from "../../src/utils/collections";
import { usePalette } from "../theme";
import { Drawing } from "./Drawing";
import { DotPath, PinPath } from "./PinPath";
import { TilePath } from "./TilePath";

const RING = "m-13 0a13 13 0 1 1 26 0a13 13 0 1 1-26 0";

function spotsOf(points, camera, size) {
  const { count, spotXs, spotYs } = findSpots(project(points), camera, size);
  return Array.from({ length: count }, (_, spot) => ({
    x: spotXs[spot],
    y: spotYs[spot],
  }));
}

/** A survey's own marks, in one Svg: outlines, the accuracy circle, dots and pins, and rings round the ticked ones. */
export const PinLayer = memo(function PinLayer({
  points,
  colouring,
  outlines,
  circleM,
  ticked,
  camera,
  live,
  size,
}) {
  const palette = usePalette();
  const { marks, dotPx } = marksInView(points, colouring, camera, size);
  return (
    <Drawing testID="pins" {...{ camera, live, size }}>
      {outlines?.length > 0 &&
        outlineTiles(outlines, camera, size).map((tile) => (
          <TilePath
            key={tile.id}
            testID="outline"
            d={tile.path}
            stroke={palette.map.outline}
            width={2}
            {...{ tile, camera, size }}
          />
        ))}
      {circleM > 0 &&
        spotsOf(points, camera, size).map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={circleM / metresPerPixel(camera.y, camera.scale)}
            fill={palette.accent}
            fillOpacity={0.12}
            stroke={palette.accent}
          />
        ))}
      {marks.map(({ look, dots, pins, hollowPins }, index) => (
        <Fragment key={index}>
          <DotPath colour={look.colour} size={dotPx} places={dots} />
          <PinPath look={look} places={hollowPins} isHollow />
          <PinPath look={look} places={pins} />
        </Fragment>
      ))}
      {ticked?.length > 0 && (
        <Path
          testID="ticked-pins"
          fill="none"
          stroke={palette.accent}
          strokeWidth={3}
          d={evenSample(spotsOf(ticked, camera, size), 1000)
            .map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}${RING}`)
            .join("")}
        />
      )}
    </Drawing>
  );
});
