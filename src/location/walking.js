import { sumOf } from "../utils/collections";
import { metresBetween, wrapLongitude } from "../utils/geometry";
import { median } from "../utils/numbers";
import { medianPlace } from "./averaging";

// In seconds.
const RUN = 5;
const LEAST_MOVE_M = 5;
const WALKING_SPEED = 0.7;
// In stated accuracies: a shift that counts, the seconds it must come within, and one that counts however slow.
const [QUICK_SHIFT, QUICK_SECONDS, SLOW_SHIFT] = [1.24, 1.5, 3];

function meanPlace(fixes) {
  const { lon } = fixes[0];
  return {
    lat: sumOf(fixes, (fix) => fix.lat) / fixes.length,
    lon:
      lon + sumOf(fixes, (fix) => wrapLongitude(fix.lon - lon)) / fixes.length,
  };
}

/** How far fixes typically lie from the line between their neighbours. Steady walking adds nothing to it. */
const jitterOf = (fixes) =>
  median(
    fixes
      .slice(2)
      .map((after, index) =>
        metresBetween(fixes[index + 1], meanPlace([fixes[index], after])),
      ),
  );

/** For one fix a second. A receiver drifts by its stated accuracy over minutes, so a walk is a shift that comes sooner. */
function secondsBeforeWalk(fixes) {
  const last = fixes.length - RUN;
  if (last < 1) return null;
  const latest = fixes.slice(last);
  // The receiver measures speed by itself, from the satellites' Doppler shift.
  if (latest.every(({ speed }) => speed > WALKING_SPEED))
    return Math.max(last - 2, 1);
  if (last < RUN) return null;

  const accuracyM = median(latest.map((fix) => fix.accuracyM));
  function hasLeft(index, shift) {
    const earlier = fixes.slice(index, index + RUN);
    if (
      metresBetween(meanPlace(earlier), meanPlace(latest)) <=
      shift * accuracyM
    )
      return false;
    // A few wild fixes move a mean, but not each of the latest.
    const least = Math.max(
      LEAST_MOVE_M,
      0.6 * shift * accuracyM,
      2 * jitterOf(fixes.slice(-60)),
    );
    const place = medianPlace(earlier);
    return latest.slice(1).every((fix) => metresBetween(place, fix) > least);
  }

  // A walk takes longer to stand out from poorer fixes, and they drift further in that time.
  const stretch = Math.min(Math.max(accuracyM, 8), 30) / 8;
  const earliest = Math.max(0, last - Math.round(QUICK_SECONDS * 8 * stretch));
  for (let index = last - RUN; index >= earliest; index--)
    if (hasLeft(index, QUICK_SHIFT * stretch ** 0.43))
      return Math.max(index, 1);
  return hasLeft(0, SLOW_SHIFT) ? Math.max(earliest, 1) : null;
}

/** If the surveyor has just walked off, how many of these fixes came before that; otherwise null. */
export function fixesBeforeWalk(fixes) {
  const eachSecond = [];
  fixes.forEach((fix, index) => {
    while (
      eachSecond.length <= Math.round((fix.takenAt - fixes[0].takenAt) / 1000)
    )
      eachSecond.push(index);
  });
  const seconds = secondsBeforeWalk(eachSecond.map((index) => fixes[index]));
  return seconds === null ? null : Math.max(eachSecond[seconds], 1);
}
