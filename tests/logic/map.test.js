import { sampleSurvey } from "../../dev/sampleData";
import {
  fitCamera,
  metresPerPixel,
  project,
  zoomCamera,
} from "../../src/map/mercator";
import { pointsAt, thinPoints } from "../../src/map/thinning";
import { tilesInView } from "../../src/map/tiles";
import { metresBetween } from "../../src/utils/geometry";

const SIZE = { width: 390, height: 600 };

function fitted(points) {
  const projected = project(points);
  const camera = fitCamera(projected, SIZE, 40);
  return { projected, camera, ...thinPoints(projected, camera, SIZE) };
}

test.each([
  ["0,0", [0, 0], [0, 0.002]],
  ["the prime meridian", [51, -0.001], [51, 0.001]],
  ["the antimeridian", [-17, 179.999], [-17, -179.999]],
  ["89.9° N", [89.9, 10], [89.901, 10]],
])("points at %s fill the view, to scale", (_, ...pairs) => {
  const points = pairs.map(([lat, lon]) => ({ lat, lon }));
  const {
    camera,
    pins: [a, b],
  } = fitted(points);
  const pixels = Math.hypot(a.x - b.x, a.y - b.y);
  expect(pixels).toBeGreaterThan(250);
  expect(
    [a, b].every(
      ({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height,
    ),
  ).toBe(true);
  expect(
    (pixels * metresPerPixel(camera.y, camera.scale)) /
      metresBetween(...points),
  ).toBeCloseTo(1, 3);
});

test.each([90, -90])("a point at latitude %s is drawn in the middle", (lat) => {
  expect(fitted([{ lat, lon: 180 }]).pins).toMatchObject([{ x: 195, y: 300 }]);
});

test.each(["city", "street", "stacked"])(
  "in a %s layout the pins are few, and every record is under one",
  (layout) => {
    const { projected, camera, pins } = fitted(
      sampleSurvey(1500, { layout }).observations,
    );
    expect(pins.length).toBeLessThan(300);
    expect(
      new Set(pins.flatMap((pin) => pointsAt(projected, camera, SIZE, pin)))
        .size,
    ).toBe(1500);
    expect(pointsAt(projected, camera, SIZE, { x: 1, y: 1 })).toEqual([]);
  },
);

test("a pinch keeps the ground under the fingers in place", () => {
  const {
    projected,
    camera,
    pins: [pin],
  } = fitted([
    { lat: 1, lon: 1 },
    { lat: 1.01, lon: 1.01 },
  ]);
  const [after] = thinPoints(
    projected,
    zoomCamera(camera, 3, pin.x - 195, pin.y - 300),
    SIZE,
  ).pins;
  expect([after.x, after.y]).toEqual([
    expect.closeTo(pin.x),
    expect.closeTo(pin.y),
  ]);
});

test("tiles are numbered as XYZ servers do, wrap round the world and end at zoom 19", () => {
  const uris = (lat, lon, zoom) => {
    const { camera } = fitted([{ lat, lon }]);
    return tilesInView(
      "{z}/{x}/{y}",
      { ...camera, scale: 256 * 2 ** zoom },
      { width: 2, height: 2 },
    ).map(({ uri }) => uri);
  };
  expect(uris(51.5074, -0.1278, 10)).toEqual(["10/511/340"]);
  expect(uris(10, 180, 2)).toEqual(["2/3/1", "2/0/1"]);
  expect(uris(51.5074, -0.1278, 22)[0]).toMatch(/^19\//);
  expect(uris(89.9, 0, 10)).toEqual([]);
});
