import * as fc from "fast-check";
import Papa from "papaparse";

import { leftOutFile } from "../../src/formats/leftOutRows";
import { sortedBy } from "../../src/utils/collections";
import { metresBetween } from "../../src/utils/geometry";
import { hashOf } from "../../src/utils/text";
import {
  idOf,
  importText,
  messageOf,
  observation,
  Phone,
  pickedFile,
  TREE,
  written,
} from "./support";

// Small files of the kinds that people really hand in, each with its right result.

const lines = (...rows) => `${rows.join("\n")}\n`;
const first = async (text, options) =>
  (await importText(text, options)).observations[0];
const leftOutOf = ({ report }) => Object.fromEntries(report.leftOut);

describe("the table's shape", () => {
  test.each([
    lines(
      "lat,lon,lux,satellites",
      "52.3701,4.8901,12.5,G02;G05;G07;G09;G13;G15",
      "52.3704,4.8906,3.1,G02;G05;G07;G09;G13;G15",
    ),
    lines(
      "WKT,species,remark",
      "POINT (13.4001 52.5001),Lime,",
      "POINT (13.4005 52.5004),Long Lane,dead lat. branch",
    ),
    lines(
      "species,lat_3_where,long_3_where,lat_9_where,long_9_where",
      "Pear,50.1001,8.6001,,",
      "Plum,,,50.1005,8.6007",
    ),
  ])("both rows of %j come in", async (text) => {
    expect((await importText(text)).observations).toHaveLength(2);
  });

  test("a row with a cell too many, or one that swallowed the next, is named and left out", async () => {
    const long = await importText(
      lines(
        "species,dbh_cm,lat,lon",
        "Lime,31,48.2011,16.3702",
        "Ash,27,5,48.2014,16.3706",
        "Oak,44,48.2018,16.3711",
      ),
    );
    expect([long.report.added, leftOutOf(long)]).toEqual([2, { tooLong: [3] }]);
    const ditto = await importText(
      lines(
        "lat,lon,species,dbh_cm",
        "51.7501,-1.2501,Beech,40",
        '51.7505,-1.2506,",35',
        '51.7509,-1.2511,",52',
      ),
    );
    expect(leftOutOf(ditto)).toEqual({ dittoMarks: [3] });
  });

  test("the user's separator, header row and encoding are followed", async () => {
    const bytes = Buffer.from(
      lines("x y z", "lat lon species", "1.5 2.5 Érable"),
      "latin1",
    );
    expect(await messageOf(importText(bytes))).toMatch("is not UTF-8 text");
    expect(
      await first(bytes, {
        read: { encoding: "windows-1252", delimiter: " ", headerRow: 2 },
      }),
    ).toMatchObject({ lat: 1.5, attributes: { species: "Érable" } });
  });

  test("every row is added, updated, already here or left out, and the left-out ones can be saved", async () => {
    const place = fc.constantFrom(
      "51.5001",
      "51.5002",
      "-0.1201",
      "",
      "0",
      "95",
      "x",
      "1,5",
    );
    const row = fc.tuple(
      fc.constantFrom("11", "12", "13", ""),
      fc.constantFrom("Oak", "a;b", 'say "x"', "two\nlines"),
      place,
      place,
      fc.constantFrom([], [], [], ["extra"]),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(row, { maxLength: 25 }), {
          minLength: 2,
          maxLength: 2,
        }),
        fc.constantFrom(0, undefined),
        fc.constantFrom(undefined, { column: 1, value: "oak" }),
        async (editions, idColumn, keep) => {
          const phone = await Phone.with({});
          for (const rows of editions) {
            const file = pickedFile(
              "trees.csv",
              Papa.unparse([
                ["tag", "species", "lat", "lon"],
                ["10", "Oak", "51.5", "-0.12"],
                ...rows.map((cells) => cells.flat()),
              ]),
            );
            const { report, table } = await phone.import(file, {
              position: { lat: 2, lon: 3 },
              idColumn,
              keep,
            });
            const leftOut = [...report.leftOut.values()].flat();
            expect(new Set(leftOut).size).toBe(leftOut.length);
            expect(
              report.added + report.updated + report.present + leftOut.length,
            ).toBe(rows.length + 1);
            const saved = await written(leftOutFile(table, report, String));
            expect(Papa.parse(String(saved.bytes).trim()).data).toHaveLength(
              leftOut.length - (report.leftOut.get("notKept")?.length ?? 0) + 1,
            );
          }
        },
      ),
      { seed: 14, numRuns: 150 },
    );
  });
});

