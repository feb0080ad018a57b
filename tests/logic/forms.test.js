import * as fc from "fast-check";

import { problemText } from "../../components/wording/problems";
import { BUILT_IN_TYPES } from "../../src/catalog/builtInTypes";
import { carriedValues } from "../../src/catalog/captureValues";
import { readEntry } from "../../src/catalog/entryRules";
import { formInputs } from "../../src/catalog/formInputs";
import {
  observationSchema,
  readObservationForm,
} from "../../src/catalog/observationForm";
import { plainNumber, readNumeral, realNumber } from "../../src/utils/numbers";
import { BRIGHTNESS, SIDEWALK, TREE } from "./support";

const [LUX] = BRIGHTNESS.fields;
const isValid = (type, values) => observationSchema(type).isValidSync(values);

test("the built-in types are plain data", () => {
  expect(JSON.parse(JSON.stringify(BUILT_IN_TYPES))).toStrictEqual(
    BUILT_IN_TYPES,
  );
});

test.each([
  ["12.5", 12.5],
  ["12,5", 12.5],
  [" ١٢٫٥ ", 12.5],
  ["۱۲.۵", 12.5],
  ["１２", 12],
  ["0", 0],
  ["-0", 0],
  [".5", 0.5],
  ["7.", 7],
  ["1 500", 1500],
  ["1,500.25", 1500.25],
  ["1.500,25", 1500.25],
  ["0,500", 0.5],
])("lux typed as %j is %s", (text, value) => {
  expect(readEntry(LUX, text)).toEqual({ value });
});

test.each([
  ["", "Lux is required"],
  ["-3", "Must be 0 lux or more"],
  ["1.234", "Use at most 2 decimals"],
  ["1.500", "Use at most 2 decimals"],
  ["1,500", "1,500 could mean 1500 or 1.5"],
  ["12 5", "Enter a number"],
  ["0x10", "Enter a number"],
  ["1e999", "Enter a number"],
  ["1,2,3", "Enter a number"],
])("lux typed as %j is refused with %j", (text, message) => {
  expect(problemText(readEntry(LUX, text).problem)).toContain(message);
});

test.each([
  ["tree_trunkDiameterCm", ["1", "500"], ["0.9", "500.1"]],
  ["tree_heightEstM", ["0.5", "100"], ["0.4", "101"]],
  ["tree_species", ["🌳".repeat(80)], ["a".repeat(81)]],
  ["note", ["a".repeat(500)], ["a".repeat(501)]],
])("%s keeps to its range", (name, good, bad) => {
  const accepts = (entry) =>
    isValid(TREE, { tree_condition: "good", [name]: entry });
  expect([...good, ...bad].filter(accepts)).toEqual(good);
});

test("another facility is asked for, and kept, only while the type is other", () => {
  const values = { sidewalk_facilityType: "other", sidewalk_condition: "good" };
  expect(isValid(SIDEWALK, values)).toBe(false);
  const changed = {
    ...values,
    sidewalk_facilityOther: "Kiosk",
    sidewalk_facilityType: "bin",
    sidewalk_accessible: "false",
  };
  expect(formInputs(SIDEWALK, changed).map(({ label }) => label)).toEqual([
    "Facility type",
    "Condition",
    "Accessible",
  ]);
  expect(readObservationForm(SIDEWALK, changed)).toEqual({
    attributes: {
      facilityType: "bin",
      facilityOther: null,
      condition: "good",
      accessible: false,
    },
    note: null,
  });
});

test("a girth is stored as a diameter, and held to the diameter's range", () => {
  const girth = (entry) => ({
    tree_condition: "good",
    tree_trunkDiameterCm: entry,
    tree_trunkDiameterCm__typedAs: "converted",
  });
  expect(
    readObservationForm(TREE, girth("628,3")).attributes.trunkDiameterCm,
  ).toBe(200);
  expect(
    ["2", "628", "1600"].map((entry) => isValid(TREE, girth(entry))),
  ).toEqual([false, true, false]);
});

test("only method and sky carry over", () => {
  const values = {
    brightness_lux: "3",
    brightness_method: "meter",
    brightness_skyCondition: "night",
    brightness_lightSource: "LED",
    tree_condition: "good",
    note: "x",
  };
  expect(carriedValues(BUILT_IN_TYPES, values)).toEqual({
    brightness_method: "meter",
    brightness_skyCondition: "night",
  });
});

test("any number is written with a point and no exponent, and reads back exactly", () => {
  const property = fc.property(
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    (value) => {
      expect(realNumber(value)).toMatch(/^-?\d+\.\d+$/);
      expect(readNumeral(plainNumber(value))).toBe(value + 0);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
