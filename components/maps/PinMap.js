import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { areaInView, project } from "../../src/map/mercator";
import { pointsAt } from "../../src/map/thinning";
import { IconButton } from "../Button";
import { useTapGuard } from "../TapGuard";
import { Text } from "../Text";
import { RADIUS, usePalette } from "../theme";
import { PinLayer } from "./PinLayer";
import { ScaleBar } from "./ScaleBar";
import { TileLayer } from "./TileLayer";
import { useMapCamera } from "./useMapCamera";

const LEAST_SPAN_M = 40;

function MapSurface({
  label,
  points,
  lookOf,
  circleM,
  ticked,
  tiles,
  onPick,
  onArea,
  size,
}) {
  const tapGuard = useTapGuard();
  const palette = usePalette();
  const { camera, live, drag, zoomBy, fit } = useMapCamera(
    project(points),
    size,
    circleM ? circleM * 3.5 : LEAST_SPAN_M,
  );
  useEffect(() => onArea?.(areaInView(camera, size)), [onArea, camera, size]);
  const plate = {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
  };

  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(10)
    .runOnJS(true)
    .onStart((event) => {
      const found = pointsAt(project(points), live.get(), size, event);
      if (found.length > 0)
        tapGuard.press("map", () =>
          onPick(found.map((index) => points[index])),
        );
    });

  const layers = (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {tiles && (
        <TileLayer tiles={tiles} camera={camera} live={live} size={size} />
      )}
      {/* Keyed, so that new pins and their reset transform arrive in the same frame. */}
      <PinLayer
        key={`${camera.x} ${camera.y} ${camera.scale}`}
        {...{ points, lookOf, circleM, ticked, camera, live, size }}
      />
    </View>
  );

  return (
    <>
      {onPick ? (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
          {layers}
        </GestureDetector>
      ) : (
        layers
      )}
      <View style={[styles.plate, styles.corner, plate]}>
        <ScaleBar camera={camera} />
        <Text
          kind="small"
          tone="muted"
          maxFontSizeMultiplier={1.3}
          style={styles.credit}
        >
          {tiles ? tiles.credit : "No base map"}
        </Text>
      </View>
      {onPick && (
        <View
          style={[
            styles.plate,
            styles.buttons,
            size.height < 230 && styles.sideways,
            plate,
          ]}
        >
          <IconButton
            repeats
            label="Zoom in"
            icon="plus"
            onPress={() => zoomBy(2)}
          />
          <IconButton
            repeats
            label="Zoom out"
            icon="minus"
            onPress={() => zoomBy(0.5)}
          />
          <IconButton
            label="Fit to points"
            icon="fit-to-screen-outline"
            onPress={fit}
          />
        </View>
      )}
    </>
  );
}

/**
 * Pins for `points` over tiles. `lookOf(point)`
 * gives one shared `{ id, shape, colour, isHollow }` for all like pins. With
 * `onPick(points)` the map can be moved and tapped; without, it is a picture.
 */
export function PinMap({ children, ...props }) {
  const palette = usePalette();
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
      {size && <MapSurface {...props} size={size} />}
      {children}
    </View>
  );
}

/** The small, still map of a card. */
export function MapInset({ height = 180, ...props }) {
  const palette = usePalette();
  return (
    <View style={[styles.inset, { height, borderColor: palette.hairline }]}>
      <PinMap {...props} />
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
  plate: { position: "absolute", borderWidth: 1, borderRadius: RADIUS.field },
  corner: {
    left: 8,
    bottom: 8,
    maxWidth: "58%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    pointerEvents: "none",
  },
  credit: { fontSize: 12, lineHeight: 15 },
  buttons: { top: 8, right: 8, borderRadius: RADIUS.button },
  sideways: { flexDirection: "row" },
});
