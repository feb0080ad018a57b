import { FormikProvider } from "formik";
import { useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Choices } from "../../../components/Choices";
import { Fact } from "../../../components/Fact";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { SaveBar } from "../../../components/forms/SaveBar";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Screen } from "../../../components/Screen";
import { TapGuard } from "../../../components/TapGuard";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { SURVEY_NAME, surveySchema } from "../../catalog/survey";
import { selectSessions } from "../../redux/sessionsSlice";
import { counted, grouped } from "../../utils/numbers";
import { FileReport } from "./FileReport";

const WINNERS = [
  { key: "stored", label: "Keep this phone's" },
  { key: "files", label: "Use the file's" },
];

function proposedName({ added, reports }) {
  const name =
    added[0]?.sourceSurvey ??
    reports[0].name.replace(/\.\w+$/, "").replace(/_+/g, " ");
  return [...name].slice(0, SURVEY_NAME.maxLength).join("");
}

/** What the import would do, before anything is written. */
export function ReviewStep({ flow }) {
  const { plan, sessionId, newSessionId } = flow;
  const sessions = useSelector(selectSessions).filter(
    ({ id }) => id !== newSessionId,
  );
  const form = useCheckedForm(
    { name: proposedName(plan), winner: "" },
    surveySchema,
  );
  const { name, winner } = form.values;
  const isNew = sessionId === newSessionId;
  const total = (rowsOf) =>
    grouped(
      plan.reports.reduce((sum, report) => sum + rowsOf(report).length, 0),
    );

  const reason =
    (isNew && form.firstError) ||
    (plan.changed.length > 0 && !winner && "Choose which to keep") ||
    (plan.added.length === 0 &&
      (plan.changed.length === 0 || winner !== "files") &&
      "There is nothing new to import") ||
    undefined;

  return (
    <Screen
      title="Review import"
      subtitle={counted(plan.reports.length, "file")}
      footer={
        <>
          <TaskStatus task={flow.task} />
          <TapGuard>
            <SaveBar
              label="Import"
              reason={reason}
              onPress={() =>
                flow.commit({ name: name.trim(), filesWin: winner === "files" })
              }
            />
          </TapGuard>
        </>
      }
    >
      <FormikProvider value={form}>
        <Card>
          <OptionPicker
            label="Import into"
            options={[
              { key: newSessionId, label: "A new survey" },
              ...sessions.map((session) => ({
                key: session.id,
                label: session.name,
              })),
            ]}
            value={sessionId}
            onChange={flow.setDestination}
          />
          {isNew && <TypedEntry name="name" label="Name" />}
          <Fact label="To add" text={grouped(plan.added.length)} />
          <Fact
            label="Already in the survey"
            text={total((report) => report.present.concat(report.differing))}
          />
          <Fact
            label="No usable position"
            text={total((report) => [...report.unusable.values()].flat())}
          />
          {flow.sources.some(({ mapping }) => !mapping.isOwn) && (
            <Button label="Change the columns" onPress={flow.reopen} />
          )}
        </Card>
      </FormikProvider>
      {plan.changed.length > 0 && (
        <Card
          title={counted(
            plan.changed.length,
            "observation differs",
            "observations differ",
          )}
        >
          <Text tone="muted">
            Which should be kept? Where two of the files disagree, the earlier
            one counts as this phone’s.
          </Text>
          <Choices
            label="Which to keep"
            options={WINNERS}
            value={winner}
            onChange={(key) => form.setFieldValue("winner", key)}
          />
        </Card>
      )}
      {plan.reports.map((report) => (
        <FileReport key={report.name} report={report} />
      ))}
    </Screen>
  );
}
