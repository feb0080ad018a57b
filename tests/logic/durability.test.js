import * as fc from "fast-check";

import { selectDamage } from "../../src/redux/damageSlice";
import {
  captureObservation,
  deleteObservations,
  editObservation,
  setVerified,
} from "../../src/redux/observationChanges";
import {
  selectIsLoaded,
  selectTally,
} from "../../src/redux/observationSelectors";
import { settingsChanged } from "../../src/redux/settingsSlice";
import { closeSurvey, openSurvey } from "../../src/redux/surveyLoading";
import { surveyDeleted, surveySaved } from "../../src/redux/surveysSlice";
import { createStorage } from "../../src/services/storage";
import { isEqual, mapValues, withoutNulls } from "../../src/utils/collections";
import format1 from "./fixtures/format-1.json";
import { idOf, Phone, stageTaking, SURVEY, tree } from "./support";

// The real store and the real adapter, over MMKV files that misbehave. The model
// is a flat map: "<survey>" to its name, "<survey> <observation>" to its state.

let mockDisk;
jest.mock("react-native-mmkv", () => ({
  createMMKV: ({ id }) => mockDisk.mmkv(id),
  existsMMKV: (id) => id in mockDisk.files,
}));

// Timers would let a killed app write on.
beforeEach(() => jest.useFakeTimers());

class Disk {
  files = {};
  // Each file's writes as [key, what it held before], for rolling back.
  undo = {};
  fault = null;
  isDead = false;
  injected = 0;

  mmkv(id) {
    const file = (this.files[id] ??= new Map());
    const undo = (this.undo[id] ??= []);
    const write = (change) => (key, text) => {
      if (this.fault && this.fault.after-- === 0) {
        this.injected++;
        this.isDead = this.fault.kind === "kill";
        throw new Error(this.fault.kind);
      }
      if (this.isDead || (this.fault?.kind === "full" && this.fault.after < 0))
        throw new Error("still failing");
      undo.push([key, file.get(key)]);
      change(key, text);
    };
    return {
      getString: (key) => file.get(key),
      getAllKeys: () => [...file.keys()],
      contains: (key) => file.has(key),
      set: write((key, text) => file.set(key, text)),
      remove: write((key) => file.delete(key)),
      clearAll: write(() => {
        file.clear();
        undo.length = 0;
      }),
    };
  }

  /** Rolls back the first or the second copy of everything. */
  spoil({ copy, writes }) {
    this.injected++;
    for (const id of Object.keys(this.files).filter((name) =>
      name.endsWith(copy),
    )) {
      for (const [key, before] of this.undo[id].splice(-writes).reverse()) {
        if (before === undefined) this.files[id].delete(key);
        else this.files[id].set(key, before);
      }
    }
  }
}

const stateOf = ({ verified, note }) => ({ verified, note });

const snapshot = (entries) =>
  JSON.stringify([...entries].sort(([a], [b]) => (a < b ? -1 : 1)));

async function observed(phone) {
  const totals = mapValues(
    phone.state.surveys,
    (_, id) => selectTally(phone.state, id).total,
  );
  const contents = await phone.contents();
  if (
    !isEqual(
      totals,
      mapValues(contents.observations, (byId) => Object.keys(byId).length),
    )
  )
    return "Wrong counts";
  return snapshot([
    ...Object.entries(contents.phone),
    ...Object.values(contents.surveys).flatMap(({ id, name }) => [
      [id, name],
      ...Object.values(contents.observations[id]).map((each) => [
        `${id} ${each.id}`,
        stateOf(each),
      ]),
    ]),
  ]);
}

/** A disk that holds a format 1 store, and the model of it. */
function withFormat1(disk) {
  for (const id of ["records-1", "records-2"])
    disk.files[id] = new Map(Object.entries(format1.stored));
  const { sessions, settings, observations } = JSON.parse(format1.backup);
  return new Map([
    ["observer", settings.observer],
    ...sessions.map(({ id, name }) => [id, name]),
    ...observations.map((old) => [
      `${old.sessionId} ${old.id}`,
      stateOf(withoutNulls(old)),
    ]),
  ]);
}

