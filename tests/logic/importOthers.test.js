import * as fc from "fast-check";
import Papa from "papaparse";

import { timeFindings } from "../../src/formats/mapping";
import { readText } from "../../src/formats/textFiles";
import { readTime } from "../../src/formats/times";
import { Refusal } from "../../src/utils/Refusal";
import { exportText, idOf, importText, pickedFile } from "./support";

const TABLE = [
  ["Species", "Latitude", "Longitude", "Trunk diameter (cm)", "Time", "Owner"],
  ["Oak, red", 51.507, -0.1275, 30.5, "2026-03-25T10:15:00Z", "City"],
  ["Érable", -33.9, 151.25, 1.125, "2026-04-03T08:00:00Z", ""],
  ["", 0, 9.5, "", "", "Two\nlines"],
];

const essence = (observations) =>
  observations.map(({ lat, lon, capturedAt, attributes, extras }) => ({
    lat,
    lon,
    capturedAt,
    attributes,
    extras: Object.values(extras ?? {}),
  }));

const collection = (...features) =>
  JSON.stringify({ type: "FeatureCollection", features });
const point = (coordinates, properties, rest) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates },
  properties,
  ...rest,
});

test("an inventory comes in with nothing invented and nothing dropped", () => {
  const { observations, report } = importText(
    "id,species,dbh,date,lat,lon,__proto__\n7,Oak,0,1998-06-26,51.5,-0.1,x,stray",
  );
  expect(observations).toMatchObject([
    {
      type: "tree",
      accuracyM: null,
      capturedAt: null,
      verified: false,
      sourceFile: "trees.csv",
      attributes: { species: "Oak", condition: null, trunkDiameterCm: null },
    },
  ]);
  expect([...report.rejected]).toEqual([
    [expect.stringMatching(/dbh.*outOfRange/), [2]],
  ]);
  const [head, row] = exportText(observations, "csv")
    .split("\r\n")
    .map((line) => line.split(","));
  expect(row.slice(5, 8)).toEqual(["", "", ""]);
  expect(head.slice(22)).toEqual([
    "__proto___2",
    "column_8",
    "date",
    "dbh",
    "id_imported",
  ]);
  expect(row.slice(22)).toEqual(["x", "stray", "1998-06-26", "0", "7"]);
});

