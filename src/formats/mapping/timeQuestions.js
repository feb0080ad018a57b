import { isNameless } from "../readers/table";
import { lacksHalfDay, studyTimes, timeInRow } from "../times";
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

const HALF_DAY_NAME = /(^|[^a-z])a\W?m[\W_]*(or[\W_]*)?p\W?m|meridiem/i;

/** The column that is named for AM and PM, or else one beside the time of day that holds them. */
export function halfDayColumn(table, time) {
  const named = table.headers.findIndex((header) => HALF_DAY_NAME.test(header));
  return [time + 1, time - 1, named].find((index) => {
    const cells = samplesOf(table, index);
    return (
      mostly(cells, (cell) => /^[ap]\.? ?m\.?$/i.test(cell)) ||
      (index === named && named >= 0 && table.isSampled && cells.length === 0)
    );
  });
}

/** Under another name, "PM" may be a shift or someone's initials. */
function halfDayFinding(table, time) {
  const header = table.headers[halfDayColumn(table, time)];
  const isNamed = HALF_DAY_NAME.test(header) || isNameless(header);
  return (
    header && {
      code: "halfDay",
      key: "halfDay",
      header,
      stated: isNamed ? "yes" : "",
    }
  );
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
    isMixed,
  } = studyTimes([...texts, ...(table.lateDates ?? [])]);
  const mayLackHalfDay = table.isSampled
    ? zoneExample
    : texts.some(lacksHalfDay);
  return [
    mayLackHalfDay && halfDayFinding(table, clock ?? index),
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
      isMixed,
      isOptional: !orderExample && !table.lateDates,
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
