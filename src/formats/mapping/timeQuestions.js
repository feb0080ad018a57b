import { studyTimes, timeInRow } from "../times";
import { knownApp } from "./knownApps";
import { mostly, samplesOf } from "./samples";

// "GMT+530" is five and a half hours. "Outcome" and "Mgmt" name no zone.
export const ZONE_IN_HEADER =
  /(?<=^|[^a-z]|date|time|stamp)(?:utc|gmt)(?=$|[^a-z]|date|time)(?:\s*([+−–-])\s*(1[0-4]|0?\d)(?::?(00|30|45))?(?!\d))?/i;

/** The minutes east of UTC that a header gives, as a text, or "" unless all that it says is understood. */
function zoneIn(header) {
  const spaced = header.replace(/([a-z])([A-Z])/g, "$1 $2");
  const found = ZONE_IN_HEADER.exec(spaced);
  if (!found) return "";
  const [zone, sign, hours, minutes = 0] = found;
  if (/\d/.test(spaced.slice(found.index).replaceAll(zone, ""))) return "";
  if (sign)
    return String((sign === "+" ? 1 : -1) * (60 * hours + Number(minutes)));
  return /lo[ck]al|(?<![a-z])(not|bst)(?![a-z])/i.test(spaced) ? "" : "0";
}

/** A column beside the time of day that holds AM and PM, if there is one. */
export const halfDayColumn = (table, time) =>
  [time + 1, time - 1].find((index) =>
    mostly(samplesOf(table, index), (cell) => /^[ap]\.? ?m\.?$/i.test(cell)),
  );

/** Under another name, "PM" may be a shift or someone's initials. */
function halfDayFinding(table, time, hasAfternoon) {
  const header = table.headers[halfDayColumn(table, time)];
  if (!header) return undefined;
  const isNamed = /a\W?m[\W_]*(or[\W_]*)?p\W?m|meridi|^column_/i.test(header);
  return {
    code: "halfDay",
    key: "halfDay",
    header,
    stated: isNamed ? "yes" : hasAfternoon ? "no" : "",
  };
}

/** What must be known to read the times in a column, which may have their `clock` in another. */
export function timeFindings(table, index, clock) {
  if (index === undefined) return [];
  const header = [index, clock]
    .map((at) => table.headers[at] ?? "")
    .join(" ")
    .trim();
  const texts = table.rows.flatMap((row) =>
    row[index] ? timeInRow(row[index], row, { clock }) : [],
  );
  const {
    order = "",
    orderExample,
    zoneExample,
    spanExample,
    hasAfternoon,
  } = studyTimes(texts);
  return [
    zoneExample && halfDayFinding(table, clock ?? index, hasAfternoon),
    spanExample && {
      code: "span",
      key: "span",
      header: table.headers[clock ?? index],
      example: spanExample,
      stated: "",
    },
    {
      code: "order",
      key: "order",
      example: orderExample,
      stated: order,
      isOptional: !orderExample,
    },
    {
      code: "zone",
      key: "zone",
      example: zoneExample,
      stated: knownApp(table).utc?.test(header) ? "0" : zoneIn(header),
      isOptional: !zoneExample,
    },
  ];
}
