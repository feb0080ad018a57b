import { format } from "date-fns/format";

const ISO_UTC = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export const nowIso = () => new Date().toISOString();

export const isIso = (text) =>
  typeof text === "string" &&
  ISO_UTC.test(text) &&
  !Number.isNaN(Date.parse(text));

/** The device's time, with its offset in minutes east of UTC. */
export function deviceMoment() {
  const now = new Date();
  return {
    capturedAt: now.toISOString(),
    tzOffsetMin: 0 - now.getTimezoneOffset(),
  };
}

export const dayText = (date) => format(date, "d MMM yyyy");

export const momentText = (date) => format(date, "d MMM yyyy, HH:mm");

export const fileStamp = (date) => format(date, "yyyyMMdd-HHmm");

export function zoneText(offsetMin) {
  if (!offsetMin) return "UTC";
  const clock = new Date(Math.abs(offsetMin) * 60000)
    .toISOString()
    .slice(11, 16);
  return `UTC${offsetMin < 0 ? "-" : "+"}${clock}`;
}

/** The time on the surveyor's clock at capture, wherever the phone is now. */
export function capturedText(
  { capturedAt, tzOffsetMin },
  { exact = false } = {},
) {
  if (capturedAt === null) return "Time unknown";
  const wall = new Date(
    Date.parse(capturedAt) + (tzOffsetMin ?? 0) * 60000,
  ).toISOString();
  const text = `${dayText(`${wall.slice(0, 10)}T12:00:00`)}, ${wall.slice(11, exact ? 19 : 16)}`;
  return exact || tzOffsetMin === null
    ? `${text} ${zoneText(tzOffsetMin)}`
    : text;
}
