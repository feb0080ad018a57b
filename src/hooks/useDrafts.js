import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";

import { useServices } from "../context/ServicesContext";

/** What `find(drafts)` gives while this screen is in front. */
export function useDrafts(find) {
  const { drafts } = useServices();
  const isFocused = useIsFocused();
  return useSyncExternalStore(drafts.subscribe, () =>
    isFocused ? find(drafts) : undefined,
  );
}
