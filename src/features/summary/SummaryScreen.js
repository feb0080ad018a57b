import { t } from "@lingui/core/macro";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { BlankState } from "../../../components/BlankState";
import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { GRADE_WORDS } from "../../../components/wording/observations";
import { summarise, withoutNotFound } from "../../analysis/statistics";
import { useActiveFilters } from "../../hooks/useActiveFilters";
import { labelled } from "../../language/punctuation";
import { grouped } from "../../language/shownNumbers";
import { selectTally } from "../../redux/observationSelectors";
import { selectSettings } from "../../redux/settingsSlice";
import { selectSurvey } from "../../redux/surveysSlice";
import { selectTypes } from "../../redux/typesSlice";
import { selectMatching } from "../../redux/viewSelectors";
import { ChangeCard } from "./ChangeCard";
import { CountBars } from "./CountBars";
import { FieldSummary } from "./FieldSummary";
import { Figures, spreadFigures } from "./Figures";
import { GroupsCard } from "./GroupsCard";

function AccuracyCard({ accuracy: { spread, grades, unknown }, limits }) {
  const ranges = {
    green: t`up to ${limits.greenM} m`,
    amber: t`up to ${limits.amberM} m`,
    red: t`above ${limits.amberM} m`,
  };
  const classes = Object.entries(grades).map(([tone, count]) => ({
    label: `${GRADE_WORDS[tone]}, ${ranges[tone]}`,
    count,
    tone,
  }));
  return (
    <Card title={t`Accuracy (m)`}>
      {spread && <Figures figures={spreadFigures(spread)} />}
      <CountBars
        classes={
          unknown > 0
            ? [...classes, { label: t`Unknown`, count: unknown, tone: "muted" }]
            : classes
        }
      />
    </Card>
  );
}

export function SummaryScreen({ route }) {
  const { surveyId } = route.params;
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const tally = useSelector((state) => selectTally(state, surveyId));
  const observations = useSelector((state) => selectMatching(state, surveyId));
  const types = useSelector(selectTypes);
  const limits = useSelector(selectSettings);
  const summary = useMemo(
    () => summarise(withoutNotFound(observations), types, limits),
    [observations, types, limits],
  );
  const { total, verified } = summary;
  const filters = useActiveFilters();

  return (
    <Screen
      title={t`Summary`}
      subtitle={survey.name}
      fixed={observations.length === 0}
    >
      {observations.length === 0 ? (
        <BlankState
          icon="chart-box-outline"
          title={t`Nothing to summarise`}
          text={t`Add observations, or clear the survey's filters.`}
        />
      ) : (
        <>
          <Card
            title={
              observations.length < tally.total
                ? t`Filtered: ${grouped(observations.length)} of ${grouped(tally.total)}`
                : t`Whole survey`
            }
          >
            {filters.length > 0 && (
              <Text tone="muted">
                {filters.map(({ label }) => label).join(" · ")}
              </Text>
            )}
            <Figures
              figures={{
                [t`Observations`]: grouped(total),
                [t`Verified`]: grouped(verified),
                [t`Unverified`]: grouped(total - verified),
              }}
            />
            {total < observations.length && (
              <Fact
                label={t`Not found, and left out of the figures`}
                text={grouped(observations.length - total)}
              />
            )}
          </Card>
          {tally.earlierByType && (
            <ChangeCard surveyId={surveyId} observations={observations} />
          )}
          <GroupsCard survey={survey} observations={observations} />
          <AccuracyCard accuracy={summary.accuracy} limits={limits} />
          {summary.types.map(({ type, count, sections }) => (
            <Card key={type.key} title={labelled(type.name, grouped(count))}>
              {sections.map((section, index) => (
                <FieldSummary key={index} section={section} />
              ))}
            </Card>
          ))}
        </>
      )}
    </Screen>
  );
}
