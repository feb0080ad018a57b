import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { BUILT_IN_TYPES } from "../../src/catalog/builtInTypes";
import { surveyColumns } from "../../src/catalog/columns";
import { buildObservation } from "../../src/catalog/observation";
import { exportFile } from "../../src/formats/exportFile";
import { proposeMapping } from "../../src/formats/mapping";
import { readTable } from "../../src/formats/readTable";
import { planImport, plannedObservations } from "../../src/merge/planImport";
import { dataMerged } from "../../src/redux/dataMerged";
import { selectObservations } from "../../src/redux/observationSelectors";
import { openStore } from "../../src/redux/store";
import { keyedBy } from "../../src/utils/collections";

export const [BRIGHTNESS, TREE, SIDEWALK] = BUILT_IN_TYPES;
export const NOON = "2026-06-01T12:00:00.000Z";

export const idOf = (number) =>
  `${(number % 16).toString(16)}0000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

export const SURVEY = {
  id: idOf(0),
  name: "Park transect",
  notes: null,
  createdAt: NOON,
  updatedAt: NOON,
};

/** A whole observation of a type, with the attributes not given left blank. */
export const observation = (number, type, attributes, parts) =>
  buildObservation(
    {
      id: idOf(number),
      sessionId: SURVEY.id,
      type: type.key,
      lat: 51.5,
      lon: -0.12,
      accuracyM: 8,
      capturedAt: NOON,
      tzOffsetMin: 60,
      attributes: {
        ...Object.fromEntries(type.fields.map(({ key }) => [key, null])),
        ...attributes,
      },
      ...parts,
    },
    NOON,
  );

export const tree = (number, parts) =>
  observation(number, TREE, { condition: "good" }, parts);

export async function storeWith(changes, storage = createMemoryStorage()) {
  const store = await openStore(storage);
  store.dispatch(dataMerged({ sessions: [SURVEY], ...changes }));
  return store;
}

/** All that a user has stored, without the paging. */
export const contentsOf = (state) => ({
  sessions: state.sessions,
  settings: state.settings,
  types: state.types,
  observations: Object.fromEntries(
    Object.keys(state.sessions).map((id) => [
      id,
      keyedBy(selectObservations(state, id), "id"),
    ]),
  ),
});

export const textOf = ({ pieces }) =>
  [...pieces].map(([text]) => text).join("");

export function finish(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

export const exportText = (
  observations,
  formatKey,
  { types = BUILT_IN_TYPES, withDetails, session = SURVEY } = {},
) =>
  textOf(
    exportFile({
      session,
      observations,
      formatKey,
      columns: surveyColumns(observations, types, { withDetails }),
    }),
  );

/** Plans an import with the proposed mapping, changed by `answers`. */
export function importText(
  text,
  {
    existing = [],
    types = BUILT_IN_TYPES,
    name = "trees.csv",
    ...answers
  } = {},
) {
  const table = readTable(new TextDecoder().decode(Buffer.from(text)), name);
  const mapping = { ...proposeMapping(table, types), ...answers };
  const plan = finish(
    planImport([{ table, mapping }], { sessionId: SURVEY.id, existing, types }),
  );
  return {
    ...plan,
    table,
    mapping,
    report: plan.reports[0],
    observations: plannedObservations(plan, SURVEY.name, true),
  };
}

export const pickedFile = (name, contents) => ({
  name,
  size: contents.length,
  bytes: async () => Buffer.from(contents),
});
