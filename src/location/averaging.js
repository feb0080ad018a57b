import { metresBetween, wrapLongitude } from "../utils/geometry";
import { median } from "../utils/numbers";

// Three times the median miss is 3.5 standard deviations of round Gaussian noise.
const OUTLIER_FACTOR = 3;
export function medianPlace(fixes) {
  const origin = fixes[0].lon;
  return {
    lat: median(fixes.map((fix) => fix.lat)),
    lon: origin + median(fixes.map((fix) => wrapLongitude(fix.lon - origin))),
    accuracyM: median(fixes.map((fix) => fix.accuracyM)),
  };
}

function weightedMean(fixes, valueOf) {
  let sum = 0;
  let weights = 0;
  for (const fix of fixes) {
    const weight = fix.accuracyM ** -2;
    sum += weight * valueOf(fix);
    weights += weight;
  }
  return sum / weights;
}

function medianOfKnown(fixes, key) {
  const known = fixes.map((fix) => fix[key]).filter((value) => value !== null);
  return known.length ? median(known) : null;
}

/**
 * One position from many fixes. Its accuracy is the median of those reported:
 * fixes taken seconds apart share their errors, so no better is claimed.
 */
export function averageFixes(fixes) {
  const centre = medianPlace(fixes);
  const misses = fixes.map((fix) => metresBetween(centre, fix) / fix.accuracyM);
  const limit = Math.max(1, OUTLIER_FACTOR * median(misses));
  const kept = fixes.filter((_, index) => misses[index] <= limit);
  const place = {
    lat: centre.lat + weightedMean(kept, (fix) => fix.lat - centre.lat),
    lon: wrapLongitude(
      centre.lon +
        weightedMean(kept, (fix) => wrapLongitude(fix.lon - centre.lon)),
    ),
  };
  return {
    ...place,
    accuracyM: medianOfKnown(kept, "accuracyM"),
    altitude: medianOfKnown(kept, "altitude"),
    altitudeAccuracyM: medianOfKnown(kept, "altitudeAccuracyM"),
    altitudeDatum: kept.find((fix) => fix.altitudeDatum)?.altitudeDatum ?? null,
    mocked: (kept.find((fix) => fix.mocked) ?? kept[0]).mocked,
    fixCount: kept.length,
    skipped: fixes.length - kept.length,
    spreadM: Math.sqrt(
      weightedMean(kept, (fix) => metresBetween(place, fix) ** 2),
    ),
  };
}
