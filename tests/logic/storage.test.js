import { launch } from "../../app/launch";
import { createStandIns } from "../../dev/standIns";
import {
  createMemoryStorage,
  withWriteSwitch,
} from "../../dev/standIns/memoryStorage";
import { typeFromEditable } from "../../src/features/types/editableType";
import { STARTERS } from "../../src/features/types/starters";
import { rawDataFile } from "../../src/formats/rawData";
import { selectDamageReport } from "../../src/redux/damage";
import {
  selectObservations,
  selectTally,
} from "../../src/redux/observationSelectors";
import {
  captureObservation,
  editObservation,
  observationsDeleted,
  recaptureObservation,
  setVerified,
} from "../../src/redux/observationsSlice";
import { sessionDeleted } from "../../src/redux/sessionsSlice";
import { openStore } from "../../src/redux/store";
import { selectTypesByKey } from "../../src/redux/typesSlice";
import { NewerFormat } from "../../src/storage/ledger";
import { mirror } from "../../src/storage/mirror";
import format1 from "./fixtures/format-1.json";
import {
  contentsOf,
  idOf,
  observation,
  storeWith,
  SURVEY,
  textOf,
  tree,
} from "./support";

const sessionId = SURVEY.id;
const trees = (count) =>
  Array.from({ length: count }, (_, index) => tree(index + 1));
const capture = (number) =>
  captureObservation({ ...tree(number), place: tree(number) });
const keyOf = (storage, part) =>
  storage.keys().find((key) => key.includes(part));

async function filled(changes = { observations: trees(150) }) {
  const storage = createMemoryStorage();
  return { storage, store: await storeWith(changes, storage) };
}

test("format 1 opens whole, from either copy", async () => {
  const copy = () =>
    createMemoryStorage(new Map(Object.entries(format1.stored)));
  for (const copies of [
    [copy(), createMemoryStorage()],
    [createMemoryStorage(), copy()],
  ]) {
    const store = await openStore(mirror(...copies));
    expect(contentsOf(store.getState())).toEqual(format1.contents);
    expect(copies[0].entries).toEqual(copies[1].entries);
  }
});

test("an ordinary save is one small write, and saving twice makes one record", async () => {
  const { storage, store } = await filled({ observations: trees(1000) });
  const set = jest.spyOn(storage, "set");
  store.dispatch(capture(5000));
  expect(set).toHaveBeenCalledTimes(1);
  expect(Object.keys(JSON.parse(set.mock.calls[0][1]).data)).toHaveLength(41);
  store.dispatch(capture(5000));
  expect(selectTally(store.getState(), sessionId).total).toBe(1001);
});

test("verify stamps, edit keeps, and re-capture and unverify clear the status", async () => {
  const { store } = await filled({
    observations: [tree(1, { fixCount: 12, altitude: 30 })],
  });
  const target = { sessionId, id: idOf(1), ids: [idOf(1)] };
  const after = (action) => (
    store.dispatch(action),
    selectObservations(store.getState(), sessionId)[0]
  );

  expect(after(setVerified({ ...target, verified: true }))).toMatchObject({
    verified: true,
    verifiedAt: expect.stringMatching(/Z$/),
  });
  expect(
    after(
      editObservation({
        ...target,
        attributes: { condition: "dead" },
        note: "x",
      }),
    ),
  ).toMatchObject({ verified: true, lat: 51.5 });
  expect(after(setVerified({ ...target, verified: false }))).toMatchObject({
    verified: false,
    verifiedAt: null,
  });
  store.dispatch(setVerified({ ...target, verified: true }));
  const place = {
    lat: 1,
    lon: 2,
    accuracyM: 3,
    capturedAt: "2026-07-01T00:00:00.000Z",
    tzOffsetMin: 345,
  };
  expect(after(recaptureObservation({ ...target, place }))).toMatchObject({
    ...place,
    fixCount: null,
    altitude: null,
    verified: false,
    verifiedAt: null,
    note: "x",
  });
});

test("with storage full and a copy wiped, it opens, and failed changes change nothing", async () => {
  let isFull = false;
  const copies = [createMemoryStorage(), createMemoryStorage()].map((copy) =>
    withWriteSwitch(copy, () => isFull),
  );
  const before = contentsOf(
    (
      await storeWith({ observations: trees(100) }, mirror(...copies))
    ).getState(),
  );
  copies[0].entries.clear();
  isFull = true;
  const store = await openStore(mirror(...copies));
  for (const action of [
    capture(500),
    observationsDeleted({ sessionId, ids: [idOf(1)] }),
    sessionDeleted(sessionId),
  ]) {
    expect(() => store.dispatch(action)).toThrow("Storage is full");
    expect(contentsOf(store.getState())).toEqual(before);
  }
});

