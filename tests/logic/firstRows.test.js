import * as fc from "fast-check";

import {
  captureObservation,
  deleteObservations,
  recaptureObservation,
} from "../../src/redux/observationChanges";
import {
  selectIsLoaded,
  selectTally,
} from "../../src/redux/observationSelectors";
import { openSurvey } from "../../src/redux/surveyLoading";
import { selectFirstRows, selectRows } from "../../src/redux/viewSelectors";
import { viewChanged } from "../../src/redux/viewSlice";
import { Phone, SURVEY, tree } from "./support";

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
