import { plural, t } from "@lingui/core/macro";
import { FormikProvider } from "formik";
import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { object } from "yup";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Choices } from "../../../components/Choices";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { SaveBar } from "../../../components/forms/SaveBar";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { fieldRule } from "../../catalog/entryRules";
import { OBSERVER } from "../../catalog/settings";
import { SURVEY_NAME } from "../../catalog/survey";
import { grouped } from "../../language/shownNumbers";
import { selectSettings } from "../../redux/settingsSlice";
import { selectSurveys } from "../../redux/surveysSlice";
import { selectTypesByKey } from "../../redux/typesSlice";
import { groupBy, keyedBy, sumOf } from "../../utils/collections";
import { BackupCard, NewTypeCard } from "./ContentsCards";
import {
  DIFFERENCE_GROUPS,
  DifferencesCard,
  isAnswered,
} from "./DifferencesCard";
import { FileReport } from "./FileReport";
import { PlanCounts } from "./PlanCounts";
import { isOverruled } from "./useImport";

const schemaFor = (isNew) =>
  object({
    observer: fieldRule(OBSERVER),
    ...(isNew && { name: fieldRule(SURVEY_NAME) }),
  });

function proposedName({ reports: [{ surveyName, name }] }) {
  return [...(surveyName ?? name.replace(/\.\w+$/, "").replace(/_+/g, " "))]
    .slice(0, SURVEY_NAME.maxLength)
    .join("");
}

/** What the import would do, before any of it counts. */
export function ReviewStep({ flow }) {
  const { plan, sources, surveyId, newSurveyId, hasDestination } = flow;
  const surveys = useSelector(selectSurveys).filter(
    ({ id }) => id !== newSurveyId,
  );
  const typesByKey = {
    ...useSelector(selectTypesByKey),
    ...keyedBy(plan.types, "key"),
  };
  const has = (wanted) => sources.some(({ kind }) => kind === wanted);
  const [asksName] = useState(
    !useSelector(selectSettings).observer && has("survey"),
  );
  const isNew = hasDestination && surveyId === newSurveyId;
  const form = useCheckedForm(
    { name: proposedName(plan), observer: "", accepted: {} },
    useMemo(() => schemaFor(isNew), [isNew]),
  );
  const [choices, setChoices] = useState({});
  const groups = useMemo(
    () => groupBy(plan.differences, ({ group }) => group),
    [plan],
  );

  const { name, observer, accepted } = form.values;
  const phone = Object.assign(
    observer.trim() ? { observer: observer.trim() } : {},
    ...Object.keys(plan.phoneOffers).map(
      (key) => accepted[key] && plan.phoneOffers[key],
    ),
  );
  const unanswered = plan.differences.find(
    (difference) => !isAnswered(difference, choices),
  );
  const changesSomething =
    plan.hasChanges ||
    plan.newPhotos > 0 ||
    Object.keys(phone).length > 0 ||
    isOverruled(plan, choices);
  const sameIdCount = sumOf(plan.reports, ({ sameIds }) => sameIds);
  const reason =
    form.firstError ??
    (sameIdCount > 0 && !flow.sameIds
      ? t`Say what the rows with known IDs are`
      : undefined) ??
    (unanswered
      ? DIFFERENCE_GROUPS[unanswered.group].question
      : changesSomething
        ? undefined
        : t`There is nothing new to import`);

  return (
    <Screen
      title={t`Review import`}
      subtitle={
        sources.length === 1
          ? sources[0].name
          : plural(sources.length, { one: "# file", other: "# files" })
      }
      footer={
        <>
          <TaskStatus task={flow.task} />
          <SaveBar
            label={has("backup") ? t`Restore` : t`Import`}
            reason={reason}
            onPress={() => flow.commit({ name: name.trim(), phone, choices })}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        {(hasDestination || has("backup")) && (
          <Card>
            {hasDestination && (
              <OptionPicker
                label={t`Import into`}
                options={[
                  { key: newSurveyId, label: t`A new survey` },
                  ...surveys.map((survey) => ({
                    key: survey.id,
                    label: survey.name,
                  })),
                ]}
                value={surveyId}
                onChange={(id) => {
                  setChoices({});
                  flow.setDestination(id);
                }}
              />
            )}
            {isNew && <TypedEntry name="name" label={t`Name`} />}
            {asksName && (
              <TypedEntry
                name="observer"
                label={t`Your name`}
                optional
                hint={t`Stamped on the points you capture, so that others can tell whose they are`}
                autoCapitalize="words"
              />
            )}
            {sources.some(({ isHome }) => isHome) && (
              <Text
                kind="small"
                tone="muted"
              >{t`Copies of your own surveys merge into those.`}</Text>
            )}
            <PlanCounts plan={plan} />
            {isOverruled(plan, choices) && (
              <Text
                kind="small"
                tone="muted"
              >{t`These counts are from before your choices below.`}</Text>
            )}
            {sources.some(({ mapping }) => mapping && !mapping.isOwn) && (
              <Button label={t`Change the columns`} onPress={flow.reopen} />
            )}
          </Card>
        )}
        {has("backup") && <BackupCard plan={plan} />}
      </FormikProvider>
      {sameIdCount > 0 && (
        <Card title={t`Changed rows with known IDs: ${grouped(sameIdCount)}`}>
          <Text tone="muted">{t`A new edition updates the observations that have those IDs. Another person’s numbering, or another visit, adds to them.`}</Text>
          <Choices
            label={t`Rows with known IDs`}
            options={[
              { key: "update", label: t`Update them` },
              { key: "add", label: t`Add as new` },
            ]}
            value={flow.sameIds}
            onChange={flow.setSameIds}
          />
        </Card>
      )}
      {has("type") && !plan.hasChanges && !groups.has("types") && (
        <Notice tone="green" text={t`You already have this type.`} />
      )}
      {Object.keys(DIFFERENCE_GROUPS).map(
        (group) =>
          groups.has(group) && (
            <DifferencesCard
              key={group}
              {...{ group, typesByKey, choices }}
              differences={groups.get(group)}
              onChange={setChoices}
            />
          ),
      )}
      {plan.newTypes.map((found) => (
        <NewTypeCard
          key={found.type.key}
          {...found}
          withPreview={has("type")}
        />
      ))}
      {plan.reports.map(
        (report) =>
          report.kind !== "type" &&
          (sources.length > 1 ||
            report.leftOut.size +
              report.refused.size +
              report.far.length +
              report.damaged >
              0) && (
            <FileReport
              key={report.name}
              report={report}
              table={
                sources.find((source) => source.name === report.name).table
              }
            />
          ),
      )}
    </Screen>
  );
}
