import { launch } from "../../app/launch";
import { createStandIns } from "../../dev/standIns";
import {
  createMemoryStorage,
  withWriteSwitch,
} from "../../dev/standIns/memoryStorage";
import { selectDamage } from "../../src/redux/damageSlice";
import {
  deleteObservations,
  editObservation,
  recaptureObservation,
  setVerified,
} from "../../src/redux/observationChanges";
import {
  selectIsLoaded,
  selectObservations,
  selectTally,
} from "../../src/redux/observationSelectors";
import { openSurvey } from "../../src/redux/surveyLoading";
import { surveyDeleted } from "../../src/redux/surveysSlice";
import { writeRawData } from "../../src/storage/rawData";
import {
  capture,
  idOf,
  importText,
  NOON,
  noProgress,
  observation,
  ownType,
  Phone,
  pickedFile,
  SURVEY,
  tree,
  trees,
  written,
} from "./support";

const surveyId = SURVEY.id;
const everyFile = (storage) => [...storage.files.values()];
const snapshot = (storage) =>
  JSON.stringify(everyFile(storage).flatMap((file) => [...file]));

/** Rewrites, in both copies, the texts whose keys hold `part`. Giving nothing removes them. */
function damage(storage, part, change) {
  for (const file of everyFile(storage))
    for (const [key, text] of file) {
      if (!key.includes(part)) continue;
      if (change) file.set(key, change(text));
      else file.delete(key);
    }
}

/** Storage that lists the files opened and the characters written. */
function watched(storage) {
  const seen = { opened: new Set(), written: 0 };
  const open = (name) => ({
    ...storage.open(name),
    set(key, text) {
      seen.written += text.length;
      storage.open(name).set(key, text);
    },
  });
  return {
    seen,
    exists: storage.exists,
    open: (name) => seen.opened.add(name) && open(name),
  };
}

test("launch knows a survey's counts and bounds without opening its files, and never calls it empty", async () => {
  const first = await Phone.with({
    observations: [tree(1, { lat: 50, verified: true }), tree(2, { lon: 3 })],
  });
  const storage = watched(first.storage);
  const { state } = await Phone.open(storage);
  expect([...storage.seen.opened]).toEqual(["index-1", "index-2"]);
  expect(selectTally(state, surveyId)).toMatchObject({
    total: 2,
    verified: 1,
    byType: { tree: 2 },
    bounds: [50, -0.12, 51.5, 3],
  });
  expect(selectObservations(state, surveyId)).toBeNull();
});

test("opening writes nothing, a save writes the same however much is stored, and saving twice makes one", async () => {
  const sizes = [];
  for (const count of [1290, 12_810]) {
    const storage = watched(
      (await Phone.with({ observations: trees(count) })).storage,
    );
    const phone = await Phone.open(storage);
    await phone.observations();
    expect(storage.seen.written).toBe(0);
    phone.dispatch(capture(20_000));
    sizes.push(storage.seen.written);
    phone.dispatch(capture(20_000));
    expect(await phone.observations()).toHaveLength(count + 1);
  }
  expect(sizes[1] / sizes[0]).toBeCloseTo(1, 1);
});

test("points saved while a survey is still loading are there when it has loaded", async () => {
  const phone = await (
    await Phone.with({ observations: trees(190) })
  ).restarted();
  const loading = phone.dispatch(openSurvey(surveyId));
  [500, 501, 502].forEach((number) => phone.dispatch(capture(number)));
  expect(selectIsLoaded(phone.state, surveyId)).toBe(false);
  await loading;
  expect(selectObservations(phone.state, surveyId)).toHaveLength(193);
  expect(selectTally(phone.state, surveyId).total).toBe(193);
  expect(await (await phone.restarted()).contents()).toEqual(
    await phone.contents(),
  );
});

