import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { oneLook } from "../../src/map/marks";
import { RADIUS, usePalette } from "../theme";
import { MapSurface } from "./MapSurface";

/**
 * `points` in a `colouring` (see marks.js) over the `baseMap`. With `onPick(points)` the map can be
 * moved and tapped; without, it is a picture. Give it `view` and `setView` for a camera that outlives it.
 */
export function PinMap({ children, ...props }) {
  const palette = usePalette();
  const [view, setView] = useState({});
  const frame = useRef(null);
  const [size, setSize] = useState(null);

  // A covered screen can measure as nothing, which must not lose the view.
  const resize = ({ width, height }) =>
    setSize((old) =>
      width > 0 && height > 0 && (old?.width !== width || old.height !== height)
        ? { width, height }
        : old,
    );

  // onLayout comes a frame later, which would show an empty map first.
  useLayoutEffect(
    () => resize(frame.current?.getBoundingClientRect?.() ?? {}),
    [],
  );

  return (
    <View
      ref={frame}
      testID="map"
      onLayout={(event) => resize(event.nativeEvent.layout)}
      style={[styles.frame, { backgroundColor: palette.mapGround }]}
    >
      {size && <MapSurface {...{ view, setView, size }} {...props} />}
      {children}
    </View>
  );
}

/** The small map of a card, with all its pins alike. */
export function MapInset({
  height = 180,
  shape = "circle",
  colour = "blue",
  ...props
}) {
  const palette = usePalette();
  const colouring = useMemo(
    () => oneLook(shape, palette.pins[colour]),
    [shape, palette, colour],
  );
  return (
    <View style={[styles.inset, { height, borderColor: palette.hairline }]}>
      <PinMap {...props} colouring={colouring} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  inset: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: "hidden",
  },
});
