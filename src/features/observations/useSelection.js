import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

/** Selection mode. `ids` is null while it is off, and `chosen` counts only observations that are listed. */
export function useSelection(listed) {
  const [ids, setIds] = useState(null);
  // Back leaves selection mode before it leaves the screen.
  usePreventRemove(useIsFocused() && ids !== null, () => setIds(null));

  const toggle = useCallback(
    ({ id }) =>
      setIds((old) => {
        const next = new Set(old);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );

  const chosen = useMemo(
    () =>
      ids?.size && listed
        ? listed.map(({ id }) => id).filter((id) => ids.has(id))
        : [],
    [ids, listed],
  );

  return {
    ids,
    chosen,
    toggle,
    selectNone: () => setIds(new Set()),
    selectAll: () => setIds(new Set(listed.map(({ id }) => id))),
    stop: () => setIds(null),
  };
}