test("observations stored out of order stay listed by time through every change", async () => {
  const at = (minute) => ({
    capturedAt: new Date(minute * 60_000).toISOString(),
  });
  const phone = await Phone.with({
    observations: trees(9000).map((each, index) => ({
      ...each,
      ...at((index * 7919) % 9000),
    })),
  });
  await phone.change(setVerified, 5, { verified: true });
  await phone.change(recaptureObservation, 6, {
    place: { lat: 1, lon: 2, ...at(4000.5) },
  });
  await phone.change(deleteObservations, 7);
  const listed = await phone.observations();
  const times = listed.map(({ capturedAt }) => capturedAt);
  expect(times).toEqual([...times].sort());
  expect(JSON.stringify(await (await phone.restarted()).observations())).toBe(
    JSON.stringify(listed),
  );
});

test("each change stamps only its own part, and keeps all the others", async () => {
  const rest = {
    photos: { [idOf(9)]: NOON },
    placeId: idOf(8),
    laterPart: { a: 1 },
  };
  const phone = await Phone.with({
    observations: [tree(1, { fixCount: 12, altitude: 30, ...rest })],
  });
  const after = (action, values) => phone.change(action, 1, values);

  expect(await after(setVerified, { verified: true })).toMatchObject({
    ...rest,
    verified: true,
    verifiedAt: expect.stringMatching(/Z$/),
  });
  const edited = await after(editObservation, {
    attributes: { condition: "good", species: "Oak", heightEstM: null },
    note: "x",
  });
  expect(edited).toMatchObject({ verified: true, lat: 51.5 });
  expect(Object.keys(edited.stamps)).toEqual(["note", "attributes.species"]);
  expect(await after(setVerified, { verified: false })).not.toHaveProperty(
    "verifiedAt",
  );

  await after(setVerified, { verified: true });
  const place = {
    lat: 1,
    lon: 2,
    accuracyM: 3,
    capturedAt: "2026-07-01T00:00:00.000Z",
    tzOffsetMin: 345,
  };
  const moved = await after(recaptureObservation, {
    place: { ...place, altitude: null },
  });
  expect(moved).toEqual({
    ...tree(1),
    ...rest,
    ...place,
    note: "x",
    attributes: edited.attributes,
    createdAt: NOON,
    stamps: expect.any(Object),
  });
  expect(snapshot(phone.storage)).not.toMatch(/null|"lat\\":51/);
});

test("with storage full and a copy wiped, it opens, and failed changes change nothing", async () => {
  let isFull = false;
  const first = await Phone.with(
    { observations: trees(100) },
    withWriteSwitch(createMemoryStorage(), () => isFull),
  );
  const before = await first.contents();
  for (const [name, file] of first.storage.files)
    if (name.endsWith("-1")) file.clear();
  isFull = true;
  const phone = await first.restarted();
  expect(await phone.contents()).toEqual(before);
  for (const action of [
    capture(500),
    deleteObservations({ surveyId, ids: [idOf(1)] }),
    surveyDeleted(surveyId),
  ]) {
    expect(() => phone.dispatch(action)).toThrow("storageFailed");
    expect(await phone.contents()).toEqual(before);
  }
});

test("garbled bytes in one copy are mended from the other", async () => {
  const { storage } = await Phone.with({ observations: trees(3) });
  const [first, second] = ["survey1-1", "survey1-2"].map((name) =>
    storage.files.get(name),
  );
  const key = [...first.keys()].find((name) => name.startsWith("page/"));
  first.set(key, first.get(key).slice(0, -9));
  const phone = await Phone.open(storage);
  expect(await phone.observations()).toHaveLength(3);
  expect(selectDamage(phone.state)).toEqual([]);
  expect(first).toEqual(second);
});

test("a survey that can't be read is never written over", async () => {
  const { storage } = await Phone.with({ observations: trees(3) });
  const before = snapshot(storage);
  const open = (name) =>
    name.startsWith("survey") ? JSON.parse("I/O error") : storage.open(name);
  const phone = await Phone.open({ ...storage, open });
  expect(await phone.observations()).toBeNull();
  expect(() => phone.dispatch(capture(9))).toThrow("I/O error");
  expect(snapshot(storage)).toBe(before);
});

