import { Image } from "expo-image";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { TILE_PX } from "../../src/map/tiles";
import { usePalette } from "../theme";
import { MapLayer } from "./Drawing";

// Each tile places itself from the live camera, so it never jumps or reloads at a redraw.
const Tile = memo(function Tile({
  id,
  uri,
  headers,
  left,
  top,
  side,
  live,
  onError,
}) {
  const source = useMemo(() => ({ uri, headers }), [uri, headers]);
  const placed = useAnimatedStyle(() => {
    const camera = live.get();
    return {
      transform: [
        { translateX: (left + side / 2 - camera.x) * camera.scale },
        { translateY: (top + side / 2 - camera.y) * camera.scale },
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
        cachePolicy={headers ? "memory-disk" : "none"}
        onError={() => onError?.(id)}
        style={styles.image}
      />
    </Animated.View>
  );
});

/** Raster `tiles`, each with its `uri`. They are dimmed in the dark theme. */
export function TileLayer({ tiles, headers, live, onError }) {
  const { map } = usePalette();
  return (
    <MapLayer>
      {tiles.map(({ id, attempt, uri, left, top, side }) => (
        <Tile
          key={`${id} ${attempt}`}
          {...{ id, uri, left, top, side, headers, live, onError }}
        />
      ))}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: map.veil }]} />
    </MapLayer>
  );
}

const styles = StyleSheet.create({
  tile: { position: "absolute", width: TILE_PX, height: TILE_PX },
  image: { flex: 1 },
});
