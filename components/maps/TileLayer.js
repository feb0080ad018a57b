import { Image } from "expo-image";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { TILE_PX, tilesInView } from "../../src/map/tiles";

// Each tile places itself from the live camera, so it never jumps or reloads at a redraw.
const Tile = memo(function Tile({ uri, headers, x, y, side, live }) {
  const source = useMemo(() => ({ uri, headers }), [uri, headers]);
  const placed = useAnimatedStyle(() => {
    const camera = live.get();
    return {
      transform: [
        { translateX: (x - camera.x) * camera.scale },
        { translateY: (y - camera.y) * camera.scale },
        // Half a pixel of overlap hides the seams.
        { scale: (side * camera.scale + 0.5) / TILE_PX },
      ],
    };
  });
  return (
    <Animated.View style={[styles.tile, placed]}>
      <Image
        source={source}
        accessibilityLabel=""
        cachePolicy="memory-disk"
        style={styles.image}
      />
    </Animated.View>
  );
});

export function TileLayer({ tiles, camera, live, size }) {
  const { colors, dark } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {tilesInView(tiles.template, camera, size).map(({ id, ...tile }) => (
        <Tile key={id} {...tile} headers={tiles.headers} live={live} />
      ))}
      {dark && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  tile: { position: "absolute", width: TILE_PX, height: TILE_PX },
  image: { flex: 1 },
});
