import * as fc from "fast-check";

import { attributeRows } from "../../components/wording/observations";
import { problemText } from "../../components/wording/problems";
import { searchObservations } from "../../src/analysis/search";
import { summarise } from "../../src/analysis/statistics";
import { BUILT_IN_TYPES } from "../../src/catalog/builtInTypes";
import { readValue } from "../../src/catalog/fieldKinds";
import { formInputs } from "../../src/catalog/formInputs";
import {
  formValuesOf,
  observationSchema,
  readObservationForm,
} from "../../src/catalog/observationForm";
import { DEFAULT_SETTINGS } from "../../src/catalog/settings";
import { summaryOf } from "../../src/catalog/summary";
import { fieldKey, withUniqueName } from "../../src/catalog/typeKeys";
import { usageIn } from "../../src/catalog/typeRevision";
import {
  editableOf,
  typeFromEditable,
} from "../../src/features/types/editableType";
import {
  fieldFormSchema,
  fieldFormValues,
  readFieldForm,
  relabelled,
  withoutRelabelling,
} from "../../src/features/types/fieldForm";
import { STARTERS } from "../../src/features/types/starters";
import { attributeColumns, surveyColumns } from "../../src/formats/columns";
import { typeFile } from "../../src/redux/ownFiles";
import { userText } from "./arbitraries";
import {
  exportText,
  idOf,
  importText,
  NOON,
  noProgress,
  observation,
  ownType,
  Phone,
  SURVEY,
  written,
} from "./support";

const revise = (type, fields, observations) => ({
  ...typeFromEditable(
    { ...type, fields },
    { previous: type, usage: usageIn(observations) },
  ),
  updatedAt: NOON,
});
async function shared(type) {
  const [from, to] = [await Phone.with({ types: [type] }), await Phone.open()];
  await to.import(await written(from.dispatch(typeFile(type))));
  return to.state.types[type.key];
}
const columnsOf = (type) => attributeColumns(type).map(({ name }) => name);

const label = fc.oneof(
  userText,
  fc.constantFrom(
    "Level",
    "LEVEL",
    "Other",
    "constructor",
    "to String",
    "note",
    "m",
    "at utc",
    "高度",
    "3",
  ),
);
const anyField = fc
  .tuple(
    fc.record({ label, required: fc.boolean(), carryOver: fc.boolean() }),
    fc.oneof(
      fc.constantFrom(
        { kind: "text" },
        { kind: "boolean" },
        { kind: "number" },
        { kind: "number", min: 0, max: 50, decimals: 3 },
      ),
      fc.record({
        kind: fc.constantFrom("choice", "choices"),
        other: fc.boolean(),
        options: fc.array(fc.record({ label }), { minLength: 1, maxLength: 3 }),
      }),
    ),
  )
  .map(([common, particular]) => ({ ...common, ...particular }));

const EDITS = {
  add: (field, { newField }) => [newField, field],
  remove: () => [],
  rename: (field, { newField }) => [{ ...field, label: newField.label }],
  tighten: (field) => [
    {
      ...field,
      required: true,
      ...(field.kind === "number" && { min: 1, max: 3, decimals: 0 }),
    },
  ],
  swapOptions: (field, { newField }) => [
    field.options
      ? {
          ...field,
          other: !field.other,
          options: [...field.options.slice(1), { label: newField.label }],
        }
      : field,
  ],
};

const anyStep = fc.record({
  edit: fc.constantFrom(...Object.keys(EDITS)),
  pick: fc.nat(99),
  newField: anyField,
  text: userText,
});

function captureWith(type, number, { pick, text }) {
  const values = {};
  // Twice, since a choice of "other" brings up another field.
  for (let round = 0; round < 2; round++) {
    for (const { name, field, options } of formInputs(type, values)) {
      const digits = field.decimals === 0 ? "2" : String(pick / 8);
      values[name] = options
        ? options[pick % options.length].key
        : field.kind === "number"
          ? digits
          : text;
    }
  }
  observationSchema(type).validateSync(values);
  return observation(
    number,
    type,
    readObservationForm(type, values).attributes,
  );
}

