import * as fc from "fast-check";
import Papa from "papaparse";

import { readFile } from "../../src/formats/readFile";
import { importText, noProgress, pickedFile } from "./support";

async function rowsIn(text, delimiter) {
  const table = await readFile(
    { ...pickedFile("rows.csv", text), delimiter, headerRow: 1 },
    noProgress,
  );
  const rows = [];
  for await (const batch of table.batches(noProgress)) rows.push(...batch.rows);
  return rows;
}

test("cells come back as they were written, wherever the quoted ones are in a row or a chunk", async () => {
  const cell = fc.string({
    unit: fc.constantFrom("a", "é", "🌳", " ", ",", ";", "\t", '"'),
    maxLength: 4,
  });
  const property = fc.asyncProperty(
    fc.array(fc.tuple(cell, cell, fc.constant("x"), cell, cell), {
      minLength: 1,
    }),
    fc.constantFrom(1, 1, 1, 500),
    fc.constantFrom(",", ";", "\t"),
    fc.constantFrom("\n", "\r\n", "\r"),
    async (some, times, delimiter, newline) => {
      const rows = Array(times).fill(some).flat();
      const text = Papa.unparse([[..."abcde"], ...rows], {
        delimiter,
        newline,
      });
      expect(JSON.stringify(await rowsIn(text, delimiter))).toBe(
        JSON.stringify(rows.map((row) => row.map((each) => each.trim()))),
      );
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 200 });
});

test.each([
  ['a\tb\n1\t"Old Oak" field', "\t", '"Old Oak" field'],
  ['a, b\n1, "leans, cracked"', ",", "leans, cracked"],
])("quotes are read as people type them: %j", async (text, delimiter, cell) => {
  const [header, line] = text.split("\n");
  expect(await rowsIn(header + `\n${line}`.repeat(5000), delimiter)).toEqual(
    Array(5000).fill(["1", cell]),
  );
});

test("a row's id never changes, or importing its file again would double it", async () => {
  const { observations } = await importText(
    `lat,lon,owner\n1.5,2.5,Peña\n1.5,2.5,Peña\n1.5,2.5,${"樹".repeat(900)}\n1.5,2.5,a`,
    { typeKey: "tree" },
  );
  expect(observations.map(({ id }) => id)).toEqual([
    "769489b6-ef7b-8000-8000-20223119a618",
    "769489b6-ef7b-8000-8000-20223119a619",
    "a1a2c6b6-48df-8000-8000-f8dbc7dcb96f",
    "36da25a6-a7c7-8000-8000-ab4fb0b82e86",
  ]);
});
