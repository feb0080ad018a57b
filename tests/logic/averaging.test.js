import { seededRandom } from "../../dev/sampleData";
import { averageFixes } from "../../src/location/averaging";
import { fixesBeforeWalk } from "../../src/location/walking";
import { METRES_PER_DEGREE, metresBetween } from "../../src/utils/geometry";
import { median } from "../../src/utils/numbers";

const TRUTH = { lat: 0, lon: 20 };
const fix = (lat, lon, accuracyM = 5) => ({
  lat,
  lon,
  accuracyM,
  altitude: null,
  altitudeAccuracyM: null,
  mocked: false,
});

/** Thirty fixes that all claim 6 m, so that weighting gives no help. Outliers lie 30 to 100 m out. */
function noisyFixes(random, outlierShare) {
  return Array.from({ length: 30 }, () => {
    const miss =
      random() < outlierShare
        ? 30 + 70 * random()
        : 4 * Math.sqrt(-2 * Math.log(random()));
    const bearing = 2 * Math.PI * random();
    return fix(
      (miss * Math.cos(bearing)) / METRES_PER_DEGREE,
      TRUTH.lon + (miss * Math.sin(bearing)) / METRES_PER_DEGREE,
      6,
    );
  });
}

const trials = (outlierShare) => {
  const random = seededRandom(5);
  return Array.from({ length: 400 }, () => noisyFixes(random, outlierShare));
};

test.each([
  [0.1, 0.5],
  [0, 1.1],
])(
  "with a share of %s outliers, the median error is at most %s times a plain mean's",
  (share, bound) => {
    const mean = (fixes, key) =>
      fixes.reduce((sum, each) => sum + each[key], 0) / fixes.length;
    const error = (estimate) =>
      median(
        trials(share).map((fixes) => metresBetween(TRUTH, estimate(fixes))),
      );
    const plain = error((fixes) => ({
      lat: mean(fixes, "lat"),
      lon: mean(fixes, "lon"),
    }));
    expect(error(averageFixes)).toBeLessThanOrEqual(bound * plain);
  },
);

const noticesWalk = (fixes) =>
  fixes.some((_, index) => fixesBeforeWalk(fixes.slice(0, index + 1)) !== null);
/** One in each `seconds` of these fixes, with its time. */
const every = (seconds, fixes) =>
  fixes.flatMap((each, index) =>
    index % seconds ? [] : { ...each, takenAt: 1000 * index },
  );
const shareNoticed = (runs, seconds = 1) =>
  runs.filter((fixes) => noticesWalk(every(seconds, fixes))).length /
  runs.length;

/**
 * A fix each second along `northAt(second)`. Its error drifts with a time constant of a
 * minute, keeps within the stated accuracy 68% of the time, and has a metre of jitter.
 */
function driftingRuns(accuracyM, length, northAt) {
  const random = seededRandom(accuracyM + length);
  const gauss = () =>
    Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  const [spread, kept] = [
    Math.sqrt((accuracyM / 1.51) ** 2 - 1),
    Math.exp(-1 / 60),
  ];
  return Array.from({ length: 1000 }, () => {
    let drift = [spread * gauss(), spread * gauss()];
    return Array.from({ length }, (_, second) => {
      drift = drift.map(
        (error) => kept * error + spread * Math.sqrt(1 - kept ** 2) * gauss(),
      );
      const [north, east] = drift.map((error) => error + gauss());
      return fix(
        (northAt(second) + north) / METRES_PER_DEGREE,
        east / METRES_PER_DEGREE,
        accuracyM,
      );
    });
  });
}

test("scatter and outliers are seldom taken for walking", () => {
  expect(shareNoticed(trials(0.1))).toBeLessThan(0.05);
});

test("at ±8 m, a walk of 15 m is noticed within 10 s in 95% of runs, and a minute's drift in under 5%", () => {
  const walk = (second) => Math.min(Math.max(1.4 * (second - 20), 0), 15);
  expect(
    shareNoticed(driftingRuns(8, 20 + 11 + 10, walk)),
  ).toBeGreaterThanOrEqual(0.95);
  expect(shareNoticed(driftingRuns(8, 60, () => 0))).toBeLessThan(0.05);
});

test.each([
  [15, 1, 40],
  [25, 1, 75],
  [8, 2, 20],
  [8, 5, 20],
])(
  "at ±%d m with a fix every %d s, a walk of %d m is noticed and drift seldom is",
  (accuracyM, seconds, length) => {
    const walk = (second) => Math.min(Math.max(1.4 * (second - 20), 0), length);
    const share = (duration, northAt) =>
      shareNoticed(
        driftingRuns(accuracyM, duration, northAt).slice(0, 300),
        seconds,
      );
    expect(share(32 + Math.round(length / 1.4), walk)).toBeGreaterThan(0.9);
    expect(share(60, () => 0)).toBeLessThan(0.1);
  },
);

test("a receiver that reports its speed gives a walk away at any accuracy", () => {
  const moving = (count, speed) =>
    Array(count).fill({ ...fix(0, 0, 25), speed });
  expect(
    fixesBeforeWalk(every(1, [...moving(12, 0.1), ...moving(4, 1.3)])),
  ).toBeNull();
  expect(
    fixesBeforeWalk(every(1, [...moving(12, 0.1), ...moving(5, 1.3)])),
  ).toBe(10);
});

test("a fix twice as accurate counts four times", () => {
  expect(averageFixes([fix(0, 0, 5), fix(0.00005, 0, 10)]).lat).toBeCloseTo(
    0.00001,
    10,
  );
});

test("fixes either side of the antimeridian average between them", () => {
  const { lon, spreadM } = averageFixes([
    fix(0, 179.99999),
    fix(0, -179.99997),
  ]);
  expect(lon).toBeCloseTo(-179.99999, 8);
  expect(spreadM).toBeCloseTo(2.22, 1);
});
