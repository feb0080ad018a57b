// GDAL makes the files that are read here, and reads the ones that are written.
import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import {
  coordinateSystems,
  openSystem,
} from "../../src/formats/coordinateSystems";
import { keyedBy } from "../../src/utils/collections";
import { metresBetween } from "../../src/utils/geometry";
import { UserError } from "../../src/utils/UserError";
import {
  BRIGHTNESS,
  importText,
  observation,
  Phone,
  pickedFile,
  TREE,
} from "./support";

// Without GDAL and its Python tools these are skipped, except in CI.
const hasGdal =
  process.env.CI ||
  (!spawnSync("ogr2ogr").error &&
    spawnSync("/usr/bin/python3", ["-c", "import osgeo_utils"]).status === 0);
const test = hasGdal ? global.test : global.test.skip;

const folder = fs.mkdtempSync(path.join(os.tmpdir(), "groundnote-"));
afterAll(() => fs.rmSync(folder, { recursive: true }));

const run = (command, args, input) =>
  execFileSync(command, args, {
    cwd: folder,
    input,
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, PROJ_NETWORK: "OFF" },
  });
const save = (name, contents) =>
  fs.writeFileSync(path.join(folder, name), contents);
const load = (name) => fs.readFileSync(path.join(folder, name));

const TREES =
  "tag,species,dbh_cm,planted,lon,lat\n007,Érable <b> & co,30.5,1987,-71.0589,42.3601\n012,樹,,2003,-71.06,42.361\n";

function made(name, options) {
  save("trees.csv", TREES);
  save("trees.csvt", "String,String,Real,Integer,CoordX,CoordY");
  run("ogr2ogr", [
    ...`-s_srs EPSG:4326 ${options}`.split(" "),
    name,
    "trees.csv",
  ]);
  return load(name);
}

test.each([
  ["a.gpkg", "-t_srs EPSG:32619"],
  ["b.gpkg", "-t_srs EPSG:6491 -nlt MULTIPOINT"],
  ["a.shp.zip", "-t_srs EPSG:26986 -lco ENCODING=UTF-8"],
  ["b.shp.zip", "-t_srs EPSG:2249 -lco ENCODING=UTF-8 -dim XYZ"],
  ["c.shp.zip", "-t_srs EPSG:3857 -lco ENCODING=UTF-8"],
  ["d.shp.zip", "-t_srs EPSG:4326 -lco ENCODING=UTF-8"],
  ["a.geojson", "-t_srs EPSG:26919"],
  ["a.kml", "-t_srs EPSG:4326 -f KML"],
  ["a.kmz", "-t_srs EPSG:4326 -f LIBKML"],
  ["a.xlsx", "-t_srs EPSG:4326"],
  ["a.gpx", "-t_srs EPSG:4326 -dsco GPX_USE_EXTENSIONS=YES"],
])("%s, made with %s, gives the trees of its CSV", async (name, options) => {
  const { observations, asked, mapping } = await importText(
    made(name, options),
    { name },
  );
  expect([asked, Boolean(mapping.position.system)]).toEqual([[], true]);
  expect(observations).toMatchObject([
    {
      attributes: { species: "Érable <b> & co", trunkDiameterCm: 30.5 },
      kept: { tag: "007", planted: "1987" },
    },
    { attributes: { species: "樹" }, kept: { tag: "012" } },
  ]);
  expect(
    metresBetween(observations[0], { lat: 42.3601, lon: -71.0589 }),
  ).toBeLessThan(0.1);
});

test.each(["cut.gpkg", "cut.shp.zip", "cut.kml", "cut.xlsx"])(
  "half of %s is refused in words",
  async (name) => {
    const bytes = made(name, "-t_srs EPSG:4326");
    await expect(
      importText(bytes.subarray(0, bytes.length / 2), { name }),
    ).rejects.toBeInstanceOf(UserError);
  },
);

