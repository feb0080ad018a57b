import { sampleSurvey } from "../../dev/sampleData";
import { vectorMapFile } from "../../dev/sampleMap";
import { isInOutline } from "../../src/catalog/outline";
import { readOutlines } from "../../src/formats/readers/outlines";
import { zoomCamera } from "../../src/map/camera";
import { boxAround, fitCamera } from "../../src/map/fit";
import { labelsInView } from "../../src/map/labels";
import { openMapFile } from "../../src/map/mapFile";
import { marksInView, oneLook } from "../../src/map/marks";
import { metresPerPixel, project, projectOne } from "../../src/map/mercator";
import { findSpots, pointsAt } from "../../src/map/thinning";
import { fileForView, tileAddress, tilesInView } from "../../src/map/tiles";
import { outlinesChanged } from "../../src/redux/surveysSlice";
import { metresBetween } from "../../src/utils/geometry";
import {
  messageOf,
  noProgress,
  Phone,
  pickedFile,
  sqlite,
  SURVEY,
} from "./support";

const SIZE = { width: 390, height: 600 };
const PADDINGS = [{ top: 64, right: 64, bottom: 64, left: 64 }];

function spotsOf(projected, camera) {
  const { count, spotXs, spotYs } = findSpots(projected, camera, SIZE);
  return Array.from({ length: count }, (_, spot) => ({
    x: spotXs[spot],
    y: spotYs[spot],
  }));
}

function fitted(points) {
  const projected = project(points);
  const camera = fitCamera(boxAround(projected), SIZE, 40, PADDINGS);
  return { projected, camera, pins: spotsOf(projected, camera) };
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
    (pixels * metresPerPixel(camera.y, camera.scale)) /
      metresBetween(...points),
  ).toBeCloseTo(1, 3);
});

test.each([90, -90])("a point at latitude %s is drawn in the middle", (lat) => {
  expect(fitted([{ lat, lon: 180 }]).pins).toEqual([{ x: 195, y: 300 }]);
});

test("a stray is left out of the fit, and counted", () => {
  const { observations } = sampleSurvey(500);
  const projected = project([...observations, { lat: 51.7, lon: -0.1 }]);
  expect(boxAround(projected)).toMatchObject({
    top: boxAround(project(observations)).top,
    outside: 1,
  });
  expect(boxAround(projected, { withStrays: true }).outside).toBe(0);
});

test.each(["city", "street", "stacked"])(
  "in a %s layout every record is under a mark, and can be tapped",
  (layout) => {
    const { observations } = sampleSurvey(800, { layout });
    const { projected, camera, pins } = fitted(observations);
    const [{ dots, pins: solid, hollowPins }] = marksInView(
      observations,
      oneLook("circle", "red"),
      camera,
      SIZE,
    ).marks;
    const marks = [...dots, ...solid, ...hollowPins].map((place) =>
      place.slice(1).split(" ").map(Number),
    );
    const places = observations.map(
      (point) => spotsOf(project([point]), camera)[0],
    );
    expect(
      places.filter(
        ({ x, y }) =>
          !marks.some(
            (mark) =>
              Math.abs(mark[0] - x) < 3.5 && Math.abs(mark[1] - y) < 3.5,
          ),
      ),
    ).toEqual([]);
    expect(
      new Set(
        pins.flatMap((pin) => pointsAt(projected, camera, SIZE, pin).indexes),
      ).size,
    ).toBe(800);
    expect(pointsAt(projected, camera, SIZE, { x: 1, y: 1 }).indexes).toEqual(
      [],
    );
  },
);

test.each([
  ["the commonest class, not the newest or oldest", [0, 1, 1, 1, 2], 0, [1]],
  ["the middle step of a scale", [0, 0, 1, 2, 2], 3, [1]],
  ["a rare class as well, on top", [2, ...Array(40).fill(0)], 0, [0, 2]],
])("a crowded spot shows %s", (_, classes, orderedCount, shown) => {
  const points = classes.map((value) => ({ lat: 1, lon: 1, value }));
  const colouring = {
    looks: [0, 1, 2].map((colour) => ({ colour })),
    classOf: ({ value }) => value,
    orderedCount,
  };
  const { marks } = marksInView(points, colouring, fitted(points).camera, SIZE);
  expect(
    marks
      .filter(({ dots, hollowPins }) => dots.length + hollowPins.length > 0)
      .map(({ look }) => look.colour),
  ).toEqual(shown);
});

test("a pinch keeps the ground under the fingers in place", () => {
  const {
    projected,
    camera,
    pins: [pin],
  } = fitted([
    { lat: 1, lon: 1 },
    { lat: 1.01, lon: 1.01 },
  ]);
  expect(
    spotsOf(projected, zoomCamera(camera, 3, pin.x - 195, pin.y - 300))[0],
  ).toEqual({ x: expect.closeTo(pin.x), y: expect.closeTo(pin.y) });
});

