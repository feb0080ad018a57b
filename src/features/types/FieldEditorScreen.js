import { FormikProvider } from "formik";

import { Button, IconButton } from "../../../components/Button";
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
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import {
  fieldFormSchema,
  fieldFormValues,
  NUMBER_RULES,
  readFieldForm,
} from "./fieldForm";

const KINDS = Object.entries(FIELD_KINDS).map(([key, { name }]) => ({
  key,
  label: name,
}));

/** The list with the item at `index` replaced by the given ones, or by none. */
const spliced = (list, index, ...items) => [
  ...list.slice(0, index),
  ...items,
  ...list.slice(index + 1),
];

function OptionsCard({ options, usedOptions, onChange }) {
  function actionFor(option, index) {
    const set =
      (...items) =>
      () =>
        onChange(spliced(options, index, ...items));
    if (option.retired)
      return {
        verb: "Bring back",
        icon: "restore",
        onPress: set({ ...option, retired: undefined }),
      };
    if (usedOptions.includes(option.key))
      return {
        verb: "Retire",
        icon: "archive-arrow-down",
        onPress: set({ ...option, retired: true }),
      };
    return { verb: "Remove", icon: "close", onPress: set() };
  }

  return (
    <Card title="Options">
      {options.map((option, index) => {
        const { verb, ...action } = actionFor(option, index);
        return (
          <TypedEntry
            key={index}
            name={`options[${index}].label`}
            label={`Option ${index + 1}`}
            hint={
              option.retired &&
              "Retired: kept for the observations that have it"
            }
            beside={
              <IconButton
                label={`${verb} option ${index + 1}`}
                tone="muted"
                {...action}
              />
            }
          />
        );
      })}
      <Button
        label="Add option"
        icon="plus"
        onPress={() => onChange([...options, { label: "" }])}
      />
      <SwitchedEntry
        name="other"
        label="Offer “Other”"
        hint="Choosing it asks for a few words"
      />
    </Card>
  );
}

export function FieldEditorScreen({ navigation, route }) {
  const { fields, index, isUsed, usedOptions } = route.params;
  const field = fields[index];
  const otherLabels = spliced(fields, index).map(({ label }) => label);
  const form = useCheckedForm(
    fieldFormValues(field),
    fieldFormSchema(otherLabels, isUsed && field.unit),
  );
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

  return (
    <Screen
      title={field ? "Edit field" : "New field"}
      footer={
        <SaveBar
          label="Done"
          reason={form.firstError}
          onPress={() => handBack(readFieldForm(form.values))}
        />
      }
    >
      <FormikProvider value={form}>
        <Card>
          <TypedEntry name="label" label="Label" autoFocus={!field} />
          <FieldFrame
            label="Kind"
            hint={isUsed && "This field holds values, so its kind can't change"}
          >
            {isUsed ? (
              <Text kind="strong">{FIELD_KINDS[kind].name}</Text>
            ) : (
              <Choices
                label="Kind"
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
        </Card>
        {kind === "choice" && (
          <OptionsCard
            options={options}
            usedOptions={usedOptions}
            onChange={(next) => form.setFieldValue("options", next)}
          />
        )}
        <Card>
          <SwitchedEntry name="required" label="Required" />
          <SwitchedEntry
            name="carryOver"
            label="Carry over"
            hint="Keep the value for the next point"
          />
          {kind === "text" && (
            <SwitchedEntry name="suggest" label="Suggest earlier entries" />
          )}
        </Card>
      </FormikProvider>
      {field?.retired || isUsed ? (
        <Button
          label={field.retired ? "Bring field back" : "Retire field"}
          disabled={!form.isValid}
          onPress={() =>
            handBack(
              readFieldForm({
                ...form.values,
                retired: field.retired ? undefined : true,
              }),
            )
          }
        />
      ) : (
        field && (
          <Button
            label="Remove field"
            look="dangerOutline"
            onPress={handBack}
          />
        )
      )}
      <DiscardDialog {...question} />
    </Screen>
  );
}
