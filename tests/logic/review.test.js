import {
  accuracyText,
  concernText,
} from "../../components/wording/observations";
import { sampleSurvey, seededRandom } from "../../dev/sampleData";
import { classesOf } from "../../src/analysis/classes";
import { findDuplicates } from "../../src/analysis/duplicates";
import { searchObservations } from "../../src/analysis/search";
import { summarise } from "../../src/analysis/statistics";
import { BUILT_IN_TYPES, typesByKeyWith } from "../../src/catalog/builtInTypes";
import { DEFAULT_SETTINGS } from "../../src/catalog/settings";
import { STARTERS } from "../../src/features/types/starters";
import { capturedText } from "../../src/language/shownTimes";
import { deleteObservations } from "../../src/redux/observationChanges";
import { selectConcernsOf, selectListed } from "../../src/redux/viewSelectors";
import { viewChanged } from "../../src/redux/viewSlice";
import { readVocabulary } from "../../src/redux/vocabulary";
import { METRES_PER_DEGREE, metresBetween } from "../../src/utils/geometry";
import {
  BRIGHTNESS,
  idOf,
  NOON,
  noProgress,
  observation,
  ownType,
  Phone,
  SIDEWALK,
  SURVEY,
  TREE,
  tree,
} from "./support";

const north = (metres) => ({ lat: 51.5 + metres / METRES_PER_DEGREE });
const lux = (number, value, method = "meter", parts) =>
  observation(
    number,
    BRIGHTNESS,
    { lux: value, method, skyCondition: "night" },
    parts,
  );
const species = (number, name, parts) =>
  observation(number, TREE, { species: name, condition: "good" }, parts);

async function viewOf(observations, view) {
  const { store } = await Phone.with({ observations });
  store.dispatch(viewChanged(view));
  const listed = selectListed(store.getState(), SURVEY.id);
  return {
    numbers: listed.map(({ id }) => Number(id.slice(-12))),
    reasons: () =>
      listed
        .map(selectConcernsOf(store.getState(), SURVEY.id))
        .map((concerns) => concerns.map(concernText).join(", ")),
  };
}

test.each([
  [{}, [1, 3, 2, 4]],
  [{ sort: "oldest" }, [4, 2, 3, 1]],
  [{ sort: "accuracy" }, [3, 2, 1, 4]],
  [{ sort: "nearest", origin: { ...north(19), lon: -0.12 } }, [2, 1, 3, 4]],
  [{ status: "verified" }, [2]],
  [{ type: "tree", status: "unverified" }, [1, 4]],
  [{ search: "ERABLE" }, [1]],
  [{ search: "lodz oak" }, [2]],
  [{ search: "12.5 lux" }, [3]],
  [{ search: ".*" }, []],
])("the view %j lists %j", async (view, expected) => {
  const observations = [
    species(1, "Érable", {
      ...north(10),
      accuracyM: 3,
      capturedAt: "2026-06-03T00:00:00.000Z",
    }),
    species(2, "Oak", { ...north(20), verified: true, note: "From Łódź" }),
    lux(3, 12.5, "meter", {
      ...north(30),
      accuracyM: 20,
      capturedAt: "2026-06-02T00:00:00.000Z",
    }),
    species(4, "Ash", { ...north(40), accuracyM: null, capturedAt: null }),
  ];
  expect((await viewOf(observations, view)).numbers).toEqual(expected);
});

test("Needs a look gives each reason, and passes over rows of trees and transects", async () => {
  const observations = [
    tree(1, { ...north(100), accuracyM: 31 }),
    tree(2, { ...north(200), mocked: true }),
    tree(3, north(250)),
    tree(4, north(250.5)),
    observation(5, TREE, {}, { ...north(300), sourceFile: "a.csv" }),
    tree(7, { ...north(400), sourceFile: "a.csv" }),
    observation(
      8,
      TREE,
      {},
      { ...north(500), sourceFile: "with no such column.csv" },
    ),
    tree(30, { ...north(600), accuracyM: 99, verified: true }),
    tree(31, north(700)),
    tree(32, { ...north(700), verified: true }),
    lux(33, 99_999_999, "meter", north(800)),
    tree(34, { lat: -33.9, lon: 151.2 }),
    species(6, "Another at the same spot", north(100)),
    ...[0, 1, 2, 3].flatMap((step) => [
      tree(10 + step, north(5 * step)),
      lux(20 + step, 4, "meter", north(step)),
    ]),
  ];
  const { numbers, reasons } = await viewOf(observations, {
    needsLook: true,
    sort: "oldest",
  });
  expect(numbers).toEqual([1, 2, 4, 5, 33, 34]);
  expect(reasons()).toEqual([
    "Poor accuracy",
    "Mock provider",
    "Likely duplicate",
    "Condition missing",
    "Lux is extreme",
    "Far from the rest",
  ]);
});

