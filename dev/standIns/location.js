import { METRES_PER_DEGREE } from "../../src/utils/geometry";

/** A LocationSource that follows `conditions` and reports only what is passed to `emit`. */
export function createFakeLocation(conditions) {
  const watchers = new Set();
  let hasAsked = false;
  return {
    watchers,
    readAccess: async () => (hasAsked ? conditions.access : "undetermined"),
    async askAccess() {
      // As on iOS, there is no prompt while services are off.
      if (!conditions.servicesOn) return "denied";
      hasAsked = true;
      return conditions.access;
    },
    servicesOn: async () => conditions.servicesOn,
    async watch(onReading, onError) {
      const watcher = { onReading, onError };
      watchers.add(watcher);
      if (conditions.sendsFixes) this.emit();
      return { remove: () => watchers.delete(watcher) };
    },
    emit(changes) {
      const { lat, lon, accuracyM, mocked } = conditions;
      const reading = {
        lat,
        lon,
        accuracyM,
        mocked,
        altitude: 24.5,
        altitudeAccuracyM: 6,
        altitudeDatum: "ellipsoid",
        timestamp: Date.now(),
        ...changes,
      };
      [...watchers].forEach((watcher) => watcher.onReading(reading));
    },
    /** Ends every stream with an error, as iOS does. */
    fail() {
      watchers.forEach((watcher) => watcher.onError("Location unknown"));
      watchers.clear();
    },
  };
}

/** Sends a fix each second, from someone strolling north-east or standing. */
export function startWalk(location, conditions) {
  let step = 0;
  setInterval(() => {
    if (conditions.isWalking) {
      const heading = 0.8 + Math.sin(step++ / 15);
      conditions.lat += (1.3 * Math.cos(heading)) / METRES_PER_DEGREE;
      conditions.lon += (2.1 * Math.sin(heading)) / METRES_PER_DEGREE;
    }
    if (conditions.sendsFixes && conditions.servicesOn) location.emit();
  }, 1000);
}
