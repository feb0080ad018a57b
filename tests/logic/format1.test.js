import { launch } from "../../app/launch";
import { createStandIns } from "../../dev/standIns";
import {
  createMemoryStorage,
  withWriteSwitch,
} from "../../dev/standIns/memoryStorage";
import { createdAtOf, updatedAtOf } from "../../src/catalog/observation";
import { DEFAULT_SETTINGS, settingsIn } from "../../src/catalog/settings";
import { RESERVED_TYPE_KEYS } from "../../src/catalog/typeSchema";
import { OBSERVATION_COLUMNS } from "../../src/formats/columns";
import { selectDamage } from "../../src/redux/damageSlice";
import { editObservation } from "../../src/redux/observationChanges";
import { selectSettings } from "../../src/redux/settingsSlice";
import { selectOwnTypes } from "../../src/redux/typesSlice";
import { keyedBy, mapValues, withoutNulls } from "../../src/utils/collections";
import classroom from "./fixtures/format-1-class.json";
import format1 from "./fixtures/format-1.json";
import { idOf, keptCells, Phone, pickedFile, SURVEY } from "./support";

// Both fixtures were written by the release that had format 1.

const storageOf = (files) =>
  createMemoryStorage(
    new Map(
      Object.entries(
        mapValues(files, (texts) => new Map(Object.entries(texts))),
      ),
    ),
  );

const bothCopies = ({ stored, drafts = {} }) =>
  storageOf({ "records-1": stored, "records-2": stored, drafts });

/** Expects all that a format 1 backup lists, value for value. */
async function expectWhole(phone, fixture) {
  const { sessions, types, settings, observations } = JSON.parse(
    fixture.backup,
  );
  const contents = await phone.contents();
  expect(Object.values(contents.surveys)).toMatchObject(
    sessions.map(withoutNulls),
  );
  expect(selectOwnTypes(phone.state)).toMatchObject(types);
  expect(selectSettings(phone.state)).toMatchObject(
    settingsIn(DEFAULT_SETTINGS, settings),
  );
  expect(
    mapValues(contents.observations[SURVEY.id], (each) => ({
      ...each,
      extras: keptCells(each, contents.surveys[SURVEY.id]),
      createdAt: createdAtOf(each),
      updatedAt: updatedAtOf(each),
      cells: undefined,
      stamps: undefined,
    })),
  ).toEqual(
    keyedBy(
      observations.map((old) =>
        withoutNulls({
          ...old,
          sessionId: null,
          attributes: withoutNulls(old.attributes),
          extras: old.extras ?? {},
        }),
      ),
      "id",
    ),
  );
  expect(selectDamage(phone.state)).toEqual([]);
}

describe.each([format1, classroom])("format 1 (%#)", (fixture) => {
  test.each(["records-1", "records-2"])(
    "a store opens whole from %s alone, and its old files are emptied",
    async (name) => {
      const storage = storageOf({ [name]: fixture.stored });
      await expectWhole(await (await Phone.open(storage)).restarted(), fixture);
      expect(storage.files.get(name).size).toBe(0);
    },
  );

  test("a backup restores whole, and adds nothing to the store that made it", async () => {
    const file = pickedFile("backup.json", fixture.backup);
    const phone = await Phone.open();
    const plan = await phone.plan(file);
    plan.commit({
      phone: Object.assign({}, ...Object.values(plan.phoneOffers)),
    });
    await expectWhole(phone, fixture);
    expect(
      await (await Phone.open(bothCopies(fixture))).plan(file),
    ).toMatchObject({ hasChanges: false, differences: [] });
  });
});

test.each(["a kill", "a full disk"])(
  "%s at any write of the migration loses nothing",
  async (fault) => {
    let isReached = true;
    let writes = 0;
    for (; isReached; writes++) {
      const storage = bothCopies(classroom);
      let left = writes;
      const failing = withWriteSwitch(storage, () => left-- <= 0);
      // A full disk still lets files be emptied.
      const open = (name) => ({
        ...failing.open(name),
        ...(fault !== "a kill" && { clear: storage.open(name).clear }),
      });
      await Phone.open({ ...failing, open }).catch((error) =>
        expect(error.code).toBe("storageFailed"),
      );
      isReached = left < 0;
      await expectWhole(await Phone.open(storage), classroom);
    }
    expect(writes).toBeGreaterThan(25);
  },
);

