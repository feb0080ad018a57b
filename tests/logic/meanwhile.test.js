import {
  createMemoryStorage,
  withWriteSwitch,
} from "../../dev/standIns/memoryStorage";
import { deleteObservations } from "../../src/redux/observationChanges";
import {
  selectObservations,
  selectTally,
} from "../../src/redux/observationSelectors";
import { backupFile } from "../../src/redux/ownFiles";
import { settingsChanged } from "../../src/redux/settingsSlice";
import { readSurvey } from "../../src/redux/surveyLoading";
import { Cancelled } from "../../src/utils/progress";
import {
  capture,
  idOf,
  noProgress,
  Phone,
  pickedFile,
  SURVEY,
  trees,
} from "./support";

// What happens to a survey while some long work on it is under way.

const surveyId = SURVEY.id;

test("what is deleted while a survey is being read is not reported as lost", async () => {
  const phone = await Phone.with({ observations: trees(200) });
  const remove = () =>
    phone.dispatch(deleteObservations({ surveyId, ids: [idOf(200)] }));
  await phone.dispatch(readSurvey(surveyId, remove, noProgress));
  expect((await phone.restarted()).state.damage).toEqual({});
});

test.each([
  [
    "an import",
    (phone) => phone.import(pickedFile("trees.csv", "lat,lon\n1.5,2.5")),
    11,
  ],
  ["a capture", (phone) => phone.dispatch(capture(50)), 11],
  [
    "a change of settings",
    (phone) => phone.dispatch(settingsChanged({ greenM: 5 })),
    10,
  ],
])(
  "a review that has waited through %s can't undo it",
  async (_, change, total) => {
    const phone = await Phone.with({ observations: trees(10) });
    const plan = await phone.plan(await phone.backup());
    await change(phone);
    const { settings } = phone.state;
    expect(() => plan.commit()).toThrow("changedMeanwhile");
    const { state } = await phone.restarted();
    expect([selectTally(state, surveyId).total, state.settings]).toEqual([
      total,
      settings,
    ]);
  },
);

test("a review is outdated once another has begun in its survey, even one that is given up", async () => {
  const phone = await Phone.with({ observations: trees(10) });
  const review = (lat) =>
    phone.plan(pickedFile("trees.csv", `lat,lon\n${lat},2.5`));
  const first = await review(1.5);
  (await review(3.5)).discard();
  expect(() => first.commit()).toThrow("changedMeanwhile");
});

test("a failed save that began a page is listed once after its retry", async () => {
  let isFull = false;
  const phone = await Phone.with(
    { observations: trees(64) },
    withWriteSwitch(createMemoryStorage(), () => isFull),
  );
  phone.store.subscribe(() => selectObservations(phone.state, surveyId));
  isFull = true;
  expect(() => phone.dispatch(capture(500))).toThrow("storageFailed");
  isFull = false;
  phone.dispatch(capture(500));
  expect(selectObservations(phone.state, surveyId)).toHaveLength(65);
});

test("a backup or a restore can be cancelled at each of its steps, and changes nothing", async () => {
  const file = await (await Phone.with({ observations: trees(400) })).backup();
  const phone = await Phone.with({ observations: trees(150) });
  const before = await phone.contents();
  for (const work of [
    async (progress) => (await phone.plan(file, { progress })).discard(),
    async (progress) => {
      const [backup] = await phone.dispatch(
        backupFile({ ...phone.tools(), progress }),
      );
      await backup.write(() => {}, progress);
    },
  ]) {
    let steps = 0;
    await work(async () => steps++);
    expect(steps).toBeGreaterThan(2);
    for (let step = 0; step < steps; step++) {
      let left = step;
      await expect(
        work(async () => {
          if (left-- <= 0) throw new Cancelled();
        }),
      ).rejects.toBeInstanceOf(Cancelled);
      expect(await (await phone.restarted()).contents()).toEqual(before);
    }
  }
});
