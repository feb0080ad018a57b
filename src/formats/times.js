import { everyMonthName } from "../language/translations";
import { isEqual } from "../utils/collections";
import { fold } from "../utils/text";
import { isIso } from "../utils/time";

let monthNames;

/** The month, from 1, whose name in any of the app's languages begins so. NaN if none does, or two. */
function monthNamed(word) {
  monthNames ??= everyMonthName();
  const start = fold(word);
  const fitting = new Set(
    monthNames
      .filter(([name]) => word.length > 2 && name.startsWith(start))
      .map(([, index]) => index + 1),
  );
  return fitting.size === 1 ? [...fitting][0] : NaN;
}
const CLOCK =
  /(?:T|\s)(\d{1,2})[:h](\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?\s?m\.?|Uhr)?\s*(Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?$/i;
// "09:00-10:00" may be how long something took, or ten hours west of UTC.
const SPAN = /^\s(\d\d?[:h]\d\d\s*-\d\d?(:\d\d)?)$/;
const WESTERN_OFFSET = /-((0[1-9]|1[0-2])(:00)?|0[239]:30)$/;
const FILLER =
  /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(?:at|of|del?|um|a las)\b|\sàs?$/gi;
const EPOCH = /^\d{10}(\d{3})?$/;
// A spreadsheet's days since 30 December 1899, as it saves a date that has lost its format.
const SERIAL = /^\d{5}[.,]\d+$/;
const LONGEST = 60;

const fullYear = (digits) =>
  digits.length === 2
    ? Number(digits) + (digits < "70" ? 2000 : 1900)
    : Number(digits);

/** A year in front or a month's name says how its own date is ordered, and nothing about the others. */
const showsOrder = (text) => /(^|\s)\d\d?[-/.] ?\d\d?[-/.] ?\d/.test(text);

/** The days that a text could mean, as `[year, month, day]` under the name of the part that comes first. */
function readDate(text) {
  // A time of day by itself is no date.
  if (text.includes(":") && !/^\d{4}:/.test(text)) return null;
  const spaced = text
    .replace(FILLER, "")
    .replace(/(\d)(st|nd|rd|th|er)\b/i, "$1")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3");
  const [a, b, c, ...rest] = spaced.match(/\d+|\p{L}+/gu) ?? [];
  if (!c || rest.length > 0) return null;
  const readings = Object.entries({
    day: [c, b, a],
    month: [c, a, b],
    year: [a, b, c],
  }).flatMap(([order, [y, m, d]]) => {
    // Nobody writes 4 March 2026 as "26-Mar-04".
    if (
      !/^(\d\d|[12]\d{3})$/.test(y) ||
      (order === "year" && y.length === 2 && /\D/.test(m))
    )
      return [];
    const month = /\d/.test(m) ? Number(m) : monthNamed(m);
    const date = new Date(Date.UTC(fullYear(y), month - 1, d));
    return date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(d)
      ? [[order, [fullYear(y), month, Number(d)]]]
      : [];
  });
  return readings.length > 0 ? Object.fromEntries(readings) : null;
}

const isAmbiguous = (readings) =>
  new Set(Object.values(readings).map(String)).size > 1;

function split(text) {
  if (text.length > LONGEST) return null;
  if (SERIAL.test(text)) {
    const seconds = Math.round(
      (Number(text.replace(",", ".")) - 25569) * 86400,
    );
    return split(new Date(seconds * 1000).toISOString().slice(0, 19));
  }
  const clock = CLOCK.exec(text);
  const date = readDate(clock ? text.slice(0, clock.index) : text);
  if (!date) return null;
  const [
    ,
    hours = 0,
    minutes = 0,
    seconds = "0",
    half,
    utc,
    sign,
    zoneHours,
    zoneMinutes = 0,
  ] = clock ?? [];
  if (
    hours > (half ? 12 : 23) ||
    minutes > 59 ||
    parseInt(seconds, 10) > 59 ||
    zoneHours > 14 ||
    zoneMinutes > 59
  )
    return null;
  const span = SPAN.exec(clock?.[0])?.[1];
  if (span && !WESTERN_OFFSET.test(span)) return null;
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return {
    date,
    span,
    clock: [
      hour,
      Number(minutes),
      0,
      Math.round(Number(seconds.replace(",", ".")) * 1000),
    ],
    offset: sign
      ? Number(`${sign}1`) * (zoneHours * 60 + Number(zoneMinutes))
      : utc
        ? 0
        : null,
  };
}

/**
 * `{ value, offset }` for a date and time as people spell them, or `{ problem }`. `order`
 * ("day" or "month" first), `zone` ("phone", or minutes east of UTC) and `span` ("offset", if what
 * looks like one is none) settle what the text leaves open. With `hasOneOrder`, a date in another is a problem.
 */
export function readTime(text, { order, zone, span, hasOneOrder }) {
  if (isIso(text)) return { value: text, offset: 0 };
  if (EPOCH.test(text))
    return {
      value: new Date(Number(text.padEnd(13, "0"))).toISOString(),
      offset: 0,
    };
  const parts = split(text);
  if (!parts || (parts.span && span !== "offset"))
    return { problem: { code: "notDate" } };
  if (hasOneOrder && !parts.date[order] && showsOrder(text))
    return { problem: { code: "otherOrder", text } };
  const date = isAmbiguous(parts.date)
    ? parts.date[order]
    : Object.values(parts.date)[0];
  if (!date) return { problem: { code: "ambiguousDate" } };
  if (parts.offset === null && !zone) return { problem: { code: "noZone" } };

  const [year, month, day] = date;
  const wall = Date.UTC(year, month - 1, day, ...parts.clock);
  const offset =
    parts.offset ??
    (zone === "phone"
      ? Math.round(
          -new Date(year, month - 1, day, ...parts.clock).getTimezoneOffset(),
        )
      : Number(zone));
  return { value: new Date(wall - offset * 60000).toISOString(), offset };
}

/** Midnight does not count: it is how databases write a bare date. */
export const hasTimeOfDay = (text) =>
  EPOCH.test(text) || Boolean(split(text)?.clock.some(Boolean));

export const isDate = (text) => split(text) !== null;

export const isClock = (text) => CLOCK.exec(` ${text}`)?.index === 0;

/** Whether `given` is a date or time of day as a program would respell `stored`. None does so in ISO order with hyphens. */
export function mayBeSameTime(stored, given) {
  const [old, next] = [stored, given].map((text) =>
    split(isClock(text) ? `2000-01-01 ${text}` : text),
  );
  if (!old || !next || (/^\d{4}-/.test(given) && !/^\d{4}/.test(stored)))
    return false;
  const isSameDay = Object.entries(old.date).some(([order, day]) =>
    (isAmbiguous(old.date)
      ? [next.date[order]]
      : Object.values(next.date)
    ).some((other) => isEqual(day, other)),
  );
  return (
    isSameDay &&
    isEqual(old.clock, next.clock) &&
    (old.offset ?? 0) === (next.offset ?? 0)
  );
}

export const lacksHalfDay = (text) =>
  /[T\s](0?[1-9]|1[0-2])(:\d\d){1,2}$/.test(text);

/** A row's date with the time of day from its `clock` column, in place of any that it has, and AM or PM from its `half` column. */
export function timeInRow(date, row, { clock, half }) {
  const text =
    row[clock] === undefined
      ? date
      : `${date.replace(CLOCK, "")} ${row[clock] || "?:"}`;
  return half >= 0 && lacksHalfDay(text) ? `${text} ${row[half] || "?"}` : text;
}

/** The `order` that a column's own values prove, or that it `isMixed`, and an example for each question that it leaves open. */
export function studyTimes(texts) {
  let orders = ["day", "month", "year"];
  const found = {};
  for (const text of texts) {
    const parts = !isIso(text) && split(text);
    if (!parts) continue;
    if (showsOrder(text)) orders = orders.filter((order) => parts.date[order]);
    if (parts.offset === null) found.zoneExample ??= text;
    if (isAmbiguous(parts.date)) found.orderExample ??= text;
    if (parts.span) found.spanExample ??= parts.span;
  }
  return orders.length === 1
    ? { ...found, order: orders[0], orderExample: undefined }
    : { ...found, isMixed: orders.length === 0 };
}
