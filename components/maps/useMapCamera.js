import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { panCamera, zoomCamera } from "../../src/utils/mercator";

/**
 * `live` follows the fingers on the UI thread and only moves views about.
 * `camera` catches up when they lift, and that is when the map is drawn again.
 */
export function useMapCamera(initial, { width, height }) {
  const [camera, setCamera] = useState(initial);
  const live = useSharedValue(camera);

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

  function jumpTo(next) {
    live.set(next);
    setCamera(next);
  }

  return { camera, live, drag, jumpTo };
}
