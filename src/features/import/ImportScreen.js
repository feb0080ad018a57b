import { t } from "@lingui/core/macro";
import { useSelector } from "react-redux";

import { BlankState } from "../../../components/BlankState";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { useUnfinishedWork } from "../../../components/UnfinishedWork";
import { LIMITS } from "../../catalog/limits";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { grouped } from "../../language/shownNumbers";
import { selectSurvey } from "../../redux/surveysSlice";
import { MappingStep } from "./MappingStep";
import { PlanCounts } from "./PlanCounts";
import { ReviewStep } from "./ReviewStep";
import { useImport } from "./useImport";

function ChooseStep({ task, onChoose }) {
  return (
    <Screen
      fixed
      title={t`Import`}
      footer={
        <>
          <TaskStatus task={task} />
          <Button
            label={t`Choose files`}
            icon="folder-open"
            look="primary"
            onPress={onChoose}
          />
        </>
      }
    >
      <BlankState
        icon="tray-arrow-down"
        title={t`Bring points in`}
        text={t`Choose Groundnote files, or points in CSV, XLSX, GeoJSON, GeoPackage, GPX, KML or a zipped Shapefile. You see what would change before anything is saved. A survey holds up to ${grouped(LIMITS.surveyObservations)} observations.`}
      />
    </Screen>
  );
}

export function ImportScreen({ navigation, route }) {
  const flow = useImport(route.params ?? {});
  const { unsettled, plan, result, surveyId } = flow;
  const { question } = useLeaveGuard(
    flow.sources.some(({ mapping }) => mapping && !mapping.isOwn) && !result,
  );
  useUnfinishedWork(
    !result && (plan?.hasChanges || plan?.differences.length > 0),
  );
  const survey = useSelector((state) =>
    flow.hasDestination ? selectSurvey(state, surveyId) : undefined,
  );

  function close() {
    if (!survey) return navigation.goBack();
    const [home] = navigation.getState().routes;
    navigation.reset({
      routes: [home, { name: "Survey", params: { surveyId } }],
    });
  }

  return (
    <>
      {plan && <ReviewStep flow={flow} />}
      {unsettled && (
        <MappingStep
          key={unsettled.name}
          onReread={flow.reread}
          source={unsettled}
          task={flow.task}
          onSettle={flow.settle}
        />
      )}
      {!plan && !unsettled && (
        <ChooseStep task={flow.task} onChoose={flow.choose} />
      )}
      {result && (
        <Dialog
          title={t`Import finished`}
          text={survey?.name}
          onlyInforms
          onDismiss={close}
          buttons={[
            {
              label: survey ? t`Open survey` : t`Done`,
              look: "primary",
              onPress: close,
            },
          ]}
        >
          <PlanCounts plan={result} isDone />
        </Dialog>
      )}
      <DiscardDialog {...question} />
    </>
  );
}
