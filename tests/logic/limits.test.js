import { LIMITS } from "../../src/catalog/limits";
import { captureObservation } from "../../src/redux/observationChanges";
import { repeatSurvey } from "../../src/redux/repeating";
import { idOf, noProgress, Phone, SURVEY, tree, trees } from "./support";

afterEach(() => jest.restoreAllMocks());

const lower = (what, limit) => jest.replaceProperty(LIMITS, what, limit);

const capture = (phone, number) =>
  phone.dispatch(
    captureObservation({
      ...tree(number),
      surveyId: SURVEY.id,
      place: tree(number),
    }),
  );

async function countUntilRefused(add) {
  for (let count = 0; ; count++) {
    try {
      await add(idOf(100 + count));
    } catch (error) {
      if (error.code !== "overLimit") throw error;
      return count;
    }
  }
}

const addedBy = async (file, phone) =>
  (await (phone ?? (await Phone.open())).import(file)).report.added;

test.each([
  [
    "shared surveys",
    async (phone, surveyId) => phone.import(await phone.share(), { surveyId }),
  ],
  [
    "exports",
    async (phone, surveyId) => phone.import(await phone.export(), { surveyId }),
  ],
  [
    "repeats",
    async (phone, id) =>
      phone.dispatch(
        repeatSurvey(
          {
            surveyId: SURVEY.id,
            id,
            name: "Again",
            chosen: await phone.observations(),
          },
          noProgress,
        ),
      ),
  ],
])(
  "a phone that %s have filled can still capture, and its backup restores",
  async (_, add) => {
    lower("storeObservations", 400);
    const phone = await Phone.with({ observations: trees(100) });
    expect(await countUntilRefused((id) => add(phone, id))).toBe(3);
    capture(phone, 500);
    const inUse = await Phone.with({
      survey: { ...SURVEY, id: idOf(9) },
      observations: trees(5),
    });
    const { report } = await inUse.import(await phone.backup());
    expect(report.added + report.earlier).toBe(401);
  },
);

test("a full survey with some captures comes back from any of its files", async () => {
  lower("surveyObservations", 100);
  const phone = await Phone.with({ observations: trees(100) });
  const earlier = await Phone.with({ observations: trees(100) });
  capture(phone, 500);
  for (const file of [
    await phone.export(),
    await phone.share(),
    await phone.backup(),
  ])
    expect(await addedBy(file)).toBe(101);
  expect(await addedBy(await phone.backup(), earlier)).toBe(1);
});

test("a survey far past the limit comes from a phone that held it, but not from a table that anyone can lengthen", async () => {
  const phone = await Phone.with({ observations: trees(200) });
  lower("surveyObservations", 100);
  expect(await addedBy(await phone.share())).toBe(200);
  expect(await addedBy(await phone.backup())).toBe(200);
  expect(await addedBy(await phone.backup(), phone)).toBe(0);
  await expect(addedBy(await phone.export())).rejects.toMatchObject({
    values: { what: "surveyObservations", limit: 100 },
  });
});