describe("positions", () => {
  test.each([
    [
      lines("species,LATITUDE,N/S,LONGITUDE,E/W", "Tipa,34.6012,S,58.4021,W"),
      { lat: -34.6012, lon: -58.4021 },
    ],
    [
      lines("species,Latitud Sur,Longitud Oeste", "Tipa,34.6012,58.4021"),
      { lat: -34.6012, lon: -58.4021 },
    ],
    [
      lines("species,lat,lon", "Karee,25:45:00S,28:15:00E"),
      { lat: -25.75, lon: 28.25 },
    ],
    [
      lines("species,geometry", "Neem,-1.2801 36.8201 1661.5 4.2"),
      { lat: -1.2801, lon: 36.8201, altitude: 1661.5, accuracyM: 4.2 },
    ],
  ])("%j", async (text, place) => {
    expect(await first(text)).toMatchObject(place);
  });

  test("a datum in a column is applied, and rows on another are left out", async () => {
    const result = await importText(
      lines(
        "lat,lon,geodeticDatum",
        "40.4,-3.7,ED50",
        "40.5,-3.7,ED 50",
        "40.6,-3.7,WGS84",
      ),
    );
    expect(
      metresBetween(result.observations[0], { lat: 40.4, lon: -3.7 }),
    ).toBeCloseTo(167, -1);
    expect(leftOutOf(result)).toEqual({ otherDatum: [4] });
    expect(
      await messageOf(importText(lines("lat,lon,datum", "40.4,-93.7,NAD27"))),
    ).toMatch("NAD27");
    expect(
      await first(lines("lat,lon,Datum", "40.4,9.7,12.03.2026")),
    ).toMatchObject({ lat: 40.4 });
  });

  test("a file may end in a space after a quoted cell", async () => {
    const { observations } = await importText('lat,lon,site\n1.5,2.5,"a, b" ');
    expect(observations).toMatchObject([{ kept: { site: "a, b" } }]);
  });

  test("a pair in brackets has its order asked for, and a row that lost a cell is left out", async () => {
    expect(
      (await importText(lines("coordinates", '"[16.3701, 48.2001]"'))).mapping
        .position.isOrderOpen,
    ).toBe(true);
    expect(
      leftOutOf(
        await importText(
          lines("lat,lon,species,dbh_cm", "1.5,2.5,Oak,30", "1.6,2.5,35"),
        ),
      ),
    ).toEqual({ tooShort: [3] });
  });

  test("ODK's 0 for an accuracy is unknown", async () => {
    expect(
      (await first(lines("species,geometry", "Mango,-1.2809 36.8212 0 0")))
        .accuracyM,
    ).toBeUndefined();
  });

  test("a point that lost its sign is named as far from the rest", async () => {
    const { report } = await importText(
      lines(
        "lat,lon",
        "44.9701,-93.2301",
        "44.9704,-93.2306",
        "44.9708,93.2311",
        "44.9711,-93.2315",
      ),
    );
    expect(report.far).toEqual([4]);
  });

  test.each([
    lines("species,easting,northing", "Elm,12.5,33.2", "Ash,14.1,30.9"),
    lines("species,x,y", "Elm,12.5,33.2", "Ash,14.1,30.9"),
    lines("GATTUNG;RECHTSWERT;HOCHWERT", "Tilia;402100.1200;5757300.4400"),
    lines("species;decimalLatitude;decimalLongitude", "Ficus;-561234;13273456"),
    JSON.stringify({ type: "Point", coordinates: [814230.6, 5814321.1] }),
  ])("the coordinate system of %j is left to the user", async (text) => {
    expect((await importText(text)).mapping.position.system).toBe("");
  });

  test.each([
    ["EPSG:99999", /is not known/],
    ["+proj=utm +zone=15 +datum=NAD27", /datum/],
    ["+proj=tmerc +lon_0=9 +ellps=bessel", /datum/],
  ])("%s is refused, not assumed", async (system, message) => {
    expect(
      await messageOf(importText(lines("x,y", "402100,5757300"), { system })),
    ).toMatch(message);
  });
});

