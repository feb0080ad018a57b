import Papa from "papaparse";

import { typesByKeyWith } from "../../src/catalog/builtInTypes";
import { placeOf } from "../../src/catalog/observation";
import { differenceText } from "../../src/features/import/differenceText";
import { STARTERS } from "../../src/features/types/starters";
import { choiceFor } from "../../src/merge/differences";
import {
  captureObservation,
  deleteObservations,
  editObservation,
  recaptureObservation,
  setVerified,
} from "../../src/redux/observationChanges";
import { selectSettings, settingsChanged } from "../../src/redux/settingsSlice";
import { withoutNulls } from "../../src/utils/collections";
import { deviceMoment } from "../../src/utils/time";
import {
  keptCells,
  NOON,
  observation,
  ownType,
  Phone,
  pickedFile,
  SURVEY,
  TREE,
  tree,
} from "./support";

const oak = (number, trunkDiameterCm, fields) =>
  observation(
    number,
    TREE,
    { condition: "good", trunkDiameterCm },
    { lat: 51 + number / 100, ...fields },
  );
const measure = (phone, number, trunkDiameterCm, note) =>
  phone.change(editObservation, number, {
    attributes: { condition: "good", trunkDiameterCm },
    note,
  });
const verify = (phone, number) =>
  phone.change(setVerified, number, { verified: true });
const recapture = (phone, number) =>
  phone.change(recaptureObservation, number, {
    place: { lat: 40.5, lon: 3.5, accuracyM: 4, ...deviceMoment() },
  });
const states = async (phone) =>
  (await phone.observations()).map(({ attributes, verified, note }) =>
    [attributes.trunkDiameterCm, verified, note].join(),
  );
const later = () => jest.setSystemTime(Date.now() + 600_000);

async function phoneWith(...files) {
  const phone = await Phone.open();
  for (const file of files) await phone.import(file);
  return phone;
}

/** A CSV file with its rows changed, as in a spreadsheet. */
function edited({ name, bytes }, change) {
  const { data } = Papa.parse(String(bytes), {
    header: true,
    skipEmptyLines: true,
  });
  return pickedFile(
    name,
    Papa.unparse(data.map((row, index) => ({ ...row, ...change(row, index) }))),
  );
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 8, 1, 10) }));

