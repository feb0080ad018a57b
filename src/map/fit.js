import { evenSample, sortedBy } from "../utils/collections";
import { ascending } from "../utils/numbers";
import { eastOf, metresPerPixel } from "./mercator";

const TRIMMED_SHARE = 0.02;
const LEAST_STRAY_M = 2000;

/** The box around the points within `limits`, with x measured from `origin`, and how many lie `outside` it. */
function boxWithin({ xs, ys }, origin, [west, east, north, south]) {
  let [left, right, top, bottom, outside] = [
    Infinity,
    -Infinity,
    Infinity,
    -Infinity,
    0,
  ];
  for (let index = 0; index < xs.length; index++) {
    const y = ys[index];
    let x = xs[index] - origin;
    if (x > 0.5) x -= 1;
    else if (x < -0.5) x += 1;
    if (x < west || x > east || y < north || y > south) outside++;
    else {
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  return { left: origin + left, right: origin + right, top, bottom, outside };
}

/** The box around the main body of projected points, without strays, or around them all. Null if there are none. */
export function boxAround(projected, { withStrays } = {}) {
  if (projected.xs.length === 0) return null;
  const [xs, ys] = [projected.xs, projected.ys].map((values) =>
    Array.from(evenSample(values, 1000)),
  );
  const origin = ascending(xs)[xs.length >> 1];
  const trimmed = xs.length < 5 ? 0 : Math.ceil(TRIMMED_SHARE * xs.length);
  const [[west, east], [north, south]] = [
    xs.map((x) => eastOf(x, origin)),
    ys,
  ].map((values) => {
    const sorted = ascending(values);
    return [sorted[trimmed], sorted[sorted.length - 1 - trimmed]];
  });
  const margin = withStrays
    ? Infinity
    : Math.max(
        (east - west) / 2,
        (south - north) / 2,
        LEAST_STRAY_M / metresPerPixel(north, 1),
      );
  return boxWithin(projected, origin, [
    west - margin,
    east + margin,
    north - margin,
    south + margin,
  ]);
}

/** The camera that shows a box, and at least `leastSpanM` of ground, inside whichever of the `paddings` shows it largest. */
export function fitCamera(box, { width, height }, leastSpanM, paddings) {
  if (!box) return { x: 0.5, y: 0.5, scale: width };
  const [x, y] = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
  const closest = (metresPerPixel(y, 1) * Math.min(width, height)) / leastSpanM;
  const cameras = paddings.map(({ top, right, bottom, left }) => {
    const scale = Math.min(
      Math.max(width - left - right, width / 4) / (box.right - box.left),
      Math.max(height - top - bottom, height / 4) / (box.bottom - box.top),
      closest,
    );
    return {
      x: x + (right - left) / 2 / scale,
      y: y + (bottom - top) / 2 / scale,
      scale,
    };
  });
  return sortedBy(cameras, ({ scale }) => -scale)[0];
}
