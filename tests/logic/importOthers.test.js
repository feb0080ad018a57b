import * as fc from "fast-check";
import Papa from "papaparse";

import { LIMITS } from "../../src/catalog/limits";
import { readTime } from "../../src/formats/times";
import { UserError } from "../../src/utils/UserError";
import { idOf, importText, messageOf, Phone, pickedFile } from "./support";

const TABLE = [
  ["Species", "Latitude", "Longitude", "Trunk diameter (cm)", "Time", "Owner"],
  ["Oak, red", 51.507, -0.1275, 30.5, "2026-03-25T10:15:00Z", "City"],
  ["Érable", -33.9, 151.25, 1.125, "2026-04-03T08:00:00Z", ""],
  ["", 0, 9.5, "", "", "Two\nlines"],
];

const essence = (observations) =>
  observations.map(({ lat, lon, capturedAt, attributes, kept }) => ({
    lat,
    lon,
    capturedAt,
    attributes,
    kept: Object.values(kept),
  }));

const collection = (...features) =>
  JSON.stringify({ type: "FeatureCollection", features });
const point = (coordinates, properties, rest) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates },
  properties,
  ...rest,
});

test("an inventory comes in with nothing invented and nothing dropped", async () => {
  const { observations, report, phone } = await importText(
    "id,species,dbh,date,lat,lon,__proto__\n7,Oak,0,1998-06-26,51.5,-0.1,x,stray",
    { answers: { "unit 2": "cm" } },
  );
  expect(observations).toMatchObject([
    { type: "tree", verified: false, sourceFile: "trees.csv" },
  ]);
  expect(observations[0].attributes).toEqual({ species: "Oak" });
  expect([...report.refused.values()]).toMatchObject([
    { header: "dbh", problem: { code: "outOfRange" }, rows: [2] },
  ]);
  const [head, row] = Papa.parse(String((await phone.export()).bytes)).data;
  expect(row.slice(5, 8)).toEqual(["", "", ""]);
  expect(head.slice(22)).toEqual([
    "id_imported",
    "date",
    "__proto___2",
    "column_8",
    "dbh",
  ]);
  expect(row.slice(22)).toEqual(["7", "1998-06-26", "x", "stray", "0"]);
});

test("however a table is saved, it gives the clean file's result", async () => {
  const clean = essence((await importText(Papa.unparse(TABLE))).observations);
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
  const property = fc.asyncProperty(
    style,
    async ({ mark, bom, above, between, header, date, ...options }) => {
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
          (
            await importText(
              bom + Papa.unparse([...above, head, ...rows], options),
            )
          ).observations,
        ),
      ).toEqual(clean);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 300 });
});

test("a file cut or garbled anywhere is read or refused in words, and never crashes", async () => {
  const texts = [
    Papa.unparse(TABLE),
    collection(point([1, 2], { species: "Oak" }), point([3, 4], null)),
  ];
  const property = fc.asyncProperty(
    fc.constantFrom(...texts),
    fc.nat(250),
    fc.nat(30),
    fc.constantFrom("", '"', "\n", "null", "[", ",", "1e999"),
    async (text, at, cut, junk) => {
      try {
        const { observations } = await importText(
          text.slice(0, at) + junk + text.slice(at + cut),
          { typeKey: "tree" },
        );
        return observations.every(
          ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
        );
      } catch (error) {
        if (error instanceof UserError) return true;
        throw error;
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 500 });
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
])("the position is found in %j", async (text) => {
  expect((await importText(text)).observations).toMatchObject([
    { lat: 48.2, lon: 16.4 },
  ]);
});

test("a file with no header keeps its first point", async () => {
  expect(
    (await importText("48.2,16.4\n48.3,16.5", { position: { lat: 0, lon: 1 } }))
      .observations,
  ).toHaveLength(2);
});

test("UUIDs and a type column alone don't make a file ours", async () => {
  const { observations } = await importText(
    `id,type,lat,lon,species\n${idOf(1)},tree,1.5,2.5,Oak`,
  );
  expect(observations).toMatchObject([
    { attributes: { species: "Oak" }, kept: { id: idOf(1) } },
  ]);
});

test("a date of three two-digit parts is asked about", () => {
  expect(readTime("26-06-01 12:00Z", {}).problem.code).toBe("ambiguousDate");
  expect(readTime("26-06-01 12:00Z", { order: "year" }).value).toBe(
    "2026-06-01T12:00:00.000Z",
  );
});

test("columns under each other's names are noticed by their values", async () => {
  expect((await importText("lat,lon\n-122.4,37.8")).observations).toMatchObject(
    [{ lat: 37.8, lon: -122.4 }],
  );
});

test("rows with no usable position are named by their number in a spreadsheet", async () => {
  const { report } = await importText(
    "Trees\nlat,lon,n\n1,2,a\n,,b\n\n0,0,c\n95,2,d\nx,2,e\n0,5,f\n3,4,g",
  );
  expect(report.added).toBe(3);
  expect(Object.fromEntries(report.leftOut)).toEqual({
    blank: [4],
    zero: [6],
    outOfRange: [7],
    notNumber: [8],
  });
});

test("GeoJSON keeps ids, heights and nested values, and names what is not a point", async () => {
  const line = {
    type: "Feature",
    geometry: { type: "LineString", coordinates: [] },
  };
  const { observations, report } = await importText(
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
      kept: { "a:b": '{"c":1}', id: "node/1" },
    },
  ]);
  expect(Object.fromEntries(report.leftOut)).toEqual({
    notPoint: [2],
    blank: [3],
  });
});

