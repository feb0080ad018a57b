import * as fc from "fast-check";
import Papa from "papaparse";

import { BUILT_IN_TYPES } from "../../src/catalog/builtInTypes";
import { updatedAtOf } from "../../src/catalog/observation";
import { needsQuestions } from "../../src/formats/mapping/questions";
import { between, userText } from "./arbitraries";
import {
  BRIGHTNESS,
  exportText,
  idOf,
  importText,
  messageOf,
  observation,
  SIDEWALK,
  SURVEY,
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
        cells: fc.array(maybe(userText), { maxLength: 3 }),
        stamps: maybe(
          fc.record(
            { note: moment, "cells.1": moment },
            { noNullPrototype: true },
          ),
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

const survey = {
  ...SURVEY,
  headings: ["id", "=a, b", "Owner"].map((name) => ({ name, kind: "text" })),
};

test.each(["csv", "geojson"])(
  "with capture details, any observations go through %s and come back the same",
  async (format) => {
    const meaning = (each) => ({
      sourceSurvey: SURVEY.name,
      ...each,
      updatedAt: updatedAtOf(each),
      kept: undefined,
    });
    const property = fc.asyncProperty(anyObservations, async (observations) => {
      const text = await exportText(observations, format, {
        survey,
        withDetails: true,
      });
      const first = await importText(text);
      expect(needsQuestions(first.table, first.mapping, BUILT_IN_TYPES)).toBe(
        false,
      );
      expect(first.observations.map(meaning)).toEqual(
        observations.map(meaning),
      );
      expect(first.phone.state.surveys[SURVEY.id]).toEqual(survey);
      expect(
        (await importText(text, { survey, existing: observations })).hasChanges,
      ).toBe(false);
    });
    await fc.assert(property, { seed: 6, numRuns: 150 });
  },
);

const STORED = observation(
  1,
  TREE,
  { species: "Oak", condition: "good", trunkDiameterCm: 30.125 },
  { lat: 51.50731234567891, observer: "Ana", note: "Leans" },
);

/** Our CSV, edited as a table and saved again. */
async function edited(change, options) {
  const { data } = Papa.parse(await exportText([STORED], "csv"), {
    header: true,
    skipEmptyLines: true,
  });
  return Papa.unparse(data.flatMap(change), options);
}

test("a trip through a German spreadsheet changes nothing", async () => {
  const text = await edited(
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
  expect((await importText(text, { existing: [STORED] })).report).toMatchObject(
    {
      added: 0,
      present: 1,
      updated: 0,
    },
  );
});

test("an edit is offered, and columns that the file lacks or leaves blank keep what matters", async () => {
  const text = await edited(({ id, type, lat, lon }) => ({
    id: id.toUpperCase(),
    type,
    lat,
    lon,
    accuracy_m: "",
    tree_condition: "Dead",
  }));
  const { observations, differences } = await importText(text, {
    existing: [STORED],
  });
  expect(differences).toMatchObject([
    { part: "attributes.condition", group: "newer" },
  ]);
  expect(observations).toMatchObject([
    { ...STORED, attributes: { ...STORED.attributes, condition: "dead" } },
  ]);
});

test("a value that its field refuses leaves the stored one, and is kept as text", async () => {
  const { observations, phone } = await importText(
    await edited((row) => ({ ...row, tree_trunkDiameterCm: "900" })),
    { existing: [STORED] },
  );
  expect(observations).toMatchObject([
    {
      attributes: { trunkDiameterCm: 30.125 },
      kept: { tree_trunkDiameterCm: "900" },
    },
  ]);
  const file = await phone.export();
  expect(String(file.bytes)).toContain(
    "sidewalk_accessible,tree_trunkDiameterCm_imported\r\n",
  );
  expect((await phone.plan(file)).hasChanges).toBe(false);
});

test("a point moved in a GIS takes its new place, and is no longer verified", async () => {
  const text = await edited((row) => ({
    X: "-0.13",
    Y: "51.6",
    ...row,
    verified: "1",
  }));
  expect(
    (await importText(text, { existing: [{ ...STORED, verified: true }] }))
      .observations,
  ).toMatchObject([{ lat: 51.6, lon: -0.13, verified: false }]);
});

test("a row with no type is named, and the rest come in", async () => {
  expect(
    (
      await importText(
        await edited((row) => [row, { ...row, id: "", type: "" }]),
      )
    ).report,
  ).toMatchObject({ added: 1, leftOut: new Map([["noType", [3]]]) });
});

test.each(["", STORED.id])(
  "a row added by hand with the id %j is a new point, once",
  async (id) => {
    const text = await edited((row) => [row, { ...row, id, lat: "52" }]);
    const { observations } = await importText(text);
    expect(observations.map(({ lat }) => lat)).toEqual([STORED.lat, 52]);
    expect(
      (await importText(text, { existing: observations })).hasChanges,
    ).toBe(false);
  },
);

test("exports pasted end to end import as one, each record knowing its survey", async () => {
  const text = (
    await Promise.all(
      ["Ana", "Ben"].map((name, index) =>
        exportText([tree(index + 1)], "csv", { survey: { ...SURVEY, name } }),
      ),
    )
  ).join("");
  const { observations, report } = await importText(text);
  expect(observations).toMatchObject([
    { id: idOf(1), sourceSurvey: "Ana" },
    { id: idOf(2), sourceSurvey: "Ben" },
  ]);
  expect(report.leftOut.size).toBe(0);
});

test("dates that a spreadsheet made ambiguous are asked about", async () => {
  const { table, mapping } = await importText(
    await edited((row) => ({ ...row, captured_at_utc: "01/06/2026 12:00" })),
  );
  expect(needsQuestions(table, mapping, BUILT_IN_TYPES)).toBe(true);
});

test("a type that this phone lacks is named", async () => {
  expect(
    await messageOf(
      importText(await edited((row) => ({ ...row, type: "noise" }))),
    ),
  ).toMatch('Row 2 of trees.csv is of a type "noise"');
});

test("kept columns stay in their order through an export and a second phone", async () => {
  const { phone } = await importText(
    "lat,lon,tree_id,address,site_info\n1.5,2.5,7,Elm St,Kerb",
  );
  const file = (await phone.export()).bytes.toString();
  const { phone: other } = await importText(file);
  expect((await other.export()).bytes.toString()).toBe(file);
});
