import { createStandIns } from "../../dev/standIns";
import { gradeAccuracy } from "../../src/location/fixes";
import { createFixFeed } from "../../src/location/fixFeed";
import { createSaveFlow } from "../../src/location/saveFlow";
import { METRES_PER_DEGREE } from "../../src/utils/geometry";

const DAY = 86_400_000;
const north = (metres) => ({ lat: 51.507351 + metres / METRES_PER_DEGREE });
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
  const flow = createSaveFlow(feed);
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
  expect(flow.get().stage).toBe("waiting");
  location.emit(north(5));
  expect(saved).toMatchObject([north(5)]);
});

test("a wait whose fix lands far from the last asks first, and says so if it is not saved", async () => {
  const { location, flow, save, saved } = await capturing();
  location.emit();
  await pass(11);
  save();
  location.emit(north(35));
  expect(flow.get().question).toEqual({
    code: "jumped",
    distance: expect.closeTo(35),
  });
  flow.cancel();
  expect([saved, flow.get().unsaved, flow.get().held]).toEqual([
    [],
    "cancelled",
    null,
  ]);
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
  location.emit(north(3));
  expect(saved[1]).toMatchObject(north(3));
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
  expect(flow.get().unsaved).toBe("interrupted");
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
  expect(flow.get().unsaved).toBe("noFix");
});

test("with location services off nothing is asked until they are on, and an expired permission is asked for again", async () => {
  const { conditions, location, feed, release } = await capturing({
    servicesOn: false,
  });
  await pass(2);
  conditions.servicesOn = true;
  await pass(1);
  expect(feed.getState().blocker).toBeNull();
  release();
  jest.spyOn(location, "readAccess").mockResolvedValueOnce("undetermined");
  const ask = jest.spyOn(location, "askAccess");
  feed.watch(true);
  await pass(3);
  expect(ask).toHaveBeenCalledTimes(1);
});

test("a failed save holds the place of its press, and far from there Retry asks", async () => {
  const { location, flow, job, save, saved, stream } = await capturing();
  const pressed = {
    ...north(0),
    accuracyM: 45,
    capturedAt: "2026-06-01T12:00:00.000Z",
  };
  location.emit({ accuracyM: 45 });
  save();
  job.store.mockImplementationOnce(() => JSON.parse("full"));
  flow.confirm();
  await stream(20, () => north(556));
  expect(flow.get()).toMatchObject({ stage: "failed", held: pressed });
  save();
  expect(flow.get().question).toMatchObject({
    code: "away",
    distance: expect.closeTo(556),
  });
  flow.confirm();
  flow.confirm();
  expect(saved).toMatchObject([pressed]);
});

test("a held position is taken by Save's rules, is what Save stores even with no fix, and ends with it", async () => {
  const { flow, save, saved, stream } = await capturing();
  flow.hold({ limits });
  expect(flow.get().stage).toBe("waiting");
  await stream(1, () => ({ accuracyM: 45 }));
  expect(flow.get().question).toMatchObject({ code: "poor" });
  flow.confirm();
  await stream(5, () => north(20));
  await pass(60);
  save();
  expect(saved).toMatchObject([
    { ...north(0), capturedAt: "2026-06-01T12:00:01.000Z" },
  ]);
  expect(flow.get().held).toBeNull();
});

describe("while averaging", () => {
  async function averaging(seconds, readingAt) {
    const rig = await capturing();
    rig.flow.startAveraging();
    await rig.stream(seconds, readingAt);
    return rig;
  }

  test("Save stores the count and the median accuracy, and averaging ends", async () => {
    const { flow, save, saved } = await averaging(6, (second) => ({
      accuracyM: [4, 6, 9, 5, 12, 3][second],
      ...(second === 5 && { lat: 51.6 }),
    }));
    save();
    expect(saved).toMatchObject([{ ...north(0), fixCount: 5, accuracyM: 6 }]);
    expect(flow.get().averaging).toBeNull();
  });

  test.each([
    [8, 15],
    [15, 25],
  ])(
    "at ±%d m, a walk of %d m leaves the first place held, and Save asks",
    async (accuracyM, metres) => {
      const { flow, save, saved, stream } = await averaging(50, (second) => ({
        accuracyM,
        ...north(Math.min(Math.max(1.4 * (second - 20), 0), metres)),
      }));
      save();
      expect(flow.get()).toMatchObject({
        held: north(0),
        question: { code: "away" },
      });
      flow.release();
      await stream(1, () => north(metres));
      save();
      expect(saved).toMatchObject([north(metres)]);
    },
  );

  test.each([
    [2, "averaging"],
    [60, "held"],
  ])("%d seconds in another app lose no fix", async (seconds, state) => {
    const { flow, feed, stream } = await averaging(14);
    feed.setInFront(false);
    await pass(seconds);
    feed.setInFront(true);
    await stream(1);
    expect(flow.get()[state]).toMatchObject(
      state === "held" ? { fixCount: 14 } : { average: { fixCount: 15 } },
    );
  });

  test("the stale rule still applies", async () => {
    const { flow, save } = await averaging(5);
    await pass(11);
    save();
    expect(flow.get().stage).toBe("waiting");
  });
});
