import * as fc from "fast-check";
import v8 from "node:v8";
import vm from "node:vm";

import { addSurvey, seededRandom } from "../../dev/sampleData";
import { asEarlierVisit } from "../../src/catalog/places";
import { selectFirstRows } from "../../src/redux/firstRows";
import {
  captureObservation,
  deleteObservations,
  recaptureObservation,
} from "../../src/redux/observationChanges";
import {
  selectAwaitsPlaces,
  selectIsLoaded,
  selectPlace,
  selectTally,
} from "../../src/redux/observationSelectors";
import { closeSurvey, openSurvey } from "../../src/redux/surveyLoading";
import {
  selectNextPlace,
  selectPlaceCount,
  selectRows,
  selectShown,
  selectToVisitCount,
  selectUnvisited,
} from "../../src/redux/viewSelectors";
import { viewChanged } from "../../src/redux/viewSlice";
import { sortedBy } from "../../src/utils/collections";
import { metresBetween } from "../../src/utils/geometry";
import { idOf, Phone, SURVEY, tree, trees } from "./support";

const surveyId = SURVEY.id;
const at = (minute) => ({
  capturedAt: minute > 0 ? new Date(minute * 60_000).toISOString() : null,
});
const idsOf = (rows) => rows.map(({ id }) => id);

beforeEach(() => {
  // Every load is then a slow one.
  let now = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (now += 15));
});
afterEach(() => jest.restoreAllMocks());

/** Launches again, and gives the phone once its survey has begun to load. */
async function whileLoading(before) {
  const phone = await before.restarted();
  const loading = phone.dispatch(openSurvey(surveyId));
  await new Promise(phone.store.subscribe);
  expect(selectIsLoaded(phone.state, surveyId)).toBe(false);
  return { phone, loading };
}

const ORDERS = {
  "in order": (index) => index + 1,
  backwards: (index) => 2000 - index,
  "merged from thirty files": (index) => 1 + (index % 50) * 30 + index / 50,
  "with no times": () => 0,
  "with three times": (index) => index % 3,
};

const phoneWith = (minuteOf, length = 1500) =>
  Phone.with({
    observations: Array.from({ length }, (_, index) =>
      tree(index + 1, at(minuteOf(index))),
    ),
  });

test.each(Object.keys(ORDERS))(
  "a survey stored %s shows a screen of its list while it loads",
  async (order) => {
    const { phone, loading } = await whileLoading(
      await phoneWith(ORDERS[order]),
    );
    const first = selectFirstRows(phone.state, surveyId);
    await loading;
    expect(first.length).toBeGreaterThanOrEqual(12);
    expect(first).toEqual(
      selectRows(phone.state, surveyId).slice(0, first.length),
    );
    expect(selectFirstRows(phone.state, surveyId)).toBeNull();
  },
);

test("after any changes, the first rows are those that the loaded list begins with", async () => {
  const minutes = fc.integer({ min: 1, max: 2100 });
  const changes = fc.record({
    order: fc.constantFrom(...Object.values(ORDERS)),
    length: fc.integer({ min: 300, max: 1200 }),
    deleted: fc.constantFrom(0, 5, 70, 250),
    recaptured: fc.array(minutes, { maxLength: 15 }),
    added: fc.array(minutes, { maxLength: 3 }),
  });
  const property = fc.asyncProperty(
    changes,
    async ({ order, length, deleted, recaptured, added }) => {
      const before = await phoneWith(order, length);
      const ids = idsOf(selectRows(before.state, surveyId));
      before.dispatch(
        deleteObservations({ surveyId, ids: ids.splice(0, deleted) }),
      );
      recaptured.forEach((minute, index) =>
        before.dispatch(
          recaptureObservation({
            surveyId,
            id: ids[index],
            place: tree(1, at(minute)),
          }),
        ),
      );

      const { phone, loading } = await whileLoading(before);
      added.forEach((minute, index) => {
        const point = tree(5000 + index, at(minute));
        phone.dispatch(
          captureObservation({ ...point, surveyId, place: point }),
        );
      });
      const first = idsOf(selectFirstRows(phone.state, surveyId) ?? []);
      await loading;
      expect(first).toEqual(
        idsOf(selectRows(phone.state, surveyId)).slice(0, first.length),
      );
      expect(selectTally(phone.state, surveyId).total).toBe(
        length - deleted + added.length,
      );
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 30 });
});

test.each([
  { status: "verified" },
  { search: "oak" },
  { sort: "oldest" },
  { type: "tree" },
])("a list under %j waits for the whole survey", async (view) => {
  const { phone, loading } = await whileLoading(await phoneWith(() => 1, 400));
  phone.dispatch(viewChanged(view));
  expect(selectFirstRows(phone.state, surveyId)).toBeNull();
  await loading;
});

