import { t } from "@lingui/core/macro";
import { FormikProvider } from "formik";
import { useState } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Choices } from "../../../components/Choices";
import { DiscardDialog } from "../../../components/DiscardDialog";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { SaveBar } from "../../../components/forms/SaveBar";
import { SwitchedEntry } from "../../../components/forms/SwitchedEntry";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { useCheckedForm } from "../../../components/forms/useCheckedForm";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { FIELD_KINDS } from "../../catalog/fieldKinds";
import { hasOptions } from "../../catalog/typeSchema";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { spliced } from "../../utils/collections";
import {
  fieldFormSchema,
  fieldFormValues,
  NUMBER_RULES,
  readFieldForm,
  relabelled,
  withoutRelabelling,
} from "./fieldForm";
import { OptionsCard, RelabelDialog } from "./OptionsCard";

const KINDS = Object.entries(FIELD_KINDS).map(([key, { name }]) => ({
  key,
  label: name,
}));

export function FieldEditorScreen({ navigation, route }) {
  const { fields, index, isUsed, isShared, usedOptions } = route.params;
  const field = fields[index];
  const otherLabels = spliced(fields, index)
    .filter(({ retired }) => !retired)
    .map(({ label }) => label);
  const form = useCheckedForm(
    fieldFormValues(field),
    fieldFormSchema(otherLabels, isUsed && field),
  );
  const [toConfirm, setToConfirm] = useState(null);
  const { kind, options } = form.values;
  const { leave, question } = useLeaveGuard(form.dirty);
  const handBack = (...items) =>
    leave(() =>
      navigation.popTo(
        "TypeEditor",
        { fields: spliced(fields, index, ...items) },
        { merge: true },
      ),
    );

  function finish(changes) {
    const edited = readFieldForm({ ...form.values, ...changes });
    if (relabelled(usedOptions, edited.options).length > 0)
      setToConfirm(edited);
    else handBack(edited);
  }

  function addAsNew() {
    form.setFieldValue(
      "options",
      withoutRelabelling(usedOptions, toConfirm.options),
    );
    setToConfirm(null);
  }

  return (
    <Screen
      title={field ? t`Edit field` : t`New field`}
      footer={
        <SaveBar label={t`Done`} reason={form.firstError} onPress={finish} />
      }
    >
      <FormikProvider value={form}>
        <Card>
          <TypedEntry name="label" label={t`Label`} autoFocus={!field} />
          <FieldFrame
            label={t`Kind`}
            hint={
              isUsed &&
              (isShared
                ? t`This type is shared, so the field's kind can't change`
                : t`This field holds values, so its kind can't change`)
            }
          >
            {isUsed ? (
              <Text kind="strong">{FIELD_KINDS[kind].name}</Text>
            ) : (
              <Choices
                label={t`Kind`}
                options={KINDS}
                value={kind}
                onChange={(key) => form.setFieldValue("kind", key)}
              />
            )}
          </FieldFrame>
          {kind === "number" &&
            Object.entries(NUMBER_RULES).map(([name, rule]) => (
              <TypedEntry
                key={name}
                name={name}
                label={rule.label}
                numeric={rule.kind === "number"}
                autoCapitalize="none"
                optional
              />
            ))}
          <TypedEntry
            name="hint"
            label={t`Hint`}
            optional
            hint={t`Shown under the field, such as “Measure at 1.3 m”`}
          />
        </Card>
        {hasOptions(form.values) && (
          <OptionsCard
            options={options}
            usedOptions={usedOptions}
            onChange={(next) => form.setFieldValue("options", next)}
          />
        )}
        <Card>
          <SwitchedEntry name="required" label={t`Required`} />
          <SwitchedEntry
            name="carryOver"
            label={t`Carry over`}
            hint={t`Keep the value for the next point`}
          />
          <SwitchedEntry
            name="identifies"
            label={t`Identifies the thing`}
            hint={t`Filled in when a survey is repeated`}
          />
          {kind === "number" &&
            /^([cm]?m|in)$/.test(form.values.unit.trim()) && (
              <SwitchedEntry
                name="fromGirth"
                label={t`Offer “Girth”`}
                hint={t`For a diameter that may be measured with a tape`}
              />
            )}
          {kind === "text" && (
            <SwitchedEntry name="suggest" label={t`Suggest earlier entries`} />
          )}
        </Card>
      </FormikProvider>
      {field?.retired || isUsed ? (
        <Button
          label={field.retired ? t`Bring field back` : t`Retire field`}
          disabled={!form.isValid}
          onPress={() => finish({ retired: field.retired ? undefined : true })}
        />
      ) : (
        field && (
          <Button
            label={t`Remove field`}
            look="tintedDanger"
            onPress={handBack}
          />
        )
      )}
      {toConfirm && (
        <RelabelDialog
          changes={relabelled(usedOptions, toConfirm.options)}
          isShared={isShared}
          onRename={() => handBack(toConfirm)}
          onAddNew={addAsNew}
          onDismiss={() => setToConfirm(null)}
        />
      )}
      <DiscardDialog {...question} />
    </Screen>
  );
}