describe("damage to both copies", () => {
  test.each([
    ["garbage", (text) => text.replace(`"id":"${idOf(70)}"`, "#garbage#")],
    [
      "a time that is still JSON",
      (text) => text.replace('"capturedAt":"', "$&junk"),
    ],
    ["an unknown type", (text) => text.replace('"tree"', '"tred"')],
  ])(
    "by %s costs one observation, is reported, and its bytes outlive later writes",
    async (_, change) => {
      const photos = { [idOf(900)]: NOON };
      const { storage } = await Phone.with({
        observations: trees(150).map((each) => ({ ...each, photos })),
      });
      let broken;
      damage(storage, "page/1@", (text) => (broken = change(text)));

      const other = await Phone.open();
      const { report } = await other.import(
        await (await Phone.open(storage)).backup(),
      );
      expect(report.damaged).toBe(1);
      expect(await other.observations()).toHaveLength(149);

      await (
        await Phone.open(storage)
      ).change(setVerified, 80, { verified: true });
      const phone = await Phone.open(storage);
      expect(selectTally(phone.state, surveyId).total).toBe(149);
      expect(selectDamage(phone.state)).toMatchObject([
        { kind: "observations", count: 1, survey: SURVEY },
      ]);
      const raw = await written({
        write: (append) => writeRawData(storage, append, noProgress),
      });
      expect(JSON.parse(raw.bytes).entries.map(({ text }) => text)).toContain(
        broken,
      );
    },
  );

  test.each([
    ["opened", (phone) => phone.observations()],
    ["only backed up", (phone) => phone.backup()],
    [
      "imported into",
      (phone) => phone.import(pickedFile("a.csv", "lat,lon\n1.5,2.5")),
    ],
  ])(
    "is added up, when the survey is %s between two losses",
    async (_, use) => {
      const { storage } = await Phone.with({ observations: trees(150) });
      for (const page of ["page/0@", "page/1@"]) {
        damage(storage, page, (text) => text.replace('"tree"', '"tred"'));
        await use(await Phone.open(storage));
      }
      const phone = await Phone.open(storage);
      await phone.observations();
      expect(selectDamage(phone.state)).toMatchObject([{ count: 2 }]);
    },
  );

  test.each([
    ["the last page", "page/2@", 128, ["observations"]],
    ["a survey's own entry", "session/", 150, ["session"]],
    ["the note of where its pages are", "contents/", 150, []],
    ["the whole index", `/${surveyId}`, 150, ["session"]],
    ["the heads", "head", 150, []],
  ])("that loses %s leaves the rest", async (_, part, total, kinds) => {
    const { storage } = await Phone.with({ observations: trees(150) });
    damage(storage, part);
    await (
      await Phone.open(storage)
    ).change(setVerified, 70, { verified: true });
    const phone = await Phone.open(storage);
    expect(selectTally(phone.state, surveyId)).toMatchObject({
      total,
      verified: 1,
    });
    expect(await phone.observations()).toHaveLength(total);
    expect(selectDamage(phone.state).map(({ kind }) => kind)).toEqual(kinds);
  });

  test("that loses a survey's own entry keeps its headings, and a backup then changes only its name", async () => {
    const first = (await importText("lat,lon,species,owner\n1.5,2.5,Oak,City"))
      .phone;
    const [backup, before] = [await first.backup(), await first.contents()];
    damage(first.storage, "session/", () => "{");
    const phone = await first.restarted();
    expect((await phone.import(backup)).differences).toEqual([]);
    expect(await phone.contents()).toEqual(before);
  });

  test("that loses a type leaves its values readable, and a backup brings it back", async () => {
    const type = ownType({
      name: "Noise",
      fields: [
        { label: "Level", kind: "number" },
        { label: "Source", kind: "text" },
      ],
    });
    const first = await Phone.with({
      types: [type],
      observations: [observation(1, type, { level: 90, source: "Drill" })],
    });
    const backup = await first.backup();
    damage(first.storage, "type/", () => "{");
    const phone = await first.restarted();
    expect(phone.state.types.noise.fields).toMatchObject([
      { key: "level", kind: "number" },
      { key: "source", kind: "text" },
    ]);
    await phone.import(backup);
    expect(phone.state.types).toEqual({ noise: type });
  });
});

