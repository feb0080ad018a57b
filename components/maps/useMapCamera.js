import { useLayoutEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { fitCamera, panCamera, zoomCamera } from "../../src/map/mercator";
import { thinPoints } from "../../src/map/thinning";

/**
 * `live` follows the fingers on the UI thread and only moves views about.
 * `camera` catches up when they lift, and that is when the map is drawn again.
 * It fits the points until the user moves it, and again if new points leave it empty.
 */
export function useMapCamera(projected, size, leastSpanM) {
  const { width, height } = size;
  const [moved, setCamera] = useState(null);
  const [seen, setSeen] = useState(projected);
  if (seen !== projected) {
    setSeen(projected);
    if (moved && thinPoints(projected, moved, size).pins.length === 0)
      setCamera(null);
  }

  const camera = useMemo(
    () => moved ?? fitCamera(projected, size, leastSpanM),
    [moved, projected, size, leastSpanM],
  );
  const live = useSharedValue(camera);
  // After a gesture, `live` is ahead of the camera and must be left alone.
  useLayoutEffect(() => {
    if (!moved) live.set(camera);
  }, [live, moved, camera]);

  const drag = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .withTestId("map-pan")
          .averageTouches(true)
          .onChange((event) =>
            live.set(panCamera(live.get(), event.changeX, event.changeY)),
          )
          .onEnd(() => scheduleOnRN(setCamera, live.get())),
        Gesture.Pinch()
          .withTestId("map-pinch")
          .onChange((event) =>
            live.set(
              zoomCamera(
                live.get(),
                event.scaleChange,
                event.focalX - width / 2,
                event.focalY - height / 2,
              ),
            ),
          )
          .onEnd(() => scheduleOnRN(setCamera, live.get())),
      ),
    [live, width, height],
  );

  function zoomBy(factor) {
    const next = zoomCamera(camera, factor, 0, 0);
    live.set(next);
    setCamera(next);
  }

  return { camera, live, drag, zoomBy, fit: () => setCamera(null) };
}
