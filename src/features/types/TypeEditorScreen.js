import { plural, t } from "@lingui/core/macro";
import { FormikProvider } from "formik";
import { useLayoutEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { object } from "yup";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { DeleteDialog } from "../../../components/DeleteDialog";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { RestoredNotice } from "../../../components/DraftNotice";
import { FormPreview } from "../../../components/forms/FormPreview";
import { SaveBar } from "../../../components/forms/SaveBar";
import { SwitchedEntry } from "../../../components/forms/SwitchedEntry";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import {
  TYPE_COLOURS,
  TYPE_ICONS,
  TYPE_LIMITS,
} from "../../catalog/typeSchema";
import { useServices } from "../../context/ServicesContext";
import { useChange } from "../../hooks/useChange";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { DRAFT_KEYS } from "../../redux/draftKeys";
import { selectSurveys } from "../../redux/surveysSlice";
import { typeDeleted, typeSaved } from "../../redux/typesSlice";
import { typeFromEditable } from "./editableType";
import { FieldList } from "./FieldList";
import { labelRule } from "./labelRule";
import { SwatchEntry } from "./SwatchEntry";
import { useTypeDraft } from "./useTypeDraft";
import { useTypeUsage } from "./useTypeUsage";

/** Edits the route's `editable`. The route's `fields` are its fields as the field editor hands them back. */
export function TypeEditorScreen(props) {
  const { task, ...found } = useTypeUsage(props.route.params.editable.key);
  if (found.usage) return <TypeEditor {...props} {...found} />;
  return (
    <Screen title={t`Edit type`}>
      <TaskStatus task={{ ...task, cancel: props.navigation.goBack }} />
    </Screen>
  );
}

function TypeEditor({ navigation, route, types, stored, count, usage }) {
  const { editable, fields: handedBack } = route.params;
  const change = useChange();

  const { drafts } = useServices();
  const unfinishedIn = useSelector(selectSurveys).filter(
    ({ id }) =>
      stored && drafts.get(DRAFT_KEYS.capture(id))?.typeKey === stored.key,
  );
  const [isDeleting, setDeleting] = useState(false);

  const schema = useMemo(
    () =>
      object({
        name: labelRule(
          t`Name`,
          types.filter((type) => type !== stored).map(({ name }) => name),
        ),
      }),
    [types, stored],
  );
  const form = useCheckedForm(
    {
      name: editable.name,
      icon: editable.icon,
      colour: editable.colour,
      needsPhoto: Boolean(editable.needsPhoto),
      fields: editable.fields,
    },
    schema,
  );
  const { name, colour, fields } = form.values;
  const { setFieldValue } = form;
  useLayoutEffect(() => {
    if (handedBack) setFieldValue("fields", handedBack);
  }, [handedBack, setFieldValue]);
  const { isRestored, undone } = useTypeDraft(editable, form, usage);
  const { leave, question } = useLeaveGuard(form.dirty);

  const type = typeFromEditable(
    { ...editable, ...form.values, name: name.trim() },
    { types, previous: stored, usage },
  );
  const activeCount = fields.filter((field) => !field.retired).length;
  const reason =
    form.firstError ??
    ((activeCount === 0 && t`Add at least one field`) ||
      (activeCount > TYPE_LIMITS.fields &&
        t`Use at most ${TYPE_LIMITS.fields} fields`) ||
      undefined);

  function openField(index) {
    const used = usage.get(fields[index]?.key);
    const usedOptions = (fields[index]?.options ?? [])
      .filter(({ key }) => used?.has(key))
      .map((option) => ({ ...option, count: used.get(option.key) }));
    navigation.navigate("FieldEditor", {
      fields,
      index,
      isUsed: Boolean(used),
      isShared: stored?.isShared,
      usedOptions,
    });
  }

  return (
    <Screen
      title={stored ? t`Edit type` : t`New type`}
      footer={
        <SaveBar
          reason={reason}
          onPress={() => change(typeSaved(type), leave)}
        />
      }
    >
      {isRestored && <RestoredNotice />}
      {undone.map((label) => (
        <Notice
          key={label}
          tone="amber"
          text={t`${label} is in use, so your changes to it were not brought back.`}
        />
      ))}
      <FormikProvider value={form}>
        <Card>
          <TypedEntry
            name="name"
            label={t`Name`}
            autoFocus={editable.name === ""}
          />
        </Card>
        <Card title={t`Fields`}>
          <FieldList
            fields={fields}
            onOpen={openField}
            onReorder={(reordered) => setFieldValue("fields", reordered)}
          />
          <Button
            label={t`Add field`}
            icon="plus"
            onPress={() => openField(fields.length)}
          />
          <SwitchedEntry name="needsPhoto" label={t`Require a photo`} />
        </Card>
        <Card title={t`Look`}>
          <SwatchEntry
            name="icon"
            label={t`Icon`}
            keys={TYPE_ICONS}
            discOf={(key) => ({ icon: key, colour })}
          />
          <SwatchEntry
            name="colour"
            label={t`Colour`}
            keys={TYPE_COLOURS}
            discOf={(key) => ({ icon: "circle", colour: key })}
          />
        </Card>
      </FormikProvider>
      {activeCount > 0 && <FormPreview type={type} />}

      {stored && count === 0 && (
        <Button
          label={t`Delete type`}
          look="tintedDanger"
          onPress={() => setDeleting(true)}
        />
      )}
      {count > 0 && (
        <Card>
          <Text tone="muted">{t`Used by ${plural(count, { one: "# observation", other: "# observations" })}. A retired type leaves Capture, and its observations still show and export.`}</Text>
          <Button
            label={stored.retired ? t`Bring type back` : t`Retire type`}
            disabled={Boolean(reason)}
            onPress={() =>
              change(typeSaved({ ...type, retired: !stored.retired }), leave)
            }
          />
        </Card>
      )}
      {isDeleting && (
        <DeleteDialog
          title={t`Delete this type?`}
          text={[
            t`No saved observation uses it.`,
            ...unfinishedIn.map(
              (survey) =>
                t`An unfinished one in "${survey.name}" will be discarded.`,
            ),
          ].join(" ")}
          onDismiss={() => setDeleting(false)}
          onDelete={() =>
            change(typeDeleted(stored.key), () => {
              unfinishedIn.forEach(({ id }) =>
                drafts.drop(DRAFT_KEYS.capture(id)),
              );
              leave();
            })
          }
        />
      )}
      <DiscardDialog {...question} />
    </Screen>
  );
}
