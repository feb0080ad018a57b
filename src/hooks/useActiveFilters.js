import { t } from "@lingui/core/macro";
import { useSelector } from "react-redux";

import { STATUSES } from "../../components/wording/observations";
import { inQuotes } from "../language/punctuation";
import { selectTypesByKey } from "../redux/typesSlice";
import { selectView } from "../redux/viewSlice";

/** `{ key, label }` for each filter that narrows the open survey. */
export function useActiveFilters() {
  const { type, status, needsLook, search, group } = useSelector(selectView);
  const typesByKey = useSelector(selectTypesByKey);
  const labels = {
    type: typesByKey[type]?.name,
    status:
      status !== "all" && STATUSES.find(({ key }) => key === status).label,
    needsLook: needsLook && t`Needs a look`,
    group: group?.name,
    search: search.trim() && inQuotes(search.trim()),
  };
  return Object.entries(labels).flatMap(([key, label]) =>
    label ? { key, label } : [],
  );
}
