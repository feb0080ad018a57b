import { t } from "@lingui/core/macro";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { DiscardDialog } from "../../../components/DiscardDialog";
import { RestoredNotice } from "../../../components/DraftNotice";
import { SaveBar } from "../../../components/forms/SaveBar";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import {
  formValuesOf,
  observationSchema,
  readObservationForm,
  unchangedValues,
} from "../../catalog/observationForm";
import { useChange } from "../../hooks/useChange";
import { useFormDraft } from "../../hooks/useFormDraft";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { capturedText } from "../../language/shownTimes";
import { DRAFT_KEYS } from "../../redux/draftKeys";
import { editObservation } from "../../redux/observationChanges";
import { selectObservation } from "../../redux/observationSelectors";
import { selectTypesByKey } from "../../redux/typesSlice";
import { ObservationForm } from "./ObservationForm";

export function EditScreen({ route }) {
  const { surveyId, id } = route.params;
  const change = useChange();
  const observation = useSelector((state) =>
    selectObservation(state, surveyId, id),
  );
  const type = useSelector(selectTypesByKey)[observation.type];
  const schema = useMemo(
    () => observationSchema(type, observation),
    [type, observation],
  );
  const form = useCheckedForm(formValuesOf(type, observation), schema);
  const { initialValues, values } = form;
  const unchanged = useMemo(
    () => unchangedValues(type, observation, initialValues, values),
    [type, observation, initialValues, values],
  );
  const isRestored = useFormDraft(DRAFT_KEYS.edit(surveyId, id), {
    ...form,
    initialValues: unchanged,
  });
  const { leave, question } = useLeaveGuard(form.dirty);

  const save = () =>
    change(
      editObservation({
        surveyId,
        id,
        ...readObservationForm(type, form.values, observation),
      }),
      leave,
    );

  return (
    <Screen
      title={t`Edit ${type.name}`}
      subtitle={capturedText(observation)}
      footer={<SaveBar reason={form.firstError} onPress={save} />}
    >
      {isRestored && <RestoredNotice />}
      <ObservationForm form={form} type={type} original={observation} />
      <Text
        kind="small"
        tone="muted"
      >{t`The captured location and time stay as they are.`}</Text>
      <DiscardDialog {...question} />
    </Screen>
  );
}
