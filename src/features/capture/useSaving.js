import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { useFixFeed, useLocationWatch } from "../../hooks/useFixFeed";
import { createAverager } from "../../location/averager";
import { createSaveFlow } from "../../location/saveFlow";
import { selectSettings } from "../../redux/settingsSlice";

/** What Capture and Re-capture share: a live location, averaging, and the steps of saving. */
export function useSaving({ store, onSaved }) {
  const { fixFeed, device } = useServices();
  const limits = useSelector(selectSettings);
  const averager = useMemo(() => createAverager(fixFeed), [fixFeed]);
  const flow = useMemo(
    () => createSaveFlow(fixFeed, averager),
    [fixFeed, averager],
  );
  const stage = useSyncExternalStore(flow.subscribe, flow.get);
  const hasMoved = useSyncExternalStore(averager.subscribe, () =>
    Boolean(averager.get()?.hasMoved),
  );
  const blocker = useFixFeed("blocker");

  useLocationWatch();
  useFocusEffect(
    useCallback(() => {
      const allowSleep = device.stayAwake();
      return () => {
        allowSleep();
        averager.stop();
        flow.cancel();
      };
    }, [device, averager, flow]),
  );

  const job = { limits, store, onSaved };
  return {
    averager,
    stage,
    reasonOff:
      (blocker && "Saving needs your location") ||
      (hasMoved && "You moved while averaging") ||
      undefined,
    save: () => flow.save(job),
    saveAnyway: () => flow.saveAnyway(job),
    cancel: flow.cancel,
    interruptWait: flow.interruptWait,
  };
}
