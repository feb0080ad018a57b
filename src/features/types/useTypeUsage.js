import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "react-redux";

import { attributesEntered } from "../../catalog/observationForm";
import { storedByType } from "../../catalog/tally";
import { usageElsewhere, usageIn } from "../../catalog/typeRevision";
import { useServices } from "../../context/ServicesContext";
import { useTask } from "../../hooks/useTask";
import { selectTally } from "../../redux/observationSelectors";
import { readSurvey } from "../../redux/surveyLoading";
import { selectTypes } from "../../redux/typesSlice";
import { sumOf } from "../../utils/collections";
import { stepOf } from "../../utils/progress";

/**
 * As the screen opened: every type, the stored one with this key and its count of observations.
 * `usage` is what they and any drafts hold, and is null until `task` has read the surveys that have any.
 */
export function useTypeUsage(key) {
  const store = useStore();
  const task = useTask();
  const [found] = useState(() => {
    const state = store.getState();
    const types = selectTypes(state);
    const countIn = (id) => storedByType(selectTally(state, id))[key] ?? 0;
    const surveyIds = Object.keys(state.surveys).filter(countIn);
    return {
      types,
      stored: types.find((type) => type.key === key),
      surveyIds,
      count: sumOf(surveyIds, countIn),
    };
  });
  const { drafts } = useServices();
  const unstoredUsage = () =>
    usageIn(
      (found.stored ? drafts.all() : [])
        .flatMap(({ values, pending }) => [values, pending?.values ?? {}])
        .map((values) => ({
          attributes: attributesEntered(found.stored, values),
        })),
      usageElsewhere(found.stored),
    );
  const [usage, setUsage] = useState(() =>
    found.count === 0 ? unstoredUsage() : null,
  );

  const read = useEffectEvent(() =>
    task.start(async (step) => {
      const progress = step(t`Looking at what is recorded`);
      const all = unstoredUsage();
      const visit = ({ entries }) =>
        usageIn(
          entries.filter(({ type }) => type === key),
          all,
        );
      for (const [index, id] of found.surveyIds.entries())
        await store.dispatch(
          readSurvey(
            id,
            visit,
            stepOf(progress, index, found.surveyIds.length),
          ),
        );
      setUsage(all);
    }),
  );
  useEffect(() => {
    if (found.count > 0) read();
  }, [found]);

  return { ...found, usage, task };
}
