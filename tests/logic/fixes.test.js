import { createStandIns } from "../../dev/standIns";
import { createAverager } from "../../src/location/averager";
import { gradeAccuracy } from "../../src/location/fixes";
import { createFixFeed } from "../../src/location/fixFeed";
import { createSaveFlow } from "../../src/location/saveFlow";

const DAY = 86_400_000;
const limits = { greenM: 10, amberM: 30 };
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 5, 1, 12) }));
afterEach(() => jest.clearAllTimers());

async function capturing(changes) {
  const {
    conditions,
    services: { location },
  } = createStandIns({});
  Object.assign(conditions, { sendsFixes: false }, changes);
  const feed = createFixFeed(location);
  const averager = createAverager(feed);
  const flow = createSaveFlow(feed, averager);
  const saved = [];
  const job = {
    limits,
    store: jest.fn(),
    onSaved: (place) => saved.push(place),
  };
  const release = feed.watch(true);
  await pass(0);
  async function stream(seconds, readingAt) {
    for (let second = 0; second < seconds; second++) {
      await pass(1);
      location.emit(readingAt?.(second));
    }
  }
  return {
    conditions,
    location,
    feed,
    averager,
    flow,
    job,
    saved,
    release,
    stream,
    save: () => flow.save(job),
  };
}

test.each([
  [10, "green"],
  [10.01, "amber"],
  [30, "amber"],
  [30.01, "red"],
])("%s m is %s", (accuracyM, grade) => {
  expect(gradeAccuracy(accuracyM, limits)).toBe(grade);
});

test("a fix saves at 10 s old, and after that Save waits for a fresh one", async () => {
  const { location, feed, flow, save, saved } = await capturing();
  location.emit();
  await pass(10);
  expect(feed.storableFix()).not.toBeNull();
  await pass(0.001);
  save();
  save();
  expect(flow.get().name).toBe("waiting");
  location.emit({ lat: 2 });
  expect(saved).toMatchObject([{ lat: 2 }]);
});

test("two saves never share a fix, even across visits that are handed it again", async () => {
  const { location, feed, save, saved, release } = await capturing();
  const timestamp = Date.now();
  location.emit({ timestamp });
  save();
  release();
  feed.watch(true);
  await pass(2);
  location.emit({ timestamp });
  save();
  expect(saved).toHaveLength(1);
  location.emit({ lat: 3 });
  expect(saved[1].lat).toBe(3);
});

test("cached fixes are not fresh, alone, in a burst or repeated", async () => {
  const { location, feed, stream } = await capturing();
  const old = Date.now() - 600_000;
  [0, 1000, 2000].forEach((step) => location.emit({ timestamp: old + step }));
  for (let second = 0; second < 5; second++) {
    await stream(1, () => ({ timestamp: old + 2000 }));
    expect(feed.storableFix()).toBeNull();
  }
});

test("fixes dated 7,168 days back that keep advancing save with device time", async () => {
  const { stream, save, saved } = await capturing();
  await stream(2, () => ({ timestamp: Date.now() - 7168 * DAY }));
  save();
  expect(saved[0].capturedAt).toBe("2026-06-01T12:00:02.000Z");
});

test("setting the phone's clock back does not freshen a fix", async () => {
  const { location, feed } = await capturing();
  location.emit();
  await pass(20);
  jest.setSystemTime(Date.now() - 20_000);
  expect(feed.storableFix()).toBeNull();
});

test.each([null, 0, -1, NaN])(
  "an accuracy of %s is no fix",
  async (accuracyM) => {
    const { location, feed, save, saved } = await capturing();
    save();
    location.emit({ accuracyM });
    expect(feed.getState().fix).toBeNull();
    expect(saved).toEqual([]);
  },
);

test("Save works after standing still for five minutes", async () => {
  const { stream, save, saved } = await capturing();
  await stream(300);
  save();
  expect(saved[0].capturedAt).toBe("2026-06-01T12:05:00.000Z");
});