test("twins are found across the antimeridian, the edges of grid cells and near a pole", () => {
  const pairs = [
    [10, 179.999999, 10, -179.999999],
    [89.99999, 0, 89.99999, 10],
    ...Array.from({ length: 300 }, (_, step) => [
      step / 7,
      step / 3,
      step / 7 + 4e-6,
      step / 3 + 4e-6,
    ]),
  ];
  const observations = pairs.flatMap(([a, b, c, d]) => [
    tree(1, { lat: a, lon: b }),
    tree(2, { lat: c, lon: d }),
  ]);
  expect(findDuplicates(observations, { tree: TREE }).size).toBe(pairs.length);
});

test.each([
  [30, "30 m"],
  [30.04, "30.1 m"],
  [3.9000000953, "3.9 m"],
  [100.3, "101 m"],
])(
  "an accuracy of %d reads %s, on the same side of any limit",
  (accuracyM, text) => {
    expect(accuracyText({ accuracyM })).toBe(text);
  },
);

test("Summary keeps a field's decimals, and does not call blank what was never asked", () => {
  const type = ownType(STARTERS[2]);
  const sectionsOf = (observations) =>
    summarise(observations, [type, SIDEWALK], DEFAULT_SETTINGS).types[0]
      .sections;
  const [{ spread, decimals }] = sectionsOf([
    observation(1, type, { lux: 1.2345 }),
    observation(2, type, { lux: 1.2347 }),
  ]);
  expect([spread.min, decimals]).toEqual([1.2345, 4]);
  const [, other] = sectionsOf([
    observation(1, SIDEWALK, { facilityType: "bin" }),
    observation(2, SIDEWALK, { facilityType: "other", facilityOther: "Kiosk" }),
  ]);
  expect(other).toMatchObject({ count: 1, blank: 0 });
});

test("whole numbers get whole classes, and Oak and oak are one species", () => {
  expect(classesOf({ kind: "number" }, [1, 2, 4]).labels).toEqual([
    "<2",
    "2",
    "3",
    "4+",
  ]);
  const { labels, indexOf } = classesOf({ kind: "text" }, [
    "oak",
    "Elm",
    "Oak",
    "Oak",
  ]);
  expect([labels, indexOf("oak")]).toEqual([["Oak", "Elm"], 0]);
});

test("suggestions count what other surveys hold, and follow deletions", async () => {
  const phone = await Phone.with({
    observations: ["Ash", "Oak", "Oak", "Elm"].map((name, index) =>
      species(index + 1, name),
    ),
  });
  await phone.change(deleteObservations, 1);
  const counts = await (
    await phone.restarted()
  ).dispatch(readVocabulary(idOf(9), "tree", "species", noProgress));
  expect(Object.fromEntries(counts)).toEqual({ Oak: 2, Elm: 1 });
});

