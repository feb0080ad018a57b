import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { useLocationWatch } from "../../hooks/useFixFeed";
import { selectView, viewChanged } from "../../redux/viewSlice";
import { metresBetween } from "../../utils/geometry";

// Any less and the receiver's own wander would shuffle the list under a finger.
const RESORT_AFTER_M = 5;

/** While sorting by nearest, keeps the view's origin at the surveyor. It never asks for permission. */
export function useNearestOrigin(enabled) {
  const { fixFeed } = useServices();
  const store = useStore();
  useLocationWatch({ enabled, mayAsk: false });
  useFocusEffect(
    useCallback(() => {
      if (!enabled) return undefined;
      return fixFeed.subscribe(() => {
        const { fix } = fixFeed.getState();
        const { origin } = selectView(store.getState());
        if (fix && (!origin || metresBetween(origin, fix) >= RESORT_AFTER_M)) {
          store.dispatch(
            viewChanged({ origin: { lat: fix.lat, lon: fix.lon } }),
          );
        }
      });
    }, [enabled, fixFeed, store]),
  );
}
