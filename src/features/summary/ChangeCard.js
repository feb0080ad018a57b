import { t } from "@lingui/core/macro";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { summariseChange } from "../../analysis/change";
import { grouped } from "../../language/shownNumbers";
import { selectPlaces } from "../../redux/observationSelectors";
import {
  selectMatchingPlaces,
  selectSurveyTypes,
} from "../../redux/viewSelectors";
import { FieldSummary } from "./FieldSummary";

export function ChangeCard({ surveyId, observations }) {
  const places = useSelector((state) => selectPlaces(state, surveyId));
  const types = useSelector((state) => selectSurveyTypes(state, surveyId));
  const toDo = useSelector(
    (state) => selectMatchingPlaces(state, surveyId).length,
  );
  const { counts, sections } = useMemo(
    () => summariseChange(observations, types, places),
    [observations, types, places],
  );
  return (
    <Card title={t({ message: "Change", context: "noun" })}>
      <Fact label={t`Visited and found`} text={grouped(counts.found)} />
      <Fact label={t`Not found`} text={grouped(counts.not_found)} />
      <Fact label={t`New`} text={grouped(counts.new)} />
      <Fact label={t`Still to do`} text={grouped(toDo)} />
      {sections.map((section, index) => (
        <FieldSummary key={index} section={section} />
      ))}
    </Card>
  );
}
