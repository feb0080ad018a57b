import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { grouped } from "../../src/language/shownNumbers";
import { project } from "../../src/map/mercator";
import { pointsAt } from "../../src/map/thinning";
import { fileForView } from "../../src/map/tiles";
import { IconButton } from "../Button";
import { useTapGuard } from "../TapGuard";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { FileLayer } from "./FileLayer";
import { MapPlate } from "./MapPlate";
import { PinLayer } from "./PinLayer";
import { ScaleBar } from "./ScaleBar";
import { ServerLayer } from "./ServerLayer";
import { useMapCamera } from "./useMapCamera";

const LEAST_SPAN_M = 40;
const MOST_OFFERED = 6;
const SHORT_PX = 290;
// Fitted points keep clear of the scale, Add and the buttons: either beside those or below them.
const PADDINGS = {
  picture: [{ top: 24, right: 32, bottom: 60, left: 32 }],
  short: [{ top: 70, right: 20, bottom: 84, left: 20 }],
  tall: [
    { top: 72, right: 72, bottom: 88, left: 20 },
    { top: 216, right: 20, bottom: 88, left: 20 },
  ],
};

/** A map's layers and controls, once its size is known. See PinMap. */
export function MapSurface({
  label,
  points,
  baseMap,
  onPick,
  onShown,
  size,
  view,
  setView,
  renderLayer,
  button,
  ...marks
}) {
  const tapGuard = useTapGuard();
  const projected = project(points);
  const isShort = size.height < SHORT_PX;
  const map = useMapCamera({
    projected,
    size,
    view,
    setView,
    leastSpanM: marks.circleM ? marks.circleM * 3.5 : LEAST_SPAN_M,
    paddings: PADDINGS[!onPick ? "picture" : isShort ? "short" : "tall"],
  });
  const { camera, live } = map;
  const [isFailing, onFailing] = useState(false);
  const { server, files, tileOf } = baseMap;
  const file = fileForView(files, camera, size);
  useEffect(() => void onShown?.({ camera, size }), [onShown, camera, size]);

  function pick(event) {
    const { indexes, spotCount } = pointsAt(projected, live.get(), size, event);
    if (indexes.length > MOST_OFFERED && spotCount > 1) map.zoomAt(4, event);
    else if (indexes.length > 0) onPick(indexes.map((index) => points[index]));
  }
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(10)
    .runOnJS(true)
    .onStart((event) => tapGuard.press("map", () => pick(event)));

  const layers = (
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      {file && (
        <FileLayer
          key={file.id}
          {...{ file, tileOf, camera, live, size, onFailing }}
        />
      )}
      {!file && server && (
        <ServerLayer {...{ server, camera, live, size, onFailing }} />
      )}
      <PinLayer {...marks} {...{ points, camera, live, size }} />
      {renderLayer?.(map)}
    </View>
  );

  return (
    <>
      {onPick ? (
        <GestureDetector gesture={Gesture.Race(map.drag, tap)}>
          {layers}
        </GestureDetector>
      ) : (
        layers
      )}
      <MapPlate corner="bottomLeft">
        <ScaleBar camera={camera} />
        {[
          (file ?? server)?.credit ?? t`No base map`,
          isFailing && t`The base map is not loading`,
        ]
          .filter(Boolean)
          .map((text) => (
            <Text
              key={text}
              kind="small"
              tone="muted"
              maxFontSizeMultiplier={1.3}
              style={styles.credit}
            >
              {text}
            </Text>
          ))}
      </MapPlate>
      {onPick && (
        <MapPlate corner="topRight" style={isShort && styles.sideways}>
          <IconButton
            repeats
            label={t`Zoom in`}
            icon="plus"
            onPress={() => map.zoomBy(2)}
          />
          <IconButton
            repeats
            label={t`Zoom out`}
            icon="minus"
            onPress={() => map.zoomBy(0.5)}
          />
          <IconButton
            label={t`Fit to points`}
            icon="fit-to-screen-outline"
            onPress={() => setView({})}
          />
          {button}
        </MapPlate>
      )}
      {map.outside > 0 && (
        <MapPlate corner="topLeft">
          <Tappable
            onPress={() => setView({ withStrays: true })}
            style={styles.outside}
          >
            <Text
              kind="tag"
              tone="accent"
            >{t`Show ${grouped(map.outside)} far away`}</Text>
          </Tappable>
        </MapPlate>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { fontSize: 12, lineHeight: 15 },
  sideways: { flexDirection: "row" },
  outside: { justifyContent: "center", paddingHorizontal: 10 },
});
