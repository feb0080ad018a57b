import {
  createdAtOf,
  deletionMarker,
  PLACE_KEYS,
  updatedAtOf,
} from "../catalog/observation";
import { differingParts, stampOf, withPart } from "../catalog/observationParts";
import { laterThan, NEVER } from "../utils/time";

// A verdict on a part that differs is `{ side, group }`: "ours" or "theirs" is proposed,
// and with a `group` the user sees both values first and may choose the other.

const laterSide = (ours, theirs) => (theirs > ours ? "theirs" : "ours");

/** A part's value, as a text to compare. */
export const partText = (observation, part) =>
  JSON.stringify(
    part === "status"
      ? observation.verified
      : withPart({ attributes: {} }, part, observation, ""),
  );

// Stamps the observation as a whole, to show that it was wanted after a deletion elsewhere.
const WHOLE = "whole";

/** The verdict between two exact copies, by their stamps. */
function compareStamps(part, ours, theirs) {
  const [our, their] = [stampOf(ours, part), stampOf(theirs, part)];
  if (our !== their)
    return {
      side: laterSide(our, their),
      group: our && their ? "both" : undefined,
    };
  // Format 1 and other people's files date a change without saying which part. Failing that, a value beats a blank.
  const isBlank = (copy) => !differingParts({}, copy).includes(part);
  const order = (copy) =>
    [
      (!our && copy.updatedAt) || NEVER,
      !isBlank(copy),
      (!our && copy.verifiedAt) || NEVER,
      partText(copy, part),
    ].join();
  return { side: laterSide(order(ours), order(theirs)), group: "both" };
}

/** A check is of one place, and values are of one type: these go with whichever wins. */
const followsAnother = (part, differing) =>
  (part === "status" && differing.includes("place")) ||
  (part.startsWith("attributes.") && differing.includes("type"));

function mergeParts(ours, theirs, compare, decide) {
  const differing = differingParts(ours, theirs);
  const parts = new Set([
    ...differing,
    "status",
    ...Object.keys({ ...ours.stamps, ...theirs.stamps }),
  ]);
  const winners = {};
  let merged = ours;
  let latest = "";

  for (const part of parts) {
    const [our, their] = [stampOf(ours, part), stampOf(theirs, part)];
    let winner = their > our ? theirs : ours;
    let stamp;
    if (followsAnother(part, differing))
      winner = winners[part === "status" ? "place" : "type"];
    else if (differing.includes(part)) {
      const verdict = compare(part, ours, theirs);
      const side = decide({ ...verdict, part, ours, theirs });
      winner = winners[part] = side === "ours" ? ours : theirs;
      const [won, lost] = side === "ours" ? [our, their] : [their, our];
      // The winner's stamp must be the later, so that the choice holds on other phones too.
      if (verdict.isUnstamped && !our) stamp = "";
      else if (won <= lost && (verdict.group || side !== verdict.side))
        stamp = laterThan(
          lost,
          (side === "theirs" && verdict.time) || won || updatedAtOf(winner),
        );
    }
    stamp ??= stampOf(winner, part);
    if (winner === theirs || stamp !== our)
      merged = withPart(merged, part, winner, stamp);
    if (our > stamp || their > stamp) latest = [latest, our, their].sort()[2];
  }
  if (latest > stampOf(merged, WHOLE))
    merged = withPart(merged, WHOLE, merged, latest);
  return theirs.observer && !merged.observer
    ? { ...merged, observer: theirs.observer }
    : merged;
}

/** `copy`, with the details of its place that `fuller` has and that it lacks, as one from a plain export does. */
function withDetailsOf(fuller, copy) {
  const missing = PLACE_KEYS.filter((key) => copy[key] !== fuller[key]);
  const isSamePlace =
    missing.length > 0 && missing.every((key) => copy[key] === undefined);
  return isSamePlace &&
    (copy.accuracyM || stampOf(copy, "place") <= stampOf(fuller, "place"))
    ? withPart(copy, "place", fuller, stampOf(copy, "place"))
    : copy;
}

function mergeDeletion(ours, theirs, decide) {
  if (ours.deletedAt && theirs.deletedAt)
    return theirs.deletedAt > ours.deletedAt ? theirs : ours;
  const [marker, observation] = ours.deletedAt
    ? [ours, theirs]
    : [theirs, ours];
  const changedAt = updatedAtOf(observation);
  const proposed =
    changedAt > marker.deletedAt && changedAt > createdAtOf(observation)
      ? observation
      : marker;
  const side = decide({
    group: ours.deletedAt ? "deletedHere" : "deletedThere",
    side: proposed === ours ? "ours" : "theirs",
    ours,
    theirs,
  });
  const winner = side === "ours" ? ours : theirs;
  if (winner === proposed) return winner;
  return winner === marker
    ? deletionMarker(observation, marker.deletedAt)
    : withPart(
        observation,
        WHOLE,
        observation,
        laterThan(marker.deletedAt, laterThan(changedAt, NEVER)),
      );
}

/**
 * Two copies of an observation, or its deletion marker, as one. Gives `ours` itself if that
 * needs no change. `decide({ group, side, part, ours, theirs })` gives the side that the user takes.
 */
export function mergeEntries(ours, theirs, decide, compare = compareStamps) {
  if (ours.deletedAt || theirs.deletedAt)
    return mergeDeletion(ours, theirs, decide);
  // In a table, a blank where there was a detail is an edit.
  return mergeParts(
    withDetailsOf(theirs, ours),
    compare === compareStamps ? withDetailsOf(ours, theirs) : theirs,
    compare,
    decide,
  );
}

/** What a merge did, for the user's count: "added", "deleted", "updated" or "present". */
export function outcomeOf(ours, merged) {
  if (merged.deletedAt) return ours && !ours.deletedAt ? "deleted" : "present";
  if (!ours || ours.deletedAt) return "added";
  return merged !== ours && differingParts(ours, merged).length > 0
    ? "updated"
    : "present";
}
