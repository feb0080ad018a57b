import { summariseChange } from "../../src/analysis/change";
import { groupingsOf, groupsOf } from "../../src/analysis/groupings";
import { searchObservations } from "../../src/analysis/search";
import { numberSections } from "../../src/analysis/statistics";
import { historyOf } from "../../src/catalog/places";
import { captureObservation } from "../../src/redux/observationChanges";
import {
  selectPlaces,
  selectTally,
} from "../../src/redux/observationSelectors";
import { surveyFile } from "../../src/redux/ownFiles";
import { repeatSurvey } from "../../src/redux/repeating";
import { surveyDeleted } from "../../src/redux/surveysSlice";
import { selectShown } from "../../src/redux/viewSelectors";
import { keyedBy } from "../../src/utils/collections";
import {
  BRIGHTNESS,
  idOf,
  messageOf,
  noProgress,
  observation,
  Phone,
  SURVEY,
  TREE,
  tree,
  written,
} from "./support";

const sized = (number, trunkDiameterCm, fields) =>
  observation(number, TREE, { condition: "good", trunkDiameterCm }, fields);

async function repeated(phone, surveyId, id) {
  await phone.observations(surveyId);
  await phone.dispatch(
    repeatSurvey(
      {
        surveyId,
        id,
        name: "Again",
        chosen: selectShown(phone.state, surveyId),
      },
      noProgress,
    ),
  );
  await phone.observations(id);
}

test("a repeat can be repeated, stands alone, and never counts its places as observations", async () => {
  const [second, third] = [idOf(100), idOf(200)];
  let phone = await Phone.with({
    observations: [sized(1, 30), sized(2, 40), sized(3, 50)],
  });
  await repeated(phone, SURVEY.id, second);
  const visit = (number, entered) =>
    phone.dispatch(
      captureObservation({
        surveyId: second,
        id: idOf(10 + number),
        type: "tree",
        placeId: idOf(number),
        place: { ...tree(0), capturedAt: "2027-01-01T00:00:00.000Z" },
        ...entered,
      }),
    );
  visit(1, { attributes: { trunkDiameterCm: 32 } });
  visit(2, { attributes: {}, notFound: true });
  const visits = [
    ...(await phone.observations(second)),
    tree(50, { placeId: idOf(1), notFound: true }),
  ];
  expect(
    summariseChange(visits, [TREE], selectPlaces(phone.state, second)),
  ).toMatchObject({
    counts: { found: 1, not_found: 1 },
    sections: [{ spread: { median: 2 } }],
  });
  const returned = await written(
    phone.dispatch(surveyFile(second, [], phone.tools())),
  );
  expect(await messageOf(phone.import(returned))).toMatch(
    "is a repeat of that survey",
  );
  await repeated(phone, second, third);
  [SURVEY.id, second].forEach((id) => phone.dispatch(surveyDeleted(id)));

  const backup = await phone.backup();
  phone = await Phone.open();
  expect((await phone.import(backup)).report).toMatchObject({
    added: 0,
    earlier: 5,
    damaged: 0,
  });
  expect([
    await phone.observations(third),
    selectTally(phone.state, third).total,
  ]).toEqual([[], 0]);
  expect(
    [...selectPlaces(phone.state, third)].map(([id, place]) => [
      id,
      place.attributes.trunkDiameterCm,
      historyOf(place).length,
    ]),
  ).toEqual([
    [idOf(1), 32, 2],
    [idOf(2), 40, 2],
    [idOf(3), 50, 1],
  ]);
});

test("each outline, hour and observer is a group with its own figures", () => {
  const lux = (number, value, lat, observer) =>
    observation(
      number,
      BRIGHTNESS,
      { lux: value },
      { lat, lon: 0.5, observer },
    );
  const area = (name, south, north) => ({
    id: name,
    name,
    isArea: true,
    lines: [
      [
        [0, south],
        [1, south],
        [1, north],
        [0, north],
      ],
    ],
  });
  const groupings = keyedBy(
    groupingsOf(
      { ...SURVEY, outlines: [area("Town", 0, 9), area("Park", 0, 1)] },
      [BRIGHTNESS],
    ),
    "key",
  );
  const observations = [
    lux(1, 1, 0.5, "Ana"),
    lux(2, 3, 0.6, "ana"),
    lux(3, 20, 5, "Ben"),
    lux(4, 7, 50),
  ];
  const figures = (key) =>
    groupsOf(groupings[key], observations).map((group) => [
      group.value,
      numberSections(group.observations, [BRIGHTNESS])[0].uniformity,
    ]);
  expect(figures("outline")).toEqual([
    ["Park", 0.5],
    ["Town", 1],
    [undefined, 1],
  ]);
  expect(figures("observer")).toEqual([
    ["Ana", 0.5],
    ["Ben", 1],
    [undefined, 1],
  ]);
  expect(figures("hour")).toEqual([["13:00", 4 / 31]]);
});

test.each([
  ["5 lux", [1]],
  ["5", [1, 4]],
  ["12,5", [3]],
  ["12.50 lux", [3]],
  ["871", [4]],
  ["market", [4]],
  ["jose", [2]],
  [idOf(3), [3]],
])("a search for %s finds %j", (query, numbers) => {
  const observations = [
    observation(1, BRIGHTNESS, { lux: 5 }),
    observation(2, BRIGHTNESS, { lux: 59.2 }, { observer: "José" }),
    observation(3, BRIGHTNESS, { lux: 12.5 }),
    observation(4, BRIGHTNESS, { lux: 8 }, { cells: ["87144", "5 Market St"] }),
  ];
  expect(
    searchObservations(observations, { brightness: BRIGHTNESS }, query).map(
      ({ id }) => id,
    ),
  ).toEqual(numbers.map(idOf));
});