test.each([
  ["an error", ({ location }) => location.fail(), 2],
  ["a silent death", ({ location }) => location.watchers.clear(), 10],
  [
    "services off and on",
    async ({ conditions, feed }) => {
      conditions.servicesOn = false;
      await pass(1);
      expect(feed.getState()).toMatchObject({ blocker: "off", fix: null });
      conditions.servicesOn = true;
    },
    2,
  ],
])("fixes resume after %s", async (_, trouble, seconds) => {
  const rig = await capturing();
  rig.location.emit();
  await trouble(rig);
  await rig.stream(seconds, () => ({ lat: 4 }));
  expect(rig.feed.storableFix().lat).toBe(4);
  expect(rig.location.watchers.size).toBe(1);
});

test("leaving the app stops the watch, forgets the fix and ends a wait unsaved", async () => {
  const { location, feed, flow, save, saved, stream } = await capturing();
  location.emit();
  await pass(11);
  save();
  feed.setInFront(false);
  expect(location.watchers.size).toBe(0);
  expect(feed.getState().fix).toBeNull();
  feed.setInFront(true);
  await stream(2);
  expect(saved).toEqual([]);
  expect(flow.get().unsaved).toMatch(/^Not saved/);
});

test("a subscription that arrives after the screen has gone is removed", async () => {
  const { location, release } = await capturing();
  const remove = jest.fn();
  location.watch = () =>
    new Promise((resolve) => setTimeout(resolve, 500, { remove }));
  await pass(8);
  release();
  await pass(1);
  expect(remove).toHaveBeenCalledTimes(1);
});

test("permission is asked for once, and only read on returning", async () => {
  const { conditions, location, feed } = await capturing({ access: "denied" });
  const ask = jest.spyOn(location, "askAccess");
  feed.setInFront(false);
  feed.setInFront(true);
  await pass(3);
  expect(feed.getState().blocker).toBe("denied");
  conditions.access = "granted";
  await pass(1);
  expect(feed.getState().blocker).toBeNull();
  expect(ask).not.toHaveBeenCalled();
});

test("the wait ends unsaved after 30 s", async () => {
  const { flow, save, saved, stream } = await capturing();
  save();
  await pass(30);
  await stream(1);
  expect(saved).toEqual([]);
  expect(flow.get().unsaved).toMatch(/30 seconds/);
});

test("Save anyway and Retry store the fix and time of the press, once", async () => {
  const { location, flow, job, save, saved, stream } = await capturing();
  location.emit({ lat: 1, accuracyM: 45 });
  save();
  await stream(20, () => ({ lat: 2 }));
  job.store.mockImplementationOnce(() => JSON.parse("full"));
  flow.saveAnyway(job);
  expect(flow.get().name).toBe("failed");
  flow.saveAnyway(job);
  flow.saveAnyway(job);
  expect(saved).toMatchObject([
    { lat: 1, accuracyM: 45, capturedAt: "2026-06-01T12:00:00.000Z" },
  ]);
});

describe("while averaging", () => {
  test("Save stores the count and the median accuracy, and averaging ends", async () => {
    const { averager, stream, save, saved } = await capturing();
    averager.start();
    await stream(6, (second) => ({
      accuracyM: [4, 6, 9, 5, 12, 3][second],
      ...(second === 5 && { lat: 51.6 }),
    }));
    save();
    expect(saved).toMatchObject([
      { lat: 51.507351, fixCount: 5, accuracyM: 6 },
    ]);
    expect(averager.get()).toBeNull();
  });

  test("walking away is noticed and blocks the save", async () => {
    const { averager, stream, save, saved } = await capturing();
    averager.start();
    await stream(20);
    await stream(20, (second) => ({ lat: 51.507351 + second * 0.0000126 }));
    save();
    expect(averager.get().hasMoved).toBe(true);
    expect(saved).toEqual([]);
  });

  test("the stale rule still applies", async () => {
    const { averager, flow, stream, save } = await capturing();
    averager.start();
    await stream(5);
    await pass(11);
    save();
    expect(flow.get().name).toBe("waiting");
  });
});
