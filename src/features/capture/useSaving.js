import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";

import { useUnfinishedWork } from "../../../components/UnfinishedWork";
import { useServices } from "../../context/ServicesContext";
import { useFixFeed, useLocationWatch } from "../../hooks/useFixFeed";
import { createSaveFlow } from "../../location/saveFlow";
import { selectSettings } from "../../redux/settingsSlice";

/** What Capture and Re-capture share: a live location, holding and averaging, and the steps of saving. */
export function useSaving() {
  const { fixFeed, device } = useServices();
  const limits = useSelector(selectSettings);
  const flow = useMemo(() => createSaveFlow(fixFeed), [fixFeed]);
  // Part by part, so that a new average redraws only the panel.
  const usePart = (key) =>
    useSyncExternalStore(flow.subscribe, () => flow.get()[key]);

  useUnfinishedWork(
    useSyncExternalStore(flow.subscribe, () => {
      const { stage, held, averaging } = flow.get();
      return stage !== "idle" || Boolean(held || averaging);
    }),
  );
  useLocationWatch();
  useFocusEffect(
    useCallback(() => {
      const allowSleep = device.stayAwake();
      return () => {
        allowSleep();
        flow.cancel();
        if (flow.get().averaging) flow.release();
      };
    }, [device, flow]),
  );

  return {
    flow,
    stage: usePart("stage"),
    question: usePart("question"),
    unsaved: usePart("unsaved"),
    error: usePart("error"),
    held: usePart("held"),
    isBlocked: Boolean(useFixFeed("blocker")),
    hold: () => flow.hold({ limits }),
    save: (job) => flow.save({ limits, ...job }),
  };
}
