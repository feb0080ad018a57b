import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Dialog } from "../../../components/Dialog";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { Screen } from "../../../components/Screen";
import { SwitchRow } from "../../../components/SwitchRow";
import { formInputs, readObservationForm } from "../../catalog/observationForm";
import { summaryOf } from "../../catalog/summary";
import { useServices } from "../../context/ServicesContext";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { selectLastAdded } from "../../redux/observationSelectors";
import { captureObservation } from "../../redux/observationsSlice";
import { selectSurvey } from "../../redux/surveysSlice";
import { grouped, metres } from "../../utils/numbers";
import { DOUBLE_TAP_MS } from "../../utils/taps";
import { DraftDialog } from "./DraftDialog";
import { FixPanel } from "./FixPanel";
import { ObservationForm } from "./ObservationForm";
import { SaveControls } from "./SaveControls";
import { TypeChoice } from "./TypeChoice";
import { useCaptureForm } from "./useCaptureForm";
import { useSaving } from "./useSaving";

export function CaptureScreen({ route }) {
  const { surveyId } = route.params;
  const dispatch = useDispatch();
  const { device } = useServices();
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const last = useSelector((state) => selectLastAdded(state, surveyId));
  const entry = useCaptureForm(surveyId, last?.type);
  const { id, type, form, isFilled } = entry;
  const { leave, question } = useLeaveGuard(isFilled, entry.discardDraft);
  const [keepAdding, setKeepAdding] = useState(false);
  const [savedCount, setSavedCount] = useState(0);
  const [isAsking, setAsking] = useState(false);
  const scroller = useRef(null);
  const textBoxes = useRef({});
  const lastSave = useRef({ id: null, at: -Infinity });

  const saving = useSaving({
    store: (place) =>
      dispatch(
        captureObservation({
          id,
          surveyId,
          type: type.key,
          place,
          ...readObservationForm(type, form.values),
        }),
      ),
    onSaved() {
      lastSave.current = { id, at: performance.now() };
      const carried = entry.startNext();
      device.buzz();
      setSavedCount((count) => count + 1);
      setAsking(!keepAdding);
      const firstEmpty =
        textBoxes.current[
          formInputs(type, carried).find(({ name }) => !carried[name])?.name
        ];
      if (keepAdding && firstEmpty) return firstEmpty.focus();
      Keyboard.dismiss();
      scroller.current.scrollTo({ y: 0, animated: false });
    },
  });

  // A wait would otherwise store values that are no longer on the screen.
  const { interruptWait } = saving;
  useEffect(
    () => interruptWait("Not saved yet. Press Save again."),
    [interruptWait, form.values, type, question.visible],
  );

  function save() {
    // A form whose values all carry over is valid again at once, so a double tap could add a twin.
    const isEcho =
      !isFilled && performance.now() - lastSave.current.at < DOUBLE_TAP_MS;
    if (lastSave.current.id !== id && !isEcho) saving.save();
  }

  return (
    <Screen
      title="Capture"
      subtitle={survey.name}
      scrollRef={scroller}
      footer={
        <SaveControls
          saving={saving}
          formError={form.firstError}
          status={savedCount > 0 && `${grouped(savedCount)} saved`}
          onSave={save}
        >
          <SwitchRow
            label="Keep adding"
            value={keepAdding}
            onChange={setKeepAdding}
          />
        </SaveControls>
      }
    >
      <TypeChoice
        types={entry.types}
        value={type.key}
        onChange={entry.setTypeKey}
      />
      <FixPanel
        averager={saving.averager}
        from={last}
        fromName="the last point"
      />
      <ObservationForm
        form={form}
        type={type}
        onInputRef={(name, node) => (textBoxes.current[name] = node)}
      />

      {entry.offered && (
        <DraftDialog
          draft={entry.offered}
          onContinue={entry.continueDraft}
          onDiscard={entry.discardDraft}
          onDismiss={() => leave()}
        />
      )}
      {isAsking && (
        <Dialog
          guarded
          title={`${type.name} saved`}
          text={[summaryOf(type, last), `±${metres(last.accuracyM)}`]
            .filter(Boolean)
            .join(" · ")}
          onDismiss={() => setAsking(false)}
          buttons={[
            { label: "Done", onPress: leave },
            {
              label: "Add another",
              look: "primary",
              onPress: () => setAsking(false),
            },
          ]}
        />
      )}
      <DiscardDialog {...question} />
    </Screen>
  );
}
