import { seededRandom } from "../../dev/sampleData";
import {
  averageFixes,
  gatherFix,
  NOTHING_GATHERED,
} from "../../src/location/averaging";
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

test("noise and outliers are not taken for walking", () => {
  expect(
    trials(0.1).filter(
      (fixes) => fixes.reduce(gatherFix, NOTHING_GATHERED).hasMoved,
    ).length,
  ).toBe(0);
});

test("a long stay elsewhere counts for nothing once the surveyor is back", () => {
  const stay = (count, metres) =>
    Array(count).fill(fix(metres / METRES_PER_DEGREE, 0));
  const away = [...stay(12, 0), ...stay(50, 25)].reduce(
    gatherFix,
    NOTHING_GATHERED,
  );
  const back = stay(2, 0).reduce(gatherFix, away);
  expect([away.hasMoved, back.hasMoved]).toEqual([true, false]);
  expect(averageFixes(back.fixes)).toMatchObject({ lat: 0, fixCount: 14 });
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
