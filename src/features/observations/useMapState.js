import { useState } from "react";

import { createSignal } from "../../utils/signal";

/** The map's camera and "My position". `shown` holds the camera and size that were last drawn. */
export function useMapState() {
  const [view, setView] = useState({});
  const [showsMe, setShowsMe] = useState(false);
  const [shown] = useState(() => createSignal(null));
  const isFollowing = view.movedBy === "position";
  return {
    view,
    setView,
    shown,
    showsMe,
    isFollowing,
    pressMyPosition() {
      setShowsMe(!isFollowing);
      setView({
        camera: shown.get().camera,
        movedBy: isFollowing ? "finger" : "position",
      });
    },
  };
}
