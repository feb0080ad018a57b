import {
  exportText,
  importText,
  keptCells,
  observation,
  pickedFile,
  SURVEY,
  TREE,
} from "./support";

const TYPED = JSON.stringify({
  type: "FeatureCollection",
  features: [11, 11.5].map((crown, index) => ({
    type: "Feature",
    geometry: { type: "Point", coordinates: [2.5 + index / 100, 1.5] },
    properties: { crown, rank: -3, staked: true, zip: "007", tags: [1, 2] },
  })),
});
const withTypedColumns = async () =>
  (await importText(TYPED, { name: "trees.geojson", typeKey: "tree" })).phone;

test.each(["csv", "geojson", "gpkg", "kml"])(
  "importing our own %s changes no kept cell and no column's kind",
  async (formatKey) => {
    const phone = await withTypedColumns();
    const { report } = await phone.import(await phone.export(formatKey));
    expect(report).toMatchObject({ updated: 0, present: 2 });
    expect((await phone.export("geojson")).bytes.toString()).toContain(
      '"crown":11.0,"rank":-3,"staked":true,"zip":"007","tags":[1,2]',
    );
  },
);

test("KML writes reals with a decimal point", async () => {
  const { bytes } = await (await withTypedColumns()).export("kml");
  expect(bytes.toString()).toContain('"crown"><value>11.0</value>');
});

test.each([
  ["007", "7", "007"],
  ["11.50", "11.5", "11.50"],
  ["11.5", '"11,5"', "11.5"],
  ["0.123456789012", "0.123456789", "0.123456789012"],
  ["true", "TRUE", "true"],
  ["123456789012345678", "1.23457E+17", "123456789012345678"],
  ["123456789012345678", "123456789012346000", "123456789012345678"],
  ["1027431.148123456", "1027431.148", "1027431.148123456"],
  ["Yes", "WAHR", "Yes"],
  ["2019-03-04", "2019/03/04", "2019-03-04"],
  ["2019-03-04", "3/4/2019", "2019-03-04"],
  ["09:30", "09:30:00", "09:30"],
  ["2019-03-04", "2019-04-03", "2019-04-03"],
  ["03/04/2019", "04/03/2019", "04/03/2019"],
  ["14/03/2019", "2019-03-14", "2019-03-14"],
  ["1.1", "1.10", "1.10"],
  ["2", "2.000", "2.000"],
  ["7", "007", "007"],
  ["11.5", "11.6", "11.6"],
  ['"11,5"', "11.5", "11.5"],
  ["true", "FALSE", "FALSE"],
  ["oak", "Oak", "Oak"],
  ["0", "", undefined],
  ["123456789012345678", "123456789012345679", "123456789012345679"],
])(
  "a kept %s that comes back from a spreadsheet as %s is then %s",
  async (first, saved, expected) => {
    const { phone } = await importText(`lat,lon,remark2\n1.5,2.5,${first}`, {
      typeKey: "tree",
      matches: {},
    });
    const exported = (await phone.export()).bytes.toString();
    const edited = exported.replace(`,${first}\r\n`, `,${saved}\r\n`);
    expect(edited).not.toBe(exported);
    await phone.import(pickedFile("saved.csv", edited));
    const [stored] = await phone.observations();
    expect(keptCells(stored, phone.state.surveys[SURVEY.id]).remark2).toBe(
      expected,
    );
  },
);

test("so are a text field and a note that a GIS has carried over from CSV", async () => {
  const existing = [
    observation(1, TREE, { species: "0042" }, { note: "- leaning" }),
  ];
  const text = (await exportText(existing, "geojson"))
    .replace('"0042"', "42")
    .replace("- leaning", "'- leaning");
  const { report, observations } = await importText(text, { existing });
  expect([report.present, observations]).toMatchObject([1, existing]);
});
