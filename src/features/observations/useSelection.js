import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import { useUnfinishedWork } from "../../../components/UnfinishedWork";

/** Selection mode. `ids` is null while it is off. A tick stays when a filter hides its observation. */
export function useSelection(listed) {
  const [ids, setIds] = useState(null);
  useUnfinishedWork(ids !== null);
  // Back leaves selection mode before it leaves the screen.
  usePreventRemove(useIsFocused() && ids !== null, () => setIds(null));

  const toggle = useCallback(
    ({ id, isEarlier }) =>
      !isEarlier &&
      setIds((old) => {
        const next = new Set(old);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );

  return {
    ids,
    /** The ticked observations that are listed. */
    shown: useMemo(
      () => (ids?.size && listed ? listed.filter(({ id }) => ids.has(id)) : []),
      [ids, listed],
    ),
    toggle,
    selectNone: () => setIds(new Set()),
    selectAll: () => setIds(new Set([...ids, ...listed.map(({ id }) => id)])),
    stop: () => setIds(null),
  };
}
