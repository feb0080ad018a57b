import { t } from "@lingui/core/macro";
import { format } from "date-fns/format";

import { wallTime, zoneText } from "../utils/time";

export const dayText = (date) =>
  format(date, t({ message: "d MMM yyyy", context: "date-fns pattern" }));

export const monthText = (date) => format(date, "MMM yyyy");

export const momentText = (date) =>
  `${dayText(date)}, ${format(date, "HH:mm")}`;

/** The time on the surveyor's clock at capture, wherever the phone is now. */
export function capturedText(
  { capturedAt, tzOffsetMin },
  { exact = false } = {},
) {
  if (!capturedAt) return t`Time unknown`;
  const wall = wallTime({ capturedAt, tzOffsetMin });
  const text = `${dayText(`${wall.slice(0, 10)}T12:00:00`)}, ${wall.slice(11, exact ? 19 : 16)}`;
  return exact || tzOffsetMin === undefined
    ? `${text} ${zoneText(tzOffsetMin)}`
    : text;
}