const heldBy = (observations) =>
  observations.map(({ attributes }) =>
    Object.fromEntries(
      Object.entries(attributes).filter(([, value]) => value !== null),
    ),
  );

test("any type, through any edits, captures, shares, exports and imports with no value lost", async () => {
  const name = fc.oneof(label, fc.constantFrom("Tree", "Accuracy", "captured"));
  const property = fc.asyncProperty(
    name,
    fc.array(anyField, { minLength: 1, maxLength: 4 }),
    fc.array(anyStep, { minLength: 1, maxLength: 5 }),
    async (typeName, fields, steps) => {
      let type = ownType({ name: [...typeName].slice(0, 40).join(""), fields });
      const observations = [];
      for (const step of steps) {
        observations.push(captureWith(type, observations.length + 1, step));
        const editableFields = editableOf(type).fields;
        type = revise(
          type,
          editableFields.flatMap((field, index) =>
            index === step.pick % editableFields.length
              ? EDITS[step.edit](field, step)
              : field,
          ),
          observations,
        );
      }

      const held = heldBy(observations);
      const types = [...BUILT_IN_TYPES, type];
      const names = (
        await surveyColumns(
          { survey: SURVEY, observations, types, withDetails: true },
          noProgress,
        )
      ).map((column) => column.name.toLowerCase());
      expect(
        new Set(names.filter((each) => /^[a-z]\w{0,62}$/.test(each))).size,
      ).toBe(names.length);

      observations.forEach((each, index) => {
        expect(attributeRows(type, each).map(({ key }) => key)).toEqual(
          expect.arrayContaining(Object.keys(held[index])),
        );
        const values = { ...formValuesOf(type, each), note: "edited" };
        observationSchema(type, each).validateSync(values);
        expect(heldBy([readObservationForm(type, values, each)])[0]).toEqual(
          held[index],
        );
      });

      const elsewhere = [...BUILT_IN_TYPES, await shared(type)];
      for (const format of ["csv", "geojson"]) {
        expect(
          heldBy(
            (
              await importText(
                await exportText(observations, format, { types }),
                {
                  types: elsewhere,
                },
              )
            ).observations,
          ),
        ).toEqual(held);
      }
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 150 });
});

test("keys are plain, and distinct whatever the labels' script or case", () => {
  const fields = ["Höhe (m)", "HOHE M", "高度", "宽度", "2nd"].map((text) => ({
    label: text,
    kind: "text",
  }));
  const first = ownType({ name: "噪音", fields });
  expect(first.fields.map(({ key }) => key)).toEqual([
    "hoheM",
    "hoheM2",
    "field",
    "field2",
    "field2nd",
  ]);
  expect(first.key).toMatch(/^custom[a-z0-9]{3}$/);
  expect(ownType({ name: "交通", fields }).key).not.toBe(first.key);
  expect(ownType({ name: "TREE", fields }).key).toBe("tree2");
});

test("options keep their signs, and a typed Other is the offered one", () => {
  const options = ["-1", "1", "< 1.5 M", "Other"].map((text) => ({
    label: text,
  }));
  const [vote] = ownType({
    name: "Poll",
    fields: [{ label: "Vote", kind: "choice", other: true, options }],
  }).fields;
  expect(vote.options.map(({ key }) => key)).toEqual([
    "-1",
    "1",
    "< 1.5 m",

    "other",
  ]);
});

test("after keeping both of two like-named types, an import with no type ids asks which its rows are", async () => {
  const [mine, theirs] = ["Level", "Loudness"].map((text) =>
    ownType({ name: "Noise", fields: [{ label: text, kind: "number" }] }),
  );
  const text = `id,session,type,lat,lon,noise_loudness\n${idOf(1)},Park,Noise,1.5,2.5,72`;
  const types = [...BUILT_IN_TYPES, mine, withUniqueName(theirs, [mine])];
  const { asked, observations } = await importText(text, {
    types,
    answers: { "type noise": "noise2" },
  });
  expect(asked).toEqual(["type noise"]);
  expect(observations).toMatchObject([
    { type: "noise2", attributes: { loudness: 72 } },
  ]);
});

