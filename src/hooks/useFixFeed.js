import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "../context/ServicesContext";

/** Watches the location while this screen is in front. */
export function useLocationWatch({ enabled = true, mayAsk = true } = {}) {
  const { fixFeed } = useServices();
  useFocusEffect(
    useCallback(
      () => (enabled ? fixFeed.watch(mayAsk) : undefined),
      [fixFeed, enabled, mayAsk],
    ),
  );
}

/** One part of the feed: "fix", "blocker" or "since". Only a change in that part redraws. */
export function useFixFeed(part) {
  const { fixFeed } = useServices();
  return useSyncExternalStore(
    fixFeed.subscribe,
    () => fixFeed.getState()[part],
  );
}
