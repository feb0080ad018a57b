import GeoJSONVT from "geojson-vt";
import { fromGeojsonVt } from "vt-pbf";

import { createMapLibrary } from "../src/map/mapLibrary";
import { tilesInView } from "../src/map/tiles";
import { addMapFile } from "../src/redux/mapFiles";
import { selectMapFiles } from "../src/redux/settingsSlice";
import { openStore } from "../src/redux/store";
import { mapValues, withoutNulls } from "../src/utils/collections";
import { seededRandom } from "./sampleData";

const BOUNDS = [51.494, -0.15, 51.514, -0.11];
const STREETS = [
  "Alder",
  "Birch",
  "Cedar",
  "Elm",
  "Hazel",
  "Larch",
  "Maple",
  "Oak",
  "Rowan",
  "Willow",
];

/** An MBTiles file of vector tiles from `layers`, each a list of GeoJSON features. */
export async function vectorMapFile(sqlite, name, layers, bounds) {
  const database = await sqlite.create();
  const [south, west, north, east] = bounds;
  await database.run("CREATE TABLE metadata (name, value)");
  await database.run(
    "CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)",
  );
  await database.run(
    "INSERT INTO metadata VALUES ('format', 'pbf'), ('attribution', 'Made-up streets'), ('bounds', ?)",
    [[west, south, east, north].join()],
  );
  const indexes = mapValues(
    layers,
    (features) => new GeoJSONVT({ type: "FeatureCollection", features }),
  );
  for (let z = 10; z <= 14; z++) {
    const scale = 512 * 2 ** z;
    for (const { x, y } of tilesInView(
      { isVector: true, bounds },
      { x: 0.5, y: 0.5, scale },
      { width: scale, height: scale },
    )) {
      const tile = fromGeojsonVt(
        withoutNulls(mapValues(indexes, (index) => index.getTile(z, x, y))),
        { version: 2 },
      );
      await database.run("INSERT INTO tiles VALUES (?, ?, ?, ?)", [
        z,
        x,
        2 ** z - 1 - y,
        tile,
      ]);
    }
  }
  return { name, ...(await database.finish()) };
}

/** A made-up town whose high street is the sample survey's transect. */
export function sampleMapFile(sqlite) {
  const random = seededRandom(3);
  // Blocks along and across that street.
  const at = (along, across) => [
    -0.14 + 0.002 * along - 0.0009 * across,
    51.50005 + 0.0008 * along + 0.00087 * across,
  ];
  const feature = (type, coordinates, properties) => ({
    type: "Feature",
    geometry: { type, coordinates },
    properties,
  });
  const line = (from, to, properties) =>
    feature("LineString", [at(...from), at(...to)], properties);
  const plot = (x, y, width, height, properties) =>
    feature(
      "Polygon",
      [
        [
          at(x, y),
          at(x + width, y),
          at(x + width, y + height),
          at(x, y + height),
          at(x, y),
        ],
      ],
      properties,
    );

  const layers = {
    water: [plot(-12, -3.9, 34, 0.8, {})],
    landuse: [],
    buildings: [],
    roads: [],
  };
  for (let x = -12; x < 22; x++) {
    layers.roads.push(
      line([x, -16], [x, 16], {
        kind: x % 5 ? "minor_road" : "major_road",
        name: `${STREETS.at(x % 10)} Lane`,
      }),
    );
    for (let y = -16; y < 16; y++) {
      if (x === 0)
        layers.roads.push(
          line(
            [-12, y],
            [22, y],
            y
              ? { kind: "minor_road", name: `${STREETS.at(y % 10)} Street` }
              : { kind: "major_road", name: "High Street" },
          ),
        );
      if (y === -4) continue;
      if (random() < 0.12) {
        layers.landuse.push(plot(x, y, 1, 1, { kind: "park" }));
        layers.roads.push(line([x, y], [x + 1, y + 1], { kind: "path" }));
      } else
        for (let house = 0; house < 6; house++)
          layers.buildings.push(
            plot(
              x + 0.12 + 0.27 * (house % 3),
              y + (house < 3 ? 0.12 : 0.56),
              0.22,
              0.2 + 0.13 * random(),
              {},
            ),
          );
    }
  }
  return vectorMapFile(sqlite, "Sample town.mbtiles", layers, BOUNDS);
}

/** Adds the town to a phone that has no map file yet. */
export async function storeSampleMap(services) {
  const store = await openStore(services.storage);
  if (selectMapFiles(store.getState()).length === 0)
    await store.dispatch(
      addMapFile(
        createMapLibrary(services),
        await sampleMapFile(services.sqlite),
      ),
    );
}