test("what was used is retired, what was not is removed, and a used kind is fixed", () => {
  const type = ownType(STARTERS[0]);
  const observations = [
    observation(1, type, { kerbType: "rolled", widthCm: 90 }),
  ];
  const [kerbType] = editableOf(type).fields;
  const next = revise(
    type,
    [
      {
        ...kerbType,
        label: "Profile",
        other: false,
        options: kerbType.options.slice(0, 1),
      },
    ],
    observations,
  );
  expect(next.fields).toMatchObject([
    {
      key: "kerbType",
      label: "Profile",
      options: [{ key: "flush" }, { key: "rolled", retired: true }],
    },
    { key: "widthCm", retired: true },
  ]);
  expect(formInputs(next, {})).toMatchObject([{ options: [{ key: "flush" }] }]);
  const draft = { kerbramp_kerbType: "rolled", kerbramp_widthCm: "133" };
  expect(formInputs(next, draft)).toMatchObject([
    { options: [{ key: "flush" }, { key: "rolled" }] },
    { name: "kerbramp_widthCm" },
  ]);
  expect(readObservationForm(next, draft).attributes).toEqual({
    kerbType: "rolled",
    widthCm: 133,
  });
  for (const change of [{ kind: "text" }, { kind: "number", unit: "m" }]) {
    expect(() =>
      revise(
        type,
        [{ key: "widthCm", label: "Width", ...change }],
        observations,
      ),
    ).toThrow("meaningFixed");
  }
});

test("a type's columns appear only in surveys that use it", async () => {
  const type = ownType(STARTERS[2]);
  const names = async (observations) =>
    (
      await surveyColumns(
        { survey: SURVEY, observations, types: [...BUILT_IN_TYPES, type] },
        noProgress,
      )
    ).map(({ name }) => name);
  expect(await names([])).toHaveLength(22);
  expect((await names([observation(1, type)])).slice(22)).toEqual([
    ...columnsOf(type),
    "observation_type_id",
  ]);
});

test.each(STARTERS)(
  "the starting point $name passes the editor and a type file unchanged",
  async (starter) => {
    const type = ownType(starter);
    expect(await shared(type)).toEqual({ ...type, isShared: true });
    for (const field of starter.fields) {
      fieldFormSchema([]).validateSync(fieldFormValues(field), {
        strict: true,
      });
      expect(readFieldForm(fieldFormValues(field))).toEqual(field);
    }
  },
);

test.each([
  [{ label: "width" }, '"width" is already in use'],
  [{ min: "5", max: "1" }, "Must not be less than the minimum"],
  [{ kind: "choice" }, "Add at least one option"],
  [
    { min: "0.2", max: "0.8", decimals: "0" },
    "No value in the range has so few decimals",
  ],
  [
    { kind: "choice", options: [{ label: "A" }, { label: "a " }] },
    '"a" is already in use',
  ],
])("the field editor refuses %j", (changes, message) => {
  return expect(
    fieldFormSchema(["Width"])
      .validate(
        { ...fieldFormValues(), label: "Depth", ...changes },
        { strict: true },
      )
      .catch(({ errors }) => problemText(errors[0])),
  ).resolves.toBe(message);
});

