import { object } from "yup";

import { Card } from "../../../components/Card";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { fieldRule, readEntry, ruleFrom } from "../../catalog/entryRules";
import { ACCURACY_LIMIT } from "../../catalog/settings";
import { SettingsForm } from "./SettingsForm";

const FIELDS = {
  greenM: { ...ACCURACY_LIMIT, label: "Green limit" },
  amberM: { ...ACCURACY_LIMIT, label: "Amber limit" },
};

const schema = object({
  greenM: ruleFrom((entry, values) => {
    const { value, problem } = readEntry(FIELDS.greenM, entry);
    return (
      problem ??
      (value >= readEntry(FIELDS.amberM, values.amberM).value && {
        code: "notBelowAmber",
      })
    );
  }),
  amberM: fieldRule(FIELDS.amberM),
});

export function ThresholdsCard() {
  return (
    <Card title="Accuracy thresholds">
      <SettingsForm fields={FIELDS} schema={schema}>
        <TypedEntry
          name="greenM"
          label="Green limit (m)"
          hint="A fix this accurate or better is Good"
          numeric
        />
        <TypedEntry
          name="amberM"
          label="Amber limit (m)"
          hint="Above this a fix is Poor, and Save asks first"
          numeric
        />
      </SettingsForm>
    </Card>
  );
}
