import { useState } from "react";
import { useStore } from "react-redux";

import { usageIn } from "../../catalog/typeRevision";
import { selectObservationsOfType } from "../../redux/observationSelectors";
import { selectTypes } from "../../redux/typesSlice";

/** As the screen opened: every type, the stored one with this key, its count of observations and what they use. */
export function useTypeUsage(key) {
  const store = useStore();
  const [found] = useState(() => {
    const types = selectTypes(store.getState());
    const stored = types.find((type) => type.key === key);
    const observations = stored
      ? selectObservationsOfType(store.getState(), key)
      : [];
    return {
      types,
      stored,
      count: observations.length,
      usage: usageIn(observations),
    };
  });
  return found;
}