test("identical rows are all kept, and a second import adds only what is new", async () => {
  const text = "lat,lon,species\n1.5,2,Oak\n1.5,2,Oak";
  const { observations } = await importText(text);
  expect(new Set(observations.map(({ id }) => id)).size).toBe(2);
  expect(
    (
      await importText(`${text}\n1.5,2,Oak\n1.5,2,Elm`, {
        existing: observations,
      })
    ).report,
  ).toMatchObject({ added: 2, present: 2 });
});

test("an ambiguous date, zone or number is named and kept, never guessed", async () => {
  const text = 'lat,lon,time,lux\n1.5,2.5,03/04/2026 10:00,"1,500"';
  const { asked, observations } = await importText(text, { name: "a.csv" });
  expect(asked).toEqual(["mark, 3", "order", "zone"]);
  expect(observations[0]).toEqual(
    expect.objectContaining({
      attributes: {},
      kept: { time: "03/04/2026 10:00", lux: "1,500" },
    }),
  );
  expect(observations[0].capturedAt).toBeUndefined();
  expect(
    (
      await importText(text, {
        name: "a.csv",
        answers: { order: "month", zone: "0" },
      })
    ).observations[0].capturedAt,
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
  expect(readTime("46085,645833", { zone: "0" }).value).toBe(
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
  ['lat,lon,n\n1,2,"open\n3,4,b', /quotation mark in row 2/],
  ['{"features":[', /not valid JSON/],
  ['{"groundnote":"raw"}', /not a kind of file/],
  ["<html/>", /not a kind of file/],
  [" \n", /is empty/],
  ["lat,lon\n", /no rows/],
])("%j is refused with its cause", async (text, message) => {
  expect(await messageOf(importText(text))).toMatch(message);
});

test("files beyond the limits, or not UTF-8, are refused, a long one without being read", async () => {
  const phone = await Phone.open();
  const refusal = (file) => messageOf(phone.import(file, { typeKey: "tree" }));
  expect(
    await refusal(
      pickedFile("a", `${"a,".repeat(5000)}b\n${"1.5,".repeat(5000)}2`),
    ),
  ).toMatch("limit of 5,000 columns");
  expect(await refusal({ name: "huge.csv", size: 4e9 + 1 })).toMatch(
    "limit of 4,000 MB",
  );
  expect(await refusal(pickedFile("old.csv", [0x41, 0xd3, 0x4e]))).toMatch(
    "not UTF-8",
  );

  const long = pickedFile("a", `lat,lon\n${"1,2\n".repeat(684_000)}`);
  const read = jest.spyOn(long, "read");
  expect(await refusal(long)).toMatch("A survey can hold 250,000 observations");
  expect(Math.max(...read.mock.calls.map(([offset]) => offset))).toBeLessThan(
    long.size / 10,
  );
});

test("an import that would take a survey or the phone past a limit stores nothing", async () => {
  const rows = (lat) =>
    pickedFile("trees.csv", `lat,lon,a,b\n${`${lat},2.5,x,y\n`.repeat(300)}`);
  for (const [what, limit] of Object.entries({
    surveyObservations: 500,
    surveyCells: 1000,
    surveyGrid: 1000,
    surveyBytes: 90_000,
    storeObservations: 500,
    storeBytes: 90_000,
  })) {
    const lowered = jest.replaceProperty(LIMITS, what, limit);
    const phone = await Phone.open();
    await phone.import(rows(1.5));
    const surveyId = idOf(what.startsWith("store") ? 1 : 0);
    await expect(phone.import(rows(3.5), { surveyId })).rejects.toMatchObject({
      values: { what },
    });
    expect(Object.keys(phone.state.surveys)).toHaveLength(1);
    expect(await (await phone.restarted()).observations()).toHaveLength(300);
    lowered.restore();
  }
});

test("cells with line breaks, quotes and long letters survive wherever a long file is cut into chunks", async () => {
  const notes = Array.from(
    { length: 9000 },
    (_, index) => `${"樹".repeat(index % 7)}"${index}",\n\n🌳`,
  );
  const text = Papa.unparse([
    ["lat", "lon", "note"],
    ...notes.map((note) => [1.5, 2.5, note]),
    ["", "", "last"],
  ]);
  const { observations, report } = await importText(text);
  expect(observations.map(({ note }) => note).join()).toBe(notes.join());
  expect([...report.leftOut]).toEqual([["blank", [9002]]]);
});