describe("units", () => {
  test("a diameter with no unit is asked about, converted, and its cell kept", async () => {
    const { asked, observations } = await importText(
      lines(
        "species,Lat,Long,DBH,Tree_Height_ft,Alt_ft",
        "Elm,44.9701,-93.2301,20,60,830",
      ),
      { answers: { "unit 3": "in" } },
    );
    expect(asked).toEqual(["unit 3"]);
    expect(observations).toMatchObject([
      {
        altitude: 253,
        attributes: { trunkDiameterCm: 50.8, heightEstM: 18.3 },
        kept: { DBH: "20", Tree_Height_ft: "60" },
      },
    ]);
  });

  test.each([
    ['"DBH ("")"', "20", 50.8],
    ["dbh_in", "20", 50.8],
    ["Diameter [inches]", "20", 50.8],
    ["DBHcm", "20", 20],
    ["diameter", "120 mm", 12],
    ["diameter (cm)", "0.3 m", 30],
    ["幹周(cm)", "120", 38.2],
    ["Circumference in m", "1.2", 38.2],
  ])("%s of %s is a diameter of %d cm", async (header, cell, diameter) => {
    const { asked, observations } = await importText(
      lines(`lat,lon,${header}`, `1.5,2.5,${cell}`),
    );
    expect([asked, observations[0].attributes]).toEqual([
      [],
      { trunkDiameterCm: diameter },
    ]);
  });

  test("foot-candles become lux", async () => {
    expect(
      (
        await first(lines("lat,lon,Illuminance (fc)", "1.5,2.5,10"), {
          name: "a.csv",
        })
      ).attributes,
    ).toEqual({ lux: 107.6 });
  });

  test.each([
    ["without", ""],
    ["with", "tree_id"],
  ])(
    "importing again %s an ID column, in another unit or another field, mends the same records",
    async (_, header) => {
      const file = pickedFile(
        "trees.csv",
        lines(`${header},lat,lon,dbh`, "87,1.5,2.5,20", "34,1.5,2.5,10"),
      );
      const phone = await Phone.with({});
      const attributes = async () =>
        sortedBy(await phone.observations(), ({ cells }) => cells[0]).map(
          (each) => each.attributes,
        );
      await phone.import(file, { answers: { "unit 3": "cm" } });
      expect(
        (await phone.import(file, { answers: { "unit 3": "in" } })).report,
      ).toMatchObject({ added: 0, updated: 2 });
      expect(await attributes()).toEqual([
        { trunkDiameterCm: 25.4 },
        { trunkDiameterCm: 50.8 },
      ]);
      await phone.import(file, {
        matches: { tree_heightEstM: 3 },
        answers: { "unit 3": "m" },
      });
      expect(await attributes()).toEqual([
        { heightEstM: 10 },
        { heightEstM: 20 },
      ]);
    },
  );
});

