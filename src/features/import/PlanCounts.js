import { Fact } from "../../../components/Fact";
import { sumOf } from "../../utils/collections";
import { grouped } from "../../utils/numbers";

/** What an import would do in all, or has done. */
export function PlanCounts({
  plan: { reports, updated, newTypes, types, newPhotos },
  isDone,
}) {
  const total = (key) => sumOf(reports, (report) => report[key]);
  const hasRows = reports.some(({ kind }) => kind !== "type");
  const counts = [
    [isDone ? "Added" : "To add", total("added"), hasRows],
    [isDone ? "Updated" : "To update", updated, hasRows && isDone],
    ["Deleted", isDone && total("deleted")],
    ["Earlier visits to places", total("earlier")],
    ["Already here", total("present")],
    [
      "Left out",
      total("damaged") +
        sumOf(
          reports.flatMap(({ leftOut }) => [...leftOut.values()]),
          ({ length }) => length,
        ),
    ],
    ["Photos", newPhotos],
    ["New types", newTypes.length],
    ["Updated types", types.length - newTypes.length],
  ];
  return counts.map(([label, count, isAlwaysShown]) =>
    count > 0 || isAlwaysShown ? (
      <Fact key={label} label={label} text={grouped(count)} />
    ) : null,
  );
}
