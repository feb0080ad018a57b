import { keyedBy } from "../utils/collections";
import { isOnEarth } from "../utils/geometry";
import { isObject, parseJson } from "../utils/text";
import { isIso } from "../utils/time";
import { recordsOf } from "./pages";

// Quotes inside JSON strings are escaped, so this matches only where a record starts.
const RECORD_START = /,?"[0-9a-f-]{36}":(?=\{)/;

const isRecord = (record) =>
  typeof record?.id === "string" &&
  typeof record.type === "string" &&
  isOnEarth(record.lat, record.lon) &&
  isObject(record.attributes);

/** Whether a stored document has the shape that its name promises. */
export function isSound(name, data) {
  if (!isObject(data)) return false;
  const [kind, id] = name.split("/");
  if (kind === "page") return recordsOf(data).every(isRecord);
  if (kind === "survey") {
    return (
      data.session?.id === id &&
      typeof data.session.name === "string" &&
      isIso(data.session.createdAt) &&
      Number.isInteger(data.pages)
    );
  }
  if (kind === "type") return data.key === id && Array.isArray(data.fields);
  return true;
}

/** The records that are still whole in a broken page. */
export function salvage(name, text) {
  if (!name.startsWith("page/")) return undefined;
  const records = text
    .split(RECORD_START)
    // The last record is followed by up to two closing braces of the page.
    .map(
      (piece) =>
        parseJson(piece) ??
        parseJson(piece.slice(0, -1)) ??
        parseJson(piece.slice(0, -2)),
    )
    .filter(isRecord);
  return records.length > 0 ? keyedBy(records, "id") : undefined;
}
