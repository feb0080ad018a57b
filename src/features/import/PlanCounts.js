import { t } from "@lingui/core/macro";

import { Fact } from "../../../components/Fact";
import { grouped } from "../../language/shownNumbers";
import { sumOf } from "../../utils/collections";

/** What an import would do in all, or has done. */
export function PlanCounts({
  plan: { reports, updated, newTypes, types, newPhotos },
  isDone,
}) {
  const total = (key) => sumOf(reports, (report) => report[key]);
  const hasRows = reports.some(({ kind }) => kind !== "type");
  const counts = [
    [isDone ? t`Added` : t`To add`, total("added"), hasRows],
    [isDone ? t`Updated` : t`To update`, updated, hasRows && isDone],
    [t`Deleted`, isDone && total("deleted")],
    [t`Earlier visits to places`, total("earlier")],
    [t`Already here`, total("present")],
    [
      t`Left out`,
      total("damaged") +
        sumOf(
          reports.flatMap(({ leftOut }) => [...leftOut.values()]),
          ({ length }) => length,
        ),
    ],
    [t`Photos`, newPhotos],
    [t`New types`, newTypes.length],
    [t`Updated types`, types.length - newTypes.length],
  ];
  return counts.map(([label, count, isAlwaysShown]) =>
    count > 0 || isAlwaysShown ? (
      <Fact key={label} label={label} text={grouped(count)} />
    ) : null,
  );
}
