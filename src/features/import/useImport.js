import { useState } from "react";
import { useStore } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { needsQuestions, proposeMapping } from "../../formats/mapping";
import { readTable } from "../../formats/readTable";
import { readText } from "../../formats/textFiles";
import { useTask } from "../../hooks/useTask";
import { planImport, plannedObservations } from "../../merge/planImport";
import { dataMerged } from "../../redux/dataMerged";
import { selectObservations } from "../../redux/observationSelectors";
import { selectSession } from "../../redux/sessionsSlice";
import { selectTypes } from "../../redux/typesSlice";
import { newId } from "../../utils/ids";
import { claimName } from "../../utils/text";
import { utcNow } from "../../utils/time";

const UNREADABLE = "The file could not be read. Nothing was imported.";

/** The steps of an import: choose files, settle each one's mapping, review the plan, store it. */
export function useImport(initialSessionId) {
  const { files } = useServices();
  const store = useStore();
  const task = useTask();
  const [newSessionId] = useState(newId);
  const [state, setState] = useState({
    sources: [],
    sessionId: initialSessionId ?? newSessionId,
    plan: null,
    result: null,
  });

  async function advance(slice, sources, sessionId = state.sessionId) {
    let plan = null;
    if (sources.every((source) => source.isSettled)) {
      const survey = {
        sessionId,
        existing: selectObservations(store.getState(), sessionId),
        types: selectTypes(store.getState()),
      };
      plan = await slice("Checking the rows", planImport(sources, survey));
    }
    setState({ sources, sessionId, plan, result: null });
  }

  const choose = () =>
    task.start(async ({ slice, step }) => {
      const sources = [];
      const names = new Set();
      for (const file of await files.pick({ multiple: true })) {
        await step(`Reading ${file.name}`, async () => {
          // Two students can export the same survey name in the same minute.
          const table = readTable(
            await readText(file),
            claimName(file.name, names, " #"),
          );
          const mapping = proposeMapping(table, selectTypes(store.getState()));
          sources.push({
            table,
            mapping,
            isSettled: !needsQuestions(table, mapping),
          });
        });
      }
      if (sources.length > 0) await advance(slice, sources);
    }, UNREADABLE);

  const unsettled = state.sources.find((source) => !source.isSettled);

  function settle(mapping) {
    const sources = state.sources.map((source) =>
      source === unsettled ? { ...source, mapping, isSettled: true } : source,
    );
    task.start(({ slice }) => advance(slice, sources), UNREADABLE);
  }

  const commit = ({ name, filesWin }) =>
    task.start(async ({ step }) => {
      const { sessionId, plan } = state;
      const now = utcNow();
      const session = selectSession(store.getState(), sessionId) ?? {
        id: sessionId,
        name,
        notes: null,
        createdAt: now,
        updatedAt: now,
      };
      await step("Saving", () =>
        store.dispatch(
          dataMerged({
            sessions: [session],
            observations: plannedObservations(plan, session.name, filesWin),
          }),
        ),
      );
      setState({
        ...state,
        result: {
          name: session.name,
          added: plan.added.length,
          updated: filesWin ? plan.changed.length : 0,
        },
      });
    }, "Nothing was imported: storage is full or unavailable.");

  return {
    ...state,
    task,
    unsettled,
    newSessionId,
    choose,
    settle,
    commit,
    setDestination: (sessionId) =>
      task.start(
        ({ slice }) => advance(slice, state.sources, sessionId),
        UNREADABLE,
      ),
    reopen: () =>
      setState({
        ...state,
        plan: null,
        sources: state.sources.map((source) => ({
          ...source,
          isSettled: !needsQuestions(source.table, source.mapping),
        })),
      }),
  };
}