test("Summary agrees with figures worked out on paper", () => {
  const observations = [
    ...[10, 2, 4, 24].map((value, index) =>
      lux(index + 1, value, index ? "meter" : "phone", { accuracyM: 4 }),
    ),
    lux(5, 1000, "visual", { accuracyM: 45, verified: true }),
    ...[14.9, 15, 95].map((trunkDiameterCm, index) =>
      observation(
        6 + index,
        TREE,
        { condition: "poor", trunkDiameterCm },
        { accuracyM: 11 },
      ),
    ),
    observation(
      9,
      SIDEWALK,
      { facilityType: "bin", condition: "good", accessible: false },
      { accuracyM: null },
    ),
  ];
  const summary = summarise(observations, BUILT_IN_TYPES, {
    greenM: 10,
    amberM: 30,
  });
  const section = (title) =>
    summary.types
      .flatMap(({ sections }) => sections)
      .find((each) => each.title === title);
  const counts = (title) =>
    Object.fromEntries(
      section(title).classes.map(({ label, count }) => [label, count]),
    );

  expect(summary).toMatchObject({ total: 9, verified: 1 });
  expect(summary.accuracy).toEqual({
    spread: { min: 4, median: 7.5, mean: 11.75, max: 45 },
    grades: { green: 4, amber: 3, red: 1 },
    unknown: 1,
  });
  expect(section("Lux")).toMatchObject({
    spread: { min: 2, median: 7, mean: 10, max: 24 },
    uniformity: 0.2,
  });
  expect(section("Lux, visual estimates")).toMatchObject({
    count: 1,
    spread: { mean: 1000 },
  });
  expect(counts("Trunk diameter (cm)")).toEqual({
    "<15": 1,
    "15–30": 1,
    "30–45": 0,
    "45–60": 0,
    "60–90": 0,
    "90+": 1,
  });
  expect(counts("Condition")).toEqual({ Good: 0, Fair: 0, Poor: 3, Dead: 0 });
  expect(counts("Accessible")).toEqual({ Yes: 0, No: 1 });
});

test("a user's field gets round classes, and many texts end in All others", () => {
  expect(classesOf({ kind: "number" }, [43, 88.5]).labels).toEqual([
    "<50",
    "50–60",
    "60–70",
    "70–80",
    "80+",
  ]);
  expect(classesOf({ kind: "number" }, [7, 7]).labels).toEqual(["<7", "7+"]);
  expect(classesOf({ kind: "text" }, [..."abbcccd"], 3).labels).toEqual([
    "c",
    "b",
    "All others",
  ]);
});

test("a time shows at its own offset, or says what is unknown", () => {
  expect(
    capturedText({ capturedAt: NOON, tzOffsetMin: 345 }, { exact: true }),
  ).toBe("1 Jun 2026, 17:45:00 UTC+05:45");
  expect(capturedText({ capturedAt: NOON, tzOffsetMin: 780 })).toBe(
    "2 Jun 2026, 01:00",
  );
  expect(capturedText({ capturedAt: NOON })).toBe("1 Jun 2026, 12:00 UTC");
  expect(capturedText({ capturedAt: null })).toBe("Time unknown");
});

test("a search typed key by key finds what it does when pasted", () => {
  const { observations } = sampleSurvey(400, { isImported: true });
  const all = observations.concat(
    sampleSurvey(400, { seed: 2 }).observations,
    tree(1, { id: `abcdefab${idOf(1).slice(8)}` }),
  );
  const typesByKey = typesByKeyWith([]);
  for (const query of [
    "Tilia cord",
    "érable good",
    "oak st 100012",
    "abcdefab-0000",
    "tree 30 cm",
    "12.5",
  ])
    for (let length = 1; length <= query.length; length++) {
      const typed = query.slice(0, length);
      expect(searchObservations(all, typesByKey, typed)).toEqual(
        searchObservations([...all], typesByKey, typed),
      );
    }
  expect(searchObservations(all, typesByKey, "abcdefab")).toHaveLength(1);
});

test("duplicates are those that comparing every pair finds", () => {
  const random = seededRandom(11);
  for (const spread of [0.00005, 0.0005]) {
    const observations = Array.from({ length: 600 }, (_, index) =>
      tree(index + 1, {
        lat: -33.9 + spread * random(),
        lon: 151.2 + spread * random(),
        note: random() < 0.5 ? "a" : "b",
      }),
    );
    const firsts = [];
    const copies = observations.filter((point) => {
      const isCopy = firsts.some(
        (other) =>
          other.note === point.note && metresBetween(point, other) < 0.75,
      );
      if (!isCopy) firsts.push(point);
      return isCopy;
    });
    expect(copies.length).toBeGreaterThan(10);
    expect([...findDuplicates(observations, { tree: TREE }).keys()]).toEqual(
      copies,
    );
  }
});