test("garbled bytes in one copy are mended from the other", async () => {
  const copies = [createMemoryStorage(), createMemoryStorage()];
  await storeWith({ observations: trees(3) }, mirror(...copies));
  const key = keyOf(copies[0], "page/");
  copies[0].set(key, copies[0].get(key).slice(0, -9));
  const state = (await openStore(mirror(...copies))).getState();
  expect(selectTally(state, sessionId).total).toBe(3);
  expect(selectDamageReport(state).lines).toEqual([]);
  expect(copies[0].get(key)).toBe(copies[1].get(key));
});

describe("damage to both copies", () => {
  test("costs only the record that it hit, is reported, and its bytes outlive later writes", async () => {
    const { storage } = await filled();
    const key = keyOf(storage, `${sessionId}/2/`);
    const broken = storage.get(key).replace(`"id":"${idOf(140)}"`, "#garbage#");
    storage.set(key, broken);

    (await openStore(storage)).dispatch(capture(500));
    const state = (await openStore(storage)).getState();
    expect(selectTally(state, sessionId).total).toBe(150);
    expect(selectDamageReport(state).lines).toEqual([
      'Up to 64 observations may be missing from "Park transect".',
    ]);
    expect(
      JSON.parse(textOf(rawDataFile(storage))).entries.map(({ text }) => text),
    ).toContain(broken);
  });

  test.each([
    ["the last page", `${sessionId}/2/`, 128, /may be missing/],
    ["a survey's own entry", "survey/", 150, /Recovered survey/],
    ["the head", "head", 150, /^$/],
  ])("that loses %s leaves the rest", async (_, part, total, report) => {
    const { storage } = await filled();
    storage.remove(keyOf(storage, part));
    (await openStore(storage)).dispatch(
      setVerified({ sessionId, ids: [idOf(1), idOf(70)], verified: true }),
    );
    const state = (await openStore(storage)).getState();
    expect(selectTally(state, sessionId)).toMatchObject({ total, verified: 2 });
    expect(selectDamageReport(state).lines.join()).toMatch(report);
  });

  test("that loses a type leaves its values readable", async () => {
    const type = typeFromEditable(STARTERS[0], { types: [] });
    const { storage } = await filled({
      types: [type],
      observations: [observation(1, type, { width: 90, kerbType: "flush" })],
    });
    storage.set(keyOf(storage, "type/"), "{");
    const { fields } = selectTypesByKey(
      (await openStore(storage)).getState(),
    ).kerbramp;
    expect(fields).toMatchObject([
      { key: "kerbType", kind: "text" },
      { key: "width", kind: "number" },
    ]);
  });
});

test.each([
  [
    "nothing can be read",
    (copy) => copy.keys().forEach((key) => copy.set(key, "9:{")),
    "Nothing stored can be read",
  ],
  [
    "the format is newer",
    (copy) => copy.set("head", '9:{"format":2}'),
    NewerFormat,
  ],
  [
    "reading throws",
    (copy) => (copy.get = () => JSON.parse("I/O error")),
    "I/O error",
  ],
])("when %s, opening fails and writes nothing", async (_, spoil, error) => {
  const copies = [createMemoryStorage(), createMemoryStorage()];
  await storeWith({ observations: trees(2) }, mirror(...copies));
  copies[1].entries.clear();
  spoil(copies[0]);
  const before = copies.map((copy) => new Map(copy.entries));
  await expect(openStore(mirror(...copies))).rejects.toThrow(error);
  expect(copies.map((copy) => copy.entries)).toEqual(before);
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
      storage: (await filled({})).storage,
    });
    const {
      store,
      services: { drafts },
    } = await launch(services);
    drafts.keep(sessionId, draft);
    return {
      store,
      drafts,
      conditions,
      afterRestart: async () =>
        (await launch(services)).services.drafts.get(sessionId),
    };
  }

  test("survives a kill", async () => {
    expect(await (await drafting()).afterRestart()).toEqual(draft);
  });

  test.each([
    ["its record was saved", capture(7)],
    ["its survey was deleted", sessionDeleted(sessionId)],
  ])("is gone after a kill once %s", async (_, action) => {
    const { store, afterRestart } = await drafting();
    store.dispatch(action);
    expect(await afterRestart()).toBeUndefined();
  });

  test("stays gone when removing it failed and its record is then deleted", async () => {
    const { store, drafts, conditions, afterRestart } = await drafting();
    store.dispatch(capture(7));
    conditions.failsStorage = true;
    drafts.drop(sessionId);
    conditions.failsStorage = false;
    store.dispatch(observationsDeleted({ sessionId, ids: [draft.id] }));
    expect(await afterRestart()).toBeUndefined();
  });
});