const FUTURE = "2090-01-01T00:00:00.000Z";

const onceLoaded = (surveyId, action) => async (dispatch, getState) => {
  if (!selectIsLoaded(getState(), surveyId)) dispatch(closeSurvey());
  await dispatch(openSurvey(surveyId));
  dispatch(action);
};

/** The action for a step, with its effect applied to `model`. */
function plan({ kind, survey, first, count }, model, serial) {
  const surveyId = idOf(survey);
  const label = `change ${serial}`;
  const keyOf = (id) => `${surveyId} ${id}`;
  const present = [...model.keys()]
    .filter((key) => key.startsWith(keyOf("")))
    .map((key) => key.split(" ")[1]);
  const ids = present.slice(first % (present.length || 1)).slice(0, count);

  if (kind === "import") {
    // Two surveys at once, as a restore has.
    const surveys = [surveyId, idOf(3)].slice(0, 1 + (first % 2)).map((id) => {
      const observations = Array.from({ length: count }, (_, n) =>
        tree(first + n, {
          note: label,
          stamps: { note: FUTURE, status: FUTURE },
        }),
      );
      model.set(id, label);
      observations.forEach((each) =>
        model.set(`${id} ${each.id}`, stateOf(each)),
      );
      const updatedAt = new Date(
        Date.parse(FUTURE) + 1000 * serial,
      ).toISOString();
      return {
        survey: { ...SURVEY, id, name: label, updatedAt },
        count,
        batches: () => [observations],
      };
    });
    const sources = [{ kind: "backup", name: "backup", types: [], surveys }];
    return async (dispatch) => {
      const staged = await dispatch(
        stageTaking({ both: "theirs", deletedHere: "theirs" }, { sources }),
      );
      try {
        staged.commit();
      } finally {
        staged.discard();
      }
    };
  }
  if (kind === "settings") {
    model.set("observer", label);
    return settingsChanged({ observer: label });
  }
  if (kind === "name" || !model.has(surveyId)) {
    model.set(surveyId, label);
    return surveySaved({ id: surveyId, name: label, notes: null });
  }
  if (kind === "cascade") {
    [surveyId, ...present.map(keyOf)].forEach((key) => model.delete(key));
    return surveyDeleted(surveyId);
  }
  if (kind === "capture" || ids.length === 0) {
    const observation = tree(1000 + serial, { note: label });
    model.set(keyOf(observation.id), stateOf(observation));
    // With no wait for the survey to load.
    return captureObservation({ ...observation, surveyId, place: observation });
  }
  if (kind === "delete") {
    ids.forEach((id) => model.delete(keyOf(id)));
    return onceLoaded(surveyId, deleteObservations({ surveyId, ids }));
  }
  const amend = (id, changes) =>
    model.set(keyOf(id), { ...model.get(keyOf(id)), ...changes });
  if (kind === "edit") {
    amend(ids[0], { note: label });
    return onceLoaded(
      surveyId,
      editObservation({ surveyId, id: ids[0], attributes: {}, note: label }),
    );
  }
  ids.forEach((id) => amend(id, { verified: serial % 2 === 0 }));
  return onceLoaded(
    surveyId,
    setVerified({ surveyId, ids, verified: serial % 2 === 0 }),
  );
}

const writeFault = fc.record({
  kind: fc.constantFrom("once", "full", "kill"),
  after: fc.oneof(fc.nat(12), fc.nat(40)),
});

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      "capture",
      "capture",
      "edit",
      "verify",
      "delete",
      "import",
      "name",
      "cascade",
      "settings",
    ),
    survey: fc.constantFrom(0, 1, 2),
    first: fc.nat(80),
    count: fc.constantFrom(1, 1, 3, 70),
    fault: fc.option(writeFault, { freq: 2 }),
    launchFault: fc.option(writeFault, { freq: 2 }),
    spoil: fc.oneof(
      { weight: 7, arbitrary: fc.constant(null) },
      {
        weight: 1,
        arbitrary: fc.record({
          copy: fc.constantFrom("-1", "-2"),
          writes: fc.constantFrom(1, 2, 5, 20, Infinity),
        }),
      },
    ),
  }),
  { minLength: 40, maxLength: 40 },
);

