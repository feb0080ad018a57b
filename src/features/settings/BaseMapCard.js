import { t } from "@lingui/core/macro";
import { object } from "yup";

import { Card } from "../../../components/Card";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { SwitchRow } from "../../../components/SwitchRow";
import { readEntry, ruleFrom } from "../../catalog/entryRules";
import { useBaseMap } from "../../hooks/useBaseMap";
import { MapFiles } from "./MapFiles";
import { SettingsForm } from "./SettingsForm";

const FIELDS = {
  tileTemplate: { label: t`Tile URL template`, kind: "text" },
  tileCredit: { label: t`Credit`, kind: "text", maxLength: 120 },
};

function templateProblem(template) {
  // Phones refuse plain http.
  if (!/^https:\/\/\S+$/i.test(template)) return { code: "notHttps" };
  const parts = template.match(/\{[^}]*\}/g) ?? [];
  return parts.sort().join("") !== "{x}{y}{z}" && { code: "notTileTemplate" };
}

const schema = object({
  tileTemplate: ruleFrom(
    (entry) => entry.trim() && templateProblem(entry.trim()),
  ),
  tileCredit: ruleFrom(
    (entry, values) =>
      readEntry(
        { ...FIELDS.tileCredit, required: values.tileTemplate.trim() !== "" },
        entry,
      ).problem,
  ),
});

export function BaseMapCard({ isShown, onShow }) {
  const { server, files } = useBaseMap();
  const none = isShown
    ? t`None is set, so pins draw on a plain background`
    : t`Pins draw on a plain background`;
  return (
    <Card title={t`Base map`}>
      <SwitchRow
        label={t`Show base map`}
        hint={(server ?? files.at(-1))?.credit ?? none}
        value={isShown}
        onChange={onShow}
      />
      <MapFiles />
      {isShown && (
        <SettingsForm fields={FIELDS} schema={schema}>
          <TypedEntry
            name="tileTemplate"
            label={FIELDS.tileTemplate.label}
            optional
            hint="https://…/{z}/{x}/{y}.png"
            autoCapitalize="none"
            keyboardType="url"
          />
          <TypedEntry
            name="tileCredit"
            label={t`Credit`}
            hint={t`Shown on the map, as the provider asks`}
          />
        </SettingsForm>
      )}
    </Card>
  );
}
