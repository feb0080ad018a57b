import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { Screen } from "../../../components/Screen";
import { SwitchRow } from "../../../components/SwitchRow";
import { hasMeasurements, visitIn } from "../../catalog/captureValues";
import { formInputs } from "../../catalog/formInputs";
import { readObservationForm } from "../../catalog/observationForm";
import { identityOf } from "../../catalog/places";
import { summaryOf } from "../../catalog/summary";
import { withLoosestLimits } from "../../catalog/typeRevision";
import { useServices } from "../../context/ServicesContext";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useOpenSurvey } from "../../hooks/useOpenSurvey";
import { grouped } from "../../language/shownNumbers";
import { captureObservation } from "../../redux/observationChanges";
import {
  selectAwaitsPlaces,
  selectLastAdded,
  selectPlace,
} from "../../redux/observationSelectors";
import { selectSurvey } from "../../redux/surveysSlice";
import { DraftDialog } from "./DraftDialog";
import { FixPanel } from "./FixPanel";
import { ObservationForm } from "./ObservationForm";
import { SaveControls } from "./SaveControls";
import { SavedDialog } from "./SavedDialog";
import { TypeChoice } from "./TypeChoice";
import { useCaptureForm } from "./useCaptureForm";
import { useSaving } from "./useSaving";
import { VisitCard } from "./VisitCard";

const fromLastText = (distance) => t`${distance} from the last point`;
const fromPlaceText = (distance) => t`${distance} from the place`;

export function CaptureScreen({ route }) {
  const { surveyId } = route.params;
  const dispatch = useDispatch();
  const { device } = useServices();
  useOpenSurvey(surveyId);
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const last = useSelector((state) => selectLastAdded(state, surveyId));
  const saving = useSaving();
  const { flow, stage } = saving;
  const chosen = useSelector((state) =>
    selectPlace(state, surveyId, route.params.placeId),
  );
  const entry = useCaptureForm(surveyId, last?.type, saving, chosen);
  const { type, typesByKey, form, filled, pending } = entry;
  const visit = visitIn(type, form.values);
  const visited = useSelector((state) =>
    selectPlace(state, surveyId, visit?.placeId),
  );
  // Without its place, a visit could not be checked against it.
  const awaitsPlace = useSelector(
    (state) => Boolean(visit) && selectAwaitsPlaces(state, surveyId),
  );
  const keepAdding = entry.keepAdding && !visit;
  const [notFoundWith, setNotFoundWith] = useState(null);
  const retriesNotFound = notFoundWith === form.values && stage === "failed";
  const mayBeNotFound =
    !awaitsPlace &&
    !hasMeasurements(type, form.values) &&
    !form.errors.note &&
    !form.status &&
    !(saving.isBlocked && !saving.held);
  const { leave, question } = useLeaveGuard(entry.isFilled, entry.discardDraft);
  const [savedCount, setSavedCount] = useState(0);
  const [isAsking, setAsking] = useState(false);
  const scroller = useRef(null);
  const textBoxes = useRef({});

  function startNext() {
    const carried = entry.startNext();
    const firstEmpty =
      textBoxes.current[
        formInputs(type, carried).find(({ name }) => !carried[name])?.name
      ];
    if (keepAdding && firstEmpty) return firstEmpty.focus();
    Keyboard.dismiss();
    scroller.current.scrollTo({ y: 0, animated: false });
  }

  // A pending entry met the rules when Save was pressed, which may have been tightened since.
  function readEntered({ typeKey, values }) {
    const entered = typesByKey[typeKey];
    const fields = entered.fields.map(withLoosestLimits);
    return readObservationForm({ ...entered, fields }, values);
  }

  function save(notFound) {
    setNotFoundWith(notFound && form.values);
    const saved = pending ?? entry.current;
    let isInForm = !pending;
    saving.save({
      isRetry: Boolean(pending),
      expected: visited,
      store: (place) =>
        dispatch(
          captureObservation({
            id: saved.id,
            surveyId,
            type: saved.typeKey,
            place,
            ...readEntered(saved),
            ...visitIn(typesByKey[saved.typeKey], saved.values),
            ...(notFound && {
              notFound,
              attributes: identityOf(type, visited),
            }),
          }),
        ),
      onSaved() {
        device.buzz();
        setSavedCount((count) => count + 1);
        entry.setPending(null);
        if (!isInForm) return;
        setAsking(!keepAdding);
        startNext();
      },
    });
    // On a transect the next reading is typed without looking, so the form must not wait for the fix.
    if (keepAdding && isInForm && flow.get().stage === "waiting") {
      isInForm = false;
      entry.setPending(saved);
      startNext();
    }
  }

  // People step back to frame a tree.
  function holdForPhoto() {
    flow.cancel();
    const { held, averaging } = flow.get();
    if (!held) saving.hold();
    return held || averaging ? null : flow.release;
  }

  // A wait would otherwise store values that are no longer on the screen.
  const onEdit = useEffectEvent(
    () =>
      stage === "waiting" &&
      (!(pending || flow.get().isHolding) || question.visible) &&
      flow.cancel(),
  );
  useEffect(
    () => void onEdit(),
    [form.values, form.status, type, question.visible],
  );

  return (
    <Screen
      title={t`Capture`}
      subtitle={survey.name}
      scrollRef={scroller}
      footer={
        <SaveControls
          saving={saving}
          label={pending ? t`Save it here` : t`Save`}
          formError={
            pending || retriesNotFound
              ? undefined
              : awaitsPlace
                ? t`Opening the survey`
                : form.firstError
          }
          status={savedCount > 0 && t`${grouped(savedCount)} saved`}
          pending={
            pending &&
            (summaryOf(typesByKey[pending.typeKey], readEntered(pending)) ||
              typesByKey[pending.typeKey].name)
          }
          onSave={() => save(retriesNotFound)}
        >
          {pending ? (
            <Button
              label={t`Discard it`}
              look="tintedDanger"
              onPress={() => {
                entry.setPending(null);
                flow.release();
              }}
            />
          ) : (
            !visit && (
              <SwitchRow
                label={t`Keep adding`}
                value={keepAdding}
                onChange={entry.setKeepAdding}
              />
            )
          )}
        </SaveControls>
      }
    >
      {visit ? (
        <VisitCard
          survey={survey}
          type={type}
          place={visited}
          onNotFound={mayBeNotFound && (() => save(true))}
        />
      ) : (
        <TypeChoice
          types={entry.types}
          value={type.key}
          onChange={entry.switchType}
        />
      )}
      <FixPanel
        flow={flow}
        from={visited ?? last}
        distanceText={visited ? fromPlaceText : fromLastText}
      />
      <ObservationForm
        place={visited}
        entryId={entry.current.id}
        hold={{ begin: holdForPhoto, stage, isTaken: pending }}
        form={form}
        type={type}
        onInputRef={(name, node) => (textBoxes.current[name] = node)}
      />

      {entry.offered && (
        <DraftDialog
          survey={survey}
          draft={entry.offered}
          wanted={visited}
          onContinue={entry.continueDraft}
          onDiscard={entry.discardDraft}
          onDismiss={() => leave()}
        />
      )}
      {isAsking && last && (
        <SavedDialog
          survey={survey}
          saved={last}
          unsavedTypes={filled}
          onDone={leave}
          onAnother={() => setAsking(false)}
          onVisit={(place) => {
            setAsking(false);
            entry.startVisit(place);
          }}
        />
      )}
      <DiscardDialog {...question} />
    </Screen>
  );
}
