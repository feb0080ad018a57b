import { format } from "date-fns/format";

const ISO_UTC =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

export const utcNow = () => new Date().toISOString();

/** Older than any real change. */
export const NEVER = new Date(0).toISOString();

/** `time`, or just after `last` if a clock that runs behind would not be later. */
export const laterThan = (last, time) =>
  !last || time > last ? time : new Date(Date.parse(last) + 1).toISOString();

export const isIso = (text) =>
  typeof text === "string" &&
  ISO_UTC.test(text) &&
  // Only the last days of a month need the calendar.
  (text.slice(8, 10) < "29" || new Date(text).toJSON() === text);

/** The device's time, with its offset in minutes east of UTC. */
export function deviceMoment() {
  const now = new Date();
  return {
    capturedAt: now.toISOString(),
    tzOffsetMin: 0 - now.getTimezoneOffset(),
  };
}

export const fileStamp = (date) => format(date, "yyyyMMdd-HHmm");

export function zoneText(offsetMin) {
  if (!offsetMin) return "UTC";
  const clock = new Date(Math.abs(offsetMin) * 60000)
    .toISOString()
    .slice(11, 16);
  return `UTC${offsetMin < 0 ? "-" : "+"}${clock}`;
}

/** What the surveyor's clock read at capture, spelled as an ISO time. */
export const wallTime = ({ capturedAt, tzOffsetMin = 0 }) =>
  capturedAt &&
  new Date(Date.parse(capturedAt) + tzOffsetMin * 60_000).toISOString();