test("what is captured after a migration outlives old files that could not be emptied", async () => {
  const storage = bothCopies(format1);
  const stuck = {
    ...storage,
    open: (name) => ({
      ...storage.open(name),
      clear: () => JSON.parse("stuck"),
    }),
  };
  await (await Phone.open(stuck)).change(editObservation, 1, { note: "Later" });
  expect(await (await Phone.open(stuck)).observations()).toContainEqual(
    expect.objectContaining({ note: "Later" }),
  );
});

test("a damaged time in a store or a backup costs one observation, and is reported", async () => {
  const spoil = (text) =>
    text.replace('"capturedAt":"2026', '"capturedAt":"junk');
  const phone = await Phone.open(
    bothCopies({ stored: mapValues(classroom.stored, spoil) }),
  );
  expect(await phone.observations()).toHaveLength(9);
  expect(selectDamage(phone.state)).toMatchObject([{ count: 1 }]);
  const { report } = await (
    await Phone.open()
  ).import(pickedFile("backup.json", spoil(classroom.backup)));
  expect(report).toMatchObject({ added: 9, damaged: 1 });
});

test("a draft opens whole", async () => {
  const { services } = await launch(
    createStandIns({ storage: bothCopies(classroom) }).services,
  );
  expect(services.drafts.get(SURVEY.id)).toEqual(
    JSON.parse(classroom.drafts[`draft/${SURVEY.id}`]),
  );
});

test("a type file opens whole, and is known by a phone that had that type", async () => {
  const file = pickedFile("type.json", classroom.typeFile);
  const phone = await Phone.open();
  await phone.import(file);
  expect(phone.state.types.kerbramp).toMatchObject(
    JSON.parse(classroom.typeFile).type,
  );
  expect(
    (await Phone.open(bothCopies(classroom))).state.types.kerbramp,
  ).toEqual(phone.state.types.kerbramp);
});

test("a file imported or exported before the migration adds nothing after it", async () => {
  const phone = await Phone.open(bothCopies(classroom));
  const { reports, differences } = await phone.import(
    [
      pickedFile("a trees.csv", classroom.inventory),
      pickedFile("b.csv", classroom.csv),
    ],
    {
      answers: { "type noise": "noise", "unit 2": "cm" },
      units: { tree_trunkDiameterCm: "cm" },
    },
  );
  expect(reports).toMatchObject([
    { added: 0, present: 3 },
    { added: 0, present: 10 },
  ]);
  expect(differences).toEqual([]);
});

test("no column of ours can be taken for one of a user's type", () => {
  const prefixes = OBSERVATION_COLUMNS.map(({ name }) => name.split("_"))
    .filter((words) => words.length === 2)
    .map(([prefix]) => prefix);
  expect(new Set(prefixes)).toEqual(
    new Set(["accuracy", "altitude", "averaged", "source"]),
  );
  expect(RESERVED_TYPE_KEYS).toEqual(expect.arrayContaining(prefixes));
});

test("a long backup is read in pieces, whatever order its surveys' observations are in", async () => {
  const json = JSON.parse(format1.backup);
  json.sessions = [1, 2, 3].map((number) => ({
    ...json.sessions[0],
    id: idOf(number),
  }));
  json.observations = Array.from({ length: 900 }, (_, index) => ({
    ...json.observations[1],
    id: idOf(index),
    sessionId: idOf(index < 300 ? 3 : 1 + (index % 2)),
    note: 'It’s "}],{" \\',
  }));
  const phone = await Phone.open();
  await phone.import(pickedFile("backup.json", JSON.stringify(json, null, 1)));
  for (const { id } of json.sessions)
    expect((await phone.observations(id)).map(({ note }) => note)).toEqual(
      Array(300).fill('It’s "}],{" \\'),
    );
});