describe.each([
  ["a shared survey", (phone) => phone.share()],
  ["CSV", (phone) => phone.export()],
  ["CSV with details", (phone) => phone.export("csv", { withDetails: true })],
  ["GeoJSON", (phone) => phone.export("geojson")],
])("through %s", (_, write) => {
  const send = (phone) => (later(), write(phone));
  const everyOrder = (a, b) => [
    [a, b],
    [b, a],
    [[a, b]],
    [[b, a]],
    [a, b, a, b],
  ];

  test("a correction wins over its original, in any order", async () => {
    const student = await Phone.with({ observations: [oak(1, 300)] });
    const original = await send(student);
    await measure(student, 1, 30);
    for (const files of everyOrder(original, await send(student)))
      expect(await states(await phoneWith(...files))).toEqual(["30,false,"]);
  });

  test("two phones' work on one hand-out both survives, in any order", async () => {
    const instructor = () =>
      Phone.with({ observations: [oak(1, 10), oak(2, 20)] });
    const handOut = await send(await instructor());
    const handIns = [];
    for (const number of [1, 2]) {
      const phone = await phoneWith(handOut);
      await measure(phone, number, 11 * number);
      await verify(phone, number);
      handIns.push(await send(phone));
    }
    for (const start of [instructor, () => Phone.open()]) {
      for (const files of everyOrder(...handIns)) {
        const phone = await start();
        for (const file of files) await phone.import(file);
        expect(await states(phone)).toEqual(["11,true,", "22,true,"]);
      }
    }
  });

  test("a correction to one row leaves another's note and check, even with the file's chosen", async () => {
    const student = await Phone.with({
      observations: [oak(1, 10), oak(2, 200)],
    });
    const phone = await phoneWith(await send(student));
    await measure(phone, 1, 10, "Seen");
    await verify(phone, 1);
    await measure(student, 2, 20);
    await phone.import(await send(student), {
      sides: { newer: "theirs", both: "theirs" },
    });
    expect(await states(phone)).toEqual(["10,true,Seen", "20,false,"]);
  });

  test("a point that was re-captured and verified again arrives so, once", async () => {
    const student = await Phone.with({
      observations: [oak(1, 10, { fixCount: 40 })],
    });
    await verify(student, 1);
    const phone = await phoneWith(await student.share());
    later();
    await recapture(student, 1);
    await verify(student, 1);
    const file = await send(student);
    await phone.import(file);
    const [merged] = await phone.observations();
    expect([
      merged.lat,
      merged.accuracyM,
      merged.fixCount,
      merged.verified,
    ]).toEqual([40.5, 4, undefined, true]);
    expect(await phone.plan(file)).toMatchObject({
      hasChanges: false,
      differences: [],
    });
  });

  test("what was deleted here comes back only if the user says so", async () => {
    const phone = await Phone.with({ observations: [oak(1, 10)] });
    const file = await send(phone);
    await phone.change(deleteObservations, 1);
    expect((await phone.import(file)).differences).toMatchObject([
      { group: "deletedHere" },
    ]);
    expect(await states(phone)).toEqual([]);
    await phone.import(file, { sides: { deletedHere: "theirs" } });
    expect(await states(phone)).toEqual(["10,false,"]);
  });

  test("rows recorded under a type that was kept beside another join the type that they came from", async () => {
    const [set, own] = ["cm", "m"].map((unit) =>
      ownType({
        name: "Pit",
        fields: [{ label: "Depth", kind: "number", unit }],
      }),
    );
    const instructor = await Phone.with({ types: [set] });
    const student = await Phone.with({ types: [own] });
    const { newTypes } = await student.import(await instructor.share());
    expect(newTypes).toMatchObject([
      { type: { key: "pit2", name: "Pit 2" }, sameNamed: own },
    ]);
    await student.change(captureObservation, 1, {
      type: "pit2",
      attributes: { depthCm: 45 },
      place: tree(1),
    });
    await instructor.import(await send(student));
    expect(await instructor.observations()).toMatchObject([
      { type: "pit", attributes: { depthCm: 45 } },
    ]);
    expect(instructor.state.types.pit).toEqual({ ...set, isShared: true });
  });
});

test("a check of a stale copy joins a correction, but not a new place", async () => {
  const phone = await Phone.with({ observations: [oak(1, 300), oak(2, 20)] });
  const stale = await phoneWith(await phone.backup());
  await measure(phone, 1, 30);
  await recapture(phone, 2);
  later();
  for (const number of [1, 2]) await verify(stale, number);
  expect((await phone.import(await stale.backup())).differences).toEqual([]);
  expect(await states(phone)).toEqual(["30,true,", "20,false,"]);
});

test("where both changed a part, both values are shown, the later is proposed, and a choice holds everywhere", async () => {
  const phone = await Phone.with({ observations: [oak(1, 10), oak(2, 20)] });
  const other = await phoneWith(await phone.share());
  for (const number of [1, 2]) await measure(phone, number, 31);
  later();
  for (const number of [1, 2]) await measure(other, number, 32);
  const file = await other.share();
  const { differences } = await phone.plan(file);
  expect(differences[0]).toMatchObject({
    group: "both",
    proposed: choiceFor(differences[0], "theirs"),
  });
  expect(differenceText(differences[0], typesByKeyWith([]))).toMatchObject({
    title: "Good · 31 cm",
    label: "Trunk diameter",
    texts: ["31 cm", "32 cm"],
  });

  await phone.import(file, {
    choices: { [differences[0].key]: choiceFor(differences[0], "ours") },
  });
  await phone.import(file);
  await other.import(await phone.share());
  for (const each of [phone, other])
    expect(await states(each)).toEqual(["31,false,", "32,false,"]);
});

test("a deletion in a file is put to the user", async () => {
  const phone = await Phone.with({ observations: [oak(1, 10)] });
  const other = await phoneWith(await phone.share());
  await other.change(deleteObservations, 1);
  const file = await other.share();
  expect(
    (await phone.import(file, { sides: { deletedThere: "ours" } })).differences,
  ).toMatchObject([{ group: "deletedThere" }]);
  await phone.import(file);
  expect(await states(phone)).toEqual(["10,false,"]);
});

