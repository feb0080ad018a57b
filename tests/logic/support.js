import { errorText } from "../../components/wording/errors";
import { addSurvey } from "../../dev/sampleData";
import { createFakeAttachments } from "../../dev/standIns/attachments";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { createMemorySqlite } from "../../dev/standIns/sqlite";
import { BUILT_IN_TYPES } from "../../src/catalog/builtInTypes";
import { buildObservation } from "../../src/catalog/observation";
import { newSurvey } from "../../src/catalog/survey";
import { typeFromEditable } from "../../src/features/types/editableType";
import { BLANK_TYPE } from "../../src/features/types/starters";
import { exportFile } from "../../src/formats/exportFile";
import { proposeMapping } from "../../src/formats/mapping/proposeMapping";
import { isOpen, questionsOf } from "../../src/formats/mapping/questions";
import { readFile } from "../../src/formats/readFile";
import { choiceFor } from "../../src/merge/differences";
import { stageImport } from "../../src/redux/importing";
import {
  captureObservation,
  deleteObservations,
  setVerified,
} from "../../src/redux/observationChanges";
import {
  selectIsLoaded,
  selectObservation,
  selectObservations,
} from "../../src/redux/observationSelectors";
import { backupFile, surveyFile } from "../../src/redux/ownFiles";
import { openStore } from "../../src/redux/store";
import {
  closeSurvey,
  openSurvey,
  readSurvey,
} from "../../src/redux/surveyLoading";
import { selectTypes } from "../../src/redux/typesSlice";
import { keyedBy } from "../../src/utils/collections";

export const [BRIGHTNESS, TREE, SIDEWALK] = BUILT_IN_TYPES;
export const NOON = "2026-06-01T12:00:00.000Z";

