import { t } from "@lingui/core/macro";
import { FormikProvider } from "formik";
import { useState } from "react";
import { useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { RestoredNotice } from "../../../components/DraftNotice";
import { SaveBar } from "../../../components/forms/SaveBar";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Screen } from "../../../components/Screen";
import { surveySchema } from "../../catalog/survey";
import { useChange } from "../../hooks/useChange";
import { useFormDraft } from "../../hooks/useFormDraft";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { DRAFT_KEYS } from "../../redux/draftKeys";
import { selectSurvey, surveySaved } from "../../redux/surveysSlice";
import { newId } from "../../utils/ids";

/** Creates a survey or, given its id, renames one. */
export function SurveyFormScreen({ navigation, route }) {
  const isNew = !route.params?.surveyId;
  const [id] = useState(() => route.params?.surveyId ?? newId());
  const survey = useSelector((state) => selectSurvey(state, id));
  const change = useChange();
  const form = useCheckedForm(
    { name: survey?.name ?? "", notes: survey?.notes ?? "" },
    surveySchema,
  );
  const isRestored = useFormDraft(
    DRAFT_KEYS.survey(route.params?.surveyId),
    form,
    { id },
  );
  const { leave, question } = useLeaveGuard(form.dirty);

  function save() {
    if (!form.isValid) return;
    const name = form.values.name.trim();
    const notes = form.values.notes.trim() || null;
    const open = () => navigation.replace("Survey", { surveyId: id });
    change(surveySaved({ id, name, notes }), () =>
      leave(isNew ? open : undefined),
    );
  }

  return (
    <Screen
      title={isNew ? t`New survey` : t`Rename survey`}
      footer={<SaveBar reason={form.firstError} onPress={save} />}
    >
      {isRestored && <RestoredNotice />}
      <FormikProvider value={form}>
        <Card>
          <TypedEntry
            name="name"
            label={t`Name`}
            hint={t`The study area or outing`}
            autoFocus
            returnKeyType="done"
            onSubmitEditing={save}
          />
          <TypedEntry name="notes" label={t`Notes`} optional multiline />
        </Card>
      </FormikProvider>
      <DiscardDialog {...question} />
    </Screen>
  );
}
