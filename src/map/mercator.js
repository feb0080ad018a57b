import { EARTH_RADIUS_M, RADIANS } from "../utils/geometry";
import { weakMemo } from "../utils/memo";

// Web Mercator on a world one unit wide. Beyond 85°, y leaves 0 to 1: there
// are no tiles there, but points keep their true places.

const EQUATOR_M = 2 * Math.PI * EARTH_RADIUS_M;
const MAX_LAT = 89.99999;

/** `{ xs, ys }` for a list of points. */
export const project = weakMemo((points) => {
  const { log, tan, PI } = Math;
  const xs = new Float64Array(points.length);
  const ys = new Float64Array(points.length);
  for (let index = 0; index < points.length; index++) {
    const { lat, lon } = points[index];
    const drawnLat = lat > MAX_LAT ? MAX_LAT : lat < -MAX_LAT ? -MAX_LAT : lat;
    xs[index] = lon / 360 + 0.5;
    ys[index] = 0.5 - log(tan(PI / 4 + (drawnLat * RADIANS) / 2)) / (2 * PI);
  }
  return { xs, ys };
});

export function projectOne(point) {
  const { xs, ys } = project([point]);
  return { x: xs[0], y: ys[0] };
}

/** How far east `x` is of `from`, the short way round the world. */
export function eastOf(x, from) {
  "worklet";
  return x - from - Math.round(x - from);
}

export function metresPerPixel(y, scale) {
  "worklet";
  return EQUATOR_M / Math.cosh(2 * Math.PI * (0.5 - y)) / scale;
}
