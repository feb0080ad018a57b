import * as fc from "fast-check";
import Papa from "papaparse";

import { needsQuestions } from "../../src/formats/mapping";
import { between, userText } from "./arbitraries";
import {
  BRIGHTNESS,
  exportText,
  idOf,
  importText,
  NOON,
  observation,
  SIDEWALK,
  TREE,
  tree,
} from "./support";

const maybe = (arbitrary) => fc.option(arbitrary);
const moment = fc
  .integer({ min: 0, max: 4e12 })
  .map((ms) => new Date(ms).toISOString());

const anyObservations = fc
  .array(
    fc.tuple(
      fc.oneof(
        fc.tuple(
          fc.constant(BRIGHTNESS),
          fc.record({
            lux: fc.nat(1e7).map((n) => n / 100),
            method: fc.constant("phone"),
            lightSource: maybe(userText),
          }),
        ),
        fc.tuple(
          fc.constant(TREE),
          fc.record({
            species: maybe(userText),
            trunkDiameterCm: maybe(between(1, 500)),
          }),
        ),
        fc.tuple(
          fc.constant(SIDEWALK),
          fc.record({
            facilityType: fc.constant("other"),
            facilityOther: userText,
            accessible: maybe(fc.boolean()),
          }),
        ),
      ),
      fc.record({
        lat: between(-90, 90),
        lon: between(-180, 180),
        accuracyM: maybe(between(0.01, 5000)),
        altitude: maybe(between(-400, 9000)),
        altitudeAccuracyM: maybe(between(0, 99)),
        altitudeDatum: fc.constantFrom(null, "ellipsoid", "sea_level"),
        mocked: maybe(fc.boolean()),
        fixCount: maybe(fc.integer({ min: 1, max: 999 })),
        capturedAt: maybe(moment),
        tzOffsetMin: fc.constantFrom(null, 0, -210, 345),
        verified: fc.boolean(),
        verifiedAt: moment,
        updatedAt: moment,
        note: maybe(userText),
        observer: maybe(userText),
        sourceFile: userText,
        sourceSurvey: maybe(userText),
        extras: maybe(
          fc.dictionary(userText, userText, {
            minKeys: 1,
            maxKeys: 2,
            noNullPrototype: true,
          }),
        ),
      }),
    ),
    { minLength: 1, maxLength: 6 },
  )
  .map((rows) =>
    rows.map(([[type, attributes], parts], index) =>
      observation(index + 1, type, attributes, parts),
    ),
  );

test.each(["csv", "geojson"])(
  "with capture details, any records go through %s and come back the same",
  (format) => {
    const property = fc.property(anyObservations, (observations) => {
      const text = exportText(observations, format, { withDetails: true });
      const first = importText(text);
      expect(needsQuestions(first.table, first.mapping)).toBe(false);
      expect(first.observations).toEqual(observations);
      expect(
        exportText(first.observations, format, { withDetails: true }),
      ).toBe(text);
      expect(importText(text, { existing: observations }).observations).toEqual(
        [],
      );
    });
    fc.assert(property, { seed: 6, numRuns: 150 });
  },
);

const STORED = observation(
  1,
  TREE,
  { species: "Oak", condition: "good", trunkDiameterCm: 30.125 },
  { lat: 51.50731234567891, observer: "Ana", note: "Leans" },
);

/** Our CSV, edited as a table and saved again. */
function edited(change, options) {
  const { data } = Papa.parse(exportText([STORED], "csv"), {
    header: true,
    skipEmptyLines: true,
  });
  return Papa.unparse(data.flatMap(change), options);
}

test("a trip through a German spreadsheet changes nothing", () => {
  const text = edited(
    (row) => ({
      ...row,
      lat: "51,50731235",
      lon: "-0,12",
      accuracy_m: "8",
      verified: "FALSCH",
      tree_trunkDiameterCm: "30,125",
      captured_at_utc: "2026-06-01 12:00:00",
    }),
    { delimiter: ";" },
  );
  expect(importText(text, { existing: [STORED] }).report).toMatchObject({
    added: 0,
    present: [2],
    differing: [],
  });
});

test("an edit is offered, and columns that the file lacks or leaves blank keep what matters", () => {
  const text = edited(({ id, type, lat, lon }) => ({
    id: id.toUpperCase(),
    type,
    lat,
    lon,
    accuracy_m: "",
    tree_condition: "Dead",
  }));
  const { added, changed } = importText(text, { existing: [STORED] });
  expect(added).toEqual([]);
  expect(changed).toEqual([
    {
      ...STORED,
      attributes: { ...STORED.attributes, condition: "dead" },
      sourceFile: "trees.csv",
      updatedAt: expect.not.stringContaining(NOON),
    },
  ]);
});

test("a value that its field refuses leaves the stored one, and is kept as text", () => {
  const [merged] = importText(
    edited((row) => ({ ...row, tree_trunkDiameterCm: "900" })),
    { existing: [STORED] },
  ).changed;
  expect(merged).toMatchObject({
    attributes: { trunkDiameterCm: 30.125 },
    extras: { tree_trunkDiameterCm: "900" },
  });
  const text = exportText([merged], "csv");
  expect(text).toContain(
    "sidewalk_accessible,tree_trunkDiameterCm_imported\r\n",
  );
  expect(importText(text, { existing: [merged] }).observations).toEqual([]);
});

test("a point moved in a GIS takes its new place, and is no longer verified", () => {
  const text = edited((row) => ({
    X: "-0.13",
    Y: "51.6",
    ...row,
    verified: "1",
  }));
  expect(
    importText(text, { existing: [{ ...STORED, verified: true }] }).changed,
  ).toMatchObject([{ lat: 51.6, lon: -0.13, verified: false, extras: null }]);
});

test("a row with no type is named, and the rest come in", () => {
  expect(
    importText(edited((row) => [row, { ...row, id: "", type: "" }])).report,
  ).toMatchObject({ added: 1, untyped: [3] });
});

test.each(["", STORED.id])(
  "a row added by hand with the id %j is a new point, once",
  (id) => {
    const text = edited((row) => [row, { ...row, id, lat: "52" }]);
    const { observations } = importText(text);
    expect(observations.map(({ lat }) => lat)).toEqual([STORED.lat, 52]);
    expect(importText(text, { existing: observations }).observations).toEqual(
      [],
    );
  },
);

test("exports pasted end to end import as one, each record knowing its survey", () => {
  const text = ["Ana", "Ben"]
    .map((name, index) =>
      exportText([tree(index + 1)], "csv", { session: { name } }),
    )
    .join("");
  const { observations, report } = importText(text);
  expect(observations).toMatchObject([
    { id: idOf(1), sourceSurvey: "Ana" },
    { id: idOf(2), sourceSurvey: "Ben" },
  ]);
  expect(report.unusable.size).toBe(0);
});

test("dates that a spreadsheet made ambiguous are asked about", () => {
  const { table, mapping } = importText(
    edited((row) => ({ ...row, captured_at_utc: "01/06/2026 12:00" })),
  );
  expect(needsQuestions(table, mapping)).toBe(true);
});

test("a type that this phone lacks is named", () => {
  expect(() =>
    importText(edited((row) => ({ ...row, type: "noise" }))),
  ).toThrow('Row 2 of trees.csv is of the type "noise"');
});
