import { getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";

import { sampleSurvey } from "../../dev/sampleData";
import { STARTERS } from "../../src/features/types/starters";
import { LANGUAGES } from "../../src/language/languages";
import { idOf, importText, observation, ownType, Phone } from "./support";

const LOCALES = Object.keys(LANGUAGES);

test("every catalogue has each message of the source, and no other", async () => {
  const [catalog] = await getCatalogs(getConfig());
  const wanted = Object.keys(await catalog.collect()).sort();
  for (const locale of LOCALES) {
    const messages = await catalog.read(locale);
    expect(Object.keys(messages).sort()).toEqual(wanted);
    expect(
      Object.values(messages).filter(({ translation }) => !translation),
    ).toEqual([]);
  }
});

/** Runs `work(load)` with the app's modules loaded afresh in a language. */
async function inLanguage(locale, work) {
  let result;
  await jest.isolateModulesAsync(async () => {
    require("../../src/language/languages").activateLanguage([locale]);
    result = await work({
      ...require("./support"),
      ...require("../../src/features/types/starters"),
    });
  });
  return result;
}

test("a survey of every built-in type and starter exports the same bytes in each language", async () => {
  const { observations } = sampleSurvey(30);
  const results = [];
  for (const locale of LOCALES)
    await inLanguage(locale, async (app) => {
      const types = app.STARTERS.map((starter, index) => ({
        ...app.ownType(starter),
        id: idOf(900 + index),
      }));
      const valueOf = ({ kind, options }) =>
        ({
          text: "é",
          number: 1.5,
          boolean: true,
          choice: options?.[1].key,
          choices: options?.map(({ key }) => key),
        })[kind];
      const own = types.map((type, index) =>
        observation(
          index + 1,
          type,
          Object.fromEntries(
            type.fields.map((field) => [field.key, valueOf(field)]),
          ),
        ),
      );
      const phone = await app.Phone.with({
        types,
        observations: [...observations, ...own],
      });
      const files = [];
      for (const formatKey of ["csv", "geojson", "kml"])
        files.push(
          String((await phone.export(formatKey, { withDetails: true })).bytes),
        );
      results.push({
        name: app.TREE.name,
        files,
        codes: types.flatMap(({ fields }) =>
          fields.map(({ options }) => options?.map(({ key }) => key)),
        ),
      });
    });
  expect(new Set(results.map(({ name }) => name)).size).toBe(LOCALES.length);
  for (const { files, codes } of results)
    expect([files, codes]).toEqual([results[0].files, results[0].codes]);
});

test.each([
  ["es-ES", "1,125", "12.500"],
  ["es-MX", "1.125", "12,500"],
])(
  "in %s, %s is a decimal and comes back so, and %s is asked about",
  (locale, decimal, doubtful) =>
    inLanguage(locale, () => {
      const rules = require("../../src/catalog/entryRules");
      expect([
        rules.readEntry({ kind: "number" }, decimal).value,
        rules.entryText(1.125),
      ]).toEqual([1.125, decimal]);
      expect(
        rules.readEntry({ kind: "number" }, doubtful).problem,
      ).toMatchObject({ code: "ambiguousNumber", text: doubtful });
    }),
);

test("a German tree's Höhe is its height, and a Brazilian's CAP its girth", async () => {
  expect(
    (await importText("Höhe (m);CAP_cm;lat;lon\n12,5;157;48,2;16,4"))
      .observations[0].attributes,
  ).toEqual({ heightEstM: 12.5, trunkDiameterCm: 50 });
});

test("copies of one starter in two languages merge as one type, with no question", async () => {
  const handIn = await inLanguage("es", async (app) => {
    const type = app.ownType(app.STARTERS[0]);
    return (
      await app.Phone.with({
        types: [type],
        observations: [observation(1, type, { kerbType: "flush" })],
      })
    ).share();
  });
  const phone = await Phone.with({ types: [ownType(STARTERS[0])] });
  expect(await phone.import(handIn)).toMatchObject({
    newTypes: [],
    differences: [],
    report: { added: 1 },
  });
  expect(phone.state.types.kerbramp.fields[0].label).toBe("Kerb type");
});

test.each([
  "especie;estado;fecha;latitud;longitud\nTilia;bueno;4 de marzo de 2026 10:00 UTC;48,2;16,4",
  "Baumart;Zustand;Datum;Breitengrad;Längengrad\nTilia;gut;4. März 2026 10:00 UTC;48,2;16,4",
  "espèce;état;horodatage;latitude;longitude\nTilia;Bon;4 mars 2026 10:00 UTC;48,2;16,4",
  "espécie;estado;data;latitude;longitude\nTilia;bom;4 de março de 2026 10:00 UTC;48,2;16,4",
])("a phone in English reads %j", async (text) => {
  expect((await importText(text)).observations).toMatchObject([
    {
      lat: 48.2,
      capturedAt: "2026-03-04T10:00:00.000Z",
      attributes: { species: "Tilia", condition: "good" },
    },
  ]);
});