test("a survey that was listed and searched is let go once it is closed", async () => {
  const phone = await (
    await Phone.with({ observations: trees(300) })
  ).restarted();
  await phone.dispatch(openSurvey(surveyId));
  phone.dispatch(viewChanged({ search: "good" }));
  const held = ((state) => {
    for (const select of [selectFirstRows, selectShown, selectNextPlace])
      select(state, surveyId, tree(1));
    return new WeakRef(selectRows(state, surveyId).at(-1));
  })(phone.state);
  phone.dispatch(closeSurvey());

  await new Promise((resolve) => setTimeout(resolve, 10));
  v8.setFlagsFromString("--expose-gc");
  vm.runInNewContext("gc")();
  expect(held.deref()).toBeUndefined();
});

describe("a repeat survey", () => {
  const random = seededRandom(16);
  const somewhere = () => ({
    lat: 51.5 + random() / 50,
    lon: -0.12 + random() / 50,
  });
  const visit = (number, place, fields) =>
    tree(number, { ...somewhere(), placeId: idOf(place), ...fields });

  async function loadingPlaces() {
    const first = trees(5000).map((each) => ({ ...each, ...somewhere() }));
    const second = Array.from({ length: 2000 }, (_, index) =>
      visit(10_000 + index, 1 + 2 * index, {
        capturedAt: "2026-09-01T12:00:00.000Z",
        notFound: index % 3 === 0 || null,
      }),
    );
    const earlier = (visits) =>
      visits.map((each) => asEarlierVisit(each, "Earlier"));
    const before = await Phone.with({ observations: earlier(first) });
    // More places and visits arrive from another phone.
    const visits = Array.from({ length: 1500 }, (_, index) =>
      visit(20_000 + index, 1 + (index % 1400) * 3),
    );
    await addSurvey(before.store, {
      survey: SURVEY,
      observations: [...visits, ...earlier(second)],
    });
    await before.change(deleteObservations, 20_700);
    return whileLoading(before);
  }

  async function firstRowsFrom(phone, origin) {
    phone.dispatch(viewChanged({ origin }));
    while (selectAwaitsPlaces(phone.state, surveyId))
      await new Promise(phone.store.subscribe);
    return selectFirstRows(phone.state, surveyId);
  }

  const countsIn = ({ state }) => [
    selectPlaceCount(state, surveyId),
    selectToVisitCount(state, surveyId),
  ];

  test("lists the same nearest places, and counts, while it loads as once it has", async () => {
    const { phone, loading } = await loadingPlaces();
    const origins = [null, somewhere(), somewhere(), { lat: -33, lon: 151 }];
    expect(countsIn(phone)).toEqual([0, null]);
    const [nearest, next] = await firstRowsFrom(phone, origins[1]);
    const { placeId } = nearest;
    phone.dispatch(
      captureObservation({
        ...tree(30_000),
        surveyId,
        placeId,
        place: tree(1),
      }),
    );
    expect(selectNextPlace(phone.state, surveyId, origins[1])).toBe(next);
    expect(selectPlace(phone.state, surveyId, placeId)).toBe(nearest);
    const early = [];
    for (const origin of origins)
      early.push(await firstRowsFrom(phone, origin));
    expect(countsIn(phone)).toEqual([5000, 3600]);
    expect(selectIsLoaded(phone.state, surveyId)).toBe(false);

    await loading;
    expect(countsIn(phone)).toEqual([5000, 3600]);
    const unvisited = selectUnvisited(phone.state, surveyId);
    origins.forEach((origin, index) => {
      phone.dispatch(viewChanged({ origin }));
      const expected = sortedBy(unvisited, (place) =>
        origin ? metresBetween(origin, place) : 0,
      ).slice(0, 12);
      expect(early[index]).toEqual(expected);
      expect(selectRows(phone.state, surveyId).slice(0, 12)).toEqual(expected);
    });
  });

  test("opens whole when its index of places is damaged", async () => {
    const observations = trees(300).map((each) =>
      asEarlierVisit(each, "Earlier"),
    );
    const before = await Phone.with({ observations });
    for (const file of before.storage.files.values())
      for (const [key, text] of file)
        if (key.startsWith("places/")) file.set(key, text.slice(0, -9));
    const { phone, loading } = await whileLoading(before);
    expect(selectFirstRows(phone.state, surveyId)).toBeNull();
    await loading;
    expect(countsIn(phone)).toEqual([300, 300]);
  });
});