async function run(weaken = (file) => file) {
  const totals = { operations: 0, faults: 0 };
  const property = fc.asyncProperty(
    steps,
    fc.option(writeFault),
    async (sequence, migrationFault) => {
      const disk = (mockDisk = new Disk());
      let model = migrationFault ? withFormat1(disk) : new Map();
      let phone;
      let mayLag = false;

      async function restart(allowed, fault = null) {
        Object.assign(disk, { fault: fault && { ...fault }, isDead: false });
        mayLag = false;
        const storage = createStorage();
        phone = await Phone.open({
          ...storage,
          open: (name) => weaken(storage.open(name), name, storage),
        });
        const found = await observed(phone);
        model = allowed.find((candidate) => snapshot(candidate) === found);
        if (!model || selectDamage(phone.state).length > 0)
          throw new Error("Data was lost or changed");
        if (fault) await restart([model]);
      }

      await restart([model], migrationFault).catch((error) => {
        if (error.code !== "storageFailed") throw error;
        return restart([model]);
      });
      for (const step of sequence) {
        const changed = new Map(model);
        const action = plan(step, changed, totals.operations++);
        disk.fault = step.fault && { ...step.fault };
        mayLag ||= Boolean(step.fault);
        let expected = changed;
        try {
          await phone.dispatch(action);
        } catch (error) {
          if (!step.fault || error.code !== "storageFailed") throw error;
          expected = model;
        }
        // A killed app told the user nothing, so either outcome is right, if it is whole.
        if (disk.isDead) await restart([model, changed], step.launchFault);
        else if ((await observed(phone)) === snapshot(expected))
          model = expected;
        else throw new Error("Data was lost or changed");

        // One copy at a time: opening a survey first mends any that has just missed a write.
        if (disk.isDead || (step.spoil && mayLag)) await restart([model]);
        if (step.spoil) {
          disk.spoil(step.spoil);
          await restart([model], step.launchFault);
        }
      }
      await restart([model]);
      totals.faults += disk.injected;
    },
  );
  const { failed, errorInstance } = await fc.check(property, {
    seed: 20270107,
    numRuns: 250,
    endOnFailure: true,
  });
  return { ...totals, failure: failed ? errorInstance.message : null };
}

test("every acknowledged change survives failed writes, kills and a spoiled copy, whole", async () => {
  const { operations, faults, failure } = await run();
  expect(failure).toBeNull();
  expect(operations).toBeGreaterThanOrEqual(10_000);
  expect(faults).toBeGreaterThanOrEqual(2000);
});

describe("the same test fails without", () => {
  test.each([
    [
      "the second copy",
      (_, name, storage) => storage.open(name.replace(/2$/, "1")),
    ],
    [
      "the head that switches several keys at once",
      (file) => ({
        ...file,
        set: (key, text) => key !== "head" && file.set(key, text),
      }),
    ],
    [
      "removing what an unfinished change wrote",
      (file) => ({ ...file, remove() {} }),
    ],
    [
      "the list of deleted surveys' files",
      (file) => ({
        ...file,
        set: (key, text) =>
          file.set(key, key.startsWith("trash") ? "[]" : text),
      }),
    ],
    [
      "reporting failed writes",
      (file) => ({
        ...file,
        set(key, text) {
          try {
            file.set(key, text);
          } catch {
            // As stock redux-persist does.
          }
        },
      }),
    ],
  ])("%s", async (_, weaken) => {
    expect((await run(weaken)).failure).toBe("Data was lost or changed");
  });
});