const cameraAt = (lat, lon, zoom) => ({
  ...projectOne({ lat, lon }),
  scale: 256 * 2 ** zoom,
});

test("tiles are numbered as XYZ servers do, wrap round the world and end at zoom 19", () => {
  const uris = (...place) =>
    tilesInView({}, cameraAt(...place), { width: 2, height: 2 }).map((tile) =>
      tileAddress("{z}/{x}/{y}", tile),
    );
  expect(uris(51.5074, -0.1278, 10)).toEqual(["10/511/340"]);
  expect(uris(10, 180, 2)).toEqual(["2/3/1", "2/0/1"]);
  expect(uris(51.5074, -0.1278, 22)[0]).toMatch(/^19\//);
  expect(uris(89.9, 0, 10)).toEqual([]);
});

test("the map file that covers the view is used, and none asks for tiles without end", () => {
  const city = {
    bounds: [51.3, -0.5, 51.7, 0.3],
    minZoom: 0,
    maxZoom: 15,
    isVector: true,
  };
  const photo = {
    bounds: [51.49, -0.13, 51.51, -0.11],
    minZoom: 18,
    maxZoom: 20,
  };
  const chosen = (...place) =>
    fileForView([city, photo], cameraAt(...place), SIZE);
  expect([
    chosen(51.5, -0.12, 18),
    chosen(51.5, -0.12, 11),
    chosen(51.6, 0, 18),
    chosen(40, 0, 12),
  ]).toEqual([photo, city, city, undefined]);
  expect(tilesInView(photo, cameraAt(51.5, -0.12, 11), SIZE)).toEqual([]);
});

const feature = (type, coordinates, properties = {}) => ({
  type: "Feature",
  geometry: { type, coordinates },
  properties,
});
const square = (side) => [
  [10 - side, 50 - side],
  [10 + side, 50 - side],
  [10 + side, 50 + side],
  [10 - side, 50 + side],
  [10 - side, 50 - side],
];
const street = (properties) => [
  feature(
    "LineString",
    [
      [9.998, 50],
      [10.002, 50],
    ],
    properties,
  ),
];

test.each([
  [
    "Protomaps",
    {
      roads: street({ kind: "major_road", name: "High Street" }),
      landuse: [feature("Polygon", [square(0.001)], { kind: "park" })],
    },
  ],
  [
    "OpenMapTiles",
    {
      transportation: street({ class: "primary" }),
      transportation_name: street({ name: "High Street" }),
      landcover: [feature("Polygon", [square(0.001)], { class: "grass" })],
    },
  ],
  [
    "Shortbread",
    {
      streets: street({ kind: "primary" }),
      street_labels: street({ name: "High Street" }),
      land: [feature("Polygon", [square(0.001)], { kind: "forest" })],
    },
  ],
])(
  "a vector tile in the %s schema gives its roads, parks and names, and unknown layers too",
  async (_, layers) => {
    const file = await vectorMapFile(
      sqlite,
      "town.mbtiles",
      { ...layers, pipes: street({}) },
      [49.99, 9.99, 50.01, 10.01],
    );
    const { facts, readTile } = await openMapFile(file, sqlite);
    const camera = cameraAt(50, 10, 17);
    const tiles = await Promise.all(
      tilesInView(facts, camera, SIZE).map(async (tile) => ({
        ...tile,
        ...(await readTile(tile)),
      })),
    );
    expect(new Set(tiles.flatMap(({ paths }) => Object.keys(paths)))).toEqual(
      new Set(["majorRoad", "park", "otherLine"]),
    );
    expect(labelsInView(tiles, camera, SIZE)).toMatchObject([
      { name: "High Street", y: expect.closeTo(300, 0) },
    ]);
    expect(
      await messageOf(
        openMapFile(
          pickedFile("cut.mbtiles", await file.read(0, file.size - 3000)),
          sqlite,
        ),
      ),
    ).toMatch("cut.mbtiles is");
  },
);

test("outlines keep their names and holes, and travel with a shared survey", async () => {
  const outlines = await readOutlines(
    pickedFile(
      "area.geojson",
      JSON.stringify(
        feature("Polygon", [square(0.02), square(0.01)], { Name: "Ring" }),
      ),
    ),
    100,
    noProgress,
  );
  expect(
    [50, 50.015, 50.03].map((lat) =>
      isInOutline({ lat, lon: 10 }, outlines[0]),
    ),
  ).toEqual([false, true, false]);
  const [phone, other] = [await Phone.with({}), await Phone.with({})];
  phone.dispatch(outlinesChanged({ surveyId: SURVEY.id, outlines }));
  await other.import(await phone.share());
  expect(
    (await other.restarted()).state.surveys[SURVEY.id].outlines,
  ).toMatchObject([{ name: "Ring" }]);
});
