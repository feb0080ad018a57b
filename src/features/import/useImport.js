import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { proposeMapping } from "../../formats/mapping/proposeMapping";
import { needsQuestions } from "../../formats/mapping/questions";
import { readFile } from "../../formats/readFile";
import { checkSize } from "../../formats/streams";
import { useTask } from "../../hooks/useTask";
import {
  commitWithPhotos,
  countNewPhotos,
  findSurveyHolding,
  stageImport,
} from "../../redux/importing";
import { selectSurvey } from "../../redux/surveysSlice";
import { selectTypes } from "../../redux/typesSlice";
import { isEqual, spliced } from "../../utils/collections";
import { newId } from "../../utils/ids";
import { claimName } from "../../utils/text";

const NOT_IMPORTED = t`Nothing was imported`;

const replaced = (items, old, next) => spliced(items, items.indexOf(old), next);

/** The id that the shared surveys among these sources have, if they are all copies of one. */
function sharedSurveyId(sources) {
  const ids = new Set(
    sources
      .filter(({ kind }) => kind === "survey")
      .flatMap(({ surveys }) => surveys.map(({ survey }) => survey.id)),
  );
  return ids.size === 1 ? [...ids][0] : undefined;
}

export const isOverruled = ({ differences }, choices) =>
  differences.some(
    ({ key, proposed }) => (choices[key] ?? proposed) !== proposed,
  );

