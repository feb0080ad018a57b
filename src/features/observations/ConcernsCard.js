import { t } from "@lingui/core/macro";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { Notice } from "../../../components/Notice";
import { concernText } from "../../../components/wording/observations";
import { concernFinder } from "../../analysis/concerns";
import { useFocusedSelector } from "../../hooks/useFocusedSelector";
import { selectObservations } from "../../redux/observationSelectors";
import { selectSettings } from "../../redux/settingsSlice";
import { selectTypesByKey } from "../../redux/typesSlice";
import { ObservationCard } from "./ObservationCard";

/** Why an observation needs a look, if it does, with its twin if it is a duplicate. */
export function ConcernsCard({ surveyId, observation, onOpen }) {
  const observations = useFocusedSelector((state) =>
    selectObservations(state, surveyId),
  );
  const typesByKey = useSelector(selectTypesByKey);
  const limits = useSelector(selectSettings);
  const concerns = useMemo(
    () =>
      observation.verified
        ? []
        : concernFinder(
            observations ?? [],
            typesByKey,
            limits,
            observation,
          )(observation),
    [observations, typesByKey, limits, observation],
  );
  if (concerns.length === 0) return null;
  const { twin } = concerns.find((concern) => concern.twin) ?? {};
  return (
    <>
      <Notice
        tone="amber"
        title={concerns.map(concernText).join(", ")}
        text={
          twin
            ? t`It repeats the observation below. Delete it, or verify it if both are right.`
            : t`Correct it, or verify it if it is right.`
        }
      />
      {twin && (
        <ObservationCard
          surveyId={surveyId}
          observation={twin}
          onPress={onOpen}
        />
      )}
    </>
  );
}
