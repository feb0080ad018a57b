import { t } from "@lingui/core/macro";
import { useSelector } from "react-redux";
import { object } from "yup";

import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { LabelledChoices } from "../../../components/forms/LabelledChoices";
import { TypedEntry } from "../../../components/forms/TypedEntry";
import { LinkCard } from "../../../components/LinkCard";
import { Screen } from "../../../components/Screen";
import { fieldRule } from "../../catalog/entryRules";
import { EXPORT_FORMATS, OBSERVER, THEMES } from "../../catalog/settings";
import { useChange } from "../../hooks/useChange";
import { selectSettings, settingsChanged } from "../../redux/settingsSlice";
import { AboutCard } from "./AboutCard";
import { BaseMapCard } from "./BaseMapCard";
import { LanguagePicker } from "./LanguagePicker";
import { SettingsForm } from "./SettingsForm";
import { SpaceCard } from "./SpaceCard";
import { ThresholdsCard } from "./ThresholdsCard";

const observerSchema = object({ observer: fieldRule(OBSERVER) });

export function SettingsScreen({ navigation }) {
  const settings = useSelector(selectSettings);
  const change = useChange();
  const set = (key) => (value) => change(settingsChanged({ [key]: value }));

  return (
    <Screen isTab title={t`Settings`}>
      <ThresholdsCard />
      <Card title={t`Preferences`}>
        <LabelledChoices
          label={t`Default export format`}
          options={EXPORT_FORMATS}
          value={settings.defaultFormat}
          onChange={set("defaultFormat")}
        />
        <LabelledChoices
          label={t`Theme`}
          options={THEMES}
          value={settings.theme}
          onChange={set("theme")}
        />
        <LanguagePicker />
        <SettingsForm fields={{ observer: OBSERVER }} schema={observerSchema}>
          <TypedEntry
            name="observer"
            label={t`Observer`}
            optional
            hint={t`Your name, stamped on the points you capture`}
            autoCapitalize="words"
          />
        </SettingsForm>
        <Fact label={t`Units`} text={t`Metres and lux`} />
      </Card>
      <LinkCard
        icon="shape-plus"
        title={t`Observation types`}
        text={t`Make your own, or open a shared one`}
        onPress={() => navigation.navigate("Types")}
      />
      <LinkCard
        icon="backup-restore"
        title={t`Back up and restore`}
        text={t`Everything in one file`}
        onPress={() => navigation.navigate("Backup")}
      />
      <BaseMapCard isShown={settings.showBaseMap} onShow={set("showBaseMap")} />
      <SpaceCard />
      <AboutCard />
    </Screen>
  );
}
