import { isOnEarth } from "../utils/geometry";

const STALE_MS = 10_000;
// Cached fixes arrive in a burst, which says nothing about the receiver's clock.
const LEAST_STEP_MS = 500;

export const isUsableReading = ({ lat, lon, accuracyM, timestamp }) =>
  isOnEarth(lat, lon) &&
  Number.isFinite(accuracyM) &&
  accuracyM > 0 &&
  Number.isFinite(timestamp);

/**
 * Makes a function that tells when each reading was taken, on the monotonic
 * clock, or null if that can't be known. Some receivers are dated 1,024 weeks
 * out, so timestamps that advance in step with their arrival are trusted too.
 */
export function createReadingDater() {
  let anchor = null;
  return (timestamp) => {
    const arrival = performance.now();
    const lag = Date.now() - timestamp;
    if (Math.abs(lag) <= STALE_MS) return arrival - Math.max(lag, 0);

    const elapsed = anchor && arrival - anchor.arrival;
    if (anchor && elapsed < LEAST_STEP_MS) return null;
    const inStep =
      anchor &&
      Math.abs(timestamp - anchor.timestamp - elapsed) <=
        Math.min(elapsed / 2, 2000);
    anchor = { arrival, timestamp };
    return inStep ? arrival : null;
  };
}

export const ageOf = (fix, now = performance.now()) =>
  Math.max(0, now - fix.takenAt);

export const isFresh = (fix, now) => ageOf(fix, now) <= STALE_MS;

/** "green", "amber" or "red". Limits are inclusive. */
export function gradeAccuracy(accuracyM, { greenM, amberM }) {
  if (accuracyM <= greenM) return "green";
  return accuracyM <= amberM ? "amber" : "red";
}
