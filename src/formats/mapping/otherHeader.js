import { isEqual } from "../../utils/collections";
import { splitHeader } from "../units";
import { namesPosition } from "./positionColumns";

const shortName = (header) => splitHeader(header).name.replace(/^lng/, "lon");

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
    row.some((cell) => /^-?\d/.test(cell)) ||
    isEqual(row, rows[0])
  )
    return false;
  const [ours, theirs] = [headers, row].map((names) =>
    Array.from(names, (name) => shortName(name ?? "")),
  );
  const isKnown = (name) => name && ours.some((other) => areAlike(name, other));
  if (
    theirs.filter(isKnown).length < 2 &&
    !namesPosition([row[lat], row[lon] ?? ""])
  )
    return false;
  const mapped = [lat, lon, ...Object.values(matches)];
  return ours.some((name, index) => {
    if (!theirs[index]) return false;
    if (!areAlike(name, theirs[index]))
      return mapped.includes(index) || isKnown(theirs[index]);
    return splitHeader(headers[index]).unit !== splitHeader(row[index]).unit;
  });
}
