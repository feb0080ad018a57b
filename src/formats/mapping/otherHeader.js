import { isEqual } from "../../utils/collections";
import { weakMemo } from "../../utils/memo";
import { splitHeader } from "../units";
import { namesPosition } from "./positionColumns";
import { isNoValue } from "./samples";

const shortName = (header) => splitHeader(header).name.replace(/^lng/, "lon");

const shortNames = weakMemo((names) =>
  Array.from(names, (name) => shortName(name ?? "")),
);

/** As "Lat" and "Latitude" are, or "note" and "notes". */
const areAlike = (a, b) =>
  a === b ||
  (Math.min(a.length, b.length) > 2 && (a.startsWith(b) || b.startsWith(a)));

/** Whether a row with no position is the header of a second table, whose rows the mapping would misread. */
export function isOtherHeader({ headers, rows }, { position, matches }, row) {
  const { lat, lon } = position;
  // A row of labels or units comes again with each copy of the header.
  if (
    !row[lat] ||
    isNoValue(row[lat]) ||
    row.some((cell) => /^-?\d/.test(cell)) ||
    isEqual(row, rows[0])
  )
    return false;
  const ours = shortNames(headers);
  const isKnown = (name) => name && ours.some((other) => areAlike(name, other));
  const inPosition = [row[lat], row[lon] ?? ""];
  if (!inPosition.map(shortName).some(isKnown) && !namesPosition(inPosition))
    return false;
  const theirs = shortNames(row);
  const mapped = [lat, lon, ...Object.values(matches)];
  return ours.some((name, index) => {
    if (!theirs[index]) return false;
    if (!areAlike(name, theirs[index]))
      return mapped.includes(index) || isKnown(theirs[index]);
    return splitHeader(headers[index]).unit !== splitHeader(row[index]).unit;
  });
}
