import { EARTH_RADIUS_M, RADIANS } from "../utils/geometry";
import { weakMemo } from "../utils/memo";

// Web Mercator on a world one unit wide. A camera is `{ x, y, scale }`: the point
// at the centre of the view, and the world's width in pixels. Beyond 85°, y leaves
// 0 to 1: there are no tiles there, but points keep their true places.

const EQUATOR_M = 2 * Math.PI * EARTH_RADIUS_M;
const MAX_LAT = 89.99999;
const LEAST_SCALE = 128;
const LEAST_METRES_PER_PIXEL = 0.01;
const FIT_MARGIN_PX = 64;

export const project = weakMemo((points) => {
  const { log, tan, PI } = Math;
  const xs = new Float64Array(points.length);
  const ys = new Float64Array(points.length);
  // The hemispheres are bounded apart, to tell which way round the world is shorter.
  let [westMin, westMax, eastMin, eastMax, top, bottom] = [
    Infinity,
    -Infinity,
    Infinity,
    -Infinity,
    Infinity,
    -Infinity,
  ];
  for (let index = 0; index < points.length; index++) {
    const { lat, lon } = points[index];
    const x = lon / 360 + 0.5;
    const y =
      0.5 -
      log(
        tan(
          PI / 4 +
            ((lat > MAX_LAT ? MAX_LAT : lat < -MAX_LAT ? -MAX_LAT : lat) *
              RADIANS) /
              2,
        ),
      ) /
        (2 * PI);
    xs[index] = x;
    ys[index] = y;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    if (x < 0.5) {
      if (x < westMin) westMin = x;
      if (x > westMax) westMax = x;
    } else {
      if (x < eastMin) eastMin = x;
      if (x > eastMax) eastMax = x;
    }
  }
  const crossesAntimeridian = westMax + 1 - eastMin < eastMax - westMin;
  const left = crossesAntimeridian ? eastMin : Math.min(westMin, eastMin);
  const right = crossesAntimeridian ? westMax + 1 : Math.max(westMax, eastMax);
  return { xs, ys, left, right, top, bottom };
});

export function metresPerPixel(y, scale) {
  "worklet";
  return EQUATOR_M / Math.cosh(2 * Math.PI * (0.5 - y)) / scale;
}

/** The camera that shows all the points, and at least `leastSpanM` of ground. */
export function fitCamera(
  { xs, left, right, top, bottom },
  { width, height },
  leastSpanM,
) {
  if (xs.length === 0) return { x: 0.5, y: 0.5, scale: width };
  const y = (top + bottom) / 2;
  const inner = (length) => Math.max(length - 2 * FIT_MARGIN_PX, length / 2);
  const closest = (metresPerPixel(y, 1) * Math.min(width, height)) / leastSpanM;
  return {
    x: (left + right) / 2,
    y,
    scale: Math.min(
      inner(width) / (right - left),
      inner(height) / (bottom - top),
      closest,
    ),
  };
}

/** What a camera shows, as `[south, west, north, east]`. */
export function areaInView({ x, y, scale }, { width, height }) {
  const latAt = (side) =>
    Math.atan(
      Math.sinh(2 * Math.PI * (0.5 - y - (side * height) / 2 / scale)),
    ) / RADIANS;
  const lonAt = (side) => 360 * (x + (side * width) / 2 / scale - 0.5);
  return [latAt(1), lonAt(-1), latAt(-1), lonAt(1)];
}

export function panCamera({ x, y, scale }, dx, dy) {
  "worklet";
  return {
    x: x - dx / scale,
    y: Math.min(Math.max(y - dy / scale, -2.2), 3.2),
    scale,
  };
}

/** Zooms about the point `dx`, `dy` pixels from the centre of the view. */
export function zoomCamera({ x, y, scale }, factor, dx, dy) {
  "worklet";
  const most = metresPerPixel(y, 1) / LEAST_METRES_PER_PIXEL;
  const next = Math.max(
    Math.min(scale * factor, most),
    Math.min(scale, LEAST_SCALE),
  );
  return {
    x: x + dx / scale - dx / next,
    y: y + dy / scale - dy / next,
    scale: next,
  };
}