describe("times and columns", () => {
  test("a date and a time apart are joined, at the offset that the user gives", async () => {
    const { asked, observations } = await importText(
      lines(
        "Date,Time,Latitude,Longitude,lux",
        "2026-02-17,21:06:42,52.3704,4.8906,3.1",
      ),
      { answers: { zone: "60" } },
    );
    expect(asked).toEqual(["zone"]);
    expect(observations).toMatchObject([
      { capturedAt: "2026-02-17T20:06:42.000Z", tzOffsetMin: 60 },
    ]);
  });

  test("a planting date at midnight is not proposed as the time of capture", async () => {
    expect(
      (
        await importText(
          lines(
            "species,lat,lon,date",
            "Elm,37.7601,-122.4201,03/21/1956 12:00:00 AM",
          ),
        )
      ).mapping.matches,
    ).toEqual({ tree_species: 0 });
  });

  test.each([
    [
      lines(
        "start,spot-Latitude,spot-Longitude,spot-Altitude,spot-Accuracy",
        "2026-03-14T09:10:00.000+03:00,-1.2801,36.8201,1661.5,4.2",
      ),
      {
        accuracyM: 4.2,
        altitude: 1661.5,
        capturedAt: "2026-03-14T06:10:00.000Z",
      },
    ],
    [
      lines(
        "species,_geolocation,_notes,remarks",
        'Sal,"[27.7001, 85.3201]",[],leans',
      ),
      { lat: 27.7001, note: "leans" },
    ],
    [
      lines(
        "id,time_observed_at,latitude,longitude,positional_accuracy,scientific_name",
        "77,2026-03-14 06:10:00 UTC,1.5,2.5,12,Quercus robur",
      ),
      {
        accuracyM: 12,
        capturedAt: "2026-03-14T06:10:00.000Z",
        attributes: { species: "Quercus robur" },
      },
    ],
    [
      lines("genus,species,lat,lon", "Pinus,nigra,40.4101,-3.6801"),
      { attributes: { species: "Pinus nigra" } },
    ],
  ])("%j", async (text, expected) => {
    expect(await first(text)).toMatchObject(expected);
  });

  test("a new edition of an inventory updates its trees", async () => {
    const edition = (condition) =>
      lines(
        "tree_id,species,condition,lat,lon",
        "101,Elm,good,53.3401,-6.2601",
        `102,Ash,${condition},53.3405,-6.2606`,
      );
    const { phone } = await importText(edition("good"));
    expect(
      (await phone.import(pickedFile("new trees.csv", edition("dead")))).report,
    ).toMatchObject({ added: 0, updated: 1, present: 1 });
    expect(
      (await phone.observations()).map(({ attributes }) => attributes),
    ).toContainEqual({ species: "Ash", condition: "dead" });
  });

  test.each([
    ["update", 2],
    ["add", 4],
  ])(
    "two files with the same IDs are counted for the user, whose answer %s leaves %d",
    async (sameIds, count) => {
      const phone = await Phone.with({});
      const { reports } = await phone.import(
        ["Elm", "Pine"].map((name) =>
          pickedFile(
            `${name} trees.csv`,
            lines(
              "id,species,lat,lon",
              `1,${name},1.5,2.5`,
              `2,${name},1.6,2.5`,
            ),
          ),
        ),
        { sameIds },
      );
      expect([reports[1].sameIds, (await phone.observations()).length]).toEqual(
        [2, count],
      );
    },
  );

  test("importing again with other position columns moves the same records", async () => {
    const text = lines("lat,lon,tree_lat,tree_lon", "1.5,2.5,1.6,2.6");
    const { phone } = await importText(text);
    await phone.import(pickedFile("trees.csv", text), {
      position: { lat: 2, lon: 3 },
    });
    expect(await phone.observations()).toMatchObject([{ lat: 1.6, lon: 2.6 }]);
  });

  test("a row that format 1 imported from other position columns than are proposed is known again", async () => {
    const existing = [
      observation(
        1,
        TREE,
        {},
        {
          lat: 1.6,
          lon: 2.6,
          sourceRow: `1600000 2600000 ${hashOf("1.5\n2.5")}`,
        },
      ),
    ];
    const { observations } = await importText(
      lines("lat,lon,tree_lat,tree_lon", "1.5,2.5,1.6,2.6"),
      { existing, position: { lat: 2, lon: 3 } },
    );
    expect(observations.map(({ id }) => id)).toEqual([idOf(1)]);
  });

  test("kept columns come back out in their order, with their kinds and digits", async () => {
    const kept =
      '"fid":1,"planted":1987,"crown":6.50,"protected":true,"owner":null,"asset":"007","osm":12345678901234567890';
    const { phone } = await importText(
      `{"type":"Feature","properties":{"species":"Elm",${kept}},"geometry":{"type":"Point","coordinates":[-0.1201,51.5001]}}`,
    );
    expect(String((await phone.export("geojson")).bytes)).toContain(kept);
  });

  test("only the rows in an area are kept", async () => {
    const { report } = await importText(
      lines("lat,lon", "1.5,2.5", "1.7,2.5", "1.5,2.7"),
      { keep: { area: [1.4, 2.4, 1.6, 2.6] } },
    );
    expect([report.added, leftOutOf({ report })]).toEqual([
      1,
      { notKept: [3, 4] },
    ]);
  });
});

