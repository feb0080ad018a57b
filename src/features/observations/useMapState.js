import { useState } from "react";

import { createSignal } from "../../utils/signal";

/** What outlives the map: its `view`, whether it `showsMe`, and the camera and size last `shown`. They are signals, so a pan redraws the map alone. */
export const useMapState = () =>
  useState(() => ({
    view: createSignal({}),
    showsMe: createSignal(false),
    shown: createSignal(null),
  }))[0];