test("however a table is saved, it gives the clean file's result", () => {
  const clean = essence(importText(Papa.unparse(TABLE)).observations);
  expect(clean[1]).toMatchObject({
    lat: -33.9,
    capturedAt: "2026-04-03T08:00:00.000Z",
    attributes: { trunkDiameterCm: 1.125 },
  });
  const style = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    newline: fc.constantFrom("\n", "\r\n", "\r"),
    quotes: fc.boolean(),
    mark: fc.constantFrom(".", ","),
    bom: fc.constantFrom("", "\ufeff"),
    above: fc.constantFrom(
      [],
      [["Street trees, 2026"], []],
      [
        ["Trees", "", "", "", "", ""],
        ["Exported", "by me"],
      ],
    ),
    between: fc.constantFrom("none", "empty", "commas", "header"),
    header: fc.constantFrom(
      String,
      (text) => ` ${text.toUpperCase()} `,
      (text) => text.toLowerCase().replaceAll(" ", "_"),
    ),
    date: fc.constantFrom(
      "$&",
      "$1/$2/$3 $4+00",
      "$3.$2.$1 $4 UTC",
      "$2/$3/$1 $4 GMT",
    ),
  });
  const property = fc.property(
    style,
    ({ mark, bom, above, between, header, date, ...options }) => {
      const spell = (cell) =>
        typeof cell === "number"
          ? String(cell).replace(".", mark)
          : cell.replace(/^(\d+)-(\d+)-(\d+)T(.*)Z$/, date);
      const head = TABLE[0].map((text) => header(text));
      const filler = {
        none: [],
        empty: [[]],
        commas: [head.map(() => "")],
        header: [head],
      }[between];
      const rows = TABLE.slice(1).flatMap((row) => [row.map(spell), ...filler]);
      expect(
        essence(
          importText(bom + Papa.unparse([...above, head, ...rows], options))
            .observations,
        ),
      ).toEqual(clean);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test("a file cut or garbled anywhere is read or refused in words, and never crashes", () => {
  const texts = [
    Papa.unparse(TABLE),
    collection(point([1, 2], { species: "Oak" }), point([3, 4], null)),
  ];
  const property = fc.property(
    fc.constantFrom(...texts),
    fc.nat(250),
    fc.nat(30),
    fc.constantFrom("", '"', "\n", "null", "[", ",", "1e999"),
    (text, at, cut, junk) => {
      try {
        const { observations } = importText(
          text.slice(0, at) + junk + text.slice(at + cut),
          { typeKey: "tree" },
        );
        return observations.every(
          ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
        );
      } catch (error) {
        if (error instanceof Refusal) return true;
        throw error;
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: 500 });
});

test.each([
  "lat2,lon2\n48.2,16.4",
  "Plot,7,Year,2026\nLatitude,Longitude,2024,2025\ndeg,deg,cm,cm\n48.2,16.4,30,31",
  'stems,location\n"12.5, 14.5","48.2, 16.4"',
  "decimalLongitude,decimalLatitude\n16.4,48.2",
  "COORD. X;COORD. Y;LONGITUD;LATITUD\n439892,49;4475419,79;16.4;48.2",
  "POINT_X,POINT_Y\n16.4,48.2",
  "name,SHAPE\na,POINT (16.4 48.2)",
  'name,place\na,"48.2, 16.4"',
  'place\n"(48.2,16.4)"',
  "name;lon/lat\na;16.4 48.2",
  "lat;lon\n48°12'N;16° 24′ 0″ E",
  "sep=;\nlat;lon\n48,2;16,4",
])("the position is found in %j", (text) => {
  expect(importText(text).observations).toMatchObject([
    { lat: 48.2, lon: 16.4 },
  ]);
});

test("a file with no header keeps its first point", () => {
  expect(
    importText("48.2,16.4\n48.3,16.5", { position: { lat: 0, lon: 1 } })
      .observations,
  ).toHaveLength(2);
});

test("UUIDs and a type column alone don't make a file ours", () => {
  const { observations } = importText(
    `id,type,lat,lon,species\n${idOf(1)},tree,1.5,2.5,Oak`,
  );
  expect(observations).toMatchObject([
    { attributes: { species: "Oak" }, extras: { id: idOf(1) } },
  ]);
});

test("a date of three two-digit parts is asked about", () => {
  expect(readTime("26-06-01 12:00Z", {}).problem.code).toBe("ambiguousDate");
  expect(readTime("26-06-01 12:00Z", { order: "year" }).value).toBe(
    "2026-06-01T12:00:00.000Z",
  );
});

test("columns under each other's names are noticed by their values", () => {
  expect(importText("lat,lon\n-122.4,37.8").observations).toMatchObject([
    { lat: 37.8, lon: -122.4 },
  ]);
});

test("rows with no usable position are named by their number in a spreadsheet", () => {
  const { report } = importText(
    "Trees\nlat,lon,n\n1,2,a\n,,b\n\n0,0,c\n95,2,d\nx,2,e\n0,5,f\n3,4,g",
  );
  expect(report.added).toBe(3);
  expect(Object.fromEntries(report.unusable)).toEqual({
    blank: [4],
    "a 0,0 placeholder": [6],
    "out of range": [7],
    "not a number": [8],
  });
});

test("GeoJSON keeps ids, heights and nested values, and names what is not a point", () => {
  const line = {
    type: "Feature",
    geometry: { type: "LineString", coordinates: [] },
  };
  const { observations, report } = importText(
    collection(
      point(
        [5, 45, 210],
        { "a:b": { c: 1 }, species: "Oak" },
        { id: "node/1" },
      ),
      line,
      { geometry: null },
    ),
  );
  expect(observations).toMatchObject([
    {
      lat: 45,
      lon: 5,
      altitude: 210,
      attributes: { species: "Oak" },
      extras: { "a:b": '{"c":1}', id: "node/1" },
    },
  ]);
  expect(Object.fromEntries(report.unusable)).toEqual({
    "not a point": [2],
    blank: [3],
  });
});

test("identical rows are all kept, and a second import adds only what is new", () => {
  const text = "lat,lon,species\n1.5,2,Oak\n1.5,2,Oak";
  const { observations } = importText(text);
  expect(new Set(observations.map(({ id }) => id)).size).toBe(2);
  expect(
    importText(`${text}\n1.5,2,Oak\n1.5,2,Elm`, { existing: observations })
      .report,
  ).toMatchObject({ added: 2, present: [2, 3] });
});

test("an ambiguous date, zone or number is named and kept, never guessed", () => {
  const text = 'lat,lon,time,lux\n1.5,2.5,03/04/2026 10:00,"1,500"';
  const { table, mapping, observations } = importText(text, { name: "a.csv" });
  expect(timeFindings(table, mapping)).toEqual({
    orderExample: "03/04/2026 10:00",
    zoneExample: "03/04/2026 10:00",
  });
  expect(observations).toMatchObject([
    {
      capturedAt: null,
      attributes: { lux: null },
      extras: { time: "03/04/2026 10:00", lux: "1,500" },
    },
  ]);
  expect(
    importText(text, { name: "a.csv", order: "month", zone: "utc" })
      .observations[0].capturedAt,
  ).toBe("2026-03-04T10:00:00.000Z");
});

test.each([
  "2026-03-04T21:15:00+05:45",
  "2026/03/04 15:30:00+00",
  "4 Mar 2026 15:30 UTC",
  "March 4th, 2026 3:30 PM GMT",
  "Wed, 04 Mar 2026 10:30:00 -0500",
  "04-Mar-26 15:30Z",
  "1772638200",
])("%j is read as a time", (text) => {
  expect(readTime(text, {}).value).toBe("2026-03-04T15:30:00.000Z");
});

test("a spreadsheet's serial date is read once its zone is known", () => {
  expect(readTime("46085,645833", {}).problem.code).toBe("noZone");
  expect(readTime("46085,645833", { zone: "utc" }).value).toBe(
    "2026-03-04T15:30:00.000Z",
  );
});

test.each([
  "2026-02-30 10:00Z",
  "2026-02-30T10:00:00.000Z",
  "2026-13-01 10:00Z",
  "2026-01-01 25:00Z",
  "soon",
])("%j is not a time", (text) => {
  expect(readTime(text, {})).toEqual({ problem: { code: "notDate" } });
});

test.each([
  ["x,y\n439892.4,4475419.7", /projected coordinates/],
  [collection(point([814230.6, 5814321.1])), /projected coordinates/],
  [
    JSON.stringify({
      crs: { properties: { name: "EPSG:27700" } },
      features: [],
    }),
    /projected/,
  ],
  ['lat,lon,n\n1,2,"open\n3,4,b', /quotation mark in row 2/],
  ['{"features":[', /not valid JSON/],
  ['{"groundnote":"backup"}', /Open it with Restore/],
  ["<kml/>", /neither CSV nor GeoJSON/],
  [" \n", /is empty/],
  ["lat,lon\n", /no rows/],
])("%j is refused with its cause", (text, message) => {
  expect(() => importText(text)).toThrow(message);
});

test("files beyond the limits, or not UTF-8, are refused", async () => {
  expect(() => importText(`${"a,".repeat(5000)}b\n1,2`)).toThrow(
    "limit of 5,000 columns",
  );
  expect(() => importText(`lat,lon\n${"1,2\n".repeat(500_001)}`)).toThrow(
    "limit of 500,000 rows",
  );
  await expect(
    readText({ name: "huge.csv", size: 500_000_001 }),
  ).rejects.toThrow("limit of 500 MB");
  await expect(
    readText(pickedFile("old.csv", [0x41, 0xd3, 0x4e])),
  ).rejects.toThrow("Save it again as UTF-8");
});