test("among decimal points, a trunk of 12,15 may be two stems, and the user says", async () => {
  const text = 'lat,lon,DBH (cm)\n40.7,-74.1,"12,15"\n40.8,-74.2,30';
  for (const [answer, diameter, kept] of [
    ["several", undefined, { "DBH (cm)": "12,15" }],
    ["decimal", 12.15, {}],
  ]) {
    const {
      asked,
      observations: [first],
    } = await importText(text, { answers: { "stems 2": answer } });
    expect([asked, first.attributes.trunkDiameterCm, first.kept]).toEqual([
      ["stems 2"],
      diameter,
      kept,
    ]);
  }
  expect(
    (await importText("lat;lon;DBH (cm)\n40.7;-74.1;12,15\n40.8;-74.2;30"))
      .asked,
  ).toEqual([]);
});

test.each([
  "lat;lon;DBH (cm)\n40.7;-74.1;12,15\n40.8;-74.2;30.5",
  'lat,lon,DBH (cm)\n40.7,-74.1,"12,15"\n40.7,-74.1,"10,14"\n40.8,-74.2,30.5',
])("so it may wherever its column has a point: %j", async (text) =>
  expect((await importText(text)).asked).toEqual(["stems 2"]),
);

test.each([
  ["Genus,Species", "Pseudotsuga,PSME", { attributes: { species: "PSME" } }],
  ["Genus,Species", "Acer,Red maple", { attributes: { species: "Red maple" } }],
  [
    "GENUS_NAME,SPECIES_NAME",
    "ACER,RUBRUM",
    { attributes: { species: "ACER RUBRUM" } },
  ],
  ["Genus,Species", "Acer,Rubrum", { attributes: { species: "Acer Rubrum" } }],
  ["RCR,HEIGHT", "B,12.5 M", { altitude: 12.5 }],
  ["coordinateUncertaintyInMeters", "8", { accuracyM: 8 }],
])("under %s, %s keeps its meaning", async (header, cells, expected) => {
  const { observations } = await importText(
    `lat,lon,${header}\n1.5,2.5,${cells}`,
    {
      typeKey: "tree",
    },
  );
  expect(observations).toMatchObject([expected]);
});

test("a comma and a point in one column each have their own meaning", async () => {
  const { observations } = await importText(
    'lat,lon,lux\n1.5,2.5,3.250\n1.5,2.6,"1,500"\n1.5,2.7,12.5',
    { name: "lamps.csv" },
  );
  expect(observations.map(({ attributes }) => attributes.lux)).toEqual([
    3.25, 1500, 12.5,
  ]);
});
