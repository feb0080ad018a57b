import { RADIANS } from "../utils/geometry";
import { eastOf, metresPerPixel } from "./mercator";

// A camera is `{ x, y, scale }`: the point at the centre of the view, and the world's width in pixels.

const LEAST_SCALE = 128;
const LEAST_METRES_PER_PIXEL = 0.01;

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

/** The camera itself if it shows any of the points, or else moved to the nearest. */
export function keepingPointInView(camera, { xs, ys }, { width, height }) {
  let [nearest, least] = [camera, Infinity];
  for (let index = 0; index < xs.length; index++) {
    const [dx, dy] = [eastOf(xs[index], camera.x), ys[index] - camera.y];
    const views =
      camera.scale * Math.max(Math.abs(dx) / width, Math.abs(dy) / height);
    if (views < 0.4) return camera;
    if (views < least)
      [nearest, least] = [{ ...camera, x: camera.x + dx, y: ys[index] }, views];
  }
  return nearest;
}
