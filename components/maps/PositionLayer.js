import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { eastOf, metresPerPixel, projectOne } from "../../src/map/mercator";
import { usePalette } from "../theme";
import { MapLayer } from "./Drawing";

const RING_PX = 200;
const DOT_PX = 18;

/** Where the user stands, with a ring for its accuracy. They are plain views, so a new fix redraws no Svg. */
export function PositionLayer({ fix, isStale, live }) {
  const palette = usePalette();
  const { x, y } = projectOne(fix);
  const worldRadius = fix.accuracyM / metresPerPixel(y, 1);
  const backgroundColor = isStale ? palette.unknown : palette.map.position;
  const placed = useAnimatedStyle(() => {
    const camera = live.get();
    return {
      transform: [
        { translateX: eastOf(x, camera.x) * camera.scale },
        { translateY: (y - camera.y) * camera.scale },
      ],
    };
  });
  const sized = useAnimatedStyle(() => ({
    transform: [
      { scale: Math.min((2 * worldRadius * live.get().scale) / RING_PX, 40) },
    ],
  }));
  return (
    <MapLayer>
      <Animated.View style={[styles.centre, placed]}>
        <Animated.View
          testID="my-accuracy"
          style={[styles.ring, { backgroundColor }, sized]}
        />
        <View
          testID={isStale ? "my-stale-position" : "my-position"}
          style={[
            styles.dot,
            { backgroundColor, borderColor: palette.inverse },
          ]}
        />
      </Animated.View>
    </MapLayer>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: "center", justifyContent: "center" },
  ring: {
    position: "absolute",
    width: RING_PX,
    height: RING_PX,
    borderRadius: RING_PX,
    opacity: 0.18,
  },
  dot: { width: DOT_PX, height: DOT_PX, borderRadius: DOT_PX, borderWidth: 3 },
});
