import { BlankState } from "../../../components/BlankState";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { Fact } from "../../../components/Fact";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { MAX_COLUMNS, MAX_ROWS } from "../../formats/tableLimits";
import { MAX_FILE_MB } from "../../formats/textFiles";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { grouped } from "../../utils/numbers";
import { MappingStep } from "./MappingStep";
import { ReviewStep } from "./ReviewStep";
import { useImport } from "./useImport";

function ChooseStep({ task, onChoose }) {
  return (
    <Screen
      fixed
      title="Import"
      footer={
        <>
          <TaskStatus task={task} />
          <Button
            label="Choose files"
            icon="folder-open"
            look="primary"
            onPress={onChoose}
          />
        </>
      }
    >
      <BlankState
        icon="tray-arrow-down"
        title="Bring points in"
        text={`Choose Groundnote exports, or any CSV or GeoJSON of points in WGS84. You see what would be added before anything is saved.\n\nA file can have up to ${MAX_FILE_MB} MB, ${grouped(MAX_ROWS)} rows and ${grouped(MAX_COLUMNS)} columns.`}
      />
    </Screen>
  );
}

export function ImportScreen({ navigation, route }) {
  const flow = useImport(route.params?.sessionId);
  const { unsettled, plan, result, sessionId } = flow;
  const { question } = useLeaveGuard(
    flow.sources.some(({ mapping }) => !mapping.isOwn) && !result,
  );

  function openSurvey() {
    const [home] = navigation.getState().routes;
    navigation.reset({
      routes: [home, { name: "Session", params: { sessionId } }],
    });
  }

  return (
    <>
      {plan && <ReviewStep flow={flow} />}
      {unsettled && (
        <MappingStep
          key={unsettled.table.name}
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
          title="Import finished"
          text={result.name}
          onDismiss={openSurvey}
          buttons={[
            { label: "Open survey", look: "primary", onPress: openSurvey },
          ]}
        >
          <Fact label="Added" text={grouped(result.added)} />
          <Fact label="Updated" text={grouped(result.updated)} />
        </Dialog>
      )}
      <DiscardDialog {...question} />
    </>
  );
}
