import * as fc from "fast-check";

import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { dataMerged } from "../../src/redux/dataMerged";
import { selectEveryObservation } from "../../src/redux/observationSelectors";
import {
  captureObservation,
  editObservation,
  observationsDeleted,
  setVerified,
} from "../../src/redux/observationsSlice";
import { sessionDeleted, sessionSaved } from "../../src/redux/sessionsSlice";
import { settingsChanged } from "../../src/redux/settingsSlice";
import { openStore } from "../../src/redux/store";
import { createRecordStorage } from "../../src/services/storage";
import { idOf, SURVEY, tree } from "./support";

// The real store and the real adapter, over MMKV files that misbehave. The model
// is a flat map: "<survey>" to its name, "<survey> <observation>" to its state.

let mockPhone;
jest.mock("react-native-mmkv", () => ({
  createMMKV: ({ id }) => mockPhone.mmkv(id),
}));

class Phone {
  files = { "records-1": new Map(), "records-2": new Map() };
  // Each file's writes as [key, what it held before], for rolling back.
  undo = { "records-1": [], "records-2": [] };
  fault = null;
  isDead = false;
  injected = 0;

  mmkv = (id) => ({
    getString: (key) => this.files[id].get(key),
    getAllKeys: () => [...this.files[id].keys()],
    set: (key, text) => {
      if (this.fault && this.fault.after-- === 0) {
        this.injected++;
        this.isDead = this.fault.kind === "kill";
        throw new Error(this.fault.kind);
      }
      if (this.isDead || (this.fault?.kind === "full" && this.fault.after < 0))
        throw new Error("still failing");
      this.undo[id].push([key, this.files[id].get(key)]);
      this.files[id].set(key, text);
    },
  });

  spoil({ id, writes }) {
    this.injected++;
    for (const [key, before] of this.undo[id].splice(-writes).reverse()) {
      if (before === undefined) this.files[id].delete(key);
      else this.files[id].set(key, before);
    }
  }
}

const stateOf = ({ verified, note }) => ({ verified, note });

const snapshot = (entries) =>
  JSON.stringify([...entries].sort(([a], [b]) => (a < b ? -1 : 1)));

const observed = (state) =>
  snapshot([
    ...(state.settings.observer ? [["observer", state.settings.observer]] : []),
    ...Object.values(state.sessions).map(({ id, name }) => [id, name]),
    ...selectEveryObservation(state).map((observation) => [
      `${observation.sessionId} ${observation.id}`,
      stateOf(observation),
    ]),
  ]);

/** The action for a step, with its effect applied to `model`. */
function plan({ kind, survey, first, count }, model, serial) {
  const sessionId = idOf(survey);
  const label = `change ${serial}`;
  const keyOf = (id) => `${sessionId} ${id}`;
  const present = [...model.keys()]
    .filter((key) => key.startsWith(keyOf("")))
    .map((key) => key.split(" ")[1]);
  const ids = present.slice(first % (present.length || 1)).slice(0, count);

  if (kind === "import") {
    const observations = Array.from({ length: count }, (_, n) =>
      tree(first + n, { sessionId, note: label }),
    );
    model.set(sessionId, label);
    observations.forEach((observation) =>
      model.set(keyOf(observation.id), stateOf(observation)),
    );
    return dataMerged({
      sessions: [{ ...SURVEY, id: sessionId, name: label }],
      observations,
    });
  }
  if (kind === "settings") {
    model.set("observer", label);
    return settingsChanged({ observer: label });
  }
  if (kind === "name" || !model.has(sessionId)) {
    model.set(sessionId, label);
    return sessionSaved({ id: sessionId, name: label, notes: null });
  }
  if (kind === "cascade") {
    [sessionId, ...present.map(keyOf)].forEach((key) => model.delete(key));
    return sessionDeleted(sessionId);
  }
  if (kind === "capture" || ids.length === 0) {
    const observation = tree(1000 + serial, { sessionId, note: label });
    model.set(keyOf(observation.id), stateOf(observation));
    return captureObservation({ ...observation, place: observation });
  }
  if (kind === "delete") {
    ids.forEach((id) => model.delete(keyOf(id)));
    return observationsDeleted({ sessionId, ids });
  }
  const amend = (id, changes) =>
    model.set(keyOf(id), { ...model.get(keyOf(id)), ...changes });
  if (kind === "edit") {
    amend(ids[0], { note: label });
    return editObservation({
      sessionId,
      id: ids[0],
      attributes: {},
      note: label,
    });
  }
  ids.forEach((id) => amend(id, { verified: serial % 2 === 0 }));
  return setVerified({ sessionId, ids, verified: serial % 2 === 0 });
}

