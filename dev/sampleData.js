import uuid from "react-native-uuid";

import { buildObservation } from "../src/catalog/observation";
import { asEarlierVisit } from "../src/catalog/places";
import { newSurvey } from "../src/catalog/survey";
import { typeFromEditable } from "../src/features/types/editableType";
import { BLANK_TYPE } from "../src/features/types/starters";
import { stageImport } from "../src/redux/importing";
import { openStore } from "../src/redux/store";
import { sortedBy } from "../src/utils/collections";
import { derivedId } from "../src/utils/ids";
import { createProgress } from "../src/utils/progress";

const SPECIES = [
  "London plane",
  "Tilia cordata",
  "Acer campestre",
  "Betula pendula",
  "Érable sycomore",
  "Quercus robur",
  "Prunus avium",
];
const NOTES = [
  "Next to the bus stop",
  "Roots lift the paving, see again in spring",
  "Outside the café",
  'Tag reads "B-12"',
];
const START = Date.UTC(2026, 8, 14, 7, 30);

/** Park and Miller's generator: the same numbers for the same seed. */
export function seededRandom(seed) {
  let state = (seed * 7919 + 104729) % 2147483647;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const LAYOUTS = {
  city: (random) => [
    51.46 + 0.05 * (random() + random()),
    -0.2 + 0.08 * (random() + random()),
  ],
  street: (random, share) => [
    51.5 + 0.008 * share + 0.0001 * random(),
    -0.14 + 0.02 * share + 0.0001 * random(),
  ],
  stacked: (random) => [
    51.5 + 0.001 * Math.floor(random() * 3),
    -0.14 + 0.002 * Math.floor(random() * 2),
  ],
};

/** `{ survey, observations }` for one survey. `layout` is a name above, or a list of `[lat, lon]` to cycle through. */
export function sampleSurvey(
  count,
  { layout = "city", seed = 1, withPhotos, isImported } = {},
) {
  const random = seededRandom(seed);
  const pick = (...items) => items[Math.floor(random() * items.length)];
  const tenths = (least, most) =>
    Math.round((least + random() ** 2 * (most - least)) * 10) / 10;
  const newId = () =>
    uuid.v4({
      random: Array.from({ length: 16 }, () => Math.floor(random() * 256)),
    });
  const attributes = {
    brightness: () => ({
      lux: tenths(0.2, 80),
      method: pick("meter", "meter", "phone", "visual"),
      skyCondition: "night",
      lightSource: pick("LED", "Sodium lamp", null),
    }),
    tree: () => ({
      species: pick(...SPECIES),
      condition: pick("good", "good", "fair", "poor", "dead"),
      trunkDiameterCm: tenths(6, 120),
      heightEstM: pick(tenths(2, 30), null),
    }),
    sidewalk: () => ({
      facilityType: pick("bench", "bin", "lamp", "ramp", "crossing"),
      facilityOther: null,
      condition: pick("good", "good", "damaged", "missing"),
      accessible: pick(true, false, null),
    }),
  };

  const survey = newSurvey(
    newId(),
    "Sample survey",
    new Date(START).toISOString(),
  );
  const keptColumns = {
    tree_no: (index) => `${100_000 + index}`,
    address: () =>
      `${Math.ceil(random() * 3000)} ${pick("Oak", "Market", "Canal")} Street`,
    site: () => pick("Pavement, kerb side", "Verge", "Front garden"),
    caretaker: () => pick("Private", "City"),
    planted: () => pick("", `${1970 + Math.floor(random() * 50)}-03-15`),
    pit: () => pick("1x1", "2x2", ""),
    ward: () => `${Math.ceil(random() * 20)}`,
    status: () => pick("Maintained by the city", "Permitted site"),
  };
  if (isImported)
    survey.headings = Object.keys(keptColumns).map((name) => ({
      name,
      kind: "text",
    }));
  const observations = Array.from({ length: count }, (_, index) => {
    const type = pick("brightness", "tree", "sidewalk");
    const [lat, lon] = Array.isArray(layout)
      ? layout[index % layout.length]
      : LAYOUTS[layout](random, index / count);
    if (isImported)
      return buildObservation({
        id: newId(),
        type: "tree",
        lat,
        lon,
        attributes: attributes.tree(),
        cells: Object.values(keptColumns).map((cell) => cell(index)),
        sourceFile: "trees.csv",
        createdAt: survey.createdAt,
      });
    const capturedAt = new Date(
      START + index * 40_000 + Math.floor(random() * 9000),
    ).toISOString();
    const fix = {
      lat,
      lon,
      accuracyM: tenths(3, random() < 0.1 ? 60 : 14),
      altitude: tenths(15, 40),
      altitudeAccuracyM: 6,
      altitudeDatum: "ellipsoid",
      mocked: false,
    };
    const review = {
      verified: random() < 0.4,
      verifiedAt: capturedAt,
      note: random() < 0.2 ? pick(...NOTES) : null,
    };
    return buildObservation({
      id: newId(),

      type,
      capturedAt,
      tzOffsetMin: 60,
      attributes: attributes[type](),
      ...fix,
      ...review,
      photos: withPhotos ? { [derivedId(index, 0, 0, 0)]: capturedAt } : null,
    });
  });
  return { survey, observations };
}

/** Types with no required field. */
const sampleTypes = (length) =>
  Array.from({ length }, (_, index) => ({
    ...typeFromEditable(
      {
        ...BLANK_TYPE,
        name: `Theme ${index}`,
        fields: [{ label: "Count", kind: "number" }],
      },
      { types: [] },
    ),
    updatedAt: new Date(START).toISOString(),
  }));

/** Puts a survey in the store as restoring a backup of it would. */
export async function addSurvey(
  store,
  { survey, observations = [], types = [], ...rest },
) {
  const surveys = [
    { survey, count: observations.length, batches: () => [observations] },
  ];
  const backup = { kind: "backup", name: "sample", surveys, types, ...rest };
  (
    await store.dispatch(stageImport({ sources: [backup] }, createProgress()))
  ).commit();
}

export async function storeSample(
  storage,
  count,
  { ownTypes = 0, copies = 1, isShuffled, isRepeat, ...options } = {},
) {
  const store = await openStore(storage);
  const { survey, observations: made } = sampleSurvey(count, options);
  const observations = isRepeat
    ? made.map((each) => asEarlierVisit(each, "Last year"))
    : made;
  for (let copy = 0; copy < copies; copy++) {
    await addSurvey(store, {
      survey:
        copy === 0
          ? survey
          : { ...survey, id: uuid.v4(), name: `Sample survey ${copy + 1}` },
      // As if merged from thirty files.
      observations: isShuffled
        ? sortedBy(observations, (_, index) => index % 30)
        : observations,
      types: sampleTypes(ownTypes),
    });
  }
}
