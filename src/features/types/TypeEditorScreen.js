import { FormikProvider } from "formik";
import { useMemo, useState } from "react";
import { object } from "yup";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { DeleteDialog } from "../../../components/DeleteDialog";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { SaveBar } from "../../../components/forms/SaveBar";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import {
  TYPE_COLOURS,
  TYPE_ICONS,
  TYPE_LIMITS,
} from "../../catalog/typeSchema";
import { useChange } from "../../hooks/useChange";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { typeDeleted, typeSaved } from "../../redux/typesSlice";
import { counted } from "../../utils/numbers";
import { FieldList } from "./FieldList";
import { FormPreview } from "./FormPreview";
import { labelRule } from "./labelRule";
import { SwatchEntry } from "./SwatchEntry";
import { typeFromDraft } from "./typeDraft";
import { useTypeUsage } from "./useTypeUsage";

/** Edits the route's `draft`. The route's `fields` are the draft's as the field editor hands them back. */
export function TypeEditorScreen({ navigation, route }) {
  const { draft, fields = draft.fields } = route.params;
  const change = useChange();
  const { types, stored, count, usage } = useTypeUsage(draft.key);
  const [isDeleting, setDeleting] = useState(false);

  const schema = useMemo(
    () =>
      object({
        name: labelRule(
          "Name",
          types.filter((type) => type !== stored).map(({ name }) => name),
        ),
      }),
    [types, stored],
  );
  const form = useCheckedForm(
    { name: draft.name, icon: draft.icon, colour: draft.colour },
    schema,
  );
  const { name, icon, colour } = form.values;
  const { leave, question } = useLeaveGuard(
    form.dirty || fields !== draft.fields,
  );

  const type = typeFromDraft(
    { name: name.trim(), icon, colour, fields },
    { types, previous: stored, usage },
  );
  const activeCount = fields.filter((field) => !field.retired).length;
  const reason =
    form.firstError ??
    ((activeCount === 0 && "Add at least one field") ||
      (activeCount > TYPE_LIMITS.fields &&
        `Use at most ${TYPE_LIMITS.fields} fields`) ||
      undefined);

  function openField(index) {
    const used = usage.get(fields[index]?.key);
    const usedOptions = used && fields[index].options ? [...used] : [];
    navigation.navigate("FieldEditor", {
      fields,
      index,
      isUsed: Boolean(used),
      usedOptions,
    });
  }

  return (
    <Screen
      title={stored ? "Edit type" : "New type"}
      footer={
        <SaveBar
          reason={reason}
          onPress={() => change(typeSaved(type), leave)}
        />
      }
    >
      <FormikProvider value={form}>
        <Card>
          <TypedEntry name="name" label="Name" autoFocus={draft.name === ""} />
        </Card>
        <Card title="Fields">
          <FieldList
            fields={fields}
            onOpen={openField}
            onReorder={(reordered) =>
              navigation.setParams({ fields: reordered })
            }
          />
          <Button
            label="Add field"
            icon="plus"
            onPress={() => openField(fields.length)}
          />
        </Card>
        <Card title="Look">
          <SwatchEntry
            name="icon"
            label="Icon"
            keys={TYPE_ICONS}
            discOf={(key) => ({ icon: key, colour })}
          />
          <SwatchEntry
            name="colour"
            label="Colour"
            keys={TYPE_COLOURS}
            discOf={(key) => ({ icon: "circle", colour: key })}
          />
        </Card>
      </FormikProvider>
      {activeCount > 0 && <FormPreview type={type} />}

      {stored && count === 0 && (
        <Button
          label="Delete type"
          look="wary"
          onPress={() => setDeleting(true)}
        />
      )}
      {count > 0 && (
        <Card>
          <Text tone="muted">{`Used by ${counted(count, "observation")}. A retired type leaves Capture, and its observations still show and export.`}</Text>
          <Button
            label={stored.retired ? "Bring type back" : "Retire type"}
            disabled={Boolean(reason)}
            onPress={() =>
              change(typeSaved({ ...type, retired: !stored.retired }), leave)
            }
          />
        </Card>
      )}
      {isDeleting && (
        <DeleteDialog
          title="Delete this type?"
          text="No observation uses it."
          onDismiss={() => setDeleting(false)}
          onDelete={() => change(typeDeleted(stored.key), leave)}
        />
      )}
      <DiscardDialog {...question} />
    </Screen>
  );
}
