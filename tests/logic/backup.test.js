import { sampleSurvey } from "../../dev/sampleData";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { backupFile } from "../../src/features/backup/backupFile";
import { planRestore } from "../../src/features/backup/planRestore";
import { typeFromEditable } from "../../src/features/types/editableType";
import { BLANK_TYPE } from "../../src/features/types/starters";
import { readBackup } from "../../src/formats/readBackup";
import { dataMerged } from "../../src/redux/dataMerged";
import { selectObservations } from "../../src/redux/observationSelectors";
import { openStore } from "../../src/redux/store";
import { selectOwnTypes } from "../../src/redux/typesSlice";
import format1 from "./fixtures/format-1.json";
import {
  contentsOf,
  finish,
  NOON,
  observation,
  storeWith,
  SURVEY,
  textOf,
  tree,
} from "./support";

const LATER = "2026-07-01T00:00:00.000Z";
const backupOf = (store) => textOf(backupFile(store.getState()));
const restore = (store, text) =>
  store.dispatch(
    dataMerged(
      finish(planRestore(readBackup(text, "b.json"), store.getState())).changes,
    ),
  );
const noise = (...fields) => ({
  ...typeFromEditable({ ...BLANK_TYPE, name: "Noise", fields }, { types: [] }),
  updatedAt: NOON,
});

async function restoredOntoEmpty(text) {
  const storage = createMemoryStorage();
  restore(await openStore(storage), text);
  return contentsOf((await openStore(storage)).getState());
}

test("a backup restores onto an empty store exactly", async () => {
  const type = noise({ label: "Level", kind: "number" });
  const store = await storeWith({
    types: [type],
    settings: { greenM: 5, updatedAt: NOON },
    observations: [
      observation(
        1,
        type,
        { level: 61 },
        { extras: { a: "b" }, sourceRow: "1 2 3" },
      ),
    ],
  });
  store.dispatch(dataMerged(sampleSurvey(600)));
  expect(await restoredOntoEmpty(backupOf(store))).toEqual(
    contentsOf(store.getState()),
  );
});

test("a backup in format 1 restores whole", async () => {
  expect(await restoredOntoEmpty(format1.backup)).toEqual(format1.contents);
});

test("restoring merges, the later change winning, and deletes nothing", async () => {
  const theirs = await storeWith({
    sessions: [{ ...SURVEY, name: "Renamed", updatedAt: LATER }],
    settings: { greenM: 5, updatedAt: NOON },
    observations: [
      tree(1, { note: "theirs", updatedAt: LATER }),
      tree(2, { note: "theirs" }),
      tree(4, { note: "theirs" }),
    ],
  });
  const ours = await storeWith({
    settings: { greenM: 7, updatedAt: LATER },
    observations: [
      tree(1, { note: "ours" }),
      tree(2, { note: "ours", updatedAt: LATER }),
      tree(3, { note: "ours" }),
    ],
  });
  restore(ours, backupOf(theirs));
  const state = ours.getState();
  expect(selectObservations(state, SURVEY.id).map(({ note }) => note)).toEqual([
    "theirs",
    "ours",
    "ours",
    "theirs",
  ]);
  expect([state.sessions[SURVEY.id].name, state.settings.greenM]).toEqual([
    "Renamed",
    7,
  ]);
});

test.each([
  [
    "other fields, both sets are kept",
    { label: "Source", kind: "text" },
    { noise: ["level", "source"] },
  ],
  [
    "a field of another kind, they stand side by side",
    { label: "Level", kind: "text" },
    { noise: ["level"], noise2: ["level"] },
  ],
])(
  "when two phones' types share a key but have %s",
  async (_, field, expected) => {
    const [mine, other] = [
      noise({ label: "Level", kind: "number" }),
      noise(field),
    ];
    const ours = await storeWith({
      types: [mine],
      observations: [observation(1, mine, { level: 61 })],
    });
    const text = backupOf(
      await storeWith({
        types: [other],
        observations: [
          observation(2, other, { [other.fields[0].key]: "loud" }),
        ],
      }),
    );
    restore(ours, text);
    restore(ours, text);
    const types = selectOwnTypes(ours.getState());
    expect(
      Object.fromEntries(
        types.map(({ key, fields }) => [key, fields.map((each) => each.key)]),
      ),
    ).toEqual(expected);
    expect(
      selectObservations(ours.getState(), SURVEY.id).map(({ type }) => type),
    ).toEqual(["noise", types.at(-1).key]);
  },
);

test.each([
  [(text) => text.slice(0, -20), /incomplete/],
  [(text) => text.replace('"format":1', '"format":2'), /newer version/],
  [
    (text) => text.replace('"lat":51.5', '"lat":151.5'),
    /observation 1 can't be read/,
  ],
  [
    (text) => text.replace('"note":null', '"note":{}'),
    /observation 1 can't be read/,
  ],
  [
    (text) => text.replace('"type":"tree"', '"type":"constructor"'),
    /observation 1 can't be read/,
  ],
  [
    (text) => text.replace('"settings":{}', '"settings":{"greenM":50}'),
    /its settings/,
  ],
  [
    (text) => text.replace('"name":"Park transect"', '"name":7'),
    /one of its surveys/,
  ],
])(
  "a spoiled backup is refused with its cause (%#)",
  async (spoil, message) => {
    const text = backupOf(await storeWith({ observations: [tree(1)] }));
    await expect(restoredOntoEmpty(spoil(text))).rejects.toThrow(message);
  },
);
