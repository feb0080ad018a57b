import { Platform, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

function CarriedSvg({ camera, live, size, testID, children }) {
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
    <Animated.View style={[styles.drawing, size, carried]}>
      <Svg testID={testID} {...size}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/** Fills the map, with its children placed from the centre. */
export function MapLayer({ children }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

/** An Svg drawn for `camera`, which `live` carries along until it is drawn again. On Android each is a bitmap of its `size`. */
export function Drawing(props) {
  const { x, y, scale } = props.camera;
  return (
    <MapLayer>
      {/* Keyed, so that a new drawing and its reset transform arrive in the same frame. */}
      <CarriedSvg key={`${x} ${y} ${scale}`} {...props} />
    </MapLayer>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  // A browser would otherwise paint every path again for each frame of a drag.
  drawing: {
    position: "absolute",
    ...Platform.select({ web: { willChange: "transform" } }),
  },
});