describe("options", () => {
  const type = ownType({
    name: "Bench",
    fields: [
      {
        label: "State",
        kind: "choice",
        options: [{ label: "Good" }, { label: "Poor" }],
      },
    ],
  });
  const [field] = type.fields;
  const retyped = (...labels) =>
    labels.map((text, index) => ({ ...field.options[index], label: text }));
  const saved = (options, observations) =>
    revise(type, [{ ...field, options }], observations).fields[0].options.map(
      (option) => `${option.key}=${option.label}`,
    );

  test("that are unused have codes that follow their labels", () => {
    expect(saved(retyped("Good", "Fair", "Poor"), [])).toEqual([
      "good=Good",
      "fair=Fair",
      "poor=Poor",
    ]);
  });

  test("that are used and retyped are counted, and can keep their meaning", () => {
    const used = [{ key: "poor", label: "Poor", count: 1 }];
    const options = retyped("Good", "Fair", "Poor");
    expect(relabelled(used, options)).toEqual([
      { from: "Poor", to: "Fair", count: 1 },
    ]);
    expect(
      saved(withoutRelabelling(used, options), [
        observation(1, type, { state: "poor" }),
      ]),
    ).toEqual(["good=Good", "fair=Fair", "poor=Poor"]);
  });
});

test.each([
  ["cm", ""],
  ["mW", "MW"],
  [undefined, "m"],
])("a used field's unit can't go from %j to %j", (from, unit) => {
  const values = { ...fieldFormValues(), label: "Depth", unit };
  expect(fieldFormSchema([], { unit: from }).isValidSync(values)).toBe(false);
  expect(fieldFormSchema([]).isValidSync(values)).toBe(true);
});

test("a number's column names its unit, and another unit is another column", () => {
  const keys = [
    "cm",
    "mW",
    "MW",
    "µg/L",
    "mg/L",
    "%",
    "°C",
    "m²",
    '"',
    "dB(A)",
  ].map((unit) => fieldKey({ label: "x", unit }));
  expect(keys).toEqual([
    "xCm",
    "xMw",
    "xMegaW",
    "xUgPerL",
    "xMgPerL",
    "xPct",
    "xDegC",
    "xM2",
    "xIn",
    "xDbA",
  ]);
  expect(fieldKey({ label: "Lux", unit: "lux" })).toBe("lux");
  expect(fieldKey({ label: "x", unit: "米" })).not.toBe(
    fieldKey({ label: "x", unit: "厘米" }),
  );
  const type = ownType({
    name: "Pit",
    fields: [{ label: "Depth", kind: "number", unit: "cm" }],
  });
  expect(
    columnsOf(revise(type, [{ ...type.fields[0], unit: "m" }], [])),
  ).toEqual(["pit_depthM"]);
});

test("a retired field's values stay in the list and in search", () => {
  const type = ownType(STARTERS[1]);
  const observations = [observation(1, type, { tag: "B12", species: "Oak" })];
  const next = revise(
    type,
    type.fields.map((field) => ({ ...field, retired: field.key === "tag" })),
    observations,
  );
  expect(summaryOf(next, observations[0])).toBe("B12 · Oak");
  expect(
    searchObservations(observations, { [type.key]: next }, "b12"),
  ).toHaveLength(1);
});

test("several choices are read however they are listed, and are exported, counted and found one by one", async () => {
  const type = ownType(STARTERS[0]);
  const field = type.fields.find(({ key }) => key === "defects");
  for (const text of [
    "too steep;cracked",
    "Cracked, Too steep",
    "cracked | too steep",
    '["cracked","too steep"]',
  ])
    expect(readValue(field, text)).toEqual({ value: ["cracked", "too steep"] });
  expect(readValue(field, "ponding cracked").value).toEqual([
    "cracked",
    "ponding",
  ]);
  expect(readValue(field, "cracked; mossy").problem).toEqual({
    code: "notOption",
  });

  const observations = [["cracked", "ponding"], ["ponding"]].map(
    (defects, index) => observation(index + 1, type, { defects }),
  );
  expect(await exportText(observations, "csv", { types: [type] })).toContain(
    ',"cracked;ponding",',
  );
  const [{ count, classes }] = summarise(observations, [type], DEFAULT_SETTINGS)
    .types[0].sections;
  expect([count, ...classes.map((each) => each.count)]).toEqual([
    2, 1, 0, 2, 0, 0,
  ]);
  expect(
    searchObservations(observations, { [type.key]: type }, "cracked"),
  ).toEqual([observations[0]]);
});
