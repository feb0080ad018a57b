import { useState } from "react";
import { useStore } from "react-redux";

import { usageIn } from "../../catalog/typeRevision";
import { selectObservationsOfType } from "../../redux/observationSelectors";
import { selectTypes } from "../../redux/typesSlice";

/** As the screen opened: every type, the stored one with this key, its count of records and what they use. */
export function useTypeUsage(key) {
  const store = useStore();
  const [found] = useState(() => {
    const types = selectTypes(store.getState());
    const stored = types.find((type) => type.key === key);
    const records = stored
      ? selectObservationsOfType(store.getState(), key)
      : [];
    return { types, stored, count: records.length, usage: usageIn(records) };
  });
  return found;
}
