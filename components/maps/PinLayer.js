import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { metresPerPixel, project } from "../../src/map/mercator";
import { thinPoints } from "../../src/map/thinning";
import { groupBy } from "../../src/utils/collections";
import { usePalette } from "../theme";
import { MorePath, PinPath } from "./PinPath";

const placeOf = ({ x, y }) => `M${Math.round(x)} ${Math.round(y)}`;

/** The pins as seen by `camera`, carried along by `live` until they are drawn again. */
export const PinLayer = memo(function PinLayer({
  points,
  lookOf,
  circleM,
  ticked,
  camera,
  live,
  size,
}) {
  const palette = usePalette();
  const { pins, counts } = thinPoints(project(points), camera, size);
  const crowded = pins.filter((pin) => counts[pin.cell] > 1);

  const carried = useAnimatedStyle(() => {
    const now = live.get();
    return {
      transform: [
        { translateX: (camera.x - now.x) * now.scale },
        { translateY: (camera.y - now.y) * now.scale },
        { scale: now.scale / camera.scale },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, carried]}>
      <Svg testID="pins" width={size.width} height={size.height}>
        {circleM > 0 &&
          pins.map(({ index, x, y }) => (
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
        {[...groupBy(pins, (pin) => lookOf(points[pin.index]))].map(
          ([look, alike]) => (
            <PinPath key={look.id} look={look} places={alike.map(placeOf)} />
          ),
        )}
        {crowded.length > 0 && <MorePath places={crowded.map(placeOf)} />}
        {ticked?.length > 0 && (
          <Path
            testID="ticked-pins"
            fill="none"
            stroke={palette.accent}
            strokeWidth={3}
            d={thinPoints(project(ticked), camera, size)
              .pins.map(
                (pin) =>
                  `${placeOf(pin)}m-13 0a13 13 0 1 1 26 0a13 13 0 1 1-26 0`,
              )
              .join("")}
          />
        )}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { pointerEvents: "none" },
});