/** The steps of an import: choose files, settle each table's mapping, review the plan, store it. */
export function useImport({ surveyId: initialSurveyId, picked: initialFiles }) {
  const services = useServices();
  const { files, sqlite } = services;
  const store = useStore();
  const task = useTask();
  const [state, setState] = useState({ sources: [], plan: null, result: null });
  const staged = useRef(null);

  function discard() {
    staged.current?.discard();
    staged.current = null;
  }

  async function stage({ sources, surveyId, sameIds }, choices, progress) {
    discard();
    staged.current = await store.dispatch(
      stageImport({ sources, surveyId, sameIds, choices }, progress),
    );
    staged.current.newPhotos = await countNewPhotos(services, staged.current);
    return staged.current;
  }

  async function advance(step, next) {
    const isSettled = next.sources.every((source) => source.isSettled);
    try {
      setState({
        ...next,
        plan: isSettled
          ? await stage(next, {}, step(t`Checking the rows`))
          : null,
        result: null,
      });
    } catch (error) {
      // The first letter or date that tells may come long after the sample.
      const { code, values } = error;
      const failed =
        ["wrongEncoding", "otherOrder"].includes(code) &&
        next.sources.find(({ name, table }) => table && name === values.name);
      if (!failed) throw error;
      const reopen = (changes) =>
        setState({
          ...next,
          plan: null,
          sources: replaced(next.sources, failed, {
            ...failed,
            ...changes,
            isSettled: false,
          }),
        });
      if (code === "wrongEncoding") return reopen({ error });
      const lateDates = [...(failed.table.lateDates ?? []), values.text];
      reopen({ table: { ...failed.table, lateDates } });
      throw error;
    }
  }

  const needsUser = ({ table, mapping }) =>
    needsQuestions(table, mapping, selectTypes(store.getState()));

  /** `earlier` is the same file as it was last read. Its mapping stands if the columns are the same. */
  async function readSource(file, progress, earlier) {
    const { name, modifiedAt } = file;
    try {
      const table = await readFile(file, progress);
      if (table.kind !== "table")
        return { ...table, modifiedAt, isSettled: true };
      const mapping =
        isEqual(earlier?.table?.headers, table.headers) &&
        earlier.table.system === table.system
          ? earlier.mapping
          : proposeMapping(table, selectTypes(store.getState()));
      return {
        kind: "table",
        name,
        modifiedAt,
        file,
        table,
        mapping,
        isSettled: !needsUser({ table, mapping }),
      };
    } catch (error) {
      if (error.code !== "wrongEncoding") throw error;
      return { kind: "table", name, modifiedAt, file, error };
    }
  }

  const choose = (given) =>
    task.start(async (step) => {
      const picked = given ?? (await files.pick({ multiple: true }));
      if (picked.length === 0) return;
      picked.forEach((file) => checkSize(file));
      const sources = [];
      // Two students can export the same survey name in the same minute.
      const names = new Set();
      for (const each of picked) {
        const progress = step(t`Reading ${each.name}`);
        const file = await files.open(each);
        sources.push(
          await readSource(
            { ...file, name: claimName(file.name, names, " #"), sqlite },
            progress,
          ),
        );
      }
      const isHere = (id) => Boolean(selectSurvey(store.getState(), id));
      const sharedId = sharedSurveyId(sources);
      // Among several surveys, copies of one that is here merge into it, and the rest go where the user picks.
      for (const source of sources)
        source.isHome =
          !initialSurveyId && !sharedId && isHere(sharedSurveyId([source]));
      const newSurveyId = sharedId && !isHere(sharedId) ? sharedId : newId();
      const ownTable = sources.find(({ mapping }) => mapping?.isOwn);
      const surveyId =
        initialSurveyId ??
        sharedId ??
        (ownTable &&
          (await store.dispatch(
            findSurveyHolding(ownTable, step(t`Looking for its survey`)),
          )));
      await advance(step, {
        sources,
        newSurveyId,
        surveyId: surveyId ?? newSurveyId,
      });
    }, NOT_IMPORTED);

  const begin = useEffectEvent(() => initialFiles && choose(initialFiles));
  useEffect(() => {
    begin();
    return discard;
  }, []);

  const update = (changes) =>
    task.start((step) => advance(step, { ...state, ...changes }), NOT_IMPORTED);
  const unsettled = state.sources.find((source) => !source.isSettled);

  const commit = ({ choices, ...answers }) =>
    task.start(async (step) => {
      const plan =
        !isOverruled(state.plan, choices) && staged.current === state.plan
          ? state.plan
          : await stage(state, choices, step(t`Saving`));
      // A choice can bring up a difference that the proposals did not. None is settled unseen.
      const shown = new Set(state.plan.differences.map(({ key }) => key));
      const unseen = plan.differences.filter(({ key }) => !shown.has(key));
      if (unseen.length > 0) {
        setState({
          ...state,
          plan: {
            ...state.plan,
            differences: [...state.plan.differences, ...unseen],
          },
        });
        return {
          tone: "amber",
          text: t`Your choices bring up more differences. Look them over, and press again.`,
        };
      }
      await commitWithPhotos(services, plan, answers, step(t`Saving`));
      setState({ ...state, result: plan });
    }, NOT_IMPORTED);

  return {
    ...state,
    task,
    unsettled,
    /** Whether any of it goes to the one survey that the user picks. */
    hasDestination: state.sources.some(
      ({ kind, isHome }) => kind === "table" || (kind === "survey" && !isHome),
    ),
    choose: () => choose(),
    commit,
    settle: (mapping) =>
      update({
        sources: replaced(state.sources, unsettled, {
          ...unsettled,
          mapping,
          isSettled: true,
        }),
      }),
    reread: (options) =>
      task.start(async (step) => {
        const source = await readSource(
          { ...unsettled.file, ...options },
          step(t`Reading ${unsettled.name}`),
          unsettled,
        );
        await advance(step, {
          ...state,
          sources: replaced(state.sources, unsettled, source),
        });
      }, NOT_IMPORTED),
    setDestination: (surveyId) => update({ surveyId, sameIds: undefined }),
    setSameIds: (sameIds) => update({ sameIds }),
    reopen() {
      discard();
      setState({
        ...state,
        plan: null,
        sources: state.sources.map((source) => ({
          ...source,
          isSettled: !source.table || !needsUser(source),
        })),
      });
    },
  };
}
