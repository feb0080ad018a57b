import {
  buildObservation,
  createdAtOf,
  OBSERVATION_FIELDS,
  placeOf,
} from "../catalog/observation";
import { differingParts, stampOf } from "../catalog/observationParts";
import { timeInFileName } from "../formats/fileNames";
import { keyedBy, mapValues, sortedBy } from "../utils/collections";
import { agrees } from "./respelling";

// A table's row is not an exact copy: it may lack columns, be rounded, or have been edited with no stamp.

const FIELDS = keyedBy(OBSERVATION_FIELDS, "key");
// An observation that stays where it is never loses these.
const NEVER_BLANKED = ["accuracyM", "capturedAt"];
const TIME_KEYS = ["capturedAt", "tzOffsetMin"];

function isSameMoment(stored, given) {
  const lost = Date.parse(stored) - Date.parse(given);
  return (
    Math.abs(lost) < 1000 ||
    (given.endsWith(":00.000Z") && lost > 0 && lost < 60_000)
  );
}

/** The row's place, from the `given` fields of it, without what was measured somewhere else. */
function placeFromRow(stored, given) {
  const isMoved =
    !agrees(stored.lat, given.lat) || !agrees(stored.lon, given.lon);
  const isNewTime =
    given.capturedAt && !isSameMoment(stored.capturedAt, given.capturedAt);
  if (isMoved && isNewTime) return { place: placeOf(given) };
  // The row that once moved this point still has what was measured at the old place.
  if (
    !isNewTime &&
    stampOf(stored, "place") &&
    !stored.accuracyM &&
    given.accuracyM
  )
    return {
      place: {
        ...placeOf(stored),
        ...(isMoved && { lat: given.lat, lon: given.lon }),
      },
      isMovedByHand: isMoved,
      isStale: true,
    };
  const place = mapValues(placeOf(stored), (value, key) => {
    if (key === "lat" || key === "lon") return isMoved ? given[key] : value;
    if (key === "capturedAt") return isNewTime ? given[key] : value;
    const isNew =
      key in given &&
      !agrees(value, given[key]) &&
      !(given[key] === undefined && NEVER_BLANKED.includes(key));
    if (isNew) return given[key];
    return isMoved && !TIME_KEYS.includes(key) ? undefined : value;
  });
  return { place, isMovedByHand: isMoved };
}

/**
 * The stored observation as a row has it. A column that the row lacks changes nothing, and
 * nor does a refused value. `findHeading(column)` is where that column's text is kept, if anywhere.
 */
export function copyFromRow(
  stored,
  { observation, columns },
  row,
  findHeading,
) {
  const isSameType = stored.type === observation.type;
  const copy = {
    ...stored,
    type: observation.type,
    attributes: isSameType ? { ...stored.attributes } : {},
    cells: [...(stored.cells ?? [])],
    stamps: observation.stamps,
    verifiedAt: observation.verifiedAt,
    updatedAt: observation.updatedAt,
    observer: observation.observer,
  };
  const given = { lat: observation.lat, lon: observation.lon };

  // Fields come last, so that a corrected value clears the text that was kept for it.
  for (const { index, key, isAttribute, read } of sortedBy(columns, (column) =>
    Number(Boolean(column.read)),
  )) {
    if (typeof row[index] !== "string") continue;
    const heading = findHeading(index);
    let kept = observation.cells?.[heading] ?? "";
    let value =
      read && (isAttribute ? observation.attributes : observation)[key];
    // The correction may also be made in the column of kept texts.
    if (read && value === undefined && kept && kept !== stored.cells?.[heading])
      ({ value } = read(kept));
    const old = read && (isAttribute ? copy.attributes : stored)[key];
    const isChange = read && !agrees(old, value);
    if (isChange && value !== undefined && kept !== row[index]) kept = "";
    if (heading >= 0 && (!read || kept || isChange)) copy.cells[heading] = kept;

    if (!read || (value === undefined && row[index] !== "")) continue;
    if (!isAttribute && FIELDS[key]?.part === "place") given[key] = value;
    else if (isChange && isAttribute) copy.attributes[key] = value;
    else if (isChange && FIELDS[key]?.part) copy[key] = value;
  }

  const { place, isMovedByHand, isStale } = placeFromRow(stored, given);
  // As after a re-capture, a point that has moved is no longer verified.
  return buildObservation({
    ...copy,
    createdAt: createdAtOf(stored),
    ...place,
    ...(isStale && { verified: stored.verified }),
    ...(isMovedByHand && { verified: false }),
  });
}

/**
 * Makes the verdicts for a row. `base` is the observation before this import, if it was there.
 * A row that may be an untouched copy never wins by itself over a part that was changed.
 */
export const compareRow =
  ({ base, fileTime, hasStamps, isOwn }) =>
  (part, ours, theirs) => {
    if (base && !base.deletedAt && !differingParts(base, theirs).includes(part))
      return { side: "ours" };
    const [our, their] = [stampOf(ours, part), stampOf(theirs, part)];
    // A cell that is newly kept replaces nothing.
    if (!our && part.startsWith("cells.") && !ours.cells?.[part.slice(6)])
      return { side: "theirs" };
    const verdict = (side, group) => ({
      side,
      group,
      time: theirs.updatedAt || fileTime,
      isUnstamped: !isOwn,
    });

    // Each place has its own time, so there the later is known.
    if (
      part === "place" &&
      isOwn &&
      ours.capturedAt !== theirs.capturedAt &&
      (ours.lat !== theirs.lat || ours.lon !== theirs.lon)
    )
      return theirs.capturedAt > (ours.capturedAt ?? "")
        ? verdict("theirs", our ? "both" : "newer")
        : verdict("ours", "older");
    if (their && their !== our)
      return verdict(their > our ? "theirs" : "ours", our ? "both" : "newer");
    if (base && !base.deletedAt && differingParts(base, ours).includes(part))
      return verdict("theirs", "unsure");
    if (our) {
      if (their === our) return verdict("theirs", "newer");
      return !hasStamps && theirs.updatedAt > our && part !== "status"
        ? verdict("theirs", "both")
        : verdict("ours", "older");
    }
    // Under format 1, the user may have changed this very part.
    if (!isOwn)
      return verdict(
        "theirs",
        ours.sourceRow && (ours.updatedAt || ours.verified)
          ? "unsure"
          : "newer",
      );
    // Changed under format 1, which did not say in which part.
    if (ours.updatedAt)
      return theirs.updatedAt >= ours.updatedAt
        ? verdict("theirs", "newer")
        : verdict("ours", "older");
    if (ours.verified && !theirs.verified)
      return verdict(
        ours.sourceFile && part !== "place" ? "ours" : "theirs",
        "unsure",
      );
    // Only what came from a table can have been edited without a stamp.
    if (
      theirs.verified !== ours.verified ||
      !ours.sourceFile ||
      ours.sourceFile.includes(".groundnote")
    )
      return verdict("theirs", "newer");
    return verdict(
      fileTime && fileTime < timeInFileName(ours.sourceFile)
        ? "ours"
        : "theirs",
      "unsure",
    );
  };
