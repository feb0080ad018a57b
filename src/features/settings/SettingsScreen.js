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
import { SettingsForm } from "./SettingsForm";
import { SpaceCard } from "./SpaceCard";
import { ThresholdsCard } from "./ThresholdsCard";

const observerSchema = object({ observer: fieldRule(OBSERVER) });

export function SettingsScreen({ navigation }) {
  const settings = useSelector(selectSettings);
  const change = useChange();
  const set = (key) => (value) => change(settingsChanged({ [key]: value }));

  return (
    <Screen isTab title="Settings">
      <ThresholdsCard />
      <Card title="Preferences">
        <LabelledChoices
          label="Default export format"
          options={EXPORT_FORMATS}
          value={settings.defaultFormat}
          onChange={set("defaultFormat")}
        />
        <LabelledChoices
          label="Theme"
          options={THEMES}
          value={settings.theme}
          onChange={set("theme")}
        />
        <SettingsForm fields={{ observer: OBSERVER }} schema={observerSchema}>
          <TypedEntry
            name="observer"
            label="Observer"
            optional
            hint="Your name, stamped on the points you capture"
            autoCapitalize="words"
          />
        </SettingsForm>
        <Fact label="Units" text="Metres and lux" />
      </Card>
      <LinkCard
        icon="shape-plus"
        title="Observation types"
        text="Make your own, or open a shared one"
        onPress={() => navigation.navigate("Types")}
      />
      <LinkCard
        icon="backup-restore"
        title="Back up and restore"
        text="Everything in one file"
        onPress={() => navigation.navigate("Backup")}
      />
      <BaseMapCard isShown={settings.showBaseMap} onShow={set("showBaseMap")} />
      <SpaceCard />
      <AboutCard />
    </Screen>
  );
}