export const idOf = (number) =>
  `${(number % 16).toString(16)}0000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

export const SURVEY = newSurvey(idOf(0), "Park transect", NOON);

export const sqlite = createMemorySqlite(() => require("sql.js")());

export const noProgress = async () => {};

export const observation = (number, type, attributes = {}, fields = {}) =>
  buildObservation({
    id: idOf(number),
    type: type.key,
    lat: 51.5,
    lon: -0.12,
    accuracyM: 8,
    capturedAt: NOON,
    createdAt: NOON,
    tzOffsetMin: 60,
    attributes,
    ...fields,
  });

export const tree = (number, fields) =>
  observation(number, TREE, { condition: "good" }, fields);

export const trees = (count) =>
  Array.from({ length: count }, (_, index) => tree(index + 1));

/** The action that captures tree `number` in SURVEY. */
export const capture = (number) =>
  captureObservation({
    surveyId: SURVEY.id,
    id: idOf(number),
    type: "tree",
    attributes: {},
    place: tree(number),
  });

/** A user's type, as the editor would make it. */
export const ownType = (editable, types = BUILT_IN_TYPES) =>
  JSON.parse(
    JSON.stringify({
      ...typeFromEditable({ ...BLANK_TYPE, ...editable }, { types }),
      updatedAt: NOON,
    }),
  );

export function pickedFile(name, contents) {
  const bytes = Buffer.from(contents);
  return {
    name,
    bytes,
    size: bytes.length,
    read: async (offset, length) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

/** A file that the app writes, as one that it can read. */
export async function written(parts) {
  const [{ name, write }] = [await parts].flat();
  const pieces = [];
  await write((data) => pieces.push(Buffer.from(data)), noProgress);
  return pickedFile(name, Buffer.concat(pieces));
}

/** What the user is told when this work fails. */
export const messageOf = (work) =>
  work.then(() => "It did not fail", errorText);

/** Stages an import as a user would who takes one side for each of these groups of differences. */
export const stageTaking = (sides, options) => async (dispatch) => {
  const proposed = await dispatch(stageImport(options, noProgress));
  const asked = proposed.differences.filter(({ group }) => sides[group]);
  if (asked.length === 0) return proposed;
  proposed.discard();
  const choices = Object.fromEntries(
    asked.map((each) => [each.key, choiceFor(each, sides[each.group])]),
  );
  return dispatch(stageImport({ ...options, choices }, noProgress));
};

/** The app on one phone, without its screens. */
export class Phone {
  static async open(storage = createMemoryStorage()) {
    return Object.assign(new Phone(), {
      storage,
      store: await openStore(storage, noProgress),
    });
  }

  /** A phone that has SURVEY, loaded. */
  static async with(contents, storage) {
    const phone = await Phone.open(storage);
    await addSurvey(phone.store, { survey: SURVEY, ...contents });
    await phone.observations(contents?.survey?.id);
    return phone;
  }

  get state() {
    return this.store.getState();
  }

  dispatch = (action) => this.store.dispatch(action);

  restarted = () => Phone.open(this.storage);

  async observations(surveyId = SURVEY.id) {
    if (!selectIsLoaded(this.state, surveyId)) this.dispatch(closeSurvey());
    await this.dispatch(openSurvey(surveyId));
    return selectObservations(this.state, surveyId);
  }

  /** Does one of the observation actions to observation `number` of SURVEY. */
  async change(action, number, values) {
    await this.observations();
    this.dispatch(
      action({
        surveyId: SURVEY.id,
        ...([setVerified, deleteObservations].includes(action)
          ? { ids: [idOf(number)] }
          : { id: idOf(number) }),
        ...values,
      }),
    );
    return selectObservation(this.state, SURVEY.id, idOf(number));
  }

  /** All that the user has stored. */
  async contents() {
    const observations = {};
    for (const id in this.state.surveys)
      observations[id] = keyedBy(await this.observations(id), "id");
    const { surveys, types, settings, phone } = this.state;
    return { surveys, types, settings, phone, observations };
  }

  attachments = createFakeAttachments({});
  tools = () => ({ attachments: this.attachments, progress: noProgress });

  backup = () => written(this.dispatch(backupFile(this.tools())));

  share = async (name) => ({
    ...(await written(
      this.dispatch(
        surveyFile(SURVEY.id, Object.keys(this.state.types), this.tools()),
      ),
    )),
    ...(name && { name }),
  });

  async export(
    formatKey = "csv",
    { surveyId = SURVEY.id, withDetails, name } = {},
  ) {
    const observations = await this.observations(surveyId);
    const file = exportFile({
      survey: this.state.surveys[surveyId],
      types: selectTypes(this.state),
      observations,
      chosen: observations,
      sqlite,
      formatKey,
      withDetails,
    });
    return written({ ...file, name: name ?? file.name });
  }

  /** Plans an import with the proposed mappings, with `changes` and the coordinate `system`. */
  async plan(
    files,
    {
      surveyId = SURVEY.id,
      choices,
      sides,
      sameIds,
      progress = noProgress,
      system,
      ...changes
    } = {},
  ) {
    const sources = [];
    for (const file of [files].flat()) {
      const table = await readFile({ ...file, sqlite }, noProgress);
      if (table.kind !== "table") sources.push(table);
      else {
        const mapping = {
          ...proposeMapping(table, selectTypes(this.state)),
          ...changes,
        };
        if (system) mapping.position.system = system;
        sources.push({ kind: "table", name: file.name, table, mapping });
      }
    }
    const plan = await this.dispatch(
      sides
        ? stageTaking(sides, { sources, surveyId })
        : stageImport({ sources, surveyId, choices, sameIds }, progress),
    );
    return {
      ...plan,
      report: plan.reports[0],
      table: sources[0].table,
      mapping: sources[0].mapping,
      asked:
        sources[0].table &&
        questionsOf(
          sources[0].table,
          { ...sources[0].mapping, answers: {} },
          selectTypes(this.state),
        )
          .filter(isOpen)
          .map(({ key }) => key),
    };
  }

  async import(files, options) {
    const plan = await this.plan(files, options);
    plan.commit({ name: SURVEY.name });
    return plan;
  }
}

export async function exportText(
  observations,
  formatKey,
  { types = BUILT_IN_TYPES, survey = SURVEY, withDetails } = {},
) {
  const file = await written(
    exportFile({
      survey,
      types,
      observations,
      chosen: observations,
      formatKey,
      withDetails,
    }),
  );
  return file.bytes.toString();
}

/** An observation's kept cells by their headings. */
export const keptCells = ({ cells = [] }, { headings }) =>
  Object.fromEntries(
    cells.flatMap((cell, index) =>
      cell ? [[headings[index].name, cell]] : [],
    ),
  );

/** Imports a text into a survey that has the `existing` observations. Those it then has are given, each with its `kept` cells. */
export async function importText(
  text,
  {
    existing = [],
    survey = SURVEY,
    types = [],
    name = "trees.csv",
    read,
    ...options
  } = {},
) {
  const phone = await Phone.with({
    survey,
    observations: existing,
    types: types.filter(({ builtIn }) => !builtIn),
  });
  const plan = await phone.import(
    { ...pickedFile(name, text), ...read },
    options,
  );
  const stored = [];
  await phone.dispatch(
    readSurvey(SURVEY.id, ({ entries }) => stored.push(...entries), noProgress),
  );
  const observations = stored.map((each) => ({
    ...each,
    kept: keptCells(each, phone.state.surveys[SURVEY.id]),
  }));
  return { ...plan, phone, observations };
}