test("a point that a file moves keeps nothing that was measured elsewhere, and rounding moves nothing", async () => {
  const measured = {
    lat: 51.50731234567,
    accuracyM: 3,
    fixCount: 40,
    altitude: 20,
    verified: true,
  };
  const phone = await Phone.with({
    observations: [oak(1, 10, measured), oak(2, 10, measured)],
  });
  await phone.import(
    edited(await phone.export("csv", { withDetails: true }), (_, index) => ({
      lat: index ? "51.50731" : "51.6",
    })),
  );
  const [moved, rounded] = await phone.observations();
  expect(withoutNulls(placeOf(moved))).toEqual({
    lat: 51.6,
    lon: -0.12,
    capturedAt: NOON,
    tzOffsetMin: 60,
  });
  expect([moved.verified, rounded]).toEqual([false, oak(2, 10, measured)]);
});

test.each(["tree_trunkDiameterCm", "tree_trunkDiameterCm_imported"])(
  "blanking a kept cell takes, and so does a refused value corrected in %s",
  async (column) => {
    const source = await Phone.with({ observations: [tree(1)] });
    const phone = await phoneWith(
      edited(await source.export(), () => ({
        tree_trunkDiameterCm: "900",
        owner: "City",
      })),
    );
    await phone.import(
      edited(await phone.export(), () => ({ [column]: "90", owner: "" })),
    );
    const [{ attributes, cells }] = await phone.observations();
    expect([attributes.trunkDiameterCm, cells]).toEqual([90, undefined]);
  },
);

test("two phones that import the same city file have the same trees", async () => {
  const text = "lat,lon,species\n1.5,2.5,Oak\n1.5,2.5,Oak\n1.6,2.5,Elm";
  const phone = await phoneWith(pickedFile("trees.csv", text));
  const other = await phoneWith(
    pickedFile("trees (1).csv", text.replaceAll(",", ";").replaceAll(".", ",")),
  );
  await phone.import([await other.share(), await other.export()]);
  expect(await phone.observations()).toHaveLength(3);
});

test("kept cells stay under their own headings when two surveys' headings differ", async () => {
  const phone = await phoneWith(
    pickedFile("trees.csv", "lat,lon,a,b\n1.5,2.5,a1,b1"),
  );
  await phone.import(
    await (
      await phoneWith(pickedFile("trees.csv", "lat,lon,c,a\n1.6,2.5,c2,a2"))
    ).share(),
  );
  expect(
    (await phone.observations()).map((each) =>
      keptCells(each, phone.state.surveys[SURVEY.id]),
    ),
  ).toEqual([
    { a: "a1", b: "b1" },
    { a: "a2", c: "c2" },
  ]);
});

test("settings merge one by one, and this phone's name and tiles change only if the user agrees", async () => {
  const [phone, other] = [await Phone.open(), await Phone.open()];
  other.dispatch(
    settingsChanged({
      greenM: 40,
      amberM: 50,
      theme: "light",
      observer: "Ben",
      tileTemplate: "https://t/{z}/{x}/{y}",
    }),
  );
  later();
  phone.dispatch(settingsChanged({ theme: "dark", observer: "Ana" }));
  const { phoneOffers } = await phone.import(await other.backup());
  expect(selectSettings(phone.state)).toMatchObject({
    greenM: 40,
    amberM: 50,
    theme: "dark",
    observer: "Ana",
    tileTemplate: "",
  });
  expect(Object.keys(phoneOffers)).toEqual(["observer", "baseMap"]);
});

test("a merged survey exports, unasked, the details that tell its rows apart", async () => {
  const files = [];
  for (const [number, observer, altitudeDatum] of [
    [1, "Ana", "ellipsoid"],
    [2, "Ben", "sea_level"],
  ]) {
    const student = await Phone.with({
      observations: [
        tree(number, { observer, altitude: 9, altitudeDatum, mocked: false }),
      ],
    });
    expect(String((await student.export()).bytes)).toMatch(
      /sidewalk_accessible\r\n/,
    );
    files.push(await student.share(`${observer}.groundnote`));
  }
  const { data } = Papa.parse(
    String((await (await phoneWith(files)).export()).bytes).trim(),
  );
  expect(data.map((row) => row.slice(22).join())).toEqual([
    "altitude_datum,source_file,observer",
    "ellipsoid,Ana.groundnote,Ana",
    "sea_level,Ben.groundnote,Ben",
  ]);
});