const writeFault = fc.record({
  kind: fc.constantFrom("once", "full", "kill"),
  after: fc.oneof(fc.nat(1), fc.nat(18)),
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
    survey: fc.constantFrom(1, 2, 17),
    first: fc.nat(80),
    count: fc.constantFrom(1, 1, 3, 70),
    fault: fc.option(writeFault, { freq: 2 }),
    launchFault: fc.option(writeFault, { freq: 2 }),
    spoil: fc.oneof(
      { weight: 7, arbitrary: fc.constant(null) },
      {
        weight: 1,
        arbitrary: fc.record({
          id: fc.constantFrom("records-1", "records-2"),
          writes: fc.constantFrom(1, 2, 5, 20, Infinity),
        }),
      },
    ),
  }),
  { minLength: 40, maxLength: 40 },
);

async function run(weaken = (storage) => storage) {
  const totals = { operations: 0, faults: 0 };
  const property = fc.asyncProperty(steps, async (sequence) => {
    const phone = (mockPhone = new Phone());
    let model = new Map();
    let store;
    let mayLag = false;

    async function restart(allowed, fault = null) {
      Object.assign(phone, { fault: fault && { ...fault }, isDead: false });
      mayLag = false;
      store = await openStore(weaken(createRecordStorage(), phone));
      const found = observed(store.getState());
      model = allowed.find((candidate) => snapshot(candidate) === found);
      if (!model || store.getState().damage.names.length > 0)
        throw new Error("The restart found other data");
      if (fault) await restart([model]);
    }

    await restart([model]);
    for (const step of sequence) {
      const changed = new Map(model);
      const action = plan(step, changed, totals.operations++);
      phone.fault = step.fault && { ...step.fault };
      mayLag ||= Boolean(step.fault);
      let expected = changed;
      try {
        store.dispatch(action);
      } catch (error) {
        if (!step.fault) throw error;
        expected = model;
      }
      // A killed app told the user nothing, so either outcome is right, if it is whole.
      if (phone.isDead) await restart([model, changed], step.launchFault);
      else if (observed(store.getState()) === snapshot(expected))
        model = expected;
      else throw new Error("Memory disagrees with what the user was told");

      if (step.spoil) {
        // One copy at a time: a launch first mends any that has just missed a write.
        if (mayLag) await restart([model]);
        phone.spoil(step.spoil);
        await restart([model], step.launchFault);
      }
    }
    await restart([model]);
    totals.faults += phone.injected;
  });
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
  const eachWrite = (storage, write) => ({
    ...storage,
    set: (key, text) => write(() => storage.set(key, text), key, text),
  });

  test.each([
    [
      "the second copy",
      (_, phone) => ({
        ...createMemoryStorage(phone.files["records-1"]),
        set: phone.mmkv("records-1").set,
      }),
    ],
    [
      "marks for removed keys",
      (storage, phone) => ({
        ...storage,
        remove(key) {
          storage.remove(key);
          Object.values(phone.files).forEach((file) => file.delete(key));
        },
      }),
    ],
    [
      "the commit number that switches several keys at once",
      (storage) =>
        eachWrite(storage, (_, key, text) =>
          storage.set(key, text.replace(/"commit":\d+/, '"commit":0')),
        ),
    ],
    [
      "reporting failed writes",
      (storage) =>
        eachWrite(storage, (write) => {
          try {
            write();
          } catch {
            // As stock redux-persist does.
          }
        }),
    ],
  ])("%s", async (_, weaken) => {
    expect((await run(weaken)).failure).toBe("The restart found other data");
  });
});