// GDAL's own transformation, from the middle of each system's area of use.
const PROJECT = `
import json, sys
from osgeo import osr
def system(code):
    found = osr.SpatialReference()
    found.SetFromUserInput(code)
    found.SetAxisMappingStrategy(osr.OAMS_TRADITIONAL_GIS_ORDER)
    return found
def sample(code):
    grid = system(code)
    area = grid.GetAreaOfUse()
    east = area.east_lon_degree + 360 * (area.east_lon_degree < area.west_lon_degree)
    lon, lat = ((area.west_lon_degree + east) / 2 + 180) % 360 - 179.99, (area.south_lat_degree + area.north_lat_degree) / 2 + 0.01
    point = osr.CoordinateTransformation(system("EPSG:4326"), grid).TransformPoint(lon, lat)[:2]
    return dict(code=code, lat=lat, lon=lon, point=point, prj=grid.ExportToWkt(["FORMAT=WKT1_ESRI"]))
print(json.dumps([sample(code) for code in sys.argv[1:]]))`;

test("every coordinate system, by its code and by its .prj, agrees with GDAL to 10 cm or to the stated accuracy of its shift", () => {
  const systems = coordinateSystems();
  const samples = JSON.parse(
    run("/usr/bin/python3", ["-", ...systems.map(({ key }) => key)], PROJECT),
  );
  const misses = samples.flatMap(({ code, prj, point, ...place }, index) =>
    [code, prj].flatMap((text) => {
      const [lon, lat] = openSystem(text).toDegrees?.(point) ?? point;
      const metres = metresBetween({ lat, lon }, place);
      return metres <= Math.max(0.1, systems[index].accuracyM)
        ? []
        : `${code} ${text.slice(0, 50)}: ${metres} m`;
    }),
  );
  expect(misses).toEqual([]);
}, 60_000);

const NOTE = '=1+1 "quoted" <b>&amp;\nsecond line';
const exported = () =>
  Phone.with({
    observations: [
      observation(
        1,
        TREE,
        { species: "007", trunkDiameterCm: 30.5, condition: "good" },
        { note: NOTE },
      ),
      observation(
        2,
        BRIGHTNESS,
        { lux: 0 },
        { lat: -33.9, lon: 151.25, verified: true },
      ),
    ],
  });

test("our GeoPackage is valid, and has a typed layer for each type, with exact text", async () => {
  save("ours.gpkg", (await (await exported()).export("gpkg")).bytes);
  expect(
    run("/usr/bin/python3", [
      "-m",
      "osgeo_utils.samples.validate_gpkg",
      "--extra",
      "--warning-as-error",
      "ours.gpkg",
    ]),
  ).toBe("");
  const layer = (name) =>
    JSON.parse(
      run("ogr2ogr", ["-f", "GeoJSON", "/vsistdout/", "ours.gpkg", name]),
    ).features;
  expect(layer("tree")).toMatchObject([
    {
      properties: {
        tree_species: "007",
        tree_trunkDiameterCm: 30.5,
        note: NOTE,
        verified: false,
      },
    },
  ]);
  expect(layer("brightness")).toMatchObject([
    {
      properties: { brightness_lux: 0 },
      geometry: { coordinates: [151.25, -33.9] },
    },
  ]);
});

test("GDAL reads our KML", async () => {
  save("ours.kml", (await (await exported()).export("kml")).bytes);
  expect(run("ogrinfo", ["-al", "ours.kml"])).toMatch(
    /POINT \(151.25 -33.9\)[^]*tree_species \(String\) = 007/,
  );
});

test.each(["gpkg", "kml"])(
  "our %s imports again unchanged, here and on another phone",
  async (formatKey) => {
    const phone = await exported();
    await phone.import(
      pickedFile(
        "trees.geojson",
        made(`${formatKey}.geojson`, "-t_srs EPSG:4326"),
      ),
    );
    const file = await phone.export(formatKey, { withDetails: true });
    expect((await phone.import(file)).report).toMatchObject({
      added: 0,
      updated: 0,
      present: 4,
    });
    const other = await Phone.with({});
    await other.import(file);
    const contents = async (each) =>
      keyedBy(
        (await each.observations()).map((found) => ({
          ...found,
          sourceFile: "",
          sourceSurvey: "",
        })),
        "id",
      );
    expect(await contents(other)).toEqual(await contents(phone));
  },
);