test("unrelated types whose names begin alike stay two", async () => {
  const [mine, theirs] = ["morning", "evening"].map((time) =>
    ownType({
      name: `Pedestrian crossing count, ${time}`,
      fields: [{ label: "People", kind: "number" }],
    }),
  );
  expect(theirs.key).toBe(mine.key);
  const phone = await Phone.with({
    types: [mine],
    observations: [observation(1, mine)],
  });
  await phone.import(
    await (
      await Phone.with({
        types: [theirs],
        observations: [observation(2, theirs)],
      })
    ).share(),
  );
  expect(
    (await phone.observations()).map(
      ({ type }) => phone.state.types[type].name,
    ),
  ).toEqual([mine.name, theirs.name]);
});

test("several files raise one question with every value, and any answer holds", async () => {
  const instructor = () =>
    Phone.with({ observations: [oak(1, 10), oak(2, 20)] });
  const files = [];
  for (const diameter of [12, 12, 13]) {
    const student = await instructor();
    later();
    await measure(student, 1, diameter);
    await student.change(deleteObservations, 2);
    files.push(await student.share());
  }
  const { differences } = await (await instructor()).plan(files);
  expect(
    differences.map((each) => differenceText(each, typesByKeyWith([])).texts),
  ).toEqual([
    ["Not deleted", expect.stringMatching(/^Deleted/)],
    ["10 cm", "12 cm", "13 cm"],
  ]);
  const [deletion, value] = differences;
  for (const { id, copy } of value.options) {
    const phone = await instructor();
    await phone.import(files, {
      choices: { [value.key]: id, [deletion.key]: choiceFor(deletion, "ours") },
    });
    expect(await states(phone)).toEqual([
      `${copy.attributes.trunkDiameterCm},false,`,
      "20,false,",
    ]);
  }
});

test("where plain exports can't tell which value is later, the user is asked", async () => {
  const original = await (
    await Phone.with({ observations: [oak(1, 300)] })
  ).export();
  const phone = await phoneWith(
    edited(original, () => ({ tree_trunkDiameterCm: "30" })),
  );
  expect((await phone.plan(original)).differences).toMatchObject([
    { group: "unsure" },
  ]);
});

test("capture details that a plain export left out are filled in unasked, but not for a point that was moved", async () => {
  const student = await Phone.with({
    observations: [oak(1, 10, { fixCount: 40 })],
  });
  const phone = await phoneWith(await student.export());
  expect((await phone.import(await student.share())).differences).toEqual([]);
  expect(await phone.observations()).toMatchObject([
    { fixCount: 40, tzOffsetMin: 60 },
  ]);
  const moved = edited(await phone.export(), () => ({ lat: "51.6" }));
  await phone.import([moved, { ...moved, name: "again.csv" }]);
  expect((await phone.observations())[0]).not.toHaveProperty("accuracyM");
  expect(await phone.plan(moved)).toMatchObject({
    hasChanges: false,
    differences: [],
  });
});

test("copies of a starter join only while they are alike, and a shared type's new words are asked about", async () => {
  const [mine, theirs] = [ownType(STARTERS[0]), ownType(STARTERS[0])];
  const handIn = (type) =>
    Phone.with({
      types: [type],
      observations: [observation(1, type, { widthCm: 90 })],
    });
  const phone = await Phone.with({ types: [mine] });
  const driveway = { name: "Driveway", updatedAt: "2026-07-01T00:00:00.000Z" };
  expect(
    (await phone.plan(await (await handIn(theirs)).share())).newTypes,
  ).toEqual([]);
  expect(
    (await phone.plan(await (await handIn(theirs)).export())).report.added,
  ).toBe(1);
  expect(
    (await phone.plan(await (await handIn({ ...theirs, ...driveway })).share()))
      .newTypes,
  ).toHaveLength(1);
  expect(
    (await phone.plan(await (await handIn({ ...mine, ...driveway })).share()))
      .differences,
  ).toMatchObject([{ group: "relabels" }]);
});
