import { useEffectEvent, useLayoutEffect, useMemo, useRef } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  keepingPointInView,
  panCamera,
  zoomCamera,
} from "../../src/map/camera";
import { boxAround, fitCamera } from "../../src/map/fit";
import { eastOf, metresPerPixel, projectOne } from "../../src/map/mercator";
import { findSpots } from "../../src/map/thinning";

const STREET_METRES_PER_PIXEL = 0.6;

/**
 * `live` follows the fingers on the UI thread and only moves views about. `camera` catches up
 * when they lift, and that is when the map is drawn again. It fits the points until it is moved.
 * `view` is `{ camera, movedBy, withStrays }`, where `movedBy` is "finger", "button" or "position".
 */
export function useMapCamera({
  projected,
  size,
  leastSpanM,
  paddings,
  view,
  setView,
}) {
  const { width, height } = size;
  const { withStrays } = view;
  const box = useMemo(
    () => boxAround(projected, { withStrays }),
    [projected, withStrays],
  );
  const fitted = useMemo(
    () => fitCamera(box, size, leastSpanM, paddings),
    [box, size, leastSpanM, paddings],
  );
  const camera = view.camera ?? fitted;
  const live = useSharedValue(camera);

  // After a gesture, `live` is ahead of the camera and must be left alone.
  useLayoutEffect(() => {
    if (view.movedBy !== "finger") live.set(camera);
  }, [live, view.movedBy, camera]);

  // A filter whose points are all elsewhere would look as if it had none.
  const seen = useRef(projected);
  const onNewPoints = useEffectEvent(() => {
    if (
      seen.current !== projected &&
      view.camera &&
      view.movedBy !== "position" &&
      box &&
      findSpots(projected, camera, size).count === 0
    )
      setView({});
    seen.current = projected;
  });
  useLayoutEffect(() => onNewPoints(), [projected]);

  const drag = useMemo(() => {
    const settle = (next) => setView({ camera: next, movedBy: "finger" });
    return Gesture.Simultaneous(
      Gesture.Pan()
        .withTestId("map-pan")
        .averageTouches(true)
        .onChange((event) =>
          live.set(panCamera(live.get(), event.changeX, event.changeY)),
        )
        .onEnd(() => scheduleOnRN(settle, live.get())),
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
        .onEnd(() => scheduleOnRN(settle, live.get())),
    );
  }, [live, width, height, setView]);

  function moveTo(next, movedBy) {
    live.set(next);
    setView({ camera: next, movedBy });
  }

  return {
    camera,
    live,
    drag,
    outside: view.camera ? 0 : (box?.outside ?? 0),
    zoomAt: (factor, { x, y }) =>
      moveTo(
        zoomCamera(camera, factor, x - width / 2, y - height / 2),
        "finger",
      ),
    zoomBy(factor) {
      const { movedBy = "button" } = view;
      const middle =
        view.camera || !box
          ? camera
          : {
              ...camera,
              x: (box.left + box.right) / 2,
              y: (box.top + box.bottom) / 2,
            };
      const next = zoomCamera(middle, factor, 0, 0);
      // Until the user has chosen a place, there is no reason to zoom in on nothing.
      moveTo(
        movedBy === "button" ? keepingPointInView(next, projected, size) : next,
        movedBy,
      );
    },
    /** Centres on the user. While it follows them, it moves only once they have left the middle of the view. */
    follow(fix, { isFirst }) {
      const { x, y } = projectOne(fix);
      const dx = eastOf(x, camera.x);
      if (
        !isFirst &&
        Math.hypot(dx, y - camera.y) * camera.scale <
          Math.min(width, height) / 5
      )
        return;
      const street = metresPerPixel(y, 1) / STREET_METRES_PER_PIXEL;
      moveTo(
        {
          x: camera.x + dx,
          y,
          scale: isFirst && camera.scale < street / 4 ? street : camera.scale,
        },
        "position",
      );
    },
  };
}
