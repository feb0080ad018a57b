import * as fc from "fast-check";
import Papa from "papaparse";

import { BUILT_IN_TYPES } from "../../src/catalog/builtInTypes";
import {
  attributeColumns,
  OBSERVATION_COLUMNS,
} from "../../src/formats/columns";
import { idOf, importText, NOON } from "./support";

// Loading checks every observation, so a row that an import took and that check refused would be lost.

const CELLS = [
  ...["", "0", "-0", "-1", "1.5", "5000", "-5000", "1e308", "1e-320", "1e999"],
  ...["1e308 klx", "1e-323 mm", "0.00001", "true", "good", "a;b", "[1]"],
  ...[
    "{}",
    `{"note":"${NOON}"}`,
    '{"note":"x"}',
    NOON,
    idOf(1),
    "9999999999999",
  ],
  ...["0000-01-01T00:00:00.000Z", "2026-02-30T12:00:00.000Z", "99999.9"],
  ...["2999-12-31 23:59-1400", "1000-01-01 00:01+14:00", "not_found"],
];

async function expectAllStored(text, options) {
  const { report, observations, phone } = await importText(text, options);
  expect(report.added).toBeGreaterThan(0);
  expect(observations).toHaveLength(report.added);
  expect(phone.state.damage).toEqual({});
}

test.each(BUILT_IN_TYPES)(
  "whatever its cells hold, each $name row that is counted as added is there afterwards",
  async (type) => {
    const names = [...OBSERVATION_COLUMNS, ...attributeColumns(type)]
      .map(({ name }) => name)
      .filter((name) => name !== "observation_type_id");
    const cell = fc.constantFrom(...CELLS);
    const rows = fc
      .sample(
        fc.record(Object.fromEntries(names.map((name) => [name, cell]))),
        {
          seed: 5,
          numRuns: 300,
        },
      )
      .map((row) => ({ ...row, lat: 1.5, lon: 2.5 }));
    const own = rows.map((row, index) => ({
      ...row,
      id: idOf(index + 1),
      type: type.key,
    }));
    await expectAllStored(Papa.unparse(own));
    await expectAllStored(
      Papa.unparse(rows.map((row) => ({ ...row, id: "" }))),
      {
        typeKey: type.key,
      },
    );
  },
);

test.each([
  "WKT\nPOINT Z (2.50001 1.50001 1e999)",
  `place\n1.5 2.5 3 4\n1.5 2.6 1.2.3 0`,
  "lat,lon,Date,Time (GMT+99)\n1.5,2.5,2024-03-14,14:30",
])("so is that of %j", (text) => expectAllStored(text, { typeKey: "tree" }));
