import { evenSample, sortedBy } from "./collections";
import { ascending, quantileOf } from "./numbers";

export const EARTH_RADIUS_M = 6371008.8;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

export const isOnEarth = (lat, lon) =>
  typeof lat === "number" &&
  typeof lon === "number" &&
  lat >= -90 &&
  lat <= 90 &&
  lon >= -180 &&
  lon <= 180;

/** The same longitude, or difference of longitudes, within ±180°. */
export const wrapLongitude = (lon) => lon - 360 * Math.round(lon / 360);

/** Great-circle distance by the haversine formula. */
export function metresBetween(a, b) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const h =
    north * north +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(h < 1 ? h : 1));
}

// More than a survey holds, and small enough to share a double with any distance in centimetres.
const MOST_POINTS = 2 ** 21;

const centimetresBetween = (a, b) => Math.round(100 * metresBetween(a, b));

/** The points by their distance from `origin`. Each is sorted as one number, so the engine calls nothing to compare them. */
export const nearestFirst = (points, origin) =>
  Array.from(
    ascending(
      points.map(
        (point, index) =>
          centimetresBetween(origin, point) * MOST_POINTS + index,
      ),
    ),
    (number) => points[number % MOST_POINTS],
  );

/** The start of that order, without measuring most of the rest. */
export function nearestFew(points, origin, count) {
  let kept = [];
  let reach = Infinity;
  points.forEach((point) => {
    // Most are ruled out by their latitude alone.
    if (
      Math.abs(point.lat - origin.lat) * METRES_PER_DEGREE >= reach ||
      metresBetween(origin, point) >= reach
    )
      return;
    if (kept.push(point) < 2 * count) return;
    kept = nearestFirst(kept, origin).slice(0, count);
    reach = metresBetween(origin, kept.at(-1));
  });
  return nearestFirst(kept, origin).slice(0, count);
}

/** `east` may run past 180°, for an area across the antimeridian. */
export const isInArea = ({ lat, lon }, [south, west, north, east]) =>
  lat >= south &&
  lat <= north &&
  (((lon - west) % 360) + 360) % 360 <= east - west;

const LEAST_FAR_M = 20_000;
/** How many points are enough to find their main body. */
export const FAR_SAMPLE = 500;

/** Makes `isFar(point)`, for one that lies far outside the main body of these points. */
export function farPointTest(points) {
  const sample = evenSample(points, FAR_SAMPLE);
  if (sample.length < 3) return () => false;
  const near = (centre) =>
    ascending(sample.map((point) => metresBetween(centre, point)));
  // The candidate that is closest to the rest is in the main body, also across the antimeridian.
  const [centre] = sortedBy(evenSample(sample, 7), (candidate) =>
    quantileOf(near(candidate), 0.5),
  );
  const reach = Math.max(LEAST_FAR_M, 10 * quantileOf(near(centre), 0.8));
  const degrees = reach / METRES_PER_DEGREE / 2;
  return (point) =>
    Math.abs(point.lat - centre.lat) + Math.abs(point.lon - centre.lon) >
      degrees && metresBetween(centre, point) > reach;
}

export const positionText = ({ lat, lon }) =>
  `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
