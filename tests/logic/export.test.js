import { sampleSurvey } from "../../dev/sampleData";
import { createStandIns } from "../../dev/standIns";
import { stampedFileName } from "../../src/formats/fileNames";
import { writeFile } from "../../src/formats/streams";
import { Cancelled, createProgress } from "../../src/utils/progress";
import {
  BRIGHTNESS,
  exportText,
  idOf,
  NOON,
  observation,
  SIDEWALK,
  SURVEY,
  TREE,
  tree,
} from "./support";

const HEADER =
  "id,session,type,lat,lon,accuracy_m,altitude,captured_at_utc,verified,note," +
  "brightness_lux,brightness_method,brightness_skyCondition,brightness_lightSource," +
  "tree_species,tree_condition,tree_trunkDiameterCm,tree_heightEstM," +
  "sidewalk_facilityType,sidewalk_facilityOther,sidewalk_condition,sidewalk_accessible";

const OBSERVATIONS = [
  observation(
    1,
    BRIGHTNESS,
    { lux: 0, method: "meter", skyCondition: "night" },
    { lat: 0, lon: 0 },
  ),
  observation(
    2,
    TREE,
    { species: "樟", condition: "good", trunkDiameterCm: 30 },
    { lat: 1e-7, lon: -179.999, note: 'a "b",\nc', altitude: -2.5 },
  ),
  observation(
    3,
    SIDEWALK,
    { facilityType: "bench", condition: "good", accessible: false },
    { lat: 89.9, lon: 179.999, verified: true, note: "=1+1" },
  ),
];

test("CSV has the 22 columns, RFC 4180 quoting and empty cells where they don't apply", async () => {
  expect((await exportText(OBSERVATIONS, "csv")).split("\r\n")).toEqual([
    `\ufeff${HEADER}`,
    `${idOf(1)},Park transect,brightness,0.0,0.0,8.0,,${NOON},false,,0.0,meter,night,,,,,,,,,`,
    `${idOf(2)},Park transect,tree,0.0000001,-179.999,8.0,-2.5,${NOON},false,"a ""b"",\nc",,,,,樟,good,30.0,,,,,`,
    `${idOf(3)},Park transect,sidewalk,89.9,179.999,8.0,,${NOON},true,'=1+1,,,,,,,,,bench,,good,false`,
    "",
  ]);
});

test("GeoJSON has [lon, lat] points, the CSV's keys, nulls and exact text", async () => {
  const text = await exportText(OBSERVATIONS, "geojson");
  const { features, ...rest } = JSON.parse(text);
  expect(rest).toEqual({ type: "FeatureCollection" });
  expect(Object.keys(features[0].properties).join()).toBe(HEADER);
  expect(features[2]).toMatchObject({
    type: "Feature",
    id: idOf(3),
    geometry: { type: "Point", coordinates: [179.999, 89.9] },
    properties: {
      id: idOf(3),
      note: "=1+1",
      verified: true,
      altitude: null,
      tree_species: null,
      sidewalk_accessible: false,
    },
  });
  expect(text).toContain('"tree_trunkDiameterCm":30.0');
});

test("every text that a spreadsheet would run is guarded, and numbers are not", async () => {
  const headings = ["@head", "depth", "other"].map((name) => ({
    name,
    kind: "text",
  }));
  const [head, row] = (
    await exportText(
      [tree(1, { note: "-x", cells: ["+1", "-3.5", "a;=1"] })],
      "csv",
      {
        survey: { ...SURVEY, name: "=A1", headings },
      },
    )
  ).split("\r\n");
  expect(head).toMatch(/,'@head,depth,other$/);
  expect(row).toMatch(/,'=A1,tree,51.5,-0.12,.*,'-x,.*,'\+1,-3.5,"a;=1"$/);
});

test("rows join up across pieces", async () => {
  const { observations } = sampleSurvey(1001);
  expect(
    JSON.parse(await exportText(observations, "geojson")).features.map(
      ({ id }) => id,
    ),
  ).toEqual(observations.map(({ id }) => id));
});

test.each([
  ["Park transect", "park-transect"],
  ["a/b:c", "a-b-c"],
  ["..", "survey"],
  ["🌳❤️", "survey"],
  ["Öst  हिन्दी", "öst-हिन्दी"],
  ["樹".repeat(80), "樹".repeat(73)],
])("the survey %j gives a safe file name", (title, slug) => {
  const name = stampedFileName(title, "geojson", new Date(2026, 0, 2, 3, 4));
  expect(name).toBe(`${slug}_20260102-0304.geojson`);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

test("a long write reports progress, and cancelling it leaves no file", async () => {
  const { files } = createStandIns({}).services;
  const controller = new AbortController();
  async function write(append, progress) {
    for (;;) {
      append("a");
      await progress(0.5);
    }
  }
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    writeFile(
      files,
      { name: "a.csv", write },
      createProgress({ signal: controller.signal, onProgress }),
    ),
  ).rejects.toThrow(Cancelled);
  expect(onProgress.mock.calls).toEqual([[0.5]]);
  expect(files.written).toEqual([]);
});