test.each([
  [
    "nothing can be read",
    (storage) => damage(storage, "", () => "{"),
    "unreadableStore",
  ],
  [
    "the format is newer",
    (storage) => damage(storage, "head", () => '{"format":3}'),
    "newerStore",
  ],
  [
    "reading throws",
    (storage) =>
      (storage.files.get("index-1").get = () => JSON.parse("I/O error")),
    "I/O error",
  ],
])("when %s, opening fails and writes nothing", async (_, spoil, error) => {
  const { storage } = await Phone.with({ observations: trees(2) });
  storage.files.get("index-2").clear();
  spoil(storage);
  const before = snapshot(storage);
  await expect(Phone.open(storage)).rejects.toThrow(error);
  expect(snapshot(storage)).toBe(before);
});

test("importing and deleting, cancelling, or being killed during review leaves nothing behind", async () => {
  const file = pickedFile(
    "trees.csv",
    `lat,lon,species\n${"1.5,2.5,Oak\n".repeat(200)}`,
  );
  let phone = await Phone.open();
  for (let round = 0; round < 30; round++) {
    const plan = await phone.plan(file, { surveyId: idOf(round) });
    if (round % 3 === 0) {
      plan.commit({ name: "Trees" });
      phone.dispatch(surveyDeleted(idOf(round)));
    } else if (round % 3 === 1) plan.discard();
    else phone = await phone.restarted();
  }
  expect(phone.storage.files.size).toBe(4);
  expect(snapshot(phone.storage).length).toBeLessThan(200);
});

describe("a draft", () => {
  const draft = {
    id: idOf(7),
    typeKey: "tree",
    values: { note: "half" },
    begunAt: 1,
    near: null,
  };

  async function drafting() {
    const { services, conditions } = createStandIns({
      storage: (await Phone.with()).storage,
    });
    const {
      store,
      services: { drafts },
    } = await launch(services);
    await store.dispatch(openSurvey(surveyId));
    drafts.keep(surveyId, draft);
    async function afterRestart() {
      const again = await launch(services);
      await again.store.dispatch(openSurvey(surveyId));
      return again.services.drafts.get(surveyId);
    }
    return { store, drafts, conditions, afterRestart };
  }

  test("survives a kill", async () => {
    expect(await (await drafting()).afterRestart()).toEqual(draft);
  });

  test.each([
    ["its observation was saved", capture(7)],
    ["its survey was deleted", surveyDeleted(surveyId)],
  ])("is gone after a kill once %s", async (_, action) => {
    const { store, afterRestart } = await drafting();
    store.dispatch(action);
    expect(await afterRestart()).toBeUndefined();
  });

  test("stays gone when removing it failed and its observation is then deleted", async () => {
    const { store, drafts, conditions, afterRestart } = await drafting();
    store.dispatch(capture(7));
    conditions.failsStorage = true;
    drafts.drop(surveyId);
    conditions.failsStorage = false;
    store.dispatch(deleteObservations({ surveyId, ids: [draft.id] }));
    expect(await afterRestart()).toBeUndefined();
  });
});

test("a line that is whole in either copy of a broken page is kept", async () => {
  const { storage } = await Phone.with({ observations: trees(60) });
  for (const copy of [1, 2]) {
    const file = storage.files.get(`survey1-${copy}`);
    const key = [...file.keys()].find((name) => name.startsWith("page/"));
    file.set(key, file.get(key).replace(idOf(copy), "x"));
  }
  expect(await (await Phone.open(storage)).observations()).toHaveLength(60);
});
