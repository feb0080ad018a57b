import { t } from "@lingui/core/macro";
import { object } from "yup";

import { Card } from "../../../components/Card";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { fieldRule, readEntry, ruleFrom } from "../../catalog/entryRules";
import { ACCURACY_LIMIT } from "../../catalog/settings";
import { SettingsForm } from "./SettingsForm";

const FIELDS = {
  greenM: { ...ACCURACY_LIMIT, label: t`Green limit` },
  amberM: { ...ACCURACY_LIMIT, label: t`Amber limit` },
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
    <Card title={t`Accuracy thresholds`}>
      <SettingsForm fields={FIELDS} schema={schema}>
        <TypedEntry
          name="greenM"
          label={t`Green limit (m)`}
          hint={t`A fix this accurate or better is Good`}
          numeric
        />
        <TypedEntry
          name="amberM"
          label={t`Amber limit (m)`}
          hint={t`Above this a fix is Poor, and Save asks first`}
          numeric
        />
      </SettingsForm>
    </Card>
  );
}
