import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStore } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { needsQuestions, proposeMapping } from "../../formats/mapping";
import { readFile } from "../../formats/readFile";
import { checkSize } from "../../formats/streams";
import { useTask } from "../../hooks/useTask";
import { findSurveyHolding, stageImport } from "../../redux/importing";
import { selectSurvey } from "../../redux/surveysSlice";
import { selectTypes } from "../../redux/typesSlice";
import { newId } from "../../utils/ids";
import { claimName } from "../../utils/text";

const NOT_IMPORTED = "Nothing was imported";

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
  const { files } = useServices();
  const store = useStore();
  const task = useTask();
  const [state, setState] = useState({ sources: [], plan: null, result: null });
  const staged = useRef(null);

  function discard() {
    staged.current?.discard();
    staged.current = null;
  }

  async function stage({ sources, surveyId }, choices, progress) {
    discard();
    staged.current = await store.dispatch(
      stageImport({ sources, surveyId, choices }, progress),
    );
    return staged.current;
  }

  async function advance(step, next) {
    const isSettled = next.sources.every((source) => source.isSettled);
    setState({
      ...next,
      plan: isSettled ? await stage(next, {}, step("Checking the rows")) : null,
      result: null,
    });
  }

  async function readSource(picked, progress) {
    const contents = await readFile(await files.open(picked), progress);
    const { name, modifiedAt } = picked;
    if (contents.kind !== "table")
      return { ...contents, modifiedAt, isSettled: true };
    const mapping = proposeMapping(contents, selectTypes(store.getState()));
    return {
      kind: "table",
      name,
      modifiedAt,
      table: contents,
      mapping,
      isSettled: !needsQuestions(contents, mapping),
    };
  }

  const choose = (given) =>
    task.start(async (step) => {
      const picked = given ?? (await files.pick({ multiple: true }));
      if (picked.length === 0) return;
      picked.forEach((file) => checkSize(file));
      const sources = [];
      // Two students can export the same survey name in the same minute.
      const names = new Set();
      for (const file of picked)
        sources.push(
          await readSource(
            { ...file, name: claimName(file.name, names, " #") },
            step(`Reading ${file.name}`),
          ),
        );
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
            findSurveyHolding(ownTable, step("Looking for its survey")),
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
          : await stage(state, choices, step("Saving"));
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
          text: "Your choices bring up more differences. Look them over, and press again.",
        };
      }
      plan.commit(answers);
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
        sources: state.sources.map((source) =>
          source === unsettled
            ? { ...source, mapping, isSettled: true }
            : source,
        ),
      }),
    setDestination: (surveyId) => update({ surveyId }),
    reopen() {
      discard();
      setState({
        ...state,
        plan: null,
        sources: state.sources.map((source) => ({
          ...source,
          isSettled:
            !source.table || !needsQuestions(source.table, source.mapping),
        })),
      });
    },
  };
}
