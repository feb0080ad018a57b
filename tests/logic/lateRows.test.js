import { importText, messageOf, pickedFile } from "./support";

// How a file is read is settled on its first rows. A later one that goes against them must not pass unseen.

const EARLY = 2600;
const PADDING = "x".repeat(50);

function importLate([header, early, ...late], options) {
  const gap = header.includes(";") ? ";" : ",";
  const rows = [...Array(EARLY).fill(early), ...late];
  return importText(
    [`${header}${gap}site`, ...rows.map((row) => row + gap + PADDING)].join(
      "\n",
    ),
    { typeKey: "tree", ...options },
  );
}

test.each([
  [["lat,lon", "40.7 N,73.8 W", "40.7,73.8"], "someLettered"],
  [["lat,lon", "40.7,73.8", "40.7 N,73.8 W"], "someLettered"],
  [["lat,lon,geodeticDatum", "40.7,-73.8,", "40.7,-73.8,NAD27"], "otherDatum"],
])("the last row of %j is left out", async (lines, reason) => {
  const { table, report } = await importLate(lines);
  expect([table.isSampled, ...report.leftOut]).toEqual([
    true,
    [reason, [EARLY + 2]],
  ]);
});

test.each([
  [["lat;lon;dbh_mm", "40,7;3,8;120,5", "40,7;3,8;1.500"], 150, undefined],
  [["lat;lon;dbh_cm", "40.7;3.8;12", "40.7;3.8;1.500"], undefined, "1.500"],
  [["lat,lon,dbh_cm", "40.7,3.8,30.5", '40.7,3.8,"12,15"'], undefined, "12,15"],
])("the last trunk of %j is %s, with %s kept", async (lines, value, kept) => {
  const last = (await importLate(lines)).observations.at(-1);
  expect([last.attributes.trunkDiameterCm, last.kept.dbh_cm]).toEqual([
    value,
    kept,
  ]);
});

test("a date in another order stops the import, until the order is said to be mixed", async () => {
  const lines = [
    "lat,lon,time",
    ...["13/04", "04/25", "04/05"].map((day) => `1.5,2.5,${day}/2024 10:00Z`),
  ];
  expect(await messageOf(importLate(lines))).toMatch(
    `04/25/2024 10:00Z in row ${EARLY + 2} of trees.csv does not fit the date order`,
  );
  const { observations } = await importLate(lines, {
    answers: { order: "mixed" },
  });
  expect(
    observations.slice(-3).map(({ capturedAt }) => capturedAt?.slice(5, 10)),
  ).toEqual(["04-13", "04-25", undefined]);
});

test("so does a second header with other columns, unless nothing follows it", async () => {
  const importUnder = (...late) =>
    importLate(["lat,lon,dbh_cm", "1.5,2.5,30", ...late]);
  for (const header of ["lat,lon,dbh_in", "lon,lat,dbh_cm"])
    expect(await messageOf(importUnder(header, "1.5,2.5,12"))).toMatch(
      `a second header, with other columns, in row ${EARLY + 2}`,
    );
  expect((await importUnder("lat,lon,in WGS84")).report.added).toBe(EARLY);
});

test.each([
  "Tag,Latitude,Longitude,notes",
  "T3,,,Platanus x y",
  "Long Lane,NA,NA,Y",
])("but %s is only left out", async (odd) => {
  const { report } = await importLate([
    "tag,lat,lng,note",
    "T1,1.5,2.5,a",
    odd,
    "T4,1.5,2.5,b",
  ]);
  expect(report.added).toBe(EARLY + 1);
});

test.each([
  ["7,1.5,2.6,41", "7,1.5,2.5,30"],
  ["7,1.5,2.5,30", "7,1.5,2.6,41"],
  ["7,1.5,2.5,41", "7,1.5,2.5,30"],
])(
  "a new row that shares its ID with an unchanged one is added: %s, %s",
  async (...rows) => {
    const header = "tag,lat,lon,dbh_cm";
    const options = { typeKey: "tree", idColumn: 0, sameIds: "update" };
    const { phone } = await importText(`${header}\n7,1.5,2.5,30`, options);
    await phone.import(
      pickedFile("trees.csv", [header, ...rows].join("\n")),
      options,
    );
    expect(
      (await phone.observations())
        .map(({ attributes }) => attributes.trunkDiameterCm)
        .sort(),
    ).toEqual([30, 41]);
  },
);

test("an ID that is used again is still known in the next edition", async () => {
  const edition = (diameter) =>
    `tag,lat,lon,dbh_cm\n7,1.5,2.5,${diameter}\n7,1.5,2.6,${diameter + 1}`;
  const options = { typeKey: "tree", idColumn: 0, sameIds: "update" };
  const { phone } = await importText(edition(30), options);
  await phone.import(pickedFile("trees.csv", edition(40)), options);
  expect(
    (await phone.observations())
      .map(({ lon, attributes }) => [lon, attributes.trunkDiameterCm])
      .sort(),
  ).toEqual([
    [2.5, 40],
    [2.6, 41],
  ]);
});
