import { t } from "@lingui/core/macro";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { shallowEqual, useStore } from "react-redux";

import { storedByType } from "../../catalog/tally";
import { usageElsewhere, usageIn } from "../../catalog/typeRevision";
import { useTask } from "../../hooks/useTask";
import { selectTally } from "../../redux/observationSelectors";
import { readSurvey } from "../../redux/surveyLoading";
import { selectTypes } from "../../redux/typesSlice";
import { sumOf } from "../../utils/collections";
import { stepOf } from "../../utils/progress";

function typeIn(state, key) {
  const types = selectTypes(state);
  const countIn = (id) => storedByType(selectTally(state, id))[key] ?? 0;
  const surveyIds = Object.keys(state.surveys).filter(countIn);
  return {
    types,
    stored: types.find((type) => type.key === key),
    surveyIds,
    // Any change to a survey's observations gives it a new tally.
    tallies: surveyIds.map((id) => selectTally(state, id)),
    count: sumOf(surveyIds, countIn),
  };
}

/**
 * Every type and, as the screen opened, the stored one with this key and its count of observations.
 * `usage` is what they hold, and is null until `task` has read the surveys that have any.
 * It `isOutdated` if they were changed while the screen was covered, as by a file opened over it.
 */
export function useTypeUsage(key) {
  const store = useStore();
  const task = useTask();
  const [found] = useState(() => typeIn(store.getState(), key));
  const [latest, setLatest] = useState(found);
  useFocusEffect(
    useCallback(() => setLatest(typeIn(store.getState(), key)), [store, key]),
  );
  const [usage, setUsage] = useState(
    found.count === 0 ? usageElsewhere(found.stored) : null,
  );

  const read = useEffectEvent(() =>
    task.start(async (step) => {
      const progress = step(t`Looking at what is recorded`);
      const all = usageElsewhere(found.stored);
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

  const isOutdated =
    latest.stored !== found.stored ||
    !shallowEqual(latest.tallies, found.tallies);
  return { ...found, types: latest.types, isOutdated, usage, task };
}
